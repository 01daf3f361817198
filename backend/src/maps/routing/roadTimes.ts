import type { Leg } from '@ambufleet/core/api/routing';
import { roundKm, type Point } from '@ambufleet/core/geo';
import { RoutingUnavailable, type Maps } from '../types';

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
  return sources.flatMap((_, source) =>
    targets.map((_, target) => {
      const leg = rows?.[source]?.[target];
      return leg ? { km: roundKm(leg.km), minutes: Math.ceil(leg.minutes) } : null;
    }),
  );
}
