import type { bookingsApi } from '@ambufleet/core/api/bookings';
import { editTerms } from '@ambufleet/core/priceTerms';
import { changesRoad } from '@ambufleet/core/roadChoice';
import { areRoutedAlike } from '@ambufleet/core/stops';
import type { Db } from '../../db/types';
import type { BookingRecord, Call, Commit, Context } from '../../http/host';
import { conflict } from '../../http/refusals';
import { customerOf } from '../quotes/pricing';
import { readTariff } from '../quotes/tariff';
import { expectAgreeable, expectChosen } from '../quotes/terms';
import { expectOpenHospital, isPlanned } from './create';
import { expectTrip, tellDeskOfEmergency } from './emergency';
import {
  lockBooking,
  readBookingRecord,
  wrongStatus,
  type Caller,
  type LockedBooking,
} from './lockedBooking';
import { keepingVisits } from './mishaps/keptVisits';
import { bringReturnAlong } from './series/returns';
import { fareText, quoteTrip, routeTrip, toStops, type TripQuote } from './tripQuote';

type EditCall = Call<typeof bookingsApi.update>;
type Changes = EditCall['body'] & { whenReady?: boolean };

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

async function requote(
  { db, maps }: Context,
  { actor, now }: Caller,
  before: BookingRecord,
  body: Changes,
  hospitalId: string | null,
): Promise<TripQuote> {
  const moved = body.stops !== undefined && !areRoutedAlike(body.stops, before.stops);
  const manualBefore = before.source === 'manual' ? before.routeKm : null;
  const typed = actor.role === 'hospital' ? undefined : body.manualKm;
  const manualKm = typed === undefined && !moved ? manualBefore : (typed ?? null);
  const stops = body.stops ?? before.stops;
  const road = actor.role === 'hospital' || body.road === undefined ? before.road : body.road;
  const rerouted = moved || manualKm !== manualBefore || changesRoad(before.road, road, stops);
  const vehicleType = body.vehicleType ?? before.vehicleType;
  const tariff = await readTariff(db, actor, hospitalId, body);
  const byCoordinator = actor.role === 'hospital';
  const terms = editTerms(tariff, before, { stops, vehicleType, hospitalId, rerouted, byCoordinator }, body);
  expectChosen(terms, body);

  // A map may have come since the fare was left pending, or was agreed without a distance.
  const isMeasured = before.fareQuoted !== null && before.routeKm !== null && before.source !== 'estimate';
  const route =
    isMeasured && !rerouted ? before : await routeTrip(maps, stops, tariff.citySpeedKmh, manualKm, road);
  const scheduledAt = body.scheduledAt === undefined ? before.scheduledAt : (body.scheduledAt ?? now);
  const quote = quoteTrip(route, { ...terms, scheduledAt });
  if (!byCoordinator) expectAgreeable(actor, tariff, quote, before);
  return quote;
}

/** Does an edit's slow work, and returns what stores it. */
export async function planEdit(
  context: Context,
  call: Caller,
  before: BookingRecord,
  body: Changes,
): Promise<(tx: Db) => Promise<LockedBooking>> {
  const { actor } = call;
  const { stops, patientSex, version, ...details } = body;
  if (before.status !== 'pending') throw wrongStatus(before, 'edited');
  expectTrip({ ...body, priority: body.priority ?? before.priority, stops: stops ?? before.stops });
  const wanted = body.hospitalId === undefined ? before.hospitalId : body.hospitalId;
  const hospitalId = await customerOf(context.db, actor, { ...body, hospitalId: wanted });
  if (hospitalId !== before.hospitalId) await expectOpenHospital(context.db, actor, hospitalId);
  const quote = await requote(context, call, before, body, hospitalId);

  return async (tx) => {
    const booking = await lockBooking(context, tx, call, before.id);
    booking.expectStatus(['pending'], 'edited');
    expectVersion(booking.record, version ?? before.version);
    const time = quote.scheduledAt;
    const becomesEmergency = body.priority === 'emergency' && before.priority !== 'emergency';
    if (becomesEmergency && booking.record.paused)
      await booking.change({ paused: false }, { action: 'resumed' });
    await booking.change(
      {
        // A return that is given a time no longer waits for the patient's word.
        whenReady: before.whenReady && time === before.scheduledAt && !becomesEmergency,
        ...details,
        ...quote,
        ...(stops && keepingVisits(booking.record, toStops(stops))),
        ...(patientSex !== undefined && { patientSex: patientSex ?? 'unknown' }),
        hospitalId,
        planned: time === before.scheduledAt ? before.planned : isPlanned(time, call.now),
        version: before.version + 1,
      },
      {
        action: 'edited',
        ...(quote.fareQuoted !== before.fareQuoted && {
          from: fareText(before.fareQuoted),
          to: fareText(quote.fareQuoted),
        }),
      },
    );
    if (becomesEmergency) await tellDeskOfEmergency(booking);
    return booking;
  };
}

export async function editBooking(context: Context, call: EditCall, commit: Commit): Promise<string> {
  const before = await readBookingRecord(context.db, call.actor, call.params.id);
  const edit = await planEdit(context, call, before, call.body);
  return commit(async (tx) => {
    await bringReturnAlong(await edit(tx), before.scheduledAt);
    return before.id;
  });
}
