import { isDeepStrictEqual } from 'node:util';
import type { Stop } from '@ambufleet/core/api/bookingRecord';
import { correctionsApi, PATIENT_FIELDS, type Correction } from '@ambufleet/core/api/corrections';
import { ACTIVE_STATUSES, isActive } from '@ambufleet/core/bookingStatus';
import { chooseCard, chosenCardId } from '@ambufleet/core/priceTerms';
import { areRoutedAlike, dropOf, pickupsOf } from '@ambufleet/core/stops';
import { isFarFrom } from '@ambufleet/core/waiting';
import type { Actor, BookingRecord, Call, Commit, Context, Host } from '../../../http/host';
import { conflict } from '../../../http/refusals';
import { tellOfTrip } from '../../notifications/notify';
import { lockOrganisation } from '../../organisation/organisation';
import { customerOf } from '../../quotes/pricing';
import { readTariff } from '../../quotes/tariff';
import { expectAgreeable } from '../../quotes/terms';
import { expectOpenHospital } from '../create';
import { expectVersion } from '../edit';
import { expectTrip } from '../emergency';
import { lockBooking, readBookingRecord, wrongStatus, type LockedBooking } from '../lockedBooking';
import { withDropGivenUp } from '../mishaps/formerDrops';
import { expectFare, previewFare, requote, withinLimit } from '../requote';
import { fareText, quoteTrip, samePositions, type TripQuote } from '../tripQuote';
import { bookingRenderer } from '../view';
import { correctedStops } from './correctedStops';
import { expectMovableBill, nameHospitals } from './hospitalChange';

const ON_THE_WAY = ['pending', ...ACTIVE_STATUSES] as const;

const FIELD_WORDS: Record<(typeof PATIENT_FIELDS)[number], string> = {
  patientName: 'name',
  patientAge: 'age',
  patientSex: 'sex',
  patientPhone: 'phone',
  patientReference: 'hospital’s reference',
  condition: 'condition',
  needs: 'needs',
};

interface Plan {
  hospitalId: string | null;
  /** Null where the fare stands. */
  quote: TripQuote | null;
  rateCard: BookingRecord['rateCard'];
}

function isOnTheWay({ status }: BookingRecord): boolean {
  return status === 'pending' || isActive(status);
}

function expectNotAnonymised({ anonymisedAt, number }: BookingRecord): void {
  if (anonymisedAt) throw conflict('anonymised', `${number} has been anonymised, so it cannot be corrected.`);
}

function sameStops(left: readonly Stop[], right: readonly Stop[]): boolean {
  const told = ({ kind, address, directions, boards }: Stop) => [kind, address, directions, boards];
  return areRoutedAlike(left, right) && isDeepStrictEqual(left.map(told), right.map(told));
}

/** Only the drop has moved, and far: a driver with no signal may yet end the trip at the old one. */
function isSentElsewhere({ status, stops: before }: BookingRecord, stops: readonly Stop[]): boolean {
  const [old, drop] = [dropOf(before), dropOf(stops)];
  const isMoved = !!old && !!drop && isFarFrom(old, drop);
  return isActive(status) && isMoved && samePositions(pickupsOf(before), pickupsOf(stops));
}

async function planCorrection(
  context: Context,
  actor: Actor,
  before: BookingRecord,
  body: Correction,
): Promise<Plan> {
  const { db } = context;
  expectNotAnonymised(before);
  const hospitalId = body.hospitalId === undefined ? before.hospitalId : await customerOf(db, actor, body);
  const isRebilled = hospitalId !== before.hospitalId;
  if (isRebilled) await expectOpenHospital(db, actor, hospitalId);
  // A final fare keeps the card that explains it.
  const rateCard =
    isRebilled && before.fareFinal === null
      ? chooseCard(
          (await readTariff(db, actor, hospitalId)).rateCards,
          before.vehicleType,
          chosenCardId(before),
        )
      : before.rateCard;

  const stops = body.stops ? correctedStops(before, body.stops) : before.stops;
  expectTrip({ priority: before.priority, stops, manualKm: body.manualKm });
  const typedBefore = before.source === 'manual' ? before.routeKm : null;
  const isMoved = !areRoutedAlike(stops, before.stops);
  const isRerouted = isMoved || (body.manualKm !== undefined && body.manualKm !== typedBefore);
  if (!isOnTheWay(before)) {
    if (isRerouted || !sameStops(stops, before.stops))
      throw wrongStatus(before, 'given other stops or another distance');
    return { hospitalId, rateCard, quote: null };
  }
  const trip = { ...before, hospitalId, rateCard };
  if (!isRerouted && !isRebilled) return { hospitalId, rateCard, quote: null };
  const course = { stops, diversions: before.diversions };
  const quote = isRerouted
    ? (await requote(context, trip, course, body.manualKm)).quote
    : quoteTrip(trip, trip);
  // Until a vehicle is sent, this is an edit by another name.
  if (before.status === 'pending') {
    expectAgreeable(actor, await readTariff(db, actor, null), quote, before);
    return { hospitalId, rateCard, quote };
  }
  // A better measure of the same trip does not reopen its bargain.
  if (!isMoved && !isRebilled && quote.agreedFare !== null) return { hospitalId, rateCard, quote };
  return { hospitalId, rateCard, quote: await withinLimit(db, actor, body.manualKm, quote, before) };
}

/** The trail names the fields and never their values, since it outlives the patient's data. */
async function store(
  booking: LockedBooking,
  body: Call<typeof correctionsApi.correct>['body'],
  plan: Plan,
): Promise<void> {
  const before = booking.record;
  const { hospitalId, rateCard, quote } = plan;
  const given = { ...body, patientSex: body.patientSex === null ? 'unknown' : body.patientSex };
  const fields = PATIENT_FIELDS.filter(
    (field) => given[field] !== undefined && !isDeepStrictEqual(given[field], before[field]),
  );
  // The vehicle may have reached a stop since the fare was worked out.
  const stops = body.stops ? correctedStops(before, body.stops) : before.stops;
  const areStopsChanged = !sameStops(stops, before.stops);
  const isRebilled = hospitalId !== before.hospitalId;
  if (isRebilled) await expectMovableBill(booking, hospitalId);

  const isRequoted =
    quote &&
    (quote.fareQuoted !== before.fareQuoted ||
      quote.routeKm !== before.routeKm ||
      quote.source !== before.source);
  const [first, ...others] = [
    fields.length > 0 && {
      action: 'details_corrected' as const,
      to: fields.map((field) => FIELD_WORDS[field]).join(', '),
    },
    areStopsChanged && { action: 'stops_corrected' as const },
    isRebilled && { action: 'hospital_changed' as const, ...(await nameHospitals(booking, hospitalId)) },
    isRequoted && {
      action: 'requoted' as const,
      from: fareText(before.fareQuoted),
      to: fareText(quote.fareQuoted),
    },
  ].filter((event) => !!event);
  if (!first) return;

  const details = Object.fromEntries(fields.map((field) => [field, given[field]]));
  await booking.change(
    {
      ...details,
      hospitalId,
      ...(before.fareFinal === null && { rateCard }),
      ...quote,
      stops,
      ...(isSentElsewhere(before, stops) && { formerDrops: withDropGivenUp(before, booking.caller.now) }),
      version: before.version + 1,
    },
    { ...first, note: body.reason },
  );
  for (const event of others) await booking.audit(event);
  if (isActive(before.status))
    await tellOfTrip(booking, before.driverId, areStopsChanged ? 'stops_changed' : 'details_changed');
}

async function correct(
  context: Context,
  call: Call<typeof correctionsApi.correct>,
  commit: Commit,
): Promise<string> {
  const { actor, body } = call;
  const before = await readBookingRecord(context.db, actor, call.params.id);
  const plan = await planCorrection(context, actor, before, body);

  return commit(async (tx) => {
    // Holds off the issue of invoices, which takes billed amounts by their booking's hospital.
    if (plan.hospitalId !== before.hospitalId) await lockOrganisation(tx, actor.orgId);
    const booking = await lockBooking(context, tx, call, before.id);
    expectNotAnonymised(booking.record);
    expectVersion(booking.record, body.version ?? before.version);
    expectVersion(booking.record, before.version);
    if (isOnTheWay(before) && (plan.quote ?? body.stops))
      booking.expectStatus(ON_THE_WAY, 'given other stops or another fare');
    expectFare(plan.quote ?? before, body.expectedFare);
    await store(booking, body, plan);
    return before.id;
  });
}

export function attachCorrectionRoutes(host: Host): void {
  const { context } = host;
  host.write(
    correctionsApi.correct,
    (call, commit) => correct(context, call, commit),
    bookingRenderer(context),
  );
  host.route(correctionsApi.preview, async ({ actor, params, body }) => {
    const booking = await readBookingRecord(context.db, actor, params.id);
    const { quote } = await planCorrection(context, actor, booking, body);
    return previewFare(booking, quote ?? booking);
  });
}
