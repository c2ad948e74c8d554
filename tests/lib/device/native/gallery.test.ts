import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { gallery } from '@/lib/device/native/gallery';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const ASSET = { uri: 'file:///cache/a.heic', width: 4000, height: 3000 };

async function pickPhotos(maxCount: number) {
  const selection = gallery.pickPhotos(maxCount);
  await jest.runAllTimersAsync();
  return selection;
}

it('withholds the result during the picker’s dismissal, on iOS only', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [ASSET] });
  const onResult = jest.fn();

  void gallery.pickPhotos(1).then(onResult);
  await jest.advanceTimersByTimeAsync(500);

  expect(onResult).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});

it('limits the selection to maxCount images', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [ASSET] });

  await pickPhotos(3);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: 3,
  });
});

it('returns no URI when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhotos(1)).toEqual([]);
});

it('returns the pending selection after Android destroyed the activity', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await gallery.takePendingPhotos()).toEqual([ASSET.uri]);
});

it('returns no URI when there is no pending result', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(null);

  expect(await gallery.takePendingPhotos()).toEqual([]);
});

it('rejects when the pending result is an error', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue({ code: 'ERR_READ', message: 'unreadable' });

  await expect(gallery.takePendingPhotos()).rejects.toThrow('ERR_READ');
});
