import { fireEvent, screen } from '@testing-library/react-native';

import type { OperatorTask } from '@/lib/api/generated';
import { createErrorResponse, fakeApi, FakeResponse, neverRespond } from '@/tests/support/fake-api';
import { pressButton } from '@/tests/support/forms';
import {
  buildAssignedTask,
  buildDraftTask,
  buildOperatorTask,
} from '@/tests/support/operator-tasks';
import { renderScreen, setOnline } from '@/tests/support/render';
import { buildOperator } from '@/tests/support/users';

const user = buildOperator();

function buildPage(...items: OperatorTask[]) {
  return { items, next_cursor: null };
}

describe('operator home', () => {
  function renderHome(reply: object, counts = { draft_count: 3, window_closed_count: 1 }) {
    fakeApi.setRoute('GET /operator/tasks', reply);
    fakeApi.setRoute('GET /operator/attention-counts', counts);
    fakeApi.setRoute('GET /operator/review-counts', {
      report_count: 12,
      identity_document_count: 0,
    });
    return renderScreen('Tasks', { user });
  }

  it('shows a skeleton while loading', async () => {
    await renderHome(neverRespond);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers to create the first task', async () => {
    await renderHome(buildPage());

    await pressButton('Create a task');

    expect(await screen.findByText('What needs doing?')).toBeOnTheScreen();
  });

  it('loads the list on Retry after an error', async () => {
    await renderHome(createErrorResponse(500, 'internal_error'));
    await screen.findByText('Couldn’t load this');
    fakeApi.setRoute('GET /operator/tasks', buildPage(buildOperatorTask()));

    await pressButton('Retry');

    expect(await screen.findByText('Check bulbs')).toBeOnTheScreen();
  });

  it('keeps the list under a banner while offline', async () => {
    const { device } = await renderHome(buildPage(buildOperatorTask()));
    await screen.findByText('Check bulbs');

    setOnline(device, false);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByText('Check bulbs')).toBeOnTheScreen();
  });

  it('shows the count of waiting reports', async () => {
    await renderHome(buildPage());

    expect(await screen.findByRole('button', { name: 'Reports to review: 12' })).toBeOnTheScreen();
  });

  it('labels a count of one in the singular', async () => {
    await renderHome(buildPage(), { draft_count: 1, window_closed_count: 0 });

    expect(await screen.findByRole('button', { name: 'Draft: 1' })).toBeOnTheScreen();
  });

  it('filters by the pressed attention tile', async () => {
    await renderHome(({ query }) =>
      query.status === 'draft' ? buildPage(buildDraftTask()) : buildPage(),
    );

    await pressButton('Drafts: 3');

    expect(await screen.findByText('Check bulbs')).toBeOnTheScreen();
  });

  it('says that a search has no match', async () => {
    await renderHome(({ query }) =>
      query.q === '電球' ? buildPage() : buildPage(buildOperatorTask()),
    );

    fireEvent.changeText(screen.getByLabelText('Search by title or address'), ' 電球 ');

    expect(await screen.findByText('No matching tasks')).toBeOnTheScreen();
  });

  it('withdraws a task after confirmation', async () => {
    const withdrawnTask = buildOperatorTask({
      status: 'withdrawn',
      withdrawn_at: '2027-03-01T03:00:00Z',
    });
    await renderHome(buildPage(buildOperatorTask()));
    await pressButton('Actions for Check bulbs');
    await pressButton('Withdraw');
    await screen.findByText('Withdraw this task?');
    fakeApi.setRoute('POST /operator/tasks/task-1/withdraw', withdrawnTask);
    fakeApi.setRoute('GET /operator/tasks', buildPage(withdrawnTask));

    await pressButton('Withdraw');

    expect(
      await screen.findByRole('button', { name: /^Check bulbs.*Withdrawn/ }),
    ).toBeOnTheScreen();
  });
});

describe('task view', () => {
  function renderTask(reply: object) {
    fakeApi.setRoute('GET /operator/tasks/task-1', reply);
    return renderScreen('OperatorTask', { user, params: { taskId: 'task-1' } });
  }

  it('shows a skeleton while loading', async () => {
    await renderTask(neverRespond);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers Retry after an error', async () => {
    await renderTask(createErrorResponse(500, 'internal_error'));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('says that a missing task was deleted', async () => {
    await renderTask(createErrorResponse(404, 'not_found'));

    expect(await screen.findByText('This task has been deleted')).toBeOnTheScreen();
  });

  it('shows a banner while offline', async () => {
    const { device } = await renderTask(buildOperatorTask());
    await screen.findByText('No one has applied yet.');

    setOnline(device, false);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });

  it('lists the assignment history in Japan time', async () => {
    await renderTask(buildAssignedTask());

    expect(await screen.findByText(/Applied Mon 1 Mar, 12:00/)).toBeOnTheScreen();
  });

  it('warns when the window closed with the work undone', async () => {
    await renderTask(buildOperatorTask({ status: 'withdrawn' }));

    expect(await screen.findByText('The window closed with the work undone')).toBeOnTheScreen();
  });

  it('opens the dates of a task whose window closed', async () => {
    await renderTask(buildOperatorTask({ status: 'withdrawn' }));

    await pressButton('Extend the dates');

    expect(await screen.findByText('When can it be taken?')).toBeOnTheScreen();
  });

  it('omits Publish from the actions of a published task', async () => {
    await renderTask(buildOperatorTask());

    await pressButton('More actions');

    await screen.findByRole('button', { name: 'Withdraw' });
    expect(screen.queryByText('Publish')).toBeNull();
  });

  it('explains a blocked action instead of offering it', async () => {
    await renderTask(buildAssignedTask());

    await pressButton('More actions');

    expect(await screen.findAllByText('Not possible while a worker holds this task.')).toHaveLength(
      2,
    );
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  it('publishes a draft', async () => {
    fakeApi.setRoute('POST /operator/tasks/task-1/publish', buildOperatorTask());
    await renderTask(buildDraftTask());

    await pressButton('Publish');

    expect(await screen.findByText('Task published.')).toBeOnTheScreen();
  });

  it('leaves the screen after deleting', async () => {
    fakeApi.setRoute('DELETE /operator/tasks/task-1', new FakeResponse(204, ''));
    await renderTask(buildDraftTask());
    await pressButton('More actions');
    await pressButton('Delete');
    await screen.findByText('Delete this task?');

    await pressButton('Delete');

    expect(await screen.findByText('Task deleted.')).toBeOnTheScreen();
    expect(screen.queryByText('Check bulbs')).toBeNull();
  });
});
