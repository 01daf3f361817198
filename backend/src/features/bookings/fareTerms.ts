import type { Received } from '@ambufleet/core/api/endpoint';
import { MAX_EXTRAS } from '@ambufleet/core/api/extras';
import type { fareTermsApi } from '@ambufleet/core/api/fareTerms';
import { OPEN_STATUSES } from '@ambufleet/core/bookingStatus';
import { computeFare } from '@ambufleet/core/fare';
import { describeExtra } from '@ambufleet/core/fareLines';
import { withUsedExtras, type PriceTerms } from '@ambufleet/core/priceTerms';
import { conflict, invalid } from '../../http/refusals';
import { readTariff } from '../quotes/tariff';
import { expectAgreeable, expectChosen, expectWithinLimit } from '../quotes/terms';
import type { LockedBooking } from './lockedBooking';
import { adjustFare, completeIfSettled } from './settlement';
import { fareText } from './tripQuote';

type Body<Call extends keyof typeof fareTermsApi> = Received<(typeof fareTermsApi)[Call]>['body'];

/** The fields that store new terms. A Dropped trip that was waiting for its fare gets the final one. */
function restated({ record }: LockedBooking, terms: Partial<PriceTerms>) {
  const after = { ...record, ...terms };
  const awaited = record.status === 'dropped' && record.fareFinal === null;
  return {
    ...terms,
    fareQuoted: computeFare(after)?.fare ?? null,
    fareFinal: awaited ? (computeFare(after, after)?.fare ?? null) : record.fareFinal,
    version: record.version + 1,
  };
}

export async function agreeFare(
  booking: LockedBooking,
  { agreedFare, reason }: Body<'agree'>,
): Promise<void> {
  const { tx, record, caller } = booking;
  booking.expectStatus(OPEN_STATUSES, 'given an agreed fare');
  if (record.fareFinal !== null)
    throw conflict('already_priced', `${record.number} has its final fare. Adjust it instead.`);
  if (agreedFare === record.agreedFare) return;
  expectAgreeable(caller.actor, await readTariff(tx, record, null), { ...record, agreedFare });
  const fields = restated(booking, { agreedFare });
  await booking.change(fields, {
    action: 'priced',
    from: fareText(record.fareQuoted),
    to: fareText(fields.fareQuoted),
    note: reason,
  });
  await completeIfSettled(booking, caller.now);
}

/** After Dropped the difference adjusts the fare, and any earlier adjustment stands. */
export async function setExtras(booking: LockedBooking, body: Body<'setExtras'>): Promise<void> {
  const { tx, record, caller } = booking;
  booking.expectStatus(['dispatched', 'picked_up', 'dropped', 'completed'], 'charged for extras');
  const tariff = await readTariff(tx, record, null, body);
  const extras = withUsedExtras(tariff.extras, body.extras, record.extras);
  expectChosen({ ...record, extras }, body);
  if (extras.length > MAX_EXTRAS) throw invalid('extras', `can be at most ${MAX_EXTRAS} on one booking`);
  const changed = extras.filter((extra, at) => extra.used !== record.extras[at]?.used);
  if (changed.length === 0) return;

  await booking.change(restated(booking, { extras }), {
    action: 'extras_set',
    to: changed
      .map((extra) =>
        extra.used ? describeExtra({ ...extra, quantity: extra.used }) : `${extra.name}, none`,
      )
      .join('; '),
    note: body.reason,
  });
  if (record.fareFinal === null) return completeIfSettled(booking, caller.now);
  const [before = 0, after = 0] = [record, booking.record].map((trip) => computeFare(trip, trip)?.fare);
  if (after !== before)
    await adjustFare(booking, Math.max(0, record.fareFinal + after - before), 'Extras changed');
}

/** Lowering a final fare is a discount like any other. */
export async function expectAdjustable({ tx, record, caller }: LockedBooking, fare: number): Promise<void> {
  if (record.status === 'cancelled' || fare >= (record.fareFinal ?? 0)) return;
  expectWithinLimit(
    caller.actor,
    await readTariff(tx, record, null),
    { field: 'fareFinal', fare },
    record,
    record,
  );
}
