import { EXTRA_UNITS } from '@ambufleet/core/api/extras';
import type { RouteEnd } from '@ambufleet/core/api/fixedPrices';
import { VEHICLE_TYPES } from '@ambufleet/core/api/vehicles';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { paise, primaryId } from '../columns';
import { owningOrganisation } from './organisations';

export const extras = pgTable(
  'extras',
  {
    id: primaryId(),
    orgId: owningOrganisation(),
    name: text().notNull(),
    price: paise().notNull(),
    unit: text({ enum: EXTRA_UNITS }).notNull(),
  },
  (table) => [uniqueIndex('extras_one_name').on(table.orgId, sql`lower(${table.name})`, table.unit)],
);

export const fixedPrices = pgTable(
  'fixed_prices',
  {
    id: primaryId(),
    orgId: owningOrganisation(),
    vehicleType: text({ enum: VEHICLE_TYPES }).notNull(),
    origin: jsonb().$type<RouteEnd>().notNull(),
    destination: jsonb().$type<RouteEnd>().notNull(),
    bothWays: boolean().notNull().default(false),
    price: paise().notNull(),
  },
  (table) => [index('fixed_prices_by_organisation').on(table.orgId)],
);
