import { Image } from 'expo-image';
import { useEffect } from 'react';

import { useDevice } from '@/lib/device/context';

/**
 * Deletes unsent ID photos and every cached image. Mount it while no user is signed in, so that
 * a launch completes a clean-up that was interrupted or failed.
 */
export function useCachedPhotoDeletion(): void {
  const { photoFiles } = useDevice();
  useEffect(() => {
    void Promise.allSettled([
      photoFiles.deleteTemporaryPhotos(),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
  }, [photoFiles]);
}
