import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { invalidateAssignments, useCacheAssignment } from '@/lib/api/assignment-cache';
import { isRefusal } from '@/lib/api/errors';
import { applyForTask, type TaskSummary } from '@/lib/api/generated';
import { queryRoots } from '@/lib/api/query-keys';
import { removeTaskFromResults } from '@/lib/api/tasks';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { playSuccessHaptic } from '@/lib/haptics';

/** `unconfirmed` means that the server's answer is unknown: the worker may hold the task. */
export type StopOutcome = { task: TaskSummary } & (
  | { status: 'pending' | 'unconfirmed' }
  | { status: 'secured'; assignmentId: string }
  | { status: 'refused'; error: unknown }
);

/** Applies for a route's tasks, one request at a time. A failure does not stop the others. */
export function useRouteApplication() {
  const queryClient = useQueryClient();
  const cacheAssignment = useCacheAssignment();
  const [outcomes, setOutcomes] = useState<StopOutcome[]>([]);

  async function applyForStop(task: TaskSummary): Promise<StopOutcome> {
    try {
      const { data: assignment } = await applyForTask({ path: { task_id: task.id } });
      removeTaskFromResults(queryClient, task.id);
      cacheAssignment(assignment);
      return { task, status: 'secured', assignmentId: assignment.id };
    } catch (error) {
      invalidateAssignments(queryClient);
      void queryClient.invalidateQueries({ queryKey: queryRoots.me });
      return isRefusal(error)
        ? { task, status: 'refused', error }
        : { task, status: 'unconfirmed' };
    }
  }

  const { mutate: applyForPendingStops } = useApiMutation({
    meta: { showsOwnProgress: true },
    async mutationFn(initialOutcomes: StopOutcome[]) {
      const results = [...initialOutcomes];
      setOutcomes(initialOutcomes);
      for (const [index, { task, status }] of initialOutcomes.entries()) {
        if (status !== 'pending') continue;
        results[index] = await applyForStop(task);
        setOutcomes([...results]);
      }
      if (results.some(({ status }) => status === 'secured')) playSuccessHaptic();
    },
  });

  function applyForAll(tasks: TaskSummary[]) {
    applyForPendingStops(tasks.map((task) => ({ task, status: 'pending' })));
  }

  /** Apply is idempotent, so repeating it returns an assignment whose response was lost. */
  function retryUnconfirmed() {
    applyForPendingStops(
      outcomes.map((outcome) =>
        outcome.status === 'unconfirmed' ? { ...outcome, status: 'pending' } : outcome,
      ),
    );
  }

  return { outcomes, applyForAll, retryUnconfirmed, reset: () => setOutcomes([]) };
}
