import type { MapCity } from '@ambufleet/core/api/maps';
import type { OsmElement } from '../pbfBlocks';
import { linkRoads } from './linkRoads';
import { Survey } from './survey';

export interface Choice {
  /** Those that are kept in full. */
  cities: MapCity[];
  /** Ask about ways before nodes: a node is kept once a kept way has named it. */
  keeps(element: OsmElement): boolean;
}

/** Chooses what to keep of a large file: everything around the cities, and what outstation trips need elsewhere. */
export async function chooseParts(
  file: string,
  served: readonly MapCity[],
  onProgress: (fraction: number) => void,
): Promise<Choice> {
  const survey = await Survey.of(file, served, onProgress);
  linkRoads(survey);
  const { nodes, kept } = survey;
  const isOnKeptWay = new Uint8Array(nodes.count);
  return {
    cities: survey.detail.cities,
    keeps(element) {
      const isListed = kept[element.type].has(element.id);
      if (element.type === 'node') return isListed || isOnKeptWay[nodes.numberOf(element.id)] === 1;
      if (element.type === 'way') {
        if (isListed) for (const ref of element.refs) isOnKeptWay[nodes.numberOf(ref)] = 1;
        return isListed;
      }
      const isTurnBan = element.tags?.type?.startsWith('restriction') ?? false;
      return (
        isListed ||
        (isTurnBan && element.members.every(({ type, ref }) => type !== 'way' || kept.way.has(ref)))
      );
    },
  };
}
