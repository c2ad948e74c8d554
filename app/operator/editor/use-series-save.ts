import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/lib/api/errors';
import {
  createTaskSeries,
  type TaskContent,
  type TaskSeriesChange,
  type TaskSeriesSummary,
  updateTaskSeries,
} from '@/lib/api/generated';
import { useOperatorTaskRefresh } from '@/lib/api/operator-tasks';
import { fetchTaskSeries } from '@/lib/api/task-series';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { getPhotoErrorMessage } from '@/lib/photos/error-message';

import { getRuleErrorMessage } from './occurrence-list';
import type { TaskForm } from './steps';
import { useTaskRequest } from './use-task-request';

export interface SavedSeries extends TaskSeriesChange {
  id: string;
  outcome: 'published' | 'updated';
}

/** Publishes the form as a new series, or applies it to the remaining tasks of `editedSeries`. */
export function useSeriesSave(form: TaskForm, editedSeries: TaskSeriesSummary | undefined) {
  const { t } = useTranslation();
  const refreshTasks = useOperatorTaskRefresh();
  const prepareRequest = useTaskRequest(form);
  const [newSeriesId] = useState(randomUUID);
  const [storedSeries, setStoredSeries] = useState(editedSeries);

  async function updateSeries({ id, version }: TaskSeriesSummary, content: TaskContent) {
    try {
      return (await updateTaskSeries({ path: { series_id: id }, body: { version, content } })).data;
    } catch (error) {
      if (hasErrorCode(error, 'task_version_conflict')) setStoredSeries(await fetchTaskSeries(id));
      throw error;
    }
  }

  async function saveSeries(): Promise<SavedSeries> {
    const { available_from, available_until, ...content } = await prepareRequest();
    if (storedSeries) {
      const change = await updateSeries(storedSeries, content);
      return { ...change, id: storedSeries.id, outcome: 'updated' };
    }
    const recurrence = form.getValues('recurrence');
    if (!recurrence) throw new Error('recurrence is null, expected a rule for a new series');
    const rule = { available_from, available_until, ...recurrence };
    const { data } = await createTaskSeries({
      body: { id: newSeriesId, content, recurrence_rule: rule },
    });
    return {
      id: data.id,
      outcome: 'published',
      applied_count: data.tasks.length,
      skipped_tasks: [],
    };
  }

  function describeFailure(error: Error): string {
    if (hasErrorCode(error, 'task_version_conflict')) return t('series.edit.conflict');
    const reason = getRuleErrorMessage(error) ?? getPhotoErrorMessage(error);
    return t('taskEditor.failure.other', { reason });
  }

  const mutation = useApiMutation({ mutationFn: saveSeries, onSettled: () => refreshTasks() });

  return {
    storedSeries,
    savedSeries: mutation.data,
    isPending: mutation.isPending,
    errorMessage: mutation.error ? describeFailure(mutation.error) : undefined,
    save: () => mutation.mutate(),
  };
}
