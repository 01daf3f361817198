import type { tripsApi } from '@ambufleet/core/api/trips';
import { OPEN_STATUSES } from '@ambufleet/core/bookingStatus';
import { computeFare } from '@ambufleet/core/fare';
import type { Call, Commit, Context } from '../../http/host';
import { conflict, invalid } from '../../http/refusals';
import { expectTypedDistance } from '../quotes/terms';
import { expectVersion } from './edit';
import { expectDrop } from './emergency';
import { lockBooking, readBookingRecord, wrongStatus } from './lockedBooking';
import { requote } from './requote';
import { completeIfSettled } from './settlement';
import { fareText } from './tripQuote';

export async function priceBooking(
  context: Context,
  call: Call<typeof tripsApi.price>,
  commit: Commit,
): Promise<string> {
  const { manualKm } = call.body;
  const before = await readBookingRecord(context.db, call.actor, call.params.id);
  if (before.stops.length === 0) throw wrongStatus(before, 'priced');
  expectDrop(before);
  const { quote } = await requote(
    context,
    before,
    before,
    manualKm ?? (before.source === 'manual' ? before.routeKm : null),
  );
  await expectTypedDistance(context.db, call.actor, manualKm, quote, before);

  return commit(async (tx) => {
    const booking = await lockBooking(context, tx, call, before.id);
    const { record } = booking;
    booking.expectStatus(OPEN_STATUSES, 'priced');
    expectVersion(record, before.version);
    if (record.fareFinal !== null)
      throw conflict('already_priced', `${record.number} has its final fare. Adjust it instead.`);
    const priced = computeFare(quote, record);
    if (!priced && !quote.rateCard && !quote.fixedPrice)
      throw conflict('no_rate_card', `There is no ${record.vehicleType} rate card. An admin must add one.`);
    if (!priced) throw invalid('manualKm', 'is required, since the map gives no road distance for this trip');
    await booking.change(
      { ...quote, fareFinal: record.status === 'dropped' ? priced.fare : null, version: record.version + 1 },
      { action: 'priced', from: fareText(record.fareQuoted), to: fareText(priced.fare) },
    );
    await completeIfSettled(booking, call.now);
    return record.id;
  });
}
