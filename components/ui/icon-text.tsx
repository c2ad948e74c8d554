import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, spacing } from '@/lib/theme';

import type { Icon } from './icon';
import { Text } from './text';

interface IconTextProps {
  icon: Icon;
  text: string;
  color?: ColorName;
  numberOfLines?: number;
}

/** One piece of metadata, such as a distance or a duration. */
export function IconText({
  icon: TextIcon,
  text,
  color = 'textSecondary',
  numberOfLines,
}: IconTextProps) {
  return (
    <View style={styles.row}>
      <View>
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
  text: { flexShrink: 1 },
});
