import type { Stop } from '@ambufleet/core/api/bookingRecord';
import type { Milestone, StopMilestone, TimedMilestone } from '@ambufleet/core/api/trips';
import type { Meter } from '@ambufleet/core/api/waiting';
import { ACTIVE_STATUSES, CODE_TRIES } from '@ambufleet/core/bookingStatus';
import { findStop } from '@ambufleet/core/stopIdentity';
import { measureWait } from '@ambufleet/core/waiting';
import { conflict, found, Refusal } from '../../http/refusals';
import { clearCodeLock, raiseCodeLock } from './codeLock';
import type { LockedBooking } from './lockedBooking';
import { isRightCode, newCode } from './patientCode';
import { earlierOf, isQueued, laterOf, latestTimeOf, placeInTrip, stopTimes } from './stepTime';
import { withStop, withTimeAway } from './waiting';

type Mark = 'arrivedAt' | 'leftAt';

/** The first time recorded stands, unless the driver's queue brings an earlier one than the desk could know. */
function standingTime(
  booking: LockedBooking,
  step: TimedMilestone,
  recorded: string | null,
  at: string,
): string {
  return recorded && !isQueued(booking, step) ? recorded : earlierOf(recorded, at);
}

/** A queued step still belongs in the record of a trip that the desk has taken on to its drop. */
function expectUnderWay(booking: LockedBooking, step: TimedMilestone, done: string): void {
  if (!(booking.record.droppedAt && isQueued(booking, step))) booking.expectStatus(ACTIVE_STATUSES, done);
}

export async function accept(booking: LockedBooking, step: TimedMilestone): Promise<void> {
  const { stops, acceptedAt, lastMilestoneAt } = booking.record;
  const placed = await placeInTrip(booking, step, [], stopTimes(stops));
  expectUnderWay(booking, step, 'accepted');
  const at = standingTime(booking, step, acceptedAt, placed);
  if (at === acceptedAt) return;
  await booking.change(
    { acceptedAt: at, lastMilestoneAt: laterOf(lastMilestoneAt, at) },
    { action: 'accepted', at, note: step.reason },
  );
}

function meterAfter(booking: LockedBooking, stop: Stop, mark: Mark, step: StopMilestone): Meter {
  const { droppedAt, scheduledAt } = booking.record;
  // A stop that was left unfinished by another crew starts afresh.
  const meter = stop.arrivedAt || stop.leftAt ? { ...stop.meter } : {};
  if (droppedAt) meter.billedMinutes = measureWait(stop, scheduledAt).billed;
  if (mark === 'leftAt') return { ...meter, waitedMs: meter.waitedMs ?? step.waitedMs ?? undefined };
  const isTimed = typeof step.ageMs === 'number';
  const arrivedBy = earlierOf(meter.arrivedBy ?? stop.arrivedAt, latestTimeOf(booking, step));
  return { ...meter, arrivedBy: isTimed ? arrivedBy : undefined, farKm: step.farKm ?? undefined };
}

/** The number that the stop now has, which the sender knew as `seq`. */
function presentSeq({ record }: LockedBooking, seq: number, mark: Mark, { pin }: StopMilestone): number {
  const stop = findStop(record.stops, { seq, pin }, mark);
  if (stop || typeof pin !== 'number') return stop?.seq ?? seq;
  const { number } = record;
  throw conflict('stop_changed', `The office has changed that stop of ${number}. Look at the trip again.`, {
    number,
  });
}

/** Arrived or Left. */
export async function markStop(
  booking: LockedBooking,
  knownAs: number,
  mark: Mark,
  step: StopMilestone,
): Promise<void> {
  const seq = presentSeq(booking, knownAs, mark, step);
  const { stops, acceptedAt, firstArrivedAt, pickedUpAt, lastMilestoneAt } = booking.record;
  const times = [acceptedAt, ...stopTimes(stops)];
  const place = 2 * seq - (mark === 'arrivedAt' ? 1 : 0);
  const placed = await placeInTrip(booking, step, times.slice(0, place), times.slice(place + 1));
  expectUnderWay(booking, step, 'marked at a stop');
  const stop = found(stops.slice(seq - 1), 'stop');
  if (stop.kind === 'drop' && mark === 'leftAt') throw conflict('not_a_pickup', 'At the drop, mark Dropped.');
  const at = standingTime(booking, step, stop[mark], placed);
  const bringsStopwatch = typeof step.waitedMs === 'number' && stop.meter?.waitedMs === undefined;
  if (at === stop[mark] && !bringsStopwatch) return;

  const marked = { ...stop, [mark]: at, meter: meterAfter(booking, stop, mark, step) };
  const mayBeFirst = stop.kind === 'pickup' && (firstArrivedAt ?? !pickedUpAt);
  await booking.change(
    {
      stops: await withTimeAway(booking, withStop(stops, marked)),
      firstArrivedAt: mayBeFirst ? earlierOf(firstArrivedAt, at) : firstArrivedAt,
      lastMilestoneAt: laterOf(lastMilestoneAt, at),
    },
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
      stops: await withTimeAway(booking, stops),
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
