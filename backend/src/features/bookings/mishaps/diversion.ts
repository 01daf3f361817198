import type { Diversion } from '@ambufleet/core/api/bookingRecord';
import type { Answer } from '@ambufleet/core/api/endpoint';
import type { mishapsApi } from '@ambufleet/core/api/mishaps';
import type { DiversionInput, tripsApi } from '@ambufleet/core/api/trips';
import { ACTIVE_STATUSES, type BookingStatus } from '@ambufleet/core/bookingStatus';
import { roundKm, type Point } from '@ambufleet/core/geo';
import { isBoundForDrop } from '@ambufleet/core/nextStop';
import { awaitsDrop, dropOf, pickupsOf } from '@ambufleet/core/stops';
import type { BookingRecord, Call, Commit, Context } from '../../../http/host';
import { conflict, invalid } from '../../../http/refusals';
import { tellOfTrip } from '../../notifications/notify';
import { expectVersion } from '../edit';
import { lockBooking, readBookingRecord, wrongStatus } from '../lockedBooking';
import { expectFare, previewFare, requote, withinLimit, type Course } from '../requote';
import { fareText, quoteTrip, toStops, type TripQuote } from '../tripQuote';
import { readWhereabouts } from '../whereabouts';
import { withDropGivenUp } from './formerDrops';

interface Plan extends Course {
  quote: TripQuote;
  turnedAt: Point | null;
  drivenKm: number | null;
}

async function findTurn({ db }: Context, booking: BookingRecord, now: string): Promise<Point | null> {
  const { place, stale } = await readWhereabouts(db, booking, now);
  const reached = booking.stops.findLast(({ kind, arrivedAt }) => kind === 'drop' && arrivedAt);
  const turn = place && !stale ? place : reached;
  return turn ? { lat: turn.lat, lon: turn.lon } : null;
}

/** A typed distance still holds for the part of the way that was driven, so only the new leg is the map's. */
async function carryTypedKm(
  context: Context,
  booking: BookingRecord & { routeKm: number },
  { diversions }: Course,
  routed: Awaited<ReturnType<typeof requote>>,
): Promise<{ quote: TripQuote; drivenKm: number } | null> {
  const unturned = await requote(context, booking, { stops: booking.stops, diversions }, null);
  if (!unturned.quote.routeKm || routed.quote.routeKm === null) return null;
  const drivenKm = roundKm(booking.routeKm * (1 - unturned.lastLegKm / unturned.quote.routeKm));
  const source = routed.quote.source === 'road' ? 'manual' : 'estimate';
  const route = { ...routed.quote, routeKm: roundKm(drivenKm + routed.lastLegKm), source } as const;
  return { quote: quoteTrip(route, routed.quote), drivenKm };
}

/** A Pending booking is edited instead, but an emergency takes its first drop here whatever its status. */
function statusesToTakeDrop({ stops }: BookingRecord): readonly BookingStatus[] {
  return awaitsDrop(stops) ? ['pending', ...ACTIVE_STATUSES] : ACTIVE_STATUSES;
}

async function planDiversion(
  context: Context,
  booking: BookingRecord,
  { drop, manualKm, turnedAt: told }: DiversionInput,
  now: string,
): Promise<Plan> {
  if (!statusesToTakeDrop(booking).includes(booking.status)) throw wrongStatus(booking, 'diverted');
  const [pickups, givenUp] = [pickupsOf(booking.stops), dropOf(booking.stops)];
  const stops = [...pickups, ...toStops([...pickups, { ...drop, kind: 'drop' }]).slice(-1)];
  // The desk may know of a turn that the stops do not show, where the driver marked none of the later pickups.
  if (!givenUp || !(isBoundForDrop(booking) || (told && booking.pickedUpAt))) {
    const course = { stops, diversions: booking.diversions };
    const { quote } = await requote(context, booking, course, manualKm);
    return { ...course, quote, turnedAt: null, drivenKm: null };
  }

  const turnedAt = told ?? (await findTurn(context, booking, now));
  const diversion: Diversion = { from: givenUp.address, turnedAt, at: now };
  const course = { stops, diversions: [...(booking.diversions ?? []), diversion] };
  const typedKm = turnedAt && booking.source === 'manual' ? booking.routeKm : null;
  // A typed distance already covers the earlier turns that nobody could place.
  const known = typedKm ? { stops, diversions: course.diversions.filter((turn) => turn.turnedAt) } : course;
  const routed = await requote(context, booking, known, manualKm);
  const { quote, lastLegKm } = routed;
  if (manualKm || quote.routeKm === null) return { ...course, quote, turnedAt, drivenKm: null };
  const carried = typedKm && (await carryTypedKm(context, { ...booking, routeKm: typedKm }, known, routed));
  return { ...course, turnedAt, ...(carried || { quote, drivenKm: roundKm(quote.routeKm - lastLegKm) }) };
}

export async function previewDrop(
  context: Context,
  { actor, params, body, now }: Call<typeof mishapsApi.previewDrop>,
): Promise<Answer<typeof mishapsApi.previewDrop>> {
  const booking = await readBookingRecord(context.db, actor, params.id);
  const { quote, turnedAt, drivenKm, diversions } = await planDiversion(context, booking, body, now);
  if (diversions !== booking.diversions && !turnedAt && !body.manualKm)
    throw invalid(
      'turnedAt',
      'or a typed distance is required, since the vehicle has no recent GPS position',
    );
  const allowed = await withinLimit(context.db, actor, body.manualKm, quote, booking);
  return { ...previewFare(booking, allowed), turnedAt, drivenKm };
}

export async function changeDrop(
  context: Context,
  call: Call<typeof tripsApi.changeDrop>,
  commit: Commit,
): Promise<string> {
  const before = await readBookingRecord(context.db, call.actor, call.params.id);
  const isFirst = awaitsDrop(before.stops);
  if (!isFirst && !call.body.reason)
    throw invalid('reason', `is required, since ${before.number} already has a drop`);
  const news = isFirst ? 'drop_set' : 'drop_changed';
  const { stops, diversions, ...plan } = await planDiversion(context, before, call.body, call.now);
  const quote = await withinLimit(context.db, call.actor, call.body.manualKm, plan.quote, before);
  expectFare(quote, call.body.expectedFare);

  return commit(async (tx) => {
    const booking = await lockBooking(context, tx, call, before.id);
    const { record } = booking;
    booking.expectStatus(statusesToTakeDrop(before), 'diverted');
    expectVersion(record, before.version);
    if (isBoundForDrop(record) !== isBoundForDrop(before))
      throw conflict('moved_on', `${record.number} has just moved on. Look at the fare again.`);
    await booking.change(
      {
        ...quote,
        diversions,
        formerDrops: withDropGivenUp(record, call.now),
        stops: [...pickupsOf(record.stops), ...stops.slice(-1)],
        version: record.version + 1,
      },
      {
        action: news,
        from: fareText(record.fareQuoted),
        to: fareText(quote.fareQuoted),
        note: call.body.reason,
      },
    );
    if (record.driverId) await tellOfTrip(booking, record.driverId, news);
    return record.id;
  });
}
