import { useNavigation } from '@react-navigation/native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DividedCard } from '@/components/ui/card';
import { Column, Section } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { OperatorTaskSummary } from '@/lib/api/generated';
import { formatDate, formatMinutes } from '@/lib/format/dates';
import { formatYen } from '@/lib/format/numbers';
import { colors, spacing } from '@/lib/theme';

import { getDisplayStatus, TaskStatusBadge } from '../tasks/task-status-badge';

function SeriesTaskRow({ task }: { task: OperatorTaskSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = formatDate(task.available_from, 'dayAndTime');
  const terms = `${formatYen(task.reward_yen)} · ${formatMinutes(task.est_minutes)}`;
  return (
    <Touchable
      label={`${date}, ${terms}, ${t(`operatorTasks.status.${getDisplayStatus(task)}`)}`}
      onPress={() => navigation.navigate('OperatorTask', { taskId: task.id })}
      style={styles.row}
    >
      <Column gap="xs" isFlexible>
        <Text variant="label">{date}</Text>
        <Text variant="metadata" color="textSecondary">
          {terms}
        </Text>
      </Column>
      <Column>
        <TaskStatusBadge task={task} />
      </Column>
      <CaretRightIcon size={16} color={colors.inactiveIcon} />
    </Touchable>
  );
}

export function SeriesTaskList({ title, tasks }: { title: string; tasks: OperatorTaskSummary[] }) {
  const { t } = useTranslation();
  if (tasks.length === 0) return null;
  return (
    <Section
      title={title}
      trailing={
        <Text variant="metadata" color="textSecondary">
          {t('series.dateCount', { count: tasks.length })}
        </Text>
      }
    >
      <DividedCard>
        {tasks.map((task) => (
          <SeriesTaskRow key={task.id} task={task} />
        ))}
      </DividedCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
