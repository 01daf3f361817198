import { FEWEST_PICKUPS_FOR_ADVICE, FINEST_RESOLUTION } from '@ambufleet/core/api/demand';
import { parkingApi, REPLAYS_AT_ONCE, type WhatIf } from '@ambufleet/core/api/parking';
import { DAY, toIso, toMillis } from '@ambufleet/core/time';
import { Semaphore } from 'async-mutex';
import type { Call, Context, Host } from '../../../http/host';
import { Refusal } from '../../../http/refusals';
import { startThread } from '../../../workers/worker';
import { readOrganisation } from '../../organisation/organisation';
import { PATIENCE_FOR_ROADS, type Adviser } from '../advice/adviser';
import { readOwnTrips } from '../advice/ownTrips';
import { readHomeStands, readStands, spotIn, standsAt } from '../advice/stands';
import { driving, measuredFarther } from '../advice/travel';
import { cellAt } from '../cells';
import { historiesOf } from '../history/histories';
import { responseTimes } from './responseTimes';
import type { Trial, WhatIfMethods } from './whatIf.worker';

const WEEK = 7 * DAY;
const MOST_CALLS = 50_000;
/** Calls times vehicles. Advice is worked out twice a call, so this takes most of a minute. */
const MOST_WORK_FOR_MOVES = 400_000;
const MOST_REPLAYS_AN_ORGANISATION = 8;

type Asked = Call<typeof parkingApi.whatIf>;
type Runner = (trial: Trial) => Promise<ReturnType<WhatIfMethods['run']>>;

const cannot = (code: string, message: string): Refusal => new Refusal(422, code, message);

/** The last weeks on record, which for an imported history may be long ago. */
async function readLastWeeks(context: Context, { actor: { orgId }, query, now }: Asked) {
  const histories = historiesOf(context);
  const last = query.to ? toMillis(query.to) - 1 : (await histories.ask(orgId, 'span', toMillis(now)))?.to;
  const to = Math.min(last ?? Infinity, toMillis(now)) + 1;
  const selection = {
    from: to - query.weeks * WEEK,
    to,
    vehicleType: query.vehicleType,
    timing: 'immediate' as const,
  };
  const past = await histories.ask(orgId, 'calls', selection, FINEST_RESOLUTION, MOST_CALLS + 1);
  if (past.length < FEWEST_PICKUPS_FOR_ADVICE) {
    const advice = 'Choose more weeks, or import past trips.';
    throw cannot(
      'too_few_calls',
      `A replay needs ${FEWEST_PICKUPS_FOR_ADVICE} calls, and those weeks have ${past.length}. ${advice}`,
    );
  }
  if (
    past.length > MOST_CALLS ||
    (query.parking === 'moves' && past.length * query.vehicles > MOST_WORK_FOR_MOVES)
  )
    throw cannot('too_many_calls', 'Those weeks have too many calls to replay this way. Choose fewer weeks.');
  return { selection, past };
}

async function whatIf(context: Context, adviser: Adviser, asked: Asked, run: Runner): Promise<WhatIf> {
  const { db, maps, places } = context;
  const { orgId } = asked.actor;
  const organisation = await readOrganisation(db, orgId);
  const { vehicles, parking, vehicleType, targetMinutes = organisation.targetMinutes } = asked.query;
  const { selection, past } = await readLastWeeks(context, asked);
  const { from, to } = selection;
  const travel = measuredFarther(driving(targetMinutes, organisation.citySpeedKmh, maps.current()));
  const { resolution } = travel;

  const keepsToStands = parking === 'stands' || (parking !== 'best' && organisation.standsOnly);
  const stands = keepsToStands ? await readStands(db, orgId, resolution) : undefined;
  if (stands?.size === 0)
    throw cannot('no_stands', 'There are no stands yet. Save a place, or pin a hospital.');
  const homes =
    parking === 'home'
      ? (await readHomeStands(db, orgId)).filter(({ type }) =>
          vehicleType ? type === vehicleType : type !== 'mortuary',
        )
      : [];
  if (parking === 'home' && homes.length === 0)
    throw cannot('no_stands', 'No vehicle has a home stand yet. Set them under Vehicles.');

  const expect = (knownUntil: number) =>
    historiesOf(context).ask(orgId, 'expectation', { ...selection, resolution, knownUntil });
  const earlier = await expect(from);
  // Posts chosen from a handful of earlier calls would mislead more than hindsight does.
  const withHindsight =
    earlier.pickups < Math.max(FEWEST_PICKUPS_FOR_ADVICE, past.length / asked.query.weeks);
  const expectation = withHindsight ? await expect(to) : earlier;
  const sites = {
    homes: homes.map((home) => cellAt(home, resolution)),
    stands: stands && [...stands.keys()],
  };
  await adviser.measureRoads(
    travel,
    expectation.cells,
    [...sites.homes, ...(sites.stands ?? [])],
    PATIENCE_FOR_ROADS.asked,
  );
  const [trips, roads] = [
    await readOwnTrips(db, orgId, toMillis(asked.now) + 1),
    await adviser.call('knownRoads', travel),
  ];
  const { posts, ...outcome } = await run({
    travel,
    expectation,
    count: vehicles,
    trips,
    past,
    from,
    parking,
    roads,
    ...sites,
  });

  const names = new Map([...(stands ?? []), ...standsAt(homes, resolution)]);
  const countIn = (cells: string[], cell: string): number => cells.filter((other) => other === cell).length;
  const named = [...new Set(parking === 'moves' || parking === 'drop' ? [] : posts)].map(async (cell) => ({
    ...(await spotIn(places, cell, names)),
    vehicles: countIn(posts, cell),
  }));
  const recorded = Float64Array.from(past.flatMap(({ minutesToArrive }) => minutesToArrive ?? []));
  return {
    ...outcome,
    ...{ vehicles, targetMinutes, withHindsight, from: toIso(from), to: toIso(to) },
    posts: await Promise.all(named),
    actual: recorded.some(Number.isFinite) ? responseTimes(recorded, targetMinutes) : null,
    tripMinutes: Math.round(trips.minutes),
    ownTrips: trips.own.length,
  };
}

/** One call is one replay and keeps nothing, so any server can answer it, and hanging up cancels it. */
export function attachWhatIf(host: Host, adviser: Adviser): void {
  const processors = new Semaphore(REPLAYS_AT_ONCE);
  const underWay = new Map<string, number>();

  host.route(parkingApi.whatIf, async (asked) => {
    const {
      actor: { orgId },
      reply,
    } = asked;
    const count = underWay.get(orgId) ?? 0;
    if (count >= MOST_REPLAYS_AN_ORGANISATION)
      throw new Refusal(429, 'too_many_replays', 'Other replays are still running. Try again in a moment.');
    const cancelled = new Refusal(400, 'cancelled', 'The replay was cancelled.');

    const run: Runner = (trial) =>
      processors.runExclusive(async () => {
        if (reply.raw.destroyed) throw cancelled;
        const { rpc, stop } = startThread<WhatIfMethods>('whatIf');
        reply.raw.once('close', () => rpc.$close(cancelled));
        return rpc.run(trial).finally(stop);
      });

    underWay.set(orgId, count + 1);
    return whatIf(host.context, adviser, asked, run).finally(() =>
      underWay.set(orgId, underWay.get(orgId)! - 1),
    );
  });
}
