import type { PhoneFix } from '@ambufleet/core/api/phone';
import { distanceKm } from '@ambufleet/core/geo';
import { SECOND, toIso, toMillis } from '@ambufleet/core/time';
import { BEAT, type Position } from '../../platform/position';

/** A little under a beat, so that a callback which comes early is not skipped. */
export const ONE_BEAT = BEAT - 500;
export const MOST_FIXES = 1000;
/** A parked phone is noted when it has moved this far, or often enough to stay fresh on the map. */
const PARKED = { km: 0.03, every: 45 * SECOND };

function rounded(value: number | null, decimals: number): number | undefined {
  return value === null ? undefined : Number(value.toFixed(decimals));
}

/** `clockError` is the server's time less the phone's. Digits that say nothing are left out, to save data. */
export function toFix(position: Position, now: number, clockError: number): PhoneFix {
  const { time, lat, lon, accuracy, metresPerSecond, heading } = position;
  // Some phones stamp a position by their own clock, and some by the satellites', which needs no correction.
  const at = Math.abs(time - now) < Math.abs(time + clockError - now) ? time : time + clockError;
  return {
    at: toIso(Math.round(Math.min(at, now))),
    lat: Number(lat.toFixed(5)),
    lon: Number(lon.toFixed(5)),
    accuracy: rounded(accuracy, 0),
    speedKmh: rounded(metresPerSecond && metresPerSecond * 3.6, 0),
    heading: heading === null ? undefined : Math.round(heading) % 360,
  };
}

export function isWorthKeeping(fix: PhoneFix, previous: PhoneFix | undefined, onTrip: boolean): boolean {
  if (!previous) return true;
  const elapsed = Math.abs(toMillis(fix.at) - toMillis(previous.at));
  if (elapsed < ONE_BEAT) return false;
  return onTrip || elapsed >= PARKED.every || distanceKm(previous, fix) >= PARKED.km;
}

/** When full, every other fix goes: a long time without signal leaves a coarser track, not a hole. */
export function withFix(unsent: PhoneFix[], fix: PhoneFix): PhoneFix[] {
  return [...(unsent.length < MOST_FIXES ? unsent : unsent.filter((_, index) => index % 2 === 0)), fix];
}
