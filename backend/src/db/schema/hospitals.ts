import { VEHICLE_TYPES } from '@ambufleet/core/api/vehicles';
import { boolean, doublePrecision, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, paise, primaryId } from '../columns';
import { owningOrganisation } from './organisations';

export const hospitals = pgTable(
  'hospitals',
  {
    id: primaryId(),
    orgId: owningOrganisation(),
    name: text().notNull(),
    billingName: text(),
    billingPhone: text(),
    billingAddress: text(),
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
  },
  (table) => [
    unique('rate_cards_one_each').on(table.orgId, table.vehicleType, table.hospitalId).nullsNotDistinct(),
  ],
);
