import { z } from 'zod';
import { HOUR } from '../time';
import { ALERT_KINDS } from './alerts';
import { endpoint, ROLES } from './endpoint';
import { id, instant, point, timestamp } from './fields';
import { REVIEW_OUTCOMES } from './payments';

export const NOTIFICATION_KINDS = [
  'assigned',
  'unassigned',
  'given_back',
  'cancelled',
  'drop_set',
  'drop_changed',
  'stops_changed',
  'details_changed',
  'handover_moved',
  'standby',
  'standby_recalled',
  'standby_ended',
  'declined',
  'emergency',
  'caller_location',
  'alert',
  'money_owed',
  'money_held',
  'payment_reviewed',
] as const;

/** A standby move that nothing else has ended is over after this long. */
export const STANDBY_LASTS = HOUR;

/** Ids and public places only: never anything of a patient. */
export const notification = z.object({
  id,
  kind: z.enum(NOTIFICATION_KINDS),
  at: timestamp,
  bookingId: id.optional(),
  bookingNumber: z.string().optional(),
  vehicleId: id.optional(),
  alertKind: z.enum(ALERT_KINDS).optional(),
  /** With `unassigned`: the plate of the vehicle that is coming for the patient on board. */
  relief: z.string().optional(),
  /** With `unassigned`: the desk sent the trip by mistake, and has undone that. */
  undone: z.literal(true).optional(),
  /** The money that it is about, and how its review ended. */
  money: z
    .object({ bookingNumber: z.string(), amount: z.number(), outcome: z.enum(REVIEW_OUTCOMES).optional() })
    .optional(),
  /** Where a standby move leads. */
  place: point.extend({ name: z.string() }).optional(),
});
export type Notification = z.output<typeof notification>;

export const notificationsSince = z.union(
  [
    z
      .string()
      .regex(/^\d{1,15}$/)
      .transform(Number),
    instant,
  ],
  'must be a cursor from an earlier answer, or a time',
);

export const notificationsApi = {
  list: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: "What happened after `since`, a cursor or a time, oldest first; without it, the last day's",
    access: ROLES,
    query: z.object({ since: notificationsSince.optional() }),
    response: z.object({ items: z.array(notification), cursor: z.string() }),
  }),
};
