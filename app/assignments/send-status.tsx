import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { hasErrorCode } from '@/lib/api/errors';
import { getArrivalDeadline } from '@/lib/assignments/corrections';
import { formatDate } from '@/lib/format/dates';
import { useOfflineStore, useSendState } from '@/lib/offline-queue/hooks';
import type { QueuedReport } from '@/lib/offline-queue/records';
import { getPhotoErrorMessage } from '@/lib/photos/error-message';

/** Says why a report is still on the device: it was refused, or it has yet to be sent. */
export function SendStatus({ report }: { report: QueuedReport }) {
  const { t } = useTranslation();
  if (report.refusal === null) return <PendingSendStatus report={report} />;
  return (
    <Banner
      tone="danger"
      title={t('assignments.queue.refusedTitle')}
      message={t(`assignments.queue.refusals.${report.refusal}`)}
    />
  );
}

function PendingSendStatus({ report: { assignment, photos } }: { report: QueuedReport }) {
  const { t } = useTranslation();
  const { queue } = useOfflineStore();
  const { progress, error } = useSendState(assignment.id);
  const isOffline = hasErrorCode(error, 'network');
  const uploadedCount = photos.filter(({ path }) => path !== null).length;
  const progressText = t('assignments.queue.photoProgress', {
    uploaded: uploadedCount,
    total: photos.length,
  });

  return (
    <Column>
      <Banner
        tone="warning"
        icon={CloudArrowUpIcon}
        title={t('assignments.queue.notSent')}
        message={t('assignments.queue.openOnlineBy', {
          time: formatDate(getArrivalDeadline(assignment), 'dayAndTime'),
        })}
      />
      {photos.length > 0 && (
        <Column gap="sm">
          <ProgressBar
            label={progressText}
            fraction={Math.max(progress ?? 0, uploadedCount / photos.length)}
          />
          <Text variant="metadata" color="textSecondary">
            {progressText}
          </Text>
        </Column>
      )}
      {error ? (
        <Text variant="metadata" color={isOffline ? 'textSecondary' : 'danger'}>
          {isOffline ? t('assignments.queue.noConnection') : getPhotoErrorMessage(error)}
        </Text>
      ) : null}
      <Button
        isCompact
        variant="secondary"
        label={t('assignments.queue.sendNow')}
        isPending={progress !== null}
        onPress={() => queue.flush()}
      />
    </Column>
  );
}
