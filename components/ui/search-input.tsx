import { Input as KittenInput } from '@ui-kitten/components';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { colors, MAX_FONT_SCALE, sizes, spacing } from '@/lib/theme';

import { IconButton } from './icon-button';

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
  const inputRef = useRef<KittenInput>(null);
  // Android shows no keyboard for an input that is focused before its modal's window is.
  const isFocusDelayed = autoFocus && Platform.OS === 'android';

  useEffect(() => {
    if (!isFocusDelayed) return;
    const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocusDelayed]);

  const hasText = props.value !== '';
  return (
    <View>
      <KittenInput
        {...props}
        ref={inputRef}
        autoFocus={autoFocus && !isFocusDelayed}
        status="search"
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCapitalize="none"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        accessoryLeft={() => <MagnifyingGlassIcon size={20} color={colors.placeholder} />}
        textStyle={[styles.text, hasText && styles.clearableText]}
      />
      {hasText && (
        <View style={styles.accessory}>
          <IconButton
            icon={XCircleIcon}
            label={t('common.clear')}
            color="placeholder"
            onPress={() => props.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: sizes.touchTarget, minWidth: 0, marginLeft: spacing.sm },
  clearableText: { marginRight: spacing.xxxl },
  accessory: { position: 'absolute', top: 0, bottom: 0, right: 0, justifyContent: 'center' },
});
