import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  getEarningsSummary,
  getPayout,
  listEarnings,
  listPayouts,
  listYearlyEarnings,
} from './generated';
import { CURSOR_PAGINATION } from './pagination';
import { queryRoots } from './query-keys';
import { PERSISTED_QUERY } from './query-provider';

export function useEarningsSummaryQuery() {
  return useQuery({
    queryKey: [...queryRoots.earnings, 'summary'],
    queryFn: async () => (await getEarningsSummary()).data,
    ...PERSISTED_QUERY,
  });
}

export function useEarningsQuery() {
  return useInfiniteQuery({
    queryKey: [...queryRoots.earnings, 'list'],
    queryFn: async ({ pageParam }) => (await listEarnings({ query: { cursor: pageParam } })).data,
    ...CURSOR_PAGINATION,
    ...PERSISTED_QUERY,
  });
}

export function useYearlyEarningsQuery() {
  return useQuery({
    queryKey: [...queryRoots.earnings, 'totals'],
    queryFn: async () => (await listYearlyEarnings()).data,
  });
}

export function usePayoutsQuery() {
  return useInfiniteQuery({
    queryKey: [...queryRoots.earnings, 'payouts'],
    queryFn: async ({ pageParam }) => (await listPayouts({ query: { cursor: pageParam } })).data,
    ...CURSOR_PAGINATION,
    ...PERSISTED_QUERY,
  });
}

export function usePayoutQuery(payoutId: string) {
  return useQuery({
    queryKey: [...queryRoots.earnings, 'payout', payoutId],
    queryFn: async () => (await getPayout({ path: { payout_id: payoutId } })).data,
  });
}
