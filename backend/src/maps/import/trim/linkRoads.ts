import type { Point } from '@ambufleet/core/geo';
import Flatbush from 'flatbush';
import { type Box, boxAround, boxOf } from '../../lines';
import { MAX_SNAP_METRES } from '../../routing/roadSheets';
import { project } from '../../routing/snap';
import { cutAtJunctions, type RoadList } from '../junctions';
import { lanesThatSaveLongWays, type Network } from './longWays';
import { otherEnd, quickestWays, ROOT, UNREACHED } from './quickestWays';
import { ROAD_RANKS, type Survey } from './survey';

/** The main roads this near a town's centre stand for the town. */
const CENTRE_METRES = 2000;
/** A side street counts as this many times slower, for its turns and crossings, as the router also finds it. */
const SIDE_STREET_DELAY = 1.5;
/** Any two points of a cell this wide are within a stop's reach of each other. */
const CELL_DEGREES = 0.006;
const CELLS_ROUND_THE_WORLD = 360 / CELL_DEGREES;

function cellOf({ lat, lon }: Point): number {
  return Math.floor(lat / CELL_DEGREES) * CELLS_ROUND_THE_WORLD + Math.floor(lon / CELL_DEGREES);
}

/** Returns a function that numbers the points which are about that near a box. */
function createNearFinder(points: readonly Point[], metres: number): (box: Box) => number[] {
  if (points.length === 0) return () => [];
  const index = new Flatbush(points.length);
  for (const point of points) index.add(...boxAround(point, metres));
  index.finish();
  return (box) => index.search(...box);
}

function listRoads({ nodes, roads }: Survey): RoadList {
  return {
    nodeCount: nodes.count,
    roadCount: roads.id.length,
    nodesOf: (road) => roads.nodes.view(road === 0 ? 0 : roads.ends.at(road - 1), roads.ends.at(road)),
    isOneway: (road) => roads.oneway.at(road) === 1,
    positionOf: (node) => nodes.positionOf(node),
  };
}

/** For each destination, the nearest of those roads in a stop's reach. */
function nearestRoads(destinations: readonly Point[], roads: Uint32Array, list: RoadList): number[] {
  const findNear = createNearFinder(destinations, MAX_SNAP_METRES);
  const nearest = destinations.map(() => ({ road: -1, gapMetres: MAX_SNAP_METRES }));
  for (const road of roads) {
    const line = [...list.nodesOf(road)].map(list.positionOf);
    const [west, south, east, north] = boxOf(line);
    for (const found of findNear([west, south, east, north])) {
      const nearer = boxAround(destinations[found]!, nearest[found]!.gapMetres);
      if (nearer[0] > east || nearer[1] > north || nearer[2] < west || nearer[3] < south) continue;
      const { gapMetres } = project(destinations[found]!, line);
      if (gapMetres < nearest[found]!.gapMetres) nearest[found] = { road, gapMetres };
    }
  }
  return nearest.map(({ road }) => road).filter((road) => road >= 0);
}

const isThrough = ({ roads }: Survey, road: number) => roads.rank.at(road) >= ROAD_RANKS.country;

function networkOf(survey: Survey): Network {
  const list = listRoads(survey);
  const edges = cutAtJunctions(list);
  const [firstEdge, lastJunction] = [new Uint32Array(list.roadCount), new Uint32Array(list.roadCount)];
  edges.road.forEach((road, edge) => {
    if (edge === 0 || edges.road[edge - 1] !== road) firstEdge[road] = edge;
    lastJunction[road] = edges.to[edge]!;
  });
  const edgeCosts = edges.metres.map((metres, edge) => {
    const road = edges.road[edge]!;
    return (metres / survey.roads.kmh.at(road)) * (isThrough(survey, road) ? 1 : SIDE_STREET_DELAY);
  });
  return { list, edges, edgeCosts, firstEdge, lastJunction };
}

/**
 * Through roads alone would strand a village on a lane, and break where one crosses a bazaar as a residential
 * street. So this also keeps the quickest ways to each through road, to each destination, and to within a stop's
 * reach of every street: from the cities served, from the nearest town, and back to both. Returns the roads that can
 * be driven to and from.
 */
function keepQuickestWays(
  survey: Survey,
  { list, edges, edgeCosts, firstEdge, lastJunction }: Network,
): Uint32Array {
  const { nodes, roads, kept, detail } = survey;
  const firstJunction = firstEdge.map((edge) => edges.from[edge]!);
  const all = firstJunction.map((_, road) => road);
  const mainRoads = [...all.filter((road) => roads.rank.at(road) === ROAD_RANKS.main)];
  const trees = [detail.cities, survey.towns].flatMap((centres) => {
    const findNear = createNearFinder(centres, CENTRE_METRES);
    const isCentral = (road: number) => findNear(boxOf([list.positionOf(list.nodesOf(road)[0]!)])).length > 0;
    // Where no road leads from a centre, as on an island, any main road will do.
    const roots = [mainRoads.filter(isCentral), ...mainRoads.map((road) => [road])].map((group) =>
      group.map((road) => firstJunction[road]!),
    );
    return [false, true].map((backward) => quickestWays(edges, edgeCosts, roots, backward));
  });
  const reachable = all.filter((road) => trees.every((tree) => tree[firstJunction[road]!] !== UNREACHED));

  const servedCells = new Set<number>();
  const isKept = new Uint8Array(list.roadCount);
  const cellsOf = (road: number) => [...list.nodesOf(road)].map((node) => cellOf(nodes.pointOf(node)));
  function keep(road: number): void {
    if (isKept[road]) return;
    isKept[road] = 1;
    kept.way.add(roads.id.at(road));
    for (const cell of cellsOf(road)) servedCells.add(cell);
  }
  function link(road: number): void {
    keep(road);
    for (const tree of trees) {
      for (let junction of [firstJunction[road]!, lastJunction[road]!]) {
        for (let edge = tree[junction]!; edge >= 0; edge = tree[junction]!) {
          keep(edges.road[edge]!);
          // The next link that comes this way can stop here.
          tree[junction] = ROOT;
          junction = otherEnd(edges, edge, junction);
        }
      }
    }
  }

  reachable.filter((road) => isThrough(survey, road)).forEach(link);
  nearestRoads(survey.destinations, reachable, list).forEach(link);
  for (const road of reachable) {
    const isStreet = roads.rank.at(road) === ROAD_RANKS.street;
    if (isStreet && cellsOf(road).some((cell) => !servedCells.has(cell))) link(road);
  }

  return reachable;
}

/** Adds the lanes that trips need to the survey's kept ways. */
export function linkRoads(survey: Survey): void {
  const { roads, kept } = survey;
  const network = networkOf(survey);
  const reachable = keepQuickestWays(survey, network);
  const isKept = (road: number) => kept.way.has(roads.id.at(road));
  const [keptRoads, lanes] = [reachable.filter(isKept), reachable.filter((road) => !isKept(road))];
  for (const road of lanesThatSaveLongWays(network, keptRoads, lanes)) kept.way.add(roads.id.at(road));
}
