import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, floatingShadow, radii, sizes, spacing } from '@/lib/theme';

interface FloatingButtonProps {
  icon: Icon;
  label: string;
  onPress: () => void;
  accessibleName?: string;
  isDark?: boolean;
  isPending?: boolean;
}

export function FloatingButton({
  icon: ButtonIcon,
  label,
  onPress,
  accessibleName,
  isDark,
  isPending,
}: FloatingButtonProps) {
  const color = isDark ? 'card' : 'accent';
  return (
    <Touchable
      label={accessibleName ?? label}
      aria-busy={isPending}
      onPress={() => onPress()}
      style={[styles.button, isDark && styles.dark]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <ButtonIcon size={18} weight="bold" color={colors[color]} />
      )}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.card,
    ...floatingShadow,
  },
  dark: { backgroundColor: colors.text },
  label: { flexShrink: 1, fontWeight: '600' },
});
