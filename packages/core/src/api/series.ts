import { z } from 'zod';
import { booking, CANCEL_REASONS } from './bookingRecord';
import { MAX_SERIES_TRIPS } from './bookings';
import { BOOKERS, endpoint } from './endpoint';
import { byId, choice, id, itemsOf, optional, text } from './fields';

const onTrips = { method: 'POST', access: BOOKERS, params: byId, response: itemsOf(booking) } as const;

/** The caller names each trip, so that none is touched which they did not count. */
const named = z.object({
  tripIds: z
    .array(id, 'must be a list')
    .min(1, 'needs at least one trip')
    .max(MAX_SERIES_TRIPS, `can be at most ${MAX_SERIES_TRIPS}`),
});

/** The first three pass over a named trip that is no longer Pending, and answer with the whole series. */
export const seriesApi = {
  cancel: endpoint({
    ...onTrips,
    path: '/bookings/:id/series/cancel',
    summary: 'Cancel trips of a series; of those under way, only the one in the path',
    body: named.extend({ reason: choice(CANCEL_REASONS), note: optional(text(500)) }),
  }),
  pause: endpoint({
    ...onTrips,
    path: '/bookings/:id/series/pause',
    summary: 'Pause Pending trips of a series; one whose day passes while paused is cancelled',
    body: named.extend({ note: optional(text(500)) }),
  }),
  resume: endpoint({
    ...onTrips,
    path: '/bookings/:id/series/resume',
    summary: 'Resume paused trips of a series',
    body: named,
  }),
  ready: endpoint({
    method: 'POST',
    path: '/bookings/:id/ready',
    summary: 'The patient is ready, so a "when ready" return is due now',
    access: BOOKERS,
    params: byId,
    response: booking,
  }),
};
