import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/lib/theme';

import { PhotoImage } from './photo-image';

const TILE_SIZE = 72;
const REMOVE_MARK_SIZE = 22;

interface AddPhotoTileProps {
  label: string;
  /** Text under the icon, for a tile that `style` enlarges. */
  caption?: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function AddPhotoTile({ label, caption, onPress, style }: AddPhotoTileProps) {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.addTile, style ?? styles.tile]}
    >
      <CameraIcon size={28} color={colors.accent} />
      {caption ? (
        <Text variant="label" color="accent" isCentered maxFontSizeMultiplier={1.4}>
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

interface PhotoThumbnailProps {
  uri: string;
  /** From 1; it names the thumbnail's buttons. */
  number: number;
  onPress(): void;
  onRemove?(): void;
}

export function PhotoThumbnail({ uri, number, onPress, onRemove }: PhotoThumbnailProps) {
  const { t } = useTranslation();
  return (
    <View>
      <Touchable label={t('photos.view', { number })} onPress={() => onPress()}>
        <PhotoImage uri={uri} style={styles.tile} />
      </Touchable>
      {onRemove && (
        <Touchable
          label={t('photos.remove', { number })}
          onPress={() => onRemove()}
          style={styles.removeButton}
        >
          <View style={styles.removeMark}>
            <XIcon size={12} weight="bold" color={colors.onAccent} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.button },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radii.button,
    backgroundColor: colors.accentTint,
  },
  // It overhangs the corner, so that a tap in the middle of the thumbnail opens the viewer.
  removeButton: {
    position: 'absolute',
    top: -spacing.lg,
    right: -spacing.lg,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeMark: {
    width: REMOVE_MARK_SIZE,
    height: REMOVE_MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
});
