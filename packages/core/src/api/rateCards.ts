import { z } from 'zod';
import { DESK, endpoint } from './endpoint';
import { choice, id, optional, pageOf, paging, paise } from './fields';
import { recordEndpoints } from './records';
import { VEHICLE_TYPES } from './vehicles';

export const MAX_TRIP_KM = 10_000;

export const kilometres = z
  .number('must be a number')
  .min(0, 'cannot be negative')
  .max(MAX_TRIP_KM, 'must be at most 10,000 km');

/** ₹10,000 a km or a minute. */
const unitRate = paise.max(1_000_000, 'must be at most ₹10,000');

export const rateCardInput = z.object({
  vehicleType: choice(VEHICLE_TYPES),
  hospitalId: optional(id),
  baseFare: paise,
  includedKm: kilometres,
  perKm: unitRate,
  waitingPerMin: unitRate,
});

export const rateCard = z.object({
  id,
  orgId: id,
  vehicleType: z.enum(VEHICLE_TYPES),
  hospitalId: id.nullable(),
  baseFare: z.number(),
  includedKm: z.number(),
  perKm: z.number(),
  waitingPerMin: z.number(),
});
export type RateCard = z.output<typeof rateCard>;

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
