import { z } from 'zod';
import { booking, bookingInput } from './bookingRecord';
import { MAX_SERIES_TRIPS } from './bookings';
import { BOOKERS, endpoint } from './endpoint';
import { byId, id, itemsOf, requiredText } from './fields';

const series = { path: '/bookings/:id/series', access: BOOKERS, params: byId, response: itemsOf(booking) };

/** The trips that one form saved: a single booking, or all of a repeat. */
export const savedTripsApi = {
  read: endpoint({
    ...series,
    method: 'GET',
    summary: 'The trips that were booked together with this one, each with its code',
  }),
  update: endpoint({
    ...series,
    method: 'PATCH',
    summary: 'Make one edit to several Pending trips of a repeat: to all that are named, or to none',
    body: bookingInput.partial().extend({
      trips: z
        .array(z.object({ id, version: z.int() }), 'must be a list')
        .min(1, 'needs at least one trip')
        .max(MAX_SERIES_TRIPS, `can be at most ${MAX_SERIES_TRIPS}`),
    }),
  }),
  settle: endpoint({
    method: 'POST',
    path: '/bookings/settle',
    summary: 'What a save whose answer was lost has stored. If nothing, it never will',
    access: BOOKERS,
    body: z.object({
      /** The save's Idempotency-Key. */
      key: requiredText(200),
      /** Given when the save was an edit. */
      bookingId: id.optional(),
    }),
    response: itemsOf(booking),
  }),
};
