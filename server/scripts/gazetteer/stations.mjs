// Builds stations. The source's English names are machine translations and its addresses are
// Google's, so readings and municipalities are derived from the other sources.
import { computeDistanceKm, findMedoid, findNearest, groupBy } from './geometry.mjs';

const MAX_TOWN_DISTANCE_KM = 10;
const NEIGHBOUR_RADIUS_KM = 3;
const MAX_COMPOUND_LENGTH = 6;
const SUFFIX_READINGS = {
  川: ['カワ', 'ガワ'],
  橋: ['ハシ', 'バシ'],
  口: ['クチ', 'グチ'],
  坂: ['サカ', 'ザカ'],
  沢: ['サワ', 'ザワ'],
  島: ['シマ', 'ジマ'],
  山: ['ヤマ', 'サン'],
  台: ['ダイ'],
  前: ['マエ'],
  市: ['シ'],
  寺: ['ジ', 'デラ'],
  町: ['マチ'],
};
const PREFIX_READINGS = {
  新: 'シン',
  東: 'ヒガシ',
  西: 'ニシ',
  南: 'ミナミ',
  北: 'キタ',
  上: 'カミ',
  下: 'シモ',
  中: 'ナカ',
  元: 'モト',
  JR: 'JR',
};

/** The source repeats a station for each line, and for each prefecture that the line enters. */
export function mergeStations(trainStations) {
  const rows = trainStations.map((row) => {
    const [name, alias] = row.name.ja.normalize('NFKC').split(/[(〈)〉]/);
    return {
      row,
      name: name.replace(/駅$/, ''),
      alias,
      lat: row.location.lat,
      lng: row.location.lng,
    };
  });
  return [...groupBy(rows, ({ row, name }) => `${row.gid} ${name}`).values()].map((group) => {
    const { row, name, lat, lng } = findMedoid(group);
    // A station's id is its line's id followed by two digits.
    const lineIds = new Set(group.map((member) => Math.floor(member.row.id / 100)));
    const ownLines = row.lines.filter((line) => lineIds.has(line.id));
    return {
      name,
      aliases: group.flatMap(({ alias }) => (alias?.length > 1 ? [alias] : [])),
      lat,
      lng,
      lines: (ownLines.length > 0 ? ownLines : row.lines).map((line) =>
        line.name.ja.normalize('NFKC').replace(/\(.*\)/, ''),
      ),
      lineCount: row.lines.length,
      prefectureNames: new Set(group.map((member) => member.row.prefecture.name.ja)),
    };
  });
}

function listDictionaryReadings(name, tokenizer) {
  const readings = [name, `${name}駅`].map((text) =>
    tokenizer
      .tokenize(text)
      .map((token) => token.reading ?? token.surface_form)
      .join('')
      .replace(text === name ? '' : /エキ$/, ''),
  );
  return [...readings, ...listPlaceNameReadings(name, tokenizer)];
}

/** The tokenizer picks one reading; its lattice has every reading of the name as a proper noun. */
function listPlaceNameReadings(name, tokenizer) {
  const readings = [];
  for (const node of tokenizer.getLattice(name).nodes_end_at[name.length] ?? []) {
    if (node.type === 'KNOWN' && node.start_pos === 1) {
      const features = tokenizer.token_info_dictionary.getFeatures(node.name).split(',');
      if (features[2] === '固有名詞' && features[3] !== '人名') readings.push(features[8]);
    }
  }
  return readings;
}

/** Read the name as two place names. For example 二子 + 玉川, or 江戸 + 川. */
function listCompoundReadings(name, tokenizer) {
  const readings = [];
  for (let index = 2; index < name.length && name.length <= MAX_COMPOUND_LENGTH; index += 1) {
    for (const head of listPlaceNameReadings(name.slice(0, index), tokenizer)) {
      const rest = name.slice(index);
      const tails =
        rest.length > 1 ? listDictionaryReadings(rest, tokenizer) : (SUFFIX_READINGS[rest] ?? []);
      readings.push(...tails.map((tail) => head + tail));
    }
  }
  return readings;
}

function listReadings(name, sources, areasByStem) {
  const readings = [
    ...listDictionaryReadings(name, sources.tokenizer),
    ...(areasByStem.get(name) ?? []).map((area) =>
      area.reading.replace(/(シ|ク|マチ|チョウ|ムラ|ソン)$/, ''),
    ),
  ];
  readings.push(...listCompoundReadings(name, sources.tokenizer));
  for (const [prefix, prefixReading] of Object.entries(PREFIX_READINGS)) {
    if (name.startsWith(prefix) && name.length > prefix.length + 1) {
      const rest = listReadings(name.slice(prefix.length), sources, areasByStem);
      readings.push(...rest.map((reading) => prefixReading + reading));
    }
  }
  // 町 is read either way, and only local usage decides.
  if (name.endsWith('町')) {
    readings.push(
      ...readings.flatMap((text) => [
        text.replace(/マチ$/, 'チョウ'),
        text.replace(/チョウ$/, 'マチ'),
      ]),
    );
  }
  return [...new Set(readings)].filter((reading) => !/\p{sc=Han}/u.test(reading));
}

export function completeStations(stations, areas, sources) {
  const localAreas = areas.filter((area) => area.kind !== 'prefecture');
  const areasByCode = new Map(localAreas.map((area) => [area.code, area]));
  const areasByStem = groupBy(localAreas, (area) => area.name.slice(0, -1));
  const townsByName = groupBy(sources.towns, (town) => town.name.replace(/町$/, ''));
  const isOnRoute = (station, area) => station.prefectureNames.has(area.prefectureName);

  // A station that is named after a town of a nearby municipality marks that municipality.
  const markers = localAreas.map((area) => ({ ...area, area }));
  for (const station of stations) {
    const towns = townsByName.get(station.name.replace(/町$/, '')) ?? [];
    const namesakes = [
      ...towns.map((town) => areasByCode.get(town.areaCode)),
      ...(areasByStem.get(station.name) ?? []),
    ];
    const area = findNearest(
      namesakes.filter((item) => isOnRoute(station, item)),
      station,
      MAX_TOWN_DISTANCE_KM,
    );
    if (area) markers.push({ lat: station.lat, lng: station.lng, area });
  }

  return stations.map((station) => {
    const { area } = findNearest(
      markers.filter((marker) => isOnRoute(station, marker.area)),
      station,
    );
    const geonames = sources.geonames.filter((place) => place.aliases.includes(station.name));
    const namesake = findNearest(geonames, station, MAX_TOWN_DISTANCE_KM);
    const names = [station.name, ...station.aliases];
    const readings = names.flatMap((name) => listReadings(name, sources, areasByStem));
    return {
      ...station,
      areaPath: area.path,
      spellings: [
        ...new Set([...station.aliases, ...readings, ...(namesake ? [namesake.latinName] : [])]),
      ],
      neighbourCount:
        stations.filter((other) => computeDistanceKm(station, other) <= NEIGHBOUR_RADIUS_KM)
          .length - 1,
    };
  });
}
