import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { Column, Section } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { AssignmentDetail } from '@/lib/api/generated';
import { useDevice } from '@/lib/device/context';
import { useReportDraft } from '@/lib/offline-queue/hooks';
import type { QueuedReport } from '@/lib/offline-queue/records';

import { PhotoGallery } from '../photo-gallery';

interface ReportSummaryProps {
  assignment: AssignmentDetail;
  queuedReport?: QueuedReport;
}

/** Prefers the queued report to the server's, and either to a draft that was never submitted. */
function useReportContent({ assignment: { id, report }, queuedReport }: ReportSummaryProps) {
  const { photoFiles } = useDevice();
  const draft = useReportDraft(id);
  if (queuedReport) {
    return {
      ...queuedReport,
      photoUris: queuedReport.photos.map(({ name }) => photoFiles.getPhotoUri(name)),
    };
  }
  if (report) {
    return {
      checkedSteps: report.checklist.filter(({ done }) => done).map(({ step }) => step),
      photoUris: report.photos.map(({ url }) => url),
      comment: report.comment,
    };
  }
  return { ...draft, photoUris: draft.photoNames.map((name) => photoFiles.getPhotoUri(name)) };
}

export function ReportSummary(props: ReportSummaryProps) {
  const { t } = useTranslation();
  const { assignment, queuedReport } = props;
  const { checkedSteps, photoUris, comment } = useReportContent(props);
  if (checkedSteps.length === 0 && photoUris.length === 0) return null;

  return (
    <Section
      title={t(
        queuedReport || assignment.report
          ? 'assignments.past.yourReport'
          : 'assignments.past.unsentDraft',
      )}
    >
      <Card>
        <PhotoGallery uris={photoUris} />
        {assignment.manual_steps
          .filter(({ order }) => checkedSteps.includes(order))
          .map(({ order, text }) => (
            <IconText key={order} icon={CheckIcon} text={text} />
          ))}
        {comment ? (
          <>
            <Divider />
            <Column gap="xs">
              <Text variant="metadata" color="textSecondary">
                {t('assignments.report.comment')}
              </Text>
              <Text selectable>{comment}</Text>
            </Column>
          </>
        ) : null}
      </Card>
    </Section>
  );
}
