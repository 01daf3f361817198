import type { Milestone } from '@ambufleet/core/api/trips';
import { isActive } from '@ambufleet/core/bookingStatus';
import { hasDeclinedHandover, openHandover, unansweredSince } from '@ambufleet/core/handover';
import { toMillis } from '@ambufleet/core/time';
import { conflict } from '../../../http/refusals';
import { unassign } from '../assignment';
import type { LockedBooking } from '../lockedBooking';

/** A Decline is out of date once the trip has been taken up since it was pressed. */
function isOvertaken({ record }: LockedBooking, { at }: Milestone): boolean {
  if (!at || !isActive(record.status) || unansweredSince(record)) return false;
  return toMillis(at) <= toMillis(record.lastMilestoneAt);
}

export async function decline(booking: LockedBooking, step: Milestone): Promise<void> {
  const { record } = booking;
  const at = booking.timeOf(step);
  if (hasDeclinedHandover(record)) return;
  if (isOvertaken(booking, step)) {
    const { number } = record;
    const message = `The office has ${number} as accepted, so it is still yours. Call them if you cannot go.`;
    throw conflict('already_begun', message, { number });
  }
  const handover = openHandover(record);
  if (!handover || record.status !== 'picked_up') return unassign(booking, at, step.reason);

  // A trip whose patient has been picked up cannot return to Pending, so an alert asks the desk for another relief.
  await booking.change(
    { handover: { ...handover, declinedAt: at }, acceptedAt: null },
    { action: 'declined', at, note: step.reason },
  );
}
