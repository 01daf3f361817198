import { existsSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { serialize } from 'node:v8';
import { distanceKm } from '@ambufleet/core/geo';
import { decodePolyline } from '@ambufleet/core/polyline';
import { Actor } from '@valhallajs/valhallajs';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { offsetPoint, writeOsmFile } from '../../demo/town/osmFile';
import { makeTempDir, removeDir } from '../../testing/database';
import { drawMap, installMapFile, installSketch, installTown } from '../../testing/maps';
import { processTree } from '../../testing/processTree';
import { buildRoadGraph } from '../import/buildRoadGraph';
import { readExtract } from '../import/readExtract';
import { filesOf, readCurrentMap } from '../mapFolder';
import { openMaps } from '../maps';
import { drivingKm, drivingMinutes, measureLegs } from './estimate';
import { valhallaConfig } from './valhalla';

const SPEED = 22;

function useMap(install) {
  const fixture = {};
  beforeAll(async () => {
    fixture.dataDir = await makeTempDir();
    fixture.installed = await install(fixture.dataDir);
    fixture.maps = await openMaps(fixture);
  });
  afterAll(async () => {
    await fixture.maps.close();
    await removeDir(fixture.dataDir);
  });
  return fixture;
}

describe('with a toll road', () => {
  const highway = { highway: 'trunk' };
  const fixture = useMap((dataDir) =>
    installSketch(dataDir, {
      drawing: 'a----b----c----d----e',
      ways: { ab: highway, bc: highway, cd: { ...highway, toll: 'yes' }, de: highway },
    }),
  );

  test.each([
    ['only the legs that use it', 'abeb', [undefined, true, true]],
    ['not one that stops at its mouth', 'ac', [undefined]],
  ])('flags %s', async (_, names, flags) => {
    const { legs } = await fixture.maps.route([...names].map(fixture.installed), SPEED);
    expect(legs.map(({ hasToll }) => hasToll)).toEqual(flags);
  });
});

describe('with flyovers and emergency roads', () => {
  const motorway = { highway: 'motorway', oneway: 'no' };
  const fixture = useMap((dataDir) =>
    installSketch(dataDir, {
      drawing: `
          m         n
a----b----1----c--d-2-e----3----4-----f
          |         |      o----p     |
g---------h---------i-----------j-----k
|         |         |           |     |
|         |         |           G     |
q         r         s           t     u`,
      ways: {
        ab: motorway,
        bc: { ...motorway, bridge: 'yes', layer: '1' },
        cd: motorway,
        de: { ...motorway, tunnel: 'yes' },
        ef: motorway,
        fkjihg: {},
        hm: {},
        in: {},
        jpo: {},
        gq: { highway: 'service', access: 'no', emergency: 'yes' },
        hr: { highway: 'service', access: 'private', service: 'emergency_access' },
        is: { highway: 'pedestrian', emergency: 'designated' },
        jGt: { highway: 'service' },
        ku: { highway: 'service', access: 'no' },
      },
      nodes: { G: { barrier: 'gate', access: 'no', emergency: 'yes' } },
    }),
  );

  test.each([
    ['right under a flyover is on the street', '1', [0, 0], 3],
    ['under a flyover, 6 m from the street, is on the street', '1', [6, 0], 3],
    ['on a flyover with no street near is on it', '1', [100, 0], 2.9],
    ['at the foot of a flyover goes over it', 'b', [0, 0], 3.5],
    ['at the mouth of a tunnel goes through it', 'd', [0, 0], 2.2],
    ['above a tunnel is on the street', '2', [-100, 0], 2],
    ['on a motorway stays there', '3', [0, -8], 1.3],
    ['beside a motorway is on the street behind', '3', [0, -40], 1.2],
    ['on a road closed to all but ambulances is reached', 'q', [0, 0], 4.1],
    ['on an emergency drive is reached', 'r', [0, 0], 3.1],
    ['on a pedestrian street open to ambulances is reached', 's', [0, 0], 2.1],
    ['behind an emergency gate is reached', 't', [0, 0], 0.9],
    ['on a road closed to all is not', 'u', [0, 0], 0],
  ])('a stop %s', async (_, name, offset, km) => {
    const [from, to] = [offsetPoint(fixture.installed(name), ...offset), fixture.installed('k')];
    const { legs } = await fixture.maps.route([from, to, from], SPEED);
    expect(legs.map((leg) => leg.km)).toEqual([km, km]);
    expect((await fixture.maps.matrix([from], [to], SPEED))[0][0].km).toBeCloseTo(km, 1);
  });

  test.each([
    ['a parked vehicle is under the flyover', 6, false, 0.2],
    ['a moving vehicle is on the flyover', 6, true, 5.8],
    ['an accident on the raised motorway, 25 m from the street, is on it', 25, false, 5.8],
  ])('%s', async (_, metres, isMoving, km) => {
    const from = { ...offsetPoint(fixture.installed('1'), metres, 0), isMoving };
    const to = fixture.installed('h');
    expect((await fixture.maps.route([from, to], SPEED)).routeKm).toBe(km);
    expect((await fixture.maps.matrix([from], [to], SPEED))[0][0].km).toBeCloseTo(km, 1);
  });

  test.each([
    ['flyover', 'right over a street', '1', [0, 0], 5.8],
    ['flyover', 'from 30 m down that street', '1', [0, -30], 5.8],
    ['motorway', 'that is raised', '1', [6, 0], 5.8],
    ['motorway', 'from its verge', '3', [0, -30], 4.1],
    ['tunnel', 'under a street', '2', [0, 0], 4.8],
  ])('a stop can be put on a %s %s', async (carriageway, _, name, offset, km) => {
    const [stop, other] = [
      { ...offsetPoint(fixture.installed(name), ...offset), carriageway },
      fixture.installed('h'),
    ];
    const { legs } = await fixture.maps.route([stop, other, stop], SPEED);
    expect(legs.map((leg) => leg.km)).toEqual([km, km]);
    expect((await fixture.maps.matrix([other], [stop], SPEED))[0][0].km).toBeCloseTo(km, 1);
  });

  test.each([
    ['under a flyover', '1', [0, 0], ['flyover'], null],
    ['on one with no street near', '1', [100, 0], ['flyover'], 'flyover'],
    ['beside a motorway', '3', [0, -30], ['motorway'], null],
    ['above a tunnel', '2', [0, 0], ['tunnel'], null],
    ['well down the street from a flyover', '1', [0, -60], [], null],
  ])('the carriageways offered %s', async (_, name, offset, items, usual) => {
    expect(await fixture.maps.carriagewaysAt(offsetPoint(fixture.installed(name), ...offset))).toEqual({
      items,
      usual,
    });
  });

  test('a stop that names a flyover where there is none is on its street', async () => {
    const stops = [{ ...fixture.installed('h'), carriageway: 'flyover' }, fixture.installed('i')];
    expect((await fixture.maps.route(stops, SPEED)).routeKm).toBe(1);
  });
});

describe('on a map imported before it had sheets', () => {
  const fixture = useMap(async (dataDir) => {
    const sketch = { drawing: 'a----b----c\n     d', ways: { abc: {}, bd: {} } };
    const at = await installSketch(dataDir, sketch);
    const files = filesOf(readCurrentMap(dataDir).folder);
    await writeOsmFile(files.extract, drawMap(sketch).data);
    const graph = buildRoadGraph(await readExtract(files.extract, () => {}));
    await writeFile(files.roadGraph, serialize({ ...graph, setting: undefined }));
    await removeDir(files.roadSheets);
    return at;
  });

  test('quotes and road times still come', async () => {
    const [from, to] = [...'cd'].map(fixture.installed);
    expect(await fixture.maps.route([from, to], SPEED)).toMatchObject({ source: 'road', routeKm: 0.6 });
    expect((await fixture.maps.matrix([from], [to], SPEED))[0][0].km).toBeCloseTo(0.6, 2);
  });
});

describe('on a drawn map', () => {
  const oneway = { highway: 'residential', oneway: 'yes' };
  const fixture = useMap((dataDir) =>
    installSketch(dataDir, {
      drawing: `
               q     s         t
          ij   |     |         g
a---------b----c-----d---------e--------------f
|         |          |         |
|         |          |         z
k---------l----1-----m--------yn











               x                       uv`,
      ways: {
        abc: {},
        cd: {},
        de: {},
        ef: {},
        ak: {},
        kl: {},
        bl: {},
        dm: {},
        mn: {},
        en: {},
        l1m: oneway,
        cq: oneway,
        ij: { highway: 'service' },
        ds: { highway: 'service', access: 'private' },
        eg: { highway: 'service' },
        gt: { highway: 'service' },
        uv: {},
      },
      nodes: { g: { barrier: 'gate', access: 'no' } },
      relations: [
        {
          members: { mn: 'from', n: 'via', en: 'to' },
          tags: { type: 'restriction', restriction: 'no_left_turn' },
        },
      ],
    }),
  );
  const route = (names) => fixture.maps.route([...names].map(fixture.installed), SPEED);

  test.each([
    ['along a street', 'af', 4.6],
    ['with a one-way street', 'lm', 1.1],
    ['round a one-way street', 'ml', 1.7],
    ['past a banned turn', 'yz', 2.4],
    ['into a one-way dead end, from its mouth', 'aq', 1.5],
    ['out of a one-way dead end', 'qa', 1.5],
    ['from a road that joins nothing', 'ia', 1],
    ['into a private road', 'as', 2.3],
    ['out of a private road', 'sa', 2.3],
    ['to the street outside a locked gate', 'at', 3.1],
    ['within a separate village', 'uv', 0.1],
    ['to the same place', 'aa', 0],
    ['through several stops', 'amlf', 8],
  ])('%s', async (_, names, routeKm) => {
    expect(await route(names)).toMatchObject({ source: 'road', routeKm, estimateReason: null });
  });

  test.each([
    ['ax', 'The drop is more than 1 km from a road.'],
    ['abxf', 'Pickup 3 is more than 1 km from a road.'],
    ['au', 'The pickup has no road on the map to the drop.'],
  ])('%s is only an estimate', async (names, estimateReason) => {
    expect(await route(names)).toMatchObject({ source: 'estimate', estimateReason });
  });

  test.each([
    { lat: 21.105, lon: 79.115 },
    { lat: 12.97, lon: 77.59 },
    { lat: 90, lon: 180 },
    { lat: -90, lon: -180 },
  ])('a stop at %o is outside the map', async (far) => {
    expect((await fixture.maps.route([fixture.installed('a'), far], SPEED)).estimateReason).toBe(
      'The drop is outside the imported map.',
    );
  });

  test('the line follows the road, at five decimals', async () => {
    const line = decodePolyline((await route('ml')).routePolyline);
    for (const name of 'mdbl')
      expect(Math.min(...line.map((point) => distanceKm(point, fixture.installed(name))))).toBeLessThan(
        0.002,
      );
  });

  test('traffic keeps left', async () => {
    const valhalla = new Actor(valhallaConfig(filesOf(readCurrentMap(fixture.dataDir).folder).valhalla));
    const [{ nodes }] = await valhalla.locate({
      locations: [fixture.installed('b')],
      costing: 'auto',
      verbose: true,
    });
    expect(nodes[0].drive_on_right).toBe(false);
  });

  test('a tile that is larger than the whole cache is still read', async () => {
    const config = valhallaConfig(filesOf(readCurrentMap(fixture.dataDir).folder).valhalla);
    const valhalla = new Actor({ ...config, mjolnir: { ...config.mjolnir, max_cache_size: 100 } });
    const { trip } = await valhalla.route({ locations: [...'af'].map(fixture.installed), costing: 'auto' });
    expect(trip.summary.length).toBeCloseTo(4.6, 1);
  });

  test('the matrix heeds one-way streets, its limit, and stops with no road', async () => {
    const kilometres = async (sources, targets, withinMinutes) =>
      (
        await fixture.maps.matrix(
          [...sources].map(fixture.installed),
          [...targets].map(fixture.installed),
          SPEED,
          withinMinutes,
        )
      ).map((row) => row.map((leg) => leg && Number(leg.km.toFixed(1))));
    expect(await kilometres('l1', 'l1mxu')).toEqual([
      [0, 0.5, 1.1, null, null],
      [2.3, 0, 0.6, null, null],
    ]);
    expect(await kilometres('l1mxu', '1')).toEqual([[0.5], [0], [2.2], [null], [null]]);
    expect(await kilometres('a', 'bf', 5)).toEqual([[1, null]]);
    expect(await kilometres('', 'a')).toEqual([]);
  });

  test('routing carries on after its processes are killed', async () => {
    const workers = processTree(process.pid).filter(({ command }) => command.includes(fixture.dataDir));
    expect(workers.length).toBeGreaterThan(0);
    const underWay = route('fk');
    for (const { pid } of workers) process.kill(pid, 'SIGKILL');
    expect((await underWay).source).toBe('road');
    expect((await route('nb')).routeKm).toBe(2.4);
  });
});

describe('in the invented town', () => {
  const fixture = useMap(installTown);

  test('every named place can be driven to and from, and the matrix agrees with the routes', async () => {
    const { localities, hospitals, landmarks, centre } = fixture.installed;
    const places = [...localities, ...hospitals, ...landmarks];
    const routes = await Promise.all(
      places.map((place) => fixture.maps.route([place, centre, place], SPEED)),
    );
    expect(routes.filter(({ source }) => source !== 'road')).toEqual([]);
    const matrix = await fixture.maps.matrix(places, [centre], SPEED);
    const gaps = routes
      .map(({ legs }, index) => Math.abs(legs[0].km - matrix[index][0].km))
      .sort((a, b) => a - b);
    expect(gaps[gaps.length >> 1]).toBeLessThan(0.2);
  });
});

const realFile = (name) => path.join(process.env.AMBUFLEET_TEST_DATA ?? '', name);

describe.skipIf(!existsSync(realFile('jaipur.osm.pbf')))('in Jaipur', () => {
  const fixture = useMap((dataDir) => installMapFile(dataDir, realFile('jaipur.osm.pbf')));

  test("distances are within 3% of OSRM's at the median", async () => {
    const rows = readFileSync(realFile('jaipur-routes.csv'), 'utf8').trim().split('\n').slice(1);
    const errors = [];
    for (const row of rows) {
      const [fromLat, fromLon, toLat, toLon, km] = row.split(',').map(Number);
      const route = await fixture.maps.route(
        [
          { lat: fromLat, lon: fromLon },
          { lat: toLat, lon: toLon },
        ],
        SPEED,
      );
      expect(route.source).toBe('road');
      errors.push(Math.abs(route.routeKm / km - 1));
    }
    expect(errors.sort((a, b) => a - b)[errors.length >> 1]).toBeLessThan(0.03);
  });
});

test('legs add up to the billed distance', () => {
  const leg = fc.double({ min: 0, max: 500, noNaN: true });
  fc.assert(
    fc.property(fc.array(leg, { minLength: 1, maxLength: 4 }), (kms) => {
      const { routeKm, legs } = measureLegs(kms, SPEED);
      expect(legs.reduce((sum, { km }) => sum + km, 0)).toBeCloseTo(routeKm, 6);
      legs.forEach(({ km }, index) => expect(Math.abs(km - kms[index])).toBeLessThan(0.101));
    }),
    { seed: 1 },
  );
});

test('a long drive leaves the city, and minutes convert back to the same distance', () => {
  expect(drivingMinutes(11, SPEED)).toBe(30);
  expect(drivingMinutes(255, 30)).toBe(360);
  fc.assert(
    fc.property(fc.nat(900), fc.integer({ min: 5, max: 80 }), (km, speed) => {
      expect(drivingKm(drivingMinutes(km, speed), speed)).toBeCloseTo(km, 6);
    }),
    { seed: 1 },
  );
});
