import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import type { AssignmentDetail } from '@/lib/api/generated';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { readStartPosition, START_WARNING_DISTANCE_METERS } from '@/lib/assignments/start-position';
import { useDevice } from '@/lib/device/context';
import { formatDistance } from '@/lib/format/numbers';
import { computeDistanceMeters, type Position } from '@/lib/geo/distance';
import { playSuccessHaptic } from '@/lib/haptics';
import { useOfflineStore } from '@/lib/offline-queue/hooks';
import { showToast } from '@/lib/toast-store';

import { showStorageError } from '../use-draft-editor';

export function StartButton({ assignment }: { assignment: AssignmentDetail }) {
  const { t } = useTranslation();
  const { location } = useDevice();
  const { queue } = useOfflineStore();
  const [farPosition, setFarPosition] = useState<Position | null>(null);

  const start = useApiMutation({
    mutationFn: (position: Position | null) => queue.enqueueStart(assignment, position),
    onMutate: () => setFarPosition(null),
    onSuccess(_, position) {
      playSuccessHaptic();
      showToast({
        message: t(
          position ? 'assignments.active.started' : 'assignments.active.startedWithoutLocation',
        ),
      });
    },
    onError: showStorageError,
  });

  const positionCheck = useApiMutation({
    mutationFn: () => readStartPosition(location),
    meta: { showsOwnProgress: true },
  });

  function startUnlessFar(position: Position | null) {
    const isFar =
      position && computeDistanceMeters(position, assignment) > START_WARNING_DISTANCE_METERS;
    if (isFar) setFarPosition(position);
    else start.mutate(position);
  }

  return (
    <>
      <Button
        label={t('assignments.active.start')}
        isPending={positionCheck.isPending || start.isPending}
        onPress={() => positionCheck.mutate(undefined, { onSuccess: startUnlessFar })}
      />
      {farPosition && (
        <Dialog
          isOpen
          title={t('assignments.active.farDialog.title', {
            distance: formatDistance(computeDistanceMeters(farPosition, assignment)),
          })}
          message={t('assignments.active.farDialog.message')}
          confirmLabel={t('assignments.active.farDialog.confirm')}
          cancelLabel={t('assignments.active.farDialog.cancel')}
          onConfirm={() => start.mutate(farPosition)}
          onClose={() => setFarPosition(null)}
        />
      )}
    </>
  );
}
