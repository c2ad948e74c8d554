import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  type Bounds,
  getBoundsAround,
  getBoundsCenter,
  getBoundsRadiusMeters,
} from '@/lib/geo/bounds';
import type { Position } from '@/lib/geo/distance';
import {
  type NamedPosition,
  type SearchArea,
  updateMapPreferences,
  useMapPreferences,
  WALKING_RADIUS_METERS,
} from '@/lib/map/preferences-store';

const WIDENING_FACTOR = 4;
const MAX_RADIUS_METERS = 1_000_000;

/** Tracks what the map shows and what was searched. Moving the map by code also searches there. */
export function useMapCamera(userPosition: Position | undefined) {
  const { lastSearchArea } = useMapPreferences();
  const { width, height } = useWindowDimensions();
  // Fixed at mount: on Android the keyboard can resize the window, which must not start a search.
  const [heightRatio] = useState(height / width);
  const searchBounds = useMemo(
    () => getBoundsAround(lastSearchArea, lastSearchArea.radiusMeters, heightRatio),
    [lastSearchArea, heightRatio],
  );
  const [targetBounds, setTargetBounds] = useState(() =>
    getBoundsAround(lastSearchArea, lastSearchArea.radiusMeters),
  );
  const [visibleBounds, setVisibleBounds] = useState(searchBounds);
  const [hasLeftSearchArea, setHasLeftSearchArea] = useState(false);
  const isAwaitingPosition = useRef(true);

  function searchArea(area: SearchArea) {
    isAwaitingPosition.current = false;
    setHasLeftSearchArea(false);
    updateMapPreferences({ lastSearchArea: area });
  }

  function moveTo({ lat, lng, name }: NamedPosition, radiusMeters = WALKING_RADIUS_METERS) {
    setTargetBounds(getBoundsAround({ lat, lng }, radiusMeters));
    // An estimate until the map reports its bounds, so that markers need not wait for the animation.
    setVisibleBounds(getBoundsAround({ lat, lng }, radiusMeters, heightRatio));
    searchArea({ lat, lng, name, radiusMeters });
  }

  function searchVisibleArea() {
    searchArea({
      ...getBoundsCenter(visibleBounds),
      name: null,
      radiusMeters: getBoundsRadiusMeters(visibleBounds),
    });
  }

  function widenSearch() {
    moveTo(
      lastSearchArea,
      Math.min(MAX_RADIUS_METERS, lastSearchArea.radiusMeters * WIDENING_FACTOR),
    );
  }

  /** Moves to the known position now, and again when a newer fix arrives. */
  function followUser() {
    if (userPosition) moveTo({ ...userPosition, name: null });
    isAwaitingPosition.current = true;
  }

  function stopFollowingUser() {
    isAwaitingPosition.current = false;
  }

  function recordBounds(bounds: Bounds, { isGesture }: { isGesture: boolean }) {
    setVisibleBounds(bounds);
    if (!isGesture) return;
    stopFollowingUser();
    setHasLeftSearchArea(true);
  }

  const moveToAwaitedPosition = useEffectEvent((position: Position) => {
    // Offline, the map stays where the cached result is.
    if (isAwaitingPosition.current && onlineManager.isOnline()) moveTo({ ...position, name: null });
  });
  useEffect(() => {
    if (userPosition) moveToAwaitedPosition(userPosition);
  }, [userPosition]);

  return {
    targetBounds,
    visibleBounds,
    searchBounds,
    hasLeftSearchArea,
    moveTo,
    searchVisibleArea,
    widenSearch,
    followUser,
    stopFollowingUser,
    recordBounds,
  };
}

export type MapCamera = ReturnType<typeof useMapCamera>;
