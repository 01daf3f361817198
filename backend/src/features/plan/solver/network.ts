import type { KeepFree } from '@ambufleet/core/api/plan';
import {
  approach,
  inTimeOrder,
  mismatches,
  spellFor,
  walk,
  type Drive,
  type Lane,
  type Release,
  type Run,
  type Step,
} from '../rules';
import { hasStandbys, isIdle, watchesOf, type Watch } from './watches';

export interface Task {
  /** Their own runs stay where they are. */
  lanes: Lane[];
  /** The runs to place. */
  runs: Run[];
  keepFree: KeepFree;
  /** A pencilled run from this time on is the next day's: it must be reached, but its vehicle is not in use today. */
  dayEnd: number;
  /** For a repair: the lane that each run is on. The fewest moves then come before the fewest vehicles. */
  homes?: Record<string, string>;
}

/** Vehicles that can do the same runs, so that only their first drive tells them apart. Arrays are by run. */
export interface Pool {
  /** When the driver's spell starts; Infinity for a run that they cannot do. */
  dutyFrom: Float64Array;
  /** The runs that they can do, earliest first. */
  members: number[];
  /** How many runs a repair would move by giving it to them. */
  moves: Float64Array;
  /** Driven empty between runs that have been joined. */
  innerKm: Float64Array;
  /** The km that ending with the run adds, on the way to the next pencilled one; Infinity if it would be late. */
  exitKm: Float64Array;
  gaps: Gap[];
}

/** A vehicle's free time before, between or after its pencilled runs. It takes one chain of runs. */
export interface Gap {
  index: number;
  laneId: string;
  /** Filling it brings one more vehicle into use. */
  isIdle: boolean;
  /** By run; Infinity where it cannot come first. */
  entryKm: Float64Array;
}

/** The runs that can follow one. */
export interface Links {
  to: Int32Array;
  km: Float64Array;
  leaveAt: Float64Array;
  /** By run: its place in those, or -1. */
  placeOf: Int16Array;
}

/**
 * Every way to chain the runs that the rules allow. Runs are numbered in time order. Once several are joined, the
 * first one's number stands for them all.
 */
export interface Network {
  runs: Run[];
  /** Empty for a run that has been joined to an earlier one. */
  blocks: number[][];
  links: Links[];
  pools: Pool[];
  gaps: Gap[];
  watches: Watch[];
  longestKm: number;
  /** No two plans differ by this many km. */
  mostKm: number;
}

function linksOf(runs: Run[], drive: Drive): Links[] {
  return runs.map((run, index) => {
    const [to, km, leaveAt]: [number[], number[], number[]] = [[], [], []];
    const placeOf = new Int16Array(runs.length).fill(-1);
    for (let next = index + 1; next < runs.length; next++) {
      const way = approach(drive, run.to, runs[next]!);
      if (way.leaveAt < run.end) continue;
      placeOf[next] = to.push(next) - 1;
      km.push(way.km);
      leaveAt.push(way.leaveAt);
    }
    return {
      to: Int32Array.from(to),
      km: Float64Array.from(km),
      leaveAt: Float64Array.from(leaveAt),
      placeOf,
    };
  });
}

/** Infinity if a pool's vehicles cannot do the one run after the other. */
export function linkKm({ links }: Network, { dutyFrom }: Pool, from: number, to: number): number {
  const { km, leaveAt, placeOf } = links[from]!;
  const link = placeOf[to]!;
  return link >= 0 && leaveAt[link]! >= dutyFrom[to]! ? km[link]! : Infinity;
}

/** What can go between a vehicle's coming free and its next pencilled run. */
function openingOf(lane: Lane, free: Release, next: Step | undefined, runs: Run[], drive: Drive) {
  const never = () => new Float64Array(runs.length).fill(Infinity);
  const opening = { members: [] as number[], dutyFrom: never(), entryKm: never(), exitKm: never() };
  const nextDutyFrom = (next && spellFor(lane, next.run)?.start) ?? -Infinity;
  runs.forEach((run, index) => {
    if (run.start < free.at || (next && run.end > next.run.start) || mismatches(lane, run).length > 0) return;
    opening.members.push(index);
    const dutyFrom = (opening.dutyFrom[index] = spellFor(lane, run)!.start);
    const entry = approach(drive, free.spot, run);
    if (entry.leaveAt >= Math.max(free.at, dutyFrom)) opening.entryKm[index] = entry.km;
    const exit = next && approach(drive, run.to, next.run);
    if (!exit) opening.exitKm[index] = 0;
    else if (exit.leaveAt >= Math.max(run.end, nextDutyFrom)) opening.exitKm[index] = exit.km - next.km;
  });
  return opening;
}

export function networkOf(task: Task, drive: Drive): Network {
  const { lanes, homes, dayEnd } = task;
  const inUse = new Set(Object.values(homes ?? {}));
  const idle = lanes.filter((lane) => isIdle(lane, dayEnd) && !inUse.has(lane.id));
  const runs = inTimeOrder(task.runs.filter((run) => hasStandbys(idle, run, task.keepFree)));
  const links = linksOf(runs, drive);
  const longestKm = new Float64Array(runs.length);
  const earliestLeave = new Float64Array(runs.length).fill(Infinity);
  for (const { to, km, leaveAt } of links) {
    to.forEach((run, link) => {
      longestKm[run] = Math.max(longestKm[run]!, km[link]!);
      earliestLeave[run] = Math.min(earliestLeave[run]!, leaveAt[link]!);
    });
  }

  const pools = new Map<string, Pool>();
  const gaps: Gap[] = [];
  let mostKm = 1;
  for (const lane of lanes) {
    const steps = walk(lane, drive);
    for (const next of [...steps, undefined]) {
      const free = next?.before ?? steps.at(-1)?.after ?? lane.free;
      const { entryKm, ...shared } = openingOf(lane, free, next, runs, drive);
      const { members, dutyFrom, exitKm } = shared;
      const firsts = members.filter((run) => entryKm[run]! < Infinity);
      if (firsts.length === 0) continue;
      for (const run of firsts) longestKm[run] = Math.max(longestKm[run]!, entryKm[run]!);
      mostKm += 2 * Math.max(0, ...exitKm.filter(Number.isFinite).map(Math.abs));

      const moves = Float64Array.from(runs, ({ id }) => Number(!!homes && homes[id] !== lane.id));
      // A shift's start tells vehicles apart only where it rules out some link.
      const limit = (run: number) => (dutyFrom[run]! > earliestLeave[run]! ? dutyFrom[run] : '');
      const key = members.map((run) => `${run} ${limit(run)} ${exitKm[run]} ${moves[run]}`).join();
      if (!pools.has(key))
        pools.set(key, { ...shared, moves, innerKm: new Float64Array(runs.length), gaps: [] });
      const gap = { index: gaps.length, laneId: lane.id, isIdle: idle.includes(lane), entryKm };
      gaps.push(gap);
      pools.get(key)!.gaps.push(gap);
    }
  }

  return {
    runs,
    blocks: runs.map((_, run) => [run]),
    links,
    pools: [...pools.values()],
    gaps,
    watches: watchesOf(idle, runs, task.keepFree),
    longestKm: Math.max(1, ...longestKm),
    mostKm: longestKm.reduce((sum, km) => sum + km, mostKm),
  };
}

/** Settles that one block follows another, unless no pool can do both. */
export function join({ blocks, links, pools, watches }: Network, first: number, second: number): boolean {
  const { km, leaveAt, placeOf } = links[first]!;
  const link = placeOf[second]!;
  const able = pools.filter(
    ({ dutyFrom }) => dutyFrom[first]! < Infinity && dutyFrom[second]! <= leaveAt[link]!,
  );
  if (able.length === 0) return false;
  for (const pool of pools) {
    const { dutyFrom, exitKm, innerKm, moves } = pool;
    if (!able.includes(pool)) dutyFrom[first] = Infinity;
    dutyFrom[second] = Infinity;
    exitKm[first] = exitKm[second]!;
    innerKm[first]! += km[link]! + innerKm[second]!;
    moves[first]! += moves[second]!;
    pool.members = pool.members.filter((run) => dutyFrom[run]! < Infinity);
  }
  for (const { runs } of watches) if (runs.delete(second)) runs.add(first);
  blocks[first]!.push(...blocks[second]!.splice(0));
  links[first] = links[second]!;
  return true;
}
