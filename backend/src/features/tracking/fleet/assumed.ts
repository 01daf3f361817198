import type { Assumed } from '@ambufleet/core/api/vehicles';
import { distanceKm, type Point } from '@ambufleet/core/geo';
import { HOUR } from '@ambufleet/core/time';
import type { Waypoint } from '../../../maps/types';
import { isStale } from '../rules/silence';
import { waypointOf } from '../rules/source';
import type { Tracked } from './types';

const BACK_AT_STAND_AFTER = 2 * HOUR;
/** In a straight line, with a halt for food. */
const HOMEWARD_KMH = 30;

export function timeToStand(from: Point, stand: Point): number {
  return Math.max(BACK_AT_STAND_AFTER, (distanceKm(from, stand) / HOMEWARD_KMH) * HOUR);
}

/**
 * Where a vehicle probably is, when that is not its last fix. A tracker goes wherever its vehicle does, so its
 * last word stands until a later drop; a phone's is only good for a while.
 */
export function assumedPlace({ unit, tracker }: Tracked, now: number): Assumed | null {
  const { fix, memory } = tracker;
  if (fix && !isStale(tracker, now)) return null;
  const { homeStand } = unit.vehicle;
  const drop = unit.lastDrop && unit.lastDrop.at > (fix?.at ?? 0) ? unit.lastDrop : null;
  if (fix && !drop && !memory.byPhone) return null;
  const seen = drop ?? fix;
  // It is neither place once it has set off, but nothing says where else.
  const until = unit.trip?.startedAt ?? now;
  if (homeStand && (!seen || until - seen.at > timeToStand(seen, homeStand)))
    return { basis: 'home_stand', lat: homeStand.lat, lon: homeStand.lon };
  return drop && { basis: 'last_drop', lat: drop.lat, lon: drop.lon };
}

export interface Standing {
  at: Waypoint;
  assumed: Assumed['basis'] | null;
}

/** The place from which a vehicle is ranked. */
export function standingOf(tracked: Tracked, now: number): Standing | null {
  const assumed = assumedPlace(tracked, now);
  if (assumed) return { at: { lat: assumed.lat, lon: assumed.lon }, assumed: assumed.basis };
  const { fix } = tracked.tracker;
  return fix && { at: waypointOf(fix), assumed: null };
}
