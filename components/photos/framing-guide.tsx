import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/lib/theme';

export interface FramingGuideProps {
  /** Width over height of the subject. */
  aspectRatio: number;
  hint: string;
}

/** An outline over the camera preview, with the area around it dimmed. */
export function FramingGuide({ aspectRatio, hint }: FramingGuideProps) {
  return (
    <View style={styles.overlay}>
      <View style={[styles.outline, { aspectRatio }]} />
      <Text
        variant="label"
        color="onAccent"
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.hint}
      >
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'none',
  },
  // Out of the flow, so that the outline is at the centre of the photo.
  hint: { position: 'absolute', left: spacing.xl, right: spacing.xl, bottom: spacing.lg },
  outline: {
    width: '100%',
    maxWidth: 480,
    borderWidth: 3,
    borderColor: colors.onAccent,
    borderRadius: radii.card,
    // The spread reaches every edge of the preview, which clips it.
    boxShadow: `0 0 0 1000px ${colors.backdrop}`,
  },
});
