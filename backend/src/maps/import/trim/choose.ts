import type { MapCity } from '@ambufleet/core/api/maps';
import type { ElementOf, OsmElement } from '../pbfBlocks';
import type { Report } from '../progress';
import { linkRoads } from './linkRoads';
import { neededPoints } from './neededPoints';
import { Survey } from './survey';

export interface Choice {
  /** Those that are kept in full. */
  cities: MapCity[];
  /** What is kept of an element. Ask about ways before nodes: a node is kept once a kept way has named it. */
  trim(element: OsmElement): OsmElement | null;
}

/** The nodes that no way may lose: those near the cities, those that the router reads, and where kept roads meet. */
function fixedNodesOf({ detail, passages, roads, kept }: Survey): Uint8Array {
  const isFixed = detail.isNear.slice();
  for (const node of passages.view()) isFixed[node] = 1;
  const isOnRoad = new Uint8Array(isFixed.length);
  roads.ends.view().forEach((end, road, ends) => {
    if (!kept.way.has(roads.id.values[road]!)) return;
    for (const node of roads.nodes.view(ends[road - 1], end)) {
      if (isOnRoad[node]) isFixed[node] = 1;
      isOnRoad[node] = 1;
    }
  });
  return isFixed;
}

/** Chooses what to keep of a large file: everything around the cities, and what outstation trips need elsewhere. */
export async function chooseParts(file: string, served: readonly MapCity[], report: Report): Promise<Choice> {
  const survey = await Survey.of(file, served, (fraction) => report('surveying', fraction));
  linkRoads(survey, (fraction) => report('linking', fraction));
  const { nodes, kept } = survey;
  const isFixed = fixedNodesOf(survey);
  const isOnKeptWay = new Uint8Array(nodes.count);

  /** Most of a far road's points only trace it more finely than a fare or a geofence can tell. */
  function thinned(way: ElementOf<'way'>): ElementOf<'way'> {
    const points = way.refs
      .map((ref) => ({ ref, node: nodes.numberOf(ref) }))
      .filter(({ node }) => node >= 0);
    const isNeeded = neededPoints(
      points.map(({ node }) => nodes.positionOf(node)),
      (at) => isFixed[points[at]!.node] === 1,
    );
    const needed = points.filter((_, at) => isNeeded[at]);
    for (const { node } of needed) isOnKeptWay[node] = 1;
    return { ...way, refs: needed.map(({ ref }) => ref) };
  }

  function isBanOnKeptRoads({ tags, members }: ElementOf<'relation'>): boolean {
    const isTurnBan = tags?.type?.startsWith('restriction') ?? false;
    return isTurnBan && members.every(({ type, ref }) => type !== 'way' || kept.way.has(ref));
  }

  return {
    cities: survey.detail.cities,
    trim(element) {
      const { id } = element;
      if (element.type === 'node')
        return isOnKeptWay[nodes.numberOf(id)] || kept.node.has(id) ? element : null;
      if (element.type === 'way') return kept.way.has(id) ? thinned(element) : null;
      return kept.relation.has(id) || isBanOnKeptRoads(element) ? element : null;
    },
  };
}
