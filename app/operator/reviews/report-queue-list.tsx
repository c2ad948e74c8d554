import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyQueue } from '@/components/review/empty-queue';
import { WaitingTime } from '@/components/review/waiting-time';
import { CategoryBadge } from '@/components/tasks/category-badge';
import { PressableCard } from '@/components/ui/card';
import { Chip, ChipGroup } from '@/components/ui/chip';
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

function ReportQueueCard({ report, onPress }: { report: ReportQueueItem; onPress: () => void }) {
  const { t } = useTranslation();
  const workerName = report.worker_name ?? t('reviews.deletedWorker');
  const reward = formatYen(report.reward_yen);
  const { revision, defect_count: defectCount } = report;
  const badgeLabels = [
    defectCount > 0 && t('correctionReview.defects.count', { count: defectCount }),
    revision > 1 && t('correctionReview.revision.number', { number: revision }),
    ...report.flags.map((flag) => t(`reviews.flags.${flag}`)),
  ].filter(Boolean);

  return (
    <PressableCard
      label={[report.title, workerName, reward, ...badgeLabels].join(', ')}
      onPress={onPress}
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
        <ReviewFlagBadges flags={report.flags} revision={revision} defectCount={defectCount} />
      </Column>
    </PressableCard>
  );
}

export function ReportQueueList() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const [hasDefects, setHasDefects] = useState<true>();
  const clearFilter = () => setHasDefects(undefined);
  const query = useReportQueueQuery({ hasDefects });
  const refreshQueueAndCounts = () =>
    queryClient.invalidateQueries({ queryKey: queryRoots.reviews });

  return (
    <PagedList
      query={query}
      onRefresh={refreshQueueAndCounts}
      header={
        <ChipGroup>
          <Chip
            label={t('correctionReview.defects.allReports')}
            isSelected={!hasDefects}
            onPress={clearFilter}
          />
          <Chip
            label={t('correctionReview.defects.title')}
            icon={WarningIcon}
            isSelected={hasDefects === true}
            onPress={() => setHasDefects(true)}
          />
        </ChipGroup>
      }
      renderItem={(report) => (
        <ReportQueueCard
          report={report}
          onPress={() => navigation.navigate('ReportReview', { reportId: report.id, hasDefects })}
        />
      )}
      empty={
        hasDefects ? (
          <EmptyState
            icon={ChecksIcon}
            tone="success"
            title={t('correctionReview.defects.emptyTitle')}
            message={t('correctionReview.defects.emptyMessage')}
            action={{ label: t('correctionReview.defects.showAll'), onPress: clearFilter }}
          />
        ) : (
          <EmptyQueue
            title={t('reviews.empty.title')}
            message={t('reviews.empty.message')}
            otherQueue="identity"
          />
        )
      }
    />
  );
}
