import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDevice } from '@/lib/device/context';
import type { LocationAdapter, PermissionStatus } from '@/lib/device/types';
import type { Position } from '@/lib/geo/distance';

const LOCATION_QUERY_KEY = ['user-location'];
const SLOW_FIX_DELAY_MS = 8000;

export type LocationProblem =
  Exclude<PermissionStatus, 'granted'> | 'servicesOff' | 'slowFix' | 'noFix';

interface LocationResult {
  position?: Position;
  problem?: LocationProblem;
}

async function readLocation(
  location: LocationAdapter,
  onLastKnownPosition: (position: Position) => void,
): Promise<LocationResult> {
  const permission = await location.getPermission();
  if (permission !== 'granted') return { problem: permission };
  if (!(await location.hasServicesEnabled())) return { problem: 'servicesOff' };
  const lastKnownPosition = await location.getLastKnownPosition();
  if (lastKnownPosition) onLastKnownPosition(lastKnownPosition);
  return { position: await location.getCurrentPosition() };
}

function useIsSlow(isFetching: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isFetching) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_FIX_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isFetching]);
  return isSlow;
}

/** Reads the position without prompting, and again on foregrounding: settings may have changed. */
export function useUserLocation() {
  const { location } = useDevice();
  const queryClient = useQueryClient();
  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: LOCATION_QUERY_KEY,
    queryFn: () =>
      readLocation(location, (position) =>
        queryClient.setQueryData(LOCATION_QUERY_KEY, { position }),
      ),
    refetchOnWindowFocus: 'always',
  });
  const isSlow = useIsSlow(isFetching);

  function getProblem(): LocationProblem | undefined {
    if (data?.position) return undefined;
    if (isFetching) return isSlow ? 'slowFix' : undefined;
    return isError ? 'noFix' : data?.problem;
  }

  /** Prompts for the permission if the system still allows that, then takes a new fix. */
  async function requestLocation(): Promise<void> {
    await location.requestPermission();
    await queryClient.cancelQueries({ queryKey: LOCATION_QUERY_KEY });
    await refetch();
  }

  return {
    position: data?.position,
    problem: getProblem(),
    isLocating: isFetching,
    requestLocation,
  };
}
