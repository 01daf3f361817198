import type { Endpoint } from '@ambufleet/core/api/endpoint';
import { hospitalsApi } from '@ambufleet/core/api/hospitals';
import type { ExportedList } from '@ambufleet/core/api/lists';
import { savedPlacesApi } from '@ambufleet/core/api/places';
import { rateCardsApi } from '@ambufleet/core/api/rateCards';
import { usersApi } from '@ambufleet/core/api/users';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import { nameKey } from '@ambufleet/core/nameKey';
import type { z } from 'zod';
import { hospitals, rateCards } from '../../db/schema/hospitals';
import { savedPlaces } from '../../db/schema/places';
import { users } from '../../db/schema/users';
import { vehicles } from '../../db/schema/vehicles';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { visibleTo } from '../../http/scope';

export type Fields = Record<string, unknown>;
export type Stored = Fields & { id: string };
export type Write = Endpoint & { body: z.ZodType<Fields> };

interface RecordKind {
  table: typeof hospitals | typeof savedPlaces | typeof vehicles | typeof users | typeof rateCards;
  calls: { create: Write; update: Write };
  /** The fields by which a row is matched to a record. */
  knownBy: string[];
  /** For a new record, where its row is silent. */
  usual?: (sheetName: string) => Fields;
}

function roleOfSheet(name: string): Fields {
  if (/driver/i.test(name)) return { role: 'driver' };
  return { role: /dispatch/i.test(name) ? 'dispatcher' : /coordinator/i.test(name) ? 'hospital' : 'driver' };
}

export const RECORDS: Record<ExportedList, RecordKind> = {
  hospitals: { table: hospitals, calls: hospitalsApi, knownBy: ['name'], usual: () => ({ creditDays: 30 }) },
  savedPlaces: { table: savedPlaces, calls: savedPlacesApi, knownBy: ['name'] },
  vehicles: { table: vehicles, calls: vehiclesApi, knownBy: ['regNumber'] },
  people: { table: users, calls: usersApi, knownBy: ['phone'], usual: roleOfSheet },
  rateCards: { table: rateCards, calls: rateCardsApi, knownBy: ['vehicleType', 'hospitalId', 'name'] },
};

export function keyOf(list: ExportedList, record: Fields): string {
  return RECORDS[list].knownBy.map((field) => nameKey(record[field])).join(' ');
}

export function readRecords(db: Db, actor: Actor, list: ExportedList): Promise<Stored[]> {
  const { table } = RECORDS[list];
  return db.select().from(table).where(visibleTo(actor, table));
}
