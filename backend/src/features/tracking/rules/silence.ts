import { MINUTE, toIso } from '@ambufleet/core/time';
import type { Draft, Subject } from '../fleet/draft';
import type { Tracked, Tracker } from '../fleet/types';

const STALE_AFTER = 5 * MINUTE;

export function isStale({ fix }: Pick<Tracker, 'fix'>, now: number): boolean {
  return fix !== null && now - fix.at > STALE_AFTER;
}

/** A fix ends a silence only if it is fresh itself, so that a slow backlog brings no second alert. */
export function endSilence(draft: Draft, subject: Subject): void {
  if (isStale(subject.tracker, draft.now)) return;
  subject.tracker.memory.silenceAlerted = undefined;
  draft.clear(subject, 'stale_position');
}

/** Stale position: no fix for over five minutes. One alert a silence, and none in maintenance. */
export function checkSilence(draft: Draft, subject: Subject): void {
  const { memory } = subject.tracker;
  if (!isStale(subject.tracker, draft.now)) endSilence(draft, subject);
  else if (subject.posting.vehicle.maintenance) draft.clear(subject, 'stale_position');
  else if (!memory.silenceAlerted) {
    memory.silenceAlerted = true;
    draft.raise(subject, 'stale_position');
  }
}

/** The last fix of any vehicle, if several have reported and all of them are stale. */
export function feedSilentSince(vehicles: Iterable<Tracked>, now: number): string | null {
  let silent = 0;
  let last = 0;
  for (const { tracker } of vehicles) {
    if (!tracker.fix) continue;
    if (!isStale(tracker, now)) return null;
    silent += 1;
    last = Math.max(last, tracker.fix.at);
  }
  return silent > 1 ? toIso(last) : null;
}
