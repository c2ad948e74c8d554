import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Card, Divider } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row, Section } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { CorrectionRequest, ManualStep, Report, ReportReview } from '@/lib/api/generated';
import { formatDate } from '@/lib/format/dates';

import { DefectNotes, listDefects, Note, StepReference } from './report-notes';
import { ReportPhotos } from './report-photos';

export function findPreviousRevision({ revisions, report }: ReportReview): Report | undefined {
  return revisions.find(({ revision }) => revision === report.revision - 1);
}

function RequestDetails({
  title,
  request,
  steps,
  children,
}: {
  title: string;
  request: CorrectionRequest;
  steps: ManualStep[];
  children?: ReactNode;
}) {
  return (
    <Column gap="sm">
      <Row isSpread isWrapping>
        <Badge label={title} tone="info" icon={ArrowUUpLeftIcon} />
        <Text variant="metadata" color="textSecondary">
          {formatDate(request.requested_at, 'dayAndTime')}
        </Text>
      </Row>
      {request.reason ? <Text selectable>{request.reason}</Text> : null}
      {request.steps.map((order) => (
        <StepReference key={order} steps={steps} order={order} />
      ))}
      {children}
    </Column>
  );
}

/** The request that the report answers, and the one that it was sent back with. */
export function CorrectionRequestCards({ review }: { review: ReportReview }) {
  const { t } = useTranslation();
  const { report, manual_steps: steps } = review;
  const previousRequest = findPreviousRevision(review)?.correction_request;
  const markedPaths = previousRequest?.photo_paths ?? [];
  const replacedPaths = markedPaths.filter((path) => !report.photo_paths.includes(path));

  return (
    <>
      {previousRequest && (
        <Card>
          <RequestDetails
            title={t('correctionReview.revision.previousRequest')}
            request={previousRequest}
            steps={steps}
          >
            {markedPaths.length > 0 && (
              <IconText
                icon={ImagesIcon}
                text={t('correctionReview.revision.replacedPhotos', {
                  replaced: replacedPaths.length,
                  total: markedPaths.length,
                })}
                color={replacedPaths.length === markedPaths.length ? 'success' : 'warning'}
              />
            )}
          </RequestDetails>
        </Card>
      )}
      {report.correction_request && (
        <Card>
          <RequestDetails
            title={t('correctionReview.revision.request')}
            request={report.correction_request}
            steps={steps}
          />
        </Card>
      )}
    </>
  );
}

function RevisionCard({ report, steps }: { report: Report; steps: ManualStep[] }) {
  const { t } = useTranslation();
  const defects = listDefects(report.checklist);
  return (
    <Card>
      <Row isSpread isWrapping>
        <Text role="heading" variant="cardTitle">
          {t('correctionReview.revision.number', { number: report.revision })}
        </Text>
        <Text variant="metadata" color="textSecondary">
          {formatDate(report.client_submitted_at, 'dayAndTime')}
        </Text>
      </Row>
      {report.photos.length > 0 && <ReportPhotos report={report} size="small" />}
      {defects.length > 0 && <DefectNotes defects={defects} steps={steps} />}
      {report.comment ? <Note label={t('reviews.report.comment')} text={report.comment} /> : null}
      {report.correction_request && (
        <>
          <Divider />
          <RequestDetails
            title={t('correctionReview.revision.request')}
            request={report.correction_request}
            steps={steps}
          />
        </>
      )}
    </Card>
  );
}

/** Every revision but the one under review, newest first. */
export function OtherRevisions({ review }: { review: ReportReview }) {
  const { t } = useTranslation();
  const otherReports = review.revisions.filter(({ id }) => id !== review.report.id).reverse();
  if (otherReports.length === 0) return null;
  return (
    <Section title={t('correctionReview.revision.others')}>
      {otherReports.map((report) => (
        <RevisionCard key={report.id} report={report} steps={review.manual_steps} />
      ))}
    </Section>
  );
}
