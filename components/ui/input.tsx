import { Input as KittenInput } from '@ui-kitten/components';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { MAX_FONT_SCALE, sizes, spacing } from '@/lib/theme';

import { Field, type FieldProps } from './field';
import { IconButton } from './icon-button';

export type InputHandle = KittenInput;

// `maxLength` breaks Japanese composition, so limits are checked on submit instead.
export interface InputProps
  extends FieldProps, Omit<TextInputProps, 'maxLength' | 'style' | 'editable'> {
  isPassword?: boolean;
  isDisabled?: boolean;
  ref?: Ref<InputHandle>;
}

export function Input({
  label,
  helper,
  error,
  annotation,
  isPassword,
  isDisabled,
  ...props
}: InputProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} helper={helper} error={error} annotation={annotation}>
      <View>
        <KittenInput
          aria-label={label}
          accessibilityHint={error ?? helper}
          status={error ? 'danger' : 'basic'}
          disabled={isDisabled}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...props}
          textStyle={[
            styles.text,
            props.multiline && styles.multiline,
            isPassword && styles.password,
          ]}
        />
        {/* Outside UI Kitten's input, whose touchable container hides its children from VoiceOver. */}
        {isPassword && (
          <View style={styles.accessory}>
            <IconButton
              icon={isRevealed ? EyeSlashIcon : EyeIcon}
              label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
              color="textSecondary"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: sizes.touchTarget, minWidth: 0 },
  multiline: {
    minHeight: 96,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  password: { marginRight: spacing.xxxl },
  accessory: { position: 'absolute', top: 0, bottom: 0, right: 0, justifyContent: 'center' },
});
