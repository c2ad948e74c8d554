import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { GalleryAdapter } from '../photo-adapters';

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
    return getAssetUris(result);
  },

  async takePendingPhotos() {
    const result = await getPendingResultAsync();
    if (result === null) return [];
    if ('code' in result) throw new Error(`image picker failed with code=${result.code}`);
    return getAssetUris(result);
  },
};
