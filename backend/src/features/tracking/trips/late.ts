import { decodePolyline } from '@ambufleet/core/polyline';
import { MINUTE, toIso, toMillis } from '@ambufleet/core/time';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { alerts } from '../../../db/schema/alerts';
import { bookings, urgent, wanted } from '../../../db/schema/bookings';
import { tripLines } from '../../../db/schema/tracking';
import type { Db } from '../../../db/types';
import type { BookingChange, BookingRecord, Context } from '../../../http/host';
import { transact } from '../../../http/idempotency';
import { raiseAlerts } from '../../alerts/alerts';
import { readOrganisation } from '../../organisation/organisation';
import type { Tracked } from '../fleet/types';
import { placedAt } from '../rules/silence';
import { timeActiveTrips, timeDrive, type TimedTrip } from './eta';

/** As on the scorecard. */
const ON_TIME_WITHIN = 15 * MINUTE;
const TIME_TO_ASSIGN = 2 * MINUTE;
/** ETAs waver by this much. */
const ETA_SLACK = 5 * MINUTE;
/** On a trip even a slow tracker sends its next fix by then. */
const CONFIRMED_WITHIN = MINUTE;
/** This near, the vehicle is there, whether or not its driver has marked Arrived. */
const AT_PICKUP_KM = 0.2;

const isOpen = and(eq(alerts.kind, 'running_late'), isNull(alerts.clearedAt));

type Wait = Pick<BookingRecord, 'status' | 'vehicleId' | 'scheduledAt' | 'stops'>;

/** Names who is awaited at the first pickup, and for when. Null once nobody is. */
function waitOf({ status, vehicleId, scheduledAt, stops }: Wait): string | null {
  if (status === 'pending') return scheduledAt;
  const isOnItsWay = status === 'dispatched' && stops.every(({ arrivedAt, leftAt }) => !arrivedAt && !leftAt);
  return isOnItsWay ? `${vehicleId} ${scheduledAt}` : null;
}

async function clear(db: Db, bookingId: string, now: number): Promise<void> {
  await db
    .update(alerts)
    .set({ clearedAt: toIso(now) })
    .where(and(isOpen, eq(alerts.bookingId, bookingId)));
}

/** The booking's lock makes it one alert, however many servers look. */
function raise({ db, clock }: Context, bookingId: string, seen: Wait): Promise<void> {
  return transact(db, async (tx) => {
    const [booking] = await tx.select().from(bookings).where(eq(bookings.id, bookingId)).for('no key update');
    if (!booking || waitOf(booking) !== waitOf(seen)) return;
    if ((await tx.$count(alerts, and(isOpen, eq(alerts.bookingId, bookingId)))) > 0) return;
    const { orgId, vehicleId, driverId } = booking;
    await raiseAlerts(
      tx,
      orgId,
      [{ kind: 'running_late', vehicleId, bookingId, driverId }],
      toIso(clock.now()),
    );
  });
}

/** A backlog that has yet to reach the dispatch, or one far fix after a gap, does not say where the vehicle is. */
function isPlaceInDoubt({ unit: { trip }, tracker: { fix, memory } }: Tracked, now: number): boolean {
  const approach = memory.approach?.assignmentId === trip?.assignmentId ? memory.approach : undefined;
  if (approach?.doubted) return true;
  return Boolean(memory.leapt ?? approach?.formerStart) && now - (fix?.at ?? 0) <= CONFIRMED_WITHIN;
}

/** The earliest that it can be at the pickup: out of sight, it may have been driving since its last fix. */
function earliestArrival({ tracked, next }: TimedTrip, now: number): number {
  if (isPlaceInDoubt(tracked, now)) return now;
  const setOffAt = Math.max(placedAt(tracked.tracker), tracked.unit.trip?.startedAt ?? 0);
  return Math.max(now, setOffAt + (next?.minutes ?? 0) * MINUTE);
}

/** When the desk expected it as it sent it. A call for now from far away is not late for being far. */
async function expectedArrival(
  { db, maps }: Context,
  { booking, tracked: { unit }, nextStop }: TimedTrip,
): Promise<number> {
  if (!unit.trip || !nextStop) return 0;
  const [line] = await db
    .select({ polyline: tripLines.polyline })
    .from(tripLines)
    .where(
      and(
        eq(tripLines.bookingId, booking.id),
        eq(tripLines.assignmentId, unit.trip.assignmentId),
        isNotNull(tripLines.polyline),
      ),
    )
    .orderBy(tripLines.createdAt)
    .limit(1);
  const [start] = decodePolyline(line?.polyline ?? '');
  if (!start) return 0;
  const { citySpeedKmh } = await readOrganisation(db, unit.vehicle.orgId);
  return unit.trip.startedAt + (await timeDrive(maps, start, nextStop, citySpeedKmh)).minutes * MINUTE;
}

async function checkPickup(context: Context, trip: TimedTrip, isAlerted: boolean): Promise<void> {
  const {
    booking,
    next,
    tracked: { unit },
  } = trip;
  const wait = { ...booking, vehicleId: unit.vehicle.id };
  if (!waitOf(wait) || unit.trip?.approach === 'routing') return;
  const now = context.clock.now();
  const arrival = earliestArrival(trip, now);
  const lateBy = arrival - toMillis(booking.scheduledAt) - ON_TIME_WITHIN;
  const isThere = next !== null && next.km <= AT_PICKUP_KM;
  if (isAlerted) {
    if (isThere) await clear(context.db, booking.id, now);
  } else if (lateBy > 0 && !isThere) {
    const hasTimeToKeep = booking.planned || toMillis(booking.scheduledAt) > (unit.trip?.startedAt ?? now);
    if (hasTimeToKeep || arrival > (await expectedArrival(context, trip)) + ETA_SLACK)
      await raise(context, booking.id, wait);
  }
}

/** Running late: a pickup that its vehicle can no longer reach in time, or an emergency with none for two minutes. */
export async function checkLateness(context: Context): Promise<void> {
  const { db, clock } = context;
  const { id, orgId, status, vehicleId, scheduledAt, stops } = bookings;
  const open = await db.select({ bookingId: alerts.bookingId }).from(alerts).where(isOpen);
  const alerted = new Set(open.map(({ bookingId }) => bookingId));

  const hasWaited = sql`greatest(scheduled_at, created_at,
    (select max(ended_at) from assignments where booking_id = bookings.id)) <= ${toIso(clock.now() - TIME_TO_ASSIGN)}`;
  const unassigned = await db
    .select({ id, status, vehicleId, scheduledAt, stops })
    .from(bookings)
    .where(and(urgent, eq(status, 'pending'), wanted, hasWaited));
  for (const booking of unassigned) if (!alerted.has(booking.id)) await raise(context, booking.id, booking);

  const isDispatched = eq(status, 'dispatched');
  for (const owner of await db.selectDistinct({ orgId }).from(bookings).where(isDispatched)) {
    for (const trip of await timeActiveTrips(context, owner.orgId, isDispatched))
      await checkPickup(context, trip, alerted.has(trip.booking.id));
  }
}

/** The alert ends with the wait that it was about. */
export async function followLateness({ context, tx, before, after }: BookingChange): Promise<void> {
  if (!before || !waitOf(before) || (before.status === 'pending' && before.priority !== 'emergency')) return;
  if (waitOf(before) !== waitOf(after) || before.priority !== after.priority)
    await clear(tx, after.id, context.clock.now());
}
