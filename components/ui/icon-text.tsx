import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, spacing, typography } from '@/lib/theme';

import type { Icon } from './icon';
import { Text } from './text';

interface IconTextProps {
  icon: Icon;
  text: string;
  color?: ColorName;
  numberOfLines?: number;
  /** Keeps the icon beside the first line of a text that wraps. */
  isParagraph?: boolean;
}

/** One piece of metadata, such as a distance or a duration. */
export function IconText({
  icon: TextIcon,
  text,
  color = 'textSecondary',
  numberOfLines,
  isParagraph,
}: IconTextProps) {
  return (
    <View style={[styles.row, isParagraph && styles.paragraph]}>
      <View style={styles.icon}>
        <TextIcon size={16} color={colors[color]} />
      </View>
      <Text variant="metadata" color={color} numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    flexShrink: 1,
  },
  paragraph: { alignItems: 'flex-start', gap: spacing.sm },
  icon: { height: typography.metadata.lineHeight, justifyContent: 'center' },
  text: { flexShrink: 1 },
});
