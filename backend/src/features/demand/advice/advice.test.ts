import { demandApi } from '@ambufleet/core/api/demand';
import { notificationsApi } from '@ambufleet/core/api/notifications';
import { distanceKm } from '@ambufleet/core/geo';
import { DAY, fromIst, HOUR, toIso } from '@ambufleet/core/time';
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

/** Eight weeks in which each place has its number of calls every day, at 10:00. */
async function withHistory(callsADay) {
  const operator = await createTrackedOperator(world);
  const rows = Array.from({ length: 56 }, (_, day) =>
    Object.entries(callsADay).flatMap(([name, calls]) =>
      Array(calls).fill([toIso(TODAY - (day + 1) * DAY + 10 * HOUR), at(name).lat, at(name).lon]),
    ),
  );
  await importRows(operator, rows.flat());
  return operator;
}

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

    const posts = await ask(demandApi.posts, { ...week, count: 2, withinKm: 3 });
    expect(posts.items.map((post, index) => distanceKm(post, at('we'[index])) < 3)).toEqual([true, true]);
    expect(posts.items.map(({ adds }) => adds)).toEqual([expect.closeTo(0.75, 1), expect.closeTo(0.25, 1)]);

    await importRows(operator, Array(500).fill(['2026-12-23 00:00', at('c').lat, at('c').lon]));
    expect(await ask(demandApi.forecast, week)).toEqual(forecast);
    expect(await ask(demandApi.posts, { ...week, count: 2, withinKm: 3 })).toEqual(posts);
  });

  it('say that there is nothing to go on for a new operator', async () => {
    const { admin } = await createTrackedOperator(world);
    expect(await admin.api(demandApi.forecast)).toEqual({ total: 0, cells: [], pickups: 0 });
    expect(await admin.api(demandApi.posts)).toMatchObject({ items: [], coverage: 0, pickups: 0 });
    expect(await admin.api(demandApi.coverage)).toMatchObject({ pickups: 0, moves: [], gaps: [] });
  });
});

describe('coverage', () => {
  const measured = async ({ dispatcher }) => {
    await expect
      .poll(async () => (await dispatcher.api(demandApi.coverage)).basis, { timeout: 30_000 })
      .toBe('road');
    return dispatcher.api(demandApi.coverage);
  };

  it('goes by road, so a place across the water is a gap', async () => {
    const operator = await withHistory({ w: 4, n: 4 });
    await operator.visit(await operator.addCrew(), [at('w')]);
    const { coverage, gaps, moves } = await measured(operator);
    expect(coverage).toBeCloseTo(0.5, 1);
    expect(distanceKm(gaps.toSorted((a, b) => b.missed - a.missed)[0], at('n'))).toBeLessThan(1);
    expect(moves).toEqual([]);
  });

  it('suggests one steady move where two vehicles stand together, and sends it to the driver once', async () => {
    const operator = await withHistory({ w: 4, e: 4 });
    const crews = [await operator.addCrew(), await operator.addCrew()];
    for (const crew of crews) await operator.visit(crew, [at('w')]);
    const { moves } = await measured(operator);
    expect(moves).toMatchObject([
      { coverageBefore: expect.closeTo(0.5, 1), coverageAfter: expect.closeTo(1, 1) },
    ]);
    const [move] = moves;
    expect(distanceKm(move.to, at('e'))).toBeLessThan(3.7);
    await world.restart();
    expect((await measured(operator)).moves).toEqual(moves);

    for (let tap = 0; tap < 2; tap++) await operator.dispatcher.api(demandApi.sendMove, { params: move });
    const { driver } = crews.find(({ vehicle }) => vehicle.id === move.vehicleId);
    expect((await driver.api(notificationsApi.list)).items).toMatchObject([
      { kind: 'standby', place: move.to },
    ]);
    expect((await operator.admin.send('GET', '/audit?action=standby_move_sent')).body.items).toHaveLength(1);
    expect((await measured(operator)).moves).toMatchObject([{ id: move.id, sentAt: expect.any(String) }]);
  });
});
