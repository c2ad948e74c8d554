import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { ReviewFooter, type SendBackAction } from '@/components/review/review-footer';
import type { ReviewFlow } from '@/components/review/use-review-flow';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import type { Report, ReportReview } from '@/lib/api/generated';
import { formatDate } from '@/lib/format/dates';
import { formatYen } from '@/lib/format/numbers';

import { CorrectionSheet } from './correction-sheet';

const REASON_PRESET_IDS = ['unclearPhotos', 'missingPhotos', 'unfinished', 'wrongSite'] as const;

function describeDecision(t: TFunction, report: Report): string | null {
  const { status, reviewed_at: reviewedAt, correction_request: request } = report;
  if (status === 'correction_requested' && request) {
    const time = formatDate(request.deadline_at, 'dayAndTime');
    return t('correctionReview.awaitingRevision', { time });
  }
  if ((status === 'approved' || status === 'rejected') && reviewedAt) {
    return t(`reviews.report.decided.${status}`, { time: formatDate(reviewedAt, 'dayAndTime') });
  }
  return null;
}

interface ReportDecisionFooterProps {
  review: ReportReview;
  flow: ReviewFlow;
  onOpenReport: (reportId: string) => void;
}

export function ReportDecisionFooter({ review, flow, onOpenReport }: ReportDecisionFooterProps) {
  const { t } = useTranslation();
  const latestReport = review.revisions.at(-1) ?? review.report;
  const canSendBack = review.remaining_correction_count > 0;
  const sendBack: SendBackAction = {
    label: t('correctionReview.action'),
    renderSheet: (sheetProps) => <CorrectionSheet review={review} flow={flow} {...sheetProps} />,
  };

  if (review.report.status === 'superseded') {
    return (
      <Footer>
        <Banner tone="info" title={t('correctionReview.superseded')} />
        <Button
          label={t('correctionReview.openLatest')}
          variant="secondary"
          onPress={() => onOpenReport(latestReport.id)}
        />
      </Footer>
    );
  }

  return (
    <ReviewFooter
      flow={flow}
      approveLabel={t('reviews.report.approve', {
        amount: formatYen(review.assignment.reward_yen),
      })}
      decidedMessage={describeDecision(t, review.report)}
      hint={canSendBack ? undefined : t('correctionReview.limitReached')}
      sendBack={canSendBack ? sendBack : undefined}
      rejection={{
        title: t('reviews.rejection.title'),
        message: t('reviews.rejection.message'),
        presets: REASON_PRESET_IDS.map((id) => ({
          id,
          label: t(`reviews.rejection.presets.${id}.label`),
          text: t(`reviews.rejection.presets.${id}.text`),
        })),
      }}
    />
  );
}
