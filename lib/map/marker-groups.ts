import { type Bounds, containsPosition, padBounds } from '@/lib/geo/bounds';
import { computeDistanceMeters, type Position } from '@/lib/geo/distance';
import { type Point, projectPosition } from '@/lib/geo/mercator';

// The map stutters above 100 markers, and one of them shows the worker's own position.
const MAX_GROUPS = 99;
const MARKER_WIDTH = 84;
const MARKER_HEIGHT = 44;
const OFFSCREEN_MARGIN_FRACTION = 0.5;
const SAME_ADDRESS_METERS = 25;
const MAX_SELECTABLE_GROUP_SIZE = 6;
const MAX_SELECTABLE_GROUP_RADIUS_METERS = 300;

/** The marker sits on the first item. */
export type MarkerGroup<Item> = [Item, ...Item[]];

function groupOverlappingItems<Item extends Position>(
  items: Item[],
  degreesPerPixel: number,
): MarkerGroup<Item>[] {
  const groups: { point: Point; items: MarkerGroup<Item> }[] = [];
  for (const item of items) {
    const point = projectPosition(item);
    const overlappedGroup = groups.find(
      (group) =>
        Math.abs(group.point.x - point.x) < MARKER_WIDTH * degreesPerPixel &&
        Math.abs(group.point.y - point.y) < MARKER_HEIGHT * degreesPerPixel,
    );
    if (overlappedGroup) overlappedGroup.items.push(item);
    else groups.push({ point, items: [item] });
  }
  return groups.map((group) => group.items);
}

/** Groups the items in and around view so that markers never overlap or exceed their limit. */
export function groupIntoMarkers<Item extends Position>(
  items: Item[],
  visibleBounds: Bounds,
  mapWidth: number,
): MarkerGroup<Item>[] {
  const paddedBounds = padBounds(visibleBounds, OFFSCREEN_MARGIN_FRACTION);
  const nearbyItems = items.filter((item) => containsPosition(paddedBounds, item));
  let degreesPerPixel = Math.max(
    (visibleBounds.east - visibleBounds.west) / mapWidth,
    Number.EPSILON,
  );
  let groups = groupOverlappingItems(nearbyItems, degreesPerPixel);
  while (groups.length > MAX_GROUPS) {
    degreesPerPixel *= 1.5;
    groups = groupOverlappingItems(nearbyItems, degreesPerPixel);
  }
  return groups;
}

export function getGroupRadiusMeters([first, ...others]: MarkerGroup<Position>): number {
  return Math.max(0, ...others.map((item) => computeDistanceMeters(first, item)));
}

/**
 * Whether a tap selects the whole group instead of zooming in. Zooming cannot separate the tasks of
 * one address, and a few neighbours are quicker to swipe through.
 */
export function isSelectableGroup(group: MarkerGroup<Position>): boolean {
  const maxRadiusMeters =
    group.length <= MAX_SELECTABLE_GROUP_SIZE
      ? MAX_SELECTABLE_GROUP_RADIUS_METERS
      : SAME_ADDRESS_METERS;
  return getGroupRadiusMeters(group) <= maxRadiusMeters;
}
