import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createErrorResponse,
  failWithNetworkError,
  fakeApi,
  neverRespond,
} from '@/tests/support/fake-api';
import {
  buildAssignedTask,
  buildDraftTask,
  buildOperatorTask,
} from '@/tests/support/operator-tasks';
import { renderScreen, setOnline } from '@/tests/support/render';
import { buildOperator } from '@/tests/support/users';

const user = buildOperator();
const GET_TASK = 'GET /operator/tasks/task-1';
const PATCH_TASK = 'PATCH /operator/tasks/task-1';
const CREATE_TASK = 'POST /operator/tasks';
const PIN_ERROR = 'Move the pin onto the building, then confirm it.';

async function renderEditor(mode: 'edit' | 'duplicate', reply: object = buildOperatorTask()) {
  fakeApi.setRoute(GET_TASK, reply);
  return renderScreen('TaskEditor', { user, params: { taskId: 'task-1', mode } });
}

async function pressButton(name: string) {
  const button = await screen.findByLabelText(name);
  await act(async () => fireEvent.press(button));
}

async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  // The form validates asynchronously before it reports the change.
  await act(async () => fireEvent.changeText(input, text));
}

async function advanceToStep(stepNumber: number) {
  for (let nextNumber = 2; nextNumber <= stepNumber; nextNumber += 1) {
    await pressButton('Next');
    await screen.findByText(`Step ${nextNumber} of 5`);
  }
}

async function saveFromPreview(buttonName: string) {
  await pressButton('Go to preview');
  await pressButton(buttonName);
}

function getLastBody(route: string) {
  return fakeApi.getRequests(route).at(-1)?.body;
}

describe('loading', () => {
  it('shows a skeleton', async () => {
    await renderEditor('edit', neverRespond);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers Retry after an error', async () => {
    await renderEditor('edit', failWithNetworkError);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it('shows an error beside each missing field', async () => {
    await renderScreen('TaskEditor', { user });

    await pressButton('Next');

    expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number from 1 to 480.')).toBeOnTheScreen();
  });

  it('says that a duplicate leaves the original unchanged', async () => {
    await renderEditor('duplicate');

    expect(await screen.findByText('The original task stays as it is.')).toBeOnTheScreen();
  });

  it('shows the hourly equivalent of a reward as typed', async () => {
    await renderEditor('edit');

    await typeText('Reward (yen)', '６００円');

    expect(await screen.findByText('Equals ¥2,400 an hour')).toBeOnTheScreen();
  });

  it.each([
    [
      'the pin moves',
      () => fireEvent(screen.getByTestId('map-view'), 'mapPress', { lat: 35, lng: 139 }),
    ],
    ['the address changes', () => typeText('Address', '大阪市北区梅田3-1-1')],
  ])('needs the pin confirmed again after %s', async (_, changeLocation) => {
    await renderEditor('duplicate');
    await advanceToStep(2);

    await changeLocation();
    await pressButton('Go to preview');

    expect(await screen.findByText(PIN_ERROR)).toBeOnTheScreen();
  });

  it('moves a step with its button', async () => {
    await renderEditor('edit');
    await advanceToStep(3);

    await pressButton('Move step 1 down');

    await waitFor(() => expect(screen.getByLabelText('Step 2')).toHaveDisplayValue('Entrance'));
  });

  it('asks before removing a step that has text', async () => {
    await renderEditor('edit');
    await advanceToStep(3);

    await pressButton('Remove step 1');
    await pressButton('Remove');

    await waitFor(() => expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Stairs'));
  });

  it('refuses a closing date before the opening date', async () => {
    await renderEditor('edit');
    await advanceToStep(4);

    await pressButton('Closing date');
    fireEvent.changeText(screen.getByTestId('date-picker'), '2019-12-31');

    expect(await screen.findByText('Choose a time after the opening time.')).toBeOnTheScreen();
  });

  it('previews only the steps that a worker can read before applying', async () => {
    await renderEditor('edit');

    await pressButton('Go to preview');

    expect(await screen.findByText('Stairs')).toBeOnTheScreen();
    expect(screen.queryByText('Roof')).toBeNull();
  });

  it('disables Publish after the closing time', async () => {
    await renderEditor('edit', buildDraftTask({ available_until: '2020-02-01T00:00:00Z' }));

    await pressButton('Go to preview');

    expect(await screen.findByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  it('asks before leaving with unsaved changes', async () => {
    await renderEditor('edit');
    await typeText('Title', 'New title');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('sends only the changed fields with the version', async () => {
    fakeApi.setRoute(PATCH_TASK, buildOperatorTask());
    await renderEditor('edit');
    await typeText('Title', ' New title ');

    await saveFromPreview('Save changes');

    await screen.findByText('Changes saved.');
    expect(getLastBody(PATCH_TASK)).toEqual({ title: 'New title', version: 1 });
  });

  it('closes after an edit is saved', async () => {
    fakeApi.setRoute(PATCH_TASK, buildOperatorTask());
    await renderEditor('edit');
    await typeText('Title', 'New title');

    await saveFromPreview('Save changes');

    await waitFor(() => expect(screen.queryByText('Step 5 of 5')).toBeNull());
  });

  it('saves a duplicate as a draft without publishing it', async () => {
    fakeApi.setRoute(CREATE_TASK, buildDraftTask({ id: 'task-2' }));
    await renderEditor('duplicate');

    await saveFromPreview('Save draft');

    expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
  });

  it('keeps the input when saving offline', async () => {
    const { device } = await renderEditor('edit');
    await typeText('Title', 'New title');
    setOnline(device, false);

    await saveFromPreview('Save changes');

    expect(await screen.findByText(/Nothing you entered is lost/)).toBeOnTheScreen();
    expect(screen.getByText('New title')).toBeOnTheScreen();
  });

  it('creates one task when publishing is retried', async () => {
    const draft = buildDraftTask({ id: 'task-2' });
    fakeApi.setRoute(CREATE_TASK, draft);
    fakeApi.setRoute('PATCH /operator/tasks/task-2', draft);
    await renderEditor('duplicate');
    await saveFromPreview('Publish');
    await screen.findByText(/The service is busy/);
    fakeApi.setRoute('POST /operator/tasks/task-2/publish', buildOperatorTask({ id: 'task-2' }));

    await pressButton('Publish');

    await screen.findByText('Task published');
    expect(fakeApi.getRequests(CREATE_TASK)).toHaveLength(1);
  });

  it('merges another operator’s edit after a version conflict', async () => {
    await renderEditor('edit');
    await typeText('Title', 'New title');
    fakeApi.setRoute(GET_TASK, buildOperatorTask({ reward_yen: 900, version: 2 }));
    fakeApi.setRoute(PATCH_TASK, ({ body }) =>
      body.version === 2 ? buildOperatorTask() : createErrorResponse(409, 'task_version_conflict'),
    );
    await saveFromPreview('Save changes');
    await screen.findByText(/Someone else changed this task/);
    await screen.findByText('¥900');

    await pressButton('Save changes');

    await screen.findByText('Changes saved.');
    expect(getLastBody(PATCH_TASK)).toEqual({ title: 'New title', version: 2 });
  });

  it('restores the reward when a worker applied during the edit', async () => {
    await renderEditor('edit');
    await typeText('Reward (yen)', '900');
    fakeApi.setRoute(GET_TASK, buildAssignedTask());
    fakeApi.setRoute(PATCH_TASK, createErrorResponse(409, 'task_terms_locked'));

    await saveFromPreview('Save changes');

    expect(await screen.findByText(/A worker has just taken this task/)).toBeOnTheScreen();
    expect(screen.getByText('¥500')).toBeOnTheScreen();
  });

  it('offers to save a deleted task as a new one', async () => {
    fakeApi.setRoute(PATCH_TASK, createErrorResponse(404, 'not_found'));
    await renderEditor('edit');

    await saveFromPreview('Save changes');

    expect(await screen.findByRole('button', { name: 'Save draft' })).toBeOnTheScreen();
  });
});

describe('step images', () => {
  async function renderWithImage() {
    fakeApi.setRoute('POST /uploads', {
      path: 'manual_image/1.jpg',
      url: 'http://s3.test',
      headers: {},
    });
    const { device } = await renderEditor('edit');
    await advanceToStep(3);
    await pressButton('Add image to step 1');
    await pressButton('Choose from gallery');
    await waitFor(() => expect(screen.queryByLabelText('Add image to step 1')).toBeNull());
    return device;
  }

  it('uploads an image once across a failed save', async () => {
    const { photoFiles } = await renderWithImage();
    await saveFromPreview('Save changes');
    await screen.findByText(/The service is busy/);
    fakeApi.setRoute(PATCH_TASK, buildOperatorTask());

    await pressButton('Save changes');

    await screen.findByText('Changes saved.');
    expect(photoFiles.putPhoto).toHaveBeenCalledTimes(1);
    expect(getLastBody(PATCH_TASK).manual_steps[0].image_path).toBe('manual_image/1.jpg');
  });

  it('deletes the image from the device when the changes are discarded', async () => {
    const { photoFiles } = await renderWithImage();

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(photoFiles.names.size).toBe(0));
  });
});
