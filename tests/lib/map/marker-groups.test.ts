import { getBoundsAround } from '@/lib/geo/bounds';
import { getGroupRadiusMeters, groupIntoMarkers, isSelectableGroup } from '@/lib/map/marker-groups';

const CENTER = { lat: 35.68, lng: 139.76 };
const BOUNDS = getBoundsAround(CENTER, 700);
const GRID = Array.from({ length: 196 }, (_, index) => ({
  lat: BOUNDS.south + ((BOUNDS.north - BOUNDS.south) * Math.floor(index / 14)) / 14,
  lng: BOUNDS.west + ((BOUNDS.east - BOUNDS.west) * (index % 14)) / 14,
}));

it('leaves room for the position marker within 100 markers', () => {
  expect(groupIntoMarkers(GRID, BOUNDS, 1366).length).toBeLessThanOrEqual(99);
});

it('keeps every item when it merges groups', () => {
  expect(groupIntoMarkers(GRID, BOUNDS, 1366).flat()).toHaveLength(GRID.length);
});

it('omits items far outside the view', () => {
  expect(groupIntoMarkers([{ lat: 34.7, lng: 135.5 }], BOUNDS, 390)).toEqual([]);
});

it('separates two addresses once the map is zoomed to their group', () => {
  const neighbor = { ...CENTER, lng: CENTER.lng + 0.0003 };
  const zoomedBounds = getBoundsAround(CENTER, 1.6 * getGroupRadiusMeters([CENTER, neighbor]));

  expect(groupIntoMarkers([CENTER, neighbor], zoomedBounds, 320)).toHaveLength(2);
});

it.each([
  { size: 20, radiusMeters: 24, expected: true },
  { size: 7, radiusMeters: 26, expected: false },
  { size: 6, radiusMeters: 299, expected: true },
  { size: 2, radiusMeters: 301, expected: false },
])('$size tasks within $radiusMeters m are selectable: $expected', (testCase) => {
  const farthest = { ...CENTER, lat: getBoundsAround(CENTER, testCase.radiusMeters).north };
  const others = Array.from({ length: testCase.size - 1 }, () => farthest);

  expect(isSelectableGroup([CENTER, ...others])).toBe(testCase.expected);
});
