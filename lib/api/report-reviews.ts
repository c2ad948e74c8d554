import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { getReportReview, getReviewCounts, listReportQueue } from './generated';
import { CURSOR_PAGINATION } from './pagination';
import { queryRoots } from './query-keys';

export function useReviewCountsQuery() {
  return useQuery({
    queryKey: [...queryRoots.reviews, 'counts'],
    queryFn: async () => (await getReviewCounts()).data,
  });
}

export function useReportQueueQuery() {
  return useInfiniteQuery({
    queryKey: [...queryRoots.reviews, 'report-queue'],
    queryFn: async ({ pageParam }) =>
      (await listReportQueue({ query: { cursor: pageParam } })).data,
    ...CURSOR_PAGINATION,
  });
}

export function buildReportReviewQuery(reportId: string) {
  return queryOptions({
    queryKey: [...queryRoots.reviews, 'report', reportId],
    queryFn: async () => (await getReportReview({ path: { report_id: reportId } })).data,
  });
}
