import { type Position, toRadians } from './distance';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;
const MAX_LATITUDE = 85;
const MAX_LONGITUDE = 180;

/** Returns a box that reaches `radiusMeters` east and west, with the given height-to-width ratio. */
export function getBoundsAround(
  { lat, lng }: Position,
  radiusMeters: number,
  heightRatio = 1,
): Bounds {
  const radiusDegrees = radiusMeters / METERS_PER_DEGREE_OF_LATITUDE;
  const latRadius = radiusDegrees * heightRatio;
  const lngRadius = radiusDegrees / Math.cos(toRadians(lat));
  return {
    west: lng - lngRadius,
    south: lat - latRadius,
    east: lng + lngRadius,
    north: lat + latRadius,
  };
}

export function getBoundsCenter({ west, south, east, north }: Bounds): Position {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Returns the distance from the centre to the east edge. */
export function getBoundsRadiusMeters(bounds: Bounds): number {
  const metersPerDegree =
    METERS_PER_DEGREE_OF_LATITUDE * Math.cos(toRadians(getBoundsCenter(bounds).lat));
  return ((bounds.east - bounds.west) / 2) * metersPerDegree;
}

/** Adds `fraction` of the width and of the height to each side. */
export function padBounds({ west, south, east, north }: Bounds, fraction: number): Bounds {
  const lngPadding = (east - west) * fraction;
  const latPadding = (north - south) * fraction;
  return {
    west: west - lngPadding,
    south: south - latPadding,
    east: east + lngPadding,
    north: north + latPadding,
  };
}

export function containsPosition(bounds: Bounds, { lat, lng }: Position): boolean {
  return bounds.south <= lat && lat <= bounds.north && bounds.west <= lng && lng <= bounds.east;
}

function clampMagnitude(value: number, limit: number): number {
  return Math.max(-limit, Math.min(limit, value));
}

/** Limits each edge to the API's range. The box may be a single point. */
export function clampEdges({ west, south, east, north }: Bounds): Bounds {
  return {
    west: clampMagnitude(west, MAX_LONGITUDE),
    south: clampMagnitude(south, MAX_LATITUDE),
    east: clampMagnitude(east, MAX_LONGITUDE),
    north: clampMagnitude(north, MAX_LATITUDE),
  };
}

/** Limits a zoomed-out map's bounds, which can pass the poles or the date line, to the API's range. */
export function clampBounds(bounds: Bounds): Bounds {
  const { west, south, east, north } = clampEdges(bounds);
  return {
    ...(west < east ? { west, east } : { west: -MAX_LONGITUDE, east: MAX_LONGITUDE }),
    ...(south < north ? { south, north } : { south: -MAX_LATITUDE, north: MAX_LATITUDE }),
  };
}
