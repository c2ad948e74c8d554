import { screen } from '@testing-library/react-native';

import type { ReportReview } from '@/lib/api/generated';
import { fakeApi, neverRespond } from '@/tests/support/fake-api';
import { pressButton } from '@/tests/support/forms';
import { setOnline } from '@/tests/support/render';

import { buildReview } from './report-fixtures';
import { renderReview, serveReviews } from './review-steps';

let review: ReportReview;

beforeEach(() => {
  review = buildReview('a');
  serveReviews(review, buildReview('b'));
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
