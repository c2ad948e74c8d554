import { StyleSheet, View } from 'react-native';

import type { AssignmentStatus, AssignmentSummary } from '@/lib/api/generated';
import { colors, radii, spacing } from '@/lib/theme';

const STATUS_COLORS: Record<AssignmentStatus, string> = {
  active: colors.accent,
  reported: colors.accent,
  correction_requested: colors.warning,
  approved: colors.accent,
  rejected: colors.inactiveIcon,
  cancelled: colors.inactiveIcon,
  expired: colors.inactiveIcon,
};

/** Four segments: applied, started, reported and reviewed. The card's text says the same. */
export function StageBar({ assignment }: { assignment: AssignmentSummary }) {
  const stageTimes = [
    assignment.applied_at,
    assignment.started_at,
    assignment.reported_at,
    assignment.reviewed_at,
  ];
  return (
    <View aria-hidden style={styles.bar}>
      {stageTimes.map((_, index) => {
        // Start is optional, so a later stage also fills the earlier ones.
        const isReached = stageTimes.slice(index).some(Boolean);
        return (
          <View
            key={index}
            style={[
              styles.segment,
              isReached && { backgroundColor: STATUS_COLORS[assignment.status] },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
});
