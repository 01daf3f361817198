import { sql, type SQL } from 'drizzle-orm';
import { percent, within, type ReportScope } from './scope';

/** A trip counts for the driver who finished it, and its punctuality for the one who made the pickup. */
export function driverScorecards(scope: ReportScope): SQL {
  return sql`with completed as materialized (
    select driver_id, pickup_driver_id, first_arrived_at <= scheduled_at + interval '15 minutes' as on_time
    from bookings where ${within(scope, 'bookings', 'completed_at')}
  ), trips as (
    select driver_id as id, count(*) as trips from completed group by 1
  ), pickups as (
    select pickup_driver_id as id, count(*) as made, count(*) filter (where on_time) as on_time from completed group by 1
  ), deviations as (
    select driver_id as id, count(*) as raised, count(*) filter (where ack_at is null) as unacknowledged
    from alerts where ${within(scope, 'alerts', 'raised_at')} and kind = 'route_deviation' group by 1
  )
  select id as key, name, coalesce(trips, 0)::int as trips, ${percent(sql`on_time`, sql`made`)} as "onTimePercent",
    coalesce(raised, 0)::int as deviations, coalesce(unacknowledged, 0)::int as "unacknowledgedDeviations"
  from users left join trips using (id) left join pickups using (id) left join deviations using (id)
  where org_id = ${scope.orgId} and (role = 'driver' and active or coalesce(trips, made, raised) is not null)
  order by 3 desc, name`;
}

/** Hours still to come count on neither side, so that a month in progress is not understated. */
export function vehicleUtilization({ orgId, from, to: rangeEnd, now }: ReportScope): SQL {
  const to = rangeEnd < now ? rangeEnd : now;
  const hours = (start: SQL, end: SQL): SQL =>
    sql`sum(greatest(0, date_part('epoch', least(${end}, ${to}) - greatest(${start}, ${from})))) / 3600`;
  return sql`with on_trip as (
    select vehicle_id as id, ${hours(sql`started_at`, sql`ended_at`)} as trip_hours from assignments
    where org_id = ${orgId} and (ended_at > ${from} or ended_at is null) and started_at < ${to} group by 1
  ), on_shift as (
    select vehicle_id as id, ${hours(sql`starts_at`, sql`ends_at`)} as shift_hours from shifts
    where org_id = ${orgId} and ends_at > ${from} and starts_at < ${to} and not suspended group by 1
  )
  select id as key, reg_number as name,
    round(coalesce(trip_hours, 0)::numeric, 2)::float8 as "tripHours",
    round(coalesce(shift_hours, 0)::numeric, 2)::float8 as "shiftHours",
    ${percent(sql`coalesce(trip_hours, 0)`, sql`shift_hours`)} as "utilizationPercent"
  from vehicles left join on_trip using (id) left join on_shift using (id)
  where org_id = ${orgId} and (archived_at is null or coalesce(trip_hours, shift_hours) is not null)
  order by 5 desc nulls last, name`;
}
