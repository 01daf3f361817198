import { z } from 'zod';
import { BOOKERS, endpoint } from './endpoint';
import { gstin, id, officePhone, optional, pageOf, paging, point, requiredText, text } from './fields';
import { dependantsEndpoint, recordEndpoints } from './records';

export const hospitalPlace = point.extend({
  address: requiredText(300),
  approximate: z.boolean().optional(),
});
export type HospitalPlace = z.output<typeof hospitalPlace>;

const MAX_OTHER_NAMES = 10;

export const hospital = z.object({
  id,
  orgId: id,
  name: z.string(),
  /** What callers call it. The place search knows them. */
  otherNames: z.array(z.string()),
  /** Where an ambulance stops. */
  place: hospitalPlace.nullable(),
  billingName: z.string().nullable(),
  billingPhone: z.string().nullable(),
  billingAddress: z.string().nullable(),
  gstin: z.string().nullable(),
  creditDays: z.number(),
  active: z.boolean(),
});
export type Hospital = z.output<typeof hospital>;

const CREDIT_MESSAGE = 'must be a whole number from 0 to 365';

export const hospitalInput = z.object({
  name: requiredText(150),
  otherNames: z
    .array(requiredText(150), 'must be a list')
    .max(MAX_OTHER_NAMES, `can be at most ${MAX_OTHER_NAMES}`)
    .optional(),
  place: hospitalPlace.nullish(),
  billingName: optional(text(100)),
  billingPhone: optional(officePhone),
  billingAddress: optional(text(300)),
  gstin: optional(gstin),
  creditDays: z.int(CREDIT_MESSAGE).min(0, CREDIT_MESSAGE).max(365, CREDIT_MESSAGE),
  active: z.boolean().optional(),
});

export const hospitalsApi = {
  ...recordEndpoints({
    path: '/hospitals',
    noun: 'hospital',
    input: hospitalInput,
    response: hospital,
    readers: BOOKERS,
  }),
  dependants: dependantsEndpoint('/hospitals'),
  list: endpoint({
    method: 'GET',
    path: '/hospitals',
    summary: 'List hospitals by name; a coordinator gets their own',
    access: BOOKERS,
    query: z.object(paging),
    response: pageOf(hospital),
  }),
};
