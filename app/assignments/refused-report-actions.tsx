import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SupportLink } from '@/components/support/support-link';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Column } from '@/components/ui/layout';
import { useHasPassed } from '@/hooks/use-has-passed';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { getReportDeadline } from '@/lib/assignments/corrections';
import { useDevice } from '@/lib/device/context';
import { useOfflineStore } from '@/lib/offline-queue/hooks';
import type { QueuedReport, Refusal } from '@/lib/offline-queue/records';

import { showStorageError } from './use-draft-editor';

/** Editing the report cannot overcome these, because they concern the assignment. */
const ASSIGNMENT_REFUSALS: (Refusal | null)[] = [
  'assignment_expired',
  'assignment_not_active',
  'not_found',
];

export function RefusedReportActions({ report }: { report: QueuedReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photoFiles } = useDevice();
  const { queue } = useOfflineStore();
  const [isConfirmingDismissal, setIsConfirmingDismissal] = useState(false);
  const { assignment, refusal } = report;

  const isOverdue = useHasPassed(getReportDeadline(assignment));
  const canEdit = !isOverdue && !ASSIGNMENT_REFUSALS.includes(refusal);
  const remainingPhotos = report.photos.filter(
    ({ name, path }) => path !== null || photoFiles.getPhotoSize(name),
  );
  const canResend =
    refusal === 'photo_missing' &&
    report.reusedPhotoPaths.length + remainingPhotos.length >= assignment.min_photos;

  const edit = useApiMutation({
    mutationFn: () => queue.reopenReport(report),
    onSuccess: () => navigation.navigate('CompletionReport', { assignmentId: assignment.id }),
    onError: showStorageError,
  });
  const resend = useApiMutation({
    mutationFn: () => queue.resendReport(report, remainingPhotos),
    onError: showStorageError,
  });
  const dismiss = useApiMutation({
    mutationFn: () => queue.discardAction(report),
    onError: showStorageError,
  });

  return (
    <Column gap="xs">
      {canResend && (
        <Button isCompact label={t('assignments.queue.sendRemaining')} onPress={resend.mutate} />
      )}
      {canEdit && (
        <Button
          isCompact
          variant="secondary"
          label={t('assignments.queue.edit')}
          onPress={edit.mutate}
        />
      )}
      <SupportLink />
      <Button
        isCompact
        variant="dangerText"
        label={t('assignments.queue.dismiss')}
        onPress={() => setIsConfirmingDismissal(true)}
      />
      <Dialog
        isOpen={isConfirmingDismissal}
        isDestructive
        title={t('assignments.queue.dismissDialog.title')}
        message={t('assignments.queue.dismissDialog.message')}
        confirmLabel={t('assignments.queue.dismissDialog.confirm')}
        isPending={dismiss.isPending}
        onConfirm={dismiss.mutate}
        onClose={() => setIsConfirmingDismissal(false)}
      />
    </Column>
  );
}
