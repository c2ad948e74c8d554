import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/lib/device/context';
import type { PermissionStatus } from '@/lib/device/types';

/** Asks on first use, and rechecks when the user returns from the system settings. */
export function useCameraPermission() {
  const { camera } = useDevice();
  const [permission, setPermission] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    void camera
      .getPermission()
      .then((status) => (status === 'undetermined' ? camera.requestPermission() : status))
      .then(setPermission);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void camera.getPermission().then(setPermission);
    });
    return () => subscription.remove();
  }, [camera]);

  return { permission, requestPermission: () => camera.requestPermission().then(setPermission) };
}
