import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { opacities } from '@/lib/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'role'> {
  /** The accessible name. */
  label: string;
  role?: Role;
  style?: StyleProp<ViewStyle>;
}

/** A pressable area that always has a role, a name and press feedback. */
export function Touchable({ label, role = 'button', style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: opacities.disabled },
});
