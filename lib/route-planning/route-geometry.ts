import { type Bounds, getBoundsAround, getBoundsCenter } from '@/lib/geo/bounds';
import { computeDistanceMeters, type Position } from '@/lib/geo/distance';

const MIN_RADIUS_METERS = 100;
const PADDING_FACTOR = 1.3;
/** A pin's width, as a fraction of the map's radius. */
const PIN_SIZE_FRACTION = 0.25;

interface StopGroup {
  position: Position;
  stopNumbers: number[];
}

export interface RouteGeometry {
  bounds: Bounds;
  /** From the origin, through the stops, and back. */
  polyline: Position[];
  /** Stops whose pins would overlap share one. */
  stopGroups: StopGroup[];
}

function groupStops(stops: Position[], minDistanceMeters: number): StopGroup[] {
  const groups: StopGroup[] = [];
  for (const [index, position] of stops.entries()) {
    const overlappedGroup = groups.find(
      (group) => computeDistanceMeters(group.position, position) < minDistanceMeters,
    );
    if (overlappedGroup) overlappedGroup.stopNumbers.push(index + 1);
    else groups.push({ position, stopNumbers: [index + 1] });
  }
  return groups;
}

export function computeRouteGeometry(origin: Position, stops: Position[]): RouteGeometry {
  const polyline = [origin, ...stops, origin];
  const latitudes = polyline.map(({ lat }) => lat);
  const longitudes = polyline.map(({ lng }) => lng);
  const center = getBoundsCenter({
    west: Math.min(...longitudes),
    south: Math.min(...latitudes),
    east: Math.max(...longitudes),
    north: Math.max(...latitudes),
  });
  const distances = polyline.map((position) => computeDistanceMeters(center, position));
  const radiusMeters = Math.max(MIN_RADIUS_METERS, ...distances) * PADDING_FACTOR;
  return {
    bounds: getBoundsAround(center, radiusMeters),
    polyline,
    stopGroups: groupStops(stops, radiusMeters * PIN_SIZE_FRACTION),
  };
}
