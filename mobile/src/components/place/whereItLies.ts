import type { FoundPlace } from '@ambufleet/core/api/places';
import { headingOf, type Point } from '@ambufleet/core/geo';
import { formatKm } from '../../text/travel';

const COMPASS = 'north north-east east south-east south south-west west north-west'.split(' ');

export function compassWord(from: Point, to: Point): string {
  return COMPASS[Math.round((headingOf(from, to) / 360) * COMPASS.length) % COMPASS.length]!;
}

export function describeFar({ state, km }: NonNullable<FoundPlace['far']>): string {
  return `${state ? `In ${state}, ` : ''}${formatKm(km)} from your city.`;
}
