import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInput } from 'react-native';

import { colors } from '@/lib/theme';

import { IconButton } from './icon-button';
import { TextBox } from './text-box';

const ANDROID_FOCUS_DELAY_MS = 250;

interface SearchInputProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
  autoFocus?: boolean;
}

export function SearchInput({ label, autoFocus, ...props }: SearchInputProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  // Android shows no keyboard for an input that is focused before its modal's window is.
  const isFocusDelayed = autoFocus && Platform.OS === 'android';

  useEffect(() => {
    if (!isFocusDelayed) return;
    const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocusDelayed]);

  return (
    <TextBox
      {...props}
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDelayed}
      variant="recessed"
      role="searchbox"
      aria-label={label}
      placeholder={label}
      returnKeyType="search"
      autoCapitalize="none"
      leadingIcon={<MagnifyingGlassIcon size={20} color={colors.placeholder} />}
      trailingButton={
        props.value !== '' && (
          <IconButton
            icon={XCircleIcon}
            label={t('common.clear')}
            color="placeholder"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
