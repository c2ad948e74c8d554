import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { client as apiClient } from '@/lib/api/generated/client.gen';
import { useDevice } from '@/lib/device/context';

import { createQueryInvalidator } from './invalidation';
import { LiveClient } from './live-client';
import { dispatchLiveMessage, watchSubscribedBoxes } from './subscriptions';

/** Keeps the signed-in user's queries current while the app is in the foreground. */
export function useLiveConnection(): void {
  const { webSocket } = useDevice();
  const queryClient = useQueryClient();

  useEffect(() => {
    const url = `${apiClient.getConfig().baseURL}/events`.replace(/^http/, 'ws');
    const invalidator = createQueryInvalidator(queryClient);
    const client = new LiveClient(webSocket, url, (message) => {
      invalidator.handleMessage(message);
      dispatchLiveMessage(message);
    });
    // The system suspends a backgrounded app, and its socket would die without a close event.
    const followFocus = () => (focusManager.isFocused() ? client.connect() : client.disconnect());
    const unsubscribeFunctions = [
      watchSubscribedBoxes((boxes) => client.setBoxes(boxes)),
      focusManager.subscribe(followFocus),
      onlineManager.subscribe((isOnline) => {
        if (!isOnline) return;
        // A connection from before the outage may be half open.
        client.disconnect();
        followFocus();
      }),
    ];
    followFocus();

    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      invalidator.cancelTimers();
      client.disconnect();
    };
  }, [webSocket, queryClient]);
}
