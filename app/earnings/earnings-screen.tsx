import { useNavigation } from '@react-navigation/native';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { CurrencyJpyIcon } from 'phosphor-react-native/src/icons/CurrencyJpy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageHeader } from '@/components/ui/header';
import { PagedList } from '@/components/ui/paged-list';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { EmptyState } from '@/components/ui/states';
import { useRefreshOnFocus } from '@/hooks/use-refresh-on-focus';
import { useEarningsQuery, useEarningsSummaryQuery, usePayoutsQuery } from '@/lib/api/earnings';
import type { EarningItem, PayoutItem } from '@/lib/api/generated';
import { queryRoots } from '@/lib/api/query-keys';

import { EarningCard } from './earning-card';
import { EarningsOverview } from './earnings-overview';
import { PayoutCard } from './payout-card';

const TABS = ['earnings', 'payouts'] as const;
type Tab = (typeof TABS)[number];

export function EarningsScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>('earnings');
  const summaryQuery = useEarningsSummaryQuery();
  const listQueries = { earnings: useEarningsQuery(), payouts: usePayoutsQuery() };
  const refreshEarnings = useRefreshOnFocus(queryRoots.earnings);
  const refreshAccount = useRefreshOnFocus(queryRoots.payoutAccount);

  return (
    <Screen>
      <PageHeader title={t('earnings.title')} />
      <QueryContent query={{ ...summaryQuery, refetch: refreshEarnings }}>
        {(summary) => (
          // One list for both tabs keeps the scroll position when the tab changes.
          <PagedList<EarningItem | PayoutItem>
            query={listQueries[tab]}
            onRefresh={() => Promise.all([refreshEarnings(), refreshAccount()])}
            header={
              <>
                <EarningsOverview summary={summary} />
                <SegmentedTabs
                  segments={TABS.map((value) => ({ value, label: t(`earnings.tabs.${value}`) }))}
                  value={tab}
                  onChange={setTab}
                />
              </>
            }
            renderItem={(item) =>
              'assignment_id' in item ? (
                <EarningCard earning={item} />
              ) : (
                <PayoutCard payout={item} />
              )
            }
            empty={<EmptyList tab={tab} />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function EmptyList({ tab }: { tab: Tab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const findTasksAction = {
    label: t('earnings.findTasks'),
    onPress: () => navigation.navigate('WorkerTabs', { screen: 'Map' }),
  };
  return (
    <EmptyState
      icon={tab === 'earnings' ? CurrencyJpyIcon : BankIcon}
      title={t(`earnings.empty.${tab}.title`)}
      message={t(`earnings.empty.${tab}.message`)}
      action={tab === 'earnings' ? findTasksAction : undefined}
    />
  );
}
