import { Image } from 'expo-image';

import type { ReportReview } from '@/lib/api/generated';
import { fakeApi } from '@/tests/support/fake-api';
import { renderScreen } from '@/tests/support/render';
import { buildOperator } from '@/tests/support/users';

import { buildQueueItem } from './report-fixtures';

/** Serves `reviews` as the queue, in order, and accepts a decision on each. */
export function serveReviews(...reviews: ReportReview[]) {
  jest.spyOn(Image, 'prefetch').mockReset().mockResolvedValue(true);
  const items = reviews.map(({ report }) => buildQueueItem(report.id));
  fakeApi.setRoute('GET /operator/reports', { items, next_cursor: null });
  for (const review of reviews) {
    const path = `/operator/reports/${review.report.id}`;
    fakeApi.setRoute(`GET ${path}`, review);
    fakeApi.setRoute(`POST ${path}/approve`, {});
    fakeApi.setRoute(`POST ${path}/reject`, {});
  }
}

export function renderReview(reportId = 'a') {
  return renderScreen('ReportReview', { user: buildOperator(), params: { reportId } });
}
