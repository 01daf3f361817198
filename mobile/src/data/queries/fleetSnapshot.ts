import type { Answer } from '@ambufleet/core/api/endpoint';
import { afterMovement, type FleetVehicle, type vehiclesApi } from '@ambufleet/core/api/vehicles';
import { replaceEqualDeep } from '@tanstack/react-query';

export interface Fleet {
  /** The same array as before when nothing has changed, and the same object for each unchanged vehicle. */
  vehicles: readonly FleetVehicle[];
  /** Kept with the vehicles that it describes, so that a lost or cancelled poll skips no change. */
  cursor: string;
  /** When the whole GPS feed is silent: the last fix of any vehicle. */
  feedSilentSince: string | null;
  /** By id, when each vehicle that is returning from an outstation drop should be home. */
  backAt: Record<string, string>;
}

export function applyChanges(held: Fleet | undefined, answer: Answer<typeof vehiclesApi.list>): Fleet {
  const { items, moved, removedIds, full, cursor, feedSilentSince } = answer;
  const backAt = replaceEqualDeep(held?.backAt, answer.backAt);
  if (full || !held) return { vehicles: items, cursor, feedSilentSince, backAt };
  if (items.length + moved.length + removedIds.length === 0)
    return { ...held, cursor, feedSilentSince, backAt };

  const byId = new Map<string, FleetVehicle>();
  for (const vehicle of held.vehicles) byId.set(vehicle.id, vehicle);
  for (const vehicle of items) byId.set(vehicle.id, vehicle);
  for (const movement of moved) {
    const known = byId.get(movement[0]);
    if (known) byId.set(known.id, afterMovement(known, movement));
  }
  for (const id of removedIds) byId.delete(id);
  return { vehicles: [...byId.values()], cursor, feedSilentSince, backAt };
}
