import { z } from 'zod';
import { DESK, endpoint } from './endpoint';
import { choice, id, optional, pageOf, paging, paise, text, timeOfDay } from './fields';
import { recordEndpoints } from './records';
import { VEHICLE_TYPES } from './vehicles';

export const MAX_TRIP_KM = 10_000;

export const kilometres = z
  .number('must be a number')
  .min(0, 'cannot be negative')
  .max(MAX_TRIP_KM, 'must be at most 10,000 km');

/** ₹10,000 a km or a minute. */
const unitRate = paise.max(1_000_000, 'must be at most ₹10,000');

function percentUpTo(most: number): z.ZodInt {
  const message = `must be a whole number from 0 to ${most}`;
  return z.int(message).min(0, message).max(most, message);
}

/** Added to the base fare and distance of a trip that is booked for these hours, in Indian time. */
export const nightCharge = z
  .object({ from: timeOfDay, to: timeOfDay, percent: percentUpTo(200) })
  .refine(({ from, to }) => from !== to, { path: ['to'], error: 'must differ from the start' });
export type NightCharge = z.output<typeof nightCharge>;

const MINUTES_MESSAGE = 'must be a whole number from 0 to 1,440';

export const rateCardInput = z.object({
  name: optional(text(60)),
  /** The first card of a type and hospital is its default, whatever this says. */
  isDefault: z.boolean('must be true or false').optional(),
  vehicleType: choice(VEHICLE_TYPES),
  hospitalId: optional(id),
  baseFare: paise,
  includedKm: kilometres,
  perKm: unitRate,
  waitingPerMin: unitRate,
  /** Of the km beyond `includedKm`, charged again for the way back. */
  returnPercent: optional(percentUpTo(100)),
  night: optional(nightCharge),
  /** For the whole trip. */
  freeWaitingMinutes: optional(z.int(MINUTES_MESSAGE).min(0, MINUTES_MESSAGE).max(1440, MINUTES_MESSAGE)),
});

export const rateCard = z.object({
  id,
  orgId: id,
  name: z.string().nullable(),
  isDefault: z.boolean(),
  vehicleType: z.enum(VEHICLE_TYPES),
  hospitalId: id.nullable(),
  baseFare: z.number(),
  includedKm: z.number(),
  perKm: z.number(),
  waitingPerMin: z.number(),
  returnPercent: z.number().nullable(),
  night: z.object({ from: z.string(), to: z.string(), percent: z.number() }).nullable(),
  freeWaitingMinutes: z.number().nullable(),
});
export type RateCard = z.output<typeof rateCard>;

export function cardName({ name }: Pick<RateCard, 'name'>): string {
  return name ?? 'Standard';
}

export const rateCardsApi = {
  ...recordEndpoints({
    path: '/rate-cards',
    noun: 'rate card',
    input: rateCardInput,
    response: rateCard,
    readers: DESK,
  }),
  list: endpoint({
    method: 'GET',
    path: '/rate-cards',
    summary: 'List rate cards',
    access: DESK,
    query: z.object(paging),
    response: pageOf(rateCard),
  }),
};
