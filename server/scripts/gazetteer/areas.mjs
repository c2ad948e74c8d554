// Builds prefectures, municipalities and wards. Japan Post lists all of them, without positions.
import { computeDistanceKm, findMedoid, findNearest, groupBy } from './geometry.mjs';

const WARD_PATTERN = /^(.+市)(.+区)$/;
const COUNTY_PATTERN = /^(.+?郡|三宅島|八丈島)(.+[町村])$/;
const SUFFIX_READING_PATTERN = /(シ|ク|マチ|チョウ|ムラ|ソン)$/;
const MAX_SOURCE_DISAGREEMENT_KM = 25;
const MAX_DISTANCE_FROM_NEIGHBOUR_KM = 70;
const MAX_ROUNDING_ERROR_KM = 3;
const MAX_WARD_DISTANCE_KM = 22;

function listMunicipalitiesAndWards(sources) {
  const areas = new Map();
  for (const [code, [name, halfWidthReading]] of Object.entries(sources.municipalities).sort()) {
    const reading = halfWidthReading.normalize('NFKC');
    const prefectureCode = code.slice(0, 2);
    const prefectureName = sources.prefectures[prefectureCode][0];
    const base = { kind: 'municipality', path: `${prefectureCode}/${code}/`, code, prefectureName };
    const ward = WARD_PATTERN.exec(name);
    const county = COUNTY_PATTERN.exec(name);
    if (ward) {
      // Japan Post omits a city that has wards. Its code is the first ward's, rounded down to ten.
      const [, cityReading, wardReading] = /^(.{2,}?シ)(?!マシ|ュ)(.+)$/.exec(reading);
      const cityCode = String(Number(code) - (Number(code) % 10));
      const city = areas.get(ward[1]) ?? {
        ...base,
        code: cityCode.padStart(5, '0'),
        path: `${prefectureCode}/${cityCode.padStart(5, '0')}/`,
        name: ward[1],
        reading: cityReading,
      };
      areas.set(ward[1], city);
      const path = `${city.path}${code}/`;
      areas.set(code, { ...base, kind: 'ward', path, city, name: ward[2], reading: wardReading });
    } else if (county) {
      const [, countyReading, townReading] = /^(.+?グン|.+?ジマ(?=ミヤケ|ハチジョウ))(.+)$/.exec(
        reading,
      );
      areas.set(code, {
        ...base,
        name: county[2],
        reading: townReading,
        county: county[1],
        countyReading,
      });
    } else {
      areas.set(code, { ...base, name, reading });
    }
  }
  return [...areas.values()];
}

function findGeonames(area, sources) {
  const foldLatin = (text) =>
    text
      .toLowerCase()
      .replace(/[^a-z]/g, '')
      .replace(/(?<=[ou])u|(?<=o)o/g, '');
  const latinNames = [area.reading, area.reading.replace(SUFFIX_READING_PATTERN, '')].map(
    (reading) => foldLatin(sources.wanakana.toRomaji(reading)),
  );
  return sources.geonames.filter(
    (place) => place.aliases.includes(area.name) || latinNames.includes(foldLatin(place.latinName)),
  );
}

function isOfficeStation(stationName, area) {
  return stationName === `${area.name}役所` || stationName === `${area.name}役所前`;
}

/** How far the town import may move the area towards its towns, from 0 to 1. */
function computeUncertainty(area, position, hasOsmPosition) {
  // OpenStreetMap's middle of a Tokyo ward may be in the bay.
  if (hasOsmPosition) return area.name.endsWith('区') ? 0.5 : 0;
  return position?.population > 0 || isOfficeStation(position?.name, area) ? 0 : 1;
}

/** Without a source position, an area is at the stations that are named after it or its towns. */
function estimatePosition(area, stations, townsByArea, origin, maxDistanceKm) {
  const townNames = (townsByArea.get(area.code) ?? []).map((town) => town.name);
  const nearby = stations.filter((station) => computeDistanceKm(origin, station) <= maxDistanceKm);
  const stem = area.name.slice(0, -1);
  const offices = nearby.filter(({ name }) => isOfficeStation(name, area));
  // Every city has a 中央 or a 北, so such a stem says nothing about the ward.
  const namesakes = nearby.filter(
    ({ name }) => name === stem && stem.length > 1 && stem !== '中央',
  );
  const inTowns = nearby.filter(
    ({ name }) => name.length > 1 && townNames.some((town) => town.startsWith(name)),
  );
  return findMedoid(offices) ?? findMedoid(namesakes) ?? findMedoid(inTowns);
}

/** GeoNames marks the town centre; OpenStreetMap often marks the middle of the territory. */
function choosePosition(area, osmPosition, geonames, stations) {
  const centre = findNearest(geonames, osmPosition, MAX_SOURCE_DISAGREEMENT_KM);
  if (!centre) {
    const namesakes = stations.filter((station) => `${station.name}市` === area.name);
    return findNearest(namesakes, osmPosition, MAX_SOURCE_DISAGREEMENT_KM) ?? osmPosition;
  }
  // Many GeoNames positions are rounded to an arc minute, about 2 km.
  const isRounded = [centre.lat, centre.lng].every(
    (degrees) => Math.abs(degrees * 60 - Math.round(degrees * 60)) < 0.001,
  );
  const isOsmNearCentre = computeDistanceKm(centre, osmPosition) <= MAX_ROUNDING_ERROR_KM;
  return isRounded && isOsmNearCentre ? { ...centre, ...osmPosition } : centre;
}

export function buildAreas(sources, stations) {
  const areas = listMunicipalitiesAndWards(sources);
  const townsByArea = groupBy(sources.towns, (town) => town.areaCode);
  let previous;
  for (const area of areas) {
    const osm = sources.osmPlaces.find(
      (place) =>
        !area.city && place.state_ja === area.prefectureName && place.city_ja === area.name,
    );
    const osmPosition = osm && { lat: osm.latitude, lng: osm.longitude };
    const geonames = findGeonames(area, sources);
    let position;
    if (area.city) {
      position = estimatePosition(area, stations, townsByArea, area.city, MAX_WARD_DISTANCE_KM);
    } else if (osmPosition) {
      position = choosePosition(area, osmPosition, geonames, stations);
    } else {
      // Codes are in geographic order, so the previous area rules out distant namesakes.
      position =
        findNearest(geonames, previous, MAX_DISTANCE_FROM_NEIGHBOUR_KM) ??
        estimatePosition(area, stations, townsByArea, previous, MAX_DISTANCE_FROM_NEIGHBOUR_KM) ??
        geonames.find((place) => place.aliases.includes(area.name));
    }
    if (!position) console.warn(`No position for ${area.city?.name ?? ''}${area.name}`);
    const fallback = area.city ?? previous;
    const { lat, lng, population = 0 } = position ?? { lat: fallback.lat, lng: fallback.lng };
    const uncertainty = computeUncertainty(area, position, osm !== undefined);
    Object.assign(area, { lat, lng, population, uncertainty });
    previous = area;
  }
  return [...buildPrefectures(sources, areas), ...areas];
}

/** A prefecture is at its capital, where a visitor expects the map to open. */
function buildPrefectures(sources, areas) {
  const municipalities = areas.filter((area) => area.kind === 'municipality');
  const capitals = sources.geonames
    .filter((place) => place.isPrefecturalCapital)
    .map((place) => findNearest(municipalities, place));
  return Object.entries(sources.prefectures).map(([code, [name, reading]]) => {
    const { lat, lng } = capitals.find((area) => area.prefectureName === name);
    return {
      kind: 'prefecture',
      path: `${code}/`,
      name,
      reading: reading.normalize('NFKC'),
      lat,
      lng,
      population: 0,
    };
  });
}
