import FlatQueue from 'flatqueue';
import { linkKm, type Gap, type Network, type Pool } from './network';

/** The runs of one gap. `kms` has the drive to each, and then what the last adds to the way onward. */
export interface Duty {
  pool: Pool;
  gap: Gap;
  runs: number[];
  kms: number[];
}

/** A whole plan, by gap. */
export type Duties = readonly Duty[];

/** A plan from which some runs in a row have been lifted, and the km that it has added so far. */
interface Unsettled {
  duties: Duties;
  lifted: number[];
  cost: number;
}

/** Puts the lifted runs in place of a duty's runs from `first` up to `end`, which are lifted in their turn. */
interface Swap {
  from: Unsettled;
  duty: Duty;
  first: number;
  end: number;
  cost: number;
}

export interface Terms {
  /** For bringing one more into use, in km. */
  vehicleCost: number;
  /** How many more gaps may be looked into. A search spends it. */
  effort: { left: number };
  allows(duties: Duties): boolean;
}

/** Longer rows of runs that start with the same one are not told apart. */
const ROW_LENGTHS = 8;

function rowOf(runs: number[], first: number, end: number): number {
  return runs[first]! * ROW_LENGTHS + Math.min(end - first, ROW_LENGTHS) - 1;
}

export function dutyOf(network: Network, { pool, gap }: Pick<Duty, 'pool' | 'gap'>, runs: number[]): Duty {
  const kms = runs.map((run, at) => (at > 0 ? linkKm(network, pool, runs[at - 1]!, run) : gap.entryKm[run]!));
  kms.push(runs.length > 0 ? pool.exitKm[runs.at(-1)!]! : 0);
  return { pool, gap, runs, kms };
}

function canDo(network: Network, pool: Pool, runs: number[]): boolean {
  return runs.every(
    (run, at) => (at > 0 ? linkKm(network, pool, runs[at - 1]!, run) : pool.dutyFrom[run]!) < Infinity,
  );
}

/**
 * Finds room for a run by an ejection chain: it displaces runs of one vehicle, which displace some of another, until
 * the last fit. The cheapest steps are tried first, and each row of runs is lifted only once.
 */
export function makeRoom(
  network: Network,
  plan: Duties,
  run: number,
  { vehicleCost, effort, allows }: Terms,
): Duties | null {
  const queue = new FlatQueue<Swap>();
  const cheapest = new Float64Array(network.runs.length * ROW_LENGTHS).fill(Infinity);
  const kmsIn = new Float64Array(network.runs.length + 1);

  function offerSwaps(from: Unsettled, duty: Duty): void {
    const { pool, gap, runs, kms } = duty;
    const head = from.lifted[0]!;
    const tail = from.lifted[from.lifted.length - 1]!;
    const spent = from.cost + (gap.isIdle && runs.length === 0 ? vehicleCost : 0);
    let earlier = 0;
    kmsIn[0] = gap.entryKm[head]!;
    for (; earlier < runs.length && runs[earlier]! < head; earlier++)
      kmsIn[earlier + 1] = linkKm(network, pool, runs[earlier]!, head);
    for (let end = earlier; end <= runs.length; end++) {
      const kmOut = end < runs.length ? linkKm(network, pool, tail, runs[end]!) : pool.exitKm[tail]!;
      for (let first = 0; first <= earlier && kmOut < Infinity; first++) {
        const lifts = end > first;
        const cost = spent + kmsIn[first]! + kmOut - kms[first]! - (lifts ? kms[end]! : 0);
        if (cost >= (lifts ? cheapest[rowOf(runs, first, end)]! : Infinity)) continue;
        if (lifts) cheapest[rowOf(runs, first, end)] = cost;
        queue.push({ from, duty, first, end, cost }, cost);
      }
    }
  }

  function offerEverywhere(from: Unsettled): void {
    effort.left -= network.gaps.length;
    for (const pool of network.pools)
      if (canDo(network, pool, from.lifted))
        for (const gap of pool.gaps) offerSwaps(from, from.duties[gap.index]!);
  }

  offerEverywhere({ duties: plan, lifted: [run], cost: 0 });
  for (let swap = queue.pop(); swap && effort.left > 0; swap = queue.pop()) {
    const { from, duty, first, end, cost } = swap;
    if (end > first) {
      if (cost > cheapest[rowOf(duty.runs, first, end)]!) continue;
      cheapest[rowOf(duty.runs, first, end)] = -Infinity;
    }
    const changed = dutyOf(network, duty, duty.runs.toSpliced(first, end - first, ...from.lifted));
    const duties = from.duties.with(duty.gap.index, changed);
    if (end > first) offerEverywhere({ duties, lifted: duty.runs.slice(first, end), cost });
    else if (allows(duties)) return duties;
  }
  return null;
}
