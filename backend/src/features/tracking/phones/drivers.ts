import { MAX_PAGE_SIZE } from '@ambufleet/core/api/fields';
import type { Notification } from '@ambufleet/core/api/notifications';
import type { unansweredSince } from '@ambufleet/core/handover';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../../db/types';
import { epochMillis } from '../fleet/units';

/** What one report needs to know of its driver. Times are ISO 8601. */
export interface Question {
  driverId: string;
  tokenHash: string;
  /** The time of its oldest fix. */
  from: string;
  /** A notification's serial, or else null and a time. */
  after: number | null;
  since: string | null;
}

/** In epoch milliseconds; a trip that is under way has no end. */
interface Interval {
  vehicleId: string;
  start: number;
  end: number | null;
}

export interface Driver {
  signedIn: boolean;
  trips: Interval[] | null;
  shifts: (Interval & { switchedOff: boolean; switchedAt: number[] })[] | null;
  unaccepted: (Parameters<typeof unansweredSince>[0] & { id: string }) | null;
  after: number;
  notifications: (Notification & { serial: number })[] | null;
}

function iso(time: string): SQL {
  return sql.raw(`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);
}

export type ReadDrivers = (questions: Question[], now: string) => Promise<Driver[]>;

/**
 * Sessions, duty and notifications for a whole group of reports in one statement, in the order asked. It is
 * prepared, since planning it costs more than answering twenty phones.
 */
export function driverReader(db: Db): ReadDrivers {
  const now = sql.placeholder('now');
  const statement = db
    .select({
      signedIn: sql<boolean>`exists (select from sessions join users on users.id = user_id
        where token_hash = asked."tokenHash" and expires_at > ${now}
          and role = 'driver' and active and archived_at is null offset 0)`,
      trips: sql<Driver['trips']>`(select json_agg(json_build_object(
          'vehicleId', vehicle_id, 'start', ${epochMillis('started_at')}, 'end', ${epochMillis('ended_at')}))
        from assignments where driver_id = asked."driverId" and coalesce(ended_at, 'infinity') > asked."from")`,
      shifts: sql<Driver['shifts']>`(select json_agg(json_build_object(
          'vehicleId', vehicle_id, 'start', ${epochMillis('starts_at')}, 'end', ${epochMillis('ends_at')},
          'switchedOff', switched_off, 'switchedAt', switched_at))
        from shifts where driver_id = asked."driverId" and ends_at > asked."from" and not suspended
          and tstzrange(starts_at, ends_at) && tstzrange(asked."from", ${now}, '[]'))`,
      unaccepted: sql<
        Driver['unaccepted']
      >`(select json_build_object('id', id, 'status', status, 'stops', stops,
          'handover', handover, 'acceptedAt', null, 'dispatchedAt', ${iso('dispatched_at')})
        from bookings where driver_id = asked."driverId" and status in ('dispatched', 'picked_up')
          and accepted_at is null)`,
      after: sql<number>`seen.serial::float8`,
      notifications: sql<Driver['notifications']>`(select
          json_agg(message || jsonb_build_object('id', id, 'serial', serial, 'at', ${iso('at')}) order by serial)
        from (select * from notifications where user_id = asked."driverId" and serial > seen.serial
          order by serial limit ${sql.raw(String(MAX_PAGE_SIZE))}) as unseen)`,
    })
    .from(
      sql`rows from (json_to_recordset(${sql.placeholder('questions')}::json)
          as ("driverId" uuid, "tokenHash" text, "from" timestamptz, after int8, since timestamptz))
          with ordinality as asked,
        lateral (select coalesce(asked.after,
          (select max(serial) from notifications where user_id = asked."driverId" and at <= asked.since), 0) as serial
        ) as seen`,
    )
    .orderBy(sql`ordinality`)
    .prepare('read_drivers');
  return (questions, now) => statement.execute({ questions: JSON.stringify(questions), now });
}

export interface Duty {
  vehicleId: string;
  onTrip: boolean;
}

/** Where a driver was working at a moment. A trip outlives its shift, and may be in another vehicle. */
export function dutyAt({ trips, shifts }: Driver, moment: number): Duty | null {
  const covers = ({ start, end }: Interval) => start <= moment && moment < (end ?? Infinity);
  const trip = trips?.find(covers);
  if (trip) return { vehicleId: trip.vehicleId, onTrip: true };
  const shift = shifts?.find(covers);
  if (!shift) return null;
  const isReversed = shift.switchedAt.filter((at) => at > moment).length % 2 === 1;
  return shift.switchedOff === isReversed ? { vehicleId: shift.vehicleId, onTrip: false } : null;
}
