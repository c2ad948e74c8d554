import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, readableColumn, spacing } from '@/lib/theme';

const SHUTTER_SIZE = 76;

interface CameraControlsProps {
  isReady: boolean;
  isImporting: boolean;
  onShutter(): void;
  onOpenGallery(): void;
  /** Shows Done. */
  onDone?(): void;
}

export function CameraControls({
  isReady,
  isImporting,
  onShutter,
  onOpenGallery,
  onDone,
}: CameraControlsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <View style={styles.side}>
        <IconButton
          icon={ImagesIcon}
          label={t('photos.camera.gallery')}
          isFloating
          isDisabled={isImporting}
          onPress={onOpenGallery}
        />
      </View>
      <Touchable
        label={t('photos.camera.shutter')}
        disabled={!isReady || isImporting}
        onPress={() => onShutter()}
        style={styles.shutterRing}
      >
        <View style={styles.shutter}>
          {isImporting && <ActivityIndicator color={colors.accent} />}
        </View>
      </Touchable>
      <View style={styles.side}>
        {onDone && <Button label={t('common.done')} isCompact onPress={onDone} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...readableColumn,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xl,
  },
  side: { flex: 1, alignItems: 'center' },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.onAccent,
    borderRadius: radii.full,
  },
  shutter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.onAccent,
  },
});
