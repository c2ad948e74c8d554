import type { LocationAdapter, PermissionStatus } from '@/lib/device/types';
import type { Position } from '@/lib/geo/distance';

const PERMISSION_STATUSES = {
  granted: 'granted',
  prompt: 'undetermined',
  denied: 'blocked',
} as const;

async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return PERMISSION_STATUSES[state];
}

function getCurrentPosition(): Promise<Position> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
    );
  });
}

export const location: LocationAdapter = {
  getPermission,
  // A browser asks for the permission at the first request for a position.
  requestPermission: () =>
    getCurrentPosition().then(
      () => 'granted',
      () => 'blocked',
    ),
  hasServicesEnabled: async () => true,
  getLastKnownPosition: async () => null,
  getCurrentPosition,
};
