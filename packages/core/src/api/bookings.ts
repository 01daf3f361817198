import { z } from 'zod';
import { BOOKING_STATUSES } from '../bookingStatus';
import { booking, bookingInput } from './bookingRecord';
import { BOOKERS, CREW, endpoint, ROLES } from './endpoint';
import {
  byId,
  choice,
  flag,
  id,
  itemsOf,
  listOf,
  optional,
  pageOf,
  paging,
  rangeEnd,
  rangeStart,
  requiredText,
  text,
  timestamp,
  weekdays,
} from './fields';

export const MAX_REPEATS = 60;
/** Each may have a return. */
export const MAX_SERIES_TRIPS = 2 * MAX_REPEATS;
export const WHEN_READY = 'when_ready';

const RETURN_MESSAGE = `must be a time of day, such as 13:30, or ${WHEN_READY}`;
const returnAt = z.union(
  [z.iso.time({ precision: -1, error: RETURN_MESSAGE }), z.literal(WHEN_READY)],
  RETURN_MESSAGE,
);

export const auditEntry = z.object({
  id,
  bookingId: id.nullable(),
  actorId: id,
  actorName: z.string(),
  action: z.string(),
  from: z.string().nullable(),
  to: z.string().nullable(),
  at: timestamp,
  /** Free text, kept beside the trail so that it can be erased. */
  note: z.string().nullable(),
});
export type AuditEntry = z.output<typeof auditEntry>;

const newBooking = bookingInput.extend({
  /** A family's link that was made before the booking, and goes on to follow it. */
  linkId: optional(id),
});

const one = { path: '/bookings/:id', params: byId, response: booking };

export const bookingsApi = {
  create: endpoint({
    method: 'POST',
    path: '/bookings',
    summary: 'Book a trip; the answer holds the patient code',
    access: BOOKERS,
    status: 201,
    body: newBooking.extend({
      /** For the desk: assigns the nearest free vehicle in the same step. With none, the booking stays Pending. */
      sendNearest: z.boolean('must be true or false').optional(),
      /** Lets `sendNearest` take a more capable type, when none of the booked one will do. */
      upgrade: z.boolean('must be true or false').optional(),
    }),
    response: booking,
  }),
  createSeries: endpoint({
    method: 'POST',
    path: '/booking-series',
    summary: `Book the same trip on chosen weekdays until a date, at most ${MAX_REPEATS} times`,
    access: BOOKERS,
    status: 201,
    body: newBooking.extend({
      /** 0 is Sunday. */
      weekdays,
      until: rangeEnd,
      /** Books a return for each trip, at the next such Indian time. */
      returnAt: optional(returnAt),
    }),
    response: itemsOf(booking),
  }),
  list: endpoint({
    method: 'GET',
    path: '/bookings',
    summary:
      'List bookings: open emergencies, then the newest; with `from` or `to`, the latest `scheduledAt`',
    access: ROLES,
    query: z.object({
      ...paging,
      status: listOf(choice(BOOKING_STATUSES)).optional(),
      hospitalId: id.optional(),
      from: rangeStart.optional(),
      to: rangeEnd.optional(),
      completedFrom: rangeStart.optional(),
      /** Only trips whose final fare is not all settled, Dropped or Completed. */
      owing: flag.optional(),
      /** Only bookings on which more was paid than is charged. */
      refundOwed: flag.optional(),
      /** Only trips that are open or owing, and with `changedSince` any other that has changed since then. */
      unfinished: flag.optional(),
      changedSince: rangeStart.optional(),
      /** Leaves out trips that are paused, or wait for word that the patient is ready. */
      wanted: flag.optional(),
      q: text(100).optional(),
      /** `due` is by `scheduledAt`, earliest first. */
      order: z.enum(['newest', 'due']).default('newest'),
    }),
    response: pageOf(booking),
  }),
  read: endpoint({ ...one, method: 'GET', summary: 'Read a booking', access: ROLES }),
  update: endpoint({
    ...one,
    method: 'PATCH',
    summary: 'Edit a Pending booking',
    access: BOOKERS,
    body: bookingInput.partial().extend({ version: z.int().optional() }),
  }),
  audit: endpoint({
    method: 'GET',
    path: '/bookings/:id/audit',
    summary: "A booking's audit trail and notes, oldest first",
    access: ROLES,
    params: byId,
    response: itemsOf(auditEntry),
  }),
  addNote: endpoint({
    ...one,
    method: 'POST',
    path: '/bookings/:id/notes',
    summary: 'Append a note',
    access: CREW,
    body: z.object({ note: requiredText(1000) }),
  }),
};
