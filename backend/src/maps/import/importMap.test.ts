import { readdir, readFile, truncate, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { writeOsmFile } from '../../demo/town/osmFile';
import { inventTown } from '../../demo/town/town';
import { makeTempDir, removeDir } from '../../testing/database';
import { drawMap, installSketch, tileAt } from '../../testing/maps';
import { startCommand } from '../../testing/serverProcess';
import { filesOf, mapsDir, readCurrentMap, scratchPath } from '../mapFolder';
import { openMaps } from '../maps';
import { tileSourceOf } from '../tiles/baseMap';
import { createTileCutter } from '../tiles/cutTile';
import { buildBaseMap } from './buildBaseMap';
import { copyExtract } from './copyExtract';
import { importMap } from './importMap';
import { namedFeaturesOf } from './namedFeatures';
import { needsOf } from './needs';
import { encloses, seaOutlines } from './outlines';
import { encodeBlock, encodeHeader } from './pbfWriter';
import { readExtract } from './readExtract';

const { data, at } = drawMap({
  drawing: `
a---b---c   d-------e
  t         | h-i   |
j---k       | g-/   |
| u |       f-------o
m---l`,
  ways: {
    abc: { highway: 'primary', name: 'Tonk Road', old_name: 'Tonk Marg', surface: 'asphalt' },
    jklmj: { amenity: 'hospital', name: 'City Hospital' },
    deo: { source: 'survey' },
    dfo: { boundary: 'administrative', admin_level: '2', name: 'A border' },
    ghig: { source: 'survey' },
  },
  nodes: { t: { place: 'suburb', name: 'बनी पार्क', 'name:en': 'Bani Park', 'addr:postcode': '302016' } },
  relations: [
    {
      members: { deo: 'outer', dfo: 'outer', ghig: 'inner' },
      tags: { type: 'multipolygon', natural: 'water', name: 'Man Sagar' },
    },
    { members: { abc: '' }, tags: { type: 'route', route: 'bus', name: 'Bus 7' } },
  ],
});
const node = (id) => ({ type: 'node', id, lat: 21, lon: 79 + id / 100 });
const way = (id, name = 'Lane') => ({ type: 'way', id, refs: [1, 2], tags: { highway: 'primary', name } });
const fileOf = (...blocks) => [encodeHeader(), ...blocks.map(encodeBlock)];
let dataDir, file, bytes;

beforeAll(async () => {
  dataDir = await makeTempDir();
  file = path.join(dataDir, 'drawn.osm.pbf');
  await writeOsmFile(file, data);
  bytes = await readFile(file);
});
afterAll(() => removeDir(dataDir));

test('named nodes, ways and relations are kept with their other names, but not routes or borders', async () => {
  const near = ({ lat, lon }) => ({ lat: expect.closeTo(lat, 2), lon: expect.closeTo(lon, 2) });
  expect(namedFeaturesOf(await readExtract(file, () => {}))).toEqual([
    {
      ...at('t'),
      tags: { place: 'suburb', name: 'बनी पार्क', 'name:en': 'Bani Park', 'addr:postcode': '302016' },
    },
    { ...at('b'), span: 800, tags: { highway: 'primary', name: 'Tonk Road', old_name: 'Tonk Marg' } },
    { ...near(at('u')), span: 447, tags: { amenity: 'hospital', name: 'City Hospital' } },
    { ...near(at('i')), span: 854, tags: { natural: 'water', name: 'Man Sagar' } },
  ]);
});

test('a tile has the roads, labels and areas, a lake with its island, and no border', async () => {
  const extract = await readExtract(file, () => {});
  const cut = createTileCutter(
    [buildBaseMap(extract, namedFeaturesOf(extract), [79.1, 21.09, 79.13, 21.1])].map(tileSourceOf),
  );
  const { layers } = new VectorTile(new PbfReader(cut(tileAt(at('c'), 12))));
  expect(
    Object.fromEntries(
      Object.entries(layers).map(([name, layer]) => [name, { ...layer.feature(0).properties }]),
    ),
  ).toEqual({
    coverage: {},
    road: { class: 'primary', name: 'Tonk Road' },
    land: { class: 'hospital' },
    water: {},
    place: { class: 'suburb', name: 'Bani Park', rank: 3 },
    hospital: { name: 'City Hospital', rank: 1 },
  });
  expect(layers.water.feature(0).loadGeometry()).toHaveLength(2);
  const closer = new VectorTile(new PbfReader(cut(tileAt(at('i'), 14))));
  expect(closer.layers.water.feature(1).properties.name).toBe('Man Sagar');
});

test.each([
  [
    'a west coast',
    [
      [
        [4, 9.9],
        [5, 5],
        [4, 0.1],
      ],
    ],
    [
      [1, 5],
      [0.1, 0.1],
    ],
    [
      [8, 5],
      [9.9, 9.9],
    ],
  ],
  [
    'an east coast',
    [
      [
        [4, 0.1],
        [5, 5],
        [4, 9.9],
      ],
    ],
    [
      [8, 5],
      [9.9, 0.1],
    ],
    [[1, 5]],
  ],
  [
    'a peninsula',
    [
      [
        [4, 9.9],
        [5, 3],
        [6, 9.9],
      ],
    ],
    [
      [1, 9],
      [9, 9],
      [5, 1],
    ],
    [[5, 8]],
  ],
  [
    'a strait',
    [
      [
        [3, 0.1],
        [3, 5],
        [3, 9.9],
      ],
      [
        [7, 9.9],
        [7, 5],
        [7, 0.1],
      ],
    ],
    [[5, 5]],
    [
      [1, 5],
      [9, 5],
    ],
  ],
])('the sea lies to the right of %s', (_, coasts, wet, dry) => {
  const isSea = (position) =>
    seaOutlines(coasts, [0, 0, 10, 10]).some((outline) => encloses(outline, position));
  expect([...wet, ...dry].filter(isSea)).toEqual(wet);
});

test('a file cut at any byte is refused, or else ends between blocks', async () => {
  let accepted = 0;
  for (let length = 4; length < bytes.length; length++) {
    await writeFile(`${file}.cut`, bytes.subarray(0, length));
    await readExtract(`${file}.cut`, () => {}).then(
      () => accepted++,
      (error) => expect(error.message).toMatch(/cut short/),
    );
  }
  expect(accepted).toBe(3);
});

test.each([
  ['nothing', () => '', /empty/],
  ['a web page', () => '<!DOCTYPE html><title>404</title>', /not an OpenStreetMap/],
  ['a history file', () => encodeHeader(['OsmSchema-V0.6', 'HistoricalInformation']), /history file/],
  ['ways that hold their own positions', () => encodeHeader(undefined, ['LocationsOnWays']), /made from/],
  ['a later format', () => encodeHeader(['OsmSchema-V0.7']), /unusual kind/],
  ['ways before nodes', () => fileOf([way(1)], [node(1), node(2)]), /not sorted/],
  ['nodes out of order', () => fileOf([node(2), node(1), way(1)]), /not sorted/],
  ['blocks out of order', () => fileOf([node(1), node(2)], [way(2)], [way(1)]), /not sorted/],
  ["an editor's file", () => fileOf([node(-1), node(-2)]), /unpublished edits/],
  ['a gzip', () => gzipSync(bytes), /not an OpenStreetMap/],
  ['a damaged block', () => Buffer.from(bytes).fill(7, bytes.length - 30, bytes.length - 20), /damaged/],
])('%s is refused with its cause', async (_, content, message) => {
  await writeFile(`${file}.bad`, content());
  await expect(readExtract(`${file}.bad`, () => {})).rejects.toThrow(message);
});

test('imports count up, keep only the map before, and leave nothing when stopped', async () => {
  const percents = [];
  await importMap({ file, dataDir, onProgress: ({ percent }) => percents.push(percent) });
  expect(percents.length).toBeGreaterThan(8);
  expect(percents).toEqual(percents.toSorted((a, b) => a - b));
  await importMap({ file, dataDir });
  await importMap({ file, dataDir, fileName: 'third' });

  const stop = new AbortController();
  const onProgress = ({ step }) => step === 'routing' && stop.abort();
  await expect(importMap({ file, dataDir, signal: stop.signal, onProgress })).rejects.toThrow(
    'The import was stopped.',
  );
  await expect(importMap({ file: dataDir, dataDir })).rejects.toThrow('There is no file');
  expect(await readdir(mapsDir(dataDir))).toHaveLength(3);
  expect(readCurrentMap(dataDir).map).toMatchObject({ fileName: 'third', localities: 1, hospitals: 1 });
});

test('of two versions of a road, the later is kept', async () => {
  await writeFile(`${file}.merged`, fileOf([node(1), node(2), way(1, 'Old')], [way(1, 'New')]));
  await copyExtract(
    `${file}.merged`,
    `${file}.copy`,
    (element) => element,
    () => {},
  );
  expect((await readExtract(`${file}.copy`, () => {})).ways.map(({ tags }) => tags.name)).toEqual(['New']);
});

test('an import cut short is told of after the restart, cleared away, and forgotten after the next', async () => {
  const own = { dataDir: path.join(dataDir, 'restarted') };
  const note = path.join(mapsDir(own.dataDir), '.importing.json');
  async function errorAfterRestart() {
    const maps = await openMaps(own);
    await maps.close();
    return maps.status().importError;
  }

  const maps = await openMaps(own);
  const upload = await scratchPath(own.dataDir);
  await writeFile(upload, bytes);
  maps.startImport(upload, 'zone.osm.pbf', []);
  await maps.close();
  expect(await errorAfterRestart()).toMatch(/zone.osm.pbf was cut short by a restart/);

  const command = startCommand(['map', 'import', file, '--data', own.dataDir]);
  await command.waitFor(/Memory to import/);
  await command.end('SIGKILL');
  // Until it has been silent for a while, the command may still be at work.
  expect(await errorAfterRestart()).toBeNull();
  await utimes(note, 0, 0);
  expect(await errorAfterRestart()).toMatch(/drawn.osm.pbf was cut short/);
  expect(await readdir(mapsDir(own.dataDir))).toEqual([path.basename(note)]);

  await importMap({ file, ...own });
  expect(await errorAfterRestart()).toBeNull();
});

test('a map that cannot fit is refused before any work', async () => {
  const [before, onProgress] = [readCurrentMap(dataDir), vi.fn()];
  vi.stubEnv('AMBUFLEET_MEMORY_MB', '500');
  await expect(importMap({ file, dataDir, onProgress }).finally(vi.unstubAllEnvs)).rejects.toThrow(
    /needs about \d+ MB of memory in all, and the server has 500 MB/,
  );
  expect(onProgress).not.toHaveBeenCalled();
  expect(readCurrentMap(dataDir)).toEqual(before);
});

test('an upload leaves room for the large map that is being served', async () => {
  const own = path.join(dataDir, 'large');
  await installSketch(own, { drawing: 'a----b', ways: { ab: {} } });
  const refusal = (besideServer) => needsOf({ fileBytes: 5e6, cityCount: 1, besideServer }, own).refusal;
  vi.stubEnv('AMBUFLEET_MEMORY_MB', '2000');
  onTestFinished(vi.unstubAllEnvs);
  expect(refusal(true)).toBeNull();
  await truncate(filesOf(readCurrentMap(own).folder).baseMap, 200e6);
  expect(refusal(true)).toMatch(/dispatch needs 1.8 GB meanwhile.*stop the server/);
  expect(refusal(false)).toBeNull();
});

test('a seed always gives the same town, and another seed another', () => {
  const [first, again, other] = [5, 5, 6].map((seed) => JSON.stringify(inventTown({ size: 'tiny', seed })));
  expect(again).toBe(first);
  expect(other).not.toBe(first);
});
