import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/lib/theme';

import { Text } from './text';

/** A label and its value, as a row of a DividedCard. */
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
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="label" color={color} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.md },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
