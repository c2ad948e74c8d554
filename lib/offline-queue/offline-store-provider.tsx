import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useEffect, useState } from 'react';

import { getServerNow } from '@/lib/api/server-clock';
import { useDevice } from '@/lib/device/context';

import { OfflineStoreContext } from './hooks';
import { loadOfflineStore, type OfflineStore } from './offline-store';
import { createQueueApi } from './queue-api';

/** Renders `children` once the user's records are loaded. It must be remounted for another user. */
export function OfflineStoreProvider({
  userId,
  children,
}: {
  userId?: string;
  children: ReactNode;
}) {
  const { photoFiles } = useDevice();
  const [store, setStore] = useState<OfflineStore | null>(null);
  const [loadError, setLoadError] = useState<unknown>();

  useEffect(() => {
    if (!userId) return;
    loadOfflineStore({
      userId,
      storage: AsyncStorage,
      photoFiles,
      api: createQueueApi(photoFiles),
      getNow: getServerNow,
      createId: randomUUID,
    }).then(setStore, setLoadError);
  }, [userId, photoFiles]);

  // The recovery screen offers a reload; an empty queue would look as if the reports were lost.
  if (loadError) throw loadError;
  if (userId && !store) return null;
  return <OfflineStoreContext value={store}>{children}</OfflineStoreContext>;
}
