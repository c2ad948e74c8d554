import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useTranslation } from 'react-i18next';

import { WaitingTime } from '@/components/review/waiting-time';
import { CategoryBadge } from '@/components/tasks/category-badge';
import { Card, Divider } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { PhraseText } from '@/components/ui/phrase-text';
import { Text } from '@/components/ui/text';
import type { ReportReview } from '@/lib/api/generated';

import { listDefects } from './report-notes';
import { ReviewFlagBadges } from './review-flag-badges';

/** The task, and the worker with their record. */
export function ReportSummary({ review }: { review: ReportReview }) {
  const { t } = useTranslation();
  const { assignment, report, worker } = review;
  const { approved_count: approved, rejected_count: rejected } = worker;

  return (
    <Card>
      <Column gap="sm">
        <Row isSpread isWrapping>
          <CategoryBadge category={assignment.category} />
          {report.status === 'pending' && <WaitingTime since={report.submitted_at} />}
        </Row>
        <PhraseText role="heading" variant="cardTitle">
          {assignment.title}
        </PhraseText>
        <IconText icon={MapPinIcon} text={assignment.address} />
        <ReviewFlagBadges
          flags={review.flags}
          revision={report.revision}
          defectCount={listDefects(report.checklist).length}
        />
      </Column>
      <Divider />
      <Row gap="md">
        <IconTile icon={UserIcon} size={40} />
        <Column gap="xs" isFlexible>
          <Row isWrapping>
            <Text variant="label">{worker.full_name ?? t('reviews.deletedWorker')}</Text>
            <Text variant="badge" color="textSecondary">
              {worker.kana_name}
            </Text>
          </Row>
          <Text variant="metadata" color="textSecondary">
            {approved + rejected === 0
              ? t('reviews.report.firstReport')
              : t('reviews.report.history', { approved, rejected })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
