import { sql } from 'drizzle-orm';
import { queryRows, type Db } from '../../../db/types';
import { CLOCK_TOLERANCE, type Report } from '../fix';
import type { Tracked } from '../fleet/types';
import { THINNED_SLOT } from '../history';

export interface PastMoment {
  /** A fix of that vehicle and time is stored already. */
  stored: boolean;
  /** The trip that the vehicle was on. */
  bookingId: string | null;
  /** That trip has been anonymised, or one was about to start that has been. */
  erased?: boolean | null;
}

/** Keyed by `momentKey`. */
export type Past = Map<string, PastMoment>;

export function momentKey(vehicleId: string, at: number): string {
  return `${vehicleId} ${at}`;
}

/** Asks the database about the fixes that are older than the fleet's copy can judge: usually none. */
export async function lookUpPast(
  db: Db,
  arrivals: readonly { report: Report; tracked: Tracked | undefined }[],
): Promise<Past> {
  const vehicleIds: string[] = [];
  const times: number[] = [];
  for (const {
    report: { at, located },
    tracked,
  } of arrivals) {
    if (
      tracked &&
      located &&
      (at < (tracked.tracker.fix?.at ?? 0) || at <= (tracked.unit.lastTripEnd ?? 0))
    ) {
      vehicleIds.push(tracked.unit.vehicle.id);
      times.push(at);
    }
  }
  if (times.length === 0) return new Map();

  const rows = await queryRows<PastMoment & { vehicleId: string; at: string }>(
    db,
    sql`select asked.vehicle_id as "vehicleId", asked.at, trips.booking_id as "bookingId", trips.erased,
      coalesce(trips.stored,
        (select true from recent_fixes where at = asked.at and vehicle_id = asked.vehicle_id),
        (select at = asked.at from thinned_fixes
          where slot = asked.at / ${THINNED_SLOT} and vehicle_id = asked.vehicle_id),
        false) as stored
      from unnest(${sql.param(vehicleIds)}::uuid[], ${sql.param(times)}::int8[]) as asked (vehicle_id, at),
        lateral (select to_timestamp(asked.at / 1000::float8) as moment,
          make_interval(secs => ${CLOCK_TOLERANCE / 1000}) as tolerance) as clock,
        lateral (
          select (array_agg(booking_id) filter (
              where started_at <= moment and moment < coalesce(ended_at, 'infinity')))[1] as booking_id,
            bool_or((select true from trip_fixes fix where fix.booking_id = assignments.booking_id
              and fix.at = asked.at and fix.vehicle_id = asked.vehicle_id)) as stored,
            (array_agg((select anonymised_at is not null from bookings where id = booking_id) order by started_at)
              filter (where moment <= coalesce(ended_at, 'infinity')))[1] as erased
          from assignments
          where vehicle_id = asked.vehicle_id and coalesce(ended_at, 'infinity') >= moment - tolerance
            and started_at <= moment + tolerance
        ) as trips`,
  );
  return new Map(rows.map(({ vehicleId, at, ...moment }) => [momentKey(vehicleId, Number(at)), moment]));
}
