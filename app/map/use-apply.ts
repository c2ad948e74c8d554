import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCacheAssignment } from '@/lib/api/assignment-cache';
import { isRefusal } from '@/lib/api/errors';
import { applyForTask } from '@/lib/api/generated';
import { queryRoots } from '@/lib/api/query-keys';
import { removeTaskFromResults, taskKeys } from '@/lib/api/tasks';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { playSuccessHaptic } from '@/lib/haptics';

/**
 * Applies for the task and opens Active task. After a timeout or a lost response, the refetched
 * detail's `ownAssignmentId` tells whether the application succeeded.
 */
export function useApply(taskId: string, ownAssignmentId: string | null | undefined) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const cacheAssignment = useCacheAssignment();
  const { mutate, data, error, isPending, reset } = useApiMutation({
    mutationFn: async () => (await applyForTask({ path: { task_id: taskId } })).data,
    onSuccess: (assignment) => cacheAssignment(assignment),
    onError() {
      for (const queryKey of [taskKeys.detail(taskId), queryRoots.assignments, queryRoots.me]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
  const isUnconfirmed = error !== null && !isRefusal(error);
  const assignmentId = data?.id ?? (isUnconfirmed ? ownAssignmentId : null);

  useEffect(() => {
    if (!assignmentId) return;
    playSuccessHaptic();
    removeTaskFromResults(queryClient, taskId);
    navigation.dispatch(StackActions.replace('ActiveTask', { assignmentId }));
  }, [assignmentId, navigation, queryClient, taskId]);

  return {
    apply: () => mutate(),
    isApplying: isPending || Boolean(assignmentId),
    isUnconfirmed,
    refusal: isUnconfirmed ? null : error,
    clearRefusal: reset,
  };
}
