import type { PriceChoices } from '@ambufleet/core/api/quotes';
import { computeFare, type FareTerms, type Incurred } from '@ambufleet/core/fare';
import { leastFare, undiscountedFare, withoutAgreement } from '@ambufleet/core/fareLimits';
import { roundKm } from '@ambufleet/core/geo';
import { formatRupees } from '@ambufleet/core/money';
import type { PriceTerms } from '@ambufleet/core/priceTerms';
import type { Db } from '../../db/types';
import type { Actor, BookingRecord } from '../../http/host';
import { invalid, notFound } from '../../http/refusals';
import { DETOUR_FACTOR } from '../../maps/routing/estimate';
import { readTariff, type Tariff } from './tariff';

/** `chooseTerms` passes over a choice that does not fit the trip. A request that makes one is refused. */
export function expectChosen(terms: PriceTerms, { rateCardId, fixedPriceId, extras }: PriceChoices): void {
  if (rateCardId && terms.rateCard?.id !== rateCardId)
    throw invalid('rateCardId', 'is not a rate card for this vehicle type and hospital');
  if (fixedPriceId && !terms.fixedPrice)
    throw invalid('fixedPriceId', 'is not a fixed price for these stops and this vehicle type');
  extras?.forEach(({ extraId }, index) => {
    if (!terms.extras.some((extra) => extra.extraId === extraId))
      throw notFound('extra', `extras.${index}.extraId`);
  });
}

type Limit = Pick<Tariff, 'maxDiscountPercent'>;
type RoutedTerms = FareTerms & Pick<BookingRecord, 'legs' | 'onRoads'>;

/** A fare that a request sets, and the field that sets it. */
interface Offer {
  field: string;
  fare: number;
}

/** A typed or missing distance counts as no less than the map's road, or without one the straight line. */
function unshortened(terms: RoutedTerms): FareTerms {
  const { source, routeKm, legs, onRoads } = terms;
  const leastKm = roundKm(legs.reduce((sum, { km }) => sum + km, 0) / (onRoads ? 1 : DETOUR_FACTOR));
  const isShort = (source === 'manual' || source === null) && leastKm > (routeKm ?? 0);
  return isShort ? { ...terms, routeKm: leastKm } : terms;
}

/** Holds a dispatcher to the admin's limit. */
export function expectWithinLimit(
  actor: Actor,
  { maxDiscountPercent }: Limit,
  { field, fare }: Offer,
  terms: RoutedTerms,
  incurred?: Incurred,
): void {
  const measured = unshortened(terms);
  const least = leastFare(undiscountedFare(measured, incurred), maxDiscountPercent);
  if (actor.role === 'admin' || fare >= least) return;
  const rule = `must ${field === 'manualKm' ? 'give a fare of' : 'be'} at least ${formatRupees(least)}`;
  const basis = measured === terms ? '' : ` the fare for the map's ${measured.routeKm} km`;
  throw invalid(field, `${rule}: only an admin can give more than ${maxDiscountPercent}% off${basis}`);
}

function asBooked(terms: RoutedTerms): RoutedTerms {
  return { ...terms, ...withoutAgreement(terms) };
}

function offerOf(terms: RoutedTerms): Offer | null {
  if (typeof terms.agreedFare === 'number') return { field: 'agreedFare', fare: terms.agreedFare };
  const typed = terms.source === 'manual' ? computeFare(asBooked(terms)) : null;
  return typed && { field: 'manualKm', fare: typed.fare };
}

function fullFare(terms: RoutedTerms): number | null {
  return undiscountedFare(unshortened(asBooked(terms)));
}

function discountPercent(terms: RoutedTerms): number {
  const full = fullFare(terms);
  return full ? Math.round(100 * (1 - (offerOf(terms)?.fare ?? full) / full)) : 0;
}

/**
 * Checks an agreed fare, or else a typed distance. A deeper discount that an admin gave outlives a dispatcher's edit,
 * unless the edit deepens it.
 */
export function expectAgreeable(actor: Actor, limit: Limit, terms: RoutedTerms, before?: RoutedTerms): void {
  const offer = offerOf(terms);
  if (!offer || actor.role === 'hospital') return;
  if (before && before.agreedFare === terms.agreedFare && discountPercent(terms) <= discountPercent(before))
    return;
  expectWithinLimit(actor, limit, offer, asBooked(terms));
}

/**
 * The agreed fare after a change that cannot wait for an admin. Where it would now be a deeper discount than both the
 * limit and the one that the trip had, it rises to the least that is not.
 */
export function stretchedFare(
  { maxDiscountPercent }: Limit,
  terms: RoutedTerms,
  before: RoutedTerms,
): number | null {
  const { agreedFare = null } = terms;
  if (agreedFare === null || maxDiscountPercent === null) return agreedFare;
  const had = discountPercent(before);
  if (had > maxDiscountPercent && discountPercent(terms) <= had) return agreedFare;
  return Math.max(agreedFare, leastFare(fullFare(terms), Math.max(maxDiscountPercent, had)));
}

/** For a trip that is under way: the change itself is never held up, only a distance typed with it. */
export async function expectTypedDistance(
  db: Db,
  actor: Actor,
  manualKm: number | null | undefined,
  terms: RoutedTerms,
  before: RoutedTerms,
): Promise<void> {
  if (manualKm && terms.agreedFare === null)
    expectAgreeable(actor, await readTariff(db, actor, null), terms, before);
}
