import { z } from 'zod';
import { BOOKERS, DESK, endpoint } from './endpoint';
import { choice, id, optional, pageOf, paging, paise, requiredText } from './fields';
import { recordEndpoints } from './records';

export const EXTRA_UNITS = ['trip', 'hour', 'km'] as const;
export type ExtraUnit = (typeof EXTRA_UNITS)[number];
export const MAX_EXTRAS = 20;

export const extraInput = z.object({
  name: requiredText(60),
  price: paise.min(1, 'must be more than ₹0').max(10_000_000, 'must be at most ₹1,00,000'),
  unit: choice(EXTRA_UNITS),
});

export const extra = z.object({
  id,
  orgId: id,
  name: z.string(),
  price: z.number(),
  unit: z.enum(EXTRA_UNITS),
});
export type Extra = z.output<typeof extra>;

/** An extra as it stood when it was put on a booking. */
export const bookedExtra = extra.pick({ name: true, price: true, unit: true }).extend({
  extraId: id,
  /** As booked, in its unit. Null is every km of the route; 0, an extra that was added on the way. */
  quantity: z.number().nullable(),
  /** The real quantity, once the desk has given it. */
  used: z.number().nullable(),
});
export type BookedExtra = z.output<typeof bookedExtra>;

export const extraQuantity = z
  .number('must be a number')
  .min(0, 'cannot be negative')
  .max(10_000, 'must be at most 10,000')
  .multipleOf(0.01, 'can have at most two decimals');

export function extrasOf<Quantity extends z.ZodType>(quantity: Quantity) {
  return z
    .array(z.object({ extraId: id, quantity }), 'must be a list')
    .max(MAX_EXTRAS, `can be at most ${MAX_EXTRAS}`)
    .refine(
      (rows) => new Set(rows.map((row) => (row as { extraId: string }).extraId)).size === rows.length,
      'names an extra twice',
    );
}

/** Without a quantity, an extra counts once, for one hour, or for every km of the route. */
export const wantedExtras = extrasOf(optional(extraQuantity.positive('must be more than 0')));
export type WantedExtra = z.output<typeof wantedExtras>[number];

export const extrasApi = {
  ...recordEndpoints({
    path: '/extras',
    noun: 'chargeable extra',
    input: extraInput,
    response: extra,
    readers: DESK,
  }),
  list: endpoint({
    method: 'GET',
    path: '/extras',
    summary: 'List the extras that a booking can be charged for',
    access: BOOKERS,
    query: z.object(paging),
    response: pageOf(extra),
  }),
};
