import type { FamilyView } from '@ambufleet/core/api/familyLink';
import { isActive, isBeforePickup } from '@ambufleet/core/bookingStatus';
import type { Point } from '@ambufleet/core/geo';
import { boardedAt, openHandover } from '@ambufleet/core/handover';
import { dropOf } from '@ambufleet/core/stops';
import { toIso, toMillis } from '@ambufleet/core/time';
import type { Context } from '../../http/host';
import { waypointOf } from '../tracking/rules/source';
import { timeTrip, usableFix } from '../tracking/trips/eta';
import type { OpenLink } from './openLinks';

const TITLE_OR_INITIAL = /^(\p{L}|mrs?|ms|dr|sh|shri|sri|smt|md|mohd|श्री|मो)?$/iu;

export function firstNameOf(name: string): string {
  return name.split(/[\s.,]+/).find((word) => !TITLE_OR_INITIAL.test(word)) ?? name;
}

function pointOf(place: Point | null | undefined): Point | null {
  return place ? { lat: place.lat, lon: place.lon } : null;
}

export function takesLocation({ booking }: OpenLink): boolean {
  return !booking || (isBeforePickup(booking.status) && boardedAt(booking) === null);
}

/** The only positions that a link gives away. */
export function placesOf(link: OpenLink, now: number): Record<'vehicle' | 'pickup' | 'drop', Point | null> {
  const { booking, tracked } = link;
  const fix = tracked && usableFix(tracked, now);
  // An earlier fix could be another patient's door.
  const isSinceLastTrip = fix && fix.at >= (tracked.unit.lastTripEnd ?? 0);
  const isAwaited = takesLocation(link);
  return {
    vehicle: isSinceLastTrip ? pointOf(fix) : null,
    pickup: isAwaited ? pointOf(booking?.stops.find(({ boards }) => boards)) : null,
    drop: !isAwaited && booking && isActive(booking.status) ? pointOf(dropOf(booking.stops)) : null,
  };
}

function waitOf({ booking }: OpenLink, now: number): Pick<FamilyView, 'waitsFor' | 'scheduledAt'> {
  if (booking?.status === 'pending') {
    const { paused, whenReady, scheduledAt } = booking;
    if (paused || whenReady) return { waitsFor: paused ? 'resuming' : 'patient_ready', scheduledAt: null };
    if (toMillis(scheduledAt) > now) return { waitsFor: 'its_time', scheduledAt };
  }
  return { waitsFor: null, scheduledAt: null };
}

export async function viewOf(context: Context, link: OpenLink): Promise<FamilyView> {
  const { booking, tracked, operator, pace } = link;
  const now = context.clock.now();
  const { vehicle: position, pickup, drop } = placesOf(link, now);
  const view = {
    ...{ status: booking?.status ?? 'pending', number: booking?.number ?? null, operator, pickup, drop },
    ...waitOf(link, now),
    takesLocation: takesLocation(link),
    now: toIso(now),
    mapId: context.maps.current()?.id ?? null,
  };
  if (!booking || !tracked)
    return { ...view, vehicle: null, driver: null, etaMinutes: null, arrival: null, isRelief: false };

  const { arrival } = await timeTrip(context, tracked, booking, pace);
  const { vehicle, driverPhone } = tracked.unit;
  const isRelief = openHandover(booking) !== null;
  // The family guides the driver to the door. After that, relatives should not ring one who is driving their patient.
  const phone = view.takesLocation || isRelief || !operator.phone ? driverPhone : null;
  return {
    ...view,
    vehicle: { regNumber: vehicle.regNumber, lat: null, lon: null, ...position },
    driver: vehicle.driverName ? { firstName: firstNameOf(vehicle.driverName), phone } : null,
    etaMinutes: arrival.eta?.minutes ?? null,
    arrival,
    isRelief,
  };
}

/** From the vehicle to the stop that the family waits for, by way of any before it. */
export async function roadAhead(context: Context, link: OpenLink): Promise<string | null> {
  const { booking, tracked, pace } = link;
  const { vehicle } = placesOf(link, context.clock.now());
  if (!booking || !tracked?.tracker.fix || !vehicle) return null;
  const start = waypointOf(tracked.tracker.fix);
  const { way } = await timeTrip(context, tracked, booking, pace);
  if (way.length === 0) return null;
  const { source, routePolyline } = await context.maps.route([start, ...way], pace.citySpeedKmh);
  return source === 'road' ? routePolyline : null;
}
