import FlatQueue from 'flatqueue';
import { exitsOf, type RoadGraph } from './roadGraph';
import type { Snap } from './snap';

export type Spot = Pick<Snap, 'edge' | 'fraction'>;
type OneToMany = (origin: Spot, others: readonly (Spot | null)[], maxMetres: number) => Float32Array;

const AT_JUNCTION_METRES = 5;

/** What a search reads of each exit, side by side. */
function weighExits(graph: RoadGraph, backward: boolean) {
  const { starts, junction: exitJunctions, edge } = exitsOf(graph, backward);
  const [exitMetres, exitCosts] = [new Float32Array(edge.length), new Float32Array(edge.length)];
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
  const { starts, exitJunctions, exitMetres, exitCosts } = weighExits(graph, backward);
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

  function search(origin: Spot, wanted: Set<number>, maxMetres: number): void {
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

  return (origin, others, maxMetres) => {
    const wanted = new Set<number>();
    for (const point of others) if (point) for (const [junction] of ends(point, false)) wanted.add(junction);
    search(origin, wanted, maxMetres);
    return Float32Array.from(others, (point) => {
      const distance = point ? metresTo(origin, point) : NaN;
      return distance <= maxMetres ? distance : NaN;
    });
  };
}
