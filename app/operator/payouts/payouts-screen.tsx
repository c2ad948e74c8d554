import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { PageHeader } from '@/components/ui/header';
import { PagedList } from '@/components/ui/paged-list';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { EmptyState } from '@/components/ui/states';
import { useRefreshOnFocus } from '@/hooks/use-refresh-on-focus';
import type { PayoutBatchSummary, WaitingWorker } from '@/lib/api/generated';
import {
  isBatchRunning,
  usePayoutBatchesQuery,
  usePayoutPreviewQuery,
  useWaitingWorkersQuery,
} from '@/lib/api/payout-batches';
import { queryRoots } from '@/lib/api/query-keys';
import { formatYen } from '@/lib/format/numbers';
import type { OperatorTabParams } from '@/lib/navigation/routes';

import { BatchCard } from './batch-card';
import { ListHeading } from './list-heading';
import { PayoutOverview } from './payout-overview';
import { RunBatchButton } from './run-batch-button';
import { WaitingWorkerCard } from './waiting-worker-card';

export function PayoutsScreen({
  navigation,
  route,
}: BottomTabScreenProps<OperatorTabParams, 'Payouts'>) {
  const { t } = useTranslation();
  const tab = route.params?.tab ?? 'batches';
  const previewQuery = usePayoutPreviewQuery();
  const listQueries = { batches: usePayoutBatchesQuery(), waiting: useWaitingWorkersQuery() };
  const refreshPayouts = useRefreshOnFocus(queryRoots.payoutBatches);
  const newestBatch = listQueries.batches.data?.pages[0]?.items[0];

  return (
    <Screen>
      <PageHeader title={t('payouts.title')}>
        <SegmentedTabs
          segments={[
            { value: 'batches', label: t('payouts.tabs.batches') },
            {
              value: 'waiting',
              label: t('payouts.tabs.waiting'),
              count: previewQuery.data?.waiting_worker_count,
            },
          ]}
          value={tab}
          onChange={(selectedTab) => navigation.setParams({ tab: selectedTab })}
        />
      </PageHeader>
      <QueryContent query={{ ...previewQuery, refetch: refreshPayouts }}>
        {(preview) => (
          <PagedList<PayoutBatchSummary | WaitingWorker>
            // Each tab starts at the top of its list.
            key={tab}
            query={listQueries[tab]}
            onRefresh={refreshPayouts}
            header={
              tab === 'batches' ? (
                <>
                  <PayoutOverview preview={preview} />
                  <RunBatchButton preview={preview} isBatchRunning={isBatchRunning(newestBatch)} />
                  {newestBatch && <ListHeading title={t('payouts.history')} />}
                </>
              ) : (
                preview.waiting_yen > 0 && (
                  <Banner
                    tone="info"
                    icon={BankIcon}
                    title={t('payouts.onHold.title', { amount: formatYen(preview.waiting_yen) })}
                    message={t('payouts.onHold.message')}
                  />
                )
              )
            }
            renderItem={(item) =>
              'started_at' in item ? (
                <BatchCard batch={item} />
              ) : (
                <WaitingWorkerCard worker={item} />
              )
            }
            empty={
              <EmptyState
                icon={tab === 'batches' ? BankIcon : CheckCircleIcon}
                title={t(`payouts.empty.${tab}.title`)}
                message={t(`payouts.empty.${tab}.message`)}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
