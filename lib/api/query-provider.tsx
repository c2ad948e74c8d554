import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';

import { useSessionStore } from '@/lib/auth/session-store';
import { buildUserKey } from '@/lib/storage/stored-value';

/** Change it when a persisted response changes shape: the stored cache is then discarded. */
const CACHE_FORMAT_VERSION = '1';
const STALE_TIME_MS = 10_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
    mutationMeta: { showsOwnProgress?: boolean };
  }
}

/** Spread into the options of a query whose data must be there after an offline cold start. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity } as const;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Requests are always attempted, because the system's network state can be wrong.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
      dehydrate: {
        shouldDehydrateQuery: (query) =>
          query.meta?.isPersisted === true && query.state.data !== undefined,
      },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
}

/** Writes are throttled, so one could otherwise land after a sign-out or over a newer cache. */
function createCacheStorage(userId: string | undefined) {
  let isOpen = true;
  return {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    async setItem(key: string, value: string) {
      const isSignedIn = useSessionStore.getState().session?.userId === userId;
      if (isOpen && isSignedIn) await AsyncStorage.setItem(key, value);
    },
    setOpen(value: boolean) {
      isOpen = value;
    },
  };
}

function createPersister(
  userId: string | undefined,
  storage: ReturnType<typeof createCacheStorage>,
) {
  if (!userId) return createAsyncStoragePersister({ storage: null });
  const key = buildUserKey(userId, 'cache', 'queries');
  return createAsyncStoragePersister({ key, storage, throttleTime: 250 });
}

/** Give it `key={userId}`, so that no account sees another's cache. */
export function QueryProvider({ userId, children }: { userId?: string; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const [storage] = useState(() => createCacheStorage(userId));
  const [persister] = useState(() => createPersister(userId, storage));
  useEffect(() => {
    storage.setOpen(true);
    // Android unmounts the app without a sign-out when it destroys the activity. Closing the
    // storage first keeps the cleared cache from replacing the stored one.
    return () => {
      storage.setOpen(false);
      queryClient.clear();
    };
  }, [queryClient, storage]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{ persister, buster: CACHE_FORMAT_VERSION, maxAge: Infinity }}
      // The server may have changed while the app was closed.
      onSuccess={() => queryClient.invalidateQueries()}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
