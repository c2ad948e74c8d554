import { useQuery } from '@tanstack/react-query';

import {
  getTaskSeries,
  previewTaskSeries,
  type RecurrenceRule,
  withdrawTaskSeries,
} from './generated';
import { useOperatorTaskRefresh } from './operator-tasks';
import { queryRoots } from './query-keys';
import { useApiMutation } from './use-api-mutation';

export async function fetchTaskSeries(seriesId: string) {
  return (await getTaskSeries({ path: { series_id: seriesId } })).data;
}

export function useTaskSeriesQuery(seriesId: string) {
  return useQuery({
    queryKey: [...queryRoots.operatorTasks, 'series', seriesId],
    queryFn: () => fetchTaskSeries(seriesId),
  });
}

/** The server computes the dates, so the preview cannot differ from what it publishes. */
export function useOccurrencesQuery(rule: RecurrenceRule) {
  return useQuery({
    queryKey: [...queryRoots.operatorTasks, 'occurrences', rule],
    queryFn: async () => (await previewTaskSeries({ body: rule })).data,
  });
}

export function useSeriesWithdrawalMutation(seriesId: string) {
  const refreshTasks = useOperatorTaskRefresh();
  return useApiMutation({
    mutationFn: async () => (await withdrawTaskSeries({ path: { series_id: seriesId } })).data,
    onSettled: () => refreshTasks(),
  });
}
