import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/header';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import type { OperatorTask } from '@/lib/api/generated';
import { useOperatorTaskQuery } from '@/lib/api/operator-tasks';
import { getServerNow } from '@/lib/api/server-clock';
import { playSuccessHaptic } from '@/lib/haptics';
import type { RootStackParams, ScreenProps } from '@/lib/navigation/routes';
import { buildTaskFormSchema } from '@/lib/task-editor/schema';
import { buildDuplicateValues, buildEmptyValues, buildTaskValues } from '@/lib/task-editor/values';
import { showToast } from '@/lib/toast-store';

import { EditorSteps } from './editor-steps';
import { getSaveOutcome, SaveConfirmation } from './save-confirmation';
import { SeriesConfirmation } from './series-confirmation';
import type { EditorMode, EditorStep } from './steps';
import { usePhotoCleanup } from './use-photo-cleanup';
import { useSeriesSave } from './use-series-save';
import { useTaskSave } from './use-task-save';

interface EditorSource {
  task: OperatorTask;
  mode: EditorMode;
  initialStep?: EditorStep;
}

function buildInitialValues(source: EditorSource | undefined) {
  if (!source) return buildEmptyValues(getServerNow());
  if (source.mode === 'duplicate') return buildDuplicateValues(source.task, getServerNow());
  return buildTaskValues(source.task);
}

/** An edit that publishes nothing needs no success screen: it returns to where it began. */
function useCloseAfterUpdate(isUpdated: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useEffect(() => {
    if (!isUpdated) return;
    playSuccessHaptic();
    showToast({ message: t('taskEditor.success.updated') });
    navigation.goBack();
  }, [isUpdated, navigation, t]);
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
  const outcome = saving.savedTask && getSaveOutcome(saving.savedTask, originalTask);
  usePhotoCleanup(form);
  useCloseAfterUpdate(outcome === 'updated');

  if (seriesSaving.savedSeries) return <SeriesConfirmation series={seriesSaving.savedSeries} />;
  if (saving.savedTask && outcome && outcome !== 'updated')
    return <SaveConfirmation task={saving.savedTask} outcome={outcome} />;
  return (
    <>
      <EditorSteps
        form={form}
        mode={source?.mode}
        initialStep={source?.initialStep}
        saving={saving}
        seriesSaving={seriesSaving}
      />
      <UnsavedChangesGuard isActive={isDirty && !saving.savedTask} />
    </>
  );
}

function StoredTaskEditor({
  taskId,
  mode,
  initialStep,
}: NonNullable<RootStackParams['TaskEditor']>) {
  const { t } = useTranslation();
  const query = useOperatorTaskQuery(taskId);
  const title = t(mode === 'editSeries' ? 'series.edit.action' : `operatorTasks.actions.${mode}`);
  return (
    <>
      {!query.data && <Header title={title} />}
      <QueryContent query={query}>
        {(task) => <TaskEditor source={{ task, mode, initialStep }} />}
      </QueryContent>
    </>
  );
}

export function TaskEditorScreen({ route: { params } }: ScreenProps<'TaskEditor'>) {
  return <Screen>{params ? <StoredTaskEditor {...params} /> : <TaskEditor />}</Screen>;
}
