import { RADIANS_PER_DEGREE } from '@ambufleet/core/geo';
import FlatQueue from 'flatqueue';
import { Column } from '../../column';
import { boxAround, indexLines, lineAt, LinePacker, METRES_PER_DEGREE, type Position } from '../../lines';
import { MAX_SNAP_METRES } from '../../routing/roadSheets';
import type { Spot } from '../../routing/shortestPaths';
import { project } from '../../routing/snap';
import { type Network, otherEnd } from './network';
import { keepWay, quickestWays, ROOT, UNREACHED } from './quickestWays';

/** The most that doing without a lane may add to a drive, in metres of open road. Less would keep many more. */
const SLACK_METRES = { shortCut: 1200, stop: 2500 };
const SEARCH_METRES = [100, 300, MAX_SNAP_METRES];

/** Gives the straight line from any junction to one that is not far off. */
function metresTo({ list, edges }: Network, goal: number): (junction: number) => number {
  const [lon, lat] = list.positionOf(edges.junctionNodes[goal]!);
  const narrowing = Math.cos(lat * RADIANS_PER_DEGREE);
  return (junction) => {
    const from = list.positionOf(edges.junctionNodes[junction]!);
    return METRES_PER_DEGREE * Math.sqrt(((from[0] - lon) * narrowing) ** 2 + (from[1] - lat) ** 2);
  };
}

/** Finds where on those roads a stop at a junction would be placed, if that is within `mostMetres` of it. */
function createSpotFinder(
  { list, edges, firstEdge }: Network,
  roads: Uint32Array,
): (junction: number, mostMetres: number) => Spot | undefined {
  const [packer, edgeOf] = [new LinePacker(), new Column(Uint32Array)];
  for (const road of roads) {
    let edge = firstEdge[road]!;
    let line: Position[] = [];
    for (const node of list.nodesOf(road)) {
      line.push(list.positionOf(node));
      if (line.length === 1 || node !== edges.junctionNodes[edges.to[edge]!]) continue;
      packer.add(line);
      edgeOf.push(edge++);
      line = line.slice(-1);
    }
  }
  const lines = packer.finish();
  const index = indexLines(lines);
  return (junction, mostMetres) => {
    const [lon, lat] = list.positionOf(edges.junctionNodes[junction]!);
    for (const step of SEARCH_METRES) {
      const metres = Math.min(step, mostMetres);
      let nearest = { edge: -1, fraction: 0, gapMetres: metres };
      for (const line of index.search(...boxAround({ lat, lon }, metres))) {
        const { fraction, gapMetres } = project({ lat, lon }, lineAt(lines, line));
        if (gapMetres < nearest.gapMetres) nearest = { edge: edgeOf.values[line]!, fraction, gapMetres };
      }
      if (nearest.edge >= 0) return nearest;
      if (metres === mostMetres) break;
    }
  };
}

/** Tells whether the roads kept so far lead from one junction to another within a cost. The search is A*. */
function createReachTest(
  network: Network,
  isKept: Uint8Array,
): (start: number, goal: number, mostCost: number) => boolean {
  const { edges, edgeCosts, meeting } = network;
  const costs = new Float32Array(edges.junctionCount).fill(Infinity);
  const reached: number[] = [];
  const queue = new FlatQueue<number>();
  return (start, goal, mostCost) => {
    if (start === goal) return mostCost >= 0;
    while (reached.length > 0) costs[reached.pop()!] = Infinity;
    queue.clear();
    const metresLeft = metresTo(network, goal);
    costs[start] = 0;
    reached.push(start);
    for (let junction: number | undefined = start; junction !== undefined; junction = queue.pop()) {
      for (let at = meeting.starts[junction]!; at < meeting.starts[junction + 1]!; at++) {
        const edge = meeting.edge[at]!;
        if (!isKept[edges.road[edge]!] || (edges.oneway[edge] && edges.from[edge] !== junction)) continue;
        const next = otherEnd(edges, edge, junction);
        const cost = Math.fround(costs[junction]! + edgeCosts[edge]!);
        if (cost >= costs[next]!) continue;
        const leastInAll = cost + metresLeft(next);
        if (leastInAll > mostCost) continue;
        if (next === goal) return true;
        costs[next] = cost;
        reached.push(next);
        queue.push(next, leastInAll);
      }
    }
    return false;
  };
}

function eachJunction({ edges, firstEdge }: Network, road: number, visit: (junction: number) => void): void {
  visit(edges.from[firstEdge[road]!]!);
  for (let edge = firstEdge[road]!; edge < firstEdge[road + 1]!; edge++) visit(edges.to[edge]!);
}

/**
 * Keeps the lanes without which somebody would pay for a long way round. Such a lane is a short cut between kept roads,
 * as a village's bridge is. Or the kept road nearest to it, where a stop on it would be placed, is a long drive from
 * its mouth: across a river, say, or an expressway. Each lane that is kept counts for the next, so one of many
 * alike is enough.
 */
export function keepLanesThatSaveLongWays(
  network: Network,
  reachable: Uint32Array,
  isKept: Uint8Array,
): void {
  const { edges, edgeCosts } = network;
  const keptRoads = reachable.filter((road) => isKept[road]);
  if (keptRoads.length === 0) return;
  const mouths = new Column(Uint32Array);
  for (const road of keptRoads) eachJunction(network, road, (junction) => mouths.push(junction));
  const waysIn = quickestWays(network, [mouths.view()], false);
  const waysOut = quickestWays(network, [mouths.view()], true);
  const findSpot = createSpotFinder(network, keptRoads);
  const reaches = createReachTest(network, isKept);

  /** Keeps the way in to one junction, any roads `between`, and the way out from the other. */
  function keep(from: number, to: number, ...between: number[]): void {
    const roads = new Set(between);
    keepWay(network, waysIn, from, (road) => roads.add(road));
    keepWay(network, waysOut, to, (road) => roads.add(road));
    for (const road of roads) {
      isKept[road] = 1;
      // The rest of a one-way road may lead nowhere.
      if (network.list.isOneway(road)) continue;
      eachJunction(network, road, (junction) => (waysIn[junction] = waysOut[junction] = ROOT));
    }
  }

  /** Where a junction's way in, or out, meets the kept roads. */
  function mouthOf(tree: Int32Array, junction: number): { junction: number; cost: number } {
    let cost = 0;
    for (let edge = tree[junction]!; edge >= 0; edge = tree[junction]!) {
      cost += edgeCosts[edge]!;
      junction = otherEnd(edges, edge, junction);
    }
    return { junction, cost };
  }

  function keepIfShortCut(edge: number, from: number, to: number): void {
    if (waysIn[from] === UNREACHED || waysOut[to] === UNREACHED) return;
    const [entry, exit] = [mouthOf(waysIn, from), mouthOf(waysOut, to)];
    if (
      reaches(
        entry.junction,
        exit.junction,
        entry.cost + edgeCosts[edge]! + exit.cost + SLACK_METRES.shortCut,
      )
    )
      return;
    keep(from, to, edges.road[edge]!);
  }

  function isPlacedWell(junction: number): boolean {
    const [entry, exit] = [mouthOf(waysIn, junction), mouthOf(waysOut, junction)];
    const spot = findSpot(junction, metresTo(network, junction)(entry.junction));
    if (!spot) return true;
    const [mostIn, mostOut] = [entry.cost + SLACK_METRES.stop, exit.cost + SLACK_METRES.stop];
    const [from, to, isTwoWay] = [edges.from[spot.edge]!, edges.to[spot.edge]!, !edges.oneway[spot.edge]];
    const before = spot.fraction * edgeCosts[spot.edge]!;
    const after = edgeCosts[spot.edge]! - before;
    return (
      (reaches(entry.junction, from, mostIn - before) ||
        (isTwoWay && reaches(entry.junction, to, mostIn - after))) &&
      (reaches(to, exit.junction, mostOut - after) ||
        (isTwoWay && reaches(from, exit.junction, mostOut - before)))
    );
  }

  for (let edge = 0; edge < edgeCosts.length; edge++) {
    if (isKept[edges.road[edge]!]) continue;
    keepIfShortCut(edge, edges.from[edge]!, edges.to[edge]!);
    if (!edges.oneway[edge]) keepIfShortCut(edge, edges.to[edge]!, edges.from[edge]!);
  }
  for (let junction = 0; junction < edges.junctionCount; junction++) {
    if (waysIn[junction]! >= 0 && waysOut[junction]! >= 0 && !isPlacedWell(junction))
      keep(junction, junction);
  }
}
