import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/lib/theme';

import { Text } from './text';

interface StackProps {
  children: ReactNode;
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Column({ gap = 'md', isFlexible, style, children }: StackProps) {
  return (
    <View style={[{ gap: spacing[gap] }, isFlexible && styles.flexible, style]}>{children}</View>
  );
}

export function Row({
  gap = 'sm',
  isFlexible,
  isSpread,
  isWrapping,
  style,
  children,
}: StackProps & { isSpread?: boolean; isWrapping?: boolean }) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: spacing[gap] },
        isFlexible && styles.flexible,
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
    >
      {children}
    </View>
  );
}

export function Section({
  title,
  trailing,
  children,
}: {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Column>
      <Row>
        <Text role="heading" variant="sectionTitle" style={styles.flexible}>
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', rowGap: spacing.xs },
  flexible: { flex: 1 },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
