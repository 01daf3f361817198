import { intakeApi } from '@ambufleet/core/api/intake';
import { VEHICLE_TYPES } from '@ambufleet/core/api/vehicles';
import { distanceKm } from '@ambufleet/core/geo';
import type { Feature } from '../../http/host';
import { freeVehiclesOf } from '../tracking/fleet/freeVehicles';
import { findBoardedSpots } from './boardedSpots';
import { findDuplicates } from './duplicates';
import { findEarlierPatients } from './earlierPatients';

export const intakeRoutes: Feature = (host) => {
  const { db } = host.context;

  host.route(intakeApi.patients, async ({ actor, body }) => ({
    items: await findEarlierPatients(db, actor, body.phone),
  }));

  host.route(intakeApi.boardedSpots, async ({ actor, body }) => ({
    items: await findBoardedSpots(db, actor, body.phone),
  }));

  host.route(intakeApi.duplicates, async (call) => ({ items: await findDuplicates(db, call) }));

  host.route(intakeApi.vehicles, async ({ actor, body: { pickup } }) => {
    const free = await freeVehiclesOf(host.context, actor.orgId);
    const items = VEHICLE_TYPES.map((type) => {
      const ofType = free.filter((vehicle) => vehicle.type === type);
      const [nearest = null] = ofType
        .flatMap(({ regNumber, standing }) =>
          pickup && standing
            ? { regNumber, distanceKm: distanceKm(pickup, standing.at), assumed: standing.assumed }
            : [],
        )
        .sort((a, b) => a.distanceKm - b.distanceKm);
      return { type, count: ofType.length, nearest };
    });
    return { items };
  });
};
