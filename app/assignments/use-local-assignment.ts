import { useHasPassed } from '@/hooks/use-has-passed';
import type { AssignmentDetail } from '@/lib/api/generated';
import { getReportDeadline } from '@/lib/assignments/corrections';
import { applyLocalState } from '@/lib/assignments/local-state';
import { useQueuedActions } from '@/lib/offline-queue/hooks';

/** Returns the assignment with this device's queued actions and clock applied. */
export function useLocalAssignment(assignment: AssignmentDetail): AssignmentDetail {
  return applyLocalState(
    assignment,
    useQueuedActions(),
    useHasPassed(getReportDeadline(assignment)),
  );
}
