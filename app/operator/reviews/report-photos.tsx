import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/photos/photo-image';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Banner } from '@/components/ui/banner';
import { Touchable } from '@/components/ui/touchable';
import type { ReportPhoto } from '@/lib/api/generated';
import { radii, spacing } from '@/lib/theme';

/** Photos stay as large as they can while a routine report fits on one screen. */
function getColumnCount(photoCount: number, isLarge: boolean): number {
  if (isLarge) return photoCount <= 2 ? 1 : 2;
  return photoCount <= 2 ? photoCount : 3;
}

export function ReportPhotos({ photos, isLarge }: { photos: ReportPhoto[]; isLarge: boolean }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  // Each refetch signs new URLs, which would download the photos again. The first URLs, which
  // are the preloaded ones, are kept until one fails.
  const [initialPhotos, setInitialPhotos] = useState<ReportPhoto[] | null>(photos);
  const uris = (initialPhotos ?? photos).map((photo) => photo.url);
  const columnCount = getColumnCount(uris.length, isLarge);

  if (uris.length === 0) {
    return <Banner tone="neutral" icon={ImagesIcon} title={t('reviews.report.noPhotos')} />;
  }

  return (
    <View style={styles.grid}>
      {uris.map((uri, index) => (
        <Touchable
          key={index}
          label={t('reviews.report.openPhoto', { number: index + 1, total: uris.length })}
          onPress={() => setOpenIndex(index)}
          style={[styles.cell, { width: `${100 / columnCount}%` }]}
        >
          <PhotoImage uri={uri} onError={() => setInitialPhotos(null)} style={styles.photo} />
        </Touchable>
      ))}
      <PhotoViewer uris={uris} index={openIndex} onClose={() => setOpenIndex(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  photo: { aspectRatio: 1, borderRadius: radii.button },
});
