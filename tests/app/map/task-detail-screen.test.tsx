import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Me, TaskDetail } from '@/lib/api/generated';
import { buildAssignment } from '@/tests/support/assignments';
import {
  createErrorResponse,
  failWithNetworkError,
  failWithTimeout,
  fakeApi,
  neverRespond,
} from '@/tests/support/fake-api';
import { createFakeDevice } from '@/tests/support/fake-device';
import { storeQueuedReport } from '@/tests/support/offline-store';
import { renderScreen, setOnline } from '@/tests/support/render';
import { buildTaskChangedEvent, buildTaskDetail } from '@/tests/support/tasks';
import { buildWorker } from '@/tests/support/users';

const DETAIL_ROUTE = 'GET /tasks/task-1';
const APPLY_ROUTE = 'POST /tasks/task-1/apply';
const ASSIGNMENT = buildAssignment({ task_id: 'task-1' });
const HELD_TASK = buildTaskDetail({ availability: 'taken', own_assignment_id: ASSIGNMENT.id });

beforeEach(() => {
  fakeApi.setRoute(`GET /assignments/${ASSIGNMENT.id}`, ASSIGNMENT);
});

function openDetail(user?: Me) {
  return renderScreen('TaskDetail', { params: { taskId: 'task-1' }, user });
}

async function openLoadedDetail(task: Partial<TaskDetail> = {}, user?: Me) {
  fakeApi.setRoute(DETAIL_ROUTE, buildTaskDetail(task));
  const result = await openDetail(user);
  await screen.findByText('Check the entrance');
  return result;
}

function getApplyButton() {
  return screen.getByRole('button', { name: 'Apply' });
}

function findActiveTaskScreen() {
  return screen.findByRole('button', { name: 'Report completion' });
}

describe('content', () => {
  it.each([
    '¥500',
    'About 15 min',
    'At least 2 photos',
    '220 m from you',
    '3 more steps open once you apply.',
    'Report within 24 hours of applying',
  ])('shows "%s"', async (text) => {
    await openLoadedDetail();

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    fakeApi.setRoute(DETAIL_ROUTE, neverRespond);
    await openDetail();

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('recovers from a failed load on Retry', async () => {
    await openDetail();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    fakeApi.setRoute(DETAIL_ROUTE, buildTaskDetail());
    fireEvent.press(retryButton);

    expect(await screen.findByText('Check bulbs')).toBeOnTheScreen();
  });

  it('says that a deleted task is no longer open', async () => {
    fakeApi.setRoute(DETAIL_ROUTE, createErrorResponse(404, 'not_found'));
    await openDetail();

    expect(await screen.findByText('This task is no longer open.')).toBeOnTheScreen();
  });
});

describe('disabled Apply', () => {
  function expectBlocker(reason: string | RegExp, remedy: string) {
    expect(getApplyButton()).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: remedy })).toBeOnTheScreen();
  }

  it.each([
    [null, 'Verify your identity to apply.', 'Upload ID'],
    ['superseded', 'Verify your identity to apply.', 'Upload ID'],
    ['pending', 'Identity check in progress.', 'View status'],
    ['rejected', /^Your ID wasn’t accepted/, 'Send ID again'],
  ] as const)('explains identity_status=%s', async (identityStatus, reason, remedy) => {
    await openLoadedDetail({}, buildWorker({ identity_status: identityStatus }));

    expectBlocker(reason, remedy);
  });

  it.each([
    [{ availability: 'taken' }, 'Already taken.', 'Find another task'],
    [{ availability: 'ended' }, 'This task is no longer open.', 'Find another task'],
    [{ availability: 'not_started' }, 'Applications open Mon 1 Mar, 9:00.', 'Find another task'],
    [{ is_active_limit_reached: true }, /^You already hold 3 tasks/, 'Open My tasks'],
  ] as const)('explains %j', async (task, reason, remedy) => {
    await openLoadedDetail(task);

    expectBlocker(reason, remedy);
  });

  it('explains a queued report, though the task has reopened', async () => {
    const device = createFakeDevice();
    await storeQueuedReport(device.photoFiles, ASSIGNMENT);
    fakeApi.setRoute('POST /uploads', neverRespond);
    fakeApi.setRoute(DETAIL_ROUTE, buildTaskDetail());

    await renderScreen('TaskDetail', { params: { taskId: 'task-1' }, device });
    await screen.findByText('Check the entrance');

    expectBlocker(/^Your report or cancellation for this task is waiting/, 'Open My tasks');
  });

  it('opens Reported from a queued report’s remedy', async () => {
    const device = createFakeDevice();
    await storeQueuedReport(device.photoFiles, ASSIGNMENT);
    fakeApi.setRoute('POST /uploads', neverRespond);
    fakeApi.setRoute(DETAIL_ROUTE, buildTaskDetail());
    await renderScreen('TaskDetail', { params: { taskId: 'task-1' }, device });

    fireEvent.press(await screen.findByRole('button', { name: 'Open My tasks' }));

    expect(await screen.findByRole('tab', { name: /^Reported/ })).toBeSelected();
  });

  it('explains being offline', async () => {
    const { device } = await openLoadedDetail();

    setOnline(device, false);

    expectBlocker(/^You’re offline/, 'Try to reconnect');
  });

  it('opens My tasks from the active limit’s remedy', async () => {
    await openLoadedDetail({ is_active_limit_reached: true });

    fireEvent.press(screen.getByRole('button', { name: 'Open My tasks' }));

    expect(await screen.findByRole('heading', { name: 'My tasks' })).toBeOnTheScreen();
  });

  it('changes to "Already taken." on a live event', async () => {
    const { device } = await openLoadedDetail();
    act(() => device.webSocket.acceptConnection());

    fakeApi.setRoute(DETAIL_ROUTE, buildTaskDetail({ availability: 'taken' }));
    act(() => device.webSocket.receiveMessage(buildTaskChangedEvent(buildTaskDetail(), false)));

    expect(await screen.findByText('Already taken.')).toBeOnTheScreen();
  });

  it('leads the holder to the assignment instead', async () => {
    await openLoadedDetail(HELD_TASK);

    fireEvent.press(screen.getByRole('button', { name: 'Open my task' }));

    expect(await findActiveTaskScreen()).toBeOnTheScreen();
  });
});

describe('Apply', () => {
  it('opens Active task', async () => {
    fakeApi.setRoute(APPLY_ROUTE, ASSIGNMENT);
    await openLoadedDetail();

    fireEvent.press(getApplyButton());

    expect(await findActiveTaskScreen()).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    fakeApi.setRoute(APPLY_ROUTE, ASSIGNMENT);
    await openLoadedDetail();

    fireEvent.press(getApplyButton());
    fireEvent.press(getApplyButton());
    await findActiveTaskScreen();

    expect(fakeApi.getRequests(APPLY_ROUTE)).toHaveLength(1);
  });

  it('shows "Already taken." to the second applicant', async () => {
    fakeApi.setRoute(APPLY_ROUTE, createErrorResponse(409, 'task_already_taken'));
    await openLoadedDetail();
    fakeApi.setRoute(DETAIL_ROUTE, buildTaskDetail({ availability: 'taken' }));

    fireEvent.press(getApplyButton());
    await screen.findByRole('button', { name: 'Find another task' });

    expect(screen.getByText('Already taken.')).toBeOnTheScreen();
  });

  it('opens Active task when a timed-out Apply had succeeded', async () => {
    fakeApi.setRoute(APPLY_ROUTE, failWithTimeout);
    await openLoadedDetail();
    fakeApi.setRoute(DETAIL_ROUTE, HELD_TASK);

    fireEvent.press(getApplyButton());

    expect(await findActiveTaskScreen()).toBeOnTheScreen();
  });

  it('offers Apply again when a timed-out Apply had not arrived', async () => {
    fakeApi.setRoute(APPLY_ROUTE, failWithTimeout);
    await openLoadedDetail();

    fireEvent.press(getApplyButton());
    await screen.findByText('Your application didn’t go through. Try again.');

    await waitFor(() => expect(getApplyButton()).toBeEnabled());
  });

  it('finds out the result of an unconfirmed Apply on reconnect', async () => {
    const { device } = await openLoadedDetail();
    fakeApi.setRoute(APPLY_ROUTE, () => {
      fakeApi.isOffline = true;
      fakeApi.setRoute(DETAIL_ROUTE, HELD_TASK);
      failWithNetworkError();
    });
    fireEvent.press(getApplyButton());
    await screen.findByText(/^We couldn’t confirm your application/);

    setOnline(device, true);

    expect(await findActiveTaskScreen()).toBeOnTheScreen();
  });
});
