import { gpsApi } from '@ambufleet/core/api/gps';
import { eq } from 'drizzle-orm';
import { feedVersions } from '../../../db/schema/tracking';
import { vehiclePositions, vehicles } from '../../../db/schema/vehicles';
import type { Db } from '../../../db/types';
import type { Host } from '../../../http/host';
import { conflict } from '../../../http/refusals';
import { endAlerts } from '../../alerts/alerts';
import { changesBetween } from '../../audit/auditedEdit';
import { recordAudit } from '../../audit/record';
import { lockVehicle } from '../../vehicles/lockVehicle';
import { lockFeed } from '../fleet/store';
import type { Memory } from '../fleet/types';

const NO_MARKER = { lastLat: null, lastLon: null, lastSpeedKmh: null, heading: null, lastFixAt: null };

/** What a tracker said goes with it: it may have been in another vehicle all along. What the phone said stays. */
export async function forgetTracker(tx: Db, orgId: string, vehicleId: string, now: string): Promise<void> {
  const version = (await lockFeed(tx, orgId)) + 1;
  const itsRow = eq(vehiclePositions.vehicleId, vehicleId);
  const [row] = await tx.select().from(vehiclePositions).where(itsRow);
  if (!row) return;
  const { phone, byPhone, fence, approach, silenceAlerted, lostOn, parked } = JSON.parse(
    row.memory,
  ) as Memory;
  const memory: Memory = {
    phone: phone && { ...phone, apartKm: undefined },
    ...(byPhone && { byPhone, fence, approach, silenceAlerted, lostOn, parked }),
  };
  await tx.update(feedVersions).set({ version }).where(eq(feedVersions.orgId, orgId));
  await tx
    .update(vehiclePositions)
    .set({ ...(!byPhone && NO_MARKER), ignition: null, acOn: null, memory: JSON.stringify(memory), version })
    .where(itsRow);
  const kinds = byPhone ? (['ac_off'] as const) : (['ac_off', 'stale_position', 'route_deviation'] as const);
  await endAlerts(
    tx,
    kinds.map((kind) => ({ vehicleId, kind })),
    now,
  );
}

export function attachmentRoutes(host: Host): void {
  host.write(
    gpsApi.moveTracker,
    ({ actor, params, body: { deviceId, vehicleId, replaces = null }, now }, commit) =>
      commit(async (tx) => {
        // Always in one order, so that two moves cannot wait for each other.
        for (const id of [params.id, vehicleId].sort()) await lockVehicle(tx, actor, id);
        const [from, to] = [await lockVehicle(tx, actor, params.id), await lockVehicle(tx, actor, vehicleId)];
        if (to.gpsDeviceId === deviceId) return to.id;
        const changed = from.gpsDeviceId !== deviceId ? from : to.gpsDeviceId !== replaces && to;
        if (changed)
          throw conflict(
            'edited_elsewhere',
            `Not moved: the tracker of ${changed.regNumber} has just been changed.`,
          );
        for (const [vehicle, gpsDeviceId] of [
          [from, null],
          [to, deviceId],
        ] as const) {
          await tx.update(vehicles).set({ gpsDeviceId }).where(eq(vehicles.id, vehicle.id));
          await forgetTracker(tx, actor.orgId, vehicle.id, now);
          const changes = changesBetween(vehicle, { gpsDeviceId });
          await recordAudit(tx, actor, {
            action: 'vehicle_changed',
            subjectId: vehicle.id,
            at: now,
            changes,
          });
        }
        return to.id;
      }),
    () => Promise.resolve({ ok: true as const }),
  );
}
