import { randomUUID } from 'node:crypto';
import type { BookingInput } from '@ambufleet/core/api/bookingRecord';
import { MAX_REPEATS, type bookingsApi } from '@ambufleet/core/api/bookings';
import { bookingNumber } from '@ambufleet/core/bookingNumber';
import { DUE_AHEAD } from '@ambufleet/core/bookingStatus';
import { chooseTerms } from '@ambufleet/core/priceTerms';
import { hasPassed, repeatTimes } from '@ambufleet/core/repeats';
import { toMillis } from '@ambufleet/core/time';
import { bookings } from '../../db/schema/bookings';
import type { Db } from '../../db/types';
import type { Actor, Call, Commit, Context } from '../../http/host';
import { found, invalid } from '../../http/refusals';
import { readHospital } from '../hospitals/hospitals';
import { takeNumber } from '../organisation/counters';
import { customerOf } from '../quotes/pricing';
import { readTariff } from '../quotes/tariff';
import { expectAgreeable, expectChosen } from '../quotes/terms';
import { expectTrip } from './emergency';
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

/** Books one trip and returns its id, or one at each of `repeatsAt` and returns the series' id. */
export async function createBookings(
  context: Context,
  caller: Caller,
  commit: Commit,
  input: BookingInput,
  repeatsAt?: readonly string[],
): Promise<string> {
  const { db, maps, secret } = context;
  const { actor, now } = caller;
  expectTrip(input);
  if (repeatsAt && input.priority === 'emergency')
    throw invalid('priority', 'cannot be emergency for a repeat');
  const hospitalId = await customerOf(db, actor, input);
  await expectOpenHospital(db, actor, hospitalId);
  const tariff = await readTariff(db, actor, hospitalId, input);
  const terms = chooseTerms(tariff, input, input);
  expectChosen(terms, input);
  const route = await routeTrip(maps, input.stops, tariff.citySpeedKmh, input.manualKm);
  const times = repeatsAt ?? [input.scheduledAt ?? now];
  const quotes = times.map((scheduledAt) => quoteTrip(route, { ...terms, scheduledAt }));
  for (const quote of quotes) expectAgreeable(actor, tariff, quote);
  const seriesId = repeatsAt && randomUUID();
  const trip = {
    ...input,
    orgId: actor.orgId,
    status: 'pending' as const,
    patientSex: input.patientSex ?? 'unknown',
    stops: toStops(input.stops),
    hospitalId,
    seriesId,
    createdBy: actor.id,
    createdAt: now,
    lastMilestoneAt: now,
  };

  return commit(async (tx) => {
    const firstSerial = (await takeNumber(tx, actor.orgId, 'bookings', times.length)) - times.length + 1;
    const rows = quotes.map((quote, index) => ({
      ...trip,
      ...quote,
      ...newCode(secret),
      serial: firstSerial + index,
      number: bookingNumber(firstSerial + index),
      planned: seriesId !== undefined || isPlanned(quote.scheduledAt, now),
    }));
    const created = await tx.insert(bookings).values(rows).returning();
    for (const record of created)
      await new LockedBooking(context, tx, caller, record).announce(null, {
        action: 'created',
        to: 'pending',
      });
    return seriesId ?? found(created, 'booking').id;
  });
}
