import type { Leg } from '@ambufleet/core/api/routing';
import { distanceKm, roundKm, type Point } from '@ambufleet/core/geo';
import { RoutingUnavailable, type Maps } from '../types';

/** A road that is shorter than the straight line by more than this does not reach one of its ends. */
const OFF_ROAD_KM = 0.3;

/** For each source in turn, the drive to each target. Dispatch goes on without it, so a failure gives nulls. */
export async function timeDrives(
  maps: Maps,
  sources: Point[],
  targets: Point[],
  citySpeedKmh: number,
): Promise<(Leg | null)[]> {
  if (sources.length === 0 || targets.length === 0) return [];
  const rows = await maps.matrix(sources, targets, citySpeedKmh).catch((error: unknown) => {
    if (error instanceof RoutingUnavailable) return null;
    throw error;
  });
  return sources.flatMap((from, source) =>
    targets.map((to, target) => {
      const leg = rows?.[source]?.[target];
      if (!leg || leg.km < distanceKm(from, to) - OFF_ROAD_KM) return null;
      return { km: roundKm(leg.km), minutes: Math.ceil(leg.minutes) };
    }),
  );
}
