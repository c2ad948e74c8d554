import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import { colors, radii, readableColumn, spacing, type Tone } from '@/lib/theme';

import { Button } from './button';
import { Card } from './card';
import { CenteredText } from './centered-text';
import type { Icon } from './icon';
import { Illustration } from './illustration';
import { Column } from './layout';

const SKELETON_LINE_WIDTHS = ['30%', '80%', '55%'] as const;

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {[1, 0.7, 0.4].map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          {SKELETON_LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.skeletonLine, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

interface EmptyStateProps {
  icon: Icon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  return (
    <View style={styles.centered}>
      <Illustration icon={icon} tone={tone} />
      <Column gap="sm" style={styles.text}>
        <CenteredText variant="cardTitle">{title}</CenteredText>
        {message ? <CenteredText color="textSecondary">{message}</CenteredText> : null}
      </Column>
      {action && <Button {...action} variant="secondary" style={styles.action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isOffline = hasErrorCode(error, 'network');
  return (
    <EmptyState
      icon={isOffline ? WifiSlashIcon : WarningIcon}
      tone={isOffline ? 'warning' : 'danger'}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { ...readableColumn, padding: spacing.lg, gap: spacing.md },
  skeletonLine: { height: 16, borderRadius: radii.input, backgroundColor: colors.recessed },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    gap: spacing.xl,
  },
  text: { width: '100%', maxWidth: 400 },
  action: { minWidth: 160 },
});
