import { isDeepStrictEqual } from 'node:util';
import { isActive } from '@ambufleet/core/bookingStatus';
import type { Point } from '@ambufleet/core/geo';
import { nextPlaceOf, nextStopOf } from '@ambufleet/core/nextStop';
import { areRoutedAlike, awaitsDrop, stopPointOf } from '@ambufleet/core/stops';
import { toIso, toMillis } from '@ambufleet/core/time';
import { and, eq } from 'drizzle-orm';
import { bookings } from '../../../db/schema/bookings';
import { tripLines } from '../../../db/schema/tracking';
import { vehiclePositions } from '../../../db/schema/vehicles';
import type { Db } from '../../../db/types';
import type { BookingChange, BookingRecord } from '../../../http/host';
import type { Waypoint } from '../../../maps/types';
import { endAlerts } from '../../alerts/alerts';
import { holdsCrew } from '../../vehicles/activeTrips';
import type { Redraw } from '../fleet/draft';
import { waypointOf } from '../rules/source';

async function positionOf(tx: Db, vehicleId: string | null): Promise<Waypoint | null> {
  if (!vehicleId) return null;
  const [row] = await tx.select().from(vehiclePositions).where(eq(vehiclePositions.vehicleId, vehicleId));
  return row && row.lastLat !== null && row.lastLon !== null
    ? waypointOf({ lat: row.lastLat, lon: row.lastLon, speedKmh: row.lastSpeedKmh })
    : null;
}

function positionOfNext(trip: BookingRecord): Point | null {
  const stop = nextStopOf(trip);
  return stop && stopPointOf(stop);
}

/** From the vehicle to its next stop, by way of an open handover. Routing has to wait for the commit. */
async function planApproach(
  tx: Db,
  after: BookingRecord,
  start: Waypoint | null,
  now: string,
): Promise<void> {
  const [place, stop] = [nextPlaceOf(after), nextStopOf(after)];
  if (!start || !place) return;
  const waypoints = [start, ...[...new Set([place, stop ?? place])].map(stopPointOf)];
  const { orgId, id: bookingId, assignmentId } = after;
  await tx.insert(tripLines).values({ orgId, bookingId, assignmentId, waypoints, createdAt: now });
}

/** A backlog can begin before stops that the crew has since made. */
function asOf(trip: BookingRecord, moment: number): BookingRecord {
  const byThen = (time: string | null) => (time && toMillis(time) <= moment ? time : null);
  return {
    ...trip,
    status: byThen(trip.pickedUpAt) ? trip.status : 'dispatched',
    stops: trip.stops.map((stop) => ({
      ...stop,
      arrivedAt: byThen(stop.arrivedAt),
      leftAt: byThen(stop.leftAt),
    })),
    handover: trip.handover && { ...trip.handover, doneAt: byThen(trip.handover.doneAt) },
  };
}

export async function redrawApproaches(tx: Db, redraws: Map<string, Redraw>, now: string): Promise<void> {
  for (const [vehicleId, { assignmentId, from, replaces }] of redraws) {
    const [trip] = await tx
      .select()
      .from(bookings)
      .where(and(eq(bookings.vehicleId, vehicleId), holdsCrew(), eq(bookings.assignmentId, assignmentId)));
    if (!trip) continue;
    const itsLines = and(eq(tripLines.bookingId, trip.id), eq(tripLines.assignmentId, assignmentId));
    if (replaces) await tx.delete(tripLines).where(itsLines);
    await planApproach(tx, asOf(trip, from.at), waypointOf(from), now);
  }
}

/** Keeps a trip's lines and alerts in step with its booking. */
export async function followBooking({ context, tx, before, after }: BookingChange): Promise<void> {
  if (!before) return;
  const now = toIso(context.clock.now());

  const isReassigned = before.assignmentId !== after.assignmentId || before.vehicleId !== after.vehicleId;
  const { vehicleId } = before;
  if (vehicleId && isActive(before.status) && (isReassigned || !isActive(after.status))) {
    await endAlerts(
      tx,
      [
        { vehicleId, kind: 'route_deviation' },
        { vehicleId, kind: 'ac_off' },
      ],
      now,
    );
  }
  if (!isActive(after.status)) return;

  // An emergency has no route until it has a drop, but its pickup can move.
  const isRerouted =
    before.routePolyline !== after.routePolyline || !areRoutedAlike(before.stops, after.stops);
  if (isRerouted && before.onRoads) {
    const { orgId, id: bookingId, routePolyline: polyline } = before;
    await tx.insert(tripLines).values({ orgId, bookingId, polyline, createdAt: now });
  }
  const isHandoverMoved = !isDeepStrictEqual(before.handover?.place, after.handover?.place);
  const isStopMoved = isRerouted && !isDeepStrictEqual(positionOfNext(before), positionOfNext(after));
  // The roads of another vehicle, or to the wrong place, no longer guide the assignment.
  if (after.assignmentId === before.assignmentId && (isReassigned || isHandoverMoved || isStopMoved)) {
    await tx.update(tripLines).set({ assignmentId: null }).where(eq(tripLines.bookingId, after.id));
  }
  const hasWayToDraw = after.onRoads || awaitsDrop(after.stops);
  if (hasWayToDraw && (isReassigned || isRerouted || isHandoverMoved))
    await planApproach(tx, after, await positionOf(tx, after.vehicleId), now);
}
