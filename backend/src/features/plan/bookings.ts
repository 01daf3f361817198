import { DAY, HOUR, toIso } from '@ambufleet/core/time';
import { and, eq, gte, inArray, lt, ne, not, or } from 'drizzle-orm';
import { bookings, pencilled } from '../../db/schema/bookings';
import type { Db } from '../../db/types';
import type { BookingRecord } from '../../http/host';
import { holdsCrew } from '../vehicles/activeTrips';
import type { Span } from './rules';

/** A run that is still Pending this long after its time is no longer expected to go. */
export const FORGOTTEN_AFTER = 6 * HOUR;

const FIELDS = [
  'id',
  'number',
  'status',
  'priority',
  'patientName',
  'vehicleType',
  'needs',
  'stops',
  'legs',
  'routeKm',
  'source',
  'onRoads',
  'scheduledAt',
  'whenReady',
  'plannedVehicleId',
  'vehicleId',
  'handover',
  'dispatchedAt',
  'pickedUpAt',
  'droppedAt',
] as const;
type Field = (typeof FIELDS)[number];
const COLUMNS = Object.fromEntries(FIELDS.map((field) => [field, bookings[field]])) as Pick<
  typeof bookings,
  Field
>;

export type Booked = Pick<BookingRecord, Field>;

/**
 * A day's bookings, the pencilled ones of the days beside it, and the trips under way. With `vehicleIds`, only what is
 * still ahead of those vehicles.
 */
export function readBookings(
  db: Db,
  orgId: string,
  day: Span,
  now: number,
  vehicleIds?: string[],
): Promise<Booked[]> {
  const { scheduledAt, status, paused, plannedVehicleId, vehicleId } = bookings;
  const between = (from: number, to: number) =>
    and(gte(scheduledAt, toIso(from)), lt(scheduledAt, toIso(to)));
  const since = Math.min(day.start, Math.max(day.start - DAY, now - FORGOTTEN_AFTER));
  const ahead = or(and(pencilled, between(since, day.end + DAY)), holdsCrew());
  const wanted = vehicleIds
    ? and(ahead, or(inArray(plannedVehicleId, vehicleIds), inArray(vehicleId, vehicleIds)))
    : or(ahead, and(between(day.start, day.end), ne(status, 'cancelled'), not(paused)));
  return db
    .select(COLUMNS)
    .from(bookings)
    .where(and(eq(bookings.orgId, orgId), wanted))
    .orderBy(scheduledAt, bookings.serial);
}
