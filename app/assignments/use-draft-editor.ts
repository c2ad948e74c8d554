import { useOfflineStore, useReportDraft } from '@/lib/offline-queue/hooks';
import { getPhotoErrorMessage } from '@/lib/photos/error-message';
import { showToast } from '@/lib/toast-store';

export function showStorageError(error: unknown): void {
  showToast({ message: getPhotoErrorMessage(error), tone: 'danger' });
}

/** Returns the assignment's report draft, and changes that are saved as they are made. */
export function useDraftEditor(assignmentId: string) {
  const { drafts } = useOfflineStore();
  return {
    draft: useReportDraft(assignmentId),
    // Active task and Completion report share it, so that either recovers an interrupted pick.
    pickerId: `report:${assignmentId}`,
    toggleStep: (step: number) => drafts.toggleStep(assignmentId, step).catch(showStorageError),
    addPhoto: (name: string) => drafts.addPhoto(assignmentId, name).catch(showStorageError),
    removePhoto: (name: string) => drafts.removePhoto(assignmentId, name).catch(showStorageError),
    setDefectNote: (step: number, note: string | null) =>
      drafts.setDefectNote(assignmentId, step, note).catch(showStorageError),
    setReusedPhotoPaths: (reusedPhotoPaths: string[]) =>
      drafts.updateDraft(assignmentId, { reusedPhotoPaths }).catch(showStorageError),
    setComment: (comment: string) =>
      drafts.setComment(assignmentId, comment).catch(showStorageError),
  };
}
