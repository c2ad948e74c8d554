import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import {
  colors,
  FONT_FAMILY,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from '@/lib/theme';

// `maxLength` breaks Japanese composition, so limits are checked on submit instead.
export interface TextBoxProps extends Omit<TextInputProps, 'maxLength' | 'style' | 'editable'> {
  variant?: 'outlined' | 'recessed';
  isInvalid?: boolean;
  isDisabled?: boolean;
  leadingIcon?: ReactNode;
  trailingButton?: ReactNode;
  ref?: Ref<TextInput>;
}

/**
 * The box of an Input or a SearchInput. UI Kitten's input is not used: its container is one
 * accessibility element, which hides the value and the editing actions from VoiceOver.
 */
export function TextBox({
  variant = 'outlined',
  isInvalid,
  isDisabled,
  leadingIcon,
  trailingButton,
  ...props
}: TextBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <TextInput
        editable={!isDisabled}
        aria-disabled={isDisabled}
        placeholderTextColor={colors.placeholder}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          styles.input,
          styles[variant],
          props.multiline && styles.multiline,
          !!leadingIcon && styles.withLeadingIcon,
          !!trailingButton && styles.withTrailingButton,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
          isDisabled && styles.disabled,
        ]}
      />
      {leadingIcon && <View style={[styles.accessory, styles.leading]}>{leadingIcon}</View>}
      {trailingButton && <View style={[styles.accessory, styles.trailing]}>{trailingButton}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    color: colors.text,
    fontFamily: FONT_FAMILY,
    fontSize: typography.control.fontSize,
    fontWeight: typography.body.fontWeight,
  },
  outlined: {
    minHeight: sizes.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  recessed: {
    minHeight: sizes.touchTarget,
    borderColor: colors.recessed,
    backgroundColor: colors.recessed,
  },
  multiline: {
    minHeight: 2 * sizes.control,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  withLeadingIcon: { paddingLeft: spacing.xxxl + spacing.sm },
  withTrailingButton: { paddingRight: sizes.touchTarget },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  disabled: {
    borderColor: colors.border,
    backgroundColor: colors.recessed,
    color: colors.textSecondary,
  },
  accessory: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  leading: { left: spacing.md, pointerEvents: 'none' },
  trailing: { right: 0 },
});
