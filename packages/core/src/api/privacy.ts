import { z } from 'zod';
import { booking } from './bookingRecord';
import { ADMIN, endpoint } from './endpoint';
import { byId, id, instant, itemsOf, pageOf, paging, timestamp } from './fields';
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

/** A booking that still names its patient. */
const remainingBooking = booking.pick({
  id: true,
  number: true,
  status: true,
  patientName: true,
  scheduledAt: true,
  erasureRequestedAt: true,
});
export type RemainingBooking = z.output<typeof remainingBooking>;

const patientRequestOutcome = anonymised.extend({
  /** Those named that had been neither requested nor anonymised before. */
  logged: z.number(),
  /** Those named that have not ended, or owe a refund. Each is anonymised once that is so no longer. */
  owed: z.array(remainingBooking),
  /** The latest bookings with the same phone that no request has named. They may be a relative's. */
  samePhone: z.array(remainingBooking),
});
export type PatientRequestOutcome = z.output<typeof patientRequestOutcome>;

export const privacyApi = {
  requests: endpoint({
    method: 'GET',
    path: '/privacy/requests',
    summary: 'Users who have asked for their data to be deleted',
    access: ADMIN,
    response: itemsOf(user),
  }),
  deletedUsers: endpoint({
    method: 'GET',
    path: '/privacy/deleted-users',
    summary: 'Deleted users whose name and phone are still held, and who have made no request',
    access: ADMIN,
    query: z.object(paging),
    response: pageOf(user),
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
    /** The preview's `cutoff`, so that a period shortened since then takes no more than was shown. */
    body: z.object({ endedBefore: instant.optional() }),
    response: anonymised,
  }),
  patientRequest: endpoint({
    method: 'POST',
    path: '/privacy/patient-requests',
    summary: "Log a patient's own request, and anonymise each booking named, now or when it ends",
    access: ADMIN,
    body: z.object({ bookingIds: z.array(id).min(1, 'needs at least one booking').max(ANONYMISE_BATCH) }),
    response: patientRequestOutcome,
  }),
  owed: endpoint({
    method: 'GET',
    path: '/privacy/patient-requests',
    summary: 'Bookings that a patient has asked to have erased, and that have not ended or owe a refund',
    access: ADMIN,
    query: z.object(paging),
    response: pageOf(remainingBooking),
  }),
};
