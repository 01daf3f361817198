import { dutyOf, makeRoom, type Duties, type Duty, type Terms } from './exchange';
import type { Network } from './network';

/** The vehicles of a pool are so alike that if these few cannot be freed, the others are not worth trying. */
const TRIES_A_POOL = 2;
/** A few seconds' work. It is not bounded by time, so that a busy server gives the same plan. */
const MOST_EFFORT = 25_000_000;

const isInUse = ({ gap, runs }: Duty) => gap.isIdle && runs.length > 0;

function keepsFree({ watches }: Network, duties: Duties): boolean {
  const inUse = duties.filter(isInUse);
  return watches.every(
    ({ laneIds, keep, runs }) =>
      inUse.filter(({ gap }) => laneIds.has(gap.laneId)).length <= laneIds.size - keep ||
      !duties.some((duty) => duty.runs.some((run) => runs.has(run))),
  );
}

function termsOf(network: Network, vehicleCost: number): Terms {
  return { vehicleCost, effort: { left: MOST_EFFORT }, allows: (duties) => keepsFree(network, duties) };
}

/** Makes room for the runs that are left over, shortest first. */
export function serveMore(network: Network, duties: Duties): Duties {
  const terms = termsOf(network, network.mostKm);
  const served = new Set(duties.flatMap(({ runs }) => runs));
  const lengths = network.runs.map(({ start, end }) => end - start);
  return [...lengths.keys()]
    .filter((run) => !served.has(run))
    .sort((a, b) => lengths[a]! - lengths[b]!)
    .reduce((plan, run) => makeRoom(network, plan, run, terms) ?? plan, duties);
}

/** Shares out the runs of the vehicles that have fewest. */
export function freeVehicles(network: Network, plan: Duties): Duties {
  const terms = termsOf(network, Infinity);
  let duties = plan;
  for (const { gaps } of network.pools) {
    for (let failures = 0; failures < TRIES_A_POOL;) {
      const inUse = gaps.map(({ index }) => duties[index]!).filter(isInUse);
      const lightest = inUse.sort((a, b) => a.runs.length - b.runs.length)[failures];
      const freed = lightest?.runs.reduce<Duties | null>(
        (rest, run) => rest && makeRoom(network, rest, run, terms),
        duties.with(lightest.gap.index, dutyOf(network, lightest, [])),
      );
      if (freed) duties = freed;
      else failures++;
    }
  }
  return duties;
}
