import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { OperatorTaskSummary } from '@/lib/api/generated';
import { getServerNow } from '@/lib/api/server-clock';
import { formatDate } from '@/lib/format/dates';
import { i18n } from '@/lib/i18n';
import type { Tone } from '@/lib/theme';

const STATUS_TONES = {
  draft: 'neutral',
  scheduled: 'info',
  open: 'success',
  assigned: 'warning',
  completed: 'accent',
  withdrawn: 'neutral',
  window_closed: 'danger',
} satisfies Record<string, Tone>;

/** Refines the stored status with what the availability window adds to it. */
export function getDisplayStatus(task: OperatorTaskSummary): keyof typeof STATUS_TONES {
  if (task.status === 'withdrawn' && !task.withdrawn_at) return 'window_closed';
  if (task.status === 'open' && Date.parse(task.available_from) > getServerNow())
    return 'scheduled';
  return task.status;
}

/** The opening time of a scheduled task, and the closing time of any other. */
export function describeWindow(task: OperatorTaskSummary): string {
  return getDisplayStatus(task) === 'scheduled'
    ? i18n.t('operatorTasks.opensAt', { date: formatDate(task.available_from, 'dateAndTime') })
    : i18n.t('operatorTasks.closesAt', { date: formatDate(task.available_until, 'dateAndTime') });
}

export function TaskStatusBadge({ task }: { task: OperatorTaskSummary }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(task);
  return <Badge label={t(`operatorTasks.status.${status}`)} tone={STATUS_TONES[status]} />;
}
