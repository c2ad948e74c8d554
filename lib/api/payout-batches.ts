import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  getPayoutBatch,
  getPayoutPreview,
  listPayoutBatches,
  listPayoutFailures,
  listWaitingWorkers,
  type PayoutBatchSummary,
  startPayoutBatch,
} from './generated';
import { CURSOR_PAGINATION } from './pagination';
import { queryRoots } from './query-keys';
import { useApiMutation } from './use-api-mutation';

const PROGRESS_POLL_INTERVAL_MS = 1000;

const UNPAID_KEY = [...queryRoots.payoutBatches, 'unpaid'];

function buildBatchKey(batchId: string) {
  return [...queryRoots.payoutBatches, 'detail', batchId];
}

export function isBatchRunning(batch: PayoutBatchSummary | undefined): boolean {
  return batch?.finished_at === null;
}

function getPollInterval(batch: PayoutBatchSummary | undefined) {
  return isBatchRunning(batch) && PROGRESS_POLL_INTERVAL_MS;
}

export function usePayoutPreviewQuery() {
  return useQuery({
    queryKey: [...UNPAID_KEY, 'preview'],
    queryFn: async () => (await getPayoutPreview()).data,
  });
}

export function useWaitingWorkersQuery() {
  return useInfiniteQuery({
    queryKey: [...UNPAID_KEY, 'waiting-workers'],
    queryFn: async ({ pageParam }) =>
      (await listWaitingWorkers({ query: { cursor: pageParam } })).data,
    ...CURSOR_PAGINATION,
  });
}

/** Polls while the newest batch runs, and refreshes the unpaid amounts when it has finished. */
export function usePayoutBatchesQuery() {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: [...queryRoots.payoutBatches, 'list'],
    queryFn: async ({ pageParam }) =>
      (await listPayoutBatches({ query: { cursor: pageParam } })).data,
    ...CURSOR_PAGINATION,
    refetchInterval: ({ state }) => getPollInterval(state.data?.pages[0]?.items[0]),
  });
  const finishedAt = query.data?.pages[0]?.items[0]?.finished_at;
  useEffect(() => {
    if (finishedAt) void queryClient.invalidateQueries({ queryKey: UNPAID_KEY });
  }, [queryClient, finishedAt]);
  return query;
}

export function usePayoutBatchQuery(batchId: string) {
  return useQuery({
    queryKey: buildBatchKey(batchId),
    queryFn: async () => (await getPayoutBatch({ path: { batch_id: batchId } })).data,
    refetchInterval: ({ state }) => getPollInterval(state.data),
  });
}

/** Refetches when a running batch's `failed_count` grows. */
export function usePayoutFailuresQuery(batch: PayoutBatchSummary) {
  return useInfiniteQuery({
    queryKey: [...buildBatchKey(batch.id), 'failures', batch.failed_count],
    queryFn: async ({ pageParam }) =>
      (await listPayoutFailures({ path: { batch_id: batch.id }, query: { cursor: pageParam } }))
        .data,
    ...CURSOR_PAGINATION,
    placeholderData: (previousData) => previousData,
  });
}

export function useStartPayoutBatchMutation() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: async () => (await startPayoutBatch()).data,
    // A batch may be running after a failure too: another operator's, or one whose response was lost.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: queryRoots.payoutBatches });
    },
  });
}
