// Writes tsuide/places/data/. Run by hand, as docs/place-search.md describes.
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { buildAreas } from './areas.mjs';
import { loadSources } from './sources.mjs';
import { completeStations, mergeStations } from './stations.mjs';

const OUTPUT_DIRECTORY = new URL('../../tsuide/places/data/', import.meta.url);

function writeTable(fileName, rows) {
  const lines = rows.map((row) => Object.values(row).join('\t')).sort();
  const text = `${[Object.keys(rows[0]).join('\t'), ...lines].join('\n')}\n`;
  writeFileSync(new URL(fileName, OUTPUT_DIRECTORY), gzipSync(text, { level: 9 }));
  console.log(`${fileName}: ${rows.length} rows`);
}

const [packageDirectory] = process.argv.slice(2);
if (!packageDirectory) throw new Error('Usage: node build.mjs <directory that holds node_modules>');

const sources = await loadSources(packageDirectory);
const stations = mergeStations(sources.trainStations);
const areas = buildAreas(sources, stations);

writeTable(
  'areas.tsv.gz',
  areas.map((area) => ({
    path: area.path,
    kind: area.kind,
    name: area.name,
    reading: area.reading,
    county: area.county ?? '',
    county_reading: area.countyReading ?? '',
    lat: area.lat.toFixed(5),
    lng: area.lng.toFixed(5),
    position_uncertainty: area.uncertainty ?? 0,
    population: area.population,
  })),
);
writeTable(
  'stations.tsv.gz',
  completeStations(stations, areas, sources).map((station) => ({
    area_path: station.areaPath,
    name: station.name,
    spellings: station.spellings.join('|'),
    lines: [...new Set(station.lines)].join('|'),
    line_count: station.lineCount,
    neighbour_count: station.neighbourCount,
    lat: station.lat.toFixed(5),
    lng: station.lng.toFixed(5),
  })),
);
// A code that several towns share keeps the first of them.
const townsByCode = new Map(sources.towns.toReversed().map((town) => [town.code, town]));
writeTable(
  'postal_codes.tsv.gz',
  [...townsByCode.values()].map((town) => ({
    code: town.code,
    area_code: town.areaCode,
    town: town.name,
  })),
);
