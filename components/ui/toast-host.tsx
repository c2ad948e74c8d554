import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, floatingShadow, radii, readableColumn, spacing } from '@/lib/theme';
import { hideToast, useToastStore } from '@/lib/toast-store';

import { TONE_ICONS } from './banner';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { Touchable } from './touchable';

const TOAST_DURATION_MS = 3000;
const ACTIONABLE_TOAST_DURATION_MS = 6000;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.onPress ? ACTIONABLE_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone = 'success', onPress } = toast;

  function handlePress() {
    hideToast();
    onPress?.();
  }

  return (
    <View style={[styles.container, { top: top + spacing.sm }]}>
      <Animated.View key={message} entering={FadeInUp.duration(180)} style={readableColumn}>
        <Touchable label={message} onPress={handlePress} style={styles.toast}>
          <IconTile icon={TONE_ICONS[tone]} tone={tone} />
          <Text variant="label" style={styles.message}>
            {message}
          </Text>
        </Touchable>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...floatingShadow,
  },
  message: { flex: 1 },
});
