import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TaskCard } from '@/components/tasks/task-card';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { useDevice } from '@/lib/device/context';
import type { QueuedReport } from '@/lib/offline-queue/records';

import { PhotoGallery } from '../photo-gallery';
import { RefusedReportActions } from '../refused-report-actions';
import { SendStatus } from '../send-status';

export function QueuedReportCard({ report }: { report: QueuedReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photoFiles } = useDevice();
  const statusLabel = t(report.refusal ? 'assignments.queue.refused' : 'assignments.queue.waiting');

  // The buttons are siblings of the pressable part, because a screen reader cannot reach inside it.
  return (
    <Card>
      <TaskCard
        task={report.assignment}
        badge={<Badge label={statusLabel} tone={report.refusal ? 'danger' : 'warning'} />}
        statusLabel={statusLabel}
        onPress={() =>
          navigation.navigate('AssignmentDetail', { assignmentId: report.assignment.id })
        }
        style={styles.summary}
      />
      <SendStatus report={report} />
      {report.refusal && (
        <>
          <PhotoGallery uris={report.photos.map(({ name }) => photoFiles.getPhotoUri(name))} />
          <RefusedReportActions report={report} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { padding: 0, borderWidth: 0 },
});
