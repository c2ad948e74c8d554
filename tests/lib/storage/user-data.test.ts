import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteUserData } from '@/lib/storage/user-data';
import { buildAssignment } from '@/tests/support/assignments';
import { createFakePhotoFiles } from '@/tests/support/fake-photo-adapters';
import { loadTestStore, storeQueuedReport } from '@/tests/support/offline-store';

const PHOTO_NAME = 'photos/a.jpg';
const UNREADABLE_RECORDS = [
  ['truncated JSON', `{"formatVersion":1,"value":{"photoNames":["${PHOTO_NAME}"`],
  ['a later format version', `{"formatVersion":2,"value":{"files":["${PHOTO_NAME}"]}}`],
];

let photoFiles: ReturnType<typeof createFakePhotoFiles>;

async function storeDraftText(userId: string, text: string) {
  await AsyncStorage.setItem(`user/${userId}/queue/draft/assignment-1`, text);
  photoFiles.names.add(PHOTO_NAME);
}

beforeEach(() => {
  photoFiles = createFakePhotoFiles();
});

it('deletes a saved assignment, its draft and its queued report with their photos', async () => {
  const assignment = buildAssignment({
    manual_steps: [
      { order: 1, text: 'Sweep', image_path: 'manual/1', image_url: 'https://storage.test/1' },
    ],
  });
  await (await loadTestStore(photoFiles)).syncAssignment(assignment);
  await storeQueuedReport(photoFiles, assignment);

  await deleteUserData('worker-1', photoFiles);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect([...photoFiles.names]).toEqual([]);
});

it.each(UNREADABLE_RECORDS)('deletes a record with %s, and its photo', async (_, text) => {
  await storeDraftText('worker-1', text);

  await deleteUserData('worker-1', photoFiles);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect([...photoFiles.names]).toEqual([]);
});

it.each(UNREADABLE_RECORDS)(
  'keeps another user’s record with %s, and its photo',
  async (_, text) => {
    await storeDraftText('worker-10', text);

    await deleteUserData('worker-1', photoFiles);

    expect(await AsyncStorage.getAllKeys()).toHaveLength(1);
    expect([...photoFiles.names]).toEqual([PHOTO_NAME]);
  },
);

it('deletes no photo when the remaining records cannot be read from the disk', async () => {
  photoFiles.names.add(PHOTO_NAME);
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(deleteUserData('worker-1', photoFiles)).rejects.toThrow('disk I/O error');

  expect([...photoFiles.names]).toEqual([PHOTO_NAME]);
});
