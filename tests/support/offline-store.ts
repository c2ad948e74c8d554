import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AssignmentDetail } from '@/lib/api/generated';
import { getServerNow } from '@/lib/api/server-clock';
import type { PhotoFiles } from '@/lib/device/photo-adapters';
import {
  loadOfflineStore,
  type OfflineStore,
  type OfflineStoreOptions,
} from '@/lib/offline-queue/offline-store';
import { createQueueApi } from '@/lib/offline-queue/queue-api';

import { buildWorker } from './users';

/** Reads the stored records as a launch does. The queue is not started. */
export function loadTestStore(
  photoFiles: PhotoFiles,
  overrides: Partial<OfflineStoreOptions> = {},
) {
  return loadOfflineStore({
    userId: buildWorker().id,
    storage: AsyncStorage,
    photoFiles,
    api: createQueueApi(photoFiles),
    getNow: getServerNow,
    createId: randomUUID,
    ...overrides,
  });
}

/** Ticks every step, adds the photos and resolves to their names. */
export async function fillDraft(
  store: OfflineStore,
  photoFiles: PhotoFiles,
  assignment: AssignmentDetail,
  photoCount = assignment.min_photos,
) {
  for (const { order } of assignment.manual_steps)
    await store.drafts.toggleStep(assignment.id, order);
  for (let index = 0; index < photoCount; index += 1) {
    await store.drafts.addPhoto(
      assignment.id,
      await photoFiles.importPhoto('file:///cache/camera.jpg', 'persistent'),
    );
  }
  return store.drafts.getDraft(assignment.id).photoNames;
}

/** Leaves a report in the stored queue, as an earlier offline launch would have. */
export async function storeQueuedReport(
  photoFiles: PhotoFiles,
  assignment: AssignmentDetail,
  photoCount?: number,
) {
  const store = await loadTestStore(photoFiles);
  const photoNames = await fillDraft(store, photoFiles, assignment, photoCount);
  await store.queue.enqueueReport(assignment);
  return photoNames;
}

/** Fails the next write of a queued action, as a full disk does. Other keys are still written. */
export function failNextActionWrite() {
  const setItem = jest.mocked(AsyncStorage.setItem);
  const writeItem = setItem.getMockImplementation()!;
  setItem.mockImplementation(async (key, value) => {
    if (!key.includes('/queue/action/')) return writeItem(key, value);
    setItem.mockImplementation(writeItem);
    throw new Error('database or disk is full');
  });
}
