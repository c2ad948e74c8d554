import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';

import { Text } from './text';

export interface FieldProps {
  label: string;
  helper?: string;
  error?: string;
  /** Shown at the end of the label's line, such as a character count. */
  annotation?: string;
}

/** A label above a control, and its helper or error below. */
export function Field({
  label,
  helper,
  error,
  annotation,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label">{label}</Text>
        {annotation ? (
          <Text variant="metadata" color="textSecondary">
            {annotation}
          </Text>
        ) : null}
      </View>
      {children}
      {error ? (
        <Text role="alert" variant="metadata" color="danger">
          {error}
        </Text>
      ) : null}
      {helper && !error ? (
        <Text variant="metadata" color="textSecondary">
          {helper}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
