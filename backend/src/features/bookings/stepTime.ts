import type { Stop } from '@ambufleet/core/api/bookingRecord';
import type { TimedMilestone } from '@ambufleet/core/api/trips';
import { clampMoment, toIso, toMillis } from '@ambufleet/core/time';
import { eq } from 'drizzle-orm';
import { assignments } from '../../db/schema/bookings';
import { found } from '../../http/refusals';
import type { LockedBooking } from './lockedBooking';

/** From the driver's own queue. It may be older than steps that the desk has recorded for them meanwhile. */
export function isQueued({ caller }: LockedBooking, { at, assignmentId }: TimedMilestone): boolean {
  return caller.actor.role === 'driver' && !!at && !!assignmentId;
}

/** Every Arrived and Left of the stops, in the order of the trip. */
export function stopTimes(stops: readonly Stop[]): (string | null)[] {
  return stops.flatMap(({ arrivedAt, leftAt }) => [arrivedAt, leftAt]);
}

/** The latest that a step can have happened, whatever the clock of its phone said. */
export function latestTimeOf({ caller }: LockedBooking, { ageMs }: TimedMilestone): string {
  return toIso(toMillis(caller.now) - (ageMs ?? 0));
}

/** When a step happened. A queued one takes its place between the steps `before` and `after` it in the trip. */
export async function placeInTrip(
  booking: LockedBooking,
  step: TimedMilestone,
  before: (string | null)[],
  after: (string | null)[],
): Promise<string> {
  const inTurn = booking.timeOf(step);
  if (!step.at || !step.assignmentId || !isQueued(booking, step)) return inTurn;
  const matching = await booking.tx.select().from(assignments).where(eq(assignments.id, step.assignmentId));
  const known = (times: (string | null)[]) => times.filter((time) => time !== null).map(toMillis);
  const earliest = Math.max(...known([found(matching, 'assignment').startedAt, ...before]));
  const latest = Math.min(...known([latestTimeOf(booking, step), booking.record.droppedAt, ...after]));
  return clampMoment(step.at, earliest, latest);
}

export function earlierOf(recorded: string | null, at: string): string {
  return recorded && toMillis(recorded) < toMillis(at) ? recorded : at;
}

export function laterOf(recorded: string, at: string): string {
  return toMillis(recorded) > toMillis(at) ? recorded : at;
}
