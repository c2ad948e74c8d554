import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useReviewFlow } from '@/components/review/use-review-flow';
import { Header } from '@/components/ui/header';
import { QueryContent, StaleDataBanner } from '@/components/ui/query-content';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { approveReport, rejectReport } from '@/lib/api/generated';
import {
  buildReportReviewQuery,
  preloadReportReview,
  useReportQueueQuery,
} from '@/lib/api/report-reviews';
import type { ScreenProps } from '@/lib/navigation/routes';

import { ReportDecisionFooter } from './report-decision-footer';
import { ReportReviewContent } from './report-review-content';

export function ReportReviewScreen({ navigation, route }: ScreenProps<'ReportReview'>) {
  const { reportId, hasDefects } = route.params;
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useQuery(buildReportReviewQuery(reportId));
  const queueQuery = useReportQueueQuery({ hasDefects });
  const queuedReports = queueQuery.data?.pages.flatMap((page) => page.items) ?? [];
  const path = { report_id: reportId };
  const title = query.data?.assignment.title;
  const openReport = (id: string) => navigation.setParams({ reportId: id });

  const flow = useReviewFlow({
    itemId: reportId,
    queueIds: queuedReports.map((report) => report.id),
    preloadItem: useCallback((id) => void preloadReportReview(queryClient, id), [queryClient]),
    openItem: openReport,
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
            footer={<ReportDecisionFooter review={review} flow={flow} onOpenReport={openReport} />}
          >
            <StaleDataBanner query={query} />
            <ReportReviewContent review={review} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
