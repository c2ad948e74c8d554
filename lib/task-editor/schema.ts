import * as z from 'zod/mini';

import type { RecurrenceRule, TaskCategory } from '@/lib/api/generated';
import { countCharacters, formatInteger, parseTypedInteger } from '@/lib/format/numbers';
import type { Position } from '@/lib/geo/distance';
import { i18n } from '@/lib/i18n';

export const TASK_LIMITS = {
  titleLength: 80,
  addressLength: 200,
  accessNotesLength: 500,
  stepTextLength: 1000,
  stepCount: 30,
  minutes: 480,
  rewardYen: 100_000,
  photoCount: 10,
  equipmentCount: 10,
  equipmentLength: 40,
  occurrenceCount: 60,
} as const;

interface Pin {
  position: Position | null;
  isConfirmed: boolean;
}

export type Recurrence = Pick<RecurrenceRule, 'weekdays' | 'end_date'>;

export type StepImage =
  { source: 'server'; path: string; url: string } | { source: 'device'; photoName: string };

function buildTextSchema(maxLength: number, requiredMessage?: string) {
  return z.string().check(
    z.trim(),
    z.minLength(requiredMessage ? 1 : 0, requiredMessage),
    z.refine(
      (text) => countCharacters(text) <= maxLength,
      i18n.t('taskEditor.validation.tooLong', { max: formatInteger(maxLength) }),
    ),
  );
}

function buildTypedIntegerSchema(max: number) {
  const error = i18n.t('taskEditor.validation.range', { min: 1, max: formatInteger(max) });
  return z.pipe(
    z.pipe(z.string(), z.transform(parseTypedInteger)),
    z.number({ error }).check(z.gte(1, error), z.lte(max, error)),
  );
}

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

function buildEquipmentSchema() {
  const { equipmentCount: count, equipmentLength: length } = TASK_LIMITS;
  const isWithinLimits = (items: string[]) =>
    items.length <= count && items.every((item) => countCharacters(item) <= length);
  return z
    .pipe(z.string(), z.transform(splitLines))
    .check(z.refine(isWithinLimits, i18n.t('taskFacts.equipmentLimit', { count, length })));
}

function getConfirmedPosition(pin: Pin): Position | null {
  return pin.isConfirmed ? pin.position : null;
}

export function buildTaskFormSchema() {
  const { t } = i18n;
  return z.object({
    title: buildTextSchema(TASK_LIMITS.titleLength, t('taskEditor.validation.title')),
    category: z.pipe(
      z.custom<TaskCategory | null>(),
      z.custom<TaskCategory>(Boolean, t('taskEditor.validation.category')),
    ),
    est_minutes: buildTypedIntegerSchema(TASK_LIMITS.minutes),
    reward_yen: buildTypedIntegerSchema(TASK_LIMITS.rewardYen),
    min_photos: z.number(),
    required_equipment: buildEquipmentSchema(),
    address: buildTextSchema(TASK_LIMITS.addressLength, t('taskEditor.validation.address')),
    pin: z.pipe(
      z.pipe(z.custom<Pin>(), z.transform(getConfirmedPosition)),
      z.custom<Position>(Boolean, t('taskEditor.validation.pin')),
    ),
    access_notes: buildTextSchema(TASK_LIMITS.accessNotesLength),
    manual_steps: z.array(
      z.object({
        text: buildTextSchema(TASK_LIMITS.stepTextLength, t('taskEditor.validation.stepText')),
        image: z.custom<StepImage | null>(),
      }),
    ),
    // Both are `yyyy-MM-ddTHH:mm` in Japan time, which sorts as text.
    window: z
      .object({ from: z.string(), until: z.string() })
      .check(z.refine(({ from, until }) => from < until, t('taskEditor.validation.window'))),
    // Null for a task that does not repeat.
    recurrence: z
      .custom<Recurrence | null>()
      .check(z.refine((value) => value?.weekdays.length !== 0, t('series.weekdaysRequired'))),
  });
}

export type TaskFormValues = z.input<ReturnType<typeof buildTaskFormSchema>>;
export type ValidTaskForm = z.output<ReturnType<typeof buildTaskFormSchema>>;
