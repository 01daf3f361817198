import { STALE_AFTER } from '@ambufleet/core/api/fleet';
import { distanceKm } from '@ambufleet/core/geo';
import { DAY, HOUR } from '@ambufleet/core/time';
import type { Fix } from '../fix';
import type { Memory, Tracked, Tracker } from '../fleet/types';
import { MOVING_KMH } from './source';

/** A standing tracker's fixes wander this far. */
const SAME_PLACE_KM = 0.15;
/** A tracker that the engine wakes may be this far down the road before it finds the sky. */
export const WAKES_WITHIN_KM = 0.5;
/** One silence may be a fault. This many, each ended where it began, are a habit. */
const NAPS_OF_A_SLEEPER = 2;
/** A shorter silence may be one stop where there was no network. */
const TELLING_NAP = HOUR;
/** Trackers are bought in lots, so this many sleepers say what to expect of the fleet's others. */
const SLEEPERS_OF_A_LOT = 3;
/** A sleeper is missed once it has been silent for this many times its longest nap, or a day. */
const OVERSLEEP = 2;
/** A parked tracker that reports steadily for this long does not sleep, so its next silence is news. */
const WIDE_AWAKE_AFTER = HOUR;

/** When the marker's source last showed that it is there. */
export function lastHeardAt({ fix, memory }: Pick<Tracker, 'fix' | 'memory'>): number {
  return Math.max(fix?.at ?? 0, memory.aliveAt ?? 0);
}

export function sleepsWhenParked({ naps }: Memory): boolean {
  return (naps?.count ?? 0) >= NAPS_OF_A_SLEEPER;
}

export function hasSleepers(fleet: Iterable<Tracked>): boolean {
  return [...fleet].filter(({ tracker }) => sleepsWhenParked(tracker.memory)).length >= SLEEPERS_OF_A_LOT;
}

function missedAfter(longestNap: number): number {
  return Math.min(OVERSLEEP * longestNap || DAY, DAY);
}

/** Whether a silence is the tracker's known habit. With a patient on board, or a crew yet to set off, none is. */
export function isNapping({ unit: { trip }, tracker }: Tracked, now: number): boolean {
  const { parked, naps, byPhone } = tracker.memory;
  if (!parked || !naps || byPhone || tracker.ignition || !sleepsWhenParked(tracker.memory)) return false;
  if (trip && (trip.boardedAt || parked.since < trip.startedAt || tracker.ignition !== false)) return false;
  return now - lastHeardAt(tracker) <= missedAfter(naps.longest);
}

function noteNap(memory: Memory, woken: Fix, lasted: number): void {
  const { parked, naps: { count = 0, longest = 0 } = {} } = memory;
  if (!parked?.alerted || woken.byPhone || distanceKm(parked, woken) > WAKES_WITHIN_KM) return;
  // One night's outage must not excuse every later one.
  const nap = Math.min(lasted, sleepsWhenParked(memory) ? missedAfter(longest) : DAY);
  // A long fault would not both begin and end with the engine, so once is proof.
  const weight = parked.engineOff && woken.ignition && lasted > TELLING_NAP ? NAPS_OF_A_SLEEPER : 1;
  memory.naps = { count: count + weight, longest: woken.ignition ? longest : Math.max(longest, nap) };
}

/** Begins, continues or ends the parked spell. Call it before the fix moves the marker. */
export function followParking(tracker: Tracker, fix: Fix): void {
  const { fix: marker, memory } = tracker;
  const { lat, lon, at, speedKmh } = fix;
  const place = memory.parked ?? marker;
  const gap = marker ? at - lastHeardAt(tracker) : 0;
  if (gap > STALE_AFTER) noteNap(memory, fix, gap);
  memory.stirredAt &&= undefined;
  if (speedKmh !== null && speedKmh >= MOVING_KMH) {
    memory.parked = undefined;
  } else if (!place || distanceKm(place, fix) > SAME_PLACE_KM) {
    memory.parked = speedKmh !== null || fix.ignition === false ? { lat, lon, since: at } : undefined;
  } else {
    const spell = { lat, lon, since: at, ...memory.parked };
    if (!fix.byPhone) spell.alerted ??= memory.silenceAlerted;
    if (!marker || gap > STALE_AFTER) {
      spell.wokeAt = at;
    } else if (at - (spell.wokeAt ?? spell.since) > WIDE_AWAKE_AFTER) {
      spell.alerted = undefined;
      // Any tracker stays awake while the engine runs.
      if (!fix.byPhone && !fix.ignition) memory.naps = undefined;
    }
    memory.parked = spell;
  }
  if (memory.parked) memory.parked.idling = fix.ignition || undefined;
}
