import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, fakeApi } from '@/tests/support/fake-api';
import { pressControl } from '@/tests/support/forms';
import {
  buildAssignedTask,
  buildDraftTask,
  buildOperatorTask,
} from '@/tests/support/operator-tasks';
import { setOnline } from '@/tests/support/render';

import { advanceToStep, GET_TASK, renderEditor, typeText } from './editor-steps';

const PATCH_TASK = 'PATCH /operator/tasks/task-1';
const CREATE_TASK = 'POST /operator/tasks';

async function saveFromPreview(buttonName: string) {
  await pressControl('Go to preview');
  await pressControl(buttonName);
}

function getLastBody(route: string) {
  return fakeApi.getRequests(route).at(-1)?.body;
}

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

    await pressControl('Publish');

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

    await pressControl('Save changes');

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
    await pressControl('Add image to step 1');
    await pressControl('Choose from gallery');
    await waitFor(() => expect(screen.queryByLabelText('Add image to step 1')).toBeNull());
    return device;
  }

  it('uploads an image once across a failed save', async () => {
    const { photoFiles } = await renderWithImage();
    await saveFromPreview('Save changes');
    await screen.findByText(/The service is busy/);
    fakeApi.setRoute(PATCH_TASK, buildOperatorTask());

    await pressControl('Save changes');

    await screen.findByText('Changes saved.');
    expect(photoFiles.putPhoto).toHaveBeenCalledTimes(1);
    expect(getLastBody(PATCH_TASK).manual_steps[0].image_path).toBe('manual_image/1.jpg');
  });

  it('deletes the image from the device when the changes are discarded', async () => {
    const { photoFiles } = await renderWithImage();

    await pressControl('Close');
    await pressControl('Discard');

    await waitFor(() => expect(photoFiles.names.size).toBe(0));
  });
});
