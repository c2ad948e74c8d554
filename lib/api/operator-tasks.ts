import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  deleteOperatorTask,
  getAttentionCounts,
  getOperatorTask,
  listOperatorTasks,
  type OperatorTask,
  publishOperatorTask,
  type TaskStatusFilter,
  withdrawOperatorTask,
} from './generated';
import { CURSOR_PAGINATION } from './pagination';
import { queryRoots } from './query-keys';
import { useApiMutation } from './use-api-mutation';

const TASK_COMMANDS = {
  publish: publishOperatorTask,
  withdraw: withdrawOperatorTask,
  delete: deleteOperatorTask,
};

export type TaskCommand = keyof typeof TASK_COMMANDS;

function buildTaskKey(taskId: string) {
  return [...queryRoots.operatorTasks, 'detail', taskId];
}

export function useAttentionCountsQuery() {
  return useQuery({
    queryKey: [...queryRoots.operatorTasks, 'attention-counts'],
    queryFn: async () => (await getAttentionCounts()).data,
  });
}

export function useOperatorTasksQuery(status: TaskStatusFilter | undefined, searchText: string) {
  return useInfiniteQuery({
    queryKey: [...queryRoots.operatorTasks, 'list', status, searchText],
    queryFn: async ({ pageParam: cursor }) =>
      (await listOperatorTasks({ query: { status, q: searchText, cursor } })).data,
    ...CURSOR_PAGINATION,
  });
}

export async function fetchOperatorTask(taskId: string): Promise<OperatorTask> {
  return (await getOperatorTask({ path: { task_id: taskId } })).data;
}

export function useOperatorTaskQuery(taskId: string) {
  return useQuery({ queryKey: buildTaskKey(taskId), queryFn: () => fetchOperatorTask(taskId) });
}

/** Returns a function that caches a task from a write's response and refetches the rest. */
export function useOperatorTaskRefresh() {
  const queryClient = useQueryClient();
  return (task?: OperatorTask) => {
    if (task) queryClient.setQueryData(buildTaskKey(task.id), task);
    void queryClient.invalidateQueries({ queryKey: queryRoots.operatorTasks });
  };
}

export function useTaskCommandMutation() {
  const refreshTasks = useOperatorTaskRefresh();
  return useApiMutation({
    async mutationFn({ command, taskId }: { command: TaskCommand; taskId: string }) {
      const { data } = await TASK_COMMANDS[command]({ path: { task_id: taskId } });
      return data || undefined;
    },
    // A refusal means that the task has changed, so it refetches too.
    onSettled: (task) => refreshTasks(task),
  });
}
