import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { EDITOR_STEPS, type EditorStep, STEP_FIELDS, type TaskForm } from './steps';

/** Tracks the editor's step. Moving forward stops at the first step that has an invalid field. */
export function useEditorSteps(
  form: TaskForm,
  isPrefilled: boolean,
  initialStep: EditorStep = 'basics',
) {
  const isFocused = useIsFocused();
  const [step, setStep] = useState(initialStep);
  const [canSkipToPreview, setCanSkipToPreview] = useState(isPrefilled);
  const stepIndex = EDITOR_STEPS.indexOf(step);
  const previousStep = EDITOR_STEPS[stepIndex - 1];

  async function openStep(targetStep: EditorStep) {
    for (const earlierStep of EDITOR_STEPS.slice(0, EDITOR_STEPS.indexOf(targetStep))) {
      if (!(await form.trigger(STEP_FIELDS[earlierStep], { shouldFocus: true }))) {
        setStep(earlierStep);
        return;
      }
    }
    Keyboard.dismiss();
    setStep(targetStep);
    if (targetStep === 'preview') setCanSkipToPreview(true);
  }

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || !previousStep) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(previousStep);
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, previousStep]);

  return {
    step,
    stepNumber: stepIndex + 1,
    previousStep,
    nextStep: EDITOR_STEPS[stepIndex + 1],
    canSkipToPreview,
    openStep: (targetStep: EditorStep) => void openStep(targetStep),
  };
}
