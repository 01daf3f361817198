import type { Stop } from '@ambufleet/core/api/bookingRecord';
import type { Milestone } from '@ambufleet/core/api/trips';
import { ACTIVE_STATUSES, CODE_TRIES } from '@ambufleet/core/bookingStatus';
import { conflict, found, Refusal } from '../../http/refusals';
import { clearCodeLock, raiseCodeLock } from './codeLock';
import type { LockedBooking } from './lockedBooking';
import { isRightCode, newCode } from './patientCode';

function withStop(stops: readonly Stop[], changed: Stop): Stop[] {
  return stops.map((stop) => (stop.seq === changed.seq ? changed : stop));
}

export async function accept(booking: LockedBooking, step: Milestone): Promise<void> {
  const at = booking.timeOf(step);
  booking.expectStatus(ACTIVE_STATUSES, 'accepted');
  if (booking.record.acceptedAt) return;
  await booking.change(
    { acceptedAt: at, lastMilestoneAt: at },
    { action: 'accepted', at, note: step.reason },
  );
}

/** Arrived or Left. The first time recorded stands. */
export async function markStop(
  booking: LockedBooking,
  seq: number,
  mark: 'arrivedAt' | 'leftAt',
  step: Milestone,
): Promise<void> {
  const at = booking.timeOf(step);
  booking.expectStatus(ACTIVE_STATUSES, 'marked at a stop');
  const { stops, firstArrivedAt, pickedUpAt } = booking.record;
  const stop = found(stops.slice(seq - 1), 'stop');
  if (stop.kind === 'drop' && mark === 'leftAt') throw conflict('not_a_pickup', 'At the drop, mark Dropped.');
  if (stop[mark]) return;
  const firstArrival = stop.kind === 'pickup' && !pickedUpAt ? (firstArrivedAt ?? at) : firstArrivedAt;
  await booking.change(
    { stops: withStop(stops, { ...stop, [mark]: at }), firstArrivedAt: firstArrival, lastMilestoneAt: at },
    { action: mark === 'arrivedAt' ? 'arrived' : 'left', to: `stop ${seq}`, at, note: step.reason },
  );
}

/** A wrong try is stored rather than thrown, so that it counts. `codeRefusal` then gives the answer. */
export async function tryCode(booking: LockedBooking, step: Milestone & { code: string }): Promise<void> {
  const at = booking.timeOf(step);
  booking.expectMove('picked_up');
  const { record, context } = booking;
  if (record.codeAttempts >= CODE_TRIES) throw codeRefusal(record.codeAttempts);

  if (isRightCode(context.secret, record, step.code)) {
    const stops = record.stops.map((stop) => (stop.boards ? { ...stop, leftAt: stop.leftAt ?? at } : stop));
    const fields = {
      stops,
      pickedUpAt: at,
      pickupDriverId: record.driverId,
      firstArrivedAt: record.firstArrivedAt ?? at,
    };
    return booking.move('picked_up', fields, { action: 'picked_up', at, note: step.reason });
  }

  const codeAttempts = record.codeAttempts + 1;
  const locked = codeAttempts === CODE_TRIES;
  await booking.change(
    { codeAttempts },
    { action: locked ? 'code_locked' : 'wrong_code', note: step.reason },
  );
  if (locked) await raiseCodeLock(booking);
}

export function codeRefusal(codeAttempts: number): Refusal {
  const attemptsLeft = CODE_TRIES - codeAttempts;
  return attemptsLeft > 0
    ? new Refusal(422, 'wrong_code', `Wrong code. Tries left: ${attemptsLeft}.`, {
        field: 'code',
        attemptsLeft,
      })
    : new Refusal(423, 'code_locked', 'Code entry is locked. Ask the dispatcher for a new code.', {
        attemptsLeft,
      });
}

export async function reissueCode(booking: LockedBooking): Promise<void> {
  booking.expectStatus(['pending', 'dispatched'], 'given a new code');
  await booking.change(newCode(booking.context.secret, booking.record.codeNonce), {
    action: 'code_reissued',
  });
  await clearCodeLock(booking);
}
