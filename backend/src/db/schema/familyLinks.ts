import type { CallerLocation } from '@ambufleet/core/api/callerLocation';
import { jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { bookingReference } from './bookings';
import { owningOrganisation } from './organisations';
import { userReference } from './users';

export const familyLinks = pgTable(
  'family_links',
  {
    id: primaryId(),
    orgId: owningOrganisation(),
    /** Null while the form that made it is still being filled. */
    bookingId: bookingReference(),
    /** Null once revoked. */
    trackingToken: text(),
    callerLocation: jsonb().$type<CallerLocation>(),
    textedTo: text(),
    linkSms: text({ enum: ['sent', 'failed'] }),
    createdBy: userReference().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('family_links_by_token').on(table.trackingToken),
    uniqueIndex('family_links_by_booking').on(table.bookingId),
  ],
);

export type FamilyLink = typeof familyLinks.$inferSelect;
