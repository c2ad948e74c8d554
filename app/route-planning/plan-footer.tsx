import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BlockerBanner } from '@/app/map/blocker-banner';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { Footer } from '@/components/ui/footer';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/lib/api/connectivity';
import type { RoutePlan, TaskSummary } from '@/lib/api/generated';
import { useMe } from '@/lib/api/me';
import { formatYen } from '@/lib/format/numbers';
import { findApplyBlocker } from '@/lib/map/apply-blocker';

import { StopMark } from './route-marks';

interface PlanFooterProps {
  plan: RoutePlan;
  onReconnect: () => void;
  onConfirm: (tasks: TaskSummary[]) => void;
}

export function PlanFooter({ plan, onReconnect, onConfirm }: PlanFooterProps) {
  const { t } = useTranslation();
  // A snapshot: a refetch must not change the tasks that the worker is agreeing to.
  const [planToConfirm, setPlanToConfirm] = useState<RoutePlan>();
  const blocker = findApplyBlocker({
    task: undefined,
    identityStatus: useMe().identity_status,
    isOnline: useIsOnline(),
    hasQueuedAction: false,
  });
  return (
    <Footer>
      {blocker && <BlockerBanner blocker={blocker} onReconnect={onReconnect} />}
      <Button
        label={t('routePlanning.apply', { count: plan.stops.length })}
        isDisabled={blocker !== null}
        onPress={() => setPlanToConfirm(plan)}
      />
      {planToConfirm && (
        <ConfirmationDialog
          plan={planToConfirm}
          onConfirm={onConfirm}
          onClose={() => setPlanToConfirm(undefined)}
        />
      )}
    </Footer>
  );
}

function ConfirmationDialog({
  plan,
  onConfirm,
  onClose,
}: Pick<PlanFooterProps, 'plan' | 'onConfirm'> & { onClose: () => void }) {
  const { t } = useTranslation();
  const tasks = plan.stops.map(({ task }) => task);
  return (
    <Dialog
      isOpen
      title={t('routePlanning.confirm.title', { count: tasks.length })}
      message={t('routePlanning.confirm.message')}
      confirmLabel={t('tasks.apply')}
      onConfirm={() => onConfirm(tasks)}
      onClose={onClose}
    >
      <Column gap="sm">
        {tasks.map((task, index) => (
          <Row key={task.id}>
            <StopMark label={String(index + 1)} />
            <Text numberOfLines={2} style={styles.title}>
              {task.title}
            </Text>
            <Text variant="label">{formatYen(task.reward_yen)}</Text>
          </Row>
        ))}
        <Divider />
        <Row isSpread>
          <Text variant="label">{t('routePlanning.confirm.total')}</Text>
          <Text variant="cardTitle">{formatYen(plan.total_reward_yen)}</Text>
        </Row>
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
