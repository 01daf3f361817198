import type { Highs } from 'highs';
import type { Drive } from '../rules';
import { gentleCosts, strictCosts } from './costs';
import { dutyOf, type Duties, type Duty } from './exchange';
import { freeVehicles, serveMore } from './improve';
import { FlowModel, type Arc, type Guess } from './model';
import { join, networkOf, type Network, type Task } from './network';
import { findChains } from './pricing';

/** Up to this many links, HiGHS gets them all and proves its answer. */
const MOST_LINKS_WHOLE = 200;
/** Up to this many runs of pools, the simplex method is the quicker. */
const MOST_NODES_EXACT = 700;
const SECONDS_FOR_WHOLE = 10;
/** Rough solves are bounded by work and not by time, so that a busy server gives the same plan. */
const ROUGH = { leastRounds: 20, mostRounds: 90, laterRounds: 2, steps: 300, lastSteps: 1200 };
/** Arcs are gathered until the bound is within this share of the km. The later passes close most of the rest. */
const OPEN_SHARE_OF_KM = 0.15;
/** A count this little over a whole number may be only the roughness of the solve. */
const COUNT_BLUR = 0.25;
/** Each pass joins the links with this much flow, and at least a share of those that are open, and of all runs. */
const JOINING = { sureFlow: 0.95, leastShare: 0.15, leastShareOfRuns: 0.003 };
/** An unused arc goes on to the next pass unless it is this many km dearer than the best way. */
const MOST_EXCESS_KM = 2;
const TRICKLE = 1e-3;

/** Every arc of a small network; null for a large one. */
function allArcs({ pools, links }: Network): Arc[] | null {
  const arcs: Arc[] = [];
  for (const pool of pools) {
    for (const from of pool.members) {
      const { to: nexts, leaveAt } = links[from]!;
      nexts.forEach(
        (to, link) => leaveAt[link]! >= pool.dutyFrom[to]! && arcs.push({ pool, from, to, flow: 0 }),
      );
      if (arcs.length > MOST_LINKS_WHOLE) return null;
    }
  }
  return [...arcs, ...entriesOf(pools)];
}

function entriesOf(pools: Network['pools']): Arc[] {
  return pools.flatMap((pool) =>
    pool.gaps.flatMap((from) =>
      pool.members.filter((to) => from.entryKm[to]! < Infinity).map((to) => ({ pool, from, to, flow: 0 })),
    ),
  );
}

/** Solves with vehicles that may be split, adding chains for as long as they help. Returns the best lower bound seen. */
export function relax(model: FlowModel, solve: () => void, rounds = Infinity): number {
  let best = -Infinity;
  for (let round = 1; ; round++) {
    solve();
    const { chains, bound } = findChains(model.network, model.costs, model.prices());
    best = Math.max(best, bound);
    if (!model.addChains(chains) || round >= rounds) return best;
  }
}

/** A fleet of like vehicles is one pool, which learns few arcs in a round and so needs many more rounds. */
function gatherArcs(model: FlowModel): void {
  const solve = () => model.program.solveRoughly(ROUGH.steps);
  let bound = relax(model, solve, ROUGH.leastRounds - 1);
  let wasNear = false;
  for (let round = ROUGH.leastRounds; round <= ROUGH.mostRounds; round++) {
    const { cost, vehicles, leftOver } = model.totals();
    const km = cost - vehicles * model.costs.vehicle - leftOver * model.costs.leftOver;
    const isNear = cost - bound < OPEN_SHARE_OF_KM * Math.max(km, model.network.longestKm);
    // Twice running, since a rough cost can dip under the bound by chance.
    if (isNear && wasNear) return;
    wasNear = isNear;
    bound = Math.max(bound, relax(model, solve, 1));
  }
}

/** Half a vehicle costs a whole one, so the rest of it may as well save km. */
function roundCountsUp(model: FlowModel, solveAgain: () => void): void {
  for (const count of ['leftOver', 'vehicles'] as const) {
    const now = model.totals()[count];
    const whole = Math.ceil(now - COUNT_BLUR);
    if (whole - now < COUNT_BLUR) continue;
    model.requireAtLeast(count, whole);
    solveAgain();
  }
}

/** Joins the runs that the relaxation is surest follow each other, and renumbers the arcs. Null if none are linked. */
function joinSurest(network: Network, arcs: Arc[], guess: Guess): Arc[] | null {
  const links = new Map<string, { from: number; to: number; flow: number }>();
  for (const { from, to, flow } of arcs) {
    if (typeof from !== 'number' || flow < TRICKLE) continue;
    const key = `${from} ${to}`;
    links.set(key, { from, to, flow: flow + (links.get(key)?.flow ?? 0) });
  }
  const ranked = [...links.values()].sort((a, b) => b.flow - a.flow);
  const open = ranked.reduce((sum, { flow }) => sum + flow, 0);
  const least = Math.max(JOINING.leastShare * open, JOINING.leastShareOfRuns * network.blocks.length);
  const [follows, followed] = [new Map<number, number>(), new Set<number>()];
  const headOf = (run: number): number => (follows.has(run) ? headOf(follows.get(run)!) : run);
  for (const { from, to, flow } of ranked) {
    if (flow < JOINING.sureFlow && follows.size >= least) break;
    const head = headOf(from);
    if (followed.has(from) || follows.has(to) || !join(network, head, to)) continue;
    follows.set(to, from);
    followed.add(from);
    guess.runs[head]! += guess.runs[to]!;
    for (const duals of guess.nodes.values()) duals.set(head, duals.get(to) ?? 0);
  }
  if (follows.size === 0) return null;
  return arcs.flatMap((arc) => {
    const { dutyFrom } = arc.pool;
    if (dutyFrom[arc.to] === Infinity) return [];
    if (typeof arc.from !== 'number') return arc;
    const from = headOf(arc.from);
    return followed.has(arc.from) || dutyFrom[from] === Infinity ? [] : { ...arc, from };
  });
}

function solveWhole(highs: Highs, network: Network, arcs: Arc[]): Arc[] {
  const model = new FlowModel(highs, network, strictCosts(network));
  try {
    for (const arc of arcs) model.addArc(arc);
    model.program.solveWhole(SECONDS_FOR_WHOLE);
    return model.arcs();
  } finally {
    model.program.close();
  }
}

function solveSplit(highs: Highs, network: Network, arcs: Arc[], guess: Guess | undefined) {
  const isExact = network.pools.flatMap(({ members }) => members).length <= MOST_NODES_EXACT;
  const model = new FlowModel(highs, network, (isExact ? strictCosts : gentleCosts)(network), {
    guess,
    // Part of a waiver would lend the relaxation vehicles that no plan has.
    mayWaive: ({ laneIds, keep }) => laneIds.size <= keep,
  });
  const { program } = model;
  try {
    for (const arc of arcs) model.addArc(arc);
    const settle = () =>
      isExact
        ? relax(model, () => program.solveExactly())
        : relax(model, () => program.solveRoughly(ROUGH.lastSteps), 1);
    if (!isExact && guess) relax(model, () => program.solveRoughly(ROUGH.steps), ROUGH.laterRounds);
    if (!isExact && !guess) gatherArcs(model);
    settle();
    roundCountsUp(model, settle);
    const useful = model.arcs().filter(({ flow, excess }) => flow > TRICKLE || excess < MOST_EXCESS_KM);
    const isWhole = isExact && useful.every(({ flow }) => Math.abs(flow - Math.round(flow)) < TRICKLE);
    return { arcs: useful, guess: model.guess(), isWhole };
  } finally {
    program.close();
  }
}

/** Relaxes and joins by turns, until what is left can be solved outright. */
function findFlows(highs: Highs, network: Network): Arc[] {
  let arcs: Arc[] = [];
  for (let guess: Guess | undefined; ;) {
    const all = allArcs(network);
    if (all) return solveWhole(highs, network, all);
    const split = solveSplit(highs, network, arcs, guess);
    // Whole flows can still rest on a part of a watch, so the last word is always the integer program's.
    if (split.isWhole) return solveWhole(highs, network, split.arcs);
    const joined = joinSurest(network, split.arcs, split.guess);
    if (!joined) return solveWhole(highs, network, split.arcs);
    [arcs, guess] = [joined, split.guess];
  }
}

/** The solver's own plan. It joins runs as it goes, so it works on a copy of the network. */
function firstPlan(highs: Highs, network: Network): Duties {
  const joined = structuredClone(network);
  const taken = findFlows(highs, joined).filter(({ flow }) => Math.round(flow) === 1);
  const next = new Map(taken.map(({ from, to }) => [from, to]));
  const duties: Duty[] = [];
  for (const pool of network.pools) {
    for (const gap of pool.gaps) {
      const runs: number[] = [];
      for (let run = next.get(joined.gaps[gap.index]!); run !== undefined; run = next.get(run))
        runs.push(...joined.blocks[run]!);
      duties[gap.index] = dutyOf(network, { pool, gap }, runs);
    }
  }
  return duties;
}

/** The lane for each run that can be served. */
export function solve(highs: Highs, task: Task, drive: Drive): Map<string, string> {
  const network = networkOf(task, drive);
  if (network.gaps.length === 0) return new Map();
  const first = firstPlan(highs, network);
  // A repair is small, and exchanges would not count its moves.
  const duties = task.homes ? first : freeVehicles(network, serveMore(network, first));
  return new Map(duties.flatMap(({ gap, runs }) => runs.map((run) => [network.runs[run]!.id, gap.laneId])));
}
