import type { Bounds } from '@/lib/geo/bounds';
import type { Position } from '@/lib/geo/distance';
import { type Point, projectPosition, unprojectPoint } from '@/lib/geo/mercator';

export type Size = { width: number; height: number };

/** `center` is in Mercator degrees, and `scale` in pixels per degree. */
export type Camera = Size & { center: Point; scale: number };

const MIN_SCALE = 12;
const MAX_SCALE = 400_000;

function clampScale(scale: number): number {
  return Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));
}

export function fitCamera(bounds: Bounds, size: Size): Camera {
  const topLeft = projectPosition({ lat: bounds.north, lng: bounds.west });
  const bottomRight = projectPosition({ lat: bounds.south, lng: bounds.east });
  return {
    ...size,
    center: { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 },
    scale: clampScale(
      Math.min(size.width / (bottomRight.x - topLeft.x), size.height / (bottomRight.y - topLeft.y)),
    ),
  };
}

export function convertPointToPixel(camera: Camera, point: Point): Point {
  return {
    x: (point.x - camera.center.x) * camera.scale + camera.width / 2,
    y: (point.y - camera.center.y) * camera.scale + camera.height / 2,
  };
}

export function convertPixelToPoint(camera: Camera, pixel: Point): Point {
  return {
    x: (pixel.x - camera.width / 2) / camera.scale + camera.center.x,
    y: (pixel.y - camera.height / 2) / camera.scale + camera.center.y,
  };
}

export function convertPositionToPixel(camera: Camera, position: Position): Point {
  return convertPointToPixel(camera, projectPosition(position));
}

export function convertPixelToPosition(camera: Camera, pixel: Point): Position {
  return unprojectPoint(convertPixelToPoint(camera, pixel));
}

export function getVisibleBounds(camera: Camera): Bounds {
  const topLeft = convertPixelToPosition(camera, { x: 0, y: 0 });
  const bottomRight = convertPixelToPosition(camera, { x: camera.width, y: camera.height });
  return { west: topLeft.lng, south: bottomRight.lat, east: bottomRight.lng, north: topLeft.lat };
}

export function panCamera(camera: Camera, pixelOffset: Point): Camera {
  const x = camera.center.x - pixelOffset.x / camera.scale;
  const y = camera.center.y - pixelOffset.y / camera.scale;
  return { ...camera, center: { x, y } };
}

/** Zooms so that the point under `focusPixel` stays there. */
export function zoomCamera(camera: Camera, factor: number, focusPixel: Point): Camera {
  const zoomed = { ...camera, scale: clampScale(camera.scale * factor) };
  const movedPixel = convertPointToPixel(zoomed, convertPixelToPoint(camera, focusPixel));
  return panCamera(zoomed, { x: focusPixel.x - movedPixel.x, y: focusPixel.y - movedPixel.y });
}
