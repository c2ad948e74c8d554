import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/photos/photo-image';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Touchable } from '@/components/ui/touchable';
import type { Report, ReportPhoto } from '@/lib/api/generated';
import { radii, spacing } from '@/lib/theme';

type PhotoSize = 'small' | 'medium' | 'large';

/** Photos stay as large as they can while a routine report fits on one screen. */
function getColumnCount(photoCount: number, size: PhotoSize): number {
  if (size === 'small') return 3;
  if (size === 'large') return photoCount <= 2 ? 1 : 2;
  return photoCount <= 2 ? photoCount : 3;
}

interface ReportPhotosProps {
  report: Report;
  /** The photos that it lacks are labelled as new. */
  previousReport?: Report;
  size: PhotoSize;
}

export function ReportPhotos({ report, previousReport, size }: ReportPhotosProps) {
  const { photos } = report;
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  // Each refetch signs new URLs, which would download the photos again. The first URLs, which
  // are the preloaded ones, are kept until one fails.
  const [initialPhotos, setInitialPhotos] = useState<ReportPhoto[] | null>(photos);
  const uris = (initialPhotos ?? photos).map((photo) => photo.url);
  const columnCount = getColumnCount(uris.length, size);
  const badgeLabels = photos.map(({ path }) => {
    if (report.correction_request?.photo_paths.includes(path))
      return t('correctionReview.revision.markedPhoto');
    const isNew = previousReport && !previousReport.photo_paths.includes(path);
    return isNew ? t('correctionReview.revision.newPhoto') : undefined;
  });

  if (uris.length === 0) {
    return <Banner tone="neutral" icon={ImagesIcon} title={t('reviews.report.noPhotos')} />;
  }

  return (
    <View style={styles.grid}>
      {uris.map((uri, index) => (
        <Touchable
          key={index}
          label={t('reviews.report.openPhoto', { number: index + 1, total: uris.length })}
          accessibilityHint={badgeLabels[index]}
          onPress={() => setOpenIndex(index)}
          style={[styles.cell, { width: `${100 / columnCount}%` }]}
        >
          <PhotoImage uri={uri} onError={() => setInitialPhotos(null)} style={styles.photo} />
          {badgeLabels[index] && (
            <View style={styles.badge}>
              <Badge label={badgeLabels[index]} tone="info" />
            </View>
          )}
        </Touchable>
      ))}
      <PhotoViewer uris={uris} index={openIndex} onClose={() => setOpenIndex(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
  photo: { aspectRatio: 1, borderRadius: radii.button },
});
