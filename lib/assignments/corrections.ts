import type {
  AssignmentDetail,
  AssignmentSummary,
  CorrectionRequest,
  Report,
} from '@/lib/api/generated';
import type { ReportDraft } from '@/lib/offline-queue/records';

/** Whether the worker owes a first report or a corrected one. */
export function isReportDue({ status }: AssignmentSummary): boolean {
  return status === 'active' || status === 'correction_requested';
}

export function getOpenCorrection(assignment: AssignmentSummary): CorrectionRequest | null {
  return assignment.status === 'correction_requested' ? assignment.correction_request : null;
}

/** Returns the time by which the report that is due must be submitted. */
export function getReportDeadline(assignment: AssignmentSummary): string {
  return (getOpenCorrection(assignment) ?? assignment).deadline_at;
}

/** Returns the time by which a queued report must have reached the server. */
export function getArrivalDeadline(assignment: AssignmentSummary): string {
  return (getOpenCorrection(assignment) ?? assignment).arrival_deadline_at;
}

export function isStepMarked(assignment: AssignmentSummary, step: number): boolean {
  return getOpenCorrection(assignment)?.steps.includes(step) ?? false;
}

/** Lists the photos that an open correction may keep. */
export function listUnmarkedPhotoPaths(assignment: AssignmentDetail): string[] {
  const correction = getOpenCorrection(assignment);
  if (!correction || !assignment.report) return [];
  return assignment.report.photo_paths.filter((path) => !correction.photo_paths.includes(path));
}

/** Returns the last report without its marked ticks and photos, or null if no correction is open. */
export function buildCorrectionDraft(assignment: AssignmentDetail): ReportDraft | null {
  const correction = getOpenCorrection(assignment);
  if (!correction || !assignment.report) return null;
  const reportDraft = convertReportToDraft(assignment.report);
  return {
    ...reportDraft,
    checkedSteps: reportDraft.checkedSteps.filter((step) => !correction.steps.includes(step)),
    reusedPhotoPaths: listUnmarkedPhotoPaths(assignment),
    correctionRequestedAt: correction.requested_at,
  };
}

export function convertReportToDraft({ checklist, photo_paths, comment }: Report): ReportDraft {
  return {
    checkedSteps: checklist.filter(({ done }) => done).map(({ step }) => step),
    defectNotes: Object.fromEntries(
      checklist.flatMap(({ step, defect_note: note }) => (note ? [[step, note]] : [])),
    ),
    photoNames: [],
    reusedPhotoPaths: photo_paths,
    comment: comment ?? '',
    correctionRequestedAt: null,
  };
}
