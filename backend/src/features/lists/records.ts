import type { Endpoint } from '@ambufleet/core/api/endpoint';
import { hospitalsApi } from '@ambufleet/core/api/hospitals';
import type { ExportedList } from '@ambufleet/core/api/lists';
import { savedPlacesApi } from '@ambufleet/core/api/places';
import { rateCardsApi } from '@ambufleet/core/api/rateCards';
import { usersApi } from '@ambufleet/core/api/users';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import { nameKey } from '@ambufleet/core/nameKey';
import { isUsualPlate } from '@ambufleet/core/plate';
import type { z } from 'zod';
import { readDegrees } from '../../csv/numbers';
import { hospitals, rateCards } from '../../db/schema/hospitals';
import { savedPlaces } from '../../db/schema/places';
import { users } from '../../db/schema/users';
import { vehicles } from '../../db/schema/vehicles';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { visibleTo } from '../../http/scope';
import type { Directory } from './directory';
import { BadRow, inCell, type Typed } from './rowFields';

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
  /** Another field that no two rows may share. */
  alsoUnique?: string;
  /** The fields that come from several cells. */
  derived?: (typed: Typed, directory: Directory, held?: Fields) => Promise<Fields>;
  /** What the preview should point out about a new record. It throws for one that cannot be meant. */
  doubtOfNew?: (record: Fields) => string | null;
  /** A field whose cell changes nothing in this record. */
  unchanging?: (wanted: Fields, held: Fields) => string | null;
}

function roleOfSheet(name: string): Fields {
  if (/driver/i.test(name)) return { role: 'driver' };
  return { role: /dispatch/i.test(name) ? 'dispatcher' : /coordinator/i.test(name) ? 'hospital' : 'driver' };
}

/** A saved place's own fields hold its position. One that is already saved moves only if its row gives another. */
async function positionOf(typed: Typed, directory: Directory, held?: Fields): Promise<Fields> {
  if (typed.lat || typed.lon) return { lat: readDegrees(typed.lat ?? ''), lon: readDegrees(typed.lon ?? '') };
  if (held && !typed.position) return {};
  const text = typed.position ?? [typed.name, typed.area].filter(Boolean).join(', ');
  const {
    lat,
    lon,
    approximate = false,
  } = await inCell(typed.position ? 'Map pin' : 'The place', text, () =>
    directory.placeNamed(text, held && { ...held, address: held.name }),
  );
  return { lat, lon, ...(!typed.approximate && { approximate }) };
}

function doubtOfPlate({ regNumber }: Fields): string | null {
  if (!/\d/.test(String(regNumber))) throw new BadRow('A registration needs digits.');
  return isUsualPlate(String(regNumber)) ? null : 'Not a usual registration: check it';
}

export const RECORDS: Record<ExportedList, RecordKind> = {
  hospitals: { table: hospitals, calls: hospitalsApi, knownBy: ['name'], usual: () => ({ creditDays: 30 }) },
  savedPlaces: { table: savedPlaces, calls: savedPlacesApi, knownBy: ['name'], derived: positionOf },
  vehicles: {
    table: vehicles,
    calls: vehiclesApi,
    knownBy: ['regNumber'],
    alsoUnique: 'gpsDeviceId',
    doubtOfNew: doubtOfPlate,
  },
  people: {
    table: users,
    calls: usersApi,
    knownBy: ['phone'],
    usual: roleOfSheet,
    // Only a coordinator is tied to a hospital.
    unchanging: ({ role }, held) => ((role ?? held.role) === 'hospital' ? null : 'hospitalId'),
  },
  rateCards: {
    table: rateCards,
    calls: rateCardsApi,
    knownBy: ['vehicleType', 'hospitalId', 'name'],
    // A card stays the default until another takes over.
    unchanging: ({ isDefault }) => (isDefault ? null : 'isDefault'),
  },
};

export function keyOf(list: ExportedList, record: Fields): string {
  return RECORDS[list].knownBy.map((field) => nameKey(record[field])).join(' ');
}

export function readRecords(db: Db, actor: Actor, list: ExportedList): Promise<Stored[]> {
  const { table } = RECORDS[list];
  return db.select().from(table).where(visibleTo(actor, table));
}
