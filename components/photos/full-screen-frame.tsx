import { StatusBar } from 'expo-status-bar';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { BAR_FONT_SCALE, colors, sizes, spacing } from '@/lib/theme';

interface FullScreenFrameProps {
  title: string;
  action?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** The dark background and title bar of the camera and the viewer. */
export function FullScreenFrame({ title, action, onClose, children }: FullScreenFrameProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: top, paddingBottom: bottom }]}>
      <StatusBar style="light" />
      <View style={styles.bar}>
        <IconButton icon={XIcon} label={t('common.close')} color="onAccent" onPress={onClose} />
        <Text
          role="heading"
          aria-live="polite"
          variant="cardTitle"
          color="onAccent"
          isCentered
          maxFontSizeMultiplier={BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.text },
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  title: { flex: 1 },
  action: { width: sizes.touchTarget },
});
