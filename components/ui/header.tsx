import { useNavigation } from '@react-navigation/native';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BAR_FONT_SCALE, colors, readableColumn, sizes, spacing } from '@/lib/theme';

import { IconButton } from './icon-button';
import { ProgressBar } from './progress-bar';
import { Text } from './text';

interface HeaderProps {
  title?: string;
  action?: ReactNode;
  /** Replaces going back in the navigator. */
  onBack?: () => void;
  children?: ReactNode;
}

export function Header({ title, action, onBack, children }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const goBack = onBack ?? (navigation.canGoBack() ? navigation.goBack : undefined);
  return (
    <View style={[{ paddingTop: top }, !!title && styles.titledBackground]}>
      <View style={styles.bar}>
        <View style={styles.side}>
          {goBack && <IconButton icon={ArrowLeftIcon} label={t('common.back')} onPress={goBack} />}
        </View>
        {title ? (
          <Text
            role="heading"
            variant="sectionTitle"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        ) : null}
        <View style={[styles.side, styles.trailingSide]}>{action}</View>
      </View>
      {children}
    </View>
  );
}

export function StepHeader({
  current,
  total,
  ...props
}: { current: number; total: number } & Pick<HeaderProps, 'action' | 'onBack'>) {
  const { t } = useTranslation();
  const title = t('common.step', { current, total });
  return (
    <Header title={title} {...props}>
      <View style={styles.progress}>
        <ProgressBar fraction={current / total} label={title} />
      </View>
    </Header>
  );
}

/** The header of a tab's root screen. `children` stay fixed below the title. */
export function PageHeader({
  title,
  action,
  children,
}: Omit<HeaderProps, 'onBack'> & { title: string }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top + spacing.sm }]}>
      <View style={styles.pageBar}>
        <Text
          role="heading"
          variant="pageTitle"
          maxFontSizeMultiplier={BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  titledBackground: {
    backgroundColor: colors.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  side: {
    flexGrow: 1,
    flexShrink: 0,
    flexBasis: 0,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-start',
  },
  trailingSide: { alignItems: 'flex-end' },
  title: { flexShrink: 1, paddingVertical: spacing.xs },
  progress: { ...readableColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  page: {
    ...readableColumn,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
    gap: spacing.sm,
  },
  pageBar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
