import { z } from 'zod';
import { BOOKERS, endpoint } from './endpoint';
import {
  id,
  instant,
  optional,
  pageOf,
  paging,
  phone,
  rangeEnd,
  rangeStart,
  requiredText,
  text,
  timestamp,
} from './fields';
import { ACCOUNT_HOLDERS } from './invoices';
import { dependantsEndpoint, recordEndpoints } from './records';
import { hoursToDelete } from './shifts';

const keepers = { readers: ACCOUNT_HOLDERS, writers: ACCOUNT_HOLDERS };

/** A directory entry of a hospital, not a sign-in. */
const staffMember = z.object({
  id,
  hospitalId: id,
  name: z.string(),
  position: z.string().nullable(),
  phone: z.string().nullable(),
});
export type StaffMember = z.output<typeof staffMember>;

export const staffInput = z.object({
  /** A coordinator's own unless given. */
  hospitalId: optional(id),
  name: requiredText(100),
  position: optional(text(100)),
  phone: optional(phone),
});

const staffDuty = z.object({ id, staffId: id, staffName: z.string(), start: timestamp, end: timestamp });
export type StaffDuty = z.output<typeof staffDuty>;

export const staffDutyInput = z.object({ staffId: id, start: instant, end: instant });

export const staffApi = {
  ...recordEndpoints({
    ...keepers,
    readers: BOOKERS,
    path: '/staff',
    noun: 'staff member',
    input: staffInput,
    response: staffMember,
  }),
  dependants: dependantsEndpoint('/staff', ACCOUNT_HOLDERS),
  list: endpoint({
    method: 'GET',
    path: '/staff',
    summary: "List a hospital's staff by name",
    access: BOOKERS,
    query: z.object({ ...paging, hospitalId: id.optional() }),
    response: pageOf(staffMember),
  }),
};

const oneDuty = recordEndpoints({
  ...keepers,
  path: '/staff-duties',
  noun: 'duty',
  input: staffDutyInput,
  response: staffDuty,
});

export const staffDutiesApi = {
  ...oneDuty,
  remove: endpoint({ ...oneDuty.remove, query: hoursToDelete }),
  list: endpoint({
    method: 'GET',
    path: '/staff-duties',
    summary: "List the duties of a hospital's staff that touch a range",
    access: ACCOUNT_HOLDERS,
    query: z.object({
      ...paging,
      hospitalId: id.optional(),
      from: rangeStart.optional(),
      to: rangeEnd.optional(),
    }),
    response: pageOf(staffDuty),
  }),
};
