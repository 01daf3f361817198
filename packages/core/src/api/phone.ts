import { z } from 'zod';
import { endpoint } from './endpoint';
import { done, id, instant, optional, point, timestamp } from './fields';
import { feedReceipt } from './gps';
import { notification, notificationsSince } from './notifications';

export const MAX_PHONE_FIXES = 1000;

/** Describes a report for clients. The server checks each fix by itself, so that a bad one loses no other. */
export const phoneFix = z.object({
  at: timestamp,
  lat: z.number(),
  lon: z.number(),
  /** In metres. */
  accuracy: z.number().nullish(),
  speedKmh: z.number().nullish(),
  heading: z.number().nullish(),
});
export type PhoneFix = z.input<typeof phoneFix>;

export const phoneAnswer = z.object({
  accepted: z.number(),
  notifications: z.array(notification),
  cursor: z.string(),
  /** `on`: on a shift, with no trip. `trip`: holding one, even past the shift. `off`: stop reporting. */
  duty: z.enum(['off', 'on', 'trip']),
  /** Only while a trip or handover waits for this driver's Accept: its booking. */
  unanswered: id.optional(),
  problems: feedReceipt.shape.problems,
});
export type PhoneAnswer = z.output<typeof phoneAnswer>;

export const phoneApi = {
  report: endpoint({
    method: 'POST',
    path: '/me/fixes',
    summary: "Send up to 1,000 of the phone's fixes, or none as a heartbeat, and get new notifications",
    access: ['driver'],
    body: z.object({ fixes: z.array(phoneFix).max(MAX_PHONE_FIXES), since: notificationsSince.nullish() }),
    response: phoneAnswer,
  }),
  sos: endpoint({
    method: 'POST',
    path: '/me/sos',
    summary: 'Raise an `sos` alert at the desk, on duty or not, with or without a position',
    access: ['driver'],
    body: z.object({ place: point.nullish(), at: optional(instant) }),
    response: done,
  }),
};
