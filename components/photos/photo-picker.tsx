import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useDevice } from '@/lib/device/context';
import { spacing } from '@/lib/theme';

import { PhotoCapture } from './photo-capture';
import { AddPhotoTile, PhotoThumbnail } from './photo-tiles';
import { PhotoViewer } from './photo-viewer';
import type { PhotoImportOptions } from './use-photo-import';

interface PhotoPickerProps extends Pick<PhotoImportOptions, 'pickerId' | 'lifetime'> {
  photoNames: string[];
  /** The limit for `photoNames`. */
  maxCount: number;
  onAdd(photoName: string): void;
  /** The caller deletes the file. */
  onRemove(photoName: string): void;
}

export function PhotoPicker({
  photoNames,
  maxCount,
  onAdd,
  onRemove,
  ...importOptions
}: PhotoPickerProps) {
  const { t } = useTranslation();
  const { photoFiles } = useDevice();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const remainingCount = maxCount - photoNames.length;
  const missingIndex = photoNames.findIndex((name) => photoFiles.getPhotoSize(name) === null);

  return (
    <Column gap="sm">
      <View style={styles.tiles}>
        {photoNames.map((name, index) => (
          <PhotoThumbnail
            key={name}
            uri={photoFiles.getPhotoUri(name)}
            number={index + 1}
            onPress={() => setViewerIndex(index)}
            onRemove={() => onRemove(name)}
          />
        ))}
        {remainingCount > 0 && (
          <AddPhotoTile label={t('photos.add')} onPress={() => setIsCameraOpen(true)} />
        )}
      </View>
      {missingIndex >= 0 && (
        <Text role="alert" variant="metadata" color="danger">
          {t('photos.missing', { number: missingIndex + 1 })}
        </Text>
      )}
      <PhotoCapture
        {...importOptions}
        isOpen={isCameraOpen}
        maxCount={remainingCount}
        onPhoto={onAdd}
        onClose={() => setIsCameraOpen(false)}
      />
      <PhotoViewer
        uris={photoNames.map((name) => photoFiles.getPhotoUri(name))}
        index={viewerIndex}
        onClose={() => setViewerIndex(null)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
});
