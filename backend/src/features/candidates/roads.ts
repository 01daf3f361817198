import type { Candidate } from '@ambufleet/core/api/candidates';
import type { Leg } from '@ambufleet/core/api/routing';
import type { Point } from '@ambufleet/core/geo';
import { DETOUR_FACTOR, drivingMinutes } from '../../maps/routing/estimate';
import { timeDrives } from '../../maps/routing/roadTimes';
import type { Maps } from '../../maps/types';
import type { Ranked } from './candidates';

/** Enough to see past a stand of vehicles on the wrong side of a railway. */
export const TIMED_BY_ROAD = 10;

export type Drives = Map<string, Leg | null>;

/** Each vehicle's drive to the target, by its id. */
export async function timeVehicles(
  maps: Maps,
  vehicles: Ranked[],
  target: Point,
  citySpeedKmh: number,
): Promise<Drives> {
  const placed = vehicles.flatMap(({ tracked, standing }) =>
    standing ? { id: tracked.unit.vehicle.id, ...standing.at } : [],
  );
  const legs = await timeDrives(maps, placed, [target], citySpeedKmh);
  return new Map(placed.map(({ id }, index) => [id, legs[index] ?? null]));
}

/** By road, or an estimate where none was found. Null for a vehicle of which nothing is known. */
export function driveKm({ roadKm, distanceKm }: Candidate): number | null {
  return roadKm ?? (distanceKm === null ? null : distanceKm * DETOUR_FACTOR);
}

export function driveMinutes(candidate: Candidate, citySpeedKmh: number): number {
  return candidate.etaMinutes ?? Math.ceil(drivingMinutes(driveKm(candidate) ?? Infinity, citySpeedKmh));
}

/** Of two that take as long, the earlier. */
export function quickestOf(candidates: Candidate[], citySpeedKmh: number): Candidate | undefined {
  const minutes = candidates.map((candidate) => driveMinutes(candidate, citySpeedKmh));
  return candidates[minutes.indexOf(Math.min(...minutes))];
}
