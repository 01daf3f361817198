import type { Need } from '@ambufleet/core/api/needs';
import { VEHICLE_TYPES } from '@ambufleet/core/api/vehicles';
import type { Point } from '@ambufleet/core/geo';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { owningOrganisation } from './organisations';

export const vehicles = pgTable(
  'vehicles',
  {
    id: primaryId(),
    orgId: owningOrganisation(),
    regNumber: text().notNull(),
    plateKey: text().notNull(),
    type: text({ enum: VEHICLE_TYPES }).notNull(),
    carries: jsonb().$type<Need[]>().notNull().default([]),
    gpsDeviceId: text(),
    maintenance: boolean().notNull().default(false),
    homeStand: jsonb().$type<Point & { address: string }>(),
    archivedAt: instant(),
  },
  (table) => [
    uniqueIndex('vehicles_one_per_plate')
      .on(table.orgId, table.plateKey)
      .where(sql`${table.archivedAt} is null`),
    uniqueIndex('vehicles_one_per_device')
      .on(table.orgId, table.gpsDeviceId)
      .where(sql`${table.archivedAt} is null`),
  ],
);

export function vehicleReference() {
  return uuid().references(() => vehicles.id);
}

export const vehiclePositions = pgTable('vehicle_positions', {
  vehicleId: vehicleReference().primaryKey(),
  lastLat: doublePrecision(),
  lastLon: doublePrecision(),
  lastSpeedKmh: doublePrecision(),
  heading: doublePrecision(),
  ignition: boolean(),
  acOn: boolean(),
  lastFixAt: instant(),
  /** What the filters and alert rules remember between fixes, as JSON. */
  memory: text().notNull().default('{}'),
  /** The organisation's feed version that last wrote this row. */
  version: bigint({ mode: 'number' }).notNull().default(0),
});
