import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { TextBox, type TextBoxProps } from './text-box';

export interface InputProps
  extends
    FieldProps,
    Omit<TextBoxProps, 'variant' | 'isInvalid' | 'leadingIcon' | 'trailingButton'> {
  isPassword?: boolean;
}

export function Input({ label, helper, error, annotation, isPassword, ...props }: InputProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} helper={helper} error={error} annotation={annotation}>
      <TextBox
        aria-label={label}
        accessibilityHint={error ?? helper}
        isInvalid={Boolean(error)}
        {...(isPassword && {
          secureTextEntry: !isRevealed,
          autoCapitalize: 'none',
          autoCorrect: false,
          trailingButton: (
            <IconButton
              icon={isRevealed ? EyeSlashIcon : EyeIcon}
              label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
              color="textSecondary"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          ),
        })}
        {...props}
      />
    </Field>
  );
}
