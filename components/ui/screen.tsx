import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, readableColumn, spacing } from '@/lib/theme';

import { PullToRefresh } from './pull-to-refresh';

/** The background of every screen. Its children are a header and a ScrollBody or a list. */
export function Screen({ children }: { children: ReactNode }) {
  return <View style={styles.screen}>{children}</View>;
}

interface ScrollBodyProps {
  children: ReactNode;
  /** A Footer. It stays pinned at the bottom, and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Uses a tablet's whole width. */
  isFullWidth?: boolean;
}

export function ScrollBody({ children, footer, onRefresh, isFullWidth }: ScrollBodyProps) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={styles.scrollContent}
      >
        <View
          style={[
            styles.content,
            !isFullWidth && readableColumn,
            !footer && { paddingBottom: bottom + spacing.lg },
          ]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.xxl },
});
