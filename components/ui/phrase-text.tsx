import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAlertAnnouncement } from '@/hooks/use-alert-announcement';
import { isJapaneseText, splitIntoPhrases } from '@/lib/i18n/phrases';

import { Text, type TextProps } from './text';

export interface PhraseTextProps extends Pick<
  TextProps,
  'variant' | 'color' | 'isCentered' | 'role' | 'aria-live'
> {
  children: string;
  /** The surrounding control has the accessible name, so the text takes no focus of its own. */
  isInsideControl?: boolean;
}

/**
 * A title or a short message. Both platforms break Japanese between any two characters, and React
 * Native has no prop for phrase breaking, so the text is laid out as wrapping rows of phrases.
 * Centred text starts a row for each sentence.
 */
export function PhraseText({
  children,
  variant,
  color,
  isCentered,
  isInsideControl,
  ...props
}: PhraseTextProps) {
  const { i18n } = useTranslation();
  const textProps = { variant, color, isCentered };
  // A task's title is Japanese in the English interface too.
  const isJapanese = i18n.language === 'ja' || isJapaneseText(children);
  // In English, Text receives the role and makes the announcement.
  useAlertAnnouncement(props.role, isJapanese && children);

  if (!isJapanese) {
    return (
      <Text {...props} {...textProps}>
        {children}
      </Text>
    );
  }
  const rows = isCentered
    ? splitIntoPhrases(children)
    : children.split('\n').map((line) => splitIntoPhrases(line).flat());
  const accessibilityProps = isInsideControl ? {} : { accessible: true, 'aria-label': children };
  return (
    <View {...accessibilityProps} {...props} style={styles.paragraph}>
      {rows.map((phrases, rowIndex) => (
        <View key={rowIndex} style={[styles.row, isCentered && styles.centered]}>
          {phrases.map((phrase, phraseIndex) => (
            <Text key={phraseIndex} {...textProps}>
              {phrase}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { alignSelf: 'stretch' },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  centered: { justifyContent: 'center' },
});
