import { BASE_MAP, ROAD_CLASS_ZOOMS } from '@ambufleet/core/api/maps';
import { type Box, boxOf, type Position } from '../lines';
import { type BaseMap, BaseMapBuilder, type Look } from '../tiles/baseMap';
import type { NamedFeature } from '../types';
import { LOCALITY_KINDS, localitiesOf, middleOfArea } from './namedFeatures';
import { encloses, joinWays, seaOutlines } from './outlines';
import type { Tags } from './pbfBlocks';
import type { Extract } from './readExtract';
import { areaKindOf, isHospital, labelOf, lineKindOf, roadOf } from './tags';

const LOCALITY_ZOOMS = { city: 4, town: 8, suburb: 10, village: 11, neighbourhood: 12 };
/** An area is drawn once it is this share of a tile across. */
const VISIBLE_SHARE = 1 / 128;
/** About 150 m. */
const LARGE_GROUNDS_DEGREES = 0.0014;
const PUBLIC_HOSPITAL = /\b(district|civil|medical college|aiims)\b/i;

function lineLook(tags: Tags): Omit<Look, 'geometry'> | null {
  const name = labelOf(tags);
  const road = roadOf(tags);
  if (road) {
    const properties = {
      class: road.roadClass,
      name: name ?? tags.ref,
      oneway: road.direction !== 0 || undefined,
    };
    return { layer: 'road', minZoom: ROAD_CLASS_ZOOMS[road.roadClass], properties };
  }
  const kind = lineKindOf(tags);
  if (kind === 'rail') return { layer: 'rail', minZoom: 9, properties: {} };
  if (kind !== 'river' && kind !== 'stream') return null;
  return { layer: 'waterway', minZoom: kind === 'river' ? 9 : 12, properties: { class: kind, name } };
}

function closed(ring: Position[]): Position[] {
  return [...ring, ring[0]!];
}

/** The side, in degrees, of a square as large as the outline's box. */
function spanOf(outline: Position[]): number {
  const [west, south, east, north] = boxOf(outline);
  return Math.sqrt((east - west) * (north - south));
}

/** A ring that the extract clipped is closed with a straight line. */
function addAreas(builder: BaseMapBuilder, tags: Tags, outers: Position[][], inners: Position[][]): void {
  const kind = areaKindOf(tags);
  if (!kind) return;
  for (const outer of outers) {
    const visibleFrom = Math.ceil(Math.log2((360 * VISIBLE_SHARE) / spanOf(outer)));
    const minZoom = Math.min(BASE_MAP.maxZoom, Math.max(kind === 'water' ? 6 : 8, visibleFrom));
    const look =
      kind === 'water' ? { layer: 'water', properties: {} } : { layer: 'land', properties: { class: kind } };
    const holes = inners.filter((inner) => encloses(outer, inner[0]!));
    builder.add({ ...look, geometry: 'polygon', minZoom }, closed(outer), holes.map(closed));
    // A name on the polygon would be written again in every tile that it crosses.
    const name = kind === 'water' && labelOf(tags);
    if (name)
      builder.add(
        {
          layer: 'water',
          geometry: 'point',
          minZoom: Math.min(BASE_MAP.maxZoom, minZoom + 3),
          properties: { name },
        },
        [middleOfArea(outer)],
      );
  }
}

/** Tags seldom give a hospital's size, so the landmarks are told by their grounds or a public name. */
function createHospitalRanker({ ways, multipolygons, positionOf }: Extract): (tags: Tags) => 1 | 2 {
  const withLargeGrounds = new Set(
    [...ways, ...multipolygons]
      .filter(({ tags }) => isHospital(tags))
      .filter(
        (grounds) =>
          spanOf(('nodes' in grounds ? grounds.nodes : grounds.outer.flat()).map(positionOf)) >
          LARGE_GROUNDS_DEGREES,
      )
      .map(({ tags }) => labelOf(tags)),
  );
  return (tags) => (withLargeGrounds.has(labelOf(tags)) || PUBLIC_HOSPITAL.test(labelOf(tags)!) ? 1 : 2);
}

export function buildBaseMap(extract: Extract, features: readonly NamedFeature[], bounds: Box): BaseMap {
  const { ways, multipolygons, positionOf } = extract;
  const builder = new BaseMapBuilder();
  const hospitalRank = createHospitalRanker(extract);
  const place = (chains: number[][]) => chains.map((chain) => chain.map(positionOf));
  const isRing = (chain: number[]) => chain[0] === chain.at(-1);
  const [west, south, east, north] = bounds;
  builder.add(
    { layer: 'coverage', geometry: 'polygon', minZoom: 0, properties: {} },
    closed([
      [west, south],
      [east, south],
      [east, north],
      [west, north],
    ]),
  );

  for (const { tags, nodes } of ways) {
    const look = lineLook(tags);
    const line = nodes.map(positionOf);
    if (look) builder.add({ ...look, geometry: 'line' }, tags.oneway === '-1' ? line.reverse() : line);
    else if (nodes.length > 3) addAreas(builder, tags, [line], []);
  }
  for (const { tags, outer, inner } of multipolygons) {
    addAreas(builder, tags, place(joinWays(outer, false)), place(joinWays(inner, false)));
  }

  const coasts = joinWays(
    ways.filter(({ tags }) => lineKindOf(tags) === 'coast').map(({ nodes }) => nodes),
    true,
  );
  const sea = seaOutlines(place(coasts.filter((coast) => !isRing(coast))), bounds);
  addAreas(builder, { natural: 'water' }, sea, place(coasts.filter(isRing)));

  builder.addLabels(
    'place',
    localitiesOf(features).map(({ lat, lon, kind, name }) => ({
      lat,
      lon,
      minZoom: LOCALITY_ZOOMS[kind],
      properties: { class: kind, name, rank: LOCALITY_KINDS.indexOf(kind) + 1 },
    })),
  );
  builder.addLabels(
    'hospital',
    features
      .filter(({ tags }) => isHospital(tags))
      .map(({ lat, lon, tags }) => ({
        lat,
        lon,
        minZoom: 12,
        properties: { name: labelOf(tags), rank: hospitalRank(tags) },
      }))
      .sort((a, b) => a.properties.rank - b.properties.rank),
  );
  return builder.finish();
}
