import { type QueryClient, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type Bounds, clampBounds, getBoundsRadiusMeters } from '@/lib/geo/bounds';

import {
  getTask,
  searchTaskClusters,
  searchTasks,
  type TaskCluster,
  type TaskSummary,
} from './generated';
import { queryRoots } from './query-keys';
import { PERSISTED_QUERY } from './query-provider';

const SEARCH_RESULT_LIMIT = 200;
const WINDOW_POLL_INTERVAL_MS = 15_000;
/** A cluster in a box this small could not be opened by zooming in further. */
const MIN_CLUSTERED_RADIUS_METERS = 100;

export interface TaskFilters {
  maxMinutes: number | null;
  minReward: number | null;
}

export const NO_FILTERS: TaskFilters = { maxMinutes: null, minReward: null };

export interface TaskSearchResult {
  tasks: TaskSummary[];
  /** Set when the box holds more tasks than `tasks` lists, so that the map's counts are true. */
  clusters: TaskCluster[] | null;
  /** Whether `tasks` is empty only because of the filters. */
  isEmptiedByFilters: boolean;
}

export const taskKeys = {
  results: [...queryRoots.tasks, 'results'],
  search: (bounds: Bounds, filters: TaskFilters) => [...taskKeys.results, bounds, filters],
  lastResult: () => [...taskKeys.results, 'last'],
  detail: (taskId: string) => [...queryRoots.tasks, 'detail', taskId],
};

export function countActiveFilters(filters: TaskFilters): number {
  return Object.values(filters).filter((value) => value !== null).length;
}

export function countTasks({ tasks, clusters }: TaskSearchResult): number {
  return clusters ? clusters.reduce((total, cluster) => total + cluster.count, 0) : tasks.length;
}

async function fetchSearchResult(
  bounds: Bounds,
  filters: TaskFilters,
  signal: AbortSignal,
): Promise<TaskSearchResult> {
  const { west, south, east, north } = clampBounds(bounds);
  const bbox = [west, south, east, north].join(',');
  const request = { query: { bbox, ...filters }, signal };
  const { data: tasks } = await searchTasks(request);
  const result = { tasks, clusters: null, isEmptiedByFilters: false };

  if (
    tasks.length === SEARCH_RESULT_LIMIT &&
    getBoundsRadiusMeters(bounds) > MIN_CLUSTERED_RADIUS_METERS
  ) {
    return { ...result, clusters: (await searchTaskClusters(request)).data };
  }
  if (tasks.length === 0 && countActiveFilters(filters) > 0) {
    const { data: unfilteredTasks } = await searchTasks({ query: { bbox }, signal });
    return { ...result, isEmptiedByFilters: unfilteredTasks.length > 0 };
  }
  return result;
}

/** Returns the last successful result, which also survives a restart. */
function useLastSearchResult(): TaskSearchResult | undefined {
  return useQuery<TaskSearchResult>({
    queryKey: taskKeys.lastResult(),
    queryFn: skipToken,
    ...PERSISTED_QUERY,
  }).data;
}

/** While a search is loading or has failed, `result` is the last successful one. */
export function useTaskSearchQuery(bounds: Bounds, filters: TaskFilters) {
  const queryClient = useQueryClient();
  const lastResult = useLastSearchResult();
  const { data, error, isPending, isFetching, refetch } = useQuery({
    queryKey: taskKeys.search(bounds, filters),
    queryFn: ({ signal }) => fetchSearchResult(bounds, filters, signal),
    // Live events cover only the current box, so a result for another box goes stale unnoticed.
    gcTime: 0,
  });

  useEffect(() => {
    if (data) queryClient.setQueryData(taskKeys.lastResult(), data);
  }, [queryClient, data]);

  return {
    result: data ?? lastResult,
    isCurrent: data !== undefined,
    isSearching: isPending && isFetching,
    error,
    refetch,
  };
}

export type TaskSearchQuery = ReturnType<typeof useTaskSearchQuery>;

/** Returns what the map already knows of a task, for when its detail is loading or unreachable. */
export function useCachedTaskSummary(taskId: string): TaskSummary | undefined {
  return useLastSearchResult()?.tasks.find((task) => task.id === taskId);
}

export function removeTaskFromResults(queryClient: QueryClient, taskId: string): void {
  queryClient.setQueriesData<TaskSearchResult>(
    { queryKey: taskKeys.results },
    (result) => result && { ...result, tasks: result.tasks.filter((task) => task.id !== taskId) },
  );
}

export function useTaskQuery(taskId: string) {
  return useQuery({
    queryKey: taskKeys.detail(taskId),
    queryFn: async ({ signal }) => (await getTask({ path: { task_id: taskId }, signal })).data,
    // A cached detail could offer a task that has since been taken, or an assignment that has ended.
    gcTime: 0,
    // No event marks the start of the availability window.
    refetchInterval: ({ state }) =>
      state.data?.availability === 'not_started' && WINDOW_POLL_INTERVAL_MS,
  });
}
