import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Dialog } from '@/components/ui/dialog';
import { Field } from '@/components/ui/field';
import { useOpenMyTasks } from '@/hooks/use-open-my-tasks';
import type { AssignmentDetail, CancelReason } from '@/lib/api/generated';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { useOfflineStore } from '@/lib/offline-queue/hooks';
import { getPhotoErrorMessage } from '@/lib/photos/error-message';
import { showToast } from '@/lib/toast-store';

const CANCEL_REASONS: CancelReason[] = [
  'could_not_enter',
  'could_not_find',
  'not_as_described',
  'unsafe',
  'no_time',
];

export function CancelButton({ assignment }: { assignment: AssignmentDetail }) {
  const { t } = useTranslation();
  const { queue } = useOfflineStore();
  const openMyTasks = useOpenMyTasks();
  const [isConfirming, setIsConfirming] = useState(false);
  const [reason, setReason] = useState<CancelReason | null>(null);
  const cancellation = useApiMutation({
    mutationFn: () => queue.enqueueCancellation(assignment, reason),
    onSuccess() {
      showToast({ message: t('assignments.active.cancelled') });
      openMyTasks('closed');
    },
  });

  return (
    <>
      <Button
        variant="dangerText"
        label={t('assignments.active.cancel')}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isOpen={isConfirming}
        isDestructive
        title={t('assignments.active.cancelDialog.title')}
        message={t('assignments.active.cancelDialog.message')}
        confirmLabel={t('assignments.active.cancelDialog.confirm')}
        cancelLabel={t('assignments.active.cancelDialog.cancel')}
        isPending={cancellation.isPending}
        error={cancellation.error ? getPhotoErrorMessage(cancellation.error) : undefined}
        onConfirm={cancellation.mutate}
        onClose={() => setIsConfirming(false)}
      >
        <Field label={t('workerCorrections.cancelReason')}>
          <ChipGroup>
            {CANCEL_REASONS.map((option) => (
              <Chip
                key={option}
                label={t(`common.cancelReason.${option}`)}
                isSelected={option === reason}
                onPress={() => setReason(option === reason ? null : option)}
              />
            ))}
          </ChipGroup>
        </Field>
      </Dialog>
    </>
  );
}
