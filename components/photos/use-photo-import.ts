import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionStore } from '@/lib/auth/session-store';
import { useDevice } from '@/lib/device/context';
import type { PhotoLifetime } from '@/lib/device/photo-adapters';
import { DiskFullError } from '@/lib/photos/errors';
import { buildUserKey, createStoredValue } from '@/lib/storage/stored-value';
import { showToast } from '@/lib/toast-store';

export interface PhotoImportOptions {
  /** Stable across restarts: a selection that Android interrupted returns to the same picker. */
  pickerId: string;
  /** How many more photos may be added. */
  maxCount: number;
  lifetime?: PhotoLifetime;
  /** Called once for each stored photo. The caller then owns the file. */
  onPhoto(photoName: string): void;
}

/** Turns camera and gallery results into stored photos, one operation at a time. */
export function usePhotoImport({
  pickerId,
  maxCount,
  lifetime = 'persistent',
  onPhoto,
}: PhotoImportOptions) {
  const { t } = useTranslation();
  const { gallery, photoFiles } = useDevice();
  const userId = useSessionStore(({ session }) => session?.userId ?? '');
  const openPickerId = createStoredValue<string>(buildUserKey(userId, 'cache', 'open-picker'), 1);
  const [isImporting, setIsImporting] = useState(false);
  const isRunning = useRef(false);

  // An import spans several renders, and each photo must reach the caller's current state.
  const onPhotoRef = useRef(onPhoto);
  useEffect(() => {
    onPhotoRef.current = onPhoto;
  });

  /** Resolves to the number of stored photos, and to the text of the error that stopped it. */
  async function importPhotos(getSourceUris: () => Promise<string[]>) {
    let importedCount = 0;
    if (isRunning.current) return { importedCount };
    isRunning.current = true;
    setIsImporting(true);
    try {
      // Android's fallback picker ignores the selection limit.
      for (const sourceUri of (await getSourceUris()).slice(0, maxCount)) {
        const photoName = await photoFiles.importPhoto(sourceUri, lifetime);
        onPhotoRef.current(photoName);
        importedCount += 1;
      }
      return { importedCount };
    } catch (error) {
      const reason = error instanceof DiskFullError ? 'diskFull' : 'unreadable';
      return { importedCount, errorMessage: t(`photos.errors.${reason}`) };
    } finally {
      isRunning.current = false;
      setIsImporting(false);
    }
  }

  async function pickFromGallery(): Promise<string[]> {
    // On a full disk the write fails; the import then reports the real cause.
    await openPickerId.write(pickerId).catch(() => undefined);
    try {
      return await gallery.pickPhotos(maxCount);
    } finally {
      await openPickerId.remove();
    }
  }

  const recoverPendingPhotos = useEffectEvent(async () => {
    if ((await openPickerId.read()) !== pickerId) return;
    await openPickerId.remove();
    const { errorMessage } = await importPhotos(() => gallery.takePendingPhotos());
    if (errorMessage) showToast({ message: errorMessage, tone: 'danger' });
  });
  useEffect(() => {
    void recoverPendingPhotos();
  }, [pickerId]);

  return { isImporting, importPhotos, pickFromGallery };
}
