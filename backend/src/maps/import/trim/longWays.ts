import { boxAround, indexLines, lineAt, LinePacker, type PackedLines, type Position } from '../../lines';
import { MAX_SNAP_METRES } from '../../routing/roadSheets';
import { createOneToMany, type Spot } from '../../routing/shortestPaths';
import { project } from '../../routing/snap';
import { cutAtJunctions, type CutRoads, type RoadList } from '../junctions';
import { otherEnd, quickestWays } from './quickestWays';

/** A longer drive than this to stand in for a lane goes round something. */
const LONG_WAY_METRES = 4000;
const SEARCH_METRES = [100, 300, MAX_SNAP_METRES];

function createSpotFinder(lines: PackedLines): (position: Position) => Spot | undefined {
  const index = indexLines(lines);
  return ([lon, lat]) => {
    for (const metres of SEARCH_METRES) {
      let nearest = { edge: -1, fraction: 0, gapMetres: metres };
      for (const edge of index.search(...boxAround({ lat, lon }, metres))) {
        const { fraction, gapMetres } = project({ lat, lon }, lineAt(lines, edge));
        if (gapMetres < nearest.gapMetres) nearest = { edge, fraction, gapMetres };
      }
      if (nearest.edge >= 0) return nearest;
    }
  };
}

/** Tells whether stops at some nodes would be a long drive apart, if the map had only those roads. */
function createApartTest(list: RoadList, roads: Uint32Array): (nodes: Set<number>) => boolean {
  const packer = new LinePacker();
  const edges = cutAtJunctions(
    {
      ...list,
      roadCount: roads.length,
      nodesOf: (index) => list.nodesOf(roads[index]!),
      isOneway: (index) => list.isOneway(roads[index]!),
    },
    (line) => packer.add(line),
  );
  const findSpot = createSpotFinder(packer.finish());
  // At one speed everywhere, the quickest way is the shortest.
  const graph = { ...edges, kmh: new Uint8Array(edges.road.length).fill(1) };
  const searches = [false, true].map((backward) => createOneToMany(graph, backward));
  return (nodes) => {
    const [origin, ...others] = [...nodes].flatMap((node) => findSpot(list.positionOf(node)) ?? []);
    return !!origin && searches.some((search) => search(origin, others, LONG_WAY_METRES).includes(NaN));
  };
}

/** Every road of the file. */
export interface Network {
  list: RoadList;
  edges: CutRoads;
  edgeCosts: Float32Array;
  /** These two have an entry a road. */
  firstEdge: Uint32Array;
  lastJunction: Uint32Array;
}

/**
 * The lanes without which somebody would pay for a long way round, and those that lead to them. Such a lane is a short
 * cut between kept roads, as a village's bridge is. Or the kept road nearest to it, where a stop on it would be
 * placed, is a long drive from its mouth: across a river, say, or an expressway.
 */
export function* lanesThatSaveLongWays(
  { list, edges, edgeCosts, firstEdge }: Network,
  keptRoads: Uint32Array,
  lanes: Uint32Array,
): Generator<number> {
  if (keptRoads.length === 0) return;
  function* junctionsOf(roads: Iterable<number>): Generator<number> {
    for (const road of roads) {
      yield edges.from[firstEdge[road]!]!;
      for (let edge = firstEdge[road]!; edges.road[edge] === road; edge++) yield edges.to[edge]!;
    }
  }
  const trees = [false, true].map((backward) =>
    quickestWays(edges, edgeCosts, [junctionsOf(keptRoads)], backward),
  );
  const areApart = createApartTest(list, keptRoads);
  for (const lane of lanes) {
    const [mouths, waysIn] = [[] as number[], [lane]];
    for (const tree of trees) {
      for (let junction of junctionsOf([lane])) {
        for (let edge = tree[junction]!; edge >= 0; edge = tree[junction]!) {
          waysIn.push(edges.road[edge]!);
          junction = otherEnd(edges, edge, junction);
        }
        mouths.push(edges.junctionNodes[junction]!);
      }
    }
    const nodes = list.nodesOf(lane);
    const stops = [0, nodes.length >> 1, nodes.length - 1].map((at) => nodes[at]!);
    if (areApart(new Set([...mouths, ...stops]))) yield* waysIn;
  }
}
