import { unansweredSince } from '@ambufleet/core/handover';
import { MINUTE, SECOND, toIso, toMillis } from '@ambufleet/core/time';
import { and, eq, isNull, notExists, type SQL } from 'drizzle-orm';
import { alerts } from '../../db/schema/alerts';
import { bookings } from '../../db/schema/bookings';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import type { BookingChange, Context, Host } from '../../http/host';
import { transact } from '../../http/idempotency';
import { sendSms } from '../../sms/sms';
import { holdsCrew } from '../vehicles/activeTrips';
import { endAlerts, raiseAlerts } from './alerts';

const TIME_TO_ACCEPT = MINUTE;
const CHECK_EVERY = 5 * SECOND;

function selectUnaccepted(db: Db, filter: SQL) {
  const { id, orgId, number, vehicleId, driverId, status, acceptedAt, dispatchedAt, stops, handover } =
    bookings;
  return db
    .select({ id, orgId, number, vehicleId, driverId, status, acceptedAt, dispatchedAt, stops, handover })
    .from(bookings)
    .where(and(holdsCrew(), isNull(acceptedAt), filter));
}

function isOverdue(trip: Parameters<typeof unansweredSince>[0], now: number): boolean {
  const since = unansweredSince(trip);
  return since !== null && now - toMillis(since) >= TIME_TO_ACCEPT;
}

/** Only the server whose alert is stored sends the SMS, so there is one however many servers look. */
async function chase(context: Context, bookingId: string, now: number): Promise<void> {
  const chased = await transact(context.db, async (tx) => {
    const [trip] = await selectUnaccepted(tx, eq(bookings.id, bookingId)).for('no key update');
    if (!trip?.vehicleId || !trip.driverId || !isOverdue(trip, now)) return null;
    const { orgId, vehicleId, driverId, number } = trip;
    const [driver] = await tx.select({ phone: users.phone }).from(users).where(eq(users.id, driverId));
    const alert = { kind: 'unaccepted' as const, vehicleId, bookingId, driverId };
    return (await raiseAlerts(tx, orgId, [alert], toIso(now))) > 0 ? { number, ...driver } : null;
  });
  if (chased?.phone && context.sms.kind === 'sms')
    await sendSms(context, chased.phone, 'unaccepted', { booking: chased.number });
}

/** A trip or handover that has had no answer for a minute alerts the desk, and texts its driver. */
export function watchUnaccepted({ context, every }: Host): void {
  const { db, clock } = context;
  const itsAlert = db
    .select()
    .from(alerts)
    .where(
      and(eq(alerts.vehicleId, bookings.vehicleId), eq(alerts.kind, 'unaccepted'), isNull(alerts.clearedAt)),
    );

  every(CHECK_EVERY, 'chase unaccepted trips', async () => {
    const now = clock.now();
    const overdue = (await selectUnaccepted(db, notExists(itsAlert))).filter((trip) => isOverdue(trip, now));
    await Promise.all(overdue.map(({ id }) => chase(context, id, now)));
  });
}

/** The alert ends with any answer, and when the trip is taken back or offered anew. */
export async function followAnswer({ context, tx, before, after }: BookingChange): Promise<void> {
  const since = before && unansweredSince(before);
  if (!since || !before.vehicleId) return;
  if (since === unansweredSince(after) && before.vehicleId === after.vehicleId) return;
  await endAlerts(tx, [{ vehicleId: before.vehicleId, kind: 'unaccepted' }], toIso(context.clock.now()));
}
