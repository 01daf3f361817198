import type { AlertKind } from '@ambufleet/core/api/alerts';
import type { Point } from '@ambufleet/core/geo';
import { and, inArray, isNull, sql } from 'drizzle-orm';
import { alerts } from '../../db/schema/alerts';
import { vehicles } from '../../db/schema/vehicles';
import { queryRows, type Db } from '../../db/types';
import { notify, type Notice } from '../notifications/notify';

/** More alerts of one kind than this at once, as when the whole feed falls silent, make one notification. */
const MOST_NOTICES = 5;

export interface AlertEnd {
  vehicleId: string;
  kind: AlertKind;
}

export interface NewAlert {
  kind: AlertKind;
  vehicleId: string | null;
  bookingId: string | null;
  driverId: string | null;
  deviceId?: string | null;
  place?: Point;
  /** For an episode that was over by the time that it was stored. */
  clearedAt?: string;
}

function noticesOf(raised: Omit<NewAlert, 'driverId'>[]): Notice[] {
  return [...new Set(raised.map(({ kind }) => kind))].flatMap((alertKind) => {
    const ofKind = raised.filter(({ kind }) => kind === alertKind);
    const subjects =
      ofKind.length > MOST_NOTICES
        ? [{}]
        : ofKind.map(({ vehicleId, bookingId }) => ({
            vehicleId: vehicleId ?? undefined,
            bookingId: bookingId ?? undefined,
          }));
    return subjects.map((subject) => ({ userId: null, message: { kind: 'alert', alertKind, ...subject } }));
  });
}

/** Stores alerts and tells the desk. One whose vehicle has an open alert of its kind is skipped, and not counted. */
export async function raiseAlerts(tx: Db, orgId: string, wanted: NewAlert[], now: string): Promise<number> {
  if (wanted.length === 0) return 0;
  const raised = await queryRows<Omit<NewAlert, 'driverId'>>(
    tx,
    sql`insert into alerts (org_id, raised_at, kind, vehicle_id, booking_id, driver_id, cleared_at, place, device_id)
      select ${orgId}, ${now}, * from json_to_recordset(${JSON.stringify(wanted)}::json)
        as wanted (kind text, "vehicleId" uuid, "bookingId" uuid, "driverId" uuid, "clearedAt" timestamptz,
          place jsonb, "deviceId" text)
      on conflict do nothing
      returning kind, vehicle_id as "vehicleId", booking_id as "bookingId"`,
  );
  await notify(tx, orgId, now, noticesOf(raised));
  return raised.length;
}

const isOpenEpisode = sql`${alerts.clearedAt} is null and ${alerts.kind} <> 'code_locked'`;

/** Records that the conditions no longer hold. */
export async function endAlerts(tx: Db, ends: AlertEnd[], now: string): Promise<void> {
  if (ends.length === 0) return;
  const ended = sql`(${alerts.vehicleId}, ${alerts.kind}) in (
    select * from json_to_recordset(${JSON.stringify(ends)}::json) as ended ("vehicleId" uuid, kind text))`;
  await tx.update(alerts).set({ clearedAt: now }).where(and(isOpenEpisode, ended));
}

export async function endAlertsOfDeletedVehicles(db: Db, now: string): Promise<void> {
  const deleted = db
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(sql`${vehicles.archivedAt} is not null`);
  await db
    .update(alerts)
    .set({ clearedAt: now })
    .where(and(isNull(alerts.clearedAt), inArray(alerts.vehicleId, deleted)));
}
