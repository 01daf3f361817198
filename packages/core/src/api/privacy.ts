import { z } from 'zod';
import { ADMIN, endpoint } from './endpoint';
import { byId, id, itemsOf, timestamp } from './fields';
import { user } from './users';

export const ANONYMISE_BATCH = 100;

const retention = z.object({
  retentionYears: z.number(),
  /** Bookings that ended before this are past retention. */
  cutoff: timestamp,
  completed: z.number(),
  cancelled: z.number(),
  oldest: timestamp.nullable(),
});
export type Retention = z.output<typeof retention>;

const anonymised = z.object({ anonymised: z.number() });

export const privacyApi = {
  requests: endpoint({
    method: 'GET',
    path: '/privacy/requests',
    summary: 'Users who have asked for their data to be deleted',
    access: ADMIN,
    response: itemsOf(user),
  }),
  eraseUser: endpoint({
    method: 'POST',
    path: '/users/:id/erase',
    summary: "End a user's sessions and erase their name, phone and push token",
    access: ADMIN,
    params: byId,
    response: byId,
  }),
  preview: endpoint({
    method: 'GET',
    path: '/privacy/retention',
    summary: 'What anonymising past the retention period would clear',
    access: ADMIN,
    response: retention,
  }),
  anonymise: endpoint({
    method: 'POST',
    path: '/privacy/anonymise',
    summary: `Anonymise up to ${ANONYMISE_BATCH} bookings past retention; repeat until it answers 0`,
    access: ADMIN,
    response: anonymised,
  }),
  patientRequest: endpoint({
    method: 'POST',
    path: '/privacy/patient-requests',
    summary: "Log a patient's own request, and anonymise the finished bookings named",
    access: ADMIN,
    body: z.object({ bookingIds: z.array(id).min(1, 'needs at least one booking').max(ANONYMISE_BATCH) }),
    response: anonymised,
  }),
};
