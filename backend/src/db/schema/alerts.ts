import { ALERT_KINDS } from '@ambufleet/core/api/alerts';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { insertionOrder, instant, primaryId } from '../columns';
import { bookingReference } from './bookings';
import { owningOrganisation } from './organisations';
import { userReference } from './users';
import { vehicleReference } from './vehicles';

export const alerts = pgTable(
  'alerts',
  {
    id: primaryId(),
    position: insertionOrder(),
    orgId: owningOrganisation(),
    kind: text({ enum: ALERT_KINDS }).notNull(),
    vehicleId: vehicleReference().notNull(),
    bookingId: bookingReference(),
    /** Who was driving, for the scorecard. */
    driverId: userReference(),
    raisedAt: instant().notNull(),
    clearedAt: instant(),
    ackBy: userReference(),
    ackAt: instant(),
    ackNote: text(),
  },
  (table) => [
    uniqueIndex('alerts_one_per_episode')
      .on(table.vehicleId, table.kind)
      .where(sql`${table.clearedAt} is null and ${table.kind} not in ('code_locked', 'waiting_to_confirm')`),
    index('alerts_open')
      .on(table.vehicleId)
      .where(sql`${table.clearedAt} is null`),
    index('alerts_unacknowledged')
      .on(table.orgId, table.position)
      .where(sql`${table.ackAt} is null`),
    index('alerts_by_organisation').on(table.orgId, table.position),
    index('alerts_by_time').on(table.orgId, table.raisedAt),
    index('alerts_by_booking').on(table.bookingId),
  ],
);
