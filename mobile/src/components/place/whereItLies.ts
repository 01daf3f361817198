import type { FoundPlace } from '@ambufleet/core/api/places';
import { distanceKm, headingOf, type Point } from '@ambufleet/core/geo';
import { formatKm } from '../../text/travel';

const COMPASS = 'north north-east east south-east south south-west west north-west'.split(' ');
const SAME_TOWN_KM = 25;

export function compassWord(from: Point, to: Point): string {
  return COMPASS[Math.round((headingOf(from, to) / 360) * COMPASS.length) % COMPASS.length]!;
}

/** A far place is no surprise on a trip that is already in its town. */
export function needsConfirming(found: FoundPlace, otherStop: Point | null): boolean {
  return !!found.far && !(otherStop && distanceKm(otherStop, found) <= SAME_TOWN_KM);
}

export function describeFar({ state, km }: NonNullable<FoundPlace['far']>): string {
  return `${state ? `In ${state}, ` : ''}${formatKm(km)} from your city.`;
}
