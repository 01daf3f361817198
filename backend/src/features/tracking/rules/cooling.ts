import { MINUTE } from '@ambufleet/core/time';
import type { Draft, EditedVehicle } from '../fleet/draft';

const AC_OFF_LIMIT = 5 * MINUTE;

/** AC off: for over five minutes with the patient on board, as of `moment`. Unknown raises nothing. */
export function checkCooling(draft: Draft, edited: EditedVehicle, moment: number): void {
  const { trip, acSource } = edited.unit;
  const { acOn, memory } = edited.tracker;
  if (!trip?.boardedAt || memory.acOffSince === undefined || acSource === 'none') {
    draft.clear(edited, 'ac_off');
  } else if (acOn === false && moment - Math.max(memory.acOffSince, trip.boardedAt) > AC_OFF_LIMIT) {
    draft.raise(edited, 'ac_off');
  }
}
