import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { MeasuredDuration, TaskSummary } from '@/lib/api/generated';
import { formatMinutes } from '@/lib/format/dates';
import { formatHourlyYen } from '@/lib/format/numbers';

interface MeasuredDurationRowProps {
  task: Pick<TaskSummary, 'est_minutes' | 'reward_yen'>;
  duration: MeasuredDuration;
}

export function MeasuredDurationRow({ task, duration }: MeasuredDurationRowProps) {
  const { t } = useTranslation();
  const minutes = duration.median_minutes;
  return (
    <Row gap="md">
      <IconTile icon={TimerIcon} tone={minutes > task.est_minutes ? 'warning' : 'success'} />
      <Column gap="xs" isFlexible>
        <Text variant="label">{t('taskFacts.median', { duration: formatMinutes(minutes) })}</Text>
        <Text variant="metadata" color="textSecondary">
          {t('taskFacts.medianBasis', {
            reportCount: duration.report_count,
            amount: formatHourlyYen(task.reward_yen, minutes),
          })}
        </Text>
      </Column>
    </Row>
  );
}
