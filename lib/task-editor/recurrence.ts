import type { RecurrenceRule, TaskSeriesSummary } from '@/lib/api/generated';
import { DAY_MS, formatDate, toJapanDate } from '@/lib/format/dates';
import { i18n } from '@/lib/i18n';

import type { Recurrence, TaskFormValues } from './schema';
import { buildWindowRequest, parseDateTime, splitDateTime } from './values';

/** In ISO order: the API's number for a weekday is its index plus one. */
export const WEEKDAY_NAMES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

const DEFAULT_SERIES_LENGTH_MS = 28 * DAY_MS;

/** Weekly on the opening date's weekday, for four weeks. */
export function buildDefaultRecurrence({ from }: TaskFormValues['window']): Recurrence {
  // A date without a time parses as midnight UTC, and `getUTCDay` returns 0 for Sunday.
  const weekday = new Date(splitDateTime(from).date).getUTCDay() || 7;
  const endDate = toJapanDate(parseDateTime(from).getTime() + DEFAULT_SERIES_LENGTH_MS);
  return { weekdays: [weekday], end_date: endDate };
}

export function toggleWeekday(weekdays: number[], weekday: number): number[] {
  return weekdays.includes(weekday)
    ? weekdays.filter((other) => other !== weekday)
    : [...weekdays, weekday].sort((first, second) => first - second);
}

export function buildRecurrenceRule(
  window: TaskFormValues['window'],
  recurrence: Recurrence,
): RecurrenceRule {
  return { ...buildWindowRequest(window), ...recurrence };
}

/** Such as `Every Mon, Thu until 31 Mar 2027`. */
export function formatRecurrence(rule: Pick<TaskSeriesSummary, 'weekdays' | 'end_date'>): string {
  const date = formatDate(rule.end_date, 'date');
  if (rule.weekdays.length === WEEKDAY_NAMES.length) return i18n.t('series.dailyRule', { date });
  const weekdays = WEEKDAY_NAMES.filter((_, index) => rule.weekdays.includes(index + 1))
    .map((name) => i18n.t(`series.weekday.${name}`))
    .join(i18n.t('series.separator'));
  return i18n.t('series.weeklyRule', { weekdays, date });
}
