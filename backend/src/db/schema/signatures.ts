import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { bookingReference } from './bookings';
import { owningOrganisation } from './organisations';

export const signatures = pgTable('signatures', {
  bookingId: bookingReference().primaryKey(),
  orgId: owningOrganisation(),
  path: text().notNull(),
  signedAt: instant().notNull(),
});
