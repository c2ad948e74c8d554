const KM_PER_DEGREE = 111.2;

export function computeDistanceKm(from, to) {
  const lngScale = Math.cos((from.lat * Math.PI) / 180);
  return KM_PER_DEGREE * Math.hypot(from.lat - to.lat, (from.lng - to.lng) * lngScale);
}

function findMinimum(items, getValue) {
  let minimum = { item: undefined, value: Infinity };
  for (const item of items) {
    const value = getValue(item);
    if (value < minimum.value) minimum = { item, value };
  }
  return minimum.item;
}

export function findNearest(points, origin, maxDistanceKm = Infinity) {
  const nearest = findMinimum(points, (point) => computeDistanceKm(origin, point));
  return nearest && computeDistanceKm(origin, nearest) <= maxDistanceKm ? nearest : undefined;
}

/** Return the point with the least total distance to the others, which outliers do not move. */
export function findMedoid(points) {
  return findMinimum(points, (candidate) =>
    points.reduce((total, point) => total + computeDistanceKm(candidate, point), 0),
  );
}

export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}
