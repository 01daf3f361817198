import type { HospitalPlace } from '@ambufleet/core/api/hospitals';
import type { NightCharge } from '@ambufleet/core/api/rateCards';
import { VEHICLE_TYPES } from '@ambufleet/core/api/vehicles';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, paise, primaryId } from '../columns';
import { owningOrganisation } from './organisations';

export const hospitals = pgTable(
  'hospitals',
  {
    id: primaryId(),
    orgId: owningOrganisation(),
    name: text().notNull(),
    otherNames: jsonb().$type<string[]>().notNull().default([]),
    place: jsonb().$type<HospitalPlace>(),
    billingName: text(),
    billingPhone: text(),
    billingAddress: text(),
    gstin: text(),
    creditDays: integer().notNull(),
    active: boolean().notNull().default(true),
    archivedAt: instant(),
  },
  (table) => [index('hospitals_by_name').on(table.orgId, table.name)],
);

export function hospitalReference() {
  return uuid().references(() => hospitals.id);
}

export const rateCards = pgTable(
  'rate_cards',
  {
    id: primaryId(),
    orgId: owningOrganisation(),
    vehicleType: text({ enum: VEHICLE_TYPES }).notNull(),
    hospitalId: hospitalReference(),
    baseFare: paise().notNull(),
    includedKm: doublePrecision().notNull(),
    perKm: paise().notNull(),
    waitingPerMin: paise().notNull(),
    name: text(),
    isDefault: boolean().notNull().default(true),
    returnPercent: integer(),
    night: jsonb().$type<NightCharge>(),
    freeWaitingMinutes: integer(),
  },
  (table) => {
    // A unique index never finds two nulls equal.
    const customer = sql`coalesce(${table.hospitalId}, ${table.orgId})`;
    return [
      uniqueIndex('rate_cards_one_name').on(
        table.orgId,
        table.vehicleType,
        customer,
        sql`lower(coalesce(${table.name}, 'Standard'))`,
      ),
      uniqueIndex('rate_cards_one_default')
        .on(table.orgId, table.vehicleType, customer)
        .where(sql`${table.isDefault}`),
    ];
  },
);
