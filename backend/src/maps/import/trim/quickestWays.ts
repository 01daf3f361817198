import FlatQueue from 'flatqueue';
import { type Network, otherEnd } from './network';

export const [UNREACHED, ROOT] = [-1, -2];

/**
 * For each junction, the last edge of the quickest way to it from the first group of roots that reaches it. With
 * `backward`, the first edge of the way back.
 */
export function quickestWays(
  { edges, edgeCosts, meeting }: Network,
  roots: (readonly number[] | Uint32Array)[],
  backward: boolean,
): Int32Array {
  const tails = backward ? edges.to : edges.from;
  const costs = new Float32Array(edges.junctionCount).fill(Infinity);
  const isSettled = new Uint8Array(edges.junctionCount);
  const lastEdge = new Int32Array(edges.junctionCount).fill(UNREACHED);
  const queue = new FlatQueue<number>();
  function leave(junction: number): void {
    isSettled[junction] = 1;
    for (let at = meeting.starts[junction]!; at < meeting.starts[junction + 1]!; at++) {
      const edge = meeting.edge[at]!;
      if (edges.oneway[edge] && tails[edge] !== junction) continue;
      const next = otherEnd(edges, edge, junction);
      const cost = costs[junction]! + edgeCosts[edge]!;
      if (isSettled[next] || cost >= costs[next]!) continue;
      costs[next] = cost;
      lastEdge[next] = edge;
      queue.push(next, cost);
    }
  }
  for (const group of roots) {
    // There may be millions, so they skip the queue.
    for (const root of group) if (!isSettled[root]) [costs[root], lastEdge[root]] = [0, ROOT];
    for (const root of group) if (!isSettled[root]) leave(root);
    for (let junction = queue.pop(); junction !== undefined; junction = queue.pop())
      if (!isSettled[junction]) leave(junction);
  }
  return lastEdge;
}

/** Keeps the way between a junction and its root. Each junction passed becomes a root, where the next way can stop. */
export function keepWay(
  { edges }: Network,
  tree: Int32Array,
  junction: number,
  keep: (road: number) => void,
): void {
  for (let edge = tree[junction]!; edge >= 0; edge = tree[junction]!) {
    keep(edges.road[edge]!);
    tree[junction] = ROOT;
    junction = otherEnd(edges, edge, junction);
  }
}
