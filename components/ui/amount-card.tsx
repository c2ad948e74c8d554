import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatYen } from '@/lib/format/numbers';
import { colors, radii, spacing } from '@/lib/theme';

import { Text } from './text';

/** `children` are the secondary lines, in the `onAccent` colour. */
export function AmountCard({
  label,
  amountYen,
  children,
}: {
  label: string;
  amountYen: number;
  children?: ReactNode;
}) {
  const amount = formatYen(amountYen);
  return (
    <View style={styles.card}>
      <View accessible role="group" aria-label={`${label} ${amount}`} style={styles.amount}>
        <Text variant="label" color="onAccent">
          {label}
        </Text>
        <Text variant="amount" color="onAccent">
          {amount}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.xl,
    gap: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
  amount: { gap: spacing.xs },
});
