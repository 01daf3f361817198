import { LinePacker } from '../lines';
import {
  type Edges,
  type Exits,
  exitsOf,
  type RoadGraph,
  type RoadShapes,
  SETTINGS,
} from '../routing/roadGraph';
import { cutAtJunctions } from './junctions';
import type { Tags } from './pbfBlocks';
import type { Extract } from './readExtract';
import { roadOf } from './tags';

function settingOf({ highway, motorroad, bridge = 'no', tunnel = 'no', layer }: Tags): number {
  if (tunnel === 'building_passage') return SETTINGS.porch;
  if (tunnel !== 'no') return SETTINGS.tunnel;
  const isMotorway = highway?.startsWith('motorway') || motorroad === 'yes';
  if (bridge !== 'no' || Number(layer) > 0) return isMotorway ? SETTINGS.raisedMotorway : SETTINGS.raised;
  return isMotorway ? SETTINGS.motorway : SETTINGS.ground;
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
export function networkSizes(edges: Edges): Uint32Array {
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

export function buildRoadGraph({ ways, nodeCount, positionOf }: Extract): RoadGraph & RoadShapes {
  const roads = ways.flatMap(({ tags, nodes }) => {
    const road = roadOf(tags);
    return road?.kmh
      ? [{ road, setting: settingOf(tags), nodes: road.direction < 0 ? nodes.toReversed() : nodes }]
      : [];
  });
  const packer = new LinePacker();
  const edges = cutAtJunctions(
    {
      nodeCount,
      positionOf,
      roadCount: roads.length,
      nodesOf: (index) => roads[index]!.nodes,
      isOneway: (index) => roads[index]!.road.direction !== 0,
    },
    (line) => packer.add(line),
  );
  const { road: roadOfEdge, junctionCount, from, to, oneway, metres } = edges;
  return {
    ...{ junctionCount, from, to, oneway, metres },
    kmh: Uint8Array.from(roadOfEdge, (index) => roads[index]!.road.kmh),
    setting: Uint8Array.from(roadOfEdge, (index) => roads[index]!.setting),
    networkSize: networkSizes(edges),
    lines: packer.finish(),
  };
}
