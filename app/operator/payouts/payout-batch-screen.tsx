import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { useTranslation } from 'react-i18next';

import { AmountCardLine } from '@/components/payouts/amount-card-line';
import { AmountCard } from '@/components/ui/amount-card';
import { Card, DividedCard } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Header } from '@/components/ui/header';
import { PagedList } from '@/components/ui/paged-list';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import type { PayoutBatchSummary } from '@/lib/api/generated';
import {
  isBatchRunning,
  usePayoutBatchQuery,
  usePayoutFailuresQuery,
} from '@/lib/api/payout-batches';
import { formatDate } from '@/lib/format/dates';
import type { ScreenProps } from '@/lib/navigation/routes';

import { BatchProgress, describeBatchStatus, formatWorkerCount } from './batch-status';
import { FailureCard } from './failure-card';
import { ListHeading } from './list-heading';

export function PayoutBatchScreen({ route }: ScreenProps<'PayoutBatch'>) {
  const { t } = useTranslation();
  const query = usePayoutBatchQuery(route.params.batchId);
  return (
    <Screen>
      <Header title={t('payouts.batch.title')} />
      <QueryContent query={query}>
        {(batch) => <BatchContent batch={batch} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}

interface BatchContentProps {
  batch: PayoutBatchSummary;
  onRefresh: () => Promise<unknown>;
}

function BatchContent({ batch, onRefresh }: BatchContentProps) {
  const { t } = useTranslation();
  const failuresQuery = usePayoutFailuresQuery(batch);
  const emptyState = isBatchRunning(batch) ? (
    <EmptyState
      icon={HourglassIcon}
      title={t('payouts.batch.noFailuresYet')}
      message={t('payouts.batch.canLeave')}
    />
  ) : (
    <EmptyState icon={CheckCircleIcon} tone="success" title={t('payouts.batch.noFailures')} />
  );
  return (
    <PagedList
      query={failuresQuery}
      onRefresh={() => Promise.all([onRefresh(), failuresQuery.refetch()])}
      header={<BatchTotals batch={batch} />}
      renderItem={(failure) => <FailureCard failure={failure} />}
      empty={emptyState}
    />
  );
}

function BatchTotals({ batch }: { batch: PayoutBatchSummary }) {
  const { t } = useTranslation();
  const hasFailures = batch.failed_count > 0;
  return (
    <>
      <AmountCard label={t('payouts.batch.paidAmount')} amountYen={batch.paid_yen}>
        <AmountCardLine
          label={t('payouts.batch.status')}
          value={describeBatchStatus(batch).label}
        />
        <AmountCardLine
          label={t('payouts.batch.startedAt')}
          value={formatDate(batch.started_at, 'dateAndTime')}
        />
      </AmountCard>
      {isBatchRunning(batch) && (
        <Card>
          <BatchProgress batch={batch} />
        </Card>
      )}
      <DividedCard>
        <DetailRow label={t('payouts.batch.paid')} value={formatWorkerCount(batch.paid_count)} />
        <DetailRow
          label={t('payouts.batch.skipped')}
          value={formatWorkerCount(batch.skipped_count)}
        />
        <DetailRow
          label={t('payouts.batch.failed')}
          value={formatWorkerCount(batch.failed_count)}
          color={hasFailures ? 'danger' : undefined}
        />
      </DividedCard>
      {hasFailures && <ListHeading title={t('payouts.batch.failures')} />}
    </>
  );
}
