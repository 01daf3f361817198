import type { Organisation } from '@ambufleet/core/api/organisation';
import type { PlanVehicle } from '@ambufleet/core/api/plan';
import type { VehicleType } from '@ambufleet/core/api/vehicles';
import { DUE_AHEAD, isActive } from '@ambufleet/core/bookingStatus';
import type { Point } from '@ambufleet/core/geo';
import { DAY, fromIst, HOUR, MINUTE, toIso, toMillis } from '@ambufleet/core/time';
import { and, eq, gt, lt, not } from 'drizzle-orm';
import { shifts } from '../../db/schema/shifts';
import type { Context } from '../../http/host';
import { readOrganisation } from '../organisation/organisation';
import { selectShifts } from '../shifts/shifts';
import { standingOf, timeToStand } from '../tracking/fleet/assumed';
import { currentFleet } from '../tracking/fleet/fleet';
import type { Tracked } from '../tracking/fleet/types';
import { timeTrip } from '../tracking/trips/eta';
import { expectedEnd, tripMinutes } from '../tracking/trips/tripLength';
import { FORGOTTEN_AFTER, readBookings, type Booked } from './bookings';
import { Roads } from './roads';
import { overlap, walk, type Lane, type Release, type Run, type Span } from './rules';

/** A run that should have left this recently is due, and not yet a problem. */
const GRACE = 5 * MINUTE;
/** The furthest that a vehicle is expected to drive empty. */
export const LONGEST_APPROACH = 4 * HOUR;

/** The types that do most planned work come first. */
const TYPE_ORDER: Record<VehicleType, number> = { PTS: 0, BLS: 1, ALS: 2, mortuary: 3 };

/** All that the rules need to know of one day, as it stands now. */
export interface Day extends Span {
  date: string;
  now: number;
  organisation: Organisation;
  roads: Roads;
  bookings: Map<string, Booked>;
  vehicles: Map<string, PlanVehicle & { free: boolean; switchedOff?: { driverName: string; end: string } }>;
  /** When each trip that is under way should be over. */
  tripEnds: Map<string, number>;
  lanes: Lane[];
  tray: Run[];
}

export function runOf({ roads, organisation, now }: Day, booking: Booked): Run {
  const { id, vehicleType: type, needs, stops } = booking;
  const start = toMillis(booking.scheduledAt);
  const end = start + tripMinutes(booking, organisation) * MINUTE;
  const [from, to] = [roads.spotOf(stops[0]!), roads.spotOf(stops.at(-1)!)];
  return { id, type, needs, start, end, from, to, forgotten: start < now - FORGOTTEN_AFTER };
}

/** A driver who has switched off cannot take what is due, but is expected back for the rest. */
function spellsOf(roster: { start: string; end: string; switchedOff: boolean }[], now: number): Span[] {
  const spells: Span[] = [];
  for (const shift of roster) {
    const start = Math.max(toMillis(shift.start), shift.switchedOff ? now + DUE_AHEAD : 0);
    const end = toMillis(shift.end);
    const last = spells.at(-1);
    if (last?.end === start) last.end = end;
    else if (start < end) spells.push({ start, end });
  }
  return spells;
}

/** To about 100 m, so that a parked tracker's drift asks for no new road times. */
function roughly({ lat, lon }: Point): Point {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
}

/** When and where a vehicle can start on the day's pencilled runs. `earlier` has those of the day before. */
async function releaseOf(
  context: Context,
  day: Day,
  tracked: Tracked,
  earlier: Omit<Lane, 'free'>,
): Promise<Release> {
  const { now, roads, organisation } = day;
  const { bookingId, homeStand } = tracked.unit.vehicle;
  const standing = standingOf(tracked, now);
  const place = standing && (standing.assumed ? standing.at : roughly(standing.at));
  let free: Release = { at: now - GRACE, spot: place && roads.spotOf(place), runId: null };

  const trip = day.bookings.get(bookingId ?? '');
  if (trip && isActive(trip.status)) {
    const run = runOf(day, trip);
    const timed = await timeTrip(context, tracked, trip, organisation);
    const at = expectedEnd(trip, timed.free?.at ?? now + run.end - run.start, organisation, now);
    // A vehicle that is sent early waits for the booked time.
    free = { at: trip.pickedUpAt ? at : Math.max(at, run.end), spot: run.to, runId: run.id };
    day.tripEnds.set(trip.id, free.at);
  }
  const { spells, runs } = earlier;
  const last = runs.at(-1);
  // Only the evening's runs could be late enough to matter, so only their roads are measured.
  const evening = { ...earlier, free, runs: runs.filter(({ end }) => end > day.start - FORGOTTEN_AFTER) };
  if (evening.runs.length > 0) free = await roads.reckon((drive) => walk(evening, drive).at(-1)!.after);
  else if (last && last.end > free.at) free = { at: last.end, spot: last.to, runId: last.id };

  if (!homeStand || now >= day.start) return free;
  const startsWork = Math.max(day.start, spells.find(({ end }) => end > day.start)?.start ?? day.start);
  const getsHome =
    free.spot === null || startsWork - free.at > timeToStand(roads.pointOf(free.spot), homeStand);
  return getsHome ? { ...free, spot: roads.spotOf(homeStand), runId: null } : free;
}

/** With `vehicleIds`, only those vehicles and what is still ahead of them. */
export async function readDay(
  context: Context,
  orgId: string,
  date: string,
  vehicleIds?: string[],
): Promise<Day> {
  const { db, maps, clock } = context;
  const now = clock.now();
  const span = { start: fromIst(date), end: fromIst(date) + DAY };
  const organisation = await readOrganisation(db, orgId);
  const fleet = await currentFleet(context, orgId);
  const booked = await readBookings(db, orgId, span, now, vehicleIds);
  const roster = await selectShifts(db)
    .where(
      and(
        eq(shifts.orgId, orgId),
        not(shifts.suspended),
        gt(shifts.end, toIso(span.start - LONGEST_APPROACH)),
        lt(shifts.start, toIso(span.end + DAY)),
      ),
    )
    .orderBy(shifts.start);
  const day: Day = {
    ...span,
    date,
    now,
    organisation,
    roads: new Roads(maps, organisation.citySpeedKmh),
    bookings: new Map(booked.map((booking) => [booking.id, booking])),
    vehicles: new Map(),
    tripEnds: new Map(),
    lanes: [],
    tray: [],
  };

  const waiting = booked.filter(({ status, whenReady }) => status === 'pending' && !whenReady);
  const runs = waiting.map((booking) => ({
    laneId: booking.plannedVehicleId ?? '',
    run: runOf(day, booking),
  }));
  const own = runs.filter(({ run }) => run.start >= day.start && run.start < day.end);
  day.tray = own.filter(({ laneId }) => !fleet.vehicles.has(laneId)).map(({ run }) => run);
  // The next day's runs matter only if one of this day's could delay them.
  const reach = own.reduce((latest, { run }) => Math.max(latest, run.end), now) + LONGEST_APPROACH;

  const listed = [...fleet.vehicles.values()]
    .filter(({ unit }) => vehicleIds?.includes(unit.vehicle.id) ?? true)
    .sort(
      ({ unit: { vehicle: a } }, { unit: { vehicle: b } }) =>
        TYPE_ORDER[a.type] - TYPE_ORDER[b.type] || (a.regNumber < b.regNumber ? -1 : 1),
    );
  day.lanes = await Promise.all(
    listed.map(async (tracked) => {
      const { id, regNumber, type, carries, maintenance, free } = tracked.unit.vehicle;
      const itsShifts = roster.filter(({ vehicleId }) => vehicleId === id);
      const shown = itsShifts.filter(({ start, end }) =>
        overlap(day, { start: toMillis(start), end: toMillis(end) }),
      );
      const its = runs.filter(({ laneId }) => laneId === id).map(({ run }) => run);
      const earlier = its.filter(({ start }) => start < day.start);
      const overnight = earlier
        .filter(({ end }) => end > day.start)
        .map((run) => ({ number: day.bookings.get(run.id)!.number, end: toIso(run.end) }));
      const switchedOff = itsShifts.find((shift) => shift.switchedOff && toMillis(shift.end) > now);
      day.vehicles.set(id, { id, regNumber, type, maintenance, free, shifts: shown, overnight, switchedOff });
      const lane = { id, type, carries, maintenance, spells: spellsOf(itsShifts, now) };
      return {
        ...lane,
        free: await releaseOf(context, day, tracked, { ...lane, runs: earlier }),
        runs: its.filter(({ start }) => start >= day.start && start < reach),
      };
    }),
  );
  return day;
}
