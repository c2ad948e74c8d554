import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { GalleryAdapter } from '../photo-adapters';

const IOS_DISMISSAL_DURATION_MS = 600;

/**
 * On iOS the result arrives while the picker is still being dismissed. UIKit ignores the dismissal
 * of the modal below it until then, and that modal would stay on screen and block every touch.
 */
async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

function getAssetUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

/** The system picker runs outside the app, so it needs no permission. */
export const gallery: GalleryAdapter = {
  async pickPhotos(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    await waitForPickerDismissal();
    return getAssetUris(result);
  },

  async takePendingPhotos() {
    const result = await getPendingResultAsync();
    if (result === null) return [];
    if ('code' in result) throw new Error(`image picker failed with code=${result.code}`);
    return getAssetUris(result);
  },
};
