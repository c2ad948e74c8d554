import { createStoredValue } from '@/lib/storage/stored-value';

// Differences this small are network latency, and following them would make countdowns jump.
const OFFSET_TOLERANCE_MS = 2000;

const storedOffset = createStoredValue<number>('device/server-clock-offset', 1);
let offsetMs = 0;

/** Returns the device time corrected by the last known offset to the server, in milliseconds. */
export function getServerNow(): number {
  return Date.now() + offsetMs;
}

export function recordServerTime(serverTime: string): void {
  const measuredOffsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
    offsetMs = measuredOffsetMs;
    // On a full disk the offset still applies until the app restarts.
    storedOffset.write(offsetMs).catch(() => undefined);
  }
}

export async function restoreServerClockOffset(): Promise<void> {
  offsetMs = (await storedOffset.read()) ?? 0;
}
