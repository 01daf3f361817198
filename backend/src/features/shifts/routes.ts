import { randomUUID } from 'node:crypto';
import { shiftsApi } from '@ambufleet/core/api/shifts';
import { and, eq } from 'drizzle-orm';
import { shifts } from '../../db/schema/shifts';
import type { Actor, Feature } from '../../http/host';
import { pageByOffset } from '../../http/paging';
import { found } from '../../http/refusals';
import { visibleRow, visibleTo, when } from '../../http/scope';
import { audited, onlyId } from '../audit/auditedWrite';
import { recordAudit } from '../audit/record';
import { copyLastWeek } from './copyWeek';
import { attachDuty } from './duty';
import { checkShift, selectShifts } from './shifts';
import { touches } from './spell';

export const shiftsRoutes: Feature = (host) => {
  const { db } = host.context;
  const render = async ({ actor }: { actor: Actor }, id: string) =>
    found(await selectShifts(db).where(visibleRow(actor, shifts, id)), 'shift');

  attachDuty(host);
  host.route(shiftsApi.read, (call) => render(call, call.params.id));

  host.route(shiftsApi.list, ({ actor, query }) => {
    const matching = and(
      visibleTo(actor, shifts),
      touches(shifts, query.from, query.to),
      when(query.driverId, (id) => eq(shifts.driverId, id)),
      when(query.vehicleId, (id) => eq(shifts.vehicleId, id)),
    );
    return pageByOffset(query, selectShifts(db).where(matching).orderBy(shifts.start, shifts.id));
  });

  host.route(shiftsApi.copyWeek, ({ actor, body, now }) =>
    db.transaction(async (tx) => {
      const outcome = await copyLastWeek(tx, actor.orgId, body.weekStart);
      if (outcome.copied > 0)
        await recordAudit(tx, actor, { action: 'week_copied', to: `${outcome.copied} shifts`, at: now });
      return outcome;
    }),
  );

  host.write(
    shiftsApi.create,
    audited('shift_added', async ({ actor, body }, tx) => {
      const shift = { ...body, id: randomUUID(), orgId: actor.orgId };
      await checkShift(tx, actor, shift);
      await tx.insert(shifts).values(shift);
      return shift.id;
    }),
    render,
  );

  host.write(
    shiftsApi.update,
    audited('shift_changed', async ({ actor, params: { id }, body }, tx) => {
      const before = found(
        await tx
          .select()
          .from(shifts)
          .where(visibleRow(actor, shifts, id))
          .for('update'),
        'shift',
      );
      const after = { ...before, ...body };
      await checkShift(tx, actor, after);
      const switchedOff = before.switchedOff && after.driverId === before.driverId;
      await tx
        .update(shifts)
        .set({ ...body, switchedOff })
        .where(eq(shifts.id, id));
      return id;
    }),
    render,
  );

  host.write(
    shiftsApi.remove,
    audited(
      'shift_deleted',
      async ({ actor, params: { id } }, tx) =>
        found(
          await tx
            .delete(shifts)
            .where(visibleRow(actor, shifts, id))
            .returning(),
          'shift',
        ).id,
    ),
    onlyId,
  );
};
