import { useStore } from 'zustand';

import type { AssignmentDetail } from '@/lib/api/generated';
import { useOfflineStore } from '@/lib/offline-queue/hooks';

/** Returns a URI for each of the last report's `paths`, from the device if it is saved there. */
export function useReportPhotoUris({ id, report }: AssignmentDetail, paths: string[]): string[] {
  const { savedAssignments } = useOfflineStore();
  useStore(savedAssignments.records.state, (records) => records[id]);
  return paths.flatMap(
    (path) =>
      savedAssignments.getImageUri(id, path) ??
      report?.photos.find((photo) => photo.path === path)?.url ??
      [],
  );
}
