import { type Position, toRadians } from './distance';

/** A point on the flat map, in degrees of longitude. As on a screen, `y` grows downward. */
export type Point = { x: number; y: number };

export function projectPosition({ lat, lng }: Position): Point {
  return { x: lng, y: (-Math.asinh(Math.tan(toRadians(lat))) * 180) / Math.PI };
}

export function unprojectPoint({ x, y }: Point): Position {
  return { lat: (Math.atan(Math.sinh(toRadians(-y))) * 180) / Math.PI, lng: x };
}
