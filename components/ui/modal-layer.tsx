import { createContext, type ReactNode, use } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useModalQueue } from '@/hooks/use-modal-queue';
import { colors } from '@/lib/theme';

const IsInsideModalContext = createContext(false);

interface ModalLayerProps {
  isOpen: boolean;
  /** Called for Android's back button and a tap on the backdrop. */
  onClose: () => void;
  children: ReactNode;
}

/** The one native modal under sheets, dialogs and full-screen viewers. */
export function ModalLayer({ isOpen, onClose, children }: ModalLayerProps) {
  // A modal inside another is presented by it, which iOS allows.
  const isNested = use(IsInsideModalContext);
  const isFirstInQueue = useModalQueue(isOpen && !isNested);
  if (!(isNested ? isOpen : isFirstInQueue)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
        <View onAccessibilityEscape={onClose} style={styles.content}>
          <IsInsideModalContext value>{children}</IsInsideModalContext>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  content: { flex: 1, pointerEvents: 'box-none' },
});
