import { googleTilesApi } from '@ambufleet/core/api/googleTiles';
import { DAY } from '@ambufleet/core/time';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import {
  GOOGLE_COPYRIGHT,
  GOOGLE_KEY,
  GOOGLE_TILE,
  startGoogleStandIn,
  type GoogleStandIn,
} from '../../testing/googleStandIn';
import { createOperator, type Operator } from '../../testing/operator';
import { startWorld, type World } from '../../testing/world';

const TILE = '/map/google/tiles/12/2910/1729';
let google: GoogleStandIn;
let world: World;
let operator: Operator;

beforeAll(async () => {
  google = await startGoogleStandIn();
  for (const [name, value] of Object.entries(google.env)) vi.stubEnv(name, value);
  world = await startWorld();
  operator = await createOperator(world);
});

afterAll(async () => {
  vi.unstubAllEnvs();
  await world.close();
  await google.close();
});

const fetchTile = (headers = {}) =>
  fetch(world.url + TILE, { headers: { authorization: `Bearer ${operator.dispatcher.token}`, ...headers } });

test("tiles pass through on one session for India, with Google's caching and copyright", async () => {
  const [tile] = await Promise.all([fetchTile(), fetchTile(), fetchTile()]);
  expect(Buffer.from(await tile.arrayBuffer())).toEqual(GOOGLE_TILE);
  expect(Object.fromEntries(tile.headers)).toMatchObject({
    'content-type': 'image/png',
    'cache-control': 'private, max-age=3600, must-revalidate',
  });
  expect((await fetchTile({ 'if-none-match': tile.headers.get('etag') })).status).toBe(304);
  expect(google.state.sessionRequests).toMatchObject([{ mapType: 'roadmap', region: 'IN' }]);

  const query = { zoom: 12, north: 27, south: 26.8, east: 75.9, west: 75.7 };
  expect(await operator.dispatcher.api(googleTilesApi.credit, { query })).toEqual({
    copyright: GOOGLE_COPYRIGHT,
  });
  expect(await operator.dispatcher.api(googleTilesApi.status)).toEqual({ available: true, problem: null });
});

test('a session is renewed once when Google ends it, and ahead of its expiry', async () => {
  google.state.liveSessions.clear();
  const tiles = await Promise.all([fetchTile(), fetchTile()]);
  expect(tiles.map(({ status }) => status)).toEqual([200, 200]);
  expect(google.state.sessionRequests).toHaveLength(2);

  world.clock.advance(14 * DAY);
  expect((await fetchTile()).status).toBe(200);
  expect(google.state.sessionRequests).toHaveLength(3);
  world.clock.advance(-14 * DAY);
});

test('strangers and tiles off the globe cost nothing', async () => {
  const served = google.state.tilesServed;
  expect((await world.anonymous.send('GET', TILE)).status).toBe(401);
  expect((await operator.dispatcher.send('GET', '/map/google/tiles/2/4/0')).status).toBe(404);
  expect(google.state.tilesServed).toBe(served);
});

test('a refused key is reported without being shown or logged', async () => {
  google.state.key = 'another';
  const status = await operator.dispatcher.api(googleTilesApi.status);
  expect(status).toEqual({ available: false, problem: 'Google Maps refused: API key … is not valid.' });
  expect((await fetchTile()).status).toBe(503);
  expect(world.logLines.join()).not.toContain(GOOGLE_KEY);
});

test('with no key there is no Google', async () => {
  vi.stubEnv('AMBUFLEET_GOOGLE_TILES_KEY', '');
  await world.close();
  world = await startWorld();
  operator = await createOperator(world);
  expect(await operator.dispatcher.api(googleTilesApi.status)).toEqual({ available: false, problem: null });
  expect((await operator.dispatcher.send('GET', TILE)).status).toBe(404);
});
