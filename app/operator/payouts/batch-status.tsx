import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { PayoutBatchSummary } from '@/lib/api/generated';
import { isBatchRunning } from '@/lib/api/payout-batches';
import { formatInteger } from '@/lib/format/numbers';
import { i18n } from '@/lib/i18n';
import type { Tone } from '@/lib/theme';

export function formatWorkerCount(count: number): string {
  return i18n.t('payouts.workerCount', { count, total: formatInteger(count) });
}

export function describeBatchStatus(batch: PayoutBatchSummary): { label: string; tone: Tone } {
  if (isBatchRunning(batch)) return { label: i18n.t('payouts.batch.running'), tone: 'info' };
  if (batch.failed_count === 0) return { label: i18n.t('payouts.batch.finished'), tone: 'success' };
  return {
    label: i18n.t('payouts.batch.failedCount', { count: batch.failed_count }),
    tone: 'danger',
  };
}

export function BatchProgress({ batch }: { batch: PayoutBatchSummary }) {
  const { t } = useTranslation();
  const processedCount = batch.paid_count + batch.skipped_count + batch.failed_count;
  // The server lists a batch's workers just after it has started the batch.
  const label =
    batch.worker_count === 0
      ? t('payouts.batch.preparing')
      : t('payouts.batch.progress', {
          processed: formatInteger(processedCount),
          total: formatInteger(batch.worker_count),
        });
  return (
    <Column gap="sm">
      <ProgressBar fraction={processedCount / Math.max(1, batch.worker_count)} label={label} />
      <Text variant="metadata" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}
