import * as Location from 'expo-location';

import type { Position } from '@/lib/geo/distance';

import type { LocationAdapter } from '../types';
import { toPermissionStatus } from './permission';

const MAX_FIX_AGE_MS = 2 * 60_000;

function toPosition({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location: LocationAdapter = {
  getPermission: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),
  async getLastKnownPosition() {
    const fix = await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS });
    return fix && toPosition(fix);
  },
  async getCurrentPosition() {
    const fix = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Closing Android's accuracy dialog foregrounds the app, whose next fix would reopen it.
      mayShowUserSettingsDialog: false,
    });
    return toPosition(fix);
  },
};
