import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, readableColumn, spacing } from '@/lib/theme';

import { CenteredText } from './centered-text';

interface FooterProps {
  /** Why the action is disabled, or what it will do. */
  hint?: string;
  /** Why the action failed. It replaces the hint. */
  error?: string;
  children: ReactNode;
}

export function Footer({ hint, error, children }: FooterProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: bottom + spacing.lg }]}>
      <View style={styles.content}>
        {error ? (
          <CenteredText role="alert" variant="metadata" color="danger">
            {error}
          </CenteredText>
        ) : null}
        {hint && !error ? (
          <CenteredText aria-live="polite" variant="metadata" color="textSecondary">
            {hint}
          </CenteredText>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { ...readableColumn, paddingHorizontal: spacing.lg, gap: spacing.sm },
});
