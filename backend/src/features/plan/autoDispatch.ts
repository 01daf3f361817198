import { DUE_AHEAD } from '@ambufleet/core/bookingStatus';
import { MINUTE, toIso, toMillis } from '@ambufleet/core/time';
import { isBigger } from '@ambufleet/core/upgrades';
import { and, between, desc, eq, gte } from 'drizzle-orm';
import { auditEntries } from '../../db/schema/audit';
import { assignments, bookings, urgent } from '../../db/schema/bookings';
import { organisations } from '../../db/schema/organisations';
import type { Context } from '../../http/host';
import { Refusal } from '../../http/refusals';
import { inNameOf, lockBooking, type LockedBooking } from '../bookings/lockedBooking';
import { LONGEST_APPROACH } from './day';
import { dispatchAsPlanned, isDue, readPencilled, type Pencilled } from './due';

/** After an outage, nobody is sent unasked to a patient who may have given up. */
const TOO_LATE_TO_SEND = 30 * MINUTE;

/** Only around its time: one that was undone the night before, or since put off or pencilled afresh, still goes. */
async function wasTakenBack(
  { tx, record }: LockedBooking,
  { leaveAt }: Pencilled,
  pencilledAt: string,
): Promise<boolean> {
  const since = Math.max(toMillis(leaveAt) - DUE_AHEAD, toMillis(pencilledAt));
  const lately = gte(assignments.endedAt, toIso(since));
  return (await tx.$count(assignments, and(eq(assignments.bookingId, record.id), lately))) > 0;
}

async function isWantedForEmergency({ tx, record, caller }: LockedBooking, run: Pencilled): Promise<boolean> {
  if (record.priority === 'emergency') return false;
  const recent = between(bookings.scheduledAt, toIso(toMillis(caller.now) - DUE_AHEAD), caller.now);
  const waiting = await tx
    .select({ type: bookings.vehicleType })
    .from(bookings)
    .where(and(eq(bookings.orgId, record.orgId), urgent, eq(bookings.status, 'pending'), recent));
  return waiting.some(({ type }) => type === run.plannedType || isBigger(run.plannedType, type));
}

/** In the name of whoever pencilled it. */
async function dispatch(context: Context, orgId: string, run: Pencilled): Promise<void> {
  const id = run.bookingId;
  const [pencil] = await context.db
    .select({ by: auditEntries.actorId, at: auditEntries.at })
    .from(auditEntries)
    .where(and(eq(auditEntries.bookingId, id), eq(auditEntries.action, 'pencilled')))
    .orderBy(desc(auditEntries.at))
    .limit(1);
  if (!pencil?.by) return;
  const penciller = { id: pencil.by, orgId, role: 'dispatcher' } as const;
  try {
    await context.db.transaction(async (tx) => {
      const booking = await lockBooking(context, tx, inNameOf(context, penciller), id);
      if ((await wasTakenBack(booking, run, pencil.at)) || (await isWantedForEmergency(booking, run))) return;
      await dispatchAsPlanned(booking, run);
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
    const now = context.clock.now();
    const runs = await readPencilled(context, orgId, {
      start: now - TOO_LATE_TO_SEND,
      end: now + LONGEST_APPROACH,
    });
    for (const run of runs.filter((run) => run.free && isDue(run, now))) {
      // A far pickup can be due to leave before the run that its vehicle does first.
      const isNext = !runs.some(({ vehicleId, start }) => vehicleId === run.vehicleId && start < run.start);
      if (isNext && run.problems.every((problem) => problem === 'no_time'))
        await dispatch(context, orgId, run);
    }
  }
}
