import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS } from '@/components/tasks/category-badge';
import { Text } from '@/components/ui/text';
import type { TaskSummary } from '@/lib/api/generated';
import { formatInteger, formatYen } from '@/lib/format/numbers';
import { colors, radii, spacing } from '@/lib/theme';

// A marker covers a fixed part of the map; the list offers the same tasks in larger text.
const MAX_FONT_SCALE = 1.2;
const OUTLINE_WIDTH = 1.5;
const TAIL_SIZE = 9;
const CLUSTER_SIZE = 36;
const USER_DOT_SIZE = 18;

interface RewardPinProps {
  task: TaskSummary;
  /** How many other tasks the pin stands for. */
  otherCount: number;
  isSelected: boolean;
}

export function RewardPin({ task, otherCount, isSelected }: RewardPinProps) {
  const CategoryIcon = CATEGORY_ICONS[task.category];
  const accentColor = isSelected ? 'onAccent' : 'accent';
  return (
    <View style={styles.pin}>
      <View style={[styles.surface, styles.bubble, isSelected && styles.selected]}>
        <CategoryIcon size={14} weight="fill" color={colors[accentColor]} />
        <Text
          variant="label"
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.bold}
        >
          {formatYen(task.reward_yen)}
        </Text>
        {otherCount > 0 && (
          <Text variant="groupLabel" color={accentColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {`+${otherCount}`}
          </Text>
        )}
      </View>
      <View style={[styles.surface, styles.tail, isSelected && styles.selected]} />
    </View>
  );
}

export function ClusterPin({ count }: { count: number }) {
  return (
    <View style={styles.halo}>
      <View style={styles.cluster}>
        <Text
          variant="label"
          color="onAccent"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.bold}
        >
          {formatInteger(count)}
        </Text>
      </View>
    </View>
  );
}

export function UserDot() {
  return (
    <View style={styles.userHalo}>
      <View style={styles.userDot} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding makes the touch target 44 high and keeps the tail inside the marker's bitmap.
  pin: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: 2 },
  surface: { backgroundColor: colors.card, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: OUTLINE_WIDTH,
  },
  tail: {
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    marginTop: -TAIL_SIZE / 2 - OUTLINE_WIDTH / 2,
    borderRightWidth: OUTLINE_WIDTH,
    borderBottomWidth: OUTLINE_WIDTH,
    transform: [{ rotate: '45deg' }],
  },
  bold: { fontWeight: '700' },
  halo: { padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.accentHalo },
  cluster: {
    minWidth: CLUSTER_SIZE,
    height: CLUSTER_SIZE,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  userHalo: { padding: spacing.md, borderRadius: radii.full, backgroundColor: colors.infoHalo },
  userDot: {
    width: USER_DOT_SIZE,
    height: USER_DOT_SIZE,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.info,
  },
});
