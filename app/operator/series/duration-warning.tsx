import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import type { MeasuredDuration } from '@/lib/api/generated';
import { formatMinutes } from '@/lib/format/dates';

interface DurationWarningProps {
  estimatedMinutes: number;
  duration: MeasuredDuration | null | undefined;
}

export function DurationWarning({ estimatedMinutes, duration }: DurationWarningProps) {
  const { t } = useTranslation();
  if (!duration || duration.median_minutes <= estimatedMinutes) return null;
  return (
    <Banner
      tone="warning"
      icon={TimerIcon}
      title={t('taskFacts.overrun.title')}
      message={t('taskFacts.overrun.message', {
        reportCount: duration.report_count,
        median: formatMinutes(duration.median_minutes),
        estimate: formatMinutes(estimatedMinutes),
      })}
    />
  );
}
