import { ALERT_KINDS } from '@ambufleet/core/api/alerts';
import type { Point } from '@ambufleet/core/geo';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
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
    /** Null for an emergency that awaits a vehicle, or an SOS from a driver or device without one. */
    vehicleId: vehicleReference(),
    bookingId: bookingReference(),
    /** Who was driving, for the scorecard. */
    driverId: userReference(),
    /** The tracker that sent an SOS, if no vehicle had it. */
    deviceId: text(),
    /** Where an SOS was sent from. */
    place: jsonb().$type<Point>(),
    raisedAt: instant().notNull(),
    clearedAt: instant(),
    ackBy: userReference(),
    ackAt: instant(),
    ackNote: text(),
  },
  (table) => [
    uniqueIndex('alerts_one_per_episode')
      .on(table.vehicleId, table.kind)
      .where(
        sql`${table.clearedAt} is null and ${table.kind} not in ('code_locked', 'waiting_to_confirm', 'sos')`,
      ),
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
