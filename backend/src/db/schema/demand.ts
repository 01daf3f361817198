import { VEHICLE_TYPES } from '@ambufleet/core/api/vehicles';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { insertionOrder, instant, primaryId } from '../columns';
import { bookingReference } from './bookings';
import { owningOrganisation } from './organisations';
import { vehicleReference } from './vehicles';

export const thisTransaction = sql`(pg_current_xact_id()::text::bigint)`;

/** What demand knows of a booking. It holds no position, so it can outlive anonymising. */
export const bookedPickups = pgTable(
  'booked_pickups',
  {
    bookingId: bookingReference().primaryKey(),
    orgId: owningOrganisation(),
    at: instant().notNull(),
    /** A resolution-8 cell for each pickup stop; none for a duplicate or a test. */
    cells: jsonb().$type<string[]>().notNull(),
    /** The resolution-7 cell of each, which near an edge is not the parent. Null once anonymised. */
    districts: jsonb().$type<string[]>(),
    vehicleType: text({ enum: VEHICLE_TYPES }).notNull(),
    hospitalId: uuid(),
    planned: boolean().notNull(),
    unserved: boolean().notNull(),
    secondsToArrive: integer(),
    /** Lets each server find what changed since it last looked, with no shared counter to wait for. */
    changedIn: bigint({ mode: 'number' }).notNull().default(thisTransaction),
  },
  (table) => [index('booked_pickups_by_change').on(table.orgId, table.changedIn, table.bookingId)],
);

export const historyImports = pgTable(
  'history_imports',
  {
    id: primaryId(),
    orgId: owningOrganisation(),
    position: insertionOrder().notNull(),
    name: text().notNull(),
    rows: integer().notNull(),
    /** How many of them no earlier import held. */
    added: integer().notNull(),
    from: instant('first_at').notNull(),
    to: instant('last_at').notNull(),
    createdAt: instant().notNull(),
    /** A keyed hash of the file, by which a second reading of it replaces the first. */
    fingerprint: text(),
    /** An import counts only once all its blocks are stored. */
    complete: boolean().notNull().default(false),
  },
  (table) => [index('history_imports_by_organisation').on(table.orgId, table.position)],
);

/** Every understood row of a file, overlap included, so that undoing one import leaves the others whole. */
export const historyBlocks = pgTable(
  'history_blocks',
  {
    importId: uuid()
      .notNull()
      .references(() => historyImports.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    places: jsonb().$type<string[]>().notNull(),
    packed: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.position] })],
);

/** Where the owner said that a name in their files is. It may be an address, so only its keyed hash is kept. */
export const historyPins = pgTable(
  'history_pins',
  { orgId: owningOrganisation(), nameHash: text().notNull(), cell: text().notNull() },
  (table) => [primaryKey({ columns: [table.orgId, table.nameHash] })],
);

/** Advice that has been given, kept so that it stays the same from poll to poll and server to server. */
export const standbyMoves = pgTable('standby_moves', {
  id: primaryId(),
  orgId: owningOrganisation(),
  position: insertionOrder().notNull(),
  vehicleId: vehicleReference().notNull().unique(),
  cell: text().notNull(),
  state: text({ enum: ['suggested', 'sent', 'dismissed'] }).notNull(),
  at: instant().notNull(),
});
