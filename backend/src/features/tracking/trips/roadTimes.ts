import type { Leg } from '@ambufleet/core/api/routing';
import { roundKm, type Point } from '@ambufleet/core/geo';
import { RoutingUnavailable, type Maps } from '../../../maps/types';

/** The drive from each source to the target. Dispatch goes on without it, so a failure gives nulls. */
export async function roadTimes(
  maps: Maps,
  sources: Point[],
  target: Point,
  citySpeedKmh: number,
): Promise<(Leg | null)[]> {
  if (sources.length === 0) return [];
  const rows = await maps.matrix(sources, [target], citySpeedKmh).catch((error: unknown) => {
    if (error instanceof RoutingUnavailable) return null;
    throw error;
  });
  return sources.map((_, index) => {
    const leg = rows?.[index]?.[0];
    return leg ? { km: roundKm(leg.km), minutes: Math.ceil(leg.minutes) } : null;
  });
}
