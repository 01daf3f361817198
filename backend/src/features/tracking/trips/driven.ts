import { distanceKm } from '@ambufleet/core/geo';
import type { Fix } from '../fix';

/** A parked tracker reports a few km/h of its own. */
const DRIVING_KMH = 10;
/** How far a standing vehicle's position wanders: by GPS, and further when it also says that it is at rest. */
const WANDER_KM = { unsure: 0.05, atRest: 0.15 };

/** The distance that one vehicle's fixes, oldest first, show it to have driven. Drift counts for nothing. */
export function drivenKm(fixes: readonly Pick<Fix, 'lat' | 'lon' | 'speedKmh'>[]): number {
  let [anchor] = fixes;
  let total = 0;
  for (const fix of fixes) {
    const km = distanceKm(anchor!, fix);
    const isDriving = Math.max(fix.speedKmh ?? 0, anchor!.speedKmh ?? 0) >= DRIVING_KMH;
    if (!isDriving && km <= WANDER_KM[fix.speedKmh === 0 ? 'atRest' : 'unsure']) continue;
    total += km;
    anchor = fix;
  }
  return total;
}
