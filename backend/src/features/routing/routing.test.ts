import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { mapsApi } from '@ambufleet/core/api/maps';
import { organisationApi } from '@ambufleet/core/api/organisation';
import { pickupOrderApi } from '@ambufleet/core/api/pickupOrder';
import { quotesApi } from '@ambufleet/core/api/quotes';
import { routingApi } from '@ambufleet/core/api/routing';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { writeOsmFile } from '../../demo/town/osmFile';
import { writeTown } from '../../demo/town/town';
import { readServedCities } from '../../maps/servedCities';
import { drawMap, tileAt } from '../../testing/maps';
import { createOperator } from '../../testing/operator';
import { runCommand, setUpOwner, startServer } from '../../testing/serverProcess';
import { startWorld } from '../../testing/world';

// One road of 12 km, with a stop every 4 km.
const { data, at } = drawMap({ drawing: [...'abcd'].join(' '.repeat(39)), ways: { abcd: {} } });
let world, operator, file;

beforeAll(async () => {
  world = await startWorld();
  operator = await createOperator(world);
  file = path.join(world.context.dataDir, 'road.osm.pbf');
  await writeOsmFile(file, data);
});
afterAll(() => world.close());

const route = (names) => operator.dispatcher.api(routingApi.route, { body: { stops: [...names].map(at) } });
const upload = (member, bytes) =>
  member.send('PUT', '/map?fileName=road.osm.pbf', bytes, { 'content-type': 'application/octet-stream' });
const status = () => operator.admin.api(mapsApi.status);
const importEnded = () =>
  vi.waitFor(async () => expect((await status()).importing).toBeNull(), { timeout: 50_000 });

async function fetchTile(point, zoom, query = '') {
  const { z, x, y } = tileAt(point, zoom);
  const headers = { authorization: `Bearer ${operator.dispatcher.token}` };
  const answer = await fetch(`${world.url}/map/tiles/${z}/${x}/${y}${query}`, { headers });
  const { layers } = new VectorTile(new PbfReader(await answer.arrayBuffer()));
  const names = (layer) =>
    Array.from({ length: layers[layer].length }, (_, index) => layers[layer].feature(index).properties.name);
  return { answer, layers: Object.keys(layers).sort(), names };
}

test('with no map, distances are estimates and the tiles show towns', async () => {
  expect(await route('ab')).toMatchObject({
    source: 'estimate',
    routeKm: 5.4,
    estimateReason: 'No map has been imported yet.',
  });
  expect((await fetchTile({ lat: 26.91, lon: 75.79 }, 6)).names('town')).toContain('Jaipur');
  expect((await fetchTile({ lat: 0, lon: 0 }, 10)).answer.status).toBe(204);
  expect((await operator.dispatcher.send('GET', '/map/tiles/2/4/0')).status).toBe(404);
  expect((await world.anonymous.send('GET', '/map/tiles/0/0/0')).status).toBe(401);
});

test('only the first owner uploads a map, one at a time, and it is used with no restart', async () => {
  const bytes = await readFile(file);
  for (const other of [
    operator.dispatcher,
    await operator.addUser('admin'),
    (await createOperator(world)).admin,
  ]) {
    expect((await upload(other, bytes)).status).toBe(403);
  }
  const answers = await Promise.all([upload(operator.admin, bytes), upload(operator.admin, bytes)]);
  expect(answers.map((answer) => answer.status).sort()).toEqual([202, 409]);
  await importEnded();
  expect(await status()).toMatchObject({ map: { fileName: 'road.osm.pbf', roadKm: 12 }, importError: null });
  expect(await route('abd')).toMatchObject({
    source: 'road',
    routeKm: 12,
    legs: [
      { km: 4, minutes: 11 },
      { km: 8, minutes: 22 },
    ],
  });
});

test('a bad upload is explained, and leaves the old map and no litter', async () => {
  const bytes = await readFile(file);
  expect(await upload(operator.admin, bytes.subarray(0, -20))).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('cut short') },
  });
  await writeOsmFile(`${file}.bare`, { ...data, ways: [] });
  expect((await upload(operator.admin, await readFile(`${file}.bare`))).status).toBe(202);
  await importEnded();
  expect((await status()).importError).toMatch(/no roads/);
  expect((await route('ab')).source).toBe('road');
  await vi.waitFor(
    async () => expect(await readdir(path.join(world.context.dataDir, 'maps'))).toHaveLength(2),
    50_000,
  );
});

test('the owner is told first what a file keeps and takes, and one that cannot fit is refused', async () => {
  const plan = (query) => operator.admin.api(mapsApi.plan, { query });
  const names = (cities) => cities.map(({ name }) => name);
  const bytes = 400 * 1024 ** 2;
  expect(await plan({ bytes: 4e6 })).toMatchObject({ isWhole: true, minutes: 1, refusal: null });
  await expect(plan({ bytes, city: 'Qqxzq' })).rejects.toThrow('No town called “Qqxzq”');

  await createOperator(world, 'Udaipur');
  expect(names(readServedCities(world.context.dataDir))).toContain('Udaipur');
  const zone = await plan({ bytes, city: ['ajmer', 'Jaipur', '25.2,75.8'] });
  expect(names(zone.cities)).toEqual(['Jaipur', 'Udaipur', 'Ajmer', '25.2,75.8']);
  expect(zone.isWhole).toBe(false);

  vi.stubEnv('AMBUFLEET_MEMORY_MB', '500');
  expect(await upload(operator.admin, await readFile(file)).finally(vi.unstubAllEnvs)).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('the server has 500 MB') },
  });
  expect((await route('ab')).source).toBe('road');
});

test("minutes follow the organisation's city speed", async () => {
  await operator.admin.api(organisationApi.update, { body: { citySpeedKmh: 41 } });
  expect((await route('ab')).legs).toEqual([{ km: 4, minutes: 6 }]);
});

test('a clearly shorter pickup order is offered with what it saves on the quote', async () => {
  const body = (names) => ({ stops: [...names].map(at), vehicleType: 'BLS' });
  const suggest = async (names, fields) =>
    (await operator.dispatcher.api(pickupOrderApi.suggest, { body: { ...body(names), ...fields } }))
      .suggestion;
  const fare = async (names) => (await operator.dispatcher.api(quotesApi.quote, { body: body(names) })).fare;

  expect(await suggest('cabd')).toMatchObject({
    order: [1, 2, 0, 3],
    routeKm: 12,
    kmSaved: 8,
    fareSaved: 16_000,
  });
  expect((await fare('cabd')) - (await fare('abcd'))).toBe(16_000);
  expect(await suggest('cabd', { vehicleType: 'ALS' })).toMatchObject({ kmSaved: 8, fareSaved: null });
  expect(await suggest('abcd')).toBeNull();
  expect(await suggest('ad')).toBeNull();
});

test('a running server takes up a map imported at the command line, and keeps it when the next is wrong', async () => {
  const { dataDir } = world.context;
  const townFile = path.join(dataDir, 'my town (1)');
  const town = await writeTown(townFile, { size: 'tiny' });
  expect(await runCommand(['map', 'import', townFile, '--data', dataDir])).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(
      /Reading the file[^]*Imported Neelsagar: \d+ km of roads, 24 localities, 8 hospitals/,
    ),
  });
  await writeFile(townFile, '<?xml version="1.0"?><osm/>');
  expect(await runCommand(['map', 'import', townFile, '--data', dataDir])).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^error: This is not an OpenStreetMap .osm.pbf file.*\n$/),
  });

  const stops = [town.localities[9], town.hospitals[0]];
  expect((await operator.dispatcher.api(routingApi.route, { body: { stops } })).source).toBe('road');
  expect((await route('ab')).estimateReason).toBe('The pickup is outside the imported map.');

  const tile = await fetchTile(town.lake, 12, `?v=${(await status()).map.id}`);
  expect(tile.layers).toEqual(
    expect.arrayContaining(['coverage', 'hospital', 'land', 'place', 'road', 'water']),
  );
  expect(tile.names('water')).toContain(town.lake.name);
  expect(tile.answer.headers.get('cache-control')).toMatch(/max-age/);
  expect((await fetchTile(town.lake, 12, '?v=older')).answer.headers.get('cache-control')).toBe('no-store');
});

test('on a processor that Valhalla is not built for, the server imports, starts and says why it only estimates', async () => {
  const disguise = encodeURIComponent('Object.defineProperty(process, "arch", { value: "riscv64" })');
  const server = await startServer({
    map: file,
    env: { NODE_OPTIONS: `--import=data:text/javascript,${disguise}` },
  });
  try {
    const { api } = await setUpOwner(server);
    const { map, routingProblem } = await api(mapsApi.status);
    expect(map.roadKm).toBe(12);
    expect(routingProblem).toMatch(/^Road routing needs Linux.*riscv64/);
    expect(await api(routingApi.route, { body: { stops: [at('a'), at('b')] } })).toMatchObject({
      source: 'estimate',
      estimateReason: routingProblem,
    });
  } finally {
    await server.stop();
  }
});
