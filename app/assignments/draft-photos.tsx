import { useTranslation } from 'react-i18next';

import { PhotoPicker } from '@/components/photos/photo-picker';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { AssignmentDetail } from '@/lib/api/generated';
import { countDraftPhotos, MAX_REPORT_PHOTOS } from '@/lib/assignments/report-rules';

import { ReusedPhotos } from './correction/reused-photos';
import { CountBadge } from './count-badge';
import { useDraftEditor } from './use-draft-editor';

export function DraftPhotos({ assignment }: { assignment: AssignmentDetail }) {
  const { t } = useTranslation();
  const { draft, pickerId, addPhoto, removePhoto } = useDraftEditor(assignment.id);
  const limits = { count: assignment.min_photos, max: MAX_REPORT_PHOTOS };
  return (
    <Section
      title={t('assignments.report.photos')}
      trailing={
        <CountBadge count={countDraftPhotos(draft)} requiredCount={assignment.min_photos} />
      }
    >
      <Card>
        <Text variant="metadata" color="textSecondary">
          {assignment.min_photos > 0
            ? t('assignments.report.photosHelp', limits)
            : t('assignments.report.photosOptional', limits)}
        </Text>
        <PhotoPicker
          pickerId={pickerId}
          photoNames={draft.photoNames}
          maxCount={MAX_REPORT_PHOTOS - draft.reusedPhotoPaths.length}
          onAdd={addPhoto}
          onRemove={removePhoto}
        />
        <ReusedPhotos assignment={assignment} />
      </Card>
    </Section>
  );
}
