import { MINUTE } from '@ambufleet/core/time';
import type { Draft, Subject } from '../fleet/draft';

const AC_OFF_LIMIT = 5 * MINUTE;

/** AC off: for over five minutes with the patient on board, as of `moment`. Unknown raises nothing. */
export function checkCooling(draft: Draft, subject: Subject, moment: number): void {
  const { trip, acSource } = subject.posting;
  const { acOn, memory } = subject.tracker;
  if (!trip?.boardedAt || memory.acOffSince === undefined || acSource === 'none') {
    draft.clear(subject, 'ac_off');
  } else if (acOn === false && moment - Math.max(memory.acOffSince, trip.boardedAt) > AC_OFF_LIMIT) {
    draft.raise(subject, 'ac_off');
  }
}
