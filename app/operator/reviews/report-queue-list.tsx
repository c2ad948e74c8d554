import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useTranslation } from 'react-i18next';

import { WaitingTime } from '@/components/review/waiting-time';
import { CategoryBadge } from '@/components/tasks/category-badge';
import { PressableCard } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import type { ReportQueueItem } from '@/lib/api/generated';
import { queryRoots } from '@/lib/api/query-keys';
import { useReportQueueQuery } from '@/lib/api/report-reviews';
import { formatYen } from '@/lib/format/numbers';

import { ReviewFlagBadges } from './review-flag-badges';

function ReportQueueCard({ report }: { report: ReportQueueItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workerName = report.worker_name ?? t('reviews.deletedWorker');
  const reward = formatYen(report.reward_yen);
  const flagLabels = report.flags.map((flag) => t(`reviews.flags.${flag}`));

  return (
    <PressableCard
      label={[report.title, workerName, reward, ...flagLabels].join(', ')}
      onPress={() => navigation.navigate('ReportReview', { reportId: report.id })}
    >
      <Column gap="sm">
        <Row isSpread>
          <CategoryBadge category={report.category} />
          <Text variant="sectionTitle">{reward}</Text>
        </Row>
        <Text variant="cardTitle" numberOfLines={2}>
          {report.title}
        </Text>
        <Row gap="md" isWrapping>
          <IconText icon={UserIcon} text={workerName} numberOfLines={1} />
          <IconText
            icon={ImagesIcon}
            text={t('reviews.photoCount', { count: report.photo_count })}
          />
          <WaitingTime since={report.submitted_at} />
        </Row>
        <ReviewFlagBadges flags={report.flags} />
      </Column>
    </PressableCard>
  );
}

export function ReportQueueList() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useReportQueueQuery();
  const refreshQueueAndCounts = () =>
    queryClient.invalidateQueries({ queryKey: queryRoots.reviews });

  return (
    <PagedList
      query={query}
      onRefresh={refreshQueueAndCounts}
      renderItem={(report) => <ReportQueueCard report={report} />}
      empty={
        <EmptyState
          icon={ChecksIcon}
          tone="success"
          title={t('reviews.empty.title')}
          message={t('reviews.empty.message')}
          action={{ label: t('reviews.empty.action'), onPress: refreshQueueAndCounts }}
        />
      }
    />
  );
}
