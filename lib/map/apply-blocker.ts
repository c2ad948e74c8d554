import type { Me, TaskDetail } from '@/lib/api/generated';

export type ApplyBlocker =
  | 'queued'
  | 'offline'
  | 'taken'
  | 'ended'
  | 'notStarted'
  | 'identityMissing'
  | 'identityPending'
  | 'identityRejected'
  | 'activeLimit';

interface ApplyConditions {
  /** Undefined until the detail has loaded. */
  task: TaskDetail | undefined;
  identityStatus: Me['identity_status'];
  isOnline: boolean;
  hasQueuedAction: boolean;
}

/** Returns why Apply is disabled. A reason that no remedy of the worker's removes comes first. */
export function findApplyBlocker({
  task,
  identityStatus,
  isOnline,
  hasQueuedAction,
}: ApplyConditions): ApplyBlocker | null {
  if (hasQueuedAction) return 'queued';
  if (task?.availability === 'taken') return 'taken';
  if (task?.availability === 'ended') return 'ended';
  if (!isOnline) return 'offline';
  if (identityStatus === 'pending') return 'identityPending';
  if (identityStatus === 'rejected') return 'identityRejected';
  if (identityStatus !== 'approved') return 'identityMissing';
  if (task?.availability === 'not_started') return 'notStarted';
  if (task?.is_active_limit_reached) return 'activeLimit';
  return null;
}
