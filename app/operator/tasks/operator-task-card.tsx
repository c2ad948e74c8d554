import { useNavigation } from '@react-navigation/native';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TaskCard } from '@/components/tasks/task-card';
import { IconButton } from '@/components/ui/icon-button';
import { IconText } from '@/components/ui/icon-text';
import type { OperatorTaskSummary } from '@/lib/api/generated';
import { sizes, spacing } from '@/lib/theme';

import { describeWindow, getDisplayStatus, TaskStatusBadge } from './task-status-badge';

interface OperatorTaskCardProps {
  task: OperatorTaskSummary;
  onOpenActions: () => void;
}

export function OperatorTaskCard({ task, onOpenActions }: OperatorTaskCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getDisplayStatus(task);
  const windowText = describeWindow(task);

  return (
    <View>
      <TaskCard
        task={task}
        badge={<TaskStatusBadge task={task} />}
        statusLabel={`${t(`operatorTasks.status.${status}`)}, ${windowText}`}
        onPress={() => navigation.navigate('OperatorTask', { taskId: task.id })}
      >
        <View style={styles.window}>
          <IconText icon={task.series_id ? RepeatIcon : CalendarBlankIcon} text={windowText} />
        </View>
      </TaskCard>
      {/* A sibling of the card, because VoiceOver cannot reach a button inside a button. */}
      <View style={styles.actions}>
        <IconButton
          icon={DotsThreeIcon}
          label={t('operatorTasks.actions.open', { title: task.title })}
          onPress={onOpenActions}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { paddingRight: sizes.touchTarget - spacing.sm },
  actions: { position: 'absolute', right: spacing.sm, bottom: spacing.xs },
});
