import { useEffect } from 'react';

import { useDevice } from '@/lib/device/context';
import { listDevicePhotoNames } from '@/lib/task-editor/values';

import type { TaskForm } from './steps';

/** Deletes every photo that the form has held from the device when the editor closes. */
export function usePhotoCleanup({ subscribe }: TaskForm): void {
  const { photoFiles } = useDevice();
  useEffect(() => {
    const photoNames = new Set<string>();
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        listDevicePhotoNames(values).forEach((name) => photoNames.add(name)),
    });
    return () => {
      unsubscribe();
      photoNames.forEach((name) => void photoFiles.deletePhoto(name));
    };
  }, [subscribe, photoFiles]);
}
