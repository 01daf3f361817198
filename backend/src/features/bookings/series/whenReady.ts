import { canBeReady } from '@ambufleet/core/series';
import { conflict } from '../../../http/refusals';
import type { LockedBooking } from '../lockedBooking';
import { fareText, quoteTrip } from '../tripQuote';

/** Makes a "when ready" return due. Its waiting and its night rate then go by this moment. */
export async function markReady(trip: LockedBooking): Promise<void> {
  const { record, caller } = trip;
  // The ward and the family may both ring.
  if (record.returnOf && !record.whenReady && record.status !== 'cancelled') return;
  trip.expectStatus(['pending'], 'marked ready');
  if (!canBeReady(record, caller.now)) {
    const why = !record.whenReady
      ? 'has a time of its own'
      : record.paused
        ? 'is paused'
        : 'is the return from a later day’s trip';
    throw conflict('not_awaited', `${record.number} ${why}, so its patient cannot be ready.`);
  }
  const quote = quoteTrip(record, { ...record, scheduledAt: caller.now });
  const [from, to] = [record.fareQuoted, quote.fareQuoted].map(fareText);
  await trip.change(
    { ...quote, whenReady: false, version: record.version + 1 },
    { action: 'patient_ready', ...(from !== to && { from, to }) },
  );
}
