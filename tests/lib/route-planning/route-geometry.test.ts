import { containsPosition } from '@/lib/geo/bounds';
import { computeRouteGeometry } from '@/lib/route-planning/route-geometry';

const ORIGIN = { lat: 35.68, lng: 139.76 };
const NORTH = { lat: 35.69, lng: 139.76 };
const EAST = { lat: 35.68, lng: 139.78 };

it('closes the polyline at the origin', () => {
  const { polyline } = computeRouteGeometry(ORIGIN, [NORTH, EAST]);

  expect(polyline).toEqual([ORIGIN, NORTH, EAST, ORIGIN]);
});

it.each([ORIGIN, NORTH, EAST])('keeps %j inside the bounds', (position) => {
  const { bounds } = computeRouteGeometry(ORIGIN, [NORTH, EAST]);

  expect(containsPosition(bounds, position)).toBe(true);
});

it('groups the stops of one address', () => {
  const { stopGroups } = computeRouteGeometry(ORIGIN, [NORTH, NORTH, EAST]);

  expect(stopGroups.map(({ stopNumbers }) => stopNumbers)).toEqual([[1, 2], [3]]);
});
