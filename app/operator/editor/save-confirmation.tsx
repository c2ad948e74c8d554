import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { SuccessContent } from '@/components/ui/success-content';
import type { OperatorTask } from '@/lib/api/generated';
import { formatDate } from '@/lib/format/dates';

import { getDisplayStatus } from '../tasks/task-status-badge';

/** `originalTask` is the task before the edit, and undefined for a new one. */
export function getSaveOutcome(task: OperatorTask, originalTask: OperatorTask | undefined) {
  const status = getDisplayStatus(task);
  if (status === 'draft') return 'draft';
  if (task.status !== 'open' || originalTask?.status === 'open') return 'updated';
  return status === 'scheduled' ? 'scheduled' : 'published';
}

interface SaveConfirmationProps {
  task: OperatorTask;
  outcome: 'draft' | 'scheduled' | 'published';
}

export function SaveConfirmation({ task, outcome }: SaveConfirmationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = formatDate(task.available_from, 'dayAndTime');

  return (
    <SuccessContent
      title={t(`taskEditor.success.${outcome}.title`)}
      subtitle={t(`taskEditor.success.${outcome}.message`, { title: task.title, date })}
    >
      <Button
        label={t('taskEditor.success.view')}
        onPress={() => navigation.dispatch(StackActions.popTo('OperatorTask', { taskId: task.id }))}
      />
      <Button
        variant="secondary"
        label={t('operatorTasks.view.backToList')}
        onPress={() => navigation.dispatch(StackActions.popTo('OperatorTabs', { screen: 'Tasks' }))}
      />
    </SuccessContent>
  );
}
