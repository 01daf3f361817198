import type { Point } from '@ambufleet/core/geo';
import Flatbush from 'flatbush';
import { type Box, boxAround, boxOf, type Position } from '../../lines';
import { MAX_SNAP_METRES } from '../../routing/roadSheets';
import { project } from '../../routing/snap';
import type { RoadList } from '../junctions';
import { keepLanesThatSaveLongWays } from './longWays';
import { firstJunction, isThrough, lastJunction, type Network, networkOf } from './network';
import { keepWay, quickestWays, UNREACHED } from './quickestWays';
import { ROAD_RANKS, type Survey } from './survey';

/** The main roads this near a town's centre stand for the town. */
const CENTRE_METRES = 2000;
/** Any two points of a cell this wide are within a stop's reach of each other. */
const CELL_DEGREES = 0.006;
const CELLS_ROUND_THE_WORLD = 360 / CELL_DEGREES;

function cellOf([lon, lat]: Position): number {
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

function lineOf(list: RoadList, road: number): Position[] {
  const line: Position[] = [];
  for (const node of list.nodesOf(road)) line.push(list.positionOf(node));
  return line;
}

/** For each destination, the nearest of those roads in a stop's reach. */
function nearestRoads(destinations: readonly Point[], roads: Uint32Array, list: RoadList): number[] {
  const findNear = createNearFinder(destinations, MAX_SNAP_METRES);
  const nearest = destinations.map(() => ({ road: -1, gapMetres: MAX_SNAP_METRES }));
  for (const road of roads) {
    const line = lineOf(list, road);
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

/**
 * Through roads alone would strand a village on a lane, and break where one crosses a bazaar as a residential
 * street. So this also keeps the quickest ways to each through road, to each destination, and to within a stop's
 * reach of every street: from the cities served, from the nearest town, and back to both. Returns the roads that can
 * be driven to and from.
 */
function keepQuickestWays(survey: Survey, network: Network, isKept: Uint8Array): Uint32Array {
  const { list } = network;
  const ranks = survey.roads.rank.view();
  const all = new Uint32Array(list.roadCount).map((_, road) => road);
  const mainRoads = [...all.filter((road) => ranks[road] === ROAD_RANKS.main)];
  const trees = [survey.detail.cities, survey.towns].flatMap((centres) => {
    const findNear = createNearFinder(centres, CENTRE_METRES);
    const isCentral = (road: number) => findNear(boxOf([list.positionOf(list.nodesOf(road)[0]!)])).length > 0;
    // Where no road leads from a centre, as on an island, any main road will do.
    const roots = [mainRoads.filter(isCentral), ...mainRoads.map((road) => [road])].map((group) =>
      group.map((road) => firstJunction(network, road)),
    );
    return [false, true].map((backward) => quickestWays(network, roots, backward));
  });
  const reachable = all.filter((road) =>
    trees.every((tree) => tree[firstJunction(network, road)] !== UNREACHED),
  );

  const servedCells = new Set<number>();
  const cellsOf = (road: number) => lineOf(list, road).map(cellOf);
  function keep(road: number): void {
    if (isKept[road]) return;
    isKept[road] = 1;
    for (const cell of cellsOf(road)) servedCells.add(cell);
  }
  function link(road: number): void {
    keep(road);
    for (const tree of trees) {
      keepWay(network, tree, firstJunction(network, road), keep);
      keepWay(network, tree, lastJunction(network, road), keep);
    }
  }

  for (const road of reachable) if (isThrough(survey, road)) link(road);
  nearestRoads(survey.destinations, reachable, list).forEach(link);
  for (const road of reachable) {
    const isStreet = ranks[road] === ROAD_RANKS.street;
    if (isStreet && cellsOf(road).some((cell) => !servedCells.has(cell))) link(road);
  }

  return reachable;
}

/** Adds the lanes that trips need to the survey's kept ways. */
export function linkRoads(survey: Survey, onProgress: (fraction: number) => void): void {
  const [ids, keptIds] = [survey.roads.id.view(), survey.kept.way];
  const network = networkOf(survey);
  const isKept = new Uint8Array(ids.length);
  const reachable = keepQuickestWays(survey, network, isKept);
  for (const road of reachable) if (keptIds.has(ids[road]!)) isKept[road] = 1;
  onProgress(1 / 3);
  keepLanesThatSaveLongWays(network, reachable, isKept);
  onProgress(2 / 3);
  // A lane that was just kept may now be the nearest to a house that it does not lead to.
  keepLanesThatSaveLongWays(network, reachable, isKept);
  for (const road of ids.keys()) if (isKept[road]) keptIds.add(ids[road]!);
}
