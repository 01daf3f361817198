import { z } from 'zod';
import { auditEntry } from './bookings';
import { ADMIN, endpoint } from './endpoint';
import { id, pageOf, paging, rangeEnd, rangeStart, text } from './fields';

const trailEntry = auditEntry.extend({
  /** The booking's number, or the name of whatever else was acted on. */
  subject: z.string().nullable(),
});
export type TrailEntry = z.output<typeof trailEntry>;

export const auditApi = {
  list: endpoint({
    method: 'GET',
    path: '/audit',
    summary: "The organisation's audit trail, newest first",
    access: ADMIN,
    query: z.object({
      ...paging,
      from: rangeStart.optional(),
      to: rangeEnd.optional(),
      actorId: id.optional(),
      action: text(50).optional(),
      bookingNumber: text(20).optional(),
    }),
    response: pageOf(trailEntry),
  }),
};
