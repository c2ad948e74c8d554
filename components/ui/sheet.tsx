import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useKeyboardDidShow } from '@/hooks/use-keyboard-did-show';
import { BAR_FONT_SCALE, colors, radii, readableColumn, spacing } from '@/lib/theme';

import { IconButton } from './icon-button';
import { ModalLayer } from './modal-layer';
import { Text } from './text';

const ENTRANCE_DURATION_MS = 220;
const DISMISS_DRAG_DISTANCE = 80;
const FIELD_LABEL_CLEARANCE = 40;

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
}

/** The keyboard shortens the sheet, and iOS does not scroll to an input that this hides. */
function SheetContent({ children }: { children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useKeyboardDidShow(() => {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - FIELD_LABEL_CLEARANCE) }),
    );
  });

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

function SheetPanel({ title, onClose, children, footer }: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onChange(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.container, { paddingTop: top + spacing.xxl }]}
    >
      {/* SlideInDown would end at the first layout's position, though the content resizes later. */}
      <Animated.View entering={FadeInDown.duration(ENTRANCE_DURATION_MS)} style={styles.frame}>
        <Animated.View style={[styles.panel, { paddingBottom: bottom + spacing.lg }, dragStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.titleRow}>
                <Text
                  role="heading"
                  variant="sectionTitle"
                  maxFontSizeMultiplier={BAR_FONT_SCALE}
                  style={styles.title}
                >
                  {title}
                </Text>
                <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <SheetContent>{children}</SheetContent>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

export function Sheet({ isOpen, ...props }: SheetProps) {
  return (
    <ModalLayer isOpen={isOpen} onClose={props.onClose}>
      <SheetPanel {...props} />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  frame: { ...readableColumn, flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
});
