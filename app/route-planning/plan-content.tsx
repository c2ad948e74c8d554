import { useNavigation } from '@react-navigation/native';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { PersonSimpleWalkIcon } from 'phosphor-react-native/src/icons/PersonSimpleWalk';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Column } from '@/components/ui/layout';
import { QueryContent, StaleDataBanner } from '@/components/ui/query-content';
import { ScrollBody } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useOpenMyTasks } from '@/hooks/use-open-my-tasks';
import { useIsOnline } from '@/lib/api/connectivity';
import type { RoutePlan, TaskSummary } from '@/lib/api/generated';
import { type BudgetMinutes, useRoutePlanQuery } from '@/lib/api/route-plans';
import { useTaskEvents } from '@/lib/live/subscriptions';
import { computeRouteGeometry } from '@/lib/route-planning/route-geometry';

import { Itinerary } from './itinerary';
import type { Origin } from './origin';
import { PlanFooter } from './plan-footer';
import { PlanSummary } from './plan-summary';

const MAX_STOP_COUNT = 3;

interface EmptyPlanProps {
  budgetMinutes: BudgetMinutes;
  longerBudget: BudgetMinutes | undefined;
  onBudgetChange: (minutes: BudgetMinutes) => void;
}

interface PlanContentProps extends EmptyPlanProps {
  origin: Origin;
  onConfirm: (tasks: TaskSummary[]) => void;
}

export function PlanContent({ origin, onConfirm, ...budgetProps }: PlanContentProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useRoutePlanQuery(origin.position, budgetProps.budgetMinutes);
  const tasks = useMemo(() => query.data?.stops.map(({ task }) => task) ?? [], [query.data]);
  const geometry = useMemo(
    () => computeRouteGeometry(origin.position, tasks),
    [origin.position, tasks],
  );

  // Other tasks' changes are ignored, so that a plan stays still while the worker reads it.
  useTaskEvents(geometry.bounds, (event) => {
    if (event.type !== 'task_changed' || tasks.some(({ id }) => id === event.task_id))
      void query.refetch();
  });

  function renderPlan(plan: RoutePlan) {
    if (plan.stops.length === 0) {
      return (
        <ScrollBody onRefresh={query.refetch}>
          <StaleDataBanner query={query} />
          {plan.max_stop_count === 0 ? <LimitReached /> : <EmptyPlan {...budgetProps} />}
        </ScrollBody>
      );
    }
    return (
      <ScrollBody
        onRefresh={query.refetch}
        footer={<PlanFooter plan={plan} onReconnect={query.refetch} onConfirm={onConfirm} />}
      >
        <Column>
          {isOnline && <StaleDataBanner query={query} />}
          {plan.max_stop_count < MAX_STOP_COUNT && (
            <Banner
              tone="info"
              title={t('routePlanning.fewerStops', { count: plan.max_stop_count })}
            />
          )}
          <PlanSummary plan={plan} origin={origin} geometry={geometry} />
          <Itinerary plan={plan} origin={origin} />
          <Text variant="metadata" color="textSecondary">
            {t('routePlanning.estimateNote')}
          </Text>
        </Column>
      </ScrollBody>
    );
  }

  return <QueryContent query={query}>{renderPlan}</QueryContent>;
}

function LimitReached() {
  const { t } = useTranslation();
  const openMyTasks = useOpenMyTasks();
  return (
    <EmptyState
      icon={ClipboardTextIcon}
      title={t('routePlanning.limit.title')}
      message={t('routePlanning.limit.message')}
      action={{ label: t('tasks.remedy.myTasks'), onPress: () => openMyTasks('active') }}
    />
  );
}

function EmptyPlan({ budgetMinutes, longerBudget, onBudgetChange }: EmptyPlanProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = longerBudget
    ? {
        label: t('routePlanning.empty.tryLonger', { minutes: longerBudget }),
        onPress: () => onBudgetChange(longerBudget),
      }
    : { label: t('routePlanning.backToMap'), onPress: navigation.goBack };
  return (
    <EmptyState
      icon={PersonSimpleWalkIcon}
      title={t('routePlanning.empty.title', { minutes: budgetMinutes })}
      message={t(
        longerBudget ? 'routePlanning.empty.message' : 'routePlanning.empty.longestMessage',
      )}
      action={action}
    />
  );
}
