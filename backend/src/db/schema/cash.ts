import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { insertionOrder, instant, paise, primaryId } from '../columns';
import { owningOrganisation } from './organisations';
import { userReference } from './users';

export const cashHandovers = pgTable(
  'cash_handovers',
  {
    id: primaryId(),
    position: insertionOrder(),
    orgId: owningOrganisation(),
    driverId: userReference().notNull(),
    amount: paise().notNull(),
    diesel: paise().notNull(),
    tolls: paise().notNull(),
    shortfall: paise().notNull(),
    surplus: paise().notNull(),
    given: paise().notNull(),
    note: text(),
    recordedBy: userReference().notNull(),
    recordedAt: instant().notNull(),
    undoneAt: instant(),
  },
  (table) => [
    index('cash_handovers_by_driver').on(table.driverId, table.position),
    index('cash_handovers_in_order').on(table.orgId, table.position),
  ],
);
