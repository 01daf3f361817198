import { mishapsApi } from '@ambufleet/core/api/mishaps';
import { vehiclesApi, type VehicleState } from '@ambufleet/core/api/vehicles';
import { USUALLY_CARRIED } from '@ambufleet/core/equipment';
import { plateKey } from '@ambufleet/core/plate';
import { eq } from 'drizzle-orm';
import { vehicles } from '../../db/schema/vehicles';
import type { Db } from '../../db/types';
import { explainViolation } from '../../http/databaseFaults';
import type { Actor, Feature } from '../../http/host';
import { conflict, found } from '../../http/refusals';
import { edited } from '../audit/auditedEdit';
import { audited, onlyId } from '../audit/auditedWrite';
import { countShiftsToCome, endShiftsOf } from '../shifts/suspension';
import { refuseIfOnTrip } from './activeTrips';
import { selectCrews } from './crew';
import { lockVehicle } from './lockVehicle';
import { setMaintenance } from './maintenance';

const explainDuplicate = explainViolation({
  vehicles_one_per_plate: conflict('duplicate', 'regNumber is already in your fleet', { field: 'regNumber' }),
  vehicles_one_per_device: conflict('duplicate', 'gpsDeviceId is already on another vehicle', {
    field: 'gpsDeviceId',
  }),
});

function maintenanceOf({ maintenance, state }: { maintenance?: boolean; state?: VehicleState }): {
  maintenance?: boolean;
} {
  return { maintenance: maintenance ?? (state && state === 'maintenance') };
}

/** Tracking lies above vehicles, so it is given rather than imported. */
type ForgetTracker = (tx: Db, orgId: string, vehicleId: string, now: string) => Promise<void>;

export const vehiclesRoutes =
  (forgetTracker: ForgetTracker): Feature =>
  (host) => {
    const render = async ({ actor, now }: { actor: Actor; now: string }, id: string) =>
      found(await selectCrews(host.context.db, actor.orgId, now, eq(vehicles.id, id)), 'vehicle');

    host.route(vehiclesApi.read, (call) => render(call, call.params.id));

    host.route(vehiclesApi.dependants, async (call) => {
      const { id } = await render(call, call.params.id);
      return { shifts: await countShiftsToCome(host.context.db, 'vehicleId', id, call.now) };
    });

    host.write(
      vehiclesApi.create,
      audited('vehicle_added', async ({ actor, body }, tx) => {
        const rows = await tx
          .insert(vehicles)
          .values({
            ...body,
            ...maintenanceOf(body),
            carries: body.carries ?? USUALLY_CARRIED[body.type],
            orgId: actor.orgId,
            plateKey: plateKey(body.regNumber),
          })
          .returning({ id: vehicles.id })
          .catch(explainDuplicate);
        return found(rows, 'vehicle').id;
      }),
      render,
    );

    host.write(
      vehiclesApi.update,
      edited('vehicle_changed', {
        async lock({ actor, params }, tx) {
          const vehicle = await lockVehicle(tx, actor, params.id);
          return { ...vehicle, standAddress: vehicle.homeStand?.address ?? null };
        },
        async save({ params: { id }, body, now }, tx, before) {
          if (body.type && body.type !== before.type) await refuseIfOnTrip(tx, 'vehicle', id);
          await tx
            .update(vehicles)
            .set({ ...body, ...maintenanceOf(body), plateKey: plateKey(body.regNumber ?? before.regNumber) })
            .where(eq(vehicles.id, id))
            .catch(explainDuplicate);
          if (body.gpsDeviceId !== undefined && body.gpsDeviceId !== before.gpsDeviceId)
            await forgetTracker(tx, before.orgId, id, now);
        },
      }),
      render,
    );

    host.write(
      mishapsApi.setMaintenance,
      (call, commit) =>
        commit(async (tx) => {
          await setMaintenance(tx, call, call.params.id, call.body.maintenance);
          return call.params.id;
        }),
      render,
    );

    host.write(
      vehiclesApi.remove,
      audited('vehicle_deleted', async ({ actor, params: { id }, now }, tx) => {
        await lockVehicle(tx, actor, id);
        await refuseIfOnTrip(tx, 'vehicle', id);
        await endShiftsOf(tx, 'vehicleId', id, now);
        await tx.update(vehicles).set({ archivedAt: now }).where(eq(vehicles.id, id));
        return id;
      }),
      onlyId,
    );
  };
