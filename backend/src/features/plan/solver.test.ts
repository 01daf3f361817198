import { HOUR, MINUTE } from '@ambufleet/core/time';
import fc from 'fast-check';
import loadHighs from 'highs';
import { expect, it } from 'vitest';
import { boundsOf, scoreOf } from '../../../../bench/plan/peers';
import { vehiclesFor } from './keepFree';
import { laneIdsOf } from './proposal';
import { repair } from './repair';
import { walk } from './rules';
import { dutyOf } from './solver/exchange';
import { freeVehicles, serveMore } from './solver/improve';
import { networkOf } from './solver/network';
import { solve } from './solver/solve';
import { suggest } from './suggest';

const highs = await loadHighs();

/** Spots lie on a grid. Going one way is longer, as one-way streets make it. */
function drive(from, to) {
  const km =
    from === null || from === to
      ? 0
      : 3 * Math.hypot((from % 5) - (to % 5), Math.floor(from / 5) - Math.floor(to / 5)) + Number(from < to);
  return { km, millis: Math.ceil(km * 3) * MINUTE };
}
const solveHere = async (task) => solve(highs, task, drive);
const stepsOf = (lanes) => lanes.flatMap((lane) => walk(lane, drive));
const kmOf = (lanes) =>
  Number(
    stepsOf(lanes)
      .reduce((sum, { km }) => sum + km, 0)
      .toFixed(4),
  );
const isSound = (lanes) => stepsOf(lanes).every(({ problems }) => problems.length === 0);

const spot = fc.nat(24);
const type = fc.constantFrom('BLS', 'BLS', 'BLS', 'ALS');
const ROSTERS = [
  [[0, 24]],
  [[0, 24]],
  [[6, 11]],
  [[9, 16]],
  [
    [5, 8],
    [10, 15],
  ],
  [],
];

function days(runCount, laneCount, pencilledOneIn = 5) {
  const run = fc.record({
    type,
    from: spot,
    to: spot,
    needs: fc.constantFrom([], [], ['wheelchair']),
    slot: fc.nat(32),
    minutes: fc.integer({ min: 20, max: 70 }),
    lane: fc.nat(laneCount * pencilledOneIn - 1),
  });
  const lane = fc.record({
    type,
    carries: fc.constantFrom([], ['wheelchair']),
    maintenance: fc.nat(7).map((roll) => roll === 0),
    spells: fc
      .constantFrom(...ROSTERS)
      .map((hours) => hours.map(([from, to]) => ({ start: from * HOUR, end: to * HOUR }))),
    free: fc.record({ at: fc.constantFrom(0, 0, 8 * HOUR), spot: fc.option(spot), runId: fc.constant(null) }),
  });
  const exactly = (item, length) => fc.array(item, { minLength: length, maxLength: length });
  return fc.tuple(exactly(run, runCount), exactly(lane, laneCount)).map(([drawn, lanes]) => {
    const runs = drawn.map((each, index) => {
      const start = 6 * HOUR + each.slot * 15 * MINUTE;
      return { ...each, id: `run ${index}`, start, end: start + each.minutes * MINUTE };
    });
    return {
      start: 0,
      end: 24 * HOUR,
      lanes: lanes.map((each, index) => ({
        ...each,
        id: `lane ${index}`,
        runs: runs.filter(({ lane }) => lane === index),
      })),
      tray: runs.filter(({ lane }) => lane >= laneCount),
    };
  });
}
const keeping = fc.record({ BLS: fc.constantFrom(0, 0, 1, 2), ALS: fc.constantFrom(0, 0, 1) });

/** Minute by minute, apart from the solver's own reckoning. */
function keepsFree(day, lanes, keepFree) {
  const idle = lanes.filter(({ runs, maintenance }) => runs.length === 0 && !maintenance);
  const standing = (type, at) =>
    idle.filter(
      (lane) =>
        lane.type === type &&
        lane.free.at <= at &&
        lane.spells.some(({ start, end }) => start <= at && at < end),
    );
  return lanes.every(({ type, runs }) =>
    runs
      .filter((run) => day.tray.includes(run))
      .every(({ start, minutes }) =>
        Array.from({ length: minutes }).every(
          (_, minute) => standing(type, start + minute * MINUTE).length >= keepFree[type],
        ),
      ),
  );
}

/** The least score among all sound ways to put each run on a lane that `allows` it, or on none. */
function bruteForce(lanes, [run, ...rest], allows, score) {
  if (!run) return isSound(lanes) ? score(lanes) : null;
  const ways = lanes
    .filter((lane) => allows(lane, run))
    .map((chosen) => lanes.map((lane) => (lane === chosen ? { ...lane, runs: [...lane.runs, run] } : lane)));
  return [lanes, ...ways]
    .map((way) => bruteForce(way, rest, allows, score))
    .filter(Boolean)
    .sort((a, b) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2] || a[3] - b[3])[0];
}

const check = (numRuns, ...property) =>
  fc.assert(fc.asyncProperty(...property), { seed: 17, numRuns, unbiased: true, endOnFailure: true });

it('equals a brute-force optimum on small days', () =>
  check(
    100,
    days(7, 4).filter(({ lanes }) => isSound(lanes)),
    keeping,
    async (day, keepFree) => {
      const score = (lanes) =>
        keepsFree(day, lanes, keepFree) && [
          -stepsOf(lanes).length,
          lanes.filter(({ runs }) => runs.length).length,
          kmOf(lanes),
        ];
      const best = bruteForce(day.lanes, day.tray, (lane, run) => lane.type === run.type, score);
      expect(score(await suggest(day, { keepFree }, solveHere))).toEqual(best);
    },
  ));

it('never beats its own bound', () =>
  check(
    25,
    days(8, 4).filter(({ lanes }) => isSound(lanes)),
    keeping,
    async (day, keepFree) => {
      const isBls = ({ type }) => type === 'BLS';
      const best = scoreOf((await suggest(day, { keepFree }, solveHere)).filter(isBls), drive);
      const task = {
        lanes: day.lanes.filter(isBls),
        runs: day.tray.filter(isBls),
        keepFree,
        dayEnd: day.end,
      };
      const bound = boundsOf(highs, task, drive, best);
      expect([bound.runs >= best.runs, bound.vehicles <= best.vehicles, bound.km <= best.km + 1e-6]).toEqual([
        true,
        true,
        true,
      ]);
    },
  ));

/** HiGHS leaves the exchanges little to do, so here they start from an empty plan. */
async function exchangeOnly(task) {
  const network = networkOf(task, drive);
  const poolOf = (gap) => network.pools.find(({ gaps }) => gaps.includes(gap));
  const empty = network.gaps.map((gap) => dutyOf(network, { gap, pool: poolOf(gap) }, []));
  const duties = freeVehicles(network, serveMore(network, empty));
  return new Map(duties.flatMap(({ gap, runs }) => runs.map((run) => [network.runs[run].id, gap.laneId])));
}

// The first three sizes reach the integer program, the simplex method and the first-order one.
it.each([
  [10, 5, 80, solveHere],
  [70, 16, 4, solveHere],
  [300, 70, 1, solveHere],
  [40, 14, 40, exchangeOnly],
])('adds no problem and keeps what was pencilled, with %i runs on %i vehicles', (runs, vehicles, tries, by) =>
  check(tries, days(runs, vehicles, 8), keeping, fc.boolean(), async (day, keepFree, upgrade) => {
    const lanes = await suggest(day, { keepFree, upgrade }, by);
    const before = new Map(stepsOf(day.lanes).map((step) => [step.run, step]));
    for (const { run, problems, late } of stepsOf(lanes)) {
      expect(problems.length).toBeLessThanOrEqual(before.get(run)?.problems.length ?? 0);
      expect(late).toBeLessThanOrEqual(before.get(run)?.late ?? 0);
    }
    expect(laneIdsOf(lanes)).toMatchObject(laneIdsOf(day.lanes));
    expect(Object.keys(laneIdsOf(lanes))).toHaveLength(stepsOf(lanes).length);
    expect(keepsFree(day, lanes, keepFree)).toBe(true);
  }),
);

/** Each run is from and to spot 0, and is given as its hours. Each lane is given as its shift and its runs' numbers. */
function improved(improve, hours, lanes) {
  const span = ([start, end]) => ({ start: start * HOUR, end: end * HOUR });
  const free = { at: 0, spot: 0, runId: null };
  const task = {
    runs: hours.map((each, id) => ({ id, type: 'BLS', needs: [], from: 0, to: 0, ...span(each) })),
    lanes: lanes.map(({ shift }, id) => ({
      id,
      type: 'BLS',
      carries: [],
      spells: [span(shift)],
      free,
      runs: [],
    })),
    keepFree: {},
    dayEnd: 24 * HOUR,
  };
  const network = networkOf(task, drive);
  const duties = network.gaps.map((gap) =>
    dutyOf(
      network,
      { gap, pool: network.pools.find(({ gaps }) => gaps.includes(gap)) },
      lanes[gap.laneId].runs,
    ),
  );
  return improve(network, duties).map(({ runs }) => runs);
}

it('exchanges runs between vehicles to serve one more, or to free a vehicle', () => {
  const hours = [
    [6, 8],
    [7, 10],
    [9, 11],
  ];
  const lanes = [
    { shift: [0, 24], runs: [0] },
    { shift: [7, 24], runs: [2] },
  ];
  expect(improved(serveMore, hours, lanes)).toEqual([[0, 2], [1]]);
  expect(
    improved(freeVehicles, hours, [...lanes, { shift: [7, 10], runs: [1] }]).filter(({ length }) => length),
  ).toEqual([[0, 2], [1]]);
});

it('leaves a vehicle in reach of a run that is pencilled just after its break', async () => {
  const span = (start, end) => ({ start: start * HOUR, end: end * HOUR });
  const run = (id, hour, to) => ({ id, type: 'BLS', needs: [], from: 0, to, ...span(hour, hour + 1) });
  const free = { at: 0, spot: 0, runId: null };
  const lanes = [
    {
      id: 'lane',
      type: 'BLS',
      carries: [],
      spells: [span(5, 8), span(10, 15)],
      free,
      runs: [run('pencilled', 10, 1)],
    },
  ];
  const day = { ...span(0, 24), lanes, tray: [run('far', 6, 24)] };
  expect(await suggest(day, { keepFree: {} }, solveHere)).toEqual(lanes);
});

it('repairs with the most runs kept, then the fewest moved, as brute force does', () =>
  check(60, days(5, 3, 1), async (drawn) => {
    const asBls = (each) => ({ ...each, type: 'BLS' });
    const day = {
      ...drawn,
      lanes: drawn.lanes.map((lane) => ({ ...asBls(lane), runs: lane.runs.map(asBls) })),
    };
    const homes = laneIdsOf(day.lanes);
    const moved = (lanes) =>
      Object.entries(laneIdsOf(lanes)).filter(([run, lane]) => homes[run] !== lane).length;
    const score = (lanes) => [-stepsOf(lanes).length, moved(lanes), taken(lanes), kmOf(lanes)];
    const taken = (lanes) =>
      lanes.filter(({ runs }, at) => runs.length > 0 && day.lanes[at].runs.length === 0).length;
    const emptied = day.lanes.map((lane) => ({ ...lane, runs: [] }));
    const mended = await repair(day, stepsOf(day.lanes), solveHere);
    expect(isSound(mended)).toBe(true);
    expect(score(mended)).toEqual(
      bruteForce(
        emptied,
        day.lanes.flatMap(({ runs }) => runs),
        () => true,
        score,
      ),
    );
  }));

it.each([
  [0, 9, 0],
  [0.1, 9, 0],
  [0.5, 9, 1],
  [2, 9, 4],
  [2, 3, 3],
])('for %f calls at once and at most %i, keeps %i free', (mean, most, kept) => {
  expect(vehiclesFor(mean, most)).toBe(kept);
});
