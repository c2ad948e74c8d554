import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAlertAnnouncement } from '@/hooks/use-alert-announcement';
import { splitIntoPhrases } from '@/lib/i18n/phrases';

import { Text, type TextProps } from './text';

interface CenteredTextProps extends Pick<TextProps, 'variant' | 'color' | 'role' | 'aria-live'> {
  children: string;
}

/**
 * A centred title or message. Neither platform's text view breaks Japanese at phrase boundaries in
 * React Native, so each sentence is laid out as a wrapping row of phrases.
 */
export function CenteredText({ children, variant, color, ...props }: CenteredTextProps) {
  const { i18n } = useTranslation();
  const textProps = { variant, color, isCentered: true };
  const isJapanese = i18n.language === 'ja';
  // In English, Text receives the role and makes the announcement.
  useAlertAnnouncement(props.role, isJapanese && children);
  if (!isJapanese) {
    return (
      <Text {...props} {...textProps}>
        {children}
      </Text>
    );
  }
  return (
    <View accessible aria-label={children} {...props} style={styles.paragraph}>
      {splitIntoPhrases(children).map((phrases, sentenceIndex) => (
        <View key={sentenceIndex} style={styles.sentence}>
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
  sentence: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
