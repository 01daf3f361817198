import { setTimeout as sleep } from 'node:timers/promises';
import type { Stop } from '@ambufleet/core/api/bookingRecord';
import { OLD_FIX_AFTER, type Arrival, type Eta } from '@ambufleet/core/api/eta';
import { ACTIVE_STATUSES } from '@ambufleet/core/bookingStatus';
import { roundKm, type Point } from '@ambufleet/core/geo';
import { boardedAt, openHandover } from '@ambufleet/core/handover';
import { nextStopOf } from '@ambufleet/core/nextStop';
import { dropOf } from '@ambufleet/core/stops';
import { MINUTE, SECOND, toIso, toMillis } from '@ambufleet/core/time';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { bookings } from '../../../db/schema/bookings';
import type { BookingRecord, Context } from '../../../http/host';
import { estimateRoute } from '../../../maps/routing/estimate';
import { timeDrives } from '../../../maps/routing/roadTimes';
import type { Maps, Waypoint } from '../../../maps/types';
import { readOrganisation } from '../../organisation/organisation';
import type { TimedPoint } from '../fix';
import { assumedPlace, standingOf } from '../fleet/assumed';
import { currentFleet } from '../fleet/fleet';
import type { Tracked, Tracker } from '../fleet/types';
import { expectedEnd, type Pace } from './tripLength';

type Trip = Pick<BookingRecord, 'status' | 'stops' | 'handover'>;
type Drive = Omit<Eta, 'oldFixAt'>;
type Visit = Point & { kind: Stop['kind']; arrivedAt: string | null };

export interface TripTimes {
  /** Where it is heading or waiting, after any open handover. */
  nextStop: Stop | null;
  /** To the open handover, or else to `nextStop`. Zero once it has arrived there. */
  next: Eta | null;
  arrival: Arrival;
  /** The places that it has still to drive to, up to that arrival. */
  way: Point[];
  /** When and where the crew should be free. It needs no fix, but is null while the drop or a handover has no place. */
  free: TimedPoint | null;
}

/** If routing hangs, an estimate is better than a page that never answers. */
const WAIT_FOR_ROAD = 10 * SECOND;
const NO_DRIVE: Drive = { km: 0, minutes: 0, source: 'road' };

/** Many screens ask about the same fix, and the legs between stops never change. */
const recentDrives = new WeakMap<Maps, LRUCache<string, Promise<Drive>>>();

/** By road, or an estimate where the map has none. */
export function timeDrive(maps: Maps, from: Waypoint, to: Waypoint, citySpeedKmh: number): Promise<Drive> {
  let drives = recentDrives.get(maps);
  if (!drives) recentDrives.set(maps, (drives = new LRUCache({ max: 10_000, ttl: MINUTE })));
  const key = [
    maps.current()?.importedAt,
    citySpeedKmh,
    from.lat,
    from.lon,
    from.isMoving,
    from.carriageway,
    to.lat,
    to.lon,
    to.carriageway,
  ].join();
  let drive = drives.get(key);
  if (!drive) {
    const noAnswer = sleep(WAIT_FOR_ROAD, [null], { ref: false });
    drive = Promise.race([timeDrives(maps, [from], [to], citySpeedKmh), noAnswer]).then(([road]) =>
      road
        ? { ...road, source: 'road' }
        : { ...estimateRoute([from, to], citySpeedKmh, '').legs[0]!, source: 'estimate' },
    );
    drives.set(key, drive);
  }
  return drive;
}

/** The vehicle's last fix, unless it is known to have moved on since. */
export function usableFix(tracked: Tracked, now: number): Tracker['fix'] {
  return assumedPlace(tracked, now) ? null : tracked.tracker.fix;
}

/** The one ETA of an active trip. It may wait on routing, so never call it inside a transaction. */
export async function timeTrip(
  { maps, clock }: Pick<Context, 'maps' | 'clock'>,
  tracked: Tracked,
  trip: Trip,
  { citySpeedKmh, pickupMinutes, dropMinutes }: Pace,
): Promise<TripTimes> {
  const now = clock.now();
  const { stops } = trip;
  const hasBoarded = trip.status === 'picked_up' || boardedAt(trip) !== null;
  const nextStop = nextStopOf({ stops, status: hasBoarded ? 'picked_up' : trip.status });
  const awaited = hasBoarded ? dropOf(stops) : stops.find(({ boards }) => boards);
  const arrival: Arrival = {
    to: hasBoarded ? 'drop' : 'pickup',
    arrivedAt: awaited?.arrivedAt ?? null,
    eta: null,
  };
  const times: TripTimes = { nextStop, next: null, arrival, way: [], free: null };

  const visits: Visit[] = nextStop ? stops.slice(stops.indexOf(nextStop)) : [];
  const handover = openHandover(trip);
  if (handover && !handover.place) return times;
  if (handover?.place) visits.unshift({ ...handover.place, kind: 'pickup', arrivedAt: null });

  const drives = await Promise.all(
    visits.map(async (visit, index) => {
      const from = visits[index - 1] ?? standingOf(tracked, now)?.at;
      return from && !visit.arrivedAt ? timeDrive(maps, from, visit, citySpeedKmh) : NO_DRIVE;
    }),
  );

  // A crew that has marked Arrived is there, whatever its tracker last said.
  const isAtStop = !!visits[0]?.arrivedAt;
  const fix = usableFix(tracked, now);
  const oldFixAt = fix && !isAtStop && now - fix.at > OLD_FIX_AFTER ? toIso(fix.at) : null;
  let sum = NO_DRIVE;
  for (const [index, visit] of visits.entries()) {
    const { km, minutes, source } = drives[index]!;
    sum = {
      km: roundKm(sum.km + km),
      minutes: sum.minutes + minutes,
      source: source === 'road' ? sum.source : source,
    };
    const eta = fix || isAtStop ? { ...sum, oldFixAt } : null;
    if (index === 0) times.next = eta;
    if (visit === awaited) {
      arrival.eta = eta;
      times.way = visits.slice(0, index + 1);
    }
    const stayed = visit.arrivedAt ? Math.floor((now - toMillis(visit.arrivedAt)) / MINUTE) : 0;
    sum.minutes += Math.max(0, (visit.kind === 'drop' ? dropMinutes : pickupMinutes) - stayed);
    if (visit.kind === 'drop')
      times.free = { lat: visit.lat, lon: visit.lon, at: now + sum.minutes * MINUTE };
  }
  return times;
}

export interface TimedTrip extends TripTimes {
  booking: Trip & Pick<BookingRecord, 'id' | 'scheduledAt' | 'planned'>;
  tracked: Tracked;
}

/** `timeTrip` for each of an organisation's active trips, or for those that `filter` picks from `bookings`. */
export async function timeActiveTrips(context: Context, orgId: string, filter?: SQL): Promise<TimedTrip[]> {
  const { db, clock } = context;
  const { id, vehicleId, status, stops, handover, scheduledAt, pickedUpAt, planned } = bookings;
  const { legs, source, routeKm, onRoads } = bookings;
  const route = { legs, source, routeKm, onRoads };
  const active = await db
    .select({ id, vehicleId, status, stops, handover, scheduledAt, pickedUpAt, planned, ...route })
    .from(bookings)
    .where(and(eq(bookings.orgId, orgId), inArray(status, ACTIVE_STATUSES), filter));
  if (active.length === 0) return [];
  const pace = await readOrganisation(db, orgId);
  const { vehicles } = await currentFleet(context, orgId);
  const crewed = active.flatMap((booking) => {
    const tracked = booking.vehicleId && vehicles.get(booking.vehicleId);
    return tracked ? { booking, tracked } : [];
  });
  return Promise.all(
    crewed.map(async ({ booking, tracked }) => {
      const times = await timeTrip(context, tracked, booking, pace);
      const free = times.free && {
        ...times.free,
        at: expectedEnd(booking, times.free.at, pace, clock.now()),
      };
      return { booking, tracked, ...times, free };
    }),
  );
}
