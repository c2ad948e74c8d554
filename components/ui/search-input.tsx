import { Input as KittenInput } from '@ui-kitten/components';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_FONT_SCALE, sizes, spacing } from '@/lib/theme';

import { IconButton } from './icon-button';

interface SearchInputProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
  autoFocus?: boolean;
}

export function SearchInput({ label, ...props }: SearchInputProps) {
  const { t } = useTranslation();
  return (
    <View>
      <KittenInput
        {...props}
        status="search"
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCapitalize="none"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        accessoryLeft={() => <MagnifyingGlassIcon size={20} color={colors.placeholder} />}
        textStyle={styles.text}
      />
      {props.value !== '' && (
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
  text: { minHeight: sizes.touchTarget, minWidth: 0, marginLeft: spacing.sm, marginRight: spacing.xxxl },
  accessory: { position: 'absolute', top: 0, bottom: 0, right: 0, justifyContent: 'center' },
});
