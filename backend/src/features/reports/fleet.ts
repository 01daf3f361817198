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

/**
 * Hours still to come count on neither side, so that a month in progress is not understated. Each vehicle's time is cut
 * wherever a trip or a shift starts or ends, so that what a trip ran outside its shift is counted apart.
 */
export function vehicleUtilization({ orgId, from, to: rangeEnd, now }: ReportScope): SQL {
  const to = rangeEnd < now ? rangeEnd : now;
  const rounded = (hours: SQL): SQL => sql`round(coalesce(${hours}, 0)::numeric, 2)::float8`;
  return sql`with spells as (
    select vehicle_id as id, started_at as since, ended_at as till, 1 as trip, 0 as shift from assignments
    where org_id = ${orgId} and (ended_at > ${from} or ended_at is null) and started_at < ${to}
    union all
    select vehicle_id, starts_at, ends_at, 0, 1 from shifts
    where org_id = ${orgId} and ends_at > ${from} and starts_at < ${to} and not suspended
  ), pieces as (
    select id, date_part('epoch', lead(at) over in_turn - at) / 3600 as hours,
      sum(trip * step) over in_turn > 0 as on_trip, sum(shift * step) over in_turn > 0 as on_shift
    from spells, lateral (values (greatest(since, ${from}), 1), (least(till, ${to}), -1)) as edges (at, step)
    window in_turn as (partition by id order by at rows unbounded preceding)
  ), sums as (
    select id, sum(hours) filter (where on_trip) as trip_hours, sum(hours) filter (where on_shift) as shift_hours,
      coalesce(sum(hours) filter (where on_trip and on_shift), 0) as used_hours
    from pieces group by id
  )
  select id as key, reg_number as name, ${percent(sql`used_hours`, sql`shift_hours`)} as "utilizationPercent",
    ${rounded(sql`trip_hours`)} as "tripHours", ${rounded(sql`shift_hours`)} as "shiftHours",
    ${rounded(sql`trip_hours - used_hours`)} as "offShiftHours"
  from vehicles left join sums using (id)
  where org_id = ${orgId} and (archived_at is null or used_hours is not null)
  order by 3 desc nulls last, name`;
}
