import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/api/errors';
import { type TaskCommand, useTaskCommandMutation } from '@/lib/api/operator-tasks';
import { showToast } from '@/lib/toast-store';

export type TaskAction = TaskCommand | 'edit' | 'duplicate';

/** Opens the editor, or sends a command and reports its outcome in a toast. */
export function useTaskActions(onDeleted?: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useTaskCommandMutation();

  function runAction(action: TaskAction, taskId: string, onSettled?: () => void) {
    if (action === 'edit' || action === 'duplicate') {
      navigation.navigate('TaskEditor', { taskId, mode: action });
      return;
    }
    mutation.mutate(
      { command: action, taskId },
      {
        onSuccess() {
          showToast({ tone: 'success', message: t(`operatorTasks.done.${action}`) });
          if (action === 'delete') onDeleted?.();
        },
        onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
        onSettled,
      },
    );
  }

  return { runAction, isPending: mutation.isPending };
}
