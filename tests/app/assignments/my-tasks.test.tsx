import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { AssignmentTab } from '@/lib/api/generated';
import { endSession } from '@/lib/auth/session-store';
import { buildReportResponse, serveAssignments } from '@/tests/support/assignment-server';
import { buildAssignment } from '@/tests/support/assignments';
import {
  createErrorResponse,
  fakeApi,
  type FakeRequest,
  neverRespond,
} from '@/tests/support/fake-api';
import { createFakeDevice, type FakeDevice } from '@/tests/support/fake-device';
import { pressControl } from '@/tests/support/forms';
import { storeQueuedReport } from '@/tests/support/offline-store';
import { renderScreen, setOnline } from '@/tests/support/render';
import { advanceTimers } from '@/tests/support/timers';
import { buildWorker } from '@/tests/support/users';

const REPORT_ROUTE = 'POST /assignments/assignment-1/report';
const assignment = buildAssignment();
let device: FakeDevice;

const openTab = (tab: AssignmentTab, user = buildWorker()) =>
  renderScreen('MyTasks', { params: { tab }, device, user });
const countReportRequests = () => fakeApi.getRequests(REPORT_ROUTE).length;

beforeEach(() => {
  device = createFakeDevice();
  serveAssignments(assignment);
});

afterEach(() => focusManager.setFocused(undefined));

it('shows each tab’s count', async () => {
  serveAssignments(
    assignment,
    buildAssignment({ id: 'approved', status: 'approved' }),
    buildAssignment({ id: 'rejected', status: 'rejected' }),
  );
  await openTab('active');
  expect(await screen.findByLabelText('Done 2')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Active 1')).toBeOnTheScreen();
});

it.each([
  ['active', 'No active tasks'],
  ['reported', 'No reports in review'],
  ['done', 'No finished tasks yet'],
  ['closed', 'Nothing cancelled or expired'],
] as const)('shows the empty state of the %s tab', async (tab, title) => {
  serveAssignments();
  await openTab(tab);
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

it('shows a skeleton while loading', async () => {
  fakeApi.setRoute('GET /assignments', neverRespond);
  await openTab('active');
  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

it('loads on Retry after an error', async () => {
  fakeApi.setRoute('GET /assignments', createErrorResponse(500, 'internal_error'));
  await openTab('active');
  const retryButton = await screen.findByLabelText('Retry');
  serveAssignments(assignment);
  fireEvent.press(retryButton);
  expect(await screen.findByText('Check bulbs')).toBeOnTheScreen();
});

it('keeps the list under a banner while offline', async () => {
  await openTab('active');
  await screen.findByText('Check bulbs');
  setOnline(device, false);
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText('Check bulbs')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  fakeApi.setRoute('GET /assignments', ({ query: { tab, cursor } }: FakeRequest) => {
    if (tab !== 'done') return { items: [], next_cursor: null };
    const title = cursor ? 'Second page' : 'First page';
    return {
      items: [buildAssignment({ id: title, title, status: 'approved' })],
      next_cursor: cursor ? null : 'cursor-1',
    };
  });
  await openTab('done');
  expect(await screen.findByText('Second page')).toBeOnTheScreen();
});

it('opens a rejected assignment with its reason, history and report', async () => {
  const time = new Date().toISOString();
  const report = buildReportResponse({
    body: { checklist: [{ step: 1, done: true }], photo_paths: ['upload-1'], comment: 'All fine' },
  });
  serveAssignments(
    buildAssignment({
      status: 'rejected',
      reported_at: time,
      reviewed_at: time,
      review_reason: 'Too dark',
      report,
    }),
  );
  await openTab('done');
  await pressControl(/^Check bulbs/);
  await screen.findByText('Your report was rejected');
  for (const text of [/Reason: Too dark/, 'Applied', 'Sent', 'All fine'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByLabelText('View photo 1')).toBeOnTheScreen();
});

describe('a queued report', () => {
  async function openFailedReport(queuedAssignment = assignment) {
    await storeQueuedReport(device.photoFiles, queuedAssignment);
    fakeApi.setRoute(REPORT_ROUTE, createErrorResponse(429, 'rate_limited'));
    await openTab('reported');
    await waitFor(() => expect(screen.getByLabelText('Send now')).toBeEnabled());
  }

  it('shows its progress, last error and arrival deadline', async () => {
    await openFailedReport({ ...assignment, arrival_deadline_at: '2030-01-15T03:00:00Z' });
    for (const text of [
      'Waiting to send',
      '2 of 2 photos uploaded',
      /^Too many/,
      'Open the app online by Tue 15 Jan, 12:00.',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('is shown under a banner when the list cannot be loaded', async () => {
    fakeApi.setRoute('GET /assignments', createErrorResponse(500, 'internal_error'));

    await openFailedReport();

    expect(await screen.findByText('Couldn’t refresh')).toBeOnTheScreen();
    expect(screen.queryByText('Couldn’t load this')).toBeNull();
  });

  it('moves from Active to Reported', async () => {
    await openFailedReport();
    await screen.findByLabelText('Reported 1');
    await pressControl('Active');
    expect(await screen.findByText('No active tasks')).toBeOnTheScreen();
  });

  it('offers no Cancel on its assignment', async () => {
    await openFailedReport();
    await pressControl(/^Check bulbs/);
    await screen.findByText('Submitted on this phone');
    expect(screen.queryByLabelText('Cancel')).toBeNull();
  });

  it.each([
    ['Send now', () => pressControl('Send now')],
    ['a reconnect', () => [false, true].forEach((isOnline) => setOnline(device, isOnline))],
    [
      'foregrounding',
      () => [false, true].forEach((isFocused) => act(() => focusManager.setFocused(isFocused))),
    ],
  ])('is attempted at once on %s', async (_, triggerFlush) => {
    await openFailedReport();
    const previousCount = countReportRequests();
    await triggerFlush();
    await advanceTimers();
    expect(countReportRequests()).toBeGreaterThan(previousCount);
  });

  it('is sent although the system reports no network', async () => {
    await storeQueuedReport(device.photoFiles, assignment);
    device.network.setConnected(false);
    await openTab('reported');
    expect(await screen.findByText('In review')).toBeOnTheScreen();
  });

  it('survives a sign-out and is sent after the next sign-in', async () => {
    await openFailedReport();
    await act(endSession);
    screen.unmount();
    serveAssignments(assignment);
    await openTab('reported');
    expect(await screen.findByText('In review')).toBeOnTheScreen();
  });

  it('is hidden from another account', async () => {
    await storeQueuedReport(device.photoFiles, assignment);
    serveAssignments();
    await openTab('reported', buildWorker({ id: 'worker-2' }));
    await screen.findByText('No reports in review');
    expect(countReportRequests()).toBe(0);
  });
});

describe('a refused report', () => {
  async function openRefusedReport() {
    await openTab('reported');
    await screen.findByText('This report wasn’t accepted');
  }

  async function storeReportWithMissingPhoto(photoCount: number) {
    const [firstName] = await storeQueuedReport(device.photoFiles, assignment, photoCount);
    device.photoFiles.names.delete(firstName!);
  }

  beforeEach(() => fakeApi.setRoute(REPORT_ROUTE, createErrorResponse(409, 'assignment_expired')));

  it('shows its reason and photos', async () => {
    await storeQueuedReport(device.photoFiles, assignment);
    await openRefusedReport();
    expect(screen.getByText('It didn’t reach us by the deadline.')).toBeOnTheScreen();
    expect(screen.getByLabelText('View photo 2')).toBeOnTheScreen();
  });

  it('is deleted with its photos when it is dismissed', async () => {
    await storeQueuedReport(device.photoFiles, assignment);
    await openRefusedReport();
    await pressControl('Dismiss');
    await pressControl('Delete report');
    await screen.findByText('No reports in review');
    expect(device.photoFiles.names.size).toBe(0);
  });

  it('can be sent without a missing photo if enough remain', async () => {
    serveAssignments(assignment);
    await storeReportWithMissingPhoto(3);
    await openRefusedReport();
    await pressControl('Send the remaining photos');
    expect(await screen.findByText('In review')).toBeOnTheScreen();
  });

  it('can be edited to replace a missing photo', async () => {
    await storeReportWithMissingPhoto(2);
    await openRefusedReport();
    await pressControl('Edit report');
    expect(await screen.findByText('Remove the missing photo.')).toBeOnTheScreen();
  });
});
