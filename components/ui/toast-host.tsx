import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, floatingShadow, radii, readableColumn, spacing } from '@/lib/theme';
import { hideToast, useToastStore } from '@/lib/toast-store';

import { TONE_ICONS } from './banner';
import { IconTile } from './icon-tile';
import { PhraseText } from './phrase-text';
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

  const swipeUp = Gesture.Pan()
    .withTestId('toast-swipe')
    .activeOffsetY(-spacing.sm)
    .runOnJS(true)
    .onStart(hideToast);

  return (
    <View style={[styles.container, { top: top + spacing.sm }]}>
      <Animated.View key={message} entering={FadeInUp.duration(180)} style={readableColumn}>
        <GestureDetector gesture={swipeUp}>
          <View collapsable={false}>
            <Touchable label={message} onPress={handlePress} style={styles.toast}>
              <IconTile icon={TONE_ICONS[tone]} tone={tone} />
              <View style={styles.message}>
                <PhraseText isInsideControl variant="label">
                  {message}
                </PhraseText>
              </View>
              {onPress && <CaretRightIcon size={16} color={colors.inactiveIcon} />}
            </Touchable>
          </View>
        </GestureDetector>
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
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    ...floatingShadow,
  },
  message: { flex: 1 },
});
