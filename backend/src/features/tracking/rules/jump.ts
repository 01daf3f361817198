import { distanceKm, isInIndia } from '@ambufleet/core/geo';
import { HOUR } from '@ambufleet/core/time';
import type { Fix, TimedPoint } from '../fix';
import type { Tracker } from '../fleet/types';

const SHORTEST_JUMP_KM = 1;
const TOP_SPEED_KMH = 170;
const NEARLY_STRAIGHT = 0.9;
/** No receiver is this far out, so saying it twice does not make it true. */
const LONGEST_JUMP_KM = 100;
/** Further than a stuck position wavers. */
const SHORTEST_DRIVE_KM = 0.03;

function reachKm(from: TimedPoint, to: TimedPoint, speedKmh = TOP_SPEED_KMH): number {
  return (speedKmh * Math.abs(to.at - from.at)) / HOUR;
}

/** Whether no ambulance could have driven between the two fixes. */
export function isJump(from: TimedPoint, to: TimedPoint): boolean {
  return distanceKm(from, to) > Math.max(SHORTEST_JUMP_KM, reachKm(from, to));
}

/** A lone fix far from both its neighbours. Beside a gap only one of its two legs is too fast. */
export function isSpike(before: TimedPoint, fix: TimedPoint, after: TimedPoint): boolean {
  const [out, back] = [isJump(before, fix), isJump(fix, after)];
  if (out && back) return !isJump(before, after);
  const shorterLeg = Math.min(distanceKm(before, fix), distanceKm(fix, after));
  return (out || back) && shorterLeg > SHORTEST_JUMP_KM + distanceKm(before, after);
}

/** The fleet is in India, so of two places that cannot both be true, one abroad is the stray. */
function isLikelier(place: TimedPoint, other: TimedPoint): boolean {
  return isInIndia(place) && !isInIndia(other);
}

export function isImpossible(from: TimedPoint, to: TimedPoint): boolean {
  return distanceKm(from, to) > LONGEST_JUMP_KM + reachKm(from, to) && !isLikelier(to, from);
}

/**
 * Whether to refuse a fix as a factory's default, a lost sign or the like. Time does not make such a place possible.
 * If the marker has never driven and the new position does, it was the marker that was wrong.
 */
export function refusesAsImpossible({ fix: marker, memory }: Tracker, fix: TimedPoint): boolean {
  const { impossible: claimed, driven } = memory;
  if (!marker || distanceKm(marker, fix) <= LONGEST_JUMP_KM || isLikelier(fix, marker)) return false;
  if (claimed && distanceKm(claimed, fix) <= SHORTEST_JUMP_KM) return true;
  const outdrives = claimed && !driven && !isJump(claimed, fix) && !isLikelier(marker, fix);
  if (!isImpossible(marker, fix) || outdrives) return false;
  memory.impossible = { lat: fix.lat, lon: fix.lon, at: fix.at };
  return true;
}

/** Call it before the fix moves the marker. */
export function noteDriving({ fix: marker, memory }: Tracker, fix: Fix): void {
  const km = marker ? distanceKm(marker, fix) : 0;
  if (km > SHORTEST_DRIVE_KM) memory.driven = km <= LONGEST_JUMP_KM || undefined;
  memory.impossible &&= undefined;
  const speedKmh = Math.max(marker?.speedKmh ?? 0, fix.speedKmh ?? TOP_SPEED_KMH);
  if (marker && km > SHORTEST_JUMP_KM + reachKm(marker, fix, speedKmh)) memory.leapt = true;
  else memory.leapt &&= undefined;
}

/** Whether `next` shows that the vehicle really went from `last` to `suspect`: it is near there, or further on. */
export function confirmsJump(last: TimedPoint, suspect: TimedPoint, next: TimedPoint): boolean {
  const [onward, direct] = [distanceKm(suspect, next), distanceKm(last, next)];
  if (onward >= direct) return false;
  return !isJump(suspect, next) || direct > NEARLY_STRAIGHT * (distanceKm(last, suspect) + onward);
}
