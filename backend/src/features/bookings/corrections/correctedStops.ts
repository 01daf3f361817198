import type { Stop, StopInput } from '@ambufleet/core/api/bookingRecord';
import { countReached, hasBoarded, pinOf } from '@ambufleet/core/stopIdentity';
import { awaitsDrop } from '@ambufleet/core/stops';
import { isFarFrom } from '@ambufleet/core/waiting';
import type { BookingRecord } from '../../../http/host';
import { conflict, invalid } from '../../../http/refusals';
import { samePositions, toStops } from '../tripQuote';

/** Enough for a phone that was offline through several corrections. */
const FORMER_PINS_KEPT = 10;

function isSamePlace(old: Stop, stop: Stop): boolean {
  return old.kind === stop.kind && samePositions([old], [stop]);
}

function isMovedTo(old: Stop, stop: Stop): boolean {
  if (old.kind !== stop.kind) return false;
  return old.kind === 'drop' || (old.boards && stop.boards) || !isFarFrom(old, stop);
}

/** Gives each stop ahead the pins that it had before, by which steps queued on a phone find it. */
function withFormerPins(ahead: Stop[], before: Stop[]): Stop[] {
  const unclaimed = [...before];
  const claim = (stop: Stop, fits: typeof isSamePlace) => {
    const index = unclaimed.findIndex((old) => fits(old, stop));
    return index < 0 ? undefined : unclaimed.splice(index, 1)[0];
  };
  const unmoved = ahead.map((stop) => claim(stop, isSamePlace));
  return ahead.map((stop, index) => {
    const old = unmoved[index] ?? claim(stop, isMovedTo);
    if (!old) return stop;
    if (unmoved[index]) return { ...stop, formerPins: old.formerPins };
    const far = isFarFrom(old, stop);
    const pins = [...(old.formerPins ?? []), { pin: pinOf(old), far }].slice(-FORMER_PINS_KEPT);
    return { ...stop, formerPins: pins.map((former) => ({ ...former, far: former.far || far })) };
  });
}

/** The booking's stops as `inputs` has them. One that was reached keeps its place and its times. */
export function correctedStops(booking: BookingRecord, inputs: readonly StopInput[]): Stop[] {
  const reached = countReached(booking);
  const boarding = booking.stops.find(({ boards }) => boards);
  // A list that marks nobody leaves the patient boarding where they were.
  const boardsAt = inputs.some(({ boards }) => boards)
    ? -1
    : inputs.findIndex((input) => input.kind === 'pickup' && boarding && samePositions([input], [boarding]));
  const stops = toStops(
    inputs.map((input, index) => (index === boardsAt ? { ...input, boards: true } : input)),
  );

  if (awaitsDrop(stops) && !awaitsDrop(booking.stops)) throw invalid('stops', 'must end with a drop');
  const kept = booking.stops.slice(0, reached).map((old, index) => {
    const stop = stops[index];
    if (!stop || !isSamePlace(old, stop))
      throw conflict(
        'stop_reached',
        `The vehicle has already reached stop ${old.seq}, so it cannot be changed.`,
      );
    return { ...old, address: stop.address, directions: stop.directions, boards: stop.boards };
  });
  const corrected = [...kept, ...withFormerPins(stops.slice(reached), booking.stops.slice(reached))];
  const boards = corrected.find((stop) => stop.boards);
  if (boards?.seq !== boarding?.seq && (hasBoarded(booking) || boards?.leftAt)) {
    const why = hasBoarded(booking) ? 'The patient is already on board' : 'The vehicle has left that stop';
    throw conflict('stop_reached', `${why}, so where the patient boards cannot be changed.`);
  }
  return corrected;
}
