import { BackpackIcon } from 'phosphor-react-native/src/icons/Backpack';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/lib/theme';

/** `items` is undefined in a map result and in a record that an older app version stored. */
export function RequiredEquipment({ items }: { items: string[] | undefined }) {
  const { t } = useTranslation();
  if (!items?.length) return null;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={BackpackIcon} />
        <Text role="heading" variant="cardTitle">
          {t('taskFacts.equipment')}
        </Text>
      </Row>
      <View style={styles.items}>
        {items.map((item, index) => (
          <View key={index} style={styles.item}>
            <Text variant="label">{item}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  item: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.recessed,
  },
});
