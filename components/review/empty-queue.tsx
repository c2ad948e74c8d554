import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/states';
import { queryRoots } from '@/lib/api/query-keys';
import { useReviewCountsQuery } from '@/lib/api/report-reviews';

interface EmptyQueueProps {
  title: string;
  message: string;
  otherQueue: 'reports' | 'identity';
}

/** Leads to `otherQueue` while that has items, and otherwise offers a refresh. */
export function EmptyQueue({ title, message, otherQueue }: EmptyQueueProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { data: counts } = useReviewCountsQuery();
  const count = otherQueue === 'reports' ? counts?.report_count : counts?.identity_document_count;
  const action = count
    ? {
        label: t(`reviews.empty.openQueue.${otherQueue}`, { count }),
        onPress: () =>
          navigation.navigate('OperatorTabs', { screen: 'Reviews', params: { queue: otherQueue } }),
      }
    : {
        label: t('reviews.empty.action'),
        onPress: () => queryClient.invalidateQueries({ queryKey: queryRoots.reviews }),
      };
  return (
    <EmptyState icon={ChecksIcon} tone="success" title={title} message={message} action={action} />
  );
}
