import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { IconText } from '@/components/ui/icon-text';
import { Input } from '@/components/ui/input';
import { Column } from '@/components/ui/layout';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { QueryContent } from '@/components/ui/query-content';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useOpenMyTasks } from '@/hooks/use-open-my-tasks';
import { useAssignmentQuery } from '@/lib/api/assignments';
import type { AssignmentDetail } from '@/lib/api/generated';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { getReportDeadline, isReportDue } from '@/lib/assignments/corrections';
import {
  findDraftProblems,
  MAX_COMMENT_LENGTH,
  MAX_DEFECT_NOTE_LENGTH,
} from '@/lib/assignments/report-rules';
import { useDevice } from '@/lib/device/context';
import { formatDate } from '@/lib/format/dates';
import { countCharacters } from '@/lib/format/numbers';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useOfflineStore } from '@/lib/offline-queue/hooks';
import { getPhotoErrorMessage } from '@/lib/photos/error-message';

import { AssignmentHeading } from './assignment-heading';
import { CorrectionRequestCard } from './correction/correction-request-card';
import { useCorrectionDraft } from './correction/use-correction-draft';
import { DraftPhotos } from './draft-photos';
import { PastAssignment } from './past/past-assignment';
import { ReportChecklist } from './report-checklist';
import { useDraftEditor } from './use-draft-editor';
import { useLocalAssignment } from './use-local-assignment';

export function CompletionReportScreen({ route }: ScreenProps<'CompletionReport'>) {
  const { t } = useTranslation();
  const query = useAssignmentQuery(route.params.assignmentId);
  return (
    <Screen>
      <Header title={t('assignments.report.title')} />
      <QueryContent query={query}>
        {(assignment) => <ReportForm serverAssignment={assignment} />}
      </QueryContent>
    </Screen>
  );
}

function ReportForm({ serverAssignment }: { serverAssignment: AssignmentDetail }) {
  const { t } = useTranslation();
  const { photoFiles } = useDevice();
  const { queue } = useOfflineStore();
  const openMyTasks = useOpenMyTasks();
  const assignment = useLocalAssignment(serverAssignment);
  useCorrectionDraft(assignment);
  const { draft, setComment } = useDraftEditor(assignment.id);
  const submission = useApiMutation({
    mutationFn: () => queue.enqueueReport(assignment),
    onSuccess: () => openMyTasks('reported'),
  });

  // After Submit the form stays on screen for the closing transition.
  const isSubmitted = submission.isPending || submission.isSuccess;
  if (!isReportDue(assignment) && !isSubmitted) return <PastAssignment assignment={assignment} />;

  const isCorrection = draft.correctionRequestedAt !== null;
  const problems = findDraftProblems(assignment, draft, photoFiles);
  const commentError = problems.isCommentTooLong
    ? t('assignments.report.commentTooLong', { max: MAX_COMMENT_LENGTH })
    : undefined;
  const hints = [
    problems.uncheckedStepCount > 0 &&
      t('assignments.report.stepsLeft', { count: problems.uncheckedStepCount }),
    problems.hasTooFewPhotos &&
      t('assignments.report.photosRequired', { count: assignment.min_photos }),
    problems.hasMissingPhoto && t('assignments.report.photoMissing'),
    problems.hasBlankDefectNote && t('workerCorrections.defect.blank'),
    problems.hasTooLongDefectNote &&
      t('workerCorrections.defect.tooLong', { max: MAX_DEFECT_NOTE_LENGTH }),
    commentError,
  ].filter(Boolean);

  return (
    <ScrollBody
      footer={
        <Footer
          hint={isSubmitted ? undefined : hints.join('\n')}
          error={submission.error ? getPhotoErrorMessage(submission.error) : undefined}
        >
          <Button
            label={t(isCorrection ? 'workerCorrections.resubmit' : 'assignments.report.submit')}
            isDisabled={hints.length > 0}
            isPending={isSubmitted}
            onPress={submission.mutate}
          />
        </Footer>
      }
    >
      <Column>
        <OfflineBanner message={t('assignments.report.offline')} />
        <Card>
          <AssignmentHeading assignment={assignment}>
            <IconText
              icon={TimerIcon}
              text={t(isCorrection ? 'workerCorrections.dueAt' : 'assignments.active.dueAt', {
                time: formatDate(getReportDeadline(assignment), 'dayAndTime'),
              })}
            />
          </AssignmentHeading>
        </Card>
        <CorrectionRequestCard assignment={assignment} />
      </Column>
      <ReportChecklist assignment={assignment} />
      <DraftPhotos assignment={assignment} />
      <Input
        multiline
        label={t('assignments.report.commentLabel')}
        placeholder={t('assignments.report.commentPlaceholder')}
        annotation={`${countCharacters(draft.comment)} / ${MAX_COMMENT_LENGTH}`}
        error={commentError}
        value={draft.comment}
        onChangeText={setComment}
      />
    </ScrollBody>
  );
}
