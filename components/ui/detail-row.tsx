import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/lib/theme';

import { Text } from './text';

/** A label and its value, as a row of a DividedCard. A long value moves below the label. */
export function DetailRow({
  label,
  value,
  color,
}: {
  label: string;
  value: string;
  color?: ColorName;
}) {
  return (
    <View accessible style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="label" color={color}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
  },
});
