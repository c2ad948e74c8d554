import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { useTranslation } from 'react-i18next';

import { TaskDetailBody } from '@/components/tasks/task-detail-body';
import { Header } from '@/components/ui/header';
import { QueryContent, StaleDataBanner } from '@/components/ui/query-content';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useUserLocation } from '@/hooks/use-user-location';
import { useIsOnline } from '@/lib/api/connectivity';
import { hasErrorCode } from '@/lib/api/errors';
import { useCachedTaskSummary, useTaskQuery } from '@/lib/api/tasks';
import { getBoundsAround } from '@/lib/geo/bounds';
import { computeDistanceMeters } from '@/lib/geo/distance';
import { useTaskEvents } from '@/lib/live/subscriptions';
import type { ScreenProps } from '@/lib/navigation/routes';

import { ApplyFooter } from './apply-footer';

export function TaskDetailScreen({ navigation, route }: ScreenProps<'TaskDetail'>) {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { position } = useUserLocation();
  const query = useTaskQuery(taskId);
  const cachedSummary = useCachedTaskSummary(taskId);
  const knownTask = query.data ?? cachedSummary;

  useTaskEvents(knownTask && getBoundsAround(knownTask, 0), (event) => {
    if (event.type !== 'task_changed' || event.task_id === taskId) void query.refetch();
  });

  return (
    <Screen>
      <Header title={t('tasks.detailTitle')} />
      {hasErrorCode(query.error, 'not_found') ? (
        <EmptyState
          icon={MapTrifoldIcon}
          title={t('tasks.blocker.ended')}
          action={{ label: t('tasks.remedy.otherTasks'), onPress: navigation.goBack }}
        />
      ) : (
        <QueryContent query={{ ...query, data: knownTask }}>
          {(task) => (
            <ScrollBody
              onRefresh={query.refetch}
              footer={<ApplyFooter taskId={taskId} query={query} />}
            >
              {isOnline && <StaleDataBanner query={query} />}
              <TaskDetailBody
                task={task}
                distanceMeters={position && computeDistanceMeters(position, task)}
              />
            </ScrollBody>
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
