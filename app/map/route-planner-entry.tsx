import { useNavigation } from '@react-navigation/native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { PersonSimpleWalkIcon } from 'phosphor-react-native/src/icons/PersonSimpleWalk';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, floatingShadow, radii, spacing } from '@/lib/theme';

// The entry covers part of the map.
const MAX_FONT_SCALE = 1.3;

export function RoutePlannerEntry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      label={t('routePlanning.title')}
      accessibilityHint={t('routePlanning.entryHint')}
      onPress={() => navigation.navigate('RoutePlanner')}
      style={styles.entry}
    >
      <IconTile icon={PersonSimpleWalkIcon} size={40} isOnTint />
      <View style={styles.text}>
        <Text variant="cardTitle" color="onAccent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('routePlanning.title')}
        </Text>
        <Text variant="metadata" color="onAccent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('routePlanning.entryHint')}
        </Text>
      </View>
      <CaretRightIcon size={18} weight="bold" color={colors.onAccent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
    ...floatingShadow,
  },
  text: { flex: 1 },
});
