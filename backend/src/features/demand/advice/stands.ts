import type { Point } from '@ambufleet/core/geo';
import { and, eq, isNull } from 'drizzle-orm';
import { hospitals } from '../../../db/schema/hospitals';
import { savedPlaces } from '../../../db/schema/places';
import { vehicles } from '../../../db/schema/vehicles';
import type { Db } from '../../../db/types';
import type { Places } from '../../../maps/types';
import { cellAt, centreOf } from '../cells';
import { landmarkName } from '../names';

export interface Spot extends Point {
  name: string;
}

/** One stand for each cell that has any. */
export type Stands = Map<string, Spot>;

export async function readHomeStands(db: Db, orgId: string) {
  const rows = await db
    .select({ type: vehicles.type, stand: vehicles.homeStand })
    .from(vehicles)
    .where(and(eq(vehicles.orgId, orgId), isNull(vehicles.archivedAt)))
    .orderBy(vehicles.plateKey);
  return rows.flatMap(({ type, stand }) =>
    stand ? { type, lat: stand.lat, lon: stand.lon, name: stand.address } : [],
  );
}

/** Home stands, saved places and pinned hospitals; of those in one cell, the last. */
export async function readStands(db: Db, orgId: string, resolution: number): Promise<Stands> {
  const saved = await db
    .select()
    .from(savedPlaces)
    .where(eq(savedPlaces.orgId, orgId))
    .orderBy(savedPlaces.name);
  const wards = await db
    .select({ name: hospitals.name, place: hospitals.place })
    .from(hospitals)
    .where(and(eq(hospitals.orgId, orgId), hospitals.active, isNull(hospitals.archivedAt)))
    .orderBy(hospitals.name);
  const pinned = [...saved, ...wards.flatMap(({ name, place }) => (place ? { ...place, name } : []))];
  return standsAt(
    [...(await readHomeStands(db, orgId)), ...pinned.filter(({ approximate }) => !approximate)],
    resolution,
  );
}

export function standsAt(spots: readonly Spot[], resolution: number): Stands {
  return new Map(spots.map(({ lat, lon, name }) => [cellAt({ lat, lon }, resolution), { lat, lon, name }]));
}

/** Where in a cell to wait: at its stand, or else in the middle. */
export async function spotIn(places: Places, cell: string, stands?: Stands): Promise<Spot> {
  return stands?.get(cell) ?? { ...centreOf(cell), name: await landmarkName(places, centreOf(cell)) };
}
