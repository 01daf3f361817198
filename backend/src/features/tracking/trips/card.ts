import type { CurrentTrip, VehicleCard } from '@ambufleet/core/api/fleet';
import { openHandover, unansweredSince } from '@ambufleet/core/handover';
import { nextPlaceOf } from '@ambufleet/core/nextStop';
import { encodePolyline } from '@ambufleet/core/polyline';
import { toIso } from '@ambufleet/core/time';
import type { Actor, Context } from '../../../http/host';
import { readBookingRecord } from '../../bookings/lockedBooking';
import { readOrganisation } from '../../organisation/organisation';
import { standingOf } from '../fleet/assumed';
import { toFleetVehicle } from '../fleet/listing';
import type { ActiveTrip, Tracked } from '../fleet/types';
import { geofenceState } from '../rules/geofence';
import { phoneApartKm, phoneOf, waypointOf } from '../rules/source';
import { findRoad } from './approaches';
import { timeTrip } from './eta';
import { readTripFixes, readTripLines } from './track';

async function describeTrip(
  context: Context,
  actor: Actor,
  tracked: Tracked,
  trip: ActiveTrip,
): Promise<CurrentTrip> {
  const { db } = context;
  const { unit, tracker } = tracked;
  const booking = await readBookingRecord(db, actor, trip.bookingId);
  const { id: bookingId, number, status, dispatchedAt, acceptedAt, stops, routePolyline } = booking;
  const pace = await readOrganisation(db, actor.orgId);
  const { nextStop, next, arrival } = await timeTrip(context, tracked, booking, pace);
  const lines = await readTripLines(db, bookingId);
  const fixes = await readTripFixes(db, bookingId);
  const hasStrayed = unit.openAlerts.some(({ kind }) => kind === 'route_deviation');
  const place = nextPlaceOf(booking);
  const detour = hasStrayed && tracker.fix && place && [waypointOf(tracker.fix), place];
  const detourPolyline = (detour && (await findRoad(context, detour, toIso(context.clock.now())))) || null;
  return {
    ...{
      bookingId,
      number,
      status,
      dispatchedAt,
      acceptedAt,
      stops,
      nextStop,
      routePolyline,
      detourPolyline,
    },
    unansweredSince: unansweredSince(booking),
    handover: openHandover(booking),
    eta: next,
    arrival,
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
