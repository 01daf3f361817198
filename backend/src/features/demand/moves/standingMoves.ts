import { STANDBY_LASTS } from '@ambufleet/core/api/notifications';
import { MINUTE, toMillis } from '@ambufleet/core/time';
import { and, asc, eq, or } from 'drizzle-orm';
import { standbyMoves } from '../../../db/schema/demand';
import type { Db } from '../../../db/types';
import type { Actor } from '../../../http/host';
import { Refusal } from '../../../http/refusals';
import { visibleRow } from '../../../http/scope';

export type StoredMove = typeof standbyMoves.$inferSelect;
type PlannedMove = Pick<StoredMove, 'vehicleId' | 'cell'>;

/** How long a vehicle is left alone once its driver has been told, or the advice declined. */
const HELD_FOR = { suggested: Infinity, sent: STANDBY_LASTS, dismissed: 30 * MINUTE };

export function readMoves(db: Db, orgId: string): Promise<StoredMove[]> {
  return db
    .select()
    .from(standbyMoves)
    .where(eq(standbyMoves.orgId, orgId))
    .orderBy(asc(standbyMoves.position));
}

export function stillHolds({ state, at }: StoredMove, now: string): boolean {
  return toMillis(now) - toMillis(at) < HELD_FOR[state];
}

/** Stores the new suggestions and forgets those that no longer stand. Where another server got there first, its advice wins. */
export async function keepMoves(
  db: Db,
  { orgId, now }: { orgId: string; now: string },
  stored: StoredMove[],
  planned: PlannedMove[],
): Promise<StoredMove[]> {
  const isSame = (one: PlannedMove, other: StoredMove): boolean =>
    one.vehicleId === other.vehicleId && one.cell === other.cell;
  const kept = stored.filter(
    (move) => move.state !== 'suggested' || planned.some((plan) => isSame(plan, move)),
  );
  const gone = stored.filter((move) => !kept.includes(move));
  const added = planned.filter((plan) => !kept.some((move) => isSame(plan, move)));
  if (gone.length + added.length === 0) return kept;

  // A move that was sent while this one was worked out has changed state, and stays.
  const unchanged = gone.map(({ id, state }) => and(eq(standbyMoves.id, id), eq(standbyMoves.state, state)));
  if (gone.length > 0) await db.delete(standbyMoves).where(or(...unchanged));
  const rows = added.map(({ vehicleId, cell }) => ({
    orgId,
    vehicleId,
    cell,
    state: 'suggested' as const,
    at: now,
  }));
  if (rows.length > 0) await db.insert(standbyMoves).values(rows).onConflictDoNothing();
  return readMoves(db, orgId);
}

export async function findMove(db: Db, actor: Actor, id: string): Promise<StoredMove> {
  const [move] = await db
    .select()
    .from(standbyMoves)
    .where(visibleRow(actor, standbyMoves, id));
  if (!move) throw new Refusal(404, 'not_found', 'That move is no longer suggested: the fleet has changed.');
  return move;
}
