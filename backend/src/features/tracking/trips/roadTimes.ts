import type { Leg } from '@ambufleet/core/api/routing';
import type { Point } from '@ambufleet/core/geo';
import { timeDrives } from '../../../maps/routing/roadTimes';
import type { Maps } from '../../../maps/types';

/** The drive from each source to the target. */
export function roadTimes(
  maps: Maps,
  sources: Point[],
  target: Point,
  citySpeedKmh: number,
): Promise<(Leg | null)[]> {
  return timeDrives(maps, sources, [target], citySpeedKmh);
}
