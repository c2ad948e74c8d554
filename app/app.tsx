import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import { SlowRequestOverlay } from '@/components/ui/slow-request-overlay';
import { ToastHost } from '@/components/ui/toast-host';
import { watchConnectivity } from '@/lib/api/connectivity';
import { configureApiClient } from '@/lib/api/http-client';
import { QueryProvider } from '@/lib/api/query-provider';
import { restoreServerClockOffset } from '@/lib/api/server-clock';
import { restoreSession, useSessionStore } from '@/lib/auth/session-store';
import type { Device } from '@/lib/device/types';
import { restoreLanguage } from '@/lib/i18n';
import { OfflineStoreProvider } from '@/lib/offline-queue/offline-store-provider';

import { ErrorBoundary } from './error-boundary';
import { type InitialNavigationState, RootNavigator } from './navigation/root-navigator';
import { Providers } from './providers';

void preventAutoHideAsync();

interface AppProps {
  apiUrl: string;
  device: Device;
  initialNavigationState?: InitialNavigationState;
}

export function App({ apiUrl, device, initialNavigationState }: AppProps) {
  const [isRestored, setIsRestored] = useState(false);
  const userId = useSessionStore((state) => state.session?.userId);

  useEffect(() => {
    configureApiClient(apiUrl);
    void Promise.all([
      restoreSession(device.secureStore),
      restoreLanguage(),
      restoreServerClockOffset(),
    ]).then(() => {
      setIsRestored(true);
      hideSplashScreen();
    });
    return watchConnectivity(device.network);
  }, [apiUrl, device]);

  return (
    <Providers device={device}>
      <StatusBar style="dark" />
      <ErrorBoundary>
        {isRestored && (
          <QueryProvider key={userId} userId={userId}>
            <OfflineStoreProvider userId={userId}>
              <RootNavigator
                isSignedIn={userId !== undefined}
                initialState={initialNavigationState}
              />
            </OfflineStoreProvider>
            <SlowRequestOverlay />
          </QueryProvider>
        )}
        <ToastHost />
      </ErrorBoundary>
    </Providers>
  );
}
