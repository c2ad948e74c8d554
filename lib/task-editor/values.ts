/** Conversions between a task, the editor's form values and the API's request bodies. */

import type { OperatorTask, TaskCreateRequest, TaskUpdateRequest } from '@/lib/api/generated';
import type { PhotoFiles } from '@/lib/device/photo-adapters';
import { DAY_MS, parseJapanTime, toJapanDateTime } from '@/lib/format/dates';

import {
  buildTaskFormSchema,
  type StepImage,
  type TaskFormValues,
  type ValidTaskForm,
} from './schema';

/** How many steps a worker can read before applying. */
export const PREVIEW_STEP_COUNT = 2;

const DEFAULT_WINDOW_LENGTH_MS = 7 * DAY_MS;
const DEFAULT_PHOTO_COUNT = 2;

export function splitDateTime(dateTime: string): { date: string; time: string } {
  return { date: dateTime.slice(0, 10), time: dateTime.slice(11) };
}

export function parseDateTime(dateTime: string): Date {
  const { date, time } = splitDateTime(dateTime);
  return parseJapanTime(date, time);
}

export function buildWindow(startMs: number, lengthMs: number): TaskFormValues['window'] {
  return { from: toJapanDateTime(startMs), until: toJapanDateTime(startMs + lengthMs) };
}

export function buildEmptyValues(now: number): TaskFormValues {
  return {
    title: '',
    category: null,
    est_minutes: '',
    reward_yen: '',
    min_photos: DEFAULT_PHOTO_COUNT,
    required_equipment: '',
    address: '',
    pin: { position: null, isConfirmed: false },
    access_notes: '',
    manual_steps: [{ text: '', image: null }],
    window: buildWindow(now, DEFAULT_WINDOW_LENGTH_MS),
    recurrence: null,
  };
}

export function buildTaskValues(task: OperatorTask): TaskFormValues {
  return {
    title: task.title,
    category: task.category,
    est_minutes: String(task.est_minutes),
    reward_yen: String(task.reward_yen),
    min_photos: task.min_photos,
    required_equipment: task.required_equipment.join('\n'),
    address: task.address,
    pin: { position: { lat: task.lat, lng: task.lng }, isConfirmed: true },
    access_notes: task.access_notes ?? '',
    manual_steps: task.manual_steps.map(({ text, image_path: path, image_url: url }) => ({
      text,
      image: path && url ? { source: 'server', path, url } : null,
    })),
    window: {
      from: toJapanDateTime(task.available_from),
      until: toJapanDateTime(task.available_until),
    },
    recurrence: null,
  };
}

/** The copy's window starts now and is as long as the original's. */
export function buildDuplicateValues(task: OperatorTask, now: number): TaskFormValues {
  const lengthMs = Date.parse(task.available_until) - Date.parse(task.available_from);
  return { ...buildTaskValues(task), window: buildWindow(now, lengthMs) };
}

export function listDevicePhotoNames({ manual_steps }: TaskFormValues): string[] {
  return manual_steps.flatMap(({ image }) => (image?.source === 'device' ? image.photoName : []));
}

export function getStepImageUri(image: StepImage, photoFiles: PhotoFiles): string {
  return image.source === 'server' ? image.url : photoFiles.getPhotoUri(image.photoName);
}

export function buildWindowRequest({ from, until }: TaskFormValues['window']) {
  return {
    available_from: parseDateTime(from).toISOString(),
    available_until: parseDateTime(until).toISOString(),
  };
}

/** `uploadedPaths` maps the name of each photo on the device to its storage path. */
export function buildTaskRequest(
  { pin, window, recurrence, manual_steps, ...fields }: ValidTaskForm,
  uploadedPaths: ReadonlyMap<string, string> = new Map(),
): TaskCreateRequest {
  const getImagePath = (image: StepImage) =>
    image.source === 'server' ? image.path : uploadedPaths.get(image.photoName);
  return {
    ...fields,
    lat: pin.lat,
    lng: pin.lng,
    manual_steps: manual_steps.map(({ text, image }, index) => ({
      order: index + 1,
      text,
      image_path: image && getImagePath(image),
    })),
    ...buildWindowRequest(window),
  };
}

export function buildTaskPreview(values: ValidTaskForm, photoFiles: PhotoFiles) {
  return {
    ...buildTaskRequest(values),
    step_count: values.manual_steps.length,
    preview_steps: values.manual_steps
      .slice(0, PREVIEW_STEP_COUNT)
      .map(({ text, image }, index) => ({
        order: index + 1,
        text,
        image_path: image?.source === 'server' ? image.path : null,
        image_url: image && getStepImageUri(image, photoFiles),
      })),
  };
}

function pickChangedFields<Fields extends object>(
  fields: Fields,
  original: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in fields) {
    if (JSON.stringify(fields[name]) !== JSON.stringify(original[name])) {
      changes[name] = fields[name];
    }
  }
  return changes;
}

/** Leaves out unchanged fields, so that a time keeps the seconds that the form cannot hold. */
export function buildTaskUpdate(request: TaskCreateRequest, task: OperatorTask): TaskUpdateRequest {
  const storedRequest = buildTaskRequest(buildTaskFormSchema().parse(buildTaskValues(task)));
  return { ...pickChangedFields(request, storedRequest), version: task.version };
}

/** Applies the operator's changes to a newer state of the task, except those that it locks. */
export function rebaseValues(
  values: TaskFormValues,
  originalTask: OperatorTask,
  currentTask: OperatorTask,
): TaskFormValues {
  const currentValues = buildTaskValues(currentTask);
  const { reward_yen, address, pin } = currentValues;
  return {
    ...currentValues,
    ...pickChangedFields(values, buildTaskValues(originalTask)),
    ...(currentTask.status === 'assigned' && { reward_yen, address, pin }),
  };
}
