import { useIsMutating } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Spinner from 'react-native-loading-spinner-overlay';

import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useModalQueue } from '@/hooks/use-modal-queue';
import { colors, radii, spacing } from '@/lib/theme';

import { Text } from './text';

const SLOW_REQUEST_THRESHOLD_MS = 1500;

/** Covers the app while a mutation is slow, unless it has `meta.showsOwnProgress`. */
export function SlowRequestOverlay() {
  const { t } = useTranslation();
  const isMutating = useIsMutating({ predicate: ({ meta }) => !meta?.showsOwnProgress }) > 0;
  const isSlow = useDebouncedValue(isMutating, SLOW_REQUEST_THRESHOLD_MS) && isMutating;
  if (!useModalQueue(isSlow)) return null;
  return (
    <Spinner visible overlayColor={colors.backdrop}>
      <View style={styles.container}>
        <View accessible role="alert" style={styles.card}>
          <ActivityIndicator size="large" color={colors.accent} />
          <Text variant="label">{t('common.waiting')}</Text>
        </View>
      </View>
    </Spinner>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    padding: spacing.xxl,
    gap: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
});
