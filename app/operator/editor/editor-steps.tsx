import { useNavigation } from '@react-navigation/native';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Footer } from '@/components/ui/footer';
import { StepHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { ScrollBody } from '@/components/ui/screen';
import { buildTaskFormSchema } from '@/lib/task-editor/schema';

import { AvailabilityStep } from './availability-step';
import { BasicsStep } from './basics-step';
import { LocationStep } from './location-step';
import { ManualStep } from './manual-step';
import { PreviewFooter } from './preview-footer';
import { PreviewStep } from './preview-step';
import { RemainingDatesStep } from './remaining-dates-step';
import { SeriesPreviewFooter } from './series-preview-footer';
import {
  EDITOR_STEPS,
  type EditorMode,
  type EditorStep,
  STEP_FIELDS,
  type TaskForm,
} from './steps';
import { useEditorSteps } from './use-editor-steps';
import type { useSeriesSave } from './use-series-save';
import type { useTaskSave } from './use-task-save';

interface EditorStepsProps {
  form: TaskForm;
  /** Undefined for a task that starts empty. */
  mode: EditorMode | undefined;
  initialStep: EditorStep | undefined;
  saving: ReturnType<typeof useTaskSave>;
  seriesSaving: ReturnType<typeof useSeriesSave>;
}

export function EditorSteps({ form, mode, initialStep, saving, seriesSaving }: EditorStepsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control } = form;
  const { errors } = useFormState({ control });
  const { step, stepNumber, previousStep, nextStep, canSkipToPreview, openStep } = useEditorSteps(
    form,
    mode !== undefined,
    initialStep,
  );
  const isLocked = saving.storedTask?.status === 'assigned';
  const { storedSeries } = seriesSaving;
  const isInert = !!saving.pendingIntent || !!saving.savedTask || seriesSaving.isPending;

  function renderStep() {
    if (!nextStep) {
      const values = buildTaskFormSchema().parse(form.getValues());
      const footer =
        storedSeries || values.recurrence ? (
          <SeriesPreviewFooter saving={seriesSaving} />
        ) : (
          <PreviewFooter
            values={values}
            storedTask={saving.storedTask}
            pendingIntent={saving.pendingIntent}
            error={saving.errorMessage}
            onSave={saving.save}
          />
        );
      return (
        <ScrollBody footer={footer}>
          <PreviewStep values={values} editedSeries={storedSeries} onOpenStep={openStep} />
        </ScrollBody>
      );
    }

    const hasErrors = STEP_FIELDS[step].some((name) => errors[name]);
    const footer = (
      <Footer hint={hasErrors ? t('taskEditor.fixErrors') : undefined}>
        <ButtonRow>
          {canSkipToPreview && nextStep !== 'preview' && (
            <Button
              variant="secondary"
              label={t('taskEditor.skipToPreview')}
              onPress={() => openStep('preview')}
            />
          )}
          <Button label={t('common.next')} onPress={() => openStep(nextStep)} />
        </ButtonRow>
      </Footer>
    );
    if (step === 'manual') return <ManualStep form={form} footer={footer} />;
    return (
      <ScrollBody footer={footer}>
        {step === 'basics' && <BasicsStep control={control} isLocked={isLocked} mode={mode} />}
        {step === 'location' && <LocationStep control={control} isLocked={isLocked} />}
        {step === 'availability' &&
          (storedSeries ? (
            <RemainingDatesStep seriesId={storedSeries.id} />
          ) : (
            <AvailabilityStep control={control} canRepeat={!saving.storedTask} />
          ))}
      </ScrollBody>
    );
  }

  // A save resets the form, which would discard anything typed while it runs.
  return (
    <View style={[styles.flexible, isInert && styles.inert]}>
      <StepHeader
        current={stepNumber}
        total={EDITOR_STEPS.length}
        onBack={previousStep && (() => openStep(previousStep))}
        action={
          previousStep && (
            <IconButton icon={XIcon} label={t('common.close')} onPress={navigation.goBack} />
          )
        }
      />
      <View key={step} style={styles.flexible}>
        {renderStep()}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
