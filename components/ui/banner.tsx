import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, type Tone, tones } from '@/lib/theme';

import type { Icon } from './icon';
import { IconButton } from './icon-button';
import { IconTile } from './icon-tile';
import { PhraseText } from './phrase-text';
import { Text } from './text';
import { Touchable } from './touchable';

export const TONE_ICONS: Record<Tone, Icon> = {
  accent: InfoIcon,
  info: InfoIcon,
  neutral: InfoIcon,
  success: CheckCircleIcon,
  warning: WarningCircleIcon,
  danger: WarningCircleIcon,
};

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: Icon;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
}: BannerProps) {
  const { t } = useTranslation();
  const { text: color, fill, border } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: fill, borderColor: border }]}
    >
      <IconTile icon={icon} tone={tone} isOnTint />
      <View style={styles.content}>
        <PhraseText variant="label" color={tone === 'neutral' ? 'textSecondary' : tone}>
          {title}
        </PhraseText>
        {message ? (
          <Text variant="metadata" color="textSecondary">
            {message}
          </Text>
        ) : null}
        {action && (
          <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" style={[styles.actionLabel, { color }]}>
              {action.label}
            </Text>
            <CaretRightIcon size={14} weight="bold" color={color} />
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon={XIcon}
            label={t('common.close')}
            color="textSecondary"
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  content: { flex: 1, gap: 2, justifyContent: 'center' },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  dismiss: { margin: -spacing.md },
  actionLabel: { flexShrink: 1, fontWeight: '600' },
});
