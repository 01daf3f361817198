import { z } from 'zod';
import { BOOKERS, endpoint } from './endpoint';
import { id, optional, pageOf, paging, phone, requiredText, text } from './fields';
import { dependantsEndpoint, recordEndpoints } from './records';

export const hospital = z.object({
  id,
  orgId: id,
  name: z.string(),
  billingName: z.string().nullable(),
  billingPhone: z.string().nullable(),
  billingAddress: z.string().nullable(),
  creditDays: z.number(),
  active: z.boolean(),
});
export type Hospital = z.output<typeof hospital>;

const CREDIT_MESSAGE = 'must be a whole number from 0 to 365';

export const hospitalInput = z.object({
  name: requiredText(150),
  billingName: optional(text(100)),
  billingPhone: optional(phone),
  billingAddress: optional(text(300)),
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
