import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { SuccessContent } from '@/components/ui/success-content';

import type { SavedSeries } from './use-series-save';
import { formatSkippedDates } from '../series/skipped-tasks';

export function SeriesConfirmation({ series }: { series: SavedSeries }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = formatSkippedDates(series.skipped_tasks);

  return (
    <SuccessContent
      title={t(`series.success.${series.outcome}.title`, { count: series.applied_count })}
      subtitle={t(`series.success.${series.outcome}.message`)}
    >
      {dates ? (
        <Banner
          tone="warning"
          title={t('series.edit.skippedTitle', { dates })}
          message={t('series.edit.skippedMessage')}
        />
      ) : null}
      <Button
        label={t('series.success.view')}
        onPress={() =>
          navigation.dispatch(StackActions.popTo('TaskSeries', { seriesId: series.id }))
        }
      />
      <Button
        variant="secondary"
        label={t('operatorTasks.view.backToList')}
        onPress={() => navigation.dispatch(StackActions.popTo('OperatorTabs', { screen: 'Tasks' }))}
      />
    </SuccessContent>
  );
}
