import type { QueryClient } from '@tanstack/react-query';

import type { AccountChangedEvent } from '@/lib/api/generated';
import { queryRoots } from '@/lib/api/query-keys';

import type { LiveMessage } from './live-client';

type RootName = keyof typeof queryRoots;

// An operator receives every task change in the country.
const THROTTLE_INTERVAL_MS = 1000;

const ROOTS_BY_ACCOUNT_CHANGE: Record<AccountChangedEvent['change'], RootName[]> = {
  identity_approved: ['me', 'tasks'],
  identity_rejected: ['me', 'tasks'],
  report_approved: ['assignments', 'earnings'],
  report_rejected: ['assignments', 'earnings'],
  correction_requested: ['assignments'],
  payout_paid: ['earnings'],
  payout_failed: ['earnings', 'payoutAccount'],
};

/** The screens that show open tasks apply task events themselves, through `useTaskEvents`. */
function listAffectedRoots(message: LiveMessage): RootName[] {
  switch (message.type) {
    case 'refetch':
      return [
        'me',
        'assignments',
        'earnings',
        'operatorTasks',
        'overdueWork',
        'reviews',
        'payoutBatches',
      ];
    case 'task_changed':
      return ['operatorTasks'];
    case 'tasks_changed':
      return ['operatorTasks', 'assignments'];
    case 'review_queue_changed':
      return ['reviews', 'operatorTasks', 'overdueWork'];
    case 'account_changed':
      // A newer server may send a change that this version lacks.
      return ROOTS_BY_ACCOUNT_CHANGE[message.change] ?? [];
    default:
      return [];
  }
}

/** Invalidates a root at its first message, then at most once an interval. */
export function createQueryInvalidator(queryClient: QueryClient) {
  const timers = new Map<RootName, ReturnType<typeof setTimeout>>();
  const deferredRoots = new Set<RootName>();

  function invalidateRoot(root: RootName): void {
    if (timers.has(root)) {
      deferredRoots.add(root);
      return;
    }
    void queryClient.invalidateQueries({ queryKey: queryRoots[root] });
    const timer = setTimeout(() => {
      timers.delete(root);
      if (deferredRoots.delete(root)) invalidateRoot(root);
    }, THROTTLE_INTERVAL_MS);
    timers.set(root, timer);
  }

  return {
    handleMessage: (message: LiveMessage) => listAffectedRoots(message).forEach(invalidateRoot),
    cancelTimers: () => timers.forEach((timer) => clearTimeout(timer)),
  };
}
