import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useTranslation } from 'react-i18next';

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
import type { OperatorTabParams } from '@/lib/navigation/routes';

import { BatchCard } from './batch-card';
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
      <PageHeader title={t('payouts.title')} />
      <QueryContent query={{ ...previewQuery, refetch: refreshPayouts }}>
        {(preview) => (
          // One list for both tabs keeps the scroll position when the tab changes.
          <PagedList<PayoutBatchSummary | WaitingWorker>
            query={listQueries[tab]}
            onRefresh={refreshPayouts}
            header={
              <>
                <PayoutOverview preview={preview} />
                <RunBatchButton preview={preview} isBatchRunning={isBatchRunning(newestBatch)} />
                <SegmentedTabs
                  segments={[
                    { value: 'batches', label: t('payouts.tabs.batches') },
                    {
                      value: 'waiting',
                      label: t('payouts.tabs.waiting'),
                      count: preview.waiting_worker_count,
                    },
                  ]}
                  value={tab}
                  onChange={(selectedTab) => navigation.setParams({ tab: selectedTab })}
                />
              </>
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
