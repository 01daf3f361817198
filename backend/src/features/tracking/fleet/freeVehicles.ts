import type { Vehicle } from '@ambufleet/core/api/vehicles';
import type { Context } from '../../../http/host';
import { standingOf, type Standing } from './assumed';
import { currentFleet } from './fleet';

export interface FreeVehicle extends Pick<Vehicle, 'id' | 'type' | 'regNumber'> {
  standing: Standing | null;
}

export async function freeVehiclesOf(context: Context, orgId: string): Promise<FreeVehicle[]> {
  const fleet = await currentFleet(context, orgId);
  return [...fleet.vehicles.values()].flatMap((tracked) => {
    const { id, type, regNumber, free } = tracked.unit.vehicle;
    return free ? { id, type, regNumber, standing: standingOf(tracked, fleet.cursor.at) } : [];
  });
}
