import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import type { ReportReview } from '@/lib/api/generated';
import { createErrorResponse, failWithTimeout, fakeApi } from '@/tests/support/fake-api';
import { pressButton } from '@/tests/support/forms';

import { buildReview } from './report-fixtures';
import { renderReview, serveReviews } from './review-steps';

const UNCLEAR_PHOTOS_REASON = 'The photos are too dark or blurred to confirm the work.';

let review: ReportReview;

async function openRejectSheet() {
  await renderReview();
  await pressButton('Reject');
  return screen.findByLabelText('Reason');
}

beforeEach(() => {
  review = buildReview('a');
  serveReviews(review, buildReview('b'));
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
    serveReviews(buildReview('c'), review, buildReview('b'));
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
