import type { Point } from '@ambufleet/core/geo';
import { isSame, type FormStop } from '../values';

/**
 * A stop's directions once it is at another place. Those that came with the old place go with it. The caller's
 * own words stay, unless the new place brings directions too.
 */
export function directionsAt(
  { directions, directionsCameWith }: FormStop,
  { lat, lon }: Point,
  brought?: string | null,
): Pick<FormStop, 'directions' | 'directionsCameWith'> {
  if (directions && isSame(directionsCameWith, { lat, lon })) return { directions, directionsCameWith };
  if (brought) return { directions: brought, directionsCameWith: { lat, lon } };
  return { directions: directionsCameWith ? '' : directions, directionsCameWith: undefined };
}
