import { DETAIL_RADIUS_KM } from '@ambufleet/core/api/maps';
import { distanceKm, type Point } from '@ambufleet/core/geo';
import { boxOf, type Position } from '../lines';
import type { NamedFeature } from '../types';
import type { Tags } from './pbfBlocks';
import type { Extract } from './readExtract';
import { isNamedPlace, isSearchTag, labelOf, lineKindOf, pickTags, roadOf } from './tags';

export function middleOfArea(outline: Position[]): Position {
  const [west, south, east, north] = boxOf(outline);
  return [(west + east) / 2, (south + north) / 2];
}

/** On the line itself, so that a street's position is on that street. */
function middleOfLine(line: Position[]): Position {
  const [before, after] = [line[(line.length - 1) >> 1]!, line[line.length >> 1]!];
  return [(before[0] + after[0]) / 2, (before[1] + after[1]) / 2];
}

function feature(tags: Tags, [lon, lat]: Position): NamedFeature {
  return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)), tags: pickTags(tags, isSearchTag) };
}

function shapeFeature(tags: Tags, shape: Position[], middleOf: typeof middleOfArea): NamedFeature {
  const [west, south, east, north] = boxOf(shape);
  const spanKm = distanceKm({ lat: south, lon: west }, { lat: north, lon: east });
  return { ...feature(tags, middleOf(shape)), span: Math.round(1000 * spanKm) };
}

export function namedFeaturesOf({ namedNodes, ways, multipolygons, positionOf }: Extract): NamedFeature[] {
  return [
    ...namedNodes.map(({ lat, lon, tags }) => feature(tags, [lon, lat])),
    ...ways
      .filter(({ tags }) => isNamedPlace(tags))
      .map(({ tags, nodes }) => {
        const isArea = nodes[0] === nodes.at(-1) && !tags.highway;
        return shapeFeature(tags, nodes.map(positionOf), isArea ? middleOfArea : middleOfLine);
      }),
    ...multipolygons
      .filter(({ tags }) => isNamedPlace(tags))
      .map(({ tags, outer }) => shapeFeature(tags, outer.flat().map(positionOf), middleOfArea)),
  ];
}

/** About 10 km. */
const FAR_STRETCH_DEGREES = 0.1;

/** A highway, railway or river is mapped as hundreds of ways. Away from the cities, search needs few of them. */
export function withFewFarStretches(features: NamedFeature[], cities: readonly Point[]): NamedFeature[] {
  const seen = new Set<string>();
  return features.filter((feature) => {
    const { lat, lon, tags } = feature;
    if (!roadOf(tags) && !lineKindOf(tags)) return true;
    if (cities.some((city) => distanceKm(city, feature) <= DETAIL_RADIUS_KM)) return true;
    const key = [
      labelOf(tags),
      ...[lat, lon].map((degrees) => Math.floor(degrees / FAR_STRETCH_DEGREES)),
    ].join();
    const isFirst = !seen.has(key);
    seen.add(key);
    return isFirst;
  });
}

export interface Locality extends Point {
  name: string;
  kind: (typeof LOCALITY_KINDS)[number];
}

/** The largest first. */
export const LOCALITY_KINDS = ['city', 'town', 'suburb', 'village', 'neighbourhood'] as const;
const SMALL_PLACES = ['quarter', 'hamlet', 'locality'];

/** The most important first. */
export function localitiesOf(features: readonly NamedFeature[]): Locality[] {
  return features
    .flatMap(({ lat, lon, tags }) => {
      const kind = SMALL_PLACES.includes(tags.place ?? '')
        ? 'neighbourhood'
        : LOCALITY_KINDS.find((known) => known === tags.place);
      return kind ? [{ lat, lon, kind, name: labelOf(tags)!, population: Number(tags.population) || 0 }] : [];
    })
    .sort(
      (a, b) =>
        LOCALITY_KINDS.indexOf(a.kind) - LOCALITY_KINDS.indexOf(b.kind) || b.population - a.population,
    );
}
