import type {
  AssignmentCounts,
  AssignmentStatus,
  AssignmentSummary,
  AssignmentTab,
} from '@/lib/api/generated';
import { findAction, type QueuedAction } from '@/lib/offline-queue/records';

import { isReportDue } from './corrections';

export const ASSIGNMENT_TABS: AssignmentTab[] = ['active', 'reported', 'done', 'closed'];

export const TABS_BY_STATUS: Record<AssignmentStatus, AssignmentTab> = {
  active: 'active',
  reported: 'reported',
  correction_requested: 'active',
  approved: 'done',
  rejected: 'done',
  cancelled: 'closed',
  expired: 'closed',
};

/** The tab that lists an assignment while an action of this type is queued for it. */
export const TABS_BY_ACTION_TYPE: Record<QueuedAction['type'], AssignmentTab> = {
  start: 'active',
  report: 'reported',
  cancel: 'closed',
};

/** Adds what the server may not know yet: queued actions, and a deadline that has since passed. */
export function applyLocalState<Assignment extends AssignmentSummary>(
  assignment: Assignment,
  actions: QueuedAction[],
  isOverdue: boolean,
): Assignment {
  if (!isReportDue(assignment)) return assignment;
  const start = findAction(actions, assignment.id, 'start');
  const report = findAction(actions, assignment.id, 'report');
  const cancellation = findAction(actions, assignment.id, 'cancel');
  const started = { ...assignment, started_at: assignment.started_at ?? start?.createdAt ?? null };
  if (report) return { ...started, status: 'reported' };
  if (cancellation)
    return { ...started, status: 'cancelled', cancelled_at: cancellation.createdAt };
  if (!isOverdue) return started;
  // A correction never expires: its last report returns to review.
  return { ...started, status: assignment.status === 'active' ? 'expired' : 'reported' };
}

/**
 * Moves to their local tabs the assignments that the server counts elsewhere. `held` is the
 * server's Active tab after `applyLocalState`, and `serverReported` is its Reported tab.
 */
export function computeTabCounts(
  serverCounts: AssignmentCounts,
  held: AssignmentSummary[],
  serverReported: AssignmentSummary[],
  actions: QueuedAction[],
): AssignmentCounts {
  const counts = { ...serverCounts, active: 0 };
  for (const { status } of held) counts[TABS_BY_STATUS[status]] += 1;

  const countedIds = [...held, ...serverReported].map(({ id }) => id);
  const lateReportCount = actions.filter(
    ({ type, assignment }) => type === 'report' && !countedIds.includes(assignment.id),
  ).length;
  return {
    ...counts,
    reported: counts.reported + lateReportCount,
    closed: Math.max(0, counts.closed - lateReportCount),
  };
}
