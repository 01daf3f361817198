import type { AcSource } from '@ambufleet/core/api/gps';
import { sql, type SQL } from 'drizzle-orm';
import { vehicles } from '../../../db/schema/vehicles';
import { queryRows, type Db } from '../../../db/types';
import { selectCrews } from '../../vehicles/crew';
import { Corridor } from '../rules/corridor';
import type { ActiveTrip, OpenAlert, Unit } from './types';

interface TripRow extends Omit<ActiveTrip, 'corridor' | 'approach'> {
  route: string | null;
  lines: { routing: boolean; polyline: string | null }[] | null;
}

interface Particulars {
  id: string;
  acSource: AcSource | null;
  acInverted: boolean | null;
  lastTripEnd: number | null;
  lastDrop: Unit['lastDrop'];
  openAlerts: OpenAlert[] | null;
  trip: TripRow | null;
}

export function epochMillis(time: string): SQL {
  return sql.raw(`round(date_part('epoch', ${time}) * 1000)`);
}

function readParticulars(db: Db, ids: string[]): Promise<Particulars[]> {
  return queryRows(
    db,
    sql`select vehicle.id, ac_source as "acSource", ac_inverted as "acInverted",
      (select ${epochMillis('ended_at')} from assignments
        where vehicle_id = vehicle.id and coalesce(ended_at, 'infinity') < 'infinity'
        order by coalesce(ended_at, 'infinity') desc limit 1) as "lastTripEnd",
      (select case when stops -> -1 is not null then json_build_object(
          'lat', stops -> -1 -> 'lat', 'lon', stops -> -1 -> 'lon', 'at', ${epochMillis('dropped_at')},
          'pickup', json_build_object('lat', stops -> 0 -> 'lat', 'lon', stops -> 0 -> 'lon')) end
        from assignments join bookings on bookings.id = booking_id and assignment_id = assignments.id
        where assignments.vehicle_id = vehicle.id and dropped_at is not null
        order by coalesce(ended_at, 'infinity') desc limit 1) as "lastDrop",
      (select json_agg(json_build_object('kind', kind) order by position)
        from alerts where vehicle_id = vehicle.id and cleared_at is null and kind <> 'waiting_to_confirm') as "openAlerts",
      (select json_build_object(
          'bookingId', trip.id, 'assignmentId', trip.assignment_id, 'startedAt', ${epochMillis('started_at')},
          'boardedAt', case when status = 'picked_up' and (handover is null or handover ->> 'doneAt' is not null)
            then ${epochMillis("greatest(picked_up_at, started_at, (handover ->> 'doneAt')::timestamptz)")} end,
          'route', case when on_roads then route_polyline end,
          'lines', (select json_agg(json_build_object('routing', waypoints is not null, 'polyline', polyline))
            from trip_lines line where line.booking_id = trip.id and line.assignment_id = trip.assignment_id))
        from bookings trip join assignments on assignments.id = trip.assignment_id
        where trip.vehicle_id = vehicle.id and status in ('dispatched', 'picked_up')) as trip
    from unnest(${sql.param(ids)}::uuid[]) as vehicle (id) left join ac_settings on vehicle_id = vehicle.id`,
  );
}

function toTrip({ route, lines, ...trip }: TripRow): ActiveTrip {
  const approaches = lines?.flatMap(({ polyline }) => polyline ?? []) ?? [];
  const settled = approaches.length > 0 ? 'found' : 'none';
  return {
    ...trip,
    corridor: route ? new Corridor([...approaches, route]) : null,
    approach: lines?.some(({ routing }) => routing) ? 'routing' : settled,
  };
}

/** The units of some vehicles, or with null of the whole fleet, in order of plate. */
export async function loadUnits(db: Db, orgId: string, now: string, ids: string[] | null): Promise<Unit[]> {
  const filter = ids ? sql`${vehicles.id} = any(${sql.param(ids)}::uuid[])` : undefined;
  const crews = await selectCrews(db, orgId, now, filter).orderBy(vehicles.plateKey);
  const rows = await readParticulars(
    db,
    crews.map(({ id }) => id),
  );
  const particulars = new Map(rows.map((row) => [row.id, row]));
  return crews.map((crew) => {
    const { id, regNumber, type, gpsDeviceId, homeStand, state, free, maintenance } = crew;
    const { driverId, driverName, bookingId, bookingNumber, driverPhone, shiftEnd, driverBusyWith } = crew;
    const { acSource, acInverted, lastTripEnd, lastDrop, openAlerts, trip } = particulars.get(id)!;
    return {
      vehicle: {
        ...{ id, orgId, regNumber, type, gpsDeviceId, homeStand, state, free, maintenance },
        ...{ driverId, driverName, bookingId, bookingNumber },
        carries: crew.carries,
        bookingPriority: crew.bookingPriority,
      },
      driverPhone,
      driverBusyWith,
      shiftEnd,
      acSource: acSource ?? 'ac',
      acInverted: acInverted ?? false,
      lastTripEnd,
      lastDrop,
      openAlerts: openAlerts ?? [],
      trip: trip && toTrip(trip),
    };
  });
}
