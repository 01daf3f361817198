import type { PlanChange } from '@ambufleet/core/api/plan';
import { and, eq, inArray } from 'drizzle-orm';
import { auditEntries } from '../../db/schema/audit';
import { bookings } from '../../db/schema/bookings';
import { users } from '../../db/schema/users';
import { vehicles } from '../../db/schema/vehicles';
import type { Db } from '../../db/types';
import { conflict, notFound } from '../../http/refusals';
import { visibleTo } from '../../http/scope';
import { wrongStatus, type Caller } from '../bookings/lockedBooking';

/**
 * Stores all of the changes or none. A pencil is of no concern to a booking's listeners, so a whole day takes a few
 * statements here, where a `LockedBooking` for each would hold the database for seconds.
 */
export async function pencil(tx: Db, { actor, now }: Caller, changes: readonly PlanChange[]): Promise<void> {
  const { id, number, status, paused, whenReady, plannedVehicleId, plannedBy } = bookings;
  const rows = await tx
    .select({ id, number, status, paused, whenReady, plannedVehicleId, plannedBy })
    .from(bookings)
    .where(
      and(
        visibleTo(actor, bookings),
        inArray(
          id,
          changes.map(({ bookingId }) => bookingId),
        ),
      ),
    )
    .orderBy(bookings.serial)
    .for('no key update');
  const held = new Map(rows.map((row) => [row.id, row]));
  const fleet = await tx
    .select({ id: vehicles.id, plate: vehicles.regNumber })
    .from(vehicles)
    .where(visibleTo(actor, vehicles));
  const plates = new Map<string | null, string>(fleet.map(({ id, plate }) => [id, plate]));

  const moves: (PlanChange & { was: string | null })[] = [];
  for (const change of changes) {
    const { bookingId, vehicleId, expectedVehicleId } = change;
    const booking = held.get(bookingId);
    if (!booking) throw notFound('booking');
    if (vehicleId && !plates.has(vehicleId)) throw notFound('vehicle');
    if (booking.status !== 'pending') throw wrongStatus(booking, 'planned');
    if (vehicleId && booking.paused)
      throw conflict('paused', `${booking.number} is paused. Resume its series first.`);
    if (vehicleId && booking.whenReady)
      throw conflict(
        'no_time_yet',
        `${booking.number} has no time until its patient is ready, so it cannot be planned.`,
      );
    // A deleted vehicle's runs are back in the tray.
    const was = plates.has(booking.plannedVehicleId) ? booking.plannedVehicleId : null;
    if (was === vehicleId) continue;
    if (expectedVehicleId !== undefined && expectedVehicleId !== was) {
      const [rival] = booking.plannedBy
        ? await tx.select({ name: users.name }).from(users).where(eq(users.id, booking.plannedBy))
        : [];
      const deed = was
        ? `put ${booking.number} on ${plates.get(was)}`
        : `taken ${booking.number} off the plan`;
      throw conflict(
        'plan_changed',
        `${rival?.name ?? 'Someone'} has ${deed} since you looked. Nothing was changed.`,
      );
    }
    moves.push({ ...change, was });
  }
  if (moves.length === 0) return;

  for (const vehicleId of new Set(moves.map((move) => move.vehicleId))) {
    const ids = moves.filter((move) => move.vehicleId === vehicleId).map(({ bookingId }) => bookingId);
    await tx
      .update(bookings)
      .set({ plannedVehicleId: vehicleId, plannedBy: actor.id })
      .where(inArray(id, ids));
  }
  await tx.insert(auditEntries).values(
    moves.map(({ bookingId, vehicleId, was }) => ({
      orgId: actor.orgId,
      actorId: actor.id,
      at: now,
      bookingId,
      action: vehicleId ? ('pencilled' as const) : ('taken_off_the_plan' as const),
      from: plates.get(was),
      to: plates.get(vehicleId),
    })),
  );
}
