import { sql } from 'drizzle-orm';
import { queryRows, type Db } from '../../db/types';

/**
 * The tolls and parking since a driver's last handover: those that they added, and those that the desk added to
 * their trips. Before any handover, it reaches back to a day before their first counted cash.
 */
export function selectTripCosts(db: Db, driverId: string, now: string) {
  return queryRows<{ bookingNumber: string; amount: number }>(
    db,
    sql`with since as (select coalesce(
        (select max(recorded_at) from cash_handovers
          where driver_id = ${driverId} and undone_at is null and amount + tolls > 0),
        (select least(min(recorded_at), ${now}::timestamptz) - interval '1 day' from payments
          where held_by = ${driverId} and method = 'cash')) as at)
      select number as "bookingNumber", sum(cost.amount)::float8 as amount
      from bookings, jsonb_to_recordset(costs) as cost(amount bigint, "addedBy" uuid, at timestamptz)
      where id in (select booking_id from assignments
          where driver_id = ${driverId} and coalesce(ended_at, 'infinity') > (select at from since)
        union select id from bookings where driver_id = ${driverId} and changed_at > (select at from since))
        and cost.at > (select at from since)
        and (cost."addedBy" = ${driverId} or driver_id = ${driverId} and not exists
          (select from assignments where booking_id = bookings.id and driver_id = cost."addedBy"))
      group by number order by number`,
  );
}
