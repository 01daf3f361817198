import type { DueRun } from '@ambufleet/core/api/plan';
import { istDay, MINUTE, toIso, toMillis } from '@ambufleet/core/time';
import { and, between, eq, type SQL } from 'drizzle-orm';
import { bookings, pencilled } from '../../db/schema/bookings';
import { organisations } from '../../db/schema/organisations';
import type { Context } from '../../http/host';
import { conflict, Refusal } from '../../http/refusals';
import { assign } from '../bookings/assignment';
import { lockBooking, type LockedBooking } from '../bookings/lockedBooking';
import { FORGOTTEN_AFTER, LONGEST_APPROACH, readDay, type Booked } from './day';
import type { Span } from './rules';
import { pencilledRuns } from './view';

/** How long before it must leave a run comes up, so that the driver can accept and start. */
const NOTICE = 5 * MINUTE;
/** After an outage, nobody is sent unasked to a patient who may have given up. */
const TOO_LATE_TO_SEND = 30 * MINUTE;

type Pencilled = DueRun & { booking: Booked };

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
      const { regNumber, free } = day.vehicles.get(run.vehicleId)!;
      if (run.start >= from && run.start <= to)
        runs.push({ ...run, regNumber, free, booking: day.bookings.get(run.bookingId)! });
    }
  }
  return runs.sort((a, b) => toMillis(a.leaveAt) - toMillis(b.leaveAt));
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
  const isDue = ({ leaveAt }: DueRun) => toMillis(leaveAt) - NOTICE <= now;
  return {
    items: runs.filter(isDue),
    troubled: runs.filter((run) => !isDue(run) && run.problems.length > 0),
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

/** In the name of whoever pencilled it. A run that was once dispatched and taken back has nobody, and waits for the desk. */
async function dispatch(
  context: Context,
  orgId: string,
  { id, plannedBy, plannedVehicleId, scheduledAt }: Booked,
): Promise<void> {
  if (!plannedBy || !plannedVehicleId) return;
  const actor = { id: plannedBy, orgId, role: 'dispatcher' as const, hospitalId: null, tokenHash: '' };
  try {
    await context.db.transaction(async (tx) => {
      const booking = await lockBooking(context, tx, { actor, now: toIso(context.clock.now()) }, id);
      if (!booking.record.plannedBy) return;
      await dispatchAsPlanned(booking, { vehicleId: plannedVehicleId, start: scheduledAt });
      await booking.audit({ action: 'dispatched_automatically' });
    });
  } catch (error) {
    // The desk, or another server, got there first.
    if (!(error instanceof Refusal)) throw error;
  }
}

export async function dispatchDue(context: Context): Promise<void> {
  const willing = await context.db
    .select({ id: organisations.id })
    .from(organisations)
    .where(eq(organisations.autoDispatch, true));
  for (const { id: orgId } of willing) {
    const { items: due } = await readDue(context, orgId);
    for (const { free, problems, start, booking } of due.sort(
      (a, b) => toMillis(a.start) - toMillis(b.start),
    )) {
      const isTimely = context.clock.now() < toMillis(start) + TOO_LATE_TO_SEND;
      if (free && isTimely && problems.every((problem) => problem === 'no_time'))
        await dispatch(context, orgId, booking);
    }
  }
}
