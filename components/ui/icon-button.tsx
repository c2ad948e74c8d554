import { StyleSheet } from 'react-native';

import { type ColorName, colors, floatingShadow, radii, sizes } from '@/lib/theme';

import type { Icon } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: Icon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFloating?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  color = 'text',
  isFloating,
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, isFloating && styles.floating]}
    >
      <ButtonIcon size={24} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.full,
    backgroundColor: colors.card,
    ...floatingShadow,
  },
});
