import AsyncStorage from '@react-native-async-storage/async-storage';

import { DAY_MS, HOUR_MS } from '@/lib/format/dates';
import type { OfflineStore } from '@/lib/offline-queue/offline-store';
import { EMPTY_DRAFT } from '@/lib/offline-queue/report-drafts';
import { buildAssignment } from '@/tests/support/assignments';
import { createFakePhotoFiles } from '@/tests/support/fake-photo-adapters';
import { fillDraft, loadTestStore } from '@/tests/support/offline-store';

const assignment = buildAssignment({
  manual_steps: [
    {
      order: 1,
      text: 'Check the entrance',
      image_path: 'manual/1',
      image_url: 'https://storage.test/1',
    },
  ],
});
let photoFiles: ReturnType<typeof createFakePhotoFiles>;
let store: OfflineStore;

beforeEach(async () => {
  photoFiles = createFakePhotoFiles();
  store = await loadTestStore(photoFiles);
});

it('restores a draft after a restart', async () => {
  const photoNames = await fillDraft(store, photoFiles, assignment);
  await store.drafts.setComment(assignment.id, '異常なし');
  const { drafts } = await loadTestStore(photoFiles);
  expect(drafts.getDraft(assignment.id)).toEqual({
    ...EMPTY_DRAFT,
    checkedSteps: [1],
    photoNames,
    comment: '異常なし',
  });
});

it('deletes the file of a photo that is removed from a draft', async () => {
  const [firstName, secondName] = await fillDraft(store, photoFiles, assignment);
  await store.drafts.removePhoto(assignment.id, firstName!);
  expect([...photoFiles.names]).toEqual([secondName]);
});

it('downloads a manual image once', async () => {
  await Promise.all([store.syncAssignment(assignment), store.syncAssignment(assignment)]);
  await store.syncAssignment(assignment);
  expect(photoFiles.downloadPhoto).toHaveBeenCalledTimes(1);
});

it('downloads a manual image again when its file is missing', async () => {
  await store.syncAssignment(assignment);
  photoFiles.names.clear();
  await store.syncAssignment(assignment);
  expect(store.savedAssignments.hasAllImages(assignment.id)).toBe(true);
});

it('frees the manual and the draft of a cancelled assignment', async () => {
  await store.syncAssignment(assignment);
  await fillDraft(store, photoFiles, assignment);
  await store.syncAssignment({ ...assignment, status: 'cancelled' });
  expect(photoFiles.names.size).toBe(0);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it.each([
  ['keeps', HOUR_MS, 2],
  ['deletes', DAY_MS + HOUR_MS, 0],
])('%s the photos of a draft that expired %d ms ago', async (_, overdueMs, expectedCount) => {
  await fillDraft(store, photoFiles, assignment);
  await store.syncAssignment(
    buildAssignment({
      status: 'expired',
      deadline_at: new Date(Date.now() - overdueMs).toISOString(),
    }),
  );
  expect(photoFiles.names.size).toBe(expectedCount);
});

it('keeps the photos of a queued report whatever status the server returns', async () => {
  await fillDraft(store, photoFiles, assignment);
  await store.queue.enqueueReport(assignment);
  await store.syncAssignment({ ...assignment, status: 'cancelled' });
  expect(photoFiles.names.size).toBe(2);
});
