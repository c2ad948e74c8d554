import { createStore } from 'zustand/vanilla';

import type { AssignmentDetail } from '@/lib/api/generated';
import { isReportDue } from '@/lib/assignments/corrections';
import type { PhotoFiles } from '@/lib/device/photo-adapters';

import type { RecordStore } from './record-store';
import type { SavedAssignment } from './records';

interface SaveState {
  isSaving: boolean;
  error?: unknown;
}

/** Lists the manual's images and, during a correction, the photos of the returned report. */
function listImages({ manual_steps, report }: AssignmentDetail): { path: string; url: string }[] {
  const manualImages = manual_steps.flatMap(({ image_path: path, image_url: url }) =>
    path && url ? { path, url } : [],
  );
  return [...manualImages, ...(report?.photos ?? [])];
}

/** Held assignments with their images, so that the work can be done without a network. */
export class SavedAssignments {
  readonly saveStates = createStore<Record<string, SaveState>>(() => ({}));

  constructor(
    readonly records: RecordStore<SavedAssignment>,
    private readonly photoFiles: PhotoFiles,
  ) {}

  /** Never rejects: a failure is published in `saveStates`. */
  async saveAssignment(assignment: AssignmentDetail): Promise<void> {
    const { id } = assignment;
    const imageNames = this.records.getRecord(id)?.imageNames ?? {};
    try {
      await this.records.updateRecord(id, { assignment, imageNames });
      if (this.saveStates.getState()[id]?.isSaving) return;
      this.saveStates.setState({ [id]: { isSaving: true } });
      if (isReportDue(assignment)) await this.downloadMissingImages(assignment);
      this.saveStates.setState({ [id]: { isSaving: false } });
    } catch (error) {
      this.saveStates.setState({ [id]: { isSaving: false, error } });
    }
  }

  /** Returns undefined if the image was not saved or its file is missing. */
  getImageUri(assignmentId: string, imagePath: string): string | undefined {
    const name = this.records.getRecord(assignmentId)?.imageNames[imagePath];
    return name && this.photoFiles.getPhotoSize(name)
      ? this.photoFiles.getPhotoUri(name)
      : undefined;
  }

  hasAllImages(assignmentId: string): boolean {
    const saved = this.records.getRecord(assignmentId);
    if (!saved) return false;
    return listImages(saved.assignment).every(({ path }) => this.getImageUri(assignmentId, path));
  }

  async removeAssignment(assignmentId: string): Promise<void> {
    const imageNames = Object.values(this.records.getRecord(assignmentId)?.imageNames ?? {});
    for (const name of imageNames) await this.photoFiles.deletePhoto(name);
    await this.records.removeRecord(assignmentId);
  }

  async removeAllAssignments(): Promise<void> {
    await Promise.all(
      this.records.listRecords().map(({ assignment }) => this.removeAssignment(assignment.id)),
    );
  }

  private async downloadMissingImages(assignment: AssignmentDetail): Promise<void> {
    const { id } = assignment;
    for (const { path, url } of listImages(assignment)) {
      if (this.getImageUri(id, path)) continue;
      const name = await this.photoFiles.downloadPhoto(url);
      const saved = this.records.getRecord(id);
      // The assignment may have ended during the download.
      if (!saved) return this.photoFiles.deletePhoto(name);
      await this.records.updateRecord(id, {
        ...saved,
        imageNames: { ...saved.imageNames, [path]: name },
      });
    }
  }
}
