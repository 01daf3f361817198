import { type Exits, exitsOf } from '../../routing/roadGraph';
import { routingCost } from '../../routing/valhalla';
import { cutAtJunctions, type CutRoads, type RoadList } from '../junctions';
import { ROAD_RANKS, type Survey } from './survey';

/** A side street counts as this many times slower, for its turns and crossings, as the router also finds it. */
const SIDE_STREET_DELAY = 1.5;

/** Every road of the file. */
export interface Network {
  list: RoadList;
  edges: CutRoads;
  /** In metres of open road. */
  edgeCosts: Float32Array;
  /** Road `r` has the edges from `firstEdge[r]` up to `firstEdge[r + 1]`. */
  firstEdge: Uint32Array;
  /** The edges at each junction, whichever way they run, so that one list serves searches in both directions. */
  meeting: Omit<Exits, 'junction'>;
}

export function isThrough({ roads }: Survey, road: number): boolean {
  return roads.rank.values[road]! >= ROAD_RANKS.country;
}

export function networkOf(survey: Survey): Network {
  const { nodes, roads } = survey;
  const [roadNodes, ends] = [roads.nodes.view(), roads.ends.view()];
  const list: RoadList = {
    nodeCount: nodes.count,
    roadCount: ends.length,
    nodesOf: (road) => roadNodes.subarray(road === 0 ? 0 : ends[road - 1], ends[road]),
    isOneway: (road) => roads.oneway.values[road] === 1,
    positionOf: (node) => nodes.positionOf(node),
  };
  const edges = cutAtJunctions(list);
  const firstEdge = new Uint32Array(list.roadCount + 1);
  const edgeCosts = new Float32Array(edges.road.length);
  for (let edge = 0; edge < edgeCosts.length; edge++) {
    const road = edges.road[edge]!;
    const kmh = roads.kmh.values[road]! / (isThrough(survey, road) ? 1 : SIDE_STREET_DELAY);
    edgeCosts[edge] = routingCost(edges.metres[edge]!, kmh);
    firstEdge[road + 1] = edge + 1;
  }
  const { starts, edge } = exitsOf({ ...edges, oneway: new Uint8Array(edgeCosts.length) }, false);
  return { list, edges, edgeCosts, firstEdge, meeting: { starts, edge } };
}

export function firstJunction({ edges, firstEdge }: Network, road: number): number {
  return edges.from[firstEdge[road]!]!;
}

export function lastJunction({ edges, firstEdge }: Network, road: number): number {
  return edges.to[firstEdge[road + 1]! - 1]!;
}

export function otherEnd({ from, to }: CutRoads, edge: number, junction: number): number {
  return from[edge] === junction ? to[edge]! : from[edge]!;
}
