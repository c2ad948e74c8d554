import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AmountLine } from '@/components/payouts/amount-line';
import { Badge } from '@/components/ui/badge';
import { PressableCard } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { PayoutBatchSummary } from '@/lib/api/generated';
import { isBatchRunning } from '@/lib/api/payout-batches';
import { formatDate } from '@/lib/format/dates';
import { formatYen } from '@/lib/format/numbers';

import { BatchProgress, describeBatchStatus } from './batch-status';

export function BatchCard({ batch }: { batch: PayoutBatchSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startTime = formatDate(batch.started_at, 'dateAndTime');
  const status = describeBatchStatus(batch);
  const trigger = t(batch.operator_id ? 'payouts.batch.manual' : 'payouts.batch.scheduled');
  return (
    <PressableCard
      label={[startTime, formatYen(batch.paid_yen), status.label].join(', ')}
      onPress={() => navigation.navigate('PayoutBatch', { batchId: batch.id })}
    >
      <AmountLine title={startTime} amountYen={batch.paid_yen} />
      <Row isSpread isWrapping>
        <Text variant="metadata" color="textSecondary">
          {t('payouts.batch.summary', { trigger, count: batch.paid_count })}
        </Text>
        <Badge {...status} />
      </Row>
      {isBatchRunning(batch) && <BatchProgress batch={batch} />}
    </PressableCard>
  );
}
