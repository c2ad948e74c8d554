import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/lib/api/errors';
import {
  createOperatorTask,
  type OperatorTask,
  publishOperatorTask,
  type TaskCreateRequest,
  updateOperatorTask,
} from '@/lib/api/generated';
import { fetchOperatorTask, useOperatorTaskRefresh } from '@/lib/api/operator-tasks';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { getPhotoErrorMessage } from '@/lib/photos/error-message';
import { buildTaskUpdate, buildTaskValues, rebaseValues } from '@/lib/task-editor/values';

import type { TaskForm } from './steps';
import { useTaskRequest } from './use-task-request';

export type SaveIntent = 'save' | 'publish';

/** Stores the form's task. After any failure the form keeps its values and a retry continues. */
export function useTaskSave(form: TaskForm, editedTask: OperatorTask | undefined) {
  const { t } = useTranslation();
  const refreshTasks = useOperatorTaskRefresh();
  const prepareRequest = useTaskRequest(form);
  const [newTaskId] = useState(randomUUID);
  const hasSentCreation = useRef(false);
  // The server's state on which the form's changes are based; undefined before the first save.
  const [storedTask, setStoredTask] = useState(editedTask);

  async function updateTask(task: OperatorTask, request: TaskCreateRequest) {
    try {
      const body = buildTaskUpdate(request, task);
      return (await updateOperatorTask({ path: { task_id: task.id }, body })).data;
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) setStoredTask(undefined);
      if (hasErrorCode(error, 'task_version_conflict', 'task_terms_locked')) {
        const currentTask = await fetchOperatorTask(task.id);
        form.reset(rebaseValues(form.getValues(), task, currentTask), { keepDefaultValues: true });
        setStoredTask(currentTask);
      }
      throw error;
    }
  }

  async function createTask(request: TaskCreateRequest) {
    const isRetry = hasSentCreation.current;
    hasSentCreation.current = true;
    const { data: task } = await createOperatorTask({ body: { ...request, id: newTaskId } });
    // A replay returns the earlier attempt's task, which lacks the changes made since.
    return isRetry ? updateTask(task, request) : task;
  }

  async function saveTask(intent: SaveIntent): Promise<OperatorTask> {
    const request = await prepareRequest();
    const task = storedTask ? await updateTask(storedTask, request) : await createTask(request);
    setStoredTask(task);
    form.reset(buildTaskValues(task));
    // An earlier attempt may have published it without its response arriving.
    if (intent === 'save' || task.action_blockers.publish === 'already_published') return task;
    return (await publishOperatorTask({ path: { task_id: task.id } })).data;
  }

  function describeFailure(error: Error): string {
    if (hasErrorCode(error, 'not_found')) return t('taskEditor.failure.deleted');
    if (hasErrorCode(error, 'task_version_conflict')) return t('taskEditor.failure.conflict');
    if (hasErrorCode(error, 'task_terms_locked')) return t('taskEditor.failure.taken');
    return t('taskEditor.failure.other', { reason: getPhotoErrorMessage(error) });
  }

  const mutation = useApiMutation({
    mutationFn: saveTask,
    onSettled: (task) => refreshTasks(task),
  });

  return {
    storedTask,
    savedTask: mutation.data,
    pendingIntent: mutation.isPending ? mutation.variables : undefined,
    errorMessage: mutation.error ? describeFailure(mutation.error) : undefined,
    save: mutation.mutate,
  };
}
