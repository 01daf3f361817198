import { distanceKm } from '@ambufleet/core/geo';
import { HOUR } from '@ambufleet/core/time';
import type { TimedPoint } from '../fix';

const SHORTEST_JUMP_KM = 1;
const TOP_SPEED_KMH = 170;
const NEARLY_STRAIGHT = 0.9;

/** Whether no ambulance could have driven between the two fixes. */
export function isJump(from: TimedPoint, to: TimedPoint): boolean {
  const km = distanceKm(from, to);
  return km > SHORTEST_JUMP_KM && km > (TOP_SPEED_KMH * Math.abs(to.at - from.at)) / HOUR;
}

/** Whether `next` shows that the vehicle really went from `last` to `suspect`: it is near there, or further on. */
export function confirmsJump(last: TimedPoint, suspect: TimedPoint, next: TimedPoint): boolean {
  const [onward, direct] = [distanceKm(suspect, next), distanceKm(last, next)];
  if (onward >= direct) return false;
  return !isJump(suspect, next) || direct > NEARLY_STRAIGHT * (distanceKm(last, suspect) + onward);
}
