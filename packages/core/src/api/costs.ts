import { z } from 'zod';
import { choice, id, paise, timestamp } from './fields';

export const COST_KINDS = ['toll', 'parking'] as const;
export type CostKind = (typeof COST_KINDS)[number];
export const COST_NAMES: Record<CostKind, string> = { toll: 'Toll', parking: 'Parking' };

export const MAX_COST = 10_000_00;
export const MAX_COSTS = 50;

/** What the crew paid on the way. It comes on top of any fare, at cost. */
export const cost = z.object({
  id,
  kind: z.enum(COST_KINDS),
  amount: z.number(),
  addedBy: id,
  at: timestamp,
});
export type Cost = z.output<typeof cost>;

export const costInput = z.object({
  kind: choice(COST_KINDS),
  // Whole, so that each adds exactly itself to a fare that is rounded to the rupee.
  amount: paise
    .min(1, 'must be more than zero')
    .max(MAX_COST, 'must be at most ₹10,000')
    .multipleOf(100, 'must be whole rupees'),
});
