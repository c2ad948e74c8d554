import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { useIsOnline } from '@/lib/api/connectivity';
import { getErrorMessage } from '@/lib/api/errors';
import type { TaskDetail } from '@/lib/api/generated';
import { useMe } from '@/lib/api/me';
import { formatDate } from '@/lib/format/dates';
import { type ApplyBlocker, findApplyBlocker } from '@/lib/map/apply-blocker';
import { useHasQueuedAction } from '@/lib/offline-queue/hooks';

import { useApply } from './use-apply';

const OPEN_ID_UPLOAD = StackActions.push('IdUpload');
const OPEN_MAP = StackActions.popTo('WorkerTabs', { screen: 'Map' });

function buildMyTasksAction(tab?: 'active') {
  return StackActions.popTo('WorkerTabs', { screen: 'MyTasks', params: { tab } });
}

const REMEDIES = {
  queued: { tone: 'info', label: 'myTasks', navigationAction: buildMyTasksAction() },
  taken: { tone: 'neutral', label: 'otherTasks', navigationAction: OPEN_MAP },
  ended: { tone: 'neutral', label: 'otherTasks', navigationAction: OPEN_MAP },
  notStarted: { tone: 'info', label: 'otherTasks', navigationAction: OPEN_MAP },
  offline: { tone: 'warning', label: 'reconnect', navigationAction: null },
  identityMissing: { tone: 'accent', label: 'submitId', navigationAction: OPEN_ID_UPLOAD },
  identityPending: { tone: 'info', label: 'viewId', navigationAction: OPEN_ID_UPLOAD },
  identityRejected: { tone: 'danger', label: 'resubmitId', navigationAction: OPEN_ID_UPLOAD },
  activeLimit: {
    tone: 'warning',
    label: 'myTasks',
    navigationAction: buildMyTasksAction('active'),
  },
} as const satisfies Record<ApplyBlocker, unknown>;

function BlockerBanner({
  blocker,
  query,
}: {
  blocker: ApplyBlocker;
  query: UseQueryResult<TaskDetail>;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tone, label, navigationAction } = REMEDIES[blocker];
  const time = query.data && formatDate(query.data.available_from, 'dayAndTime');
  return (
    <Banner
      tone={tone}
      title={t(`tasks.blocker.${blocker}`, { time })}
      action={{
        label: t(`tasks.remedy.${label}`),
        onPress: () => (navigationAction ? navigation.dispatch(navigationAction) : query.refetch()),
      }}
    />
  );
}

/** Apply, or the reason that it is disabled together with the remedy. */
export function ApplyFooter({
  taskId,
  query,
}: {
  taskId: string;
  query: UseQueryResult<TaskDetail>;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownAssignmentId = query.data?.own_assignment_id;
  const { apply, isApplying, isUnconfirmed, refusal, clearRefusal } = useApply(
    taskId,
    ownAssignmentId,
  );
  const blocker = findApplyBlocker({
    task: query.data,
    identityStatus: useMe().identity_status,
    isOnline: useIsOnline(),
    hasQueuedAction: useHasQueuedAction(taskId),
  });

  useEffect(() => {
    // The blocker takes over from the refusal, which must not return when the blocker ends.
    if (blocker && refusal) clearRefusal();
  }, [blocker, refusal, clearRefusal]);

  if (isApplying || (isUnconfirmed && query.isFetching)) {
    return (
      <Footer hint={t(isUnconfirmed ? 'tasks.applyChecking' : 'tasks.applyHint')}>
        <Button label={t('tasks.apply')} isPending onPress={apply} />
      </Footer>
    );
  }
  if (isUnconfirmed && query.error) {
    return (
      <Footer error={t('tasks.applyUnconfirmed')}>
        <Button label={t('tasks.checkAgain')} onPress={query.refetch} />
      </Footer>
    );
  }
  if (ownAssignmentId && blocker !== 'queued') {
    return (
      <Footer hint={t('tasks.alreadyApplied')}>
        <Button
          label={t('tasks.openAssignment')}
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('ActiveTask', { assignmentId: ownAssignmentId }),
            )
          }
        />
      </Footer>
    );
  }
  if (blocker) {
    return (
      <Footer>
        <BlockerBanner blocker={blocker} query={query} />
        <Button label={t('tasks.apply')} isDisabled onPress={apply} />
      </Footer>
    );
  }
  const refusalMessage = refusal ? getErrorMessage(refusal) : undefined;
  return (
    <Footer
      hint={t(query.data ? 'tasks.applyHint' : 'tasks.applyAwaitingDetail')}
      error={isUnconfirmed ? t('tasks.applyNotReceived') : refusalMessage}
    >
      <Button label={t('tasks.apply')} isDisabled={!query.data} onPress={apply} />
    </Footer>
  );
}
