import FlatQueue from 'flatqueue';
import { exitsOf, type RoadGraph } from './roadGraph';
import { withShortcuts, type WeighedExits } from './shortcuts';
import type { Snap } from './snap';

export type Spot = Pick<Snap, 'edge' | 'fraction'>;
type Spots = readonly (Spot | null)[];

interface OneToMany {
  (origin: Spot, others: Spots, maxMetres: number, exits?: WeighedExits): Float32Array;
  /** Exits that give the same answers between these spots far sooner, in the area that the last search covered. */
  shortcutsFor(spots: Spots): Promise<WeighedExits>;
}

const AT_JUNCTION_METRES = 5;
/** The largest city's worth. Each takes some 75 bytes while shortcuts are made. */
const MOST_JUNCTIONS_CUT = 600_000;

function weighExits(graph: RoadGraph, backward: boolean): WeighedExits {
  const { starts, junction: exitJunctions, edge } = exitsOf(graph, backward);
  // Each cost overwrites its edge's number, which spares a state's map tens of MB.
  const [exitMetres, exitCosts] = [new Float32Array(edge.length), new Float32Array(edge.buffer)];
  for (let exit = 0; exit < edge.length; exit++) {
    exitMetres[exit] = graph.metres[edge[exit]!]!;
    exitCosts[exit] = exitMetres[exit]! / graph.kmh[edge[exit]!]!;
  }
  return { starts, exitJunctions, exitMetres, exitCosts };
}

/**
 * Dijkstra's search, giving the metres of the quickest way from one point to each of many (NaN for none), or with
 * `backward` from each of them to it. Valhalla's own matrix takes seconds for a row that takes milliseconds here.
 */
export function createOneToMany(graph: RoadGraph, backward: boolean): OneToMany {
  const everyExit = weighExits(graph, backward);
  const [tails, heads] = backward ? [graph.to, graph.from] : [graph.from, graph.to];
  const costs = new Float64Array(graph.junctionCount).fill(Infinity);
  // Only these are wiped after a search, which then costs no more on a state's map than on a city's.
  const reached = new Uint32Array(graph.junctionCount);
  let reachedCount = 0;
  const metres = new Float32Array(graph.junctionCount);
  const queue = new FlatQueue<number>();

  const pastTail = ({ edge, fraction }: Spot) => graph.metres[edge]! * (backward ? 1 - fraction : fraction);

  /** The junctions at the ends of a point's edge that it can be left by, or entered from, with the metres to each. */
  function ends(point: Spot, leaving: boolean): [junction: number, metres: number][] {
    const tail: [number, number] = [tails[point.edge]!, pastTail(point)];
    const head: [number, number] = [heads[point.edge]!, graph.metres[point.edge]! - tail[1]];
    const [usual, contrary] = leaving ? [head, tail] : [tail, head];
    return graph.oneway[point.edge] && contrary[1] > AT_JUNCTION_METRES ? [usual] : [usual, contrary];
  }

  function reach(junction: number, cost: number, distance: number): void {
    if (cost >= costs[junction]!) return;
    if (costs[junction] === Infinity) reached[reachedCount++] = junction;
    costs[junction] = cost;
    metres[junction] = distance;
    queue.push(junction, cost);
  }

  function search(origin: Spot, wanted: Set<number>, maxMetres: number, exits: WeighedExits): void {
    const { starts, exitJunctions, exitMetres, exitCosts } = exits;
    while (reachedCount > 0) costs[reached[--reachedCount]!] = Infinity;
    queue.clear();
    for (const [junction, distance] of ends(origin, true))
      reach(junction, distance / graph.kmh[origin.edge]!, distance);
    while (queue.length > 0 && wanted.size > 0) {
      const cost = queue.peekValue()!;
      const junction = queue.pop()!;
      if (cost > costs[junction]! || metres[junction]! > maxMetres) continue;
      wanted.delete(junction);
      for (let exit = starts[junction]!; exit < starts[junction + 1]!; exit++) {
        reach(exitJunctions[exit]!, cost + exitCosts[exit]!, metres[junction]! + exitMetres[exit]!);
      }
    }
  }

  function metresTo(origin: Spot, point: Spot): number {
    const ahead = pastTail(point) - pastTail(origin);
    if (point.edge === origin.edge && (ahead >= 0 || !graph.oneway[point.edge])) return Math.abs(ahead);
    let [bestCost, bestMetres] = [Infinity, NaN];
    for (const [junction, rest] of ends(point, false)) {
      const cost = costs[junction]! + rest / graph.kmh[point.edge]!;
      if (cost < bestCost) [bestCost, bestMetres] = [cost, metres[junction]! + rest];
    }
    return bestMetres;
  }

  function oneToMany(origin: Spot, others: Spots, maxMetres: number, exits = everyExit): Float32Array {
    const wanted = new Set<number>();
    for (const point of others) if (point) for (const [junction] of ends(point, false)) wanted.add(junction);
    search(origin, wanted, maxMetres, exits);
    return Float32Array.from(others, (point) => {
      const distance = point ? metresTo(origin, point) : NaN;
      return distance <= maxMetres ? distance : NaN;
    });
  }
  oneToMany.shortcutsFor = (spots: Spots) =>
    withShortcuts(
      everyExit,
      reached.slice(0, Math.min(reachedCount, MOST_JUNCTIONS_CUT)),
      spots.flatMap((spot) => (spot ? [tails[spot.edge]!, heads[spot.edge]!] : [])),
    );
  return oneToMany;
}
