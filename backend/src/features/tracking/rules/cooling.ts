import { STALE_AFTER } from '@ambufleet/core/api/fleet';
import { MINUTE } from '@ambufleet/core/time';
import { CLOCK_TOLERANCE } from '../fix';
import type { Draft, EditedVehicle } from '../fleet/draft';

const AC_OFF_LIMIT = 5 * MINUTE;

/** AC off: for over five minutes with the patient on board, as of `moment`. Unknown raises nothing. */
export function checkCooling(draft: Draft, edited: EditedVehicle, moment: number): void {
  const { trip, acSource } = edited.unit;
  const { acOn, memory } = edited.tracker;
  if (!trip?.boardedAt || memory.acOffSince === undefined || acSource === 'none') {
    draft.clear(edited, 'ac_off');
    return;
  }
  // A pickup still to come was made before the server's clock was put back.
  const boardedAt = trip.boardedAt > draft.now + CLOCK_TOLERANCE ? 0 : trip.boardedAt;
  // What a tracker said before it fell silent, well before the pickup, says nothing of this ride.
  const isKnownOff = acOn === false && boardedAt - (memory.signalsAt ?? 0) <= STALE_AFTER;
  if (isKnownOff && moment - Math.max(memory.acOffSince, boardedAt) > AC_OFF_LIMIT)
    draft.raise(edited, 'ac_off');
}
