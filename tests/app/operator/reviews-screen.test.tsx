import { fireEvent, screen } from '@testing-library/react-native';

import type { ReportQueueItem } from '@/lib/api/generated';
import { HOUR_MS } from '@/lib/format/dates';
import { fakeApi, neverRespond } from '@/tests/support/fake-api';
import { renderScreen, setOnline } from '@/tests/support/render';
import { buildOperator } from '@/tests/support/users';

import { buildQueueItem, buildReview } from './report-fixtures';

function setQueue(...items: ReportQueueItem[]) {
  fakeApi.setRoute('GET /operator/reports', { items, next_cursor: null });
}

function renderReviews(params?: object) {
  return renderScreen('Reviews', { user: buildOperator(), params });
}

describe('Reviews tab', () => {
  it('shows the count of each queue on its segment', async () => {
    fakeApi.setRoute('GET /operator/review-counts', {
      report_count: 4,
      identity_document_count: 2,
    });
    await renderReviews();

    expect(await screen.findByRole('tab', { name: 'Reports 4' })).toBeSelected();
    expect(screen.getByRole('tab', { name: 'ID checks 2' })).toBeOnTheScreen();
  });

  it('shows the total of both queues on the tab bar', async () => {
    fakeApi.setRoute('GET /operator/review-counts', {
      report_count: 4,
      identity_document_count: 2,
    });
    await renderReviews();

    expect(await screen.findByRole('tab', { name: 'Reviews, 6 new' })).toBeOnTheScreen();
  });

  it('leads from an empty queue to the other queue', async () => {
    fakeApi.setRoute('GET /operator/review-counts', {
      report_count: 0,
      identity_document_count: 1,
    });
    setQueue();
    await renderReviews();

    fireEvent.press(await screen.findByRole('button', { name: 'Review 1 ID' }));

    expect(await screen.findByRole('tab', { name: 'ID checks 1' })).toBeSelected();
  });

  it('switches to the ID queue', async () => {
    fakeApi.setRoute('GET /operator/identity-documents', {
      items: [
        {
          id: 'document-1',
          doc_type: 'passport',
          submitted_at: '2027-01-05T03:00:00Z',
          full_name: '佐藤 太郎',
          kana_name: 'サトウ タロウ',
        },
      ],
      next_cursor: null,
    });
    await renderReviews();

    fireEvent.press(screen.getByRole('tab', { name: 'ID checks' }));

    expect(await screen.findByText('佐藤 太郎')).toBeOnTheScreen();
  });

  it('opens on the queue that the route names', async () => {
    await renderReviews({ queue: 'identity' });

    expect(screen.getByRole('tab', { name: 'ID checks' })).toBeSelected();
  });
});

describe('report queue', () => {
  it('shows a skeleton while loading', async () => {
    fakeApi.setRoute('GET /operator/reports', neverRespond);
    await renderReviews();

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the empty state', async () => {
    setQueue();
    await renderReviews();

    expect(await screen.findByText('No reports to review')).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    await renderReviews();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    setQueue(buildQueueItem('a'));

    fireEvent.press(retryButton);

    expect(await screen.findByText('Task a')).toBeOnTheScreen();
  });

  it('keeps the list under a banner while offline', async () => {
    setQueue(buildQueueItem('a'));
    const { device } = await renderReviews();
    await screen.findByText('Task a');

    setOnline(device, false);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByText('Task a')).toBeOnTheScreen();
  });

  it('shows the waiting time', async () => {
    const submittedAt = new Date(Date.now() - 3.5 * HOUR_MS).toISOString();
    setQueue(buildQueueItem('a', { submitted_at: submittedAt }));
    await renderReviews();

    expect(await screen.findByText('Waiting 3 h')).toBeOnTheScreen();
  });

  it('shows the flags of a report', async () => {
    setQueue(buildQueueItem('a', { flags: ['check_in_far', 'overlap'] }));
    await renderReviews();

    expect(await screen.findByRole('button', { name: /Far check-in, Overlap/ })).toBeOnTheScreen();
  });

  it('opens a report on a tap', async () => {
    setQueue(buildQueueItem('a'));
    fakeApi.setRoute('GET /operator/reports/a', buildReview('a'));
    await renderReviews();

    fireEvent.press(await screen.findByRole('button', { name: /Task a/ }));

    expect(await screen.findByRole('button', { name: 'Approve ¥500' })).toBeOnTheScreen();
  });
});
