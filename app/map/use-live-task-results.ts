import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { removeTaskFromResults, taskKeys, type TaskSearchResult } from '@/lib/api/tasks';
import type { Bounds } from '@/lib/geo/bounds';
import { useTaskEvents } from '@/lib/live/subscriptions';

const REFETCH_DELAY_MS = 300;
// A clustered map covers a region in which some task changes all the time.
const CLUSTERED_REFETCH_DELAY_MS = 10_000;

/** Removes a taken task at once, and refetches once for each burst of other changes. */
export function useLiveTaskResults(bounds: Bounds, result: TaskSearchResult | undefined): void {
  const queryClient = useQueryClient();
  const refetchTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(refetchTimer.current), []);

  function scheduleRefetch() {
    refetchTimer.current ??= setTimeout(
      () => {
        refetchTimer.current = undefined;
        void queryClient.invalidateQueries({ queryKey: taskKeys.results });
      },
      result?.clusters ? CLUSTERED_REFETCH_DELAY_MS : REFETCH_DELAY_MS,
    );
  }

  useTaskEvents(bounds, (event) => {
    if (event.type !== 'task_changed' || event.is_available) return scheduleRefetch();
    removeTaskFromResults(queryClient, event.task_id);
    // Cluster counts still include the task, and a response in flight may bring it back.
    if (result?.clusters || queryClient.isFetching({ queryKey: taskKeys.results }) > 0)
      scheduleRefetch();
  });
}
