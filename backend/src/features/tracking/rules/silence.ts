import { STALE_AFTER } from '@ambufleet/core/api/fleet';
import { toIso } from '@ambufleet/core/time';
import type { Draft, EditedVehicle } from '../fleet/draft';
import type { Tracked, Tracker } from '../fleet/types';
import { phoneOf } from './source';

export function isStale({ fix }: Pick<Tracker, 'fix'>, now: number): boolean {
  return fix !== null && now - fix.at > STALE_AFTER;
}

/** A phone stops with its driver's duty, and that is no lost signal. */
function hasSignedOff(tracked: Tracked): boolean {
  return tracked.tracker.memory.byPhone === true && phoneOf(tracked) === null;
}

/** A fix ends a silence only if it is fresh itself, so that a slow backlog brings no second alert. */
export function endSilence(draft: Draft, edited: EditedVehicle): void {
  if (isStale(edited.tracker, draft.now)) return;
  edited.tracker.memory.silenceAlerted = undefined;
  draft.clear(edited, 'stale_position');
}

/** Stale position: no fix of tracker or phone for over five minutes. One alert a silence, and none in maintenance. */
export function checkSilence(draft: Draft, edited: EditedVehicle): void {
  const { memory } = edited.tracker;
  if (!isStale(edited.tracker, draft.now)) endSilence(draft, edited);
  else if (edited.unit.vehicle.maintenance) draft.clear(edited, 'stale_position');
  else if (hasSignedOff(edited)) {
    // Nor is the wait for the first fix of the next duty.
    memory.silenceAlerted = true;
    draft.clear(edited, 'stale_position');
  } else if (!memory.silenceAlerted && draft.now - (phoneOf(edited)?.fixAt ?? 0) > STALE_AFTER) {
    memory.silenceAlerted = true;
    draft.raise(edited, 'stale_position');
  }
}

/** The last fix of any vehicle, if several have reported and all of them are stale. */
export function feedSilentSince(vehicles: Iterable<Tracked>, now: number): string | null {
  let silent = 0;
  let last = 0;
  for (const tracked of vehicles) {
    const { tracker } = tracked;
    if (!tracker.fix || hasSignedOff(tracked)) continue;
    if (!isStale(tracker, now)) return null;
    silent += 1;
    last = Math.max(last, tracker.fix.at);
  }
  return silent > 1 ? toIso(last) : null;
}
