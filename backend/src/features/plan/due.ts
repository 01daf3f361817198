import type { DueRun } from '@ambufleet/core/api/plan';
import type { VehicleType } from '@ambufleet/core/api/vehicles';
import { istDay, MINUTE, toIso, toMillis } from '@ambufleet/core/time';
import { and, between, eq, type SQL } from 'drizzle-orm';
import { bookings, pencilled } from '../../db/schema/bookings';
import type { Context } from '../../http/host';
import { conflict } from '../../http/refusals';
import { assign } from '../bookings/assignment';
import type { LockedBooking } from '../bookings/lockedBooking';
import { FORGOTTEN_AFTER, type Booked } from './bookings';
import { LONGEST_APPROACH, readDay } from './day';
import type { Span } from './rules';
import { pencilledRuns } from './view';

/** How long before it must leave a run comes up, so that the driver can accept and start. */
const NOTICE = 5 * MINUTE;

export type Pencilled = DueRun & { booking: Booked; plannedType: VehicleType };

/** The pencilled runs that are booked within a span, which may cross midnight, in the order that they leave. */
export async function readPencilled(
  context: Context,
  orgId: string,
  span: Span,
  filter?: SQL,
): Promise<Pencilled[]> {
  const [from, to] = [toIso(span.start), toIso(span.end)];
  const rows = await context.db
    .select({ vehicleId: bookings.plannedVehicleId, at: bookings.scheduledAt })
    .from(bookings)
    .where(and(eq(bookings.orgId, orgId), pencilled, between(bookings.scheduledAt, from, to), filter));
  const vehicleIds = [...new Set(rows.map(({ vehicleId }) => vehicleId!))];
  const runs = [];
  for (const date of new Set(rows.map(({ at }) => istDay(at)))) {
    const day = await readDay(context, orgId, date, vehicleIds);
    for (const run of await day.roads.reckon((drive) => pencilledRuns(day, day.lanes, drive))) {
      const { regNumber, free, type: plannedType } = day.vehicles.get(run.vehicleId)!;
      if (run.start >= from && run.start <= to)
        runs.push({ ...run, regNumber, free, plannedType, booking: day.bookings.get(run.bookingId)! });
    }
  }
  return runs.sort((a, b) => toMillis(a.leaveAt) - toMillis(b.leaveAt));
}

export function isDue({ leaveAt }: DueRun, now: number): boolean {
  return toMillis(leaveAt) - NOTICE <= now;
}

export async function readDue(
  context: Context,
  orgId: string,
): Promise<{ items: Pencilled[]; troubled: Pencilled[] }> {
  const now = context.clock.now();
  const runs = await readPencilled(context, orgId, {
    start: now - FORGOTTEN_AFTER,
    end: now + LONGEST_APPROACH,
  });
  return {
    items: runs.filter((run) => isDue(run, now)),
    troubled: runs.filter((run) => !isDue(run, now) && run.problems.length > 0),
  };
}

/** Refuses if the run has been moved, to another vehicle or time, since it was seen. */
export async function dispatchAsPlanned(
  booking: LockedBooking,
  { vehicleId, start }: Pick<DueRun, 'vehicleId' | 'start'>,
): Promise<void> {
  const { number, plannedVehicleId, scheduledAt } = booking.record;
  if (plannedVehicleId !== vehicleId || scheduledAt !== start)
    throw conflict('plan_changed', `The plan for ${number} has just changed, so nothing was sent.`);
  await assign(booking, { vehicleId, upgrade: true });
}
