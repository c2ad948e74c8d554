import type { LocationAdapter } from '@/lib/device/types';
import type { Position } from '@/lib/geo/distance';

export const START_WARNING_DISTANCE_METERS = 300;
export const START_FIX_TIMEOUT_MS = 8000;

async function getFixWithinTimeout(location: LocationAdapter): Promise<Position | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), START_FIX_TIMEOUT_MS);
  });
  const position = await Promise.race([location.getCurrentPosition().catch(() => null), timeout]);
  clearTimeout(timer);
  return position;
}

/** Resolves to null if there is no permission or no fix: a start never depends on GPS. */
export async function readStartPosition(location: LocationAdapter): Promise<Position | null> {
  try {
    let permission = await location.getPermission();
    if (permission === 'undetermined') permission = await location.requestPermission();
    if (permission !== 'granted' || !(await location.hasServicesEnabled())) return null;
    return (await getFixWithinTimeout(location)) ?? (await location.getLastKnownPosition());
  } catch {
    return null;
  }
}
