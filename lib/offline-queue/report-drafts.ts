import type { PhotoFiles } from '@/lib/device/photo-adapters';

import type { RecordStore } from './record-store';
import type { ReportDraft } from './records';

export const EMPTY_DRAFT: ReportDraft = {
  checkedSteps: [],
  defectNotes: {},
  photoNames: [],
  reusedPhotoPaths: [],
  comment: '',
  correctionRequestedAt: null,
};

/** One draft for each assignment. A change shows at once; its promise rejects if it was not stored. */
export class ReportDrafts {
  constructor(
    readonly records: RecordStore<ReportDraft>,
    private readonly photoFiles: PhotoFiles,
  ) {}

  getDraft(assignmentId: string): ReportDraft {
    return this.records.getRecord(assignmentId) ?? EMPTY_DRAFT;
  }

  toggleStep(assignmentId: string, step: number): Promise<void> {
    const { checkedSteps } = this.getDraft(assignmentId);
    return this.updateDraft(assignmentId, {
      checkedSteps: checkedSteps.includes(step)
        ? checkedSteps.filter((checkedStep) => checkedStep !== step)
        : [...checkedSteps, step],
    });
  }

  /** An empty note marks a problem that has yet to be described, and null removes the note. */
  setDefectNote(assignmentId: string, step: number, note: string | null): Promise<void> {
    const { [step]: _previousNote, ...otherNotes } = this.getDraft(assignmentId).defectNotes;
    return this.updateDraft(assignmentId, {
      defectNotes: note === null ? otherNotes : { ...otherNotes, [step]: note },
    });
  }

  setComment(assignmentId: string, comment: string): Promise<void> {
    return this.updateDraft(assignmentId, { comment });
  }

  addPhoto(assignmentId: string, photoName: string): Promise<void> {
    return this.updateDraft(assignmentId, {
      photoNames: [...this.getDraft(assignmentId).photoNames, photoName],
    });
  }

  async removePhoto(assignmentId: string, photoName: string): Promise<void> {
    const photoNames = this.getDraft(assignmentId).photoNames.filter((name) => name !== photoName);
    // The file is deleted also if the write fails: on a full disk that is what frees space.
    await Promise.all([
      this.updateDraft(assignmentId, { photoNames }),
      this.photoFiles.deletePhoto(photoName),
    ]);
  }

  /** Replaces a draft left from an earlier round. A correction in progress stays as it is. */
  async beginCorrection(assignmentId: string, initialDraft: ReportDraft): Promise<void> {
    const { correctionRequestedAt, photoNames } = this.getDraft(assignmentId);
    if (correctionRequestedAt === initialDraft.correctionRequestedAt) return;
    await this.updateDraft(assignmentId, initialDraft);
    for (const name of photoNames) await this.photoFiles.deletePhoto(name);
  }

  async discardDraft(assignmentId: string): Promise<void> {
    for (const name of this.getDraft(assignmentId).photoNames)
      await this.photoFiles.deletePhoto(name);
    await this.records.removeRecord(assignmentId);
  }

  updateDraft(assignmentId: string, changes: Partial<ReportDraft>): Promise<void> {
    return this.records.updateRecord(assignmentId, { ...this.getDraft(assignmentId), ...changes });
  }
}
