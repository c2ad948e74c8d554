import type { SkippedTask } from '@/lib/api/generated';
import { formatDate } from '@/lib/format/dates';
import { i18n } from '@/lib/i18n';

export function formatSkippedDates(tasks: SkippedTask[]): string {
  return tasks
    .map((task) => formatDate(task.available_from, 'day'))
    .join(i18n.t('series.separator'));
}
