import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';

import { CategoryBadge } from '@/components/tasks/category-badge';
import { Header } from '@/components/ui/header';
import { IconText } from '@/components/ui/icon-text';
import { Column } from '@/components/ui/layout';
import { PhraseText } from '@/components/ui/phrase-text';
import { QueryContent, StaleDataBanner } from '@/components/ui/query-content';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import type { TaskSeriesDetail } from '@/lib/api/generated';
import { useTaskSeriesQuery } from '@/lib/api/task-series';
import type { ScreenProps } from '@/lib/navigation/routes';
import { formatRecurrence } from '@/lib/task-editor/recurrence';

import { DurationWarning } from './duration-warning';
import { SeriesFooter } from './series-footer';
import { SeriesTaskList } from './series-task-list';

export function TaskSeriesScreen({ route, navigation }: ScreenProps<'TaskSeries'>) {
  const { t } = useTranslation();
  const query = useTaskSeriesQuery(route.params.seriesId);

  function renderSeries(series: TaskSeriesDetail) {
    const remainingTasks = series.tasks.filter(({ id }) => series.remaining_task_ids.includes(id));
    const endedTasks = series.tasks.filter((task) => !remainingTasks.includes(task));
    const openTasks = remainingTasks.filter((task) => task.status === 'open');
    const templateTask = openTasks[0] ?? series.tasks.at(-1);
    if (!templateTask) {
      return (
        <EmptyState
          icon={TrashIcon}
          tone="neutral"
          title={t('series.deleted')}
          action={{ label: t('operatorTasks.view.backToList'), onPress: navigation.popToTop }}
        />
      );
    }
    const footer = (
      <SeriesFooter
        templateTask={templateTask}
        openTaskCount={openTasks.length}
        seriesId={series.id}
      />
    );
    return (
      <ScrollBody footer={footer} onRefresh={query.refetch}>
        <StaleDataBanner query={query} />
        <Column>
          <CategoryBadge category={templateTask.category} />
          <PhraseText role="heading" variant="pageTitle">
            {templateTask.title}
          </PhraseText>
          <Column gap="xs">
            <IconText icon={RepeatIcon} text={formatRecurrence(series)} />
            <IconText icon={MapPinIcon} text={templateTask.address} />
          </Column>
          <DurationWarning
            estimatedMinutes={templateTask.est_minutes}
            duration={series.measured_duration}
          />
        </Column>
        <SeriesTaskList title={t('series.remaining')} tasks={remainingTasks} />
        <SeriesTaskList title={t('series.ended')} tasks={endedTasks} />
      </ScrollBody>
    );
  }

  return (
    <Screen>
      <Header title={t('series.title')} />
      <QueryContent query={query}>{renderSeries}</QueryContent>
    </Screen>
  );
}
