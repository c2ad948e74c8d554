import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/lib/theme';

import { ORIGIN_ICONS, type OriginKind } from './origin';

export const MARK_SIZE = 30;

export function StopMark({ label }: { label: string }) {
  return (
    <View style={[styles.mark, styles.stop]}>
      <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.2} style={styles.number}>
        {label}
      </Text>
    </View>
  );
}

export function OriginMark({ kind }: { kind: OriginKind }) {
  const OriginIcon = ORIGIN_ICONS[kind];
  return (
    <View style={[styles.mark, styles.origin]}>
      <OriginIcon size={14} weight="fill" color={colors.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    minWidth: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.card,
  },
  stop: { paddingHorizontal: spacing.xs, backgroundColor: colors.accent },
  origin: { backgroundColor: colors.text },
  number: { fontWeight: '700' },
});
