import { AC_SOURCES, type DiscardReason } from '@ambufleet/core/api/gps';
import type { Point } from '@ambufleet/core/geo';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { bookingReference } from './bookings';
import { owningOrganisation } from './organisations';
import { vehicleReference } from './vehicles';

export const gpsKeys = pgTable('gps_keys', {
  id: primaryId(),
  orgId: owningOrganisation(),
  name: text().notNull(),
  keyHash: text().notNull().unique(),
  createdAt: instant().notNull(),
  lastUsedAt: instant(),
});

export const acSettings = pgTable('ac_settings', {
  vehicleId: vehicleReference().primaryKey(),
  orgId: owningOrganisation(),
  acSource: text({ enum: AC_SOURCES }).notNull(),
  acInverted: boolean().notNull(),
});

/** Counts the writes to an organisation's `vehicle_positions`. Its row is the lock that orders them. */
export const feedVersions = pgTable('feed_versions', {
  orgId: owningOrganisation().primaryKey(),
  version: bigint({ mode: 'number' }).notNull().default(0),
});

/** Filled by triggers: the vehicles, drivers and keys that each transaction of the last hour touched. */
export const fleetChanges = pgTable(
  'fleet_changes',
  {
    orgId: uuid().notNull(),
    subjectId: uuid().notNull(),
    xid: bigint({ mode: 'number' })
      .notNull()
      .default(sql`pg_current_xact_id()::text::bigint`),
    at: instant()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index('fleet_changes_by_transaction').on(table.orgId, table.xid)],
);

/**
 * The three tables of fixes take tens of thousands of rows a second, so they have no foreign keys, times are
 * epoch milliseconds, and the rest of a fix is one short text (see `packReading`).
 */
function fixColumns() {
  return { vehicleId: uuid().notNull(), at: bigint({ mode: 'number' }).notNull(), reading: text().notNull() };
}

/** Every fix of a trip, for as long as its booking lasts. */
export const tripFixes = pgTable('trip_fixes', { bookingId: uuid().notNull(), ...fixColumns() }, (table) => [
  primaryKey({ columns: [table.bookingId, table.at, table.vehicleId] }),
]);

/** Trips that were sent fixes after they ended, until their waiting has been checked again. */
export const lateTracks = pgTable('late_tracks', { bookingId: uuid().notNull() });

/** Every other fix, for an hour. Time leads the key, so that the index grows only at its end. */
export const recentFixes = pgTable('recent_fixes', fixColumns(), (table) => [
  primaryKey({ columns: [table.at, table.vehicleId] }),
]);

/** What is left of those after thinning: one fix for each vehicle and slot of time. */
export const thinnedFixes = pgTable(
  'thinned_fixes',
  { slot: bigint({ mode: 'number' }).notNull(), ...fixColumns() },
  (table) => [primaryKey({ columns: [table.slot, table.vehicleId] })],
);

export const feedDiscards = pgTable(
  'feed_discards',
  {
    orgId: owningOrganisation(),
    deviceId: text().notNull(),
    reason: text().$type<DiscardReason>().notNull(),
    count: bigint({ mode: 'number' }).notNull(),
    lastAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.deviceId, table.reason] })],
);

/** Roads that count as a trip's route beside the booked one. */
export const tripLines = pgTable(
  'trip_lines',
  {
    id: primaryId(),
    orgId: owningOrganisation(),
    bookingId: bookingReference().notNull(),
    /** The assignment that it guides; null for a booked route that a diversion replaced. */
    assignmentId: uuid(),
    /** Set until the road through them has been looked for. */
    waypoints: jsonb().$type<Point[]>(),
    polyline: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('trip_lines_by_booking').on(table.bookingId),
    index('trip_lines_unrouted')
      .on(table.createdAt)
      .where(sql`${table.waypoints} is not null`),
  ],
);
