import type { CurrentTrip, VehicleCard } from '@ambufleet/core/api/fleet';
import type { Point } from '@ambufleet/core/geo';
import { openHandover, unansweredSince } from '@ambufleet/core/handover';
import { nextPlaceOf, nextStopOf } from '@ambufleet/core/nextStop';
import { encodePolyline } from '@ambufleet/core/polyline';
import { toIso } from '@ambufleet/core/time';
import type { Actor, Context } from '../../../http/host';
import { estimateRoute } from '../../../maps/routing/estimate';
import { timeDrives } from '../../../maps/routing/roadTimes';
import { readBookingRecord } from '../../bookings/lockedBooking';
import { readOrganisation } from '../../organisation/organisation';
import { assumedPlace, standingOf } from '../fleet/assumed';
import { toFleetVehicle } from '../fleet/listing';
import type { ActiveTrip, Tracked } from '../fleet/types';
import { geofenceState } from '../rules/geofence';
import { phoneApartKm, phoneOf } from '../rules/source';
import { readTripFixes, readTripLines } from './track';

async function etaOf(
  { db, maps }: Context,
  orgId: string,
  from: Point,
  to: Point,
): Promise<CurrentTrip['eta']> {
  const { citySpeedKmh } = await readOrganisation(db, orgId);
  const [road] = await timeDrives(maps, [from], [to], citySpeedKmh);
  if (road) return { ...road, source: 'road' };
  const [estimate] = estimateRoute([from, to], citySpeedKmh, '').legs;
  return estimate ? { ...estimate, source: 'estimate' } : null;
}

async function describeTrip(
  context: Context,
  actor: Actor,
  { unit, tracker }: Tracked,
  trip: ActiveTrip,
): Promise<CurrentTrip> {
  const { db } = context;
  const booking = await readBookingRecord(db, actor, trip.bookingId);
  const { id: bookingId, number, status, dispatchedAt, acceptedAt, stops, routePolyline } = booking;
  const nextStop = nextStopOf(booking);
  const nextPlace = nextPlaceOf(booking);
  // Under way, a vehicle is no longer where it was assumed to be.
  const from = assumedPlace({ unit, tracker }, context.clock.now()) ? null : tracker.fix;
  const lines = await readTripLines(db, bookingId);
  const fixes = await readTripFixes(db, bookingId);
  return {
    ...{ bookingId, number, status, dispatchedAt, acceptedAt, stops, nextStop, routePolyline },
    unansweredSince: unansweredSince(booking),
    handover: openHandover(booking),
    eta: from && nextPlace && (await etaOf(context, actor.orgId, from, nextPlace)),
    approachPolyline:
      lines.findLast((line) => line.assignmentId === trip.assignmentId && line.polyline)?.polyline ?? null,
    trailPolyline: encodePolyline(fixes.filter(({ vehicleId }) => vehicleId === unit.vehicle.id)),
    geofence: geofenceState(trip, tracker.memory),
  };
}

export async function readCard(context: Context, actor: Actor, tracked: Tracked): Promise<VehicleCard> {
  const { trip, driverPhone, shiftEnd } = tracked.unit;
  const now = context.clock.now();
  const standing = standingOf(tracked, now);
  const [locality, currentTrip] = await Promise.all([
    standing && context.places.locality(standing.at),
    trip && describeTrip(context, actor, tracked, trip),
  ]);
  const vehicle = toFleetVehicle(tracked, now);
  const heardAt = phoneOf(tracked)?.heardAt;
  const phone = { phoneHeardAt: heardAt ? toIso(heardAt) : null, phoneApartKm: phoneApartKm(tracked, now) };
  return { vehicle, locality: locality?.name ?? null, driverPhone, ...phone, shiftEnd, trip: currentTrip };
}
