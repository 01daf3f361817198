import { CANCEL_REASONS } from '@ambufleet/core/api/bookingRecord';
import type { Received, Role } from '@ambufleet/core/api/endpoint';
import type { tripsApi } from '@ambufleet/core/api/trips';
import { STATUS_NAMES, type BookingStatus } from '@ambufleet/core/bookingStatus';
import { computeFare } from '@ambufleet/core/fare';
import { formatRupees } from '@ambufleet/core/money';
import { countWaitingMinutes, hasLeftWithoutCode } from '@ambufleet/core/waiting';
import { conflict, forbidden, invalid } from '../../http/refusals';
import { tellOfTrip } from '../notifications/notify';
import { assign, endAssignment, unassign } from './assignment';
import { clearCodeLock } from './codeLock';
import { expectDrop } from './emergency';
import type { LockedBooking } from './lockedBooking';
import { decline } from './mishaps/decline';
import { undoUnseenDrops } from './mishaps/formerDrops';
import { completeIfSettled, keepCharge, owedOn } from './settlement';
import { withTimeAway } from './waiting';

type Request = Received<typeof tripsApi.transition>['body'];

/** The desk may make every move. */
const MOVES_ALLOWED: Partial<Record<Role, BookingStatus[]>> = {
  driver: ['pending', 'picked_up', 'dropped', 'completed'],
  hospital: ['cancelled'],
};

async function cancel(booking: LockedBooking, { reason, note, charge }: Request): Promise<void> {
  const { actor, now } = booking.caller;
  booking.expectMove('cancelled');
  if (actor.role === 'hospital' && booking.record.status !== 'pending') {
    throw forbidden('A vehicle is on its way. Call the dispatcher to cancel.');
  }
  if (actor.role === 'hospital' && charge)
    throw forbidden('Only a dispatcher may set a cancellation charge.');
  const known = CANCEL_REASONS.find((name) => name === reason?.toLowerCase().replace(/[\s-]+/g, '_'));
  const words = [known ? known.replace('_', ' ') : reason, note].filter(Boolean).join(': ');
  await endAssignment(booking, now);
  await booking.move(
    'cancelled',
    { cancelledAt: now, cancelReason: known ?? 'other' },
    { action: 'cancelled', note: words },
  );
  if (charge || booking.record.paid > 0) await keepCharge(booking, charge ?? 0, 'charge');
  await clearCodeLock(booking);
  if (booking.record.driverId) await tellOfTrip(booking, booking.record.driverId, 'cancelled');
}

async function drop(booking: LockedBooking, at: string, { reason: note, pin }: Request): Promise<void> {
  const { record } = booking;
  if (hasLeftWithoutCode(record))
    throw conflict('code_needed', `The patient code for ${record.number} must be entered first.`);
  booking.expectMove('dropped');
  expectDrop(record);
  const undone = await undoUnseenDrops(booking, at, pin);
  const trip = { ...record, ...undone };
  // Fixes may have come in since the stops were left.
  const stops = await withTimeAway(booking, trip.stops);
  const waitingMinutes = countWaitingMinutes(stops, record.scheduledAt);
  const fareFinal = computeFare(trip, { ...trip, waitingMinutes })?.fare ?? null;
  await booking.move(
    'dropped',
    { ...undone, stops, formerDrops: null, droppedAt: at, waitingMinutes, fareFinal },
    { action: 'dropped', at, note },
  );
  await endAssignment(booking, at);
  await completeIfSettled(booking, at);
}

/** Paying completes a trip by itself, so this only confirms it or says what is left. */
function complete(booking: LockedBooking): void {
  if (booking.record.status === 'completed') return;
  const owed = owedOn(booking, 'completed');
  throw conflict('unpaid', `${formatRupees(owed)} is still to be paid on ${booking.record.number}.`, {
    number: booking.record.number,
    owed,
  });
}

export async function transition(booking: LockedBooking, request: Request): Promise<void> {
  const { to, vehicleId, driverId, reason } = request;
  if (MOVES_ALLOWED[booking.caller.actor.role]?.includes(to) === false) {
    throw forbidden(`Your role may not move a booking to ${STATUS_NAMES[to]}.`);
  }
  const at = booking.timeOf(request);
  switch (to) {
    case 'dispatched':
      if (!vehicleId) throw invalid('vehicleId', 'is required to assign');
      return assign(booking, { vehicleId, driverId, upgrade: request.upgrade });
    case 'pending':
      return booking.caller.actor.role === 'driver'
        ? decline(booking, request)
        : unassign(booking, at, reason);
    case 'picked_up':
      throw conflict('code_needed', 'A patient is picked up only by entering their code.');
    case 'dropped':
      return drop(booking, at, request);
    case 'completed':
      return complete(booking);
    case 'cancelled':
      return cancel(booking, request);
  }
}
