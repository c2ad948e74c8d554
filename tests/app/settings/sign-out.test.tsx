import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { serveAssignments } from '@/tests/support/assignment-server';
import { buildAssignment } from '@/tests/support/assignments';
import { fakeApi, neverRespond } from '@/tests/support/fake-api';
import { createFakeDevice } from '@/tests/support/fake-device';
import { pressButton } from '@/tests/support/forms';
import { fillDraft, loadTestStore, storeQueuedReport } from '@/tests/support/offline-store';
import { renderScreen, setOnline } from '@/tests/support/render';

const ENTRY_CODE = 'Key box 4821';
const ASSIGNMENT = buildAssignment({ access_notes: ENTRY_CODE });

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out of Tsuide?');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Create account' });
}

async function dumpStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

beforeEach(() => fakeApi.setRoute('POST /auth/logout', {}));

it('revokes the session on the server', async () => {
  await renderScreen('Settings');

  await signOut();

  expect(fakeApi.getRequests('POST /auth/logout')).toHaveLength(1);
});

it('removes the stored tokens also while offline', async () => {
  const { device } = await renderScreen('Settings');
  setOnline(device, false);

  await signOut();

  expect(device.secureStore.removeItem).toHaveBeenCalled();
});

it('deletes unsent ID photos', async () => {
  const { device } = await renderScreen('Settings');
  expect(device.photoFiles.deleteTemporaryPhotos).not.toHaveBeenCalled();

  await signOut();

  expect(device.photoFiles.deleteTemporaryPhotos).toHaveBeenCalled();
});

it('clears the image disk cache', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  await renderScreen('Settings');

  await signOut();

  expect(clearDiskCache).toHaveBeenCalled();
});

it('leaves no entry code on the device, although a report is queued', async () => {
  const device = createFakeDevice();
  await storeQueuedReport(device.photoFiles, ASSIGNMENT);
  serveAssignments(ASSIGNMENT);
  fakeApi.setRoute('POST /uploads', neverRespond);
  await renderScreen('Settings', { device });
  await waitFor(async () => expect(await dumpStorage()).toContain(ENTRY_CODE));

  await signOut();

  await waitFor(async () => expect(await dumpStorage()).not.toContain(ENTRY_CODE));
});

it('frees at the next sign-in the draft of an assignment that has since ended', async () => {
  const device = createFakeDevice();
  await fillDraft(await loadTestStore(device.photoFiles), device.photoFiles, ASSIGNMENT);
  serveAssignments({ ...ASSIGNMENT, status: 'cancelled' });

  await renderScreen('Settings', { device });

  await waitFor(() => expect(device.photoFiles.names.size).toBe(0));
});
