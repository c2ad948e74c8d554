import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { TaskCard } from '@/components/tasks/task-card';
import type { TaskSummary } from '@/lib/api/generated';
import { computeDistanceMeters, type Position } from '@/lib/geo/distance';
import { floatingShadow, sizes, spacing } from '@/lib/theme';

const CARD_GAP = spacing.sm;
const NEXT_CARD_REVEAL_WIDTH = spacing.xxl;

/** The card of the selected pin. The cards of several tasks scroll sideways. */
export function SelectedTasks({
  tasks,
  userPosition,
}: {
  tasks: TaskSummary[];
  userPosition: Position | undefined;
}) {
  const navigation = useNavigation();
  const fullWidth = Math.min(useWindowDimensions().width, sizes.readableWidth) - 2 * spacing.lg;
  const cardWidth = tasks.length > 1 ? fullWidth - NEXT_CARD_REVEAL_WIDTH : fullWidth;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {tasks.map((task) => (
        <TaskCard
          key={task.id}
          task={task}
          distanceMeters={userPosition && computeDistanceMeters(userPosition, task)}
          onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
          style={[floatingShadow, { width: cardWidth }]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The content's vertical padding, which this margin cancels, leaves room for the shadows.
  scroller: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.sm, marginBottom: -spacing.lg },
  content: { gap: CARD_GAP, padding: spacing.lg, paddingTop: spacing.sm },
});
