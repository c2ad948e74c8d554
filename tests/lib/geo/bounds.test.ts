import { clampBounds, getBoundsAround, getBoundsRadiusMeters } from '@/lib/geo/bounds';

it('returns the radius that the bounds were built with', () => {
  expect(getBoundsRadiusMeters(getBoundsAround({ lat: 35.68, lng: 139.76 }, 700, 2))).toBeCloseTo(
    700,
  );
});

it('clamps bounds that pass the pole and the date line', () => {
  expect(clampBounds({ west: 90, south: -20, east: 200, north: 95 })).toEqual({
    west: 90,
    south: -20,
    east: 180,
    north: 85,
  });
});

it('widens bounds that lie wholly outside the range', () => {
  expect(clampBounds({ west: 190, south: 10, east: 200, north: 20 })).toMatchObject({
    west: -180,
    east: 180,
  });
});
