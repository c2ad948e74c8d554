import { type QueryClient, queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { preloadImages } from '@/lib/photos/image-cache';

import { getReportReview, getReviewCounts, listReportQueue } from './generated';
import { CURSOR_PAGINATION } from './pagination';
import { queryRoots } from './query-keys';

export function useReviewCountsQuery() {
  return useQuery({
    queryKey: [...queryRoots.reviews, 'counts'],
    queryFn: async () => (await getReviewCounts()).data,
  });
}

export function useReportQueueQuery(filter: { hasDefects?: boolean }) {
  return useInfiniteQuery({
    queryKey: [...queryRoots.reviews, 'report-queue', filter],
    queryFn: async ({ pageParam }) =>
      (await listReportQueue({ query: { cursor: pageParam, has_defects: filter.hasDefects } }))
        .data,
    ...CURSOR_PAGINATION,
  });
}

export function buildReportReviewQuery(reportId: string) {
  return queryOptions({
    queryKey: [...queryRoots.reviews, 'report', reportId],
    queryFn: async () => (await getReportReview({ path: { report_id: reportId } })).data,
  });
}

/** Loads a report and its photos ahead of time. After a failure the screen loads them itself. */
export async function preloadReportReview(queryClient: QueryClient, reportId: string) {
  const query = buildReportReviewQuery(reportId);
  await queryClient.prefetchQuery(query);
  const photos = queryClient.getQueryData(query.queryKey)?.report.photos ?? [];
  const urls = photos.map((photo) => photo.url);
  await preloadImages(urls, 'memory-disk');
}
