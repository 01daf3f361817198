import FlatQueue from 'flatqueue';
import { exitsOf } from '../../routing/roadGraph';
import type { CutRoads } from '../junctions';

export const [UNREACHED, ROOT] = [-1, -2];

/**
 * For each junction, the last edge of the quickest way to it from the first group of roots that reaches it. With
 * `backward`, the first edge of the way back.
 */
export function quickestWays(
  edges: CutRoads,
  edgeCosts: Float32Array,
  roots: Iterable<number>[],
  backward: boolean,
): Int32Array {
  const exits = exitsOf(edges, backward);
  const costs = new Float32Array(edges.junctionCount).fill(Infinity);
  const isSettled = new Uint8Array(edges.junctionCount);
  const lastEdge = new Int32Array(edges.junctionCount).fill(UNREACHED);
  const queue = new FlatQueue<number>();
  function reach(junction: number, cost: number, edge: number): void {
    if (isSettled[junction] || cost >= costs[junction]!) return;
    costs[junction] = cost;
    lastEdge[junction] = edge;
    queue.push(junction, cost);
  }
  for (const group of roots) {
    for (const root of group) reach(root, 0, ROOT);
    for (let junction = queue.pop(); junction !== undefined; junction = queue.pop()) {
      if (isSettled[junction]) continue;
      isSettled[junction] = 1;
      for (let exit = exits.starts[junction]!; exit < exits.starts[junction + 1]!; exit++) {
        const edge = exits.edge[exit]!;
        reach(exits.junction[exit]!, costs[junction]! + edgeCosts[edge]!, edge);
      }
    }
  }
  return lastEdge;
}

export function otherEnd({ from, to }: CutRoads, edge: number, junction: number): number {
  return from[edge] === junction ? to[edge]! : from[edge]!;
}
