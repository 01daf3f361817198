import { MINUTE, toIso } from '@ambufleet/core/time';
import { and, desc, eq, sql } from 'drizzle-orm';
import { auditEntries } from '../../../db/schema/audit';
import { standbyMoves } from '../../../db/schema/demand';
import type { Db } from '../../../db/types';
import type { Context } from '../../../http/host';
import { Refusal } from '../../../http/refusals';
import { recordAudit } from '../../audit/record';
import { currentFleet } from '../../tracking/fleet/fleet';
import { spotIn } from '../advice/stands';
import type { LiveAdvice } from './liveAdvice';
import { auditedPlace, sendMove } from './sentMoves';

/** For this long after a trip, a vehicle counts as just freed. Later moves are the desk's to send. */
const JUST_FREED = 3 * MINUTE;

/** Automatic moves are made in the name of the admin who switched them on. */
async function whoAllowed(db: Db, orgId: string) {
  const { action, actorId, changes, position } = auditEntries;
  const switched = sql`${changes} @> '[{"field": "autoStandby"}]'`;
  const [admin] = await db
    .select({ id: actorId, orgId: auditEntries.orgId })
    .from(auditEntries)
    .where(and(eq(auditEntries.orgId, orgId), eq(action, 'settings_changed'), switched))
    .orderBy(desc(position))
    .limit(1);
  return admin!;
}

/** Tells the driver of each vehicle that has just come free where to wait, if that is elsewhere. */
export async function sendFreedVehicles(context: Context, advice: LiveAdvice, orgId: string): Promise<void> {
  const { db, clock, places } = context;
  const { vehicles } = await currentFleet(context, orgId);
  const freed = [...vehicles.values()].flatMap(({ unit }) =>
    unit.vehicle.free && clock.now() - (unit.lastTripEnd ?? 0) <= JUST_FREED ? unit.vehicle.id : [],
  );
  if (freed.length === 0) return;
  const now = toIso(clock.now());
  const { planned, stands } = await advice.plan(orgId, now, freed);
  for (const { vehicleId, cell } of planned) {
    const place = await spotIn(places, cell, stands);
    await db
      .transaction(async (tx) => {
        // Nothing comes back if the desk or another server has decided meanwhile.
        const [move] = await tx
          .insert(standbyMoves)
          .values({ orgId, vehicleId, cell, state: 'suggested', at: now })
          .onConflictDoUpdate({
            target: standbyMoves.vehicleId,
            set: { cell },
            setWhere: eq(standbyMoves.state, 'suggested'),
          })
          .returning();
        if (!move || !(await sendMove(tx, move, place, now))) return;
        await recordAudit(tx, await whoAllowed(tx, orgId), {
          action: 'standby_move_sent_automatically',
          subjectId: vehicleId,
          ...auditedPlace(place, stands),
          at: now,
        });
      })
      .catch((error: unknown) => {
        // A refusal means that it has been given a trip.
        if (!(error instanceof Refusal)) throw error;
      });
  }
}
