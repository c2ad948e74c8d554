import { StyleSheet } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';
import { colors, radii, sizes, spacing } from '@/lib/theme';

import type { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Column } from './layout';
import { SelectionMark } from './selection-mark';
import { Text } from './text';
import { Touchable } from './touchable';

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  description?: string;
  icon?: Icon;
  isChecked: boolean;
  onPress: () => void;
}

export function OptionRow({ role, label, description, icon, isChecked, onPress }: OptionRowProps) {
  const checkedState = role === 'radio' ? 'current' : 'checked';

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      onPress={handlePress}
      style={[styles.row, isChecked && styles.checked]}
    >
      {icon && <IconTile icon={icon} />}
      <Column gap="xs" isFlexible>
        <Text variant="label">{label}</Text>
        {description ? (
          <Text variant="metadata" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Column>
      <SelectionMark state={isChecked ? checkedState : 'empty'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.accent },
});
