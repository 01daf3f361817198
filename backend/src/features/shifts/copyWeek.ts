import { DAY, toIso, toMillis } from '@ambufleet/core/time';
import { sql } from 'drizzle-orm';
import { queryRows, type Db } from '../../db/types';
import { found } from '../../http/refusals';

/** Copies the shifts that began in the seven days before `weekStart`, except those that would overlap. */
export async function copyLastWeek(
  tx: Db,
  orgId: string,
  weekStart: string,
): Promise<{ copied: number; skipped: number }> {
  const rows = await queryRows<{ copied: number; skipped: number }>(
    tx,
    sql`with last_week as (
      select shifts.* from shifts
      join users on users.id = driver_id and users.active and users.role = 'driver'
      join vehicles on vehicles.id = vehicle_id and vehicles.archived_at is null
      where shifts.org_id = ${orgId} and not suspended and starts_at >= ${toIso(toMillis(weekStart) - 7 * DAY)} and starts_at < ${weekStart}
    ), copies as (
      insert into shifts (org_id, driver_id, vehicle_id, starts_at, ends_at)
      select org_id, driver_id, vehicle_id, starts_at + interval '168 hours', ends_at + interval '168 hours' from last_week
      on conflict do nothing returning id
    )
    select count(*)::int as copied, ((select count(*) from last_week) - count(*))::int as skipped from copies`,
  );
  return found(rows, 'week');
}
