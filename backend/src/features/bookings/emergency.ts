import type { Milestone } from '@ambufleet/core/api/trips';
import type { Priority } from '@ambufleet/core/api/vehicles';
import { ACTIVE_STATUSES } from '@ambufleet/core/bookingStatus';
import { awaitsDrop } from '@ambufleet/core/stops';
import type { BookingRecord } from '../../http/host';
import { conflict, invalid } from '../../http/refusals';
import { tellOfTrip } from '../notifications/notify';
import type { LockedBooking } from './lockedBooking';

interface Trip {
  priority?: Priority;
  stops: Parameters<typeof awaitsDrop>[0];
  manualKm?: number | null;
}

/** Only an emergency may lack its drop, and it has no distance until it has one. */
export function expectTrip({ priority, stops, manualKm }: Trip): void {
  if (!awaitsDrop(stops)) return;
  if (priority !== 'emergency') throw invalid('stops', 'needs a pickup and a drop, except in an emergency');
  if (manualKm) throw invalid('manualKm', 'cannot be set before the drop is');
}

export function expectDrop({ number, stops }: BookingRecord): void {
  if (awaitsDrop(stops))
    throw conflict('drop_needed', `${number} has no drop yet. The desk must set it first.`, { number });
}

/** A coordinator cannot send a vehicle, and the desk may be looking at any screen. */
export async function tellDeskOfEmergency(booking: LockedBooking): Promise<void> {
  if (booking.record.priority === 'emergency' && booking.caller.actor.role === 'hospital')
    await tellOfTrip(booking, null, 'emergency');
}

/** One that was queued offline may arrive after the desk has set the drop, and then has its answer already. */
export async function askForDrop(booking: LockedBooking, step: Milestone): Promise<void> {
  const at = booking.timeOf(step);
  if (!awaitsDrop(booking.record.stops)) return;
  booking.expectStatus(ACTIVE_STATUSES, 'given a drop');
  await booking.change({ dropAskedAt: at }, { action: 'drop_asked', at, note: step.reason });
}
