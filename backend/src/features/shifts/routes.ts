import { randomUUID } from 'node:crypto';
import { shiftsApi } from '@ambufleet/core/api/shifts';
import { describeInterval } from '@ambufleet/core/intervals';
import { and, eq } from 'drizzle-orm';
import { shifts } from '../../db/schema/shifts';
import type { Actor, Feature } from '../../http/host';
import { pageByOffset } from '../../http/paging';
import { found } from '../../http/refusals';
import { visibleRow, visibleTo, when } from '../../http/scope';
import { edited } from '../audit/auditedEdit';
import { audited, onlyId } from '../audit/auditedWrite';
import { recordAudit } from '../audit/record';
import { copyLastWeek } from './copyWeek';
import { attachDuty } from './duty';
import { addPattern, changeWithFollowing, deleteFollowing } from './patterns';
import { deleteHours, touches } from './rosterHours';
import { changeShift, checkShift, lockShift, selectShifts } from './shifts';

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
    shiftsApi.addPattern,
    (call, commit) => commit((tx) => addPattern(tx, call, call.body)),
    async ({ actor }, id) => ({
      id,
      shifts: await db.$count(shifts, and(visibleTo(actor, shifts), eq(shifts.patternId, id))),
    }),
  );

  host.write(
    shiftsApi.update,
    edited('shift_changed', {
      lock: ({ actor, params }, tx) => lockShift(tx, actor, params.id),
      save: (call, tx, before) =>
        (call.query.following ? changeWithFollowing : changeShift)(tx, call, before, call.body),
    }),
    render,
  );

  host.write(
    shiftsApi.remove,
    audited('shift_deleted', async ({ actor, params: { id }, query, now }, tx) => {
      const shift = await lockShift(tx, actor, id);
      const hours = await deleteHours(tx, shifts, shift, query, now);
      if (query.following) await deleteFollowing(tx, { actor, now }, shift);
      return {
        subjectId: shift.vehicleId,
        from: describeInterval(hours),
        changes: [{ field: 'driverId', from: shift.driverId, to: null }],
      };
    }),
    (call) => onlyId(call, call.params.id),
  );
};
