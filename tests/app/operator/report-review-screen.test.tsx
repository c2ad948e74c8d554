import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import type { ReportReview } from '@/lib/api/generated';
import {
  createErrorResponse,
  failWithTimeout,
  fakeApi,
  neverRespond,
} from '@/tests/support/fake-api';
import { renderScreen, setOnline } from '@/tests/support/render';
import { buildOperator } from '@/tests/support/users';

import { buildQueueItem, buildReview } from './report-fixtures';

const UNCLEAR_PHOTOS_REASON = 'The photos are too dark or blurred to confirm the work.';

let review: ReportReview;

function setQueue(...reportIds: string[]) {
  const items = reportIds.map((id) => buildQueueItem(id));
  fakeApi.setRoute('GET /operator/reports', { items, next_cursor: null });
}

function renderReview(reportId = 'a') {
  return renderScreen('ReportReview', { user: buildOperator(), params: { reportId } });
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function openRejectSheet() {
  await renderReview();
  await pressButton('Reject');
  return screen.findByLabelText('Reason');
}

beforeEach(() => {
  jest.spyOn(Image, 'prefetch').mockReset().mockResolvedValue(true);
  review = buildReview('a');
  setQueue('a', 'b');
  for (const id of ['a', 'b', 'c']) {
    fakeApi.setRoute(`GET /operator/reports/${id}`, id === 'a' ? review : buildReview(id));
    fakeApi.setRoute(`POST /operator/reports/${id}/approve`, {});
    fakeApi.setRoute(`POST /operator/reports/${id}/reject`, {});
  }
});

describe('report detail', () => {
  it('shows a skeleton while loading', async () => {
    fakeApi.setRoute('GET /operator/reports/a', neverRespond);
    await renderReview();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers Retry after an error', async () => {
    await renderReview('unavailable');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it.each([
    ['manual', 'Check the stairs'],
    ['checklist', '2 of 2 done'],
    ['check-in distance', '40 m from the site'],
    ['time taken against the estimate', '12 min (est. 15 min)'],
    ['record of the worker', '12 approved · 1 rejected'],
    ['start in Japan time', 'Tue 5 Jan, 12:08'],
  ])('shows the %s', async (_, expectedText) => {
    await renderReview();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the comment', async () => {
    review.report.comment = 'One bulb is out';
    await renderReview();

    expect(await screen.findByText('One bulb is out')).toBeOnTheScreen();
  });

  it.each([
    [null, 'None'],
    ['2027-01-05T03:08:00Z', 'No location'],
  ])('explains a missing distance when started_at is %s', async (startedAt, expectedText) => {
    Object.assign(review.assignment, { started_at: startedAt, start_distance_meters: null });
    await renderReview();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('flags a distant check-in in words', async () => {
    review.flags = ['check_in_far'];
    await renderReview();

    expect(await screen.findByText('Far check-in')).toBeOnTheScreen();
  });

  it('explains a late arrival', async () => {
    review.flags = ['late_arrival'];
    review.report.submitted_at = '2027-01-06T05:00:00Z';
    await renderReview();

    expect(await screen.findByText('Arrived 2 h after the deadline')).toBeOnTheScreen();
  });

  it('names the overlapping worker', async () => {
    review.overlaps = [
      {
        id: 'other',
        worker_name: '佐藤 太郎',
        status: 'active',
        applied_at: '2027-01-06T04:00:00Z',
      },
    ];
    await renderReview();

    expect(await screen.findByText('佐藤 太郎 also took this task (Active)')).toBeOnTheScreen();
  });

  it('opens the viewer at the tapped photo', async () => {
    await renderReview();

    await pressButton('Open photo 2 of 2');

    expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
  });

  it('says when the report has no photos', async () => {
    review.report.photos = [];
    await renderReview();

    expect(await screen.findByText(/needs no photos/)).toBeOnTheScreen();
  });

  it('disables Approve with a reason while offline', async () => {
    const { device } = await renderReview();
    const approveButton = await screen.findByRole('button', { name: 'Approve ¥500' });

    setOnline(device, false);

    expect(approveButton).toBeDisabled();
    expect(screen.getByText('Reconnect to approve or reject.')).toBeOnTheScreen();
  });
});

describe('deciding', () => {
  it('preloads the photos of the next report', async () => {
    await renderReview();

    await waitFor(() =>
      expect(Image.prefetch).toHaveBeenCalledWith(
        ['https://storage.test/b-1.jpg', 'https://storage.test/b-2.jpg'],
        'memory-disk',
      ),
    );
  });

  it('opens the following report after an approval', async () => {
    setQueue('c', 'a', 'b');
    await renderReview();

    await pressButton('Approve ¥500');

    expect(await screen.findByRole('heading', { name: 'Task b' })).toBeOnTheScreen();
  });

  it('disables Approve at first on the next report', async () => {
    await renderReview();
    await pressButton('Approve ¥500');

    await screen.findByRole('heading', { name: 'Task b' });

    expect(screen.getByRole('button', { name: 'Approve ¥500' })).toBeDisabled();
  });

  it('leaves after the last report although the queue is not refetched yet', async () => {
    await renderReview();
    await pressButton('Approve ¥500');
    await screen.findByRole('heading', { name: 'Task b' });

    await pressButton('Approve ¥500');

    await waitFor(() => expect(screen.queryByText('Review report')).toBeNull());
  });

  it('stays on the report and shows why an approval failed', async () => {
    fakeApi.setRoute('POST /operator/reports/a/approve', failWithTimeout);
    await renderReview();

    await pressButton('Approve ¥500');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Task a' })).toBeOnTheScreen();
  });

  it('says so and moves on when another operator decided first', async () => {
    fakeApi.setRoute(
      'POST /operator/reports/a/approve',
      createErrorResponse(409, 'already_decided'),
    );
    await renderReview();

    await pressButton('Approve ¥500');

    expect(await screen.findByText('This has already been decided.')).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: 'Task b' })).toBeOnTheScreen();
  });

  it('offers the next report in place of a decision on a decided report', async () => {
    Object.assign(review.report, { status: 'approved', reviewed_at: '2027-01-05T04:00:00Z' });
    await renderReview();
    await screen.findByText('Already approved on Tue 5 Jan, 13:00');

    await pressButton('Review next');

    expect(await screen.findByRole('heading', { name: 'Task b' })).toBeOnTheScreen();
  });
});

describe('rejecting', () => {
  it('sends a common reason', async () => {
    await openRejectSheet();

    await pressButton('Unclear photos');
    await pressButton('Reject with this reason');

    await screen.findByText('Rejected: Task a');
    const [request] = fakeApi.getRequests('POST /operator/reports/a/reject');
    expect(request?.body).toEqual({ reason: UNCLEAR_PHOTOS_REASON });
  });

  it('replaces one common reason with another', async () => {
    const input = await openRejectSheet();

    await pressButton('Wrong site');
    await pressButton('Unclear photos');

    expect(input).toHaveDisplayValue(UNCLEAR_PHOTOS_REASON);
  });

  it('appends a common reason to typed text', async () => {
    const input = await openRejectSheet();

    fireEvent.changeText(input, 'Second floor.');
    await pressButton('Unclear photos');

    expect(input).toHaveDisplayValue(`Second floor.\n${UNCLEAR_PHOTOS_REASON}`);
  });

  it.each([
    ['blank', ' ', 'Give a reason. The worker will read it.'],
    ['too long', '𠮷'.repeat(501), 'Use 500 characters or fewer.'],
  ])('refuses a reason that is %s', async (_, reason, expectedError) => {
    fireEvent.changeText(await openRejectSheet(), reason);

    await pressButton('Reject with this reason');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /operator/reports/a/reject')).toEqual([]);
  });

  it('keeps the reason after a failure', async () => {
    fakeApi.setRoute('POST /operator/reports/a/reject', failWithTimeout);
    fireEvent.changeText(await openRejectSheet(), 'Blurred');

    await pressButton('Reject with this reason');

    await screen.findByRole('alert');
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Blurred');
  });

  it('starts the next report with an empty reason', async () => {
    fireEvent.changeText(await openRejectSheet(), 'Blurred');
    await pressButton('Reject with this reason');
    await screen.findByRole('heading', { name: 'Task b' });

    await pressButton('Reject');

    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('');
  });
});
