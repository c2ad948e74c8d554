import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewFooter } from '@/components/review/review-footer';
import { type ReviewFlow, useReviewFlow } from '@/components/review/use-review-flow';
import { Header } from '@/components/ui/header';
import { QueryContent, StaleDataBanner } from '@/components/ui/query-content';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { approveReport, rejectReport, type Report, type ReportReview } from '@/lib/api/generated';
import {
  buildReportReviewQuery,
  preloadReportReview,
  useReportQueueQuery,
} from '@/lib/api/report-reviews';
import { formatDate } from '@/lib/format/dates';
import { formatYen } from '@/lib/format/numbers';
import type { ScreenProps } from '@/lib/navigation/routes';

import { ReportReviewContent } from './report-review-content';

const REASON_PRESET_IDS = ['unclearPhotos', 'missingPhotos', 'unfinished', 'wrongSite'] as const;

function ReportDecisionFooter({ review, flow }: { review: ReportReview; flow: ReviewFlow }) {
  const { t } = useTranslation();

  function getDecidedMessage({ status, reviewed_at }: Report) {
    if ((status !== 'approved' && status !== 'rejected') || reviewed_at === null) return null;
    return t(`reviews.report.decided.${status}`, { time: formatDate(reviewed_at, 'dayAndTime') });
  }

  return (
    <ReviewFooter
      flow={flow}
      approveLabel={t('reviews.report.approve', {
        amount: formatYen(review.assignment.reward_yen),
      })}
      decidedMessage={getDecidedMessage(review.report)}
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

export function ReportReviewScreen({ navigation, route }: ScreenProps<'ReportReview'>) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useQuery(buildReportReviewQuery(reportId));
  const queuedReports = useReportQueueQuery().data?.pages.flatMap((page) => page.items) ?? [];
  const path = { report_id: reportId };
  const title = query.data?.assignment.title;

  const flow = useReviewFlow({
    itemId: reportId,
    queueIds: queuedReports.map((report) => report.id),
    preloadItem: useCallback((id) => void preloadReportReview(queryClient, id), [queryClient]),
    openItem: (id) => navigation.setParams({ reportId: id }),
    approve: () => approveReport({ path }),
    reject: ({ reason }) => rejectReport({ path, body: { reason } }),
    approvedMessage: t('reviews.report.approved', { title }),
    rejectedMessage: t('reviews.report.rejected', { title }),
  });

  return (
    <Screen>
      <Header title={t('reviews.report.title')} />
      <QueryContent query={query}>
        {(review) => (
          <ScrollBody
            key={reportId}
            isFullWidth
            onRefresh={query.refetch}
            footer={<ReportDecisionFooter review={review} flow={flow} />}
          >
            <StaleDataBanner query={query} />
            <ReportReviewContent review={review} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
