import { useTranslation } from 'react-i18next';

import { PageIntro } from '@/components/ui/page-intro';
import { useTaskSeriesQuery } from '@/lib/api/task-series';

import { OccurrenceList } from './occurrence-list';

/** Replaces the availability step while a series is edited: its dates are fixed. */
export function RemainingDatesStep({ seriesId }: { seriesId: string }) {
  const { t } = useTranslation();
  const { data: series, error, refetch } = useTaskSeriesQuery(seriesId);
  return (
    <>
      <PageIntro title={t('series.edit.datesTitle')} subtitle={t('series.edit.datesSubtitle')} />
      <OccurrenceList
        label={t('series.remaining')}
        occurrences={series?.tasks.filter(({ id }) => series.remaining_task_ids.includes(id))}
        error={error}
        onRetry={refetch}
      />
    </>
  );
}
