import { z } from 'zod';
import { optional, point, timestamp } from './fields';

const ACCURACY_MESSAGE = 'must be from 0 to 10,000,000 metres';

export const sentLocation = point.extend({
  accuracy: optional(z.number(ACCURACY_MESSAGE).min(0, ACCURACY_MESSAGE).max(1e7, ACCURACY_MESSAGE)),
});

/** Where the caller's phone said that it was. `accuracy` is a radius in metres. */
export const callerLocation = point.extend({ accuracy: z.number().nullable(), at: timestamp });
export type CallerLocation = z.output<typeof callerLocation>;

/** What a booking, or a form that is still being filled, has of the family's link. A driver gets nulls. */
export const linkFields = z.object({
  /** Null once revoked. */
  trackingToken: z.string().nullable(),
  callerLocation: callerLocation.nullable(),
  /** What became of the last SMS with this link. */
  linkSms: z.enum(['sent', 'failed']).nullable(),
});
export type LinkFields = z.output<typeof linkFields>;
