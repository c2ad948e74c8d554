import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { useIsOnline } from '@/lib/api/connectivity';
import { getErrorMessage } from '@/lib/api/errors';
import type { TaskDetail } from '@/lib/api/generated';
import { useMe } from '@/lib/api/me';
import { TABS_BY_ACTION_TYPE } from '@/lib/assignments/local-state';
import { findApplyBlocker } from '@/lib/map/apply-blocker';
import { useApplyBlockingActions } from '@/lib/offline-queue/hooks';

import { BlockerBanner } from './blocker-banner';
import { useApply } from './use-apply';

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
  const queuedAction = useApplyBlockingActions().find(
    ({ assignment }) => assignment.task_id === taskId,
  );
  const blocker = findApplyBlocker({
    task: query.data,
    identityStatus: useMe().identity_status,
    isOnline: useIsOnline(),
    hasQueuedAction: queuedAction !== undefined,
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
        <BlockerBanner
          blocker={blocker}
          availableFrom={query.data?.available_from}
          myTasksTab={queuedAction && TABS_BY_ACTION_TYPE[queuedAction.type]}
          onReconnect={query.refetch}
        />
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
