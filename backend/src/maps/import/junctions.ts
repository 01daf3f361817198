import { distanceKm } from '@ambufleet/core/geo';
import { Column } from '../column';
import type { Position } from '../lines';
import type { Edges } from '../routing/roadGraph';

export interface RoadList {
  nodeCount: number;
  roadCount: number;
  /** In the direction of travel, if it is one-way. */
  nodesOf(road: number): ArrayLike<number> & Iterable<number>;
  isOneway(road: number): boolean;
  positionOf(node: number): Position;
}

export interface CutRoads extends Edges {
  /** The road that each edge is a part of. */
  road: Uint32Array;
  metres: Float32Array;
  /** The node of each junction. */
  junctionNodes: Uint32Array;
}

function lengthMetres(line: readonly Position[]): number {
  let km = 0;
  for (let at = 1; at < line.length; at++) {
    const [from, to] = [line[at - 1]!, line[at]!];
    km += distanceKm({ lon: from[0], lat: from[1] }, { lon: to[0], lat: to[1] });
  }
  return km * 1000;
}

/** Cuts roads into edges wherever they meet. `onEdge` is given each edge's shape, in order. */
export function cutAtJunctions(
  { nodeCount, roadCount, nodesOf, isOneway, positionOf }: RoadList,
  onEdge?: (line: Position[]) => void,
): CutRoads {
  const uses = new Uint8ClampedArray(nodeCount);
  for (let road = 0; road < roadCount; road++) for (const node of nodesOf(road)) uses[node]!++;

  const junctionAt = new Int32Array(nodeCount).fill(-1);
  const junctionNodes = new Column(Uint32Array);
  function junctionOf(node: number): number {
    if (junctionAt[node]! < 0) {
      junctionAt[node] = junctionNodes.length;
      junctionNodes.push(node);
    }
    return junctionAt[node]!;
  }

  const [from, to, roads] = [new Column(Uint32Array), new Column(Uint32Array), new Column(Uint32Array)];
  const [metres, oneway] = [new Column(Float32Array), new Column(Uint8Array)];
  for (let road = 0; road < roadCount; road++) {
    const nodes = nodesOf(road);
    let start = 0;
    for (let end = 1; end < nodes.length; end++) {
      if (uses[nodes[end]!] === 1 && end < nodes.length - 1) continue;
      const line: Position[] = [];
      for (let at = start; at <= end; at++) line.push(positionOf(nodes[at]!));
      onEdge?.(line);
      from.push(junctionOf(nodes[start]!));
      to.push(junctionOf(nodes[end]!));
      roads.push(road);
      metres.push(lengthMetres(line));
      oneway.push(Number(isOneway(road)));
      start = end;
    }
  }
  return {
    junctionCount: junctionNodes.length,
    junctionNodes: junctionNodes.view(),
    from: from.view(),
    to: to.view(),
    oneway: oneway.view(),
    road: roads.view(),
    metres: metres.view(),
  };
}
