import { useSyncExternalStore } from 'react';

import { getServerNow } from '@/lib/api/server-clock';

const POLL_INTERVAL_MS = 1000;

// A single timeout would miss a correction of the clock offset and time spent in the background.
function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns whether the server's time is past `instant`. It redraws the caller only on a change. */
export function useHasPassed(instant: string): boolean {
  return useSyncExternalStore(subscribeToClock, () => getServerNow() > Date.parse(instant));
}
