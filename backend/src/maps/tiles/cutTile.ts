import { RADIANS_PER_DEGREE } from '@ambufleet/core/geo';
import { geoJSONToTile, toVectorTile } from '@maplibre/geojson-vt';
import { fromVectorTileJs } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import { type Box, indexEach, type Position } from '../lines';
import type { TileAddress } from '../types';
import { HOLE, type Look, type TileSource } from './baseMap';

const EXTENT = 4096;
const BUFFER = 64;
const TOLERANCE = 2;

function tileBox({ z, x, y }: TileAddress): Box {
  const margin = BUFFER / EXTENT;
  const lon = (column: number) => (column / 2 ** z) * 360 - 180;
  const lat = (row: number) => Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) / RADIANS_PER_DEGREE;
  return [lon(x - margin), lat(y + 1 + margin), lon(x + 1 + margin), lat(y - margin)];
}

/** Lines that look alike become one feature, which keeps a tile of ten thousand lanes small. */
function featuresOf({ geometry, properties }: Look, shapes: Position[][][]): Feature[] {
  const geometries: Feature['geometry'][] =
    geometry === 'line'
      ? [{ type: 'MultiLineString', coordinates: shapes.flat() }]
      : shapes.map((rings) =>
          geometry === 'point'
            ? { type: 'Point', coordinates: rings[0]![0]! }
            : { type: 'Polygon', coordinates: rings },
        );
  return geometries.map((shape) => ({ type: 'Feature', properties, geometry: shape }));
}

/** A state's tile would otherwise hold, for a moment, every bend of every highway. */
function withoutCrowded(line: Position[], degrees: number): Position[] {
  let last = line[0]!;
  return line.filter((position, at) => {
    const isEnd = at === 0 || at === line.length - 1;
    if (!isEnd && Math.abs(position[0] - last[0]) + Math.abs(position[1] - last[1]) < degrees) return false;
    last = position;
    return true;
  });
}

/** Returns a function that gives a tile's features, each with its layer. */
function createFinder({
  lineOf,
  looks,
  lookOf,
}: TileSource): (address: TileAddress) => [string, Feature[]][] {
  const index = indexEach(lookOf.length, lineOf);
  return (address) => {
    const shapesByLook = new Map<Look, Position[][][]>();
    const isShown = (line: number) => lookOf[line] !== HOLE && looks[lookOf[line]!]!.minZoom <= address.z;
    const shapeOf = (line: number) =>
      withoutCrowded(lineOf(line), (360 * TOLERANCE) / EXTENT / 2 ** address.z);
    for (const line of index.search(...tileBox(address), isShown).sort((a, b) => a - b)) {
      const look = looks[lookOf[line]!]!;
      const rings = [shapeOf(line)];
      while (lookOf[line + rings.length] === HOLE) rings.push(shapeOf(line + rings.length));
      if (!shapesByLook.get(look)?.push(rings)) shapesByLook.set(look, [rings]);
    }
    return [...shapesByLook].map(([look, shapes]) => [look.layer, featuresOf(look, shapes)]);
  };
}

/** Returns a function that encodes one vector tile, or gives null for an empty one. */
export function createTileCutter(
  sources: readonly TileSource[],
): (address: TileAddress) => Uint8Array | null {
  const finders = sources.map(createFinder);
  return (address) => {
    const found = finders.flatMap((find) => find(address));
    if (found.length === 0) return null;
    const layers = [...new Set(found.map(([layer]) => layer))].map((name) => {
      const features = found.flatMap(([layer, some]) => (layer === name ? some : []));
      const options = { clip: true, extent: EXTENT, buffer: BUFFER, tolerance: TOLERANCE, maxZoom: 18 };
      return [
        name,
        geoJSONToTile({ type: 'FeatureCollection', features }, address.z, address.x, address.y, options),
      ] as const;
    });
    return fromVectorTileJs(toVectorTile(Object.fromEntries(layers), { extent: EXTENT }));
  };
}
