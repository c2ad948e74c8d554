import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { IconText } from '@/components/ui/icon-text';
import { useAssignmentQuery } from '@/lib/api/assignments';
import { useOfflineStore } from '@/lib/offline-queue/hooks';
import { getPhotoErrorMessage } from '@/lib/photos/error-message';
import { DiskFullError } from '@/lib/photos/errors';

export function OfflineCopyStatus({ assignmentId }: { assignmentId: string }) {
  const { t } = useTranslation();
  const { savedAssignments } = useOfflineStore();
  // Fetching saves the assignment again, with newly signed image URLs.
  const { refetch, isFetching } = useAssignmentQuery(assignmentId);
  const saveState = useStore(savedAssignments.saveStates, (states) => states[assignmentId]);
  const hasAllImages = useStore(savedAssignments.records.state, () =>
    savedAssignments.hasAllImages(assignmentId),
  );

  if (hasAllImages && !saveState?.error) {
    return (
      <IconText icon={CheckCircleIcon} color="success" text={t('assignments.active.save.saved')} />
    );
  }
  if (saveState?.isSaving || isFetching) {
    return <IconText icon={CloudArrowDownIcon} text={t('assignments.active.save.saving')} />;
  }
  return (
    <Banner
      tone="warning"
      icon={CloudArrowDownIcon}
      title={t('assignments.active.save.failed')}
      message={
        saveState?.error instanceof DiskFullError
          ? getPhotoErrorMessage(saveState.error)
          : t('assignments.active.save.failedMessage')
      }
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}
