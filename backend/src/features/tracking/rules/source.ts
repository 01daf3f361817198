import { STALE_AFTER } from '@ambufleet/core/api/fleet';
import { distanceKm, roundKm } from '@ambufleet/core/geo';
import { HOUR, MINUTE } from '@ambufleet/core/time';
import type { Waypoint } from '../../../maps/types';
import type { Fix, TimedPoint } from '../fix';
import type { PhoneMemory, Tracked, Tracker } from '../fleet/types';

/** On a trip a tracker reports every few seconds, so a minute without it leaves the marker well behind. */
const TRACKER_LEADS_ON_TRIP = MINUTE;
/** A parked one may sleep for minutes. This leaves the phone a minute to step in before the marker goes stale. */
const TRACKER_LEADS = STALE_AFTER - MINUTE;
const APART_KM = 0.5;
/** The two are not read at the same moment, and the vehicle may have moved this fast in between. */
const DRIVING_KMH = 100;
/** A tracker that has been silent for this long no longer says where the phone should be. */
const APART_COUNTS_FOR = HOUR;
/** Faster than walking. */
export const MOVING_KMH = 10;

/** Where routing starts from. One that is parked at a flyover is under it, and one that is moving may be on it. */
export function waypointOf({ lat, lon, speedKmh }: Pick<Fix, 'lat' | 'lon' | 'speedKmh'>): Waypoint {
  return (speedKmh ?? 0) >= MOVING_KMH ? { lat, lon, isMoving: true } : { lat, lon };
}

/** When the vehicle's own tracker last gave a position. */
export function trackerFixAt({ fix, memory }: Readonly<Tracker>): number | null {
  return (memory.byPhone ? memory.trackerAt : fix?.at) ?? null;
}

/** What is known of the phone of the vehicle's present driver. */
export function phoneOf({ unit, tracker }: Tracked): PhoneMemory | null {
  const { phone } = tracker.memory;
  return phone?.driverId === unit.vehicle.driverId ? phone : null;
}

/** Whether a tracker's fix from `fixAt` outranks the phone at `moment`. A phone that is apart must wait longer. */
export function trackerLeads({ unit, tracker }: Tracked, fixAt: number, moment: number): boolean {
  const isTogether = tracker.memory.phone?.apartKm === undefined;
  return moment - fixAt <= (unit.trip && isTogether ? TRACKER_LEADS_ON_TRIP : TRACKER_LEADS);
}

/** A driver's other phone, lying somewhere else, must not pull the marker from the one that is reporting. */
export function isSparePhone(tracked: Tracked, device: string, fix: Fix): boolean {
  const { fix: marker } = tracked.tracker;
  const { device: reporting = device, fixAt = 0 } = phoneOf(tracked) ?? {};
  if (!marker || reporting === device || fix.at - fixAt > TRACKER_LEADS) return false;
  return (fix.speedKmh ?? 0) < MOVING_KMH && distanceKm(marker, fix) > APART_KM;
}

/** Once apart, they stay so until they meet, however old the tracker's fix grows. */
export function measureApart(tracker: TimedPoint, phone: TimedPoint, before?: number): number | undefined {
  const km = distanceKm(tracker, phone);
  const driven = before === undefined ? (DRIVING_KMH * Math.abs(phone.at - tracker.at)) / HOUR : 0;
  return km > APART_KM + driven ? roundKm(km) : undefined;
}

/** How far the driver's phone is from the tracker, if that is far and still true. */
export function phoneApartKm(tracked: Tracked, now: number): number | null {
  const { apartKm = null, fixAt = 0 } = phoneOf(tracked) ?? {};
  const isRecent =
    now - fixAt <= STALE_AFTER && now - (trackerFixAt(tracked.tracker) ?? 0) <= APART_COUNTS_FOR;
  return isRecent ? apartKm : null;
}

/** Backlogs are stored unjudged, so stored fixes, oldest first, may hold both sources for the same minutes. */
export function preferTracker<F extends Fix & { vehicleId?: string }>(fixes: F[]): F[] {
  const lastOfTracker = new Map<string | undefined, number>();
  return fixes.filter(({ vehicleId, at, byPhone }) => {
    if (!byPhone) lastOfTracker.set(vehicleId, at);
    return !byPhone || at - (lastOfTracker.get(vehicleId) ?? -Infinity) > TRACKER_LEADS_ON_TRIP;
  });
}
