import type { Issuer } from '@ambufleet/core/api/organisation';
import type { Point } from '@ambufleet/core/geo';
import { bigint, boolean, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { insertionOrder, instant, primaryId } from '../columns';

export const organisations = pgTable('organisations', {
  id: primaryId(),
  name: text().notNull(),
  city: text().notNull(),
  centre: jsonb().$type<Point>(),
  address: text(),
  phone: text(),
  gstin: text(),
  upiId: text(),
  citySpeedKmh: integer().notNull().default(22),
  targetMinutes: integer().notNull().default(10),
  pickupMinutes: integer().notNull().default(10),
  dropMinutes: integer().notNull().default(10),
  autoDispatch: boolean().notNull().default(false),
  standsOnly: boolean().notNull().default(false),
  autoStandby: boolean().notNull().default(false),
  retentionYears: integer().notNull().default(3),
  maxDiscountPercent: integer(),
  publicAddress: text(),
  textsLinks: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

export function owningOrganisation() {
  return uuid()
    .notNull()
    .references(() => organisations.id);
}

/** Gapless numbers. A row stays locked until commit, so numbers also become visible in order. */
export const counters = pgTable(
  'counters',
  { orgId: owningOrganisation(), name: text().notNull(), value: bigint({ mode: 'number' }).notNull() },
  (table) => [primaryKey({ columns: [table.orgId, table.name] })],
);

/** Each letterhead that Settings has replaced. The documents numbered under it keep it. */
export const formerLetterheads = pgTable(
  'former_letterheads',
  {
    orgId: owningOrganisation(),
    position: insertionOrder(),
    issuer: jsonb().$type<Issuer>().notNull(),
    /** How far each of `counters` had got. */
    lastNumbers: jsonb().$type<Record<string, number>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.position] })],
);
