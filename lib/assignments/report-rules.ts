import type { AssignmentDetail } from '@/lib/api/generated';
import type { PhotoFiles } from '@/lib/device/photo-adapters';
import { countCharacters } from '@/lib/format/numbers';
import type { ReportDraft } from '@/lib/offline-queue/records';

export const MAX_REPORT_PHOTOS = 10;
export const MAX_COMMENT_LENGTH = 500;

/** Returns what keeps a draft from being submitted. It is complete when every value is falsy. */
export function findDraftProblems(
  assignment: AssignmentDetail,
  draft: ReportDraft,
  photoFiles: PhotoFiles,
) {
  return {
    uncheckedStepCount: assignment.manual_steps.filter(
      ({ order }) => !draft.checkedSteps.includes(order),
    ).length,
    hasTooFewPhotos: draft.photoNames.length < assignment.min_photos,
    hasMissingPhoto: draft.photoNames.some((name) => !photoFiles.getPhotoSize(name)),
    isCommentTooLong: countCharacters(draft.comment) > MAX_COMMENT_LENGTH,
  };
}
