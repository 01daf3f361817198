import { shiftsApi, type Duty } from '@ambufleet/core/api/shifts';
import { toMillis } from '@ambufleet/core/time';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { shifts } from '../../db/schema/shifts';
import type { Actor, Host } from '../../http/host';
import { conflict } from '../../http/refusals';
import { recordAudit } from '../audit/record';
import { selectShifts } from './shifts';

export function attachDuty(host: Host): void {
  async function readDuty({ actor, now }: { actor: Actor; now: string }): Promise<Duty> {
    const coming = await selectShifts(host.context.db)
      .where(and(eq(shifts.driverId, actor.id), gt(shifts.end, now)))
      .orderBy(shifts.end)
      .limit(2);
    const current = coming.find(({ start }) => start <= now) ?? null;
    const next = coming.find(({ start }) => start > now) ?? null;
    return { onDuty: current !== null && !current.switchedOff, current, next };
  }

  host.route(shiftsApi.readDuty, readDuty);

  host.write(
    shiftsApi.setDuty,
    ({ actor, body: { onDuty }, now }, commit) =>
      commit(async (tx) => {
        const [shift] = await tx
          .update(shifts)
          .set({
            switchedOff: !onDuty,
            switchedAt: sql`case when ${shifts.switchedOff} = ${onDuty}
              then ${shifts.switchedAt} || to_jsonb(${toMillis(now)}::int8) else ${shifts.switchedAt} end`,
          })
          .where(and(eq(shifts.driverId, actor.id), lte(shifts.start, now), gt(shifts.end, now)))
          .returning({ id: shifts.id });
        if (!shift && onDuty)
          throw conflict('no_shift', 'You have no shift now. Ask the dispatcher to add one.');
        if (shift) {
          await recordAudit(tx, actor, {
            action: onDuty ? 'went_on_duty' : 'went_off_duty',
            subjectId: shift.id,
            at: now,
          });
        }
        return actor.id;
      }),
    readDuty,
  );
}
