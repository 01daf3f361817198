import { randomUUID } from 'node:crypto';
import type { BookingInput } from '@ambufleet/core/api/bookingRecord';
import { MAX_REPEATS, WHEN_READY, type bookingsApi } from '@ambufleet/core/api/bookings';
import { bookingNumber } from '@ambufleet/core/bookingNumber';
import { DUE_AHEAD } from '@ambufleet/core/bookingStatus';
import { chooseTerms } from '@ambufleet/core/priceTerms';
import { hasPassed, repeatTimes } from '@ambufleet/core/repeats';
import { returnTime, wayBack } from '@ambufleet/core/series';
import { toMillis } from '@ambufleet/core/time';
import { bookings } from '../../db/schema/bookings';
import type { Db } from '../../db/types';
import type { Actor, Call, Commit, Context } from '../../http/host';
import { forbidden, found, invalid } from '../../http/refusals';
import { readHospital } from '../hospitals/hospitals';
import { takeNumber } from '../organisation/counters';
import { customerOf } from '../quotes/pricing';
import { readTariff } from '../quotes/tariff';
import { expectAgreeable, expectChosen } from '../quotes/terms';
import { expectTrip, tellDeskOfEmergency } from './emergency';
import { LockedBooking, type Caller } from './lockedBooking';
import { newCode } from './patientCode';
import { quoteTrip, routeTrip, toStops } from './tripQuote';

/** Makes the commit of a new booking send a vehicle too. */
export type Dispatching = (context: Context, call: Call<typeof bookingsApi.create>, commit: Commit) => Commit;

export function isPlanned(scheduledAt: string, bookedAt: string): boolean {
  return toMillis(scheduledAt) - toMillis(bookedAt) > DUE_AHEAD;
}

export async function expectOpenHospital(db: Db, actor: Actor, hospitalId: string | null): Promise<void> {
  if (hospitalId && !(await readHospital(db, actor, hospitalId)).active)
    throw invalid('hospitalId', 'has been switched off');
}

export function seriesTimes(
  first: string,
  weekdays: readonly number[],
  until: string,
  now: string,
): string[] {
  const times = repeatTimes(first, weekdays, until);
  if (times.length > MAX_REPEATS)
    throw invalid('until', `gives more than ${MAX_REPEATS} trips; choose an earlier date`);
  if (!times[0]) throw invalid('until', 'comes before the first of the chosen weekdays');
  if (hasPassed(times[0], toMillis(now))) throw invalid('scheduledAt', 'puts the first trip in the past');
  return times;
}

/** A typed distance holds for the way back only where that is the same road. */
function returnLeg(outward: BookingInput): BookingInput {
  const stops = wayBack(outward.stops);
  if (stops.length === 0) throw invalid('returnAt', 'needs a drop to return from');
  return { ...outward, stops, manualKm: outward.stops.length === 2 ? outward.manualKm : null };
}

interface Series {
  times: readonly string[];
  returnAt?: string | null;
}

/** Books one trip and returns its id, or a series and returns the series' id. */
export async function createBookings(
  context: Context,
  caller: Caller,
  commit: Commit,
  input: BookingInput & { linkId?: string | null },
  series?: Series,
): Promise<string> {
  const { db, maps, secret } = context;
  const { actor, now } = caller;
  expectTrip(input);
  if (series && input.priority === 'emergency') throw invalid('priority', 'cannot be emergency for a repeat');
  if (input.road && actor.role === 'hospital') throw forbidden('Only a dispatcher may choose the road.');
  const hospitalId = await customerOf(db, actor, input);
  await expectOpenHospital(db, actor, hospitalId);
  const tariff = await readTariff(db, actor, hospitalId, input);
  expectChosen(chooseTerms(tariff, input, input), input);

  /** Routes once, and gives the trip for any time. */
  async function plan(leg: BookingInput) {
    const terms = chooseTerms(tariff, leg, leg);
    const route = await routeTrip(maps, leg.stops, tariff.citySpeedKmh, leg.manualKm, leg.road);
    return (scheduledAt: string) => ({
      ...quoteTrip(route, { ...terms, scheduledAt }),
      id: randomUUID(),
      stops: toStops(leg.stops),
    });
  }
  const returnAt = series?.returnAt;
  const outwardAt = await plan(input);
  const backAt = returnAt && (await plan(returnLeg(input)));
  const quotes = (series?.times ?? [input.scheduledAt ?? now]).flatMap((time) => {
    const outward = outwardAt(time);
    if (!backAt) return [outward];
    const back = {
      ...backAt(returnTime(time, returnAt)),
      returnOf: outward.id,
      whenReady: returnAt === WHEN_READY,
    };
    return [outward, back];
  });
  for (const quote of quotes) expectAgreeable(actor, tariff, quote);
  const seriesId = series && randomUUID();
  const trip = {
    ...input,
    orgId: actor.orgId,
    status: 'pending' as const,
    patientSex: input.patientSex ?? 'unknown',
    hospitalId,
    seriesId,
    createdBy: actor.id,
    createdAt: now,
    lastMilestoneAt: now,
  };

  return commit(async (tx) => {
    const firstSerial = (await takeNumber(tx, actor.orgId, 'bookings', quotes.length)) - quotes.length + 1;
    const rows = quotes.map((quote, index) => ({
      ...trip,
      ...quote,
      ...newCode(secret),
      serial: firstSerial + index,
      number: bookingNumber(firstSerial + index),
      planned: seriesId !== undefined || isPlanned(quote.scheduledAt, now),
    }));
    const created = await tx.insert(bookings).values(rows).returning();
    for (const record of created) {
      const booking = new LockedBooking(context, tx, caller, record);
      await booking.announce(null, { action: 'created', to: 'pending' }, input.linkId);
      await tellDeskOfEmergency(booking);
    }
    return seriesId ?? found(created, 'booking').id;
  });
}
