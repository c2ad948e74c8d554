import { HOUR_MS } from '@/lib/format/dates';

const WARNING_THRESHOLD_MS = 3 * HOUR_MS;
const DANGER_THRESHOLD_MS = HOUR_MS;

export function getTimeLeftTone(timeLeftMs: number): 'accent' | 'warning' | 'danger' {
  if (timeLeftMs < DANGER_THRESHOLD_MS) return 'danger';
  return timeLeftMs < WARNING_THRESHOLD_MS ? 'warning' : 'accent';
}

/** Formats as `HH:mm:ss`, and stops at zero. */
export function formatCountdown(timeLeftMs: number): string {
  const seconds = Math.max(0, Math.floor(timeLeftMs / 1000));
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
