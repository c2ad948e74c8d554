import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { CenteredText } from '@/components/ui/centered-text';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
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

  const footer = (
    <>
      {cancellation.error && (
        <CenteredText role="alert" variant="metadata" color="danger">
          {getPhotoErrorMessage(cancellation.error)}
        </CenteredText>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('assignments.active.cancelSheet.keep')}
          isDisabled={cancellation.isPending}
          onPress={() => setIsConfirming(false)}
        />
        <Button
          variant="danger"
          label={t('assignments.active.cancelSheet.confirm')}
          isPending={cancellation.isPending}
          onPress={cancellation.mutate}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <Button
        variant="dangerText"
        label={t('assignments.active.cancel')}
        onPress={() => setIsConfirming(true)}
      />
      <Sheet
        isOpen={isConfirming}
        title={t('assignments.active.cancelSheet.title')}
        onClose={() => setIsConfirming(false)}
        footer={footer}
      >
        <Text color="textSecondary">{t('assignments.active.cancelSheet.message')}</Text>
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
      </Sheet>
    </>
  );
}
