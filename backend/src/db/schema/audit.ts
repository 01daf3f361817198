import type { FieldChange } from '@ambufleet/core/fieldChanges';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { insertionOrder, instant, primaryId } from '../columns';
import { bookingReference } from './bookings';
import { owningOrganisation } from './organisations';
import { userReference } from './users';

/** A trigger in the migrations makes this append-only. It never holds patient data. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: primaryId(),
    position: insertionOrder(),
    orgId: owningOrganisation(),
    bookingId: bookingReference(),
    /** The user, vehicle, invoice or other record acted on. */
    subjectId: uuid(),
    actorId: userReference().notNull(),
    action: text().notNull(),
    from: text('from_value'),
    to: text('to_value'),
    changes: jsonb().$type<FieldChange[]>(),
    at: instant().notNull(),
  },
  (table) => [
    index('audit_by_booking').on(table.bookingId, table.position),
    index('audit_by_subject')
      .on(table.subjectId)
      .where(sql`${table.subjectId} is not null`),
    index('audit_by_time').on(table.orgId, table.at),
    index('audit_by_organisation').on(table.orgId, table.position),
  ],
);

/** Reasons and notes, apart from the trail so that they can be erased. */
export const auditNotes = pgTable('audit_notes', {
  entryId: uuid()
    .primaryKey()
    .references(() => auditEntries.id),
  note: text().notNull(),
});
