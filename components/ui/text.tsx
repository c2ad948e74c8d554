import { Text as KittenText } from '@ui-kitten/components';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useAlertAnnouncement } from '@/hooks/use-alert-announcement';
import { type ColorName, colors, MAX_FONT_SCALE, type TextVariant } from '@/lib/theme';

const JAPANESE_PATTERN = /[\u3000-\u9fff\uff00-\uffef]/;
/** Titles grow less than body text, as the platforms' own do, so that a word still fits a line. */
const TITLE_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  amount: 1.3,
  pageTitle: 1.5,
  sectionTitle: 1.7,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  children,
  ...props
}: TextProps) {
  const isLatin = typeof children === 'string' && !JAPANESE_PATTERN.test(children);
  useAlertAnnouncement(props.role, children);
  return (
    <KittenText
      status={variant}
      maxFontSizeMultiplier={TITLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      lineBreakStrategyIOS="standard"
      {...props}
      style={[
        { color: colors[color] },
        !isLatin && styles.naturalSpacing,
        variant === 'amount' && styles.tabularDigits,
        isCentered && styles.centered,
        style,
      ]}
    >
      <>{children}</>
    </KittenText>
  );
}

const styles = StyleSheet.create({
  naturalSpacing: { letterSpacing: 0 },
  tabularDigits: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
