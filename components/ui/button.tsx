import { Button as KittenButton } from '@ui-kitten/components';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, MAX_FONT_SCALE, sizes, spacing } from '@/lib/theme';
import { buttonColors } from '@/lib/theme/eva';

import type { Icon } from './icon';
import { Text } from './text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof buttonColors;
  icon?: Icon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  /** Replaces `label` as the accessible name where several buttons share one label. */
  accessibleName?: string;
  /** Limits the label's growth in a bar that has no room for it. */
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    variant = 'primary',
    icon: LeadingIcon,
    isCompact,
    isDisabled,
    isPending,
  } = props;
  const labelColor = buttonColors[variant].label;
  return (
    <KittenButton
      status={variant}
      // TouchableOpacity, which UI Kitten renders, drops the newer `role` prop.
      accessibilityRole="button"
      aria-label={props.accessibleName ?? label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[isCompact && styles.compact, isPending && styles.pending, props.style]}
    >
      {() => (
        <View style={styles.content}>
          {isPending ? (
            <ActivityIndicator aria-hidden color={colors[labelColor]} />
          ) : (
            LeadingIcon && <LeadingIcon size={20} color={colors[labelColor]} />
          )}
          <Text
            variant={isCompact ? 'label' : 'control'}
            color={labelColor}
            isCentered
            maxFontSizeMultiplier={props.maxFontSizeMultiplier ?? MAX_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      )}
    </KittenButton>
  );
}

const styles = StyleSheet.create({
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  pending: { opacity: 1 },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  label: { flexShrink: 1 },
});
