import { useQuery } from '@tanstack/react-query';

import type { Position } from '@/lib/geo/distance';
import { useApplyBlockingActions } from '@/lib/offline-queue/hooks';

import { planRoute, type RoutePlanRequest } from './generated';
import { queryRoots } from './query-keys';

export type BudgetMinutes = RoutePlanRequest['budget_minutes'];

export function useRoutePlanQuery({ lat, lng }: Position, budgetMinutes: BudgetMinutes) {
  const queuedTaskIds = useApplyBlockingActions().map(({ assignment }) => assignment.task_id);
  const body = { lat, lng, budget_minutes: budgetMinutes, excluded_task_ids: queuedTaskIds };
  return useQuery({
    queryKey: [...queryRoots.tasks, 'route-plan', body],
    queryFn: async ({ signal }) => (await planRoute({ body, signal })).data,
    // A cached plan could offer a task that has since been taken.
    gcTime: 0,
  });
}
