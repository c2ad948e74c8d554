import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/header';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import type { OperatorTask } from '@/lib/api/generated';
import { useOperatorTaskQuery } from '@/lib/api/operator-tasks';
import { getServerNow } from '@/lib/api/server-clock';
import type { ScreenProps } from '@/lib/navigation/routes';
import { buildTaskFormSchema } from '@/lib/task-editor/schema';
import { buildDuplicateValues, buildEmptyValues, buildTaskValues } from '@/lib/task-editor/values';

import { EditorSteps } from './editor-steps';
import { SaveConfirmation } from './save-confirmation';
import { SeriesConfirmation } from './series-confirmation';
import { usePhotoCleanup } from './use-photo-cleanup';
import { useSeriesSave } from './use-series-save';
import { useTaskSave } from './use-task-save';

type EditorMode = 'edit' | 'duplicate' | 'editSeries';

interface EditorSource {
  task: OperatorTask;
  mode: EditorMode;
}

function buildInitialValues(source: EditorSource | undefined) {
  if (!source) return buildEmptyValues(getServerNow());
  if (source.mode === 'duplicate') return buildDuplicateValues(source.task, getServerNow());
  return buildTaskValues(source.task);
}

/** Reads `source` once: a later change on the server is merged when the operator saves. */
function TaskEditor({ source }: { source?: EditorSource }) {
  const [originalTask] = useState(source?.mode === 'edit' ? source.task : undefined);
  const [defaultValues] = useState(() => buildInitialValues(source));
  const form = useForm({
    defaultValues,
    resolver: zodResolver(buildTaskFormSchema()),
    mode: 'onChange',
  });
  const saving = useTaskSave(form, originalTask);
  const editedSeries = source?.mode === 'editSeries' ? source.task.series : undefined;
  const seriesSaving = useSeriesSave(form, editedSeries ?? undefined);
  const { isDirty } = form.formState;
  usePhotoCleanup(form);

  if (seriesSaving.savedSeries) return <SeriesConfirmation series={seriesSaving.savedSeries} />;
  if (saving.savedTask)
    return <SaveConfirmation task={saving.savedTask} originalTask={originalTask} />;
  return (
    <>
      <EditorSteps form={form} isPrefilled={!!source} saving={saving} seriesSaving={seriesSaving} />
      <UnsavedChangesGuard isActive={isDirty} />
    </>
  );
}

function StoredTaskEditor({ taskId, mode }: { taskId: string; mode: EditorMode }) {
  const { t } = useTranslation();
  const query = useOperatorTaskQuery(taskId);
  const title = t(mode === 'editSeries' ? 'series.edit.action' : `operatorTasks.actions.${mode}`);
  return (
    <>
      {!query.data && <Header title={title} />}
      <QueryContent query={query}>{(task) => <TaskEditor source={{ task, mode }} />}</QueryContent>
    </>
  );
}

export function TaskEditorScreen({ route: { params } }: ScreenProps<'TaskEditor'>) {
  return <Screen>{params ? <StoredTaskEditor {...params} /> : <TaskEditor />}</Screen>;
}
