import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { hospitalReference } from './hospitals';
import { owningOrganisation } from './organisations';

export const staff = pgTable(
  'staff',
  {
    id: primaryId(),
    orgId: owningOrganisation(),
    hospitalId: hospitalReference().notNull(),
    name: text().notNull(),
    position: text(),
    phone: text(),
    archivedAt: instant(),
  },
  (table) => [index('staff_by_hospital').on(table.hospitalId, table.name)],
);

export const staffDuties = pgTable(
  'staff_duties',
  {
    id: primaryId(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    start: instant('starts_at').notNull(),
    end: instant('ends_at').notNull(),
  },
  (table) => [index('staff_duties_by_member').on(table.staffId, table.end)],
);
