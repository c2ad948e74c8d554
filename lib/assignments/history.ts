import type { AssignmentSummary } from '@/lib/api/generated';

export interface AssignmentEvent {
  name:
    | 'applied'
    | 'started'
    | 'reported'
    | 'queued'
    | 'approved'
    | 'rejected'
    | 'cancelled'
    | 'expired';
  time: string;
}

/** Lists what has happened, oldest first. `queuedAt` is the time of a report still on the device. */
export function listAssignmentEvents(
  assignment: AssignmentSummary,
  queuedAt?: string,
): AssignmentEvent[] {
  const { status } = assignment;
  const candidates: [AssignmentEvent['name'], string | null | undefined][] = [
    ['applied', assignment.applied_at],
    ['started', assignment.started_at],
    ['queued', queuedAt],
    ['reported', assignment.reported_at],
    [status === 'approved' ? 'approved' : 'rejected', assignment.reviewed_at],
    ['cancelled', assignment.cancelled_at],
    ['expired', status === 'expired' && !queuedAt ? assignment.deadline_at : null],
  ];
  return candidates.flatMap(([name, time]) => (time ? { name, time } : []));
}
