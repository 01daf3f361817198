import { z } from 'zod';
import { ADMIN, DESK, endpoint, ROLES } from './endpoint';
import { byId, choice, id, mobile, optional, pageOf, paging, requiredText, text, timestamp } from './fields';
import { dependantsEndpoint, recordEndpoints } from './records';

export const user = z.object({
  id,
  /** Null for an owner who has not set up yet. */
  orgId: id.nullable(),
  name: z.string(),
  /** Null once erased. */
  phone: z.string().nullable(),
  role: z.enum(ROLES),
  hospitalId: id.nullable(),
  active: z.boolean(),
  pushToken: z.string().nullable(),
  deletionRequestedAt: timestamp.nullable(),
});
export type User = z.output<typeof user>;

export const userInput = z.object({
  name: requiredText(100),
  phone: mobile,
  role: choice(ROLES),
  hospitalId: optional(id),
  active: z.boolean().optional(),
});

export const usersApi = {
  ...recordEndpoints({ path: '/users', noun: 'user', input: userInput, response: user, readers: DESK }),
  dependants: dependantsEndpoint('/users'),
  list: endpoint({
    method: 'GET',
    path: '/users',
    summary: 'List users by name; a dispatcher gets the drivers',
    access: DESK,
    query: z.object({ ...paging, role: choice(ROLES).optional(), q: text(100).optional() }),
    response: pageOf(user),
  }),
  issueSignInCode: endpoint({
    method: 'POST',
    path: '/users/:id/sign-in-code',
    summary: "Issue a user's sign-in code, for a fleet without SMS",
    access: ADMIN,
    params: byId,
    response: z.object({ code: z.string(), expiresAt: timestamp }),
  }),
};
