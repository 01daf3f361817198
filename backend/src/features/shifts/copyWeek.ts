import type { Answer } from '@ambufleet/core/api/endpoint';
import type { shiftsApi } from '@ambufleet/core/api/shifts';
import { DAY, toIso, toMillis } from '@ambufleet/core/time';
import { sql } from 'drizzle-orm';
import { queryRows, type Db } from '../../db/types';
import { found } from '../../http/refusals';
import { lockOrganisation } from '../organisation/organisation';

type Copying = Answer<typeof shiftsApi.copyWeek>;

/** Copies the shifts that began in the seven days before `weekStart`, except those that would overlap. */
export async function copyLastWeek(tx: Db, orgId: string, weekStart: string): Promise<Copying> {
  // The second of two clicks must see the first's copies.
  await lockOrganisation(tx, orgId);
  const rows = await queryRows<Copying>(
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
    select count(*)::int as copied, ((select count(*) from last_week) - count(*))::int as skipped,
      (select count(*) from last_week join shifts as twin using (driver_id, vehicle_id)
       where twin.starts_at = last_week.starts_at + interval '168 hours'
         and twin.ends_at = last_week.ends_at + interval '168 hours')::int as already
    from copies`,
  );
  return found(rows, 'week');
}
