import { z } from 'zod';
import { MINUTE } from '../time';
import { timestamp } from './fields';

/** A moving vehicle reports about once a minute at the least, so by now two reports are missing. */
export const OLD_FIX_AFTER = 2 * MINUTE;

export const eta = z.object({
  km: z.number(),
  /** From the last fix, with the usual time at each stop on the way. It never counts down by itself. */
  minutes: z.number(),
  source: z.enum(['road', 'estimate']),
  /** The time of the fix that it rests on, once that is over two minutes old. */
  oldFixAt: timestamp.nullable(),
});
export type Eta = z.output<typeof eta>;

/** What everybody asks of an active trip: when it reaches the patient, and after that the drop. */
export const arrival = z.object({
  to: z.enum(['pickup', 'drop']),
  /** Set once the driver has marked Arrived there. */
  arrivedAt: timestamp.nullable(),
  /** Null without the vehicle's position, or a place to go to. */
  eta: eta.nullable(),
});
export type Arrival = z.output<typeof arrival>;
