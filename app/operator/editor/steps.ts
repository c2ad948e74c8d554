import type { UseFormReturn } from 'react-hook-form';

import type { TaskFormValues, ValidTaskForm } from '@/lib/task-editor/schema';

export const EDITOR_STEPS = ['basics', 'location', 'manual', 'availability', 'preview'] as const;

export type EditorStep = (typeof EDITOR_STEPS)[number];

export type EditorMode = 'edit' | 'duplicate' | 'editSeries';

export const STEP_FIELDS: Record<EditorStep, (keyof TaskFormValues)[]> = {
  basics: ['title', 'category', 'est_minutes', 'reward_yen', 'min_photos', 'required_equipment'],
  location: ['address', 'pin', 'access_notes'],
  manual: ['manual_steps'],
  availability: ['window', 'recurrence'],
  preview: [],
};

export type TaskForm = UseFormReturn<TaskFormValues, unknown, ValidTaskForm>;
export type TaskFormControl = TaskForm['control'];
