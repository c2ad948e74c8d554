import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/lib/theme';

import { type MarkState, SelectionMark } from './selection-mark';

interface TimelineItemProps {
  state: MarkState;
  isLast: boolean;
  children: ReactNode;
}

/** One entry of a timeline. Stack the entries in a parent without a gap. */
export function TimelineItem({ state, isLast, children }: TimelineItemProps) {
  return (
    <View style={styles.item}>
      <View style={styles.rail}>
        <SelectionMark state={state} />
        {!isLast && (
          <View style={[styles.connector, state === 'checked' && styles.doneConnector]} />
        )}
      </View>
      <View style={[styles.content, !isLast && styles.spacedContent]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  doneConnector: { backgroundColor: colors.accent },
  content: { flex: 1, paddingTop: 2, gap: spacing.xs },
  spacedContent: { paddingBottom: spacing.xl },
});
