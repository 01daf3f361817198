import { distanceKm } from '@ambufleet/core/geo';
import { toIso, toMillis } from '@ambufleet/core/time';
import { and, desc, eq, gte, ne, sql } from 'drizzle-orm';
import { auditEntries } from '../../../db/schema/audit';
import { standbyMoves } from '../../../db/schema/demand';
import { notifications } from '../../../db/schema/notifications';
import { vehicles } from '../../../db/schema/vehicles';
import type { Db } from '../../../db/types';
import type { Context } from '../../../http/host';
import { conflict } from '../../../http/refusals';
import type { AuditEvent } from '../../audit/record';
import { notify } from '../../notifications/notify';
import { currentFleet } from '../../tracking/fleet/fleet';
import type { Tracked } from '../../tracking/fleet/types';
import { selectCrews } from '../../vehicles/crew';
import type { Spot, Stands } from '../advice/stands';
import { readMoves, stillHolds, type StoredMove } from './standingMoves';

/** The middle of a cell may be this far from the nearest place to park. */
const ARRIVED_WITHIN_KM = 0.3;

/** Returns false if the driver had been told already. */
export async function sendMove(
  tx: Db,
  { id, orgId, vehicleId }: StoredMove,
  place: Spot,
  now: string,
): Promise<boolean> {
  const [crew] = await selectCrews(tx, orgId, now, eq(vehicles.id, vehicleId));
  if (!crew?.free || !crew.driverId) throw conflict('vehicle_not_free', 'That vehicle is no longer free.');
  const changed = await tx
    .update(standbyMoves)
    .set({ state: 'sent', at: now })
    .where(and(eq(standbyMoves.id, id), ne(standbyMoves.state, 'sent')))
    .returning();
  if (changed.length === 0) return false;
  await notify(tx, orgId, now, [{ userId: crew.driverId, message: { kind: 'standby', vehicleId, place } }]);
  return true;
}

/** Only the desk's: automatic moves are for freed vehicles, and close no gap that a dispatch has just opened. */
export async function countSentSince(db: Db, orgId: string, since: number): Promise<number> {
  const { action, at } = auditEntries;
  return db.$count(
    auditEntries,
    and(eq(auditEntries.orgId, orgId), gte(at, toIso(since)), eq(action, 'standby_move_sent')),
  );
}

/** A stand's name is typed by staff, so it goes where it can be erased. */
export function auditedPlace({ name }: Spot, stands?: Stands): Pick<AuditEvent, 'note' | 'to'> {
  return stands ? { note: name } : { to: name };
}

/** Who was told to go where. The vehicle may have another driver by now. */
async function noticeOf(db: Db, { orgId, vehicleId, at }: StoredMove) {
  const about = sql`${notifications.message} @> ${JSON.stringify({ kind: 'standby', vehicleId })}::jsonb`;
  const [notice] = await db
    .select()
    .from(notifications)
    .where(and(eq(notifications.orgId, orgId), eq(notifications.at, at), about))
    .orderBy(desc(notifications.serial));
  return { driverId: notice?.userId, place: notice?.message.place };
}

async function withdrawNotice(
  tx: Db,
  move: StoredMove,
  kind: 'standby_recalled' | 'standby_ended',
  now: string,
) {
  const { driverId } = await noticeOf(tx, move);
  if (driverId)
    await notify(tx, move.orgId, now, [{ userId: driverId, message: { kind, vehicleId: move.vehicleId } }]);
}

/** Leaves the vehicle alone for a while. Returns true if its driver had been told to go, and so is now told not to. */
export async function dismissMove(tx: Db, id: string, now: string): Promise<boolean> {
  const [move] = await tx.select().from(standbyMoves).where(eq(standbyMoves.id, id)).for('update');
  await tx.update(standbyMoves).set({ state: 'dismissed', at: now }).where(eq(standbyMoves.id, id));
  if (move?.state !== 'sent') return false;
  await withdrawNotice(tx, move, 'standby_recalled', now);
  return true;
}

async function isUnderWay(db: Db, move: StoredMove, { unit, tracker }: Tracked): Promise<boolean> {
  const { driverId, place } = await noticeOf(db, move);
  const hasArrived = place && tracker.fix && distanceKm(tracker.fix, place) <= ARRIVED_WITHIN_KM;
  return unit.vehicle.free && unit.vehicle.driverId === driverId && !hasArrived;
}

/** A sent move is over on arrival, with a trip, with the driver's duty, or in time. A trip also ends a dismissal. */
export async function endFinishedMoves(context: Context, orgId: string): Promise<void> {
  const { db, clock } = context;
  const now = toIso(clock.now());
  const decided = (await readMoves(db, orgId)).filter(({ state }) => state !== 'suggested');
  if (decided.length === 0) return;
  const fleet = await currentFleet(context, orgId);
  for (const move of decided) {
    const { id, state, at, vehicleId } = move;
    const tracked = fleet.vehicles.get(vehicleId);
    const stands = tracked && stillHolds(move, now) && (tracked.unit.lastTripEnd ?? 0) <= toMillis(at);
    if (stands && (state === 'dismissed' || (await isUnderWay(db, move, tracked)))) continue;
    await db.transaction(async (tx) => {
      const unchanged = and(eq(standbyMoves.id, id), eq(standbyMoves.state, state), eq(standbyMoves.at, at));
      const [ended] = await tx.delete(standbyMoves).where(unchanged).returning();
      if (ended?.state === 'sent') await withdrawNotice(tx, move, 'standby_ended', now);
    });
  }
}
