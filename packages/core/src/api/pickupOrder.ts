import { z } from 'zod';
import { BOOKERS, endpoint } from './endpoint';
import { quoteInput } from './quotes';

export const shorterOrder = z.object({
  /** Positions in the `stops` sent, in their new order. The drop stays last. */
  order: z.array(z.number()),
  routeKm: z.number(),
  kmSaved: z.number(),
  minutesSaved: z.number(),
  /** Paise. Null without a rate card. */
  fareSaved: z.number().nullable(),
});
export type ShorterOrder = z.output<typeof shorterOrder>;

export const pickupOrderApi = {
  suggest: endpoint({
    method: 'POST',
    path: '/quotes/shorter-order',
    summary: 'Another order of the pickups, if one is clearly shorter by road',
    access: BOOKERS,
    body: quoteInput.omit({ manualKm: true, road: true }),
    response: z.object({ suggestion: shorterOrder.nullable() }),
  }),
};
