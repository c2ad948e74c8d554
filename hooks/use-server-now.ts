import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getServerNow } from '@/lib/api/server-clock';

/** Returns the server's time and redraws the caller every `intervalMs` and on foregrounding. */
export function useServerNow(intervalMs: number): number {
  const [now, setNow] = useState(getServerNow);
  useEffect(() => {
    const updateNow = () => setNow(getServerNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);
  return now;
}
