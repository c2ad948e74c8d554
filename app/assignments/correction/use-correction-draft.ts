import { useEffect } from 'react';

import type { AssignmentDetail } from '@/lib/api/generated';
import { buildCorrectionDraft } from '@/lib/assignments/corrections';
import { useOfflineStore } from '@/lib/offline-queue/hooks';

import { showStorageError } from '../use-draft-editor';

/**
 * Fills the draft from the returned report when a correction is open. `assignment` must have its
 * local status, so that a draft is never replaced while a queued report shares its photos.
 */
export function useCorrectionDraft(assignment: AssignmentDetail): void {
  const { drafts } = useOfflineStore();
  useEffect(() => {
    const initialDraft = buildCorrectionDraft(assignment);
    if (initialDraft) drafts.beginCorrection(assignment.id, initialDraft).catch(showStorageError);
  }, [assignment, drafts]);
}
