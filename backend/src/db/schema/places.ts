import { boolean, doublePrecision, index, pgTable, text } from 'drizzle-orm/pg-core';
import { primaryId } from '../columns';
import { owningOrganisation } from './organisations';

export const savedPlaces = pgTable(
  'saved_places',
  {
    id: primaryId(),
    orgId: owningOrganisation(),
    name: text().notNull(),
    area: text(),
    directions: text(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    approximate: boolean().notNull().default(false),
  },
  (table) => [index('saved_places_by_name').on(table.orgId, table.name)],
);
