import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { NetworkAdapter } from '@/lib/device/types';

import { getHealth } from './generated';

const OFFLINE_PROBE_INTERVAL_MS = 5000;

/**
 * Feeds TanStack Query's online and focus managers. The system's network state can be stale, so
 * every request also reports its outcome, and the server is probed while the app seems offline.
 */
export function watchConnectivity(network: NetworkAdapter): () => void {
  const unsubscribeFromNetwork = network.subscribe((isConnected) =>
    onlineManager.setOnline(isConnected),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const probeTimer = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) getHealth().catch(() => undefined);
  }, OFFLINE_PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
