import type { AssignmentSummary, Report } from '@/lib/api/generated';

export interface AssignmentEvent {
  name:
    | 'applied'
    | 'started'
    | 'reported'
    | 'correction_requested'
    | 'correction_lapsed'
    | 'resubmitted'
    | 'queued'
    | 'approved'
    | 'rejected'
    | 'cancelled'
    | 'expired';
  time: string;
  /** The reviewer's words, for `correction_requested`. */
  reason?: string | null;
}

type EventCandidate = Omit<AssignmentEvent, 'time'> & { time?: string | null };

function listRevisionEvents(report: Report): EventCandidate[] {
  const { revision, client_submitted_at, correction_request: correction } = report;
  return [
    { name: revision > 1 ? 'resubmitted' : 'reported', time: client_submitted_at },
    { name: 'correction_requested', time: correction?.requested_at, reason: correction?.reason },
  ];
}

/** Returns the deadline of a correction request that passed without a new revision. */
export function getCorrectionLapseTime(assignment: AssignmentSummary): string | null {
  const { status, correction_request: correction } = assignment;
  return correction && status !== 'correction_requested' ? correction.deadline_at : null;
}

/**
 * Lists what has happened, oldest first. Without `revisions` it lists only the latest report.
 * `queuedAt` is the time of a report still on the device.
 */
export function listAssignmentEvents(
  assignment: AssignmentSummary & { revisions?: Report[] },
  queuedAt?: string,
): AssignmentEvent[] {
  const { status, revisions } = assignment;
  const reportEvents: EventCandidate[] = revisions?.length
    ? revisions.flatMap(listRevisionEvents)
    : [{ name: 'reported', time: assignment.reported_at }];
  const candidates: EventCandidate[] = [
    { name: 'applied', time: assignment.applied_at },
    { name: 'started', time: assignment.started_at },
    ...reportEvents,
    { name: 'queued', time: queuedAt },
    { name: 'correction_lapsed', time: queuedAt ? null : getCorrectionLapseTime(assignment) },
    { name: status === 'approved' ? 'approved' : 'rejected', time: assignment.reviewed_at },
    { name: 'cancelled', time: assignment.cancelled_at },
    { name: 'expired', time: status === 'expired' && !queuedAt ? assignment.deadline_at : null },
  ];
  return candidates.flatMap(({ time, ...event }) => (time ? { ...event, time } : []));
}
