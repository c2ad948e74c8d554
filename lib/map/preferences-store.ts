import { useEffect } from 'react';
import { create } from 'zustand';

import { NO_FILTERS, type TaskFilters } from '@/lib/api/tasks';
import type { Position } from '@/lib/geo/distance';
import { buildUserKey, createStoredValue } from '@/lib/storage/stored-value';

export const SAVED_LOCATION_KINDS = ['home', 'work'] as const;
export type SavedLocationKind = (typeof SAVED_LOCATION_KINDS)[number];

/** `name` is null for a position that was not chosen by name. */
export interface NamedPosition extends Position {
  name: string | null;
}

export interface SearchArea extends NamedPosition {
  radiusMeters: number;
}

interface MapPreferences {
  filters: TaskFilters;
  lastSearchArea: SearchArea;
  savedLocations: Partial<Record<SavedLocationKind, NamedPosition>>;
  isLocationNoticeDismissed: boolean;
}

export const WALKING_RADIUS_METERS = 500;
const TOKYO_STATION = { lat: 35.6812, lng: 139.7671 };

const DEFAULT_PREFERENCES: MapPreferences = {
  filters: NO_FILTERS,
  lastSearchArea: { ...TOKYO_STATION, name: null, radiusMeters: WALKING_RADIUS_METERS },
  savedLocations: {},
  isLocationNoticeDismissed: false,
};

const usePreferencesStore = create<{ userId: string | null; preferences: MapPreferences }>(() => ({
  userId: null,
  preferences: DEFAULT_PREFERENCES,
}));

function getStoredPreferences(userId: string) {
  return createStoredValue<MapPreferences>(buildUserKey(userId, 'preferences', 'map'), 1);
}

/** Loads the user's preferences from the device, and returns whether they are ready. */
export function useRestoreMapPreferences(userId: string): boolean {
  useEffect(() => {
    let isCurrent = true;
    void getStoredPreferences(userId)
      .read()
      .then((stored) => {
        if (isCurrent)
          usePreferencesStore.setState({ userId, preferences: stored ?? DEFAULT_PREFERENCES });
      });
    return () => {
      isCurrent = false;
      usePreferencesStore.setState({ userId: null });
    };
  }, [userId]);
  return usePreferencesStore((state) => state.userId === userId);
}

export function useMapPreferences(): MapPreferences {
  return usePreferencesStore((state) => state.preferences);
}

export function updateMapPreferences(changes: Partial<MapPreferences>): void {
  usePreferencesStore.setState(({ preferences }) => ({
    preferences: { ...preferences, ...changes },
  }));
  const { userId, preferences } = usePreferencesStore.getState();
  // On a full disk the preferences still apply until the app restarts.
  if (userId)
    getStoredPreferences(userId)
      .write(preferences)
      .catch(() => undefined);
}
