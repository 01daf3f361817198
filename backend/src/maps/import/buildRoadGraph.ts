import { distanceKm } from '@ambufleet/core/geo';
import { LinePacker, type Position } from '../lines';
import { type Edges, type Exits, exitsOf, type RoadGraph } from '../routing/roadGraph';
import type { Extract } from './readExtract';
import { roadOf } from './tags';

function lengthMetres(line: readonly Position[]): number {
  let km = 0;
  for (let at = 1; at < line.length; at++) {
    const [from, to] = [line[at - 1]!, line[at]!];
    km += distanceKm({ lon: from[0], lat: from[1] }, { lon: to[0], lat: to[1] });
  }
  return km * 1000;
}

/** For each root in turn, the junctions that it reaches and no earlier root did, each after all that it leads to. */
function* depthFirst({ starts, junction }: Exits, roots: Iterable<number>): Generator<number[]> {
  const seen = new Uint8Array(starts.length);
  const nextExit = starts.slice();
  for (const root of roots) {
    if (seen[root]) continue;
    seen[root] = 1;
    const path = [root];
    const finished: number[] = [];
    while (path.length > 0) {
      const here = path.at(-1)!;
      if (nextExit[here] === starts[here + 1]) {
        finished.push(path.pop()!);
        continue;
      }
      const next = junction[nextExit[here]!++]!;
      if (!seen[next]) path.push(next);
      seen[next] = 1;
    }
    yield finished;
  }
}

/** Kosaraju's strongly connected components. */
function networkSizes(edges: Edges): Uint32Array {
  const networkOf = new Uint32Array(edges.junctionCount);
  const order = [...depthFirst(exitsOf(edges, false), networkOf.keys())].flat().reverse();
  const sizes: number[] = [];
  for (const network of depthFirst(exitsOf(edges, true), order)) {
    for (const junction of network) networkOf[junction] = sizes.length;
    sizes.push(network.length);
  }
  return edges.from.map((from, edge) =>
    networkOf[from] === networkOf[edges.to[edge]!] ? sizes[networkOf[from]!]! : 0,
  );
}

export function buildRoadGraph({ ways, nodeCount, positionOf }: Extract): RoadGraph {
  const roads = ways.flatMap(({ tags, nodes }) => {
    const road = roadOf(tags);
    return road?.kmh ? [{ road, nodes: road.direction < 0 ? nodes.toReversed() : nodes }] : [];
  });
  const uses = new Uint8ClampedArray(nodeCount);
  for (const { nodes } of roads) for (const node of nodes) uses[node]!++;

  const junctionAt = new Int32Array(nodeCount).fill(-1);
  let junctionCount = 0;
  function junctionOf(node: number): number {
    if (junctionAt[node]! < 0) junctionAt[node] = junctionCount++;
    return junctionAt[node]!;
  }

  const columns = { from: [], to: [], metres: [], kmh: [], oneway: [] } as Record<
    'from' | 'to' | 'metres' | 'kmh' | 'oneway',
    number[]
  >;
  const lines = new LinePacker();
  for (const { road, nodes } of roads) {
    let start = 0;
    for (let end = 1; end < nodes.length; end++) {
      if (uses[nodes[end]!] === 1 && end < nodes.length - 1) continue;
      const line = nodes.slice(start, end + 1).map(positionOf);
      lines.add(line);
      columns.from.push(junctionOf(nodes[start]!));
      columns.to.push(junctionOf(nodes[end]!));
      columns.metres.push(lengthMetres(line));
      columns.kmh.push(road.kmh);
      columns.oneway.push(Math.abs(road.direction));
      start = end;
    }
  }

  const edges = {
    junctionCount,
    from: Uint32Array.from(columns.from),
    to: Uint32Array.from(columns.to),
    oneway: Uint8Array.from(columns.oneway),
  };
  return {
    ...edges,
    metres: Float32Array.from(columns.metres),
    kmh: Uint8Array.from(columns.kmh),
    networkSize: networkSizes(edges),
    lines: lines.finish(),
  };
}
