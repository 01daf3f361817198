import { z } from 'zod';
import { DESK, endpoint } from './endpoint';
import { choice, id, pageOf, paging, paise, point, requiredText } from './fields';
import { recordEndpoints } from './records';
import { VEHICLE_TYPES } from './vehicles';

const RADIUS_MESSAGE = 'must be from 0.1 to 100 km';

/** One end of a route: everywhere within a straight-line distance of a place. */
export const routeEnd = point.extend({
  name: requiredText(100),
  radiusKm: z.number(RADIUS_MESSAGE).min(0.1, RADIUS_MESSAGE).max(100, RADIUS_MESSAGE),
});
export type RouteEnd = z.output<typeof routeEnd>;

export const fixedPriceInput = z.object({
  vehicleType: choice(VEHICLE_TYPES),
  origin: routeEnd,
  destination: routeEnd,
  bothWays: z.boolean('must be true or false').optional(),
  price: paise.min(100, 'must be at least ₹1'),
});

export const fixedPrice = z.object({
  id,
  orgId: id,
  vehicleType: z.enum(VEHICLE_TYPES),
  origin: routeEnd,
  destination: routeEnd,
  /** Whether it also holds from the destination to the origin. */
  bothWays: z.boolean(),
  price: z.number(),
});
export type FixedPrice = z.output<typeof fixedPrice>;

/** `Jaipur → Delhi` */
export function routeName({ origin, destination, bothWays }: FixedPrice): string {
  return `${origin.name} ${bothWays ? '↔' : '→'} ${destination.name}`;
}

export const fixedPricesApi = {
  ...recordEndpoints({
    path: '/fixed-prices',
    noun: 'fixed price',
    input: fixedPriceInput,
    response: fixedPrice,
    readers: DESK,
  }),
  list: endpoint({
    method: 'GET',
    path: '/fixed-prices',
    summary: 'List the fixed prices for routes',
    access: DESK,
    query: z.object(paging),
    response: pageOf(fixedPrice),
  }),
};
