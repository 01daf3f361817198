import { SILENT_AFTER_HOURS } from '@ambufleet/core/api/parking';
import type { VehicleType } from '@ambufleet/core/api/vehicles';
import { distanceKm, type Point } from '@ambufleet/core/geo';
import { HOUR, MINUTE, toIso, toMillis } from '@ambufleet/core/time';
import { and, between, desc, eq } from 'drizzle-orm';
import { bookings, pencilled } from '../../../db/schema/bookings';
import type { Context } from '../../../http/host';
import { DETOUR_FACTOR, drivingMinutes } from '../../../maps/routing/estimate';
import { standingOf } from '../../tracking/fleet/assumed';
import { currentFleet } from '../../tracking/fleet/fleet';
import type { Tracked } from '../../tracking/fleet/types';
import { timeActiveTrips } from '../../tracking/trips/eta';
import { vehicleAt, type Vehicle } from '../replay/simulator';
import { typesServedBy } from './fleetCover';

/** A run this overdue is no longer taken as about to begin; one this far off does not matter yet. */
const RUNS_COUNTED = { overdue: HOUR, ahead: 4 * HOUR };
/** A vehicle that leaves for a run or goes off duty this soon is not worth moving. */
const LEAVING_SOON_MINUTES = 30;

/** Its times are minutes from now. */
export interface LiveVehicle extends Vehicle {
  id: string;
  regNumber: string;
  type: VehicleType;
  isMovable: boolean;
}

export type Whereabouts = 'known' | 'assumed' | 'silent' | 'unknown';

function whereaboutsOf(tracked: Tracked, now: number): Whereabouts {
  const standing = standingOf(tracked, now);
  if (!standing) return 'unknown';
  const { fix } = tracked.tracker;
  // One that has never reported has not gone silent.
  if (!fix && standing.assumed === 'home_stand') return 'assumed';
  if (now - Math.max(fix?.at ?? 0, tracked.unit.lastDrop?.at ?? 0) > SILENT_AFTER_HOURS * HOUR)
    return 'silent';
  return standing.assumed ? 'assumed' : 'known';
}

async function readNextRuns({ db }: Context, orgId: string, now: number) {
  const { plannedVehicleId, scheduledAt, stops } = bookings;
  const soon = between(scheduledAt, toIso(now - RUNS_COUNTED.overdue), toIso(now + RUNS_COUNTED.ahead));
  const runs = await db
    .select({ plannedVehicleId, scheduledAt, stops })
    .from(bookings)
    .where(and(eq(bookings.orgId, orgId), pencilled, soon))
    .orderBy(desc(scheduledAt));
  return new Map(runs.map((run) => [run.plannedVehicleId, run]));
}

/** The vehicles that advice can count on, in order of plate, and what is known of each free one. */
export async function readLiveFleet(context: Context, orgId: string, now: number, citySpeedKmh: number) {
  const nextRuns = await readNextRuns(context, orgId, now);

  function describe({ unit }: Tracked, place: Point, freeAt: number): LiveVehicle[] {
    const { id, regNumber, type } = unit.vehicle;
    const minutesUntil = (time: string): number => (toMillis(time) - now) / MINUTE;
    const offDutyAt = unit.shiftEnd ? minutesUntil(unit.shiftEnd) : 0;
    if (freeAt > offDutyAt) return [];
    const run = nextRuns.get(id);
    const leavesAt = run?.stops[0]
      ? minutesUntil(run.scheduledAt) -
        drivingMinutes(distanceKm(place, run.stops[0]) * DETOUR_FACTOR, citySpeedKmh)
      : Infinity;
    const isMovable = Math.min(leavesAt, offDutyAt) > LEAVING_SOON_MINUTES;
    return [
      {
        ...vehicleAt(place, { serves: typesServedBy(type), freeAt, leavesAt }),
        id,
        regNumber,
        type,
        isMovable,
      },
    ];
  }

  const { vehicles } = await currentFleet(context, orgId);
  const free = [...vehicles.values()]
    .filter(({ unit }) => unit.vehicle.free)
    .map((tracked) => ({
      tracked,
      type: tracked.unit.vehicle.type,
      whereabouts: whereaboutsOf(tracked, now),
    }));
  const standing = free.flatMap(({ tracked, whereabouts }) =>
    whereabouts === 'known' || whereabouts === 'assumed'
      ? describe(tracked, standingOf(tracked, now)!.at, -Infinity)
      : [],
  );
  // A crew that is overdue to finish is still busy, for another minute at least.
  const busy = (await timeActiveTrips(context, orgId)).flatMap(({ tracked, free: end }) =>
    end ? describe(tracked, end, Math.max(1, (end.at - now) / MINUTE)) : [],
  );
  return {
    free,
    fleet: [...standing, ...busy].sort((one, other) => one.regNumber.localeCompare(other.regNumber)),
  };
}
