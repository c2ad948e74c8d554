import { Children, Fragment, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/lib/theme';

import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps) {
  return <View style={[styles.card, style]}>{children}</View>;
}

export function PressableCard({
  label,
  onPress,
  children,
  style,
}: CardProps & { label: string; onPress: () => void }) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

/** A card of rows with a divider between each two. Rows bring their own vertical padding. */
export function DividedCard({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.card, styles.divided]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  divided: { paddingVertical: spacing.xs, gap: 0 },
  divider: { height: 1, backgroundColor: colors.border },
});
