import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import type { CorrectionRequest, Report, ReportReview } from '@/lib/api/generated';
import { failWithTimeout, fakeApi } from '@/tests/support/fake-api';
import { pressButton } from '@/tests/support/forms';
import { renderScreen, setOnline } from '@/tests/support/render';
import { buildOperator } from '@/tests/support/users';

import { buildQueueItem, buildReport, buildReview } from './report-fixtures';

const CORRECTION_ROUTE = 'POST /operator/reports/a/request-correction';
const REQUEST: CorrectionRequest = {
  reason: 'Too dark',
  steps: [2],
  photo_paths: ['a-1.jpg'],
  requested_at: '2027-01-05T04:00:00Z',
  deadline_at: '2027-01-08T04:00:00Z',
  arrival_deadline_at: '2027-01-09T04:00:00Z',
};
const FIRST_REVISION = buildReport('a', {
  status: 'superseded',
  comment: 'First comment',
  correction_request: REQUEST,
});
const SECOND_REVISION = buildReport('b', { revision: 2 });

function buildRevisionReview(report: Report): ReportReview {
  return { ...buildReview(report.id, report), revisions: [FIRST_REVISION, SECOND_REVISION] };
}

function renderReview(review = buildReview('a')) {
  const reportId = review.report.id;
  fakeApi.setRoute(`GET /operator/reports/${reportId}`, review);
  return renderScreen('ReportReview', { user: buildOperator(), params: { reportId } });
}

async function fillSheet({ marks, reason }: { marks: string[]; reason: string }) {
  await renderReview();
  await pressButton('Request correction');
  fireEvent.changeText(await screen.findByLabelText('What is needed'), reason);
  for (const name of marks) fireEvent.press(screen.getByRole('checkbox', { name }));
}

beforeEach(() => {
  jest.spyOn(Image, 'prefetch').mockReset().mockResolvedValue(true);
  const items = [buildQueueItem('a'), buildQueueItem('b')];
  fakeApi.setRoute('GET /operator/reports', { items, next_cursor: null });
  fakeApi.setRoute('GET /operator/reports/b', buildReview('b'));
});

describe('requesting a correction', () => {
  it('sends the marks and the reason', async () => {
    const handleRequest = jest.fn(() => ({}));
    fakeApi.setRoute(CORRECTION_ROUTE, handleRequest);
    await fillSheet({ marks: ['Photo 2', '1. Check the entrance'], reason: 'Retake it' });

    await pressButton('Send back to the worker');

    await screen.findByText('Sent back: Task a');
    expect(handleRequest).toHaveBeenCalledWith(
      expect.objectContaining({
        body: { reason: 'Retake it', steps: [1], photo_paths: ['a-2.jpg'] },
      }),
    );
  });

  it('requires a mark', async () => {
    await fillSheet({ marks: [], reason: 'Retake it' });

    await pressButton('Send back to the worker');

    expect(screen.getByText('Mark at least one photo or step.')).toBeOnTheScreen();
  });

  it('requires a reason', async () => {
    await fillSheet({ marks: ['Photo 1'], reason: ' ' });

    await pressButton('Send back to the worker');

    expect(screen.getAllByText('Give a reason. The worker will read it.')).not.toHaveLength(0);
  });

  it('keeps the input after a failure', async () => {
    fakeApi.setRoute(CORRECTION_ROUTE, failWithTimeout);
    await fillSheet({ marks: ['Photo 1'], reason: 'Retake it' });

    await pressButton('Send back to the worker');

    await screen.findByRole('alert');
    expect(screen.getByRole('checkbox', { name: 'Photo 1' })).toBeChecked();
    expect(screen.getByLabelText('What is needed')).toHaveDisplayValue('Retake it');
  });

  it('is disabled while offline', async () => {
    const { device } = await renderReview();
    const button = await screen.findByRole('button', { name: 'Request correction' });

    setOnline(device, false);

    expect(button).toBeDisabled();
  });

  it('is not offered after the last round', async () => {
    await renderReview({ ...buildReview('a'), remaining_correction_count: 0 });

    expect(await screen.findByText('This report can’t be sent back again.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Request correction' })).toBeNull();
  });
});

describe('revisions', () => {
  it('shows the deadline of a report that is sent back', async () => {
    const report = buildReport('a', {
      status: 'correction_requested',
      correction_request: REQUEST,
    });
    await renderReview(buildReview('a', report));

    expect(await screen.findByText(/correction is due Fri 8 Jan, 13:00/)).toBeOnTheScreen();
  });

  it('shows the earlier revision', async () => {
    await renderReview(buildRevisionReview(SECOND_REVISION));

    expect(await screen.findByText('First comment')).toBeOnTheScreen();
  });

  it('says when a marked photo was kept', async () => {
    await renderReview(buildRevisionReview({ ...SECOND_REVISION, photo_paths: ['a-1.jpg'] }));

    expect(await screen.findByText('Marked photos replaced: 0 of 1')).toBeOnTheScreen();
  });

  it('leads from a superseded report to the latest one', async () => {
    await renderReview(buildRevisionReview(FIRST_REVISION));

    await pressButton('Open the latest version');

    expect(await screen.findByRole('heading', { name: 'Task b' })).toBeOnTheScreen();
  });

  it('explains a lapsed request', async () => {
    await renderReview({ ...buildReview('a'), flags: ['correction_lapsed'] });

    expect(await screen.findByText('No correction arrived in time')).toBeOnTheScreen();
  });
});
