import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones } from '@/lib/theme';

import type { Icon } from './icon';
import { Text } from './text';

export function Badge({
  label,
  tone,
  icon: BadgeIcon,
}: {
  label: string;
  tone: Tone;
  icon?: Icon;
}) {
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {BadgeIcon && <BadgeIcon size={16} color={text} />}
      <Text variant="badge" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
