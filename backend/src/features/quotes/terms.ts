import type { PriceChoices } from '@ambufleet/core/api/quotes';
import type { FareTerms, Incurred } from '@ambufleet/core/fare';
import { leastFare, undiscountedFare, withoutAgreement } from '@ambufleet/core/fareLimits';
import { formatRupees } from '@ambufleet/core/money';
import type { PriceTerms } from '@ambufleet/core/priceTerms';
import type { Actor } from '../../http/host';
import { invalid, notFound } from '../../http/refusals';
import type { Tariff } from './tariff';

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

/** Holds a dispatcher to the admin's limit. `field` names where the request gave `fare`. */
export function expectWithinLimit(
  actor: Actor,
  { maxDiscountPercent }: Limit,
  { field, fare }: { field: string; fare: number },
  terms: FareTerms,
  incurred?: Incurred,
): void {
  const least = leastFare(undiscountedFare(terms, incurred), maxDiscountPercent);
  if (actor.role === 'admin' || fare >= least) return;
  throw invalid(
    field,
    `must be at least ${formatRupees(least)}: only an admin can give more than ${maxDiscountPercent}% off`,
  );
}

function discountPercent(terms: FareTerms): number {
  const full = undiscountedFare(withoutAgreement(terms));
  return full ? Math.round(100 * (1 - (terms.agreedFare ?? full) / full)) : 0;
}

/** A deeper discount that an admin gave outlives a dispatcher's edit, unless the edit deepens it. */
export function expectAgreeable(actor: Actor, limit: Limit, terms: FareTerms, before?: FareTerms): void {
  const { agreedFare: fare = null } = terms;
  if (fare === null) return;
  if (before?.agreedFare === fare && discountPercent(terms) <= discountPercent(before)) return;
  expectWithinLimit(actor, limit, { field: 'agreedFare', fare }, withoutAgreement(terms));
}
