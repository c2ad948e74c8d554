import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { Column, Section } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { AssignmentDetail } from '@/lib/api/generated';
import { convertReportToDraft } from '@/lib/assignments/corrections';
import { useDevice } from '@/lib/device/context';
import { useReportDraft } from '@/lib/offline-queue/hooks';
import {
  convertQueuedReportToDraft,
  type QueuedReport,
  type ReportDraft,
} from '@/lib/offline-queue/records';

import { useReportPhotoUris } from '../correction/use-report-photo-uris';
import { PhotoGallery } from '../photo-gallery';

interface ReportSummaryProps {
  assignment: AssignmentDetail;
  queuedReport?: QueuedReport;
}

/** Prefers the queued report to the server's, and either to a draft that was never submitted. */
function useReportContent({ assignment, queuedReport }: ReportSummaryProps): ReportDraft {
  const draft = useReportDraft(assignment.id);
  if (queuedReport) return convertQueuedReportToDraft(queuedReport);
  return assignment.report ? convertReportToDraft(assignment.report) : draft;
}

export function ReportSummary(props: ReportSummaryProps) {
  const { t } = useTranslation();
  const { assignment, queuedReport } = props;
  const { photoFiles } = useDevice();
  const { checkedSteps, defectNotes, reusedPhotoPaths, photoNames, comment } =
    useReportContent(props);
  const photoUris = [
    ...useReportPhotoUris(assignment, reusedPhotoPaths),
    ...photoNames.map((name) => photoFiles.getPhotoUri(name)),
  ];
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
            <Column key={order} gap="xs">
              <IconText isParagraph icon={CheckIcon} text={text} />
              {defectNotes[order] ? (
                <IconText
                  isParagraph
                  icon={WarningIcon}
                  color="warning"
                  text={t('workerCorrections.defect.summary', { note: defectNotes[order] })}
                />
              ) : null}
            </Column>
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
