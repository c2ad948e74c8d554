import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { IdentityQueueList } from '@/app/operator/identity/identity-queue-list';
import { PageHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { useReviewCountsQuery } from '@/lib/api/report-reviews';
import type { OperatorTabParams } from '@/lib/navigation/routes';

import { ReportQueueList } from './report-queue-list';

export function ReviewsScreen({
  navigation,
  route,
}: BottomTabScreenProps<OperatorTabParams, 'Reviews'>) {
  const { t } = useTranslation();
  const { data: counts } = useReviewCountsQuery();
  const queue = route.params?.queue ?? 'reports';

  return (
    <Screen>
      <PageHeader title={t('common.tabs.Reviews')}>
        <SegmentedTabs
          segments={[
            { value: 'reports', label: t('reviews.queues.reports'), count: counts?.report_count },
            {
              value: 'identity',
              label: t('reviews.queues.identity'),
              count: counts?.identity_document_count,
            },
          ]}
          value={queue}
          onChange={(selectedQueue) => navigation.setParams({ queue: selectedQueue })}
        />
      </PageHeader>
      {queue === 'reports' ? <ReportQueueList /> : <IdentityQueueList />}
    </Screen>
  );
}
