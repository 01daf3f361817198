import type { bookingsApi } from '@ambufleet/core/api/bookings';
import type { BookingRecord, Call, Commit, Context } from '../../http/host';
import { conflict } from '../../http/refusals';
import { customerOf, readTariff } from '../quotes/pricing';
import { isPlanned } from './create';
import { lockBooking, readBookingRecord, wrongStatus } from './lockedBooking';
import { fareText, quoteTrip, routeTrip, samePositions, toStops, type TripQuote } from './tripQuote';

type EditCall = Call<typeof bookingsApi.update>;

export function expectVersion(booking: BookingRecord, version: number): void {
  if (booking.version === version) return;
  throw conflict(
    'edited_elsewhere',
    `Someone else has just changed ${booking.number}. Look at it again first.`,
    {
      version: booking.version,
    },
  );
}

/** Null while the stops, distance, type and hospital stand, so that the frozen rate card does too. */
async function requote(
  { db, maps }: Context,
  { actor, body }: EditCall,
  before: BookingRecord,
  hospitalId: string | null,
): Promise<TripQuote | null> {
  const moved = body.stops !== undefined && !samePositions(body.stops, before.stops);
  const manualBefore = before.source === 'manual' ? before.routeKm : null;
  const typed = actor.role === 'hospital' ? undefined : body.manualKm;
  const manualKm = typed === undefined && !moved ? manualBefore : (typed ?? null);
  const vehicleType = body.vehicleType ?? before.vehicleType;
  const sameDistance = !moved && manualKm === manualBefore;
  if (sameDistance && vehicleType === before.vehicleType && hospitalId === before.hospitalId) return null;

  const tariff = await readTariff(db, actor.orgId, hospitalId);
  const route = sameDistance
    ? before
    : await routeTrip(maps, body.stops ?? before.stops, tariff.citySpeedKmh, manualKm);
  return quoteTrip(route, tariff.cardFor(vehicleType));
}

export async function editBooking(context: Context, call: EditCall, commit: Commit): Promise<string> {
  const { actor, params, body } = call;
  const { stops, scheduledAt, patientSex, version, manualKm, ...details } = body;
  const before = await readBookingRecord(context.db, actor, params.id);
  if (before.status !== 'pending') throw wrongStatus(before, 'edited');
  const wanted = body.hospitalId === undefined ? before.hospitalId : body.hospitalId;
  const hospitalId = await customerOf(context.db, actor, { hospitalId: wanted, manualKm });
  const quote = await requote(context, call, before, hospitalId);

  return commit(async (tx) => {
    const booking = await lockBooking(context, tx, call, before.id);
    booking.expectStatus(['pending'], 'edited');
    expectVersion(booking.record, version ?? before.version);
    const time = scheduledAt === undefined ? before.scheduledAt : (scheduledAt ?? call.now);
    await booking.change(
      {
        ...details,
        ...quote,
        ...(stops && { stops: toStops(stops) }),
        ...(patientSex !== undefined && { patientSex: patientSex ?? 'unknown' }),
        hospitalId,
        scheduledAt: time,
        planned: time === before.scheduledAt ? before.planned : isPlanned(time, call.now),
        version: before.version + 1,
      },
      {
        action: 'edited',
        ...(quote && { from: fareText(before.fareQuoted), to: fareText(quote.fareQuoted) }),
      },
    );
    return before.id;
  });
}
