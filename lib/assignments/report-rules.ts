import type { AssignmentDetail } from '@/lib/api/generated';
import type { PhotoFiles } from '@/lib/device/photo-adapters';
import { countCharacters } from '@/lib/format/numbers';
import type { ReportDraft } from '@/lib/offline-queue/records';

export const MAX_REPORT_PHOTOS = 10;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_DEFECT_NOTE_LENGTH = 500;

/** Returns undefined unless the step is ticked and marked with "Found a problem". */
export function getDefectNote(
  { checkedSteps, defectNotes }: Pick<ReportDraft, 'checkedSteps' | 'defectNotes'>,
  step: number,
): string | undefined {
  return checkedSteps.includes(step) ? defectNotes[step] : undefined;
}

export function isDefectNoteTooLong(note: string): boolean {
  return countCharacters(note) > MAX_DEFECT_NOTE_LENGTH;
}

export function countDraftPhotos({ reusedPhotoPaths, photoNames }: ReportDraft): number {
  return reusedPhotoPaths.length + photoNames.length;
}

/** Returns what keeps a draft from being submitted. It is complete when every value is falsy. */
export function findDraftProblems(
  assignment: AssignmentDetail,
  draft: ReportDraft,
  photoFiles: PhotoFiles,
) {
  const defectNotes = draft.checkedSteps.flatMap((step) => getDefectNote(draft, step) ?? []);
  return {
    uncheckedStepCount: assignment.manual_steps.filter(
      ({ order }) => !draft.checkedSteps.includes(order),
    ).length,
    hasTooFewPhotos: countDraftPhotos(draft) < assignment.min_photos,
    hasMissingPhoto: draft.photoNames.some((name) => !photoFiles.getPhotoSize(name)),
    hasBlankDefectNote: defectNotes.some((note) => note.trim() === ''),
    hasTooLongDefectNote: defectNotes.some(isDefectNoteTooLong),
    isCommentTooLong: countCharacters(draft.comment) > MAX_COMMENT_LENGTH,
  };
}
