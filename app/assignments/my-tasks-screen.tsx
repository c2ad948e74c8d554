import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PageHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { useServerNow } from '@/hooks/use-server-now';
import {
  listPageItems,
  useAssignmentCountsQuery,
  useAssignmentListQuery,
  useHeldAssignments,
} from '@/lib/api/assignments';
import { ASSIGNMENT_TABS, computeTabCounts } from '@/lib/assignments/local-state';
import type { WorkerTabParams } from '@/lib/navigation/routes';
import { useQueuedActions } from '@/lib/offline-queue/hooks';

import { AssignmentList } from './list/assignment-list';

const CLOCK_INTERVAL_MS = 15_000;

export function MyTasksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<BottomTabNavigationProp<WorkerTabParams, 'MyTasks'>>();
  const selectedTab = useRoute<RouteProp<WorkerTabParams, 'MyTasks'>>().params?.tab ?? 'active';
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const actions = useQueuedActions();
  const heldAssignments = useHeldAssignments(now);
  const serverReported = listPageItems(useAssignmentListQuery('reported').data);
  const serverCounts = useAssignmentCountsQuery().data ?? {
    active: 0,
    reported: 0,
    done: 0,
    closed: 0,
  };
  const counts = computeTabCounts(serverCounts, heldAssignments, serverReported, actions);

  return (
    <Screen>
      <PageHeader title={t('common.tabs.MyTasks')}>
        <SegmentedTabs
          segments={ASSIGNMENT_TABS.map((tab) => ({
            value: tab,
            label: t(`assignments.list.tabs.${tab}`),
            count: counts[tab],
          }))}
          value={selectedTab}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      </PageHeader>
      <AssignmentList
        key={selectedTab}
        tab={selectedTab}
        now={now}
        heldAssignments={heldAssignments}
        onFindTasks={() => navigation.navigate('Map')}
      />
    </Screen>
  );
}
