import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { countOf } from '../../../text/format';
import { toast } from '../../../ui/toast';

/** Says what became of the named trips, one of which may have set out since they were counted. */
export function tellOutcome(
  series: readonly Booking[],
  tripIds: readonly string[],
  done: string,
  isDone: (trip: Booking) => boolean,
): void {
  const missed = series.filter((trip) => tripIds.includes(trip.id) && !isDone(trip));
  const outcome = `${countOf(tripIds.length - missed.length, 'trip')} ${done}`;
  if (missed.length === 0) return toast(outcome);
  const numbers = missed.map(({ number }) => number).join(', ');
  toast(`${outcome}. Left alone, since things moved on meanwhile: ${numbers}`, { trouble: true });
}
