import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colors, radii, spacing } from '@/lib/theme';

import { Button } from './button';
import { CenteredText } from './centered-text';
import { Column } from './layout';
import { ModalLayer } from './modal-layer';

const ENTRANCE_DURATION_MS = 150;

interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function Dialog(props: DialogProps) {
  const { t } = useTranslation();
  const { title, message, error, isPending, onClose } = props;
  return (
    <ModalLayer isOpen={props.isOpen} onClose={onClose}>
      <View style={styles.container}>
        <Animated.View entering={FadeIn.duration(ENTRANCE_DURATION_MS)} style={styles.card}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Column gap="sm">
              <CenteredText role="heading" variant="sectionTitle">
                {title}
              </CenteredText>
              {message ? <CenteredText color="textSecondary">{message}</CenteredText> : null}
            </Column>
            {props.children}
            {error ? (
              <CenteredText role="alert" variant="metadata" color="danger">
                {error}
              </CenteredText>
            ) : null}
            <Column gap="xs">
              <Button
                label={props.confirmLabel}
                variant={props.isDestructive ? 'danger' : 'primary'}
                isPending={isPending}
                onPress={props.onConfirm}
              />
              <Button
                label={props.cancelLabel ?? t('common.cancel')}
                variant="text"
                isDisabled={isPending}
                onPress={onClose}
              />
            </Column>
          </ScrollView>
        </Animated.View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { padding: spacing.xxl, paddingBottom: spacing.md, gap: spacing.xl },
});
