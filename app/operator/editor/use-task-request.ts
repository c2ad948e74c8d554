import { useRef } from 'react';

import { useDevice } from '@/lib/device/context';
import { uploadPhoto } from '@/lib/photos/upload-photo';
import { buildTaskFormSchema } from '@/lib/task-editor/schema';
import { buildTaskRequest, listDevicePhotoNames } from '@/lib/task-editor/values';

import type { TaskForm } from './steps';

/** Returns a function that uploads the form's new images, each once, and builds its request. */
export function useTaskRequest(form: TaskForm) {
  const { photoFiles } = useDevice();
  const uploadedPaths = useRef(new Map<string, string>());

  return async function prepareRequest() {
    for (const name of listDevicePhotoNames(form.getValues())) {
      if (uploadedPaths.current.has(name)) continue;
      uploadedPaths.current.set(name, await uploadPhoto(photoFiles, name, 'manual_image'));
    }
    return buildTaskRequest(buildTaskFormSchema().parse(form.getValues()), uploadedPaths.current);
  };
}
