import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { AssignmentDetail } from '@/lib/api/generated';
import { listUnmarkedPhotoPaths } from '@/lib/assignments/corrections';
import { MAX_REPORT_PHOTOS } from '@/lib/assignments/report-rules';

import { PhotoGallery } from '../photo-gallery';
import { useDraftEditor } from '../use-draft-editor';
import { useReportPhotoUris } from './use-report-photo-uris';

/** The returned report's photos that the correction keeps. It renders nothing if there are none. */
export function ReusedPhotos({ assignment }: { assignment: AssignmentDetail }) {
  const { t } = useTranslation();
  const { draft, setReusedPhotoPaths } = useDraftEditor(assignment.id);
  const { reusedPhotoPaths: paths, photoNames } = draft;
  const uris = useReportPhotoUris(assignment, paths);
  const unmarkedPaths = listUnmarkedPhotoPaths(assignment);
  if (unmarkedPaths.length === 0) return null;
  const canRestore =
    paths.length < unmarkedPaths.length &&
    unmarkedPaths.length + photoNames.length <= MAX_REPORT_PHOTOS;

  return (
    <>
      <Divider />
      <Text variant="metadata" color="textSecondary">
        {t('workerCorrections.photos.kept', { count: paths.length })}
      </Text>
      <PhotoGallery
        uris={uris}
        firstNumber={photoNames.length + 1}
        onRemove={(removedIndex) =>
          setReusedPhotoPaths(paths.filter((_, index) => index !== removedIndex))
        }
      />
      {canRestore && (
        <Button
          isCompact
          variant="secondary"
          label={t('workerCorrections.photos.restore')}
          onPress={() => setReusedPhotoPaths(unmarkedPaths)}
        />
      )}
    </>
  );
}
