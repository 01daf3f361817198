import { demandApi } from '@ambufleet/core/api/demand';
import { notificationsApi } from '@ambufleet/core/api/notifications';
import { organisationApi } from '@ambufleet/core/api/organisation';
import { parkingApi } from '@ambufleet/core/api/parking';
import { distanceKm } from '@ambufleet/core/geo';
import { DAY, fromIst, HOUR, MINUTE, toIso } from '@ambufleet/core/time';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { importCsv } from '../../../testing/demand';
import { installSketch } from '../../../testing/maps';
import { createTrackedOperator } from '../../../testing/tracking';
import { startWorld } from '../../../testing/world';

const TODAY = fromIst('2027-01-06');
let world, at;

beforeAll(async () => {
  // `w` and `e` are 12 km apart by road. `n` is 2 km north of `w`, but its only road goes round by `e`.
  const drawing = [`n${' '.repeat(119)}c`, ...Array(19).fill(''), `w${' '.repeat(119)}e`].join('\n');
  world = await startWorld({
    frozenAt: TODAY + 9 * HOUR,
    prepareDataDir: async (dir) =>
      (at = await installSketch(dir, { drawing, ways: { wecn: { highway: 'primary' } } })),
  });
});
afterAll(() => world.close());

/** Eight weeks in which each place has its number of calls every day, from 10:00 and that many hours apart. */
async function withHistory(callsADay, hoursApart = 0) {
  const operator = await createTrackedOperator(world);
  const rows = Array.from({ length: 56 }, (_, day) =>
    Object.entries(callsADay).flatMap(([name, calls]) =>
      Array.from({ length: calls }, (_, call) => rowAt(name, day + 1, (10 + call * hoursApart) % 24)),
    ),
  );
  await importRows(operator, rows.flat());
  return operator;
}

const rowAt = (name, daysAgo, hour) => [
  toIso(TODAY - daysAgo * DAY + Math.round(hour * HOUR)),
  at(name).lat,
  at(name).lon,
];
const nearestName = (point) => [...'we'].find((name) => distanceKm(point, at(name)) < 3.7);
const importRows = ({ admin }, rows) => importCsv(admin, ['time,lat,lon', ...rows].join('\n'));

describe('the forecast and the posts', () => {
  it('follow the volume, the rhythm and the places of the past, and ignore what came after `from`', async () => {
    const operator = await withHistory({ w: 6, e: 2 });
    const ask = (endpoint, query) => operator.admin.api(endpoint, { query });
    const week = { from: '2026-12-23', to: '2026-12-29' };
    const forecast = await ask(demandApi.forecast, week);
    expect(forecast.total).toBeCloseTo(56, -1);
    expect(distanceKm(forecast.cells[0], at('w'))).toBeLessThan(1.5);
    expect(forecast.cells[0].expected / forecast.total).toBeCloseTo(0.75, 1);
    expect(
      (await ask(demandApi.forecast, { from: '2026-12-23T00:00', to: '2026-12-23T04:00' })).total,
    ).toBeLessThan(0.5);

    const posts = await ask(parkingApi.posts, { ...week, count: 2, withinKm: 3 });
    expect(posts.items.map((post, index) => distanceKm(post, at('we'[index])) < 3)).toEqual([true, true]);
    expect(posts.items.map(({ adds }) => adds)).toEqual([expect.closeTo(0.75, 1), expect.closeTo(0.25, 1)]);

    await importRows(operator, Array(500).fill(['2026-12-23 00:00', at('c').lat, at('c').lon]));
    expect(await ask(demandApi.forecast, week)).toEqual(forecast);
    expect(await ask(parkingApi.posts, { ...week, count: 2, withinKm: 3 })).toEqual(posts);
  });

  it('say that there is nothing to go on for a new operator', async () => {
    const { admin } = await createTrackedOperator(world);
    expect(await admin.api(demandApi.forecast)).toEqual({ total: 0, cells: [], pickups: 0 });
    expect(await admin.api(parkingApi.posts)).toMatchObject({ items: [], coverage: 0, pickups: 0 });
    expect(await admin.api(parkingApi.coverage)).toMatchObject({ pickups: 0, moves: [], gaps: [] });
  });
});

describe('posts', () => {
  it('double up where calls keep a vehicle busy, and say what keeping to stands costs', async () => {
    const { admin } = await withHistory({ w: 24, e: 2 }, 1);
    const ask = (query) => admin.api(parkingApi.posts, { query: { count: 2, withinKm: 3, ...query } });
    const parked = ({ items }) => items.flatMap((post) => Array(post.vehicles).fill(nearestName(post)));
    expect(parked(await ask({ tripMinutes: 0 }))).toEqual(['w', 'e']);
    const busy = await ask({ tripMinutes: 45 });
    expect(parked(busy)).toEqual(['w', 'w']);
    // By Erlang's formula, 23% of calls find both busy.
    expect(busy.coverage).toBeCloseTo((24 / 26) * 0.77, 1);

    expect((await ask({ tripMinutes: 45, standsOnly: true })).items).toEqual([]);
    await admin.send('POST', '/saved-places', { name: 'East depot', ...at('e') });
    for (const tripMinutes of [0, 45])
      expect(await ask({ tripMinutes, standsOnly: true })).toMatchObject({
        items: [{ name: 'East depot', ...at('e'), vehicles: 2 }],
        coverage: expect.toSatisfy((share) => share > 0.03 && share < 0.2),
        coverageAnywhere: tripMinutes ? busy.coverage : expect.closeTo(1),
      });
  });

  it('differ by day and night only where that pays, and moves go by the hour too', async () => {
    const query = { count: 1, withinKm: 3, tripMinutes: 20, dayAndNight: true };
    expect(
      (await (await withHistory({ w: 4 }, 6)).admin.api(parkingApi.posts, { query })).dayAndNight,
    ).toBeNull();
    const operator = await withHistory({ w: 3 }, 1);
    await importRows(
      operator,
      Array.from({ length: 112 }, (_, row) => rowAt('e', 1 + (row >> 1), 21 + (row % 2))),
    );
    const { day, night, gain } = (await operator.admin.api(parkingApi.posts, { query })).dayAndNight;
    expect([...day.items, ...night.items].map(nearestName)).toEqual(['w', 'e']);
    // Two calls in five come at night, and a quarter of those find the vehicle busy.
    expect(gain).toBeCloseTo(0.3, 1);

    const movesAt = async (hour) => {
      const body = { at: toIso(TODAY + hour * HOUR), withinKm: 3, vehicles: [{ id: 1, ...at('w') }] };
      return (await operator.admin.api(parkingApi.advice, { body })).moves.map(nearestName);
    };
    expect([await movesAt(10), await movesAt(20)]).toEqual([[], ['e']]);
  });
});

it('advice counts vehicles on their way, about to be free and about to leave, and only earlier pickups', async () => {
  const operator = await withHistory({ w: 4, e: 4 }, 6);
  const later = (minutes) => toIso(TODAY + 10 * HOUR + minutes * MINUTE);
  const ask = async (...others) => {
    const vehicles = [
      { id: 'a', ...at('w') },
      { id: 'b', ...at('w') },
      ...others.map((other) => ({ id: 'c', ...other })),
    ];
    const body = { at: later(0), withinKm: 3, speedKmh: 30, tripMinutes: 48, vehicles };
    return (await operator.admin.api(parkingApi.advice, { body })).moves;
  };
  const alone = await ask();
  expect(alone.map(nearestName)).toEqual(['e']);
  for (const [third, goals] of [
    [{ ...at('e'), freeAt: later(3) }, []],
    [{ ...at('e'), freeAt: later(120) }, ['e']],
    [{ ...at('w'), headingTo: at('e') }, []],
    [{ ...at('e'), leavesAt: later(5) }, ['e']],
  ])
    expect((await ask(third)).map(nearestName), JSON.stringify(third)).toEqual(goals);
  await expect(ask({ ...at('e'), id: 'a' })).rejects.toThrow('different id');
  await importRows(operator, Array(900).fill(rowAt('w', 0, 10)));
  expect(await ask()).toEqual(alone);
});

describe('coverage', () => {
  const measured = async ({ dispatcher }, query = {}) => {
    await expect
      .poll(async () => (await dispatcher.api(parkingApi.coverage)).basis, { timeout: 30_000 })
      .not.toBe('measuring');
    return dispatcher.api(parkingApi.coverage, { query });
  };
  const toldTo = async ({ driver }) =>
    (await driver.api(notificationsApi.list)).items
      .map(({ kind }) => kind)
      .filter((kind) => kind.startsWith('standby'));

  async function twoTogether() {
    const operator = await withHistory({ w: 1, e: 1 });
    await importRows(
      operator,
      Array.from({ length: 24 }, (_, hour) => rowAt('we'[hour % 2], 3, hour)),
    );
    const crews = [await operator.addCrew(), await operator.addCrew('ALS')];
    for (const crew of crews) await operator.visit(crew, [at('w')]);
    return { operator, crews };
  }

  // Clear of the history's rush at 10:00, so that vehicles are seldom busy.
  beforeAll(() => world.clock.advance(3 * HOUR));

  it('goes by road, so a place across the water is a gap, and leaves out a vehicle that has gone silent', async () => {
    const operator = await withHistory({ w: 4, n: 4 });
    await operator.visit(await operator.addCrew(), [at('w')]);
    const { coverage, gaps, moves, basis } = await measured(operator);
    expect(basis).toBe('road');
    expect(coverage).toBeCloseTo(0.5, 1);
    expect(distanceKm(gaps.toSorted((a, b) => b.missed - a.missed)[0], at('n'))).toBeLessThan(1);
    expect(moves).toEqual([]);
    world.clock.advance(2 * HOUR + MINUTE);
    expect(await measured(operator)).toMatchObject({ freeVehicles: 1, silent: 1, coverage: 0, moves: [] });
  });

  it('suggests one steady move where two vehicles stand together, sends it once, and recalls it once', async () => {
    const { operator, crews } = await twoTogether();
    const { moves } = await measured(operator);
    // The drive takes half of the hour that is counted.
    expect(moves).toMatchObject([
      { coverageBefore: expect.closeTo(0.5, 1), coverageAfter: expect.closeTo(0.7, 1) },
    ]);
    const [move] = moves;
    expect(nearestName(move.to)).toBe('e');
    const ofType = await measured(operator, { vehicleType: move.vehicleType });
    expect(ofType.moves).toMatchObject([{ id: move.id, coverageBefore: ofType.coverage }]);
    await operator.restart();
    expect((await measured(operator)).moves).toEqual(moves);

    for (let tap = 0; tap < 2; tap++) await operator.dispatcher.api(parkingApi.sendMove, { params: move });
    const crew = crews.find(({ vehicle }) => vehicle.id === move.vehicleId);
    expect((await crew.driver.api(notificationsApi.list)).items).toMatchObject([
      { kind: 'standby', place: move.to },
    ]);
    expect((await operator.admin.send('GET', '/audit?action=standby_move_sent')).body.items).toHaveLength(1);
    expect((await measured(operator)).moves).toMatchObject([{ id: move.id, sentAt: expect.any(String) }]);

    for (let tap = 0; tap < 2; tap++) await operator.dispatcher.api(parkingApi.dismissMove, { params: move });
    expect(await toldTo(crew)).toEqual(['standby', 'standby_recalled']);
    expect((await measured(operator)).moves.map(({ vehicleId }) => vehicleId)).not.toContain(move.vehicleId);
  });

  it.each(
    Object.entries({
      arrival: ({ operator, crew, move }) => operator.visit(crew, [move.to, move.to]),
      shift: ({ operator, crew }) =>
        operator.admin.send('PATCH', `/shifts/${crew.shift.id}`, { end: toIso(world.clock.now()) }),
    }),
  )("withdraws the driver's notice with his %s, though nobody is watching", async (_name, end) => {
    const { operator, crews } = await twoTogether();
    const [move] = (await measured(operator)).moves;
    const crew = crews.find(({ vehicle }) => vehicle.id === move.vehicleId);
    await operator.dispatcher.api(parkingApi.sendMove, { params: move });
    world.clock.advance(20 * MINUTE);
    await world.runJobs();
    expect(await toldTo(crew)).toEqual(['standby']);
    await end({ operator, crew, move });
    await world.runJobs();
    expect(await toldTo(crew)).toEqual(['standby', 'standby_ended']);
  });

  it('sends a freed vehicle its move by itself once allowed, but never one that a planned run is waiting for', async () => {
    const { operator, crews } = await twoTogether();
    await operator.admin.send('POST', '/saved-places', { name: 'East depot', ...at('e') });
    await operator.drive(await operator.bookTrip(at('w'), at('w')), crews[0], 'dropped');
    await operator.visit(crews[0], [at('w')]);
    await world.runJobs();
    const run = await operator.book({ scheduledAt: toIso(world.clock.now() + 30 * MINUTE) });
    const pencil = (vehicleId) => operator.admin.send('PUT', `/bookings/${run.id}/plan`, { vehicleId });
    expect((await pencil(crews[0].vehicle.id)).status).toBe(200);
    await operator.admin.api(organisationApi.update, { body: { autoStandby: true, standsOnly: true } });
    await world.runJobs();
    expect(await toldTo(crews[0])).toEqual([]);

    await pencil(null);
    for (let sweep = 0; sweep < 2; sweep++) await world.runJobs();
    expect(await Promise.all(crews.map(toldTo))).toEqual([['standby'], []]);
    const trail = await operator.admin.send('GET', '/audit?action=standby_move_sent_automatically');
    expect(trail.body.items).toMatchObject([
      { actorId: operator.admin.user.id, subject: crews[0].vehicle.regNumber, note: 'East depot' },
    ]);
    expect((await measured(operator)).moves).toMatchObject([
      { to: { name: 'East depot' }, sentAt: expect.any(String) },
    ]);
  });
});

describe('what if', () => {
  it('finds by road what one more vehicle buys, and where', async () => {
    const operator = await withHistory({ w: 2 }, 5);
    const ask = (query) => operator.admin.api(parkingApi.whatIf, { query: { parking: 'home', ...query } });
    await importRows(
      operator,
      Array.from({ length: 56 }, (_, day) => rowAt('n', day + 1, 22)),
    );
    await expect(ask({})).rejects.toThrow('No vehicle has a home stand');
    const { vehicle } = await operator.addCrew();
    await operator.admin.send('PATCH', `/vehicles/${vehicle.id}`, {
      homeStand: { address: 'Garage', ...at('w') },
    });

    const [one, two] = await Promise.all([ask({ vehicles: 1 }), ask({ vehicles: 2 })]);
    expect(one).toMatchObject({
      replayed: { calls: 84, inTime: 2 / 3 },
      actual: null,
      withHindsight: false,
      basis: 'road',
    });
    expect(two).toMatchObject({
      replayed: { inTime: 1 },
      posts: [{ name: 'Garage' }, { lat: expect.closeTo(at('n').lat, 1.7) }],
    });
    expect(one.areas.filter(({ inTime }) => inTime === 0)).toMatchObject([{ calls: 28 }]);
    expect(two.emptyKm).toBeLessThan(one.emptyKm);
    expect((await ask({ vehicles: 2, parking: 'moves' })).replayed.inTime).toBeGreaterThan(0.95);
  });

  it("refuses too few calls, then uses the operator's own trips and shows what really happened", async () => {
    const operator = await createTrackedOperator(world);
    const ask = () => operator.admin.api(parkingApi.whatIf, { query: { vehicles: 1 } });
    await expect(ask()).rejects.toThrow('A replay needs 30 calls, and those weeks have 0');
    const crew = await operator.addCrew();
    for (let trip = 0; trip < 30; trip++) {
      const booking = await operator.bookTrip(at('w'), at('e'));
      world.clock.advance((trip % 5 ? 2 : 11) * MINUTE);
      await operator.drive(booking, crew, 'picked_up');
      world.clock.advance(7 * MINUTE);
      await crew.driver.send('POST', `/bookings/${booking.id}/transition`, { to: 'dropped' });
    }
    expect(await ask()).toMatchObject({
      actual: { calls: 30, inTime: 0.8, medianMinutes: 2, p90Minutes: 11 },
      ownTrips: 30,
      tripMinutes: 7,
      withHindsight: true,
    });
  });
});
