import { z } from 'zod';
import { DAY } from '../time';
import { optional, timestamp } from './fields';

/** What is known of the wait at a pickup, besides its Arrived and Left. */
export const meter = z
  .object({
    /** The latest that a phone's Arrived can have happened, whatever its clock said. */
    arrivedBy: timestamp,
    /** How much of the wait the phone timed on its stopwatch. */
    waitedMs: z.number(),
    /** How far from the stop the phone was at Arrived, where that was far. */
    farKm: z.number(),
    /** How much of the wait the vehicle was known to be elsewhere. */
    awayMs: z.number(),
    /** Set once the desk has confirmed them, or a step or a fix has come in after the fare was fixed. */
    billedMinutes: z.number(),
    confirmed: z.boolean(),
  })
  .partial();
export type Meter = z.output<typeof meter>;

/** A reading of a phone's stopwatch, which can run short, but never long. */
export const stopwatchMs = optional(
  z
    .number()
    .min(0)
    .max(10_000 * DAY),
);
