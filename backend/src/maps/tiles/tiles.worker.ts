import { gzipSync } from 'node:zlib';
import { distanceKm, type Point } from '@ambufleet/core/geo';
import { serve } from '../../workers/serve';
import { filesOf } from '../mapFolder';
import { bundledTowns } from '../places/towns';
import type { TileAddress } from '../types';
import { BaseMapBuilder, openBaseMap, type TileSource, tileSourceOf } from './baseMap';
import { createTileCutter } from './cutTile';

const TOWN_ZOOMS = [3, 5, 7] as const;
/** The two sources place and spell a town differently, so any town or suburb this near is taken to be it. */
const SAME_TOWN_KM = 4;
const SUBURB_RANK = 3;

function largePlacesOf({ lineOf, looks, lookOf }: TileSource): Point[] {
  const places: Point[] = [];
  lookOf.forEach((number, line) => {
    const look = looks[number];
    if (look?.layer !== 'place' || Number(look.properties.rank) > SUBURB_RANK) return;
    const [lon, lat] = lineOf(line)[0]!;
    places.push({ lat, lon });
  });
  return places;
}

async function townsMissingFrom(imported: TileSource | null): Promise<TileSource> {
  const drawn = imported ? largePlacesOf(imported) : [];
  const builder = new BaseMapBuilder();
  builder.addLabels(
    'town',
    (await bundledTowns())
      .filter((town) => !drawn.some((place) => distanceKm(place, town) < SAME_TOWN_KM))
      .sort((a, b) => a.rank - b.rank)
      .map(({ lat, lon, name, rank }) => ({
        lat,
        lon,
        minZoom: TOWN_ZOOMS[rank],
        properties: { name, rank: rank + 1 },
      })),
  );
  return tileSourceOf(builder.finish());
}

async function openCutter(folder: string | undefined): Promise<ReturnType<typeof createTileCutter>> {
  const imported = folder ? await openBaseMap(filesOf(folder).baseMap) : null;
  const towns = await townsMissingFrom(imported);
  return createTileCutter(imported ? [imported, towns] : [towns]);
}

const cutter = openCutter(process.argv[2]);

async function cut(address: TileAddress): Promise<Buffer | null> {
  const tile = (await cutter)(address);
  return tile && gzipSync(tile);
}

export type TileMethods = { cut: typeof cut };
serve({ cut });
