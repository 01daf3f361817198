import { z } from 'zod';
import { BOOKERS, endpoint } from './endpoint';
import { choice, id, optional } from './fields';
import { kilometres, rateCard } from './rateCards';
import { route, routeStops } from './routing';
import { VEHICLE_TYPES } from './vehicles';

export const DISTANCE_SOURCES = ['road', 'manual', 'estimate'] as const;

export const fareLine = z.object({
  kind: z.enum(['base', 'distance', 'waiting', 'rounding', 'adjustment']),
  label: z.string(),
  amount: z.number(),
});

export const manualKm = kilometres.min(0.1, 'must be at least 0.1 km');

export const quote = route.extend({
  source: z.enum(DISTANCE_SOURCES),
  /** Null is "fare pending". */
  fare: z.number().nullable(),
  lines: z.array(fareLine),
  pendingReason: z.enum(['estimate', 'no_rate_card']).nullable(),
  rateCard: rateCard.nullable(),
  faresByType: z.record(z.enum(VEHICLE_TYPES), z.number().nullable()),
});
export type Quote = z.output<typeof quote>;

export const quoteInput = z.object({
  stops: routeStops,
  vehicleType: choice(VEHICLE_TYPES),
  hospitalId: optional(id),
  manualKm: optional(manualKm),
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
