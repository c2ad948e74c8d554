import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { CenteredText } from '@/components/ui/centered-text';
import { Dialog } from '@/components/ui/dialog';
import { Column } from '@/components/ui/layout';
import { useIsOnline } from '@/lib/api/connectivity';
import { getErrorMessage } from '@/lib/api/errors';
import type { PayoutPreview } from '@/lib/api/generated';
import { useStartPayoutBatchMutation } from '@/lib/api/payout-batches';
import { formatYen } from '@/lib/format/numbers';

import { BalanceWarning } from './payout-overview';

interface RunBatchButtonProps {
  preview: PayoutPreview;
  isBatchRunning: boolean;
}

function getDisabledReason({ preview, isBatchRunning }: RunBatchButtonProps, isOnline: boolean) {
  if (!isOnline) return 'offline';
  if (isBatchRunning) return 'running';
  if (preview.due_yen === 0) return 'nothingDue';
  return preview.due_yen === preview.retry_blocked_yen ? 'retryBlocked' : null;
}

export function RunBatchButton(props: RunBatchButtonProps) {
  const { preview } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const start = useStartPayoutBatchMutation();
  const disabledReason = getDisabledReason(props, useIsOnline());

  function openConfirmation() {
    start.reset();
    setIsConfirming(true);
  }

  function startBatch() {
    start.mutate(undefined, {
      onSuccess(batch) {
        setIsConfirming(false);
        navigation.navigate('PayoutBatch', { batchId: batch.id });
      },
    });
  }

  return (
    <Column gap="sm">
      {disabledReason && (
        <CenteredText variant="metadata" color="textSecondary">
          {t(`payouts.run.disabled.${disabledReason}`)}
        </CenteredText>
      )}
      <Button
        label={t('payouts.run.action')}
        isDisabled={disabledReason !== null}
        onPress={openConfirmation}
      />
      <Dialog
        isOpen={isConfirming}
        title={t('payouts.run.title', { amount: formatYen(preview.due_yen) })}
        message={t('payouts.run.message', { count: preview.due_worker_count })}
        confirmLabel={t('payouts.run.confirm')}
        isPending={start.isPending}
        error={start.error ? getErrorMessage(start.error) : undefined}
        onConfirm={startBatch}
        onClose={() => setIsConfirming(false)}
      >
        <BalanceWarning preview={preview} />
      </Dialog>
    </Column>
  );
}
