import type { tripsApi } from '@ambufleet/core/api/trips';
import { ACTIVE_STATUSES, OPEN_STATUSES } from '@ambufleet/core/bookingStatus';
import type { Point } from '@ambufleet/core/geo';
import type { BookingRecord, Call, Commit, Context } from '../../http/host';
import { conflict, invalid } from '../../http/refusals';
import { priceDistance, readTariff } from '../quotes/pricing';
import { tellOfTrip } from './assignment';
import { expectVersion } from './edit';
import { lockBooking, readBookingRecord, wrongStatus } from './lockedBooking';
import { completeIfSettled } from './settlement';
import { fareText, quoteTrip, routeTrip, toStops, type TripQuote } from './tripQuote';

/** The rate card frozen on the booking stays; only a booking without one takes today's. */
async function requote(
  { db, maps }: Context,
  booking: BookingRecord,
  stops: readonly Point[],
  manualKm: number | null | undefined,
): Promise<TripQuote> {
  const tariff = await readTariff(db, booking.orgId, booking.hospitalId);
  const route = await routeTrip(maps, stops, tariff.citySpeedKmh, manualKm);
  return quoteTrip(route, booking.rateCard ?? tariff.cardFor(booking.vehicleType));
}

export async function priceBooking(
  context: Context,
  call: Call<typeof tripsApi.price>,
  commit: Commit,
): Promise<string> {
  const { manualKm } = call.body;
  const before = await readBookingRecord(context.db, call.actor, call.params.id);
  if (before.stops.length === 0) throw wrongStatus(before, 'priced');
  const quote = await requote(
    context,
    before,
    before.stops,
    manualKm ?? (before.source === 'manual' ? before.routeKm : null),
  );

  return commit(async (tx) => {
    const booking = await lockBooking(context, tx, call, before.id);
    const { record } = booking;
    booking.expectStatus(OPEN_STATUSES, 'priced');
    expectVersion(record, before.version);
    if (record.fareFinal !== null)
      throw conflict('already_priced', `${record.number} has its final fare. Adjust it instead.`);
    if (!quote.rateCard)
      throw conflict('no_rate_card', `There is no ${record.vehicleType} rate card. An admin must add one.`);
    const priced = priceDistance(quote.rateCard, quote, record.waitingMinutes);
    if (!priced) throw invalid('manualKm', 'is required, since the map gives no road distance for this trip');
    await booking.change(
      { ...quote, fareFinal: record.status === 'dropped' ? priced.fare : null, version: record.version + 1 },
      { action: 'priced', from: fareText(record.fareQuoted), to: fareText(priced.fare) },
    );
    await completeIfSettled(booking, call.now);
    return record.id;
  });
}

export async function changeDrop(
  context: Context,
  call: Call<typeof tripsApi.changeDrop>,
  commit: Commit,
): Promise<string> {
  const { drop, manualKm, reason } = call.body;
  const before = await readBookingRecord(context.db, call.actor, call.params.id);
  if (before.stops.length === 0) throw wrongStatus(before, 'diverted');
  const diverted = toStops([...before.stops.slice(0, -1), { ...drop, kind: 'drop' }]);
  const quote = await requote(context, before, diverted, manualKm);

  return commit(async (tx) => {
    const booking = await lockBooking(context, tx, call, before.id);
    const { record } = booking;
    booking.expectStatus(ACTIVE_STATUSES, 'diverted');
    expectVersion(record, before.version);
    await booking.change(
      { ...quote, stops: [...record.stops.slice(0, -1), ...diverted.slice(-1)], version: record.version + 1 },
      {
        action: 'drop_changed',
        from: fareText(record.fareQuoted),
        to: fareText(quote.fareQuoted),
        note: reason,
      },
    );
    await tellOfTrip(booking, record.driverId, 'drop_changed');
    return record.id;
  });
}
