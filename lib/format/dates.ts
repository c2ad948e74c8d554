import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';

import { getLanguage, i18n } from '@/lib/i18n';
import type { common } from '@/lib/i18n/messages/common';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Japan has no daylight saving time, so a fixed offset needs no `Intl` time zone data.
const JAPAN_OFFSET_MS = 9 * HOUR_MS;

type Instant = string | number | Date;
type DatePattern = keyof typeof common.en.datePattern;

/** Returns the wall-clock time in Japan as `yyyy-MM-ddTHH:mm`. */
export function toJapanDateTime(instant: Instant): string {
  return new Date(new Date(instant).getTime() + JAPAN_OFFSET_MS).toISOString().slice(0, 16);
}

/** Returns the calendar date in Japan as `yyyy-MM-dd`. */
export function toJapanDate(instant: Instant): string {
  return toJapanDateTime(instant).slice(0, 10);
}

/** Reads `yyyy-MM-dd` and `HH:mm` as a time in Japan. */
export function parseJapanTime(date: string, time = '00:00'): Date {
  return new Date(`${date}T${time}:00+09:00`);
}

/** Formats an instant, or a `yyyy-MM-dd` date, in Japan time and the app's language. */
export function formatDate(instant: Instant, pattern: DatePattern): string {
  // A date-time string without an offset parses as local time, which is what date-fns prints.
  const wallClock = new Date(`${toJapanDateTime(instant)}:00`);
  return format(wallClock, i18n.t(`common.datePattern.${pattern}`), {
    locale: getLanguage() === 'ja' ? ja : enUS,
  });
}

export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('common.duration.minutes', { minutes });
  if (minutes === 0) return i18n.t('common.duration.hours', { hours });
  return i18n.t('common.duration.hoursAndMinutes', { hours, minutes });
}

/** Formats a duration in its largest whole unit: `5 min`, `3 h`, `2 days`. */
export function formatRoughDuration(durationMs: number): string {
  if (durationMs >= DAY_MS) {
    return i18n.t('common.duration.days', { count: Math.floor(durationMs / DAY_MS) });
  }
  if (durationMs >= HOUR_MS) return formatMinutes(Math.floor(durationMs / HOUR_MS) * 60);
  return formatMinutes(Math.max(1, Math.floor(durationMs / MINUTE_MS)));
}
