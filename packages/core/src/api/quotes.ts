import { z } from 'zod';
import { fareLine } from '../fareLines';
import { BOOKERS, endpoint } from './endpoint';
import { wantedExtras } from './extras';
import { choice, id, instant, optional, paise } from './fields';
import { fixedPrice } from './fixedPrices';
import { kilometres, rateCard } from './rateCards';
import { roadChoice, route, routeStops } from './routing';
import { VEHICLE_TYPES } from './vehicles';

export const DISTANCE_SOURCES = ['road', 'manual', 'estimate'] as const;

export { fareLine };

export const manualKm = kilometres.min(0.1, 'must be at least 0.1 km');

export const wholeRupees = paise.multipleOf(100, 'must be whole rupees');

/** In an edit, a choice that is left out stands, and null takes it back. */
export const priceChoices = z.object({
  rateCardId: optional(id),
  /** One of the quote's `fixedPrices`. It replaces the base fare, distance and night charge. */
  fixedPriceId: optional(id),
  extras: optional(wantedExtras),
  /** Replaces the computed fare, booked extras included. Waiting still comes on top. */
  agreedFare: optional(wholeRupees),
});
export type PriceChoices = z.output<typeof priceChoices>;

export const quote = route.extend({
  source: z.enum(DISTANCE_SOURCES),
  /** Null is "fare pending". */
  fare: z.number().nullable(),
  lines: z.array(fareLine),
  pendingReason: z.enum(['estimate', 'no_rate_card']).nullable(),
  /** What a trip with only an estimated distance is likely to cost. It is no quote. */
  estimate: z.object({ low: z.number(), high: z.number() }).nullable(),
  /** What `fare` would be with no agreed fare. */
  computedFare: z.number().nullable(),
  rateCard: rateCard.nullable(),
  /** Those that the caller may choose. Of each type's, the first applies otherwise. */
  rateCards: z.array(rateCard),
  /** Those of any type whose route the stops match. */
  fixedPrices: z.array(fixedPrice),
  faresByType: z.record(z.enum(VEHICLE_TYPES), z.number().nullable()),
});
export type Quote = z.output<typeof quote>;

export const quoteInput = z.object({
  stops: routeStops,
  vehicleType: choice(VEHICLE_TYPES),
  hospitalId: optional(id),
  manualKm: optional(manualKm),
  /** From `POST /route/choices`. It is passed over where it does not fit the stops. */
  road: roadChoice.nullish(),
  /** Decides the night charge; now by default. */
  scheduledAt: optional(instant),
  ...priceChoices.shape,
});

export const quotesApi = {
  quote: endpoint({
    method: 'POST',
    path: '/quotes',
    summary: 'Route and price a trip without booking it',
    access: BOOKERS,
    body: quoteInput,
    response: quote,
  }),
};
