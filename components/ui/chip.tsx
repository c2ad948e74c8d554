import { XIcon } from 'phosphor-react-native/src/icons/X';
import { StyleSheet, View } from 'react-native';

import { colors, floatingShadow, radii, sizes, spacing } from '@/lib/theme';

import type { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibleName?: string;
  icon?: Icon;
  isSelected?: boolean;
  isRemovable?: boolean;
  isFloating?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibleName,
  icon: ChipIcon,
  isSelected,
  isRemovable,
  isFloating,
}: ChipProps) {
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      label={accessibleName ?? label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}>
        {ChipIcon && <ChipIcon size={16} color={colors[color]} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {isRemovable && <XIcon size={14} weight="bold" color={colors[color]} />}
      </View>
    </Touchable>
  );
}

/** Lays chips out in wrapping rows. Their touch targets supply the vertical gap. */
export function ChipGroup({ children }: { children: React.ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm - 1,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  floating: { borderColor: colors.card, ...floatingShadow },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
