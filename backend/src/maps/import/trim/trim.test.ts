import path from 'node:path';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { writeOsmFile } from '../../../demo/town/osmFile';
import { makeTempDir, removeDir } from '../../../testing/database';
import { drawMap } from '../../../testing/maps';
import { openMaps } from '../../maps';
import { project } from '../../routing/snap';
import { importMap } from '../importMap';
import { chooseParts } from './choose';
import { neededPoints } from './neededPoints';
import { NodeStore } from './nodeStore';

const named = (name, highway = 'residential') => ({ highway, name });
const oneway = { highway: 'residential', oneway: 'yes' };
// A city, and 50 km east of it the country.
const { data, at } = drawMap({
  drawing: `
a---b ~ c-------------d---e-------------f---------g----------h
S   | ~ |  T          |   |             |         |          |
    i ~ j             |   |             |         |          |
${'\n'.repeat(12)}
      ~               k---l             m         n          o
${'\n'.repeat(12)}
      ~               p-q               r         u          H
      ~               V                 s-t`.replaceAll('~', ' '.repeat(500)),
  ways: {
    abcdefg: { highway: 'trunk' },
    gh: { highway: 'trunk' },
    bi: named('City Lane'),
    cj: named('Far Lane'),
    dk: oneway,
    kl: oneway,
    le: oneway,
    kp: { highway: 'track' },
    pq: named('Back Lane', 'service'),
    fm: { highway: 'unclassified' },
    mr: { highway: 'service' },
    rst: { highway: 'unclassified' },
    gn: { highway: 'track' },
    nu: {},
    hoH: { highway: 'service', service: 'emergency_access' },
  },
  nodes: {
    a: { place: 'city', name: 'Nagar' },
    S: { shop: 'bakery', name: 'City Bakery' },
    T: { shop: 'bakery', name: 'Far Bakery' },
    V: { place: 'village', name: 'Gaon' },
    H: { amenity: 'hospital', name: 'Far Hospital' },
  },
  relations: [
    {
      members: { gn: 'from', g: 'via', gh: 'to' },
      tags: { type: 'restriction', restriction: 'no_right_turn' },
    },
  ],
});
const city = (name) => ({ name, ...at(name) });
let folder, file, whole, trimmed;

beforeAll(async () => {
  folder = await makeTempDir();
  file = path.join(folder, 'state.osm.pbf');
  await writeOsmFile(file, data);
  [whole, trimmed] = await Promise.all(
    [false, true].map(async (trim) => {
      const dataDir = path.join(folder, String(trim));
      await importMap({ file, dataDir, trim, cities: [city('a')] });
      return openMaps({ dataDir });
    }),
  );
});
afterAll(async () => {
  await Promise.all([whole.close(), trimmed.close()]);
  await removeDir(folder);
});

test('far from the city only villages and hospitals keep their names', async () => {
  const names = (await trimmed.namedFeatures()).map(({ tags }) => tags.name);
  expect(names.sort()).toEqual(['City Bakery', 'City Lane', 'Far Hospital', 'Gaon', 'Nagar']);
  expect(trimmed.current().detailedCities).toEqual([city('a')]);
  expect(whole.current().detailedCities).toBeUndefined();
  expect(trimmed.current().id).not.toBe(whole.current().id);
});

test.each([
  ['a village on a track, behind one-way streets', 'iVi'],
  ['a hospital on its own drive', 'iHi'],
  ['a country road with a gap in its class', 'iti'],
  ['a street with no named place near it', 'iui'],
  ['a banned turn', 'uH'],
])('the trimmed map gives the same distance for %s', async (_, names) => {
  const stops = [...names].map(at);
  const { legs } = await whole.route(stops, 22);
  expect(await trimmed.route(stops, 22)).toMatchObject({ source: 'road', legs });
});

test.each([
  ['no city', [], ['Nagar']],
  ['only a city that is off the map', [{ name: 'Kochi', lat: 9.9, lon: 76.3 }], ['Nagar']],
  ['two cities', [city('b'), city('h')], ['b', 'h']],
])('the detail of a map with %s', async (_, served, names) => {
  expect((await chooseParts(file, served, () => {})).cities.map(({ name }) => name)).toEqual(names);
});

test.each([
  ['the only bridge between two banks is kept', { ce: { highway: 'track' } }, ['ce']],
  [
    'of two such bridges side by side, one is enough',
    { ce: { highway: 'track' }, df: { highway: 'track' } },
    ['ce'],
  ],
  ['a lane towards the other bank is kept', { cg: {} }, ['cg']],
  ['that lane is left out where a bridge is near', { cg: {}, ce: { highway: 'tertiary' } }, ['ce']],
])('far from any city, %s', async (_, lanes, kept) => {
  const banks = path.join(folder, 'banks.osm.pbf');
  const drawing = `
a~c-d
|~g
b~e-f`.replaceAll('~', ' '.repeat(60));
  const bank = { highway: 'primary' };
  await writeOsmFile(banks, drawMap({ drawing, ways: { ...lanes, acd: bank, abef: bank } }).data);
  const { trim } = await chooseParts(banks, [], () => {});
  expect(Object.keys(lanes).filter((_, at) => trim({ type: 'way', id: at + 1, refs: [] }))).toEqual(kept);
});

test('a far road keeps its ends, bends, gates and junctions with kept roads, and loses its other points', async () => {
  const traced = path.join(folder, 'traced.osm.pbf');
  const drawing = `
a-b-c-d-e-f-g-h
    i   j     k`;
  const ways = { abcdefghk: { highway: 'primary' }, ci: { highway: 'tertiary' }, ej: { highway: 'service' } };
  const { data, at } = drawMap({
    drawing,
    ways,
    nodes: { g: { barrier: 'toll_booth' }, b: { source: 'AND' } },
  });
  await writeOsmFile(traced, data);
  async function pointsKept(cities) {
    const { trim } = await chooseParts(traced, cities, () => {});
    const { refs } = trim({ type: 'way', id: 1, refs: data.ways[0].nodes });
    return refs.map((id) => 'abcdefghijk'[id - 1]).join('');
  }
  expect(await pointsKept([])).toBe('acghk');
  expect(await pointsKept([{ name: 'Nagar', ...at('a') }])).toBe('abcdefghk');
});

test('a thinned line keeps its fixed points, and passes within 2 m of all the others', () => {
  const step = fc.integer({ min: -60, max: 60 });
  fc.assert(
    fc.property(fc.array(fc.tuple(step, step, fc.nat(9)), { minLength: 2, maxLength: 40 }), (points) => {
      const line = points.map(([x, y], at) => [75 + (40 * at + x) / 1e6, 26 + y / 1e6]);
      const isFixed = (at) => points[at][2] === 0;
      const isNeeded = neededPoints(line, isFixed);
      const thinned = line.filter((_, at) => isNeeded[at]);
      expect(isNeeded.every((needed, at) => needed || !isFixed(at))).toBe(true);
      for (const [lon, lat] of line) expect(project({ lat, lon }, thinned).gapMetres).toBeLessThanOrEqual(2);
    }),
    { seed: 1 },
  );
});

test('a node is found by its id, however large or sparse the ids are', () => {
  const id = fc.oneof(fc.integer({ min: -70_000, max: 140_000 }), fc.maxSafeNat());
  fc.assert(
    fc.property(fc.uniqueArray(id, { maxLength: 1500, size: 'max' }), id, (ids, other) => {
      const store = new NodeStore();
      for (const id of ids.sort((a, b) => a - b)) store.add({ id, lat: 0, lon: 0 });
      expect([...ids, other].map((id) => store.numberOf(id))).toEqual([...ids.keys(), ids.indexOf(other)]);
    }),
    { seed: 1, numRuns: 20 },
  );
});
