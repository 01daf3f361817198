import { randomUUID } from 'node:crypto';
import { staffDutiesApi, type StaffDuty } from '@ambufleet/core/api/staff';
import { describeInterval } from '@ambufleet/core/intervals';
import { and, eq, getTableColumns, gt, ne, type SQL } from 'drizzle-orm';
import { staff, staffDuties } from '../../db/schema/staff';
import type { Db } from '../../db/types';
import type { Actor, Host } from '../../http/host';
import { pageByOffset } from '../../http/paging';
import { conflict, found } from '../../http/refusals';
import { visibleRow, visibleTo, when } from '../../http/scope';
import { edited } from '../audit/auditedEdit';
import { audited, onlyId } from '../audit/auditedWrite';
import { checkHours, deleteHours, following, hoursAlreadyWorked, touches } from '../shifts/rosterHours';

type StoredDuty = typeof staffDuties.$inferSelect;

/** A deleted member's worked duties stay on the roster. */
const presentOrPast = { orgId: staff.orgId, hospitalId: staff.hospitalId };

function selectDuties(db: Db, actor: Actor, filter: SQL | undefined) {
  return db
    .select({ ...getTableColumns(staffDuties), staffName: staff.name })
    .from(staffDuties)
    .innerJoin(staff, eq(staff.id, staffDuties.staffId))
    .where(and(visibleTo(actor, presentOrPast), filter))
    .orderBy(staffDuties.start, staffDuties.id);
}

async function readDuty(db: Db, actor: Actor, id: string): Promise<StaffDuty> {
  return found(await selectDuties(db, actor, eq(staffDuties.id, id)), 'duty');
}

async function lockDuty(tx: Db, actor: Actor, id: string): Promise<StoredDuty> {
  return found(
    await selectDuties(tx, actor, eq(staffDuties.id, id)).for('update', { of: staffDuties }),
    'duty',
  );
}

export function dutiesToCome(staffId: string, now: string): SQL | undefined {
  return and(eq(staffDuties.staffId, staffId), gt(staffDuties.end, now));
}

async function saveDuty(tx: Db, actor: Actor, duty: StoredDuty): Promise<string> {
  checkHours(duty);
  const members = await tx
    .select()
    .from(staff)
    .where(visibleRow(actor, staff, duty.staffId))
    .for('no key update');
  const { name } = found(members, 'staff member', 'staffId');
  const others = and(eq(staffDuties.staffId, duty.staffId), ne(staffDuties.id, duty.id));
  const [clash] = await selectDuties(tx, actor, and(others, touches(staffDuties, duty.start, duty.end)));
  if (clash) throw conflict('shift_overlap', `This overlaps ${name}'s duty, ${describeInterval(clash)}.`);
  await tx.insert(staffDuties).values(duty).onConflictDoUpdate({ target: staffDuties.id, set: duty });
  return duty.id;
}

export function attachStaffDuties(host: Host): void {
  const { db } = host.context;
  const render = ({ actor }: { actor: Actor }, id: string) => readDuty(db, actor, id);

  host.route(staffDutiesApi.read, (call) => render(call, call.params.id));

  host.route(staffDutiesApi.list, ({ actor, query }) => {
    const atHospital = when(query.hospitalId, (id) => eq(staff.hospitalId, id));
    return pageByOffset(
      query,
      selectDuties(db, actor, and(atHospital, touches(staffDuties, query.from, query.to))),
    );
  });

  host.write(
    staffDutiesApi.create,
    audited('staff_duty_added', ({ actor, body }, tx) => saveDuty(tx, actor, { ...body, id: randomUUID() })),
    render,
  );

  host.write(
    staffDutiesApi.update,
    edited('staff_duty_changed', {
      lock: ({ actor, params }, tx) => lockDuty(tx, actor, params.id),
      async save({ actor, body, now }, tx, before) {
        const wanted = { ...before, ...body };
        const worked = hoursAlreadyWorked(before, wanted, wanted.staffId !== before.staffId, now);
        await saveDuty(tx, actor, following(wanted, worked));
        if (worked) await tx.insert(staffDuties).values({ ...worked, staffId: before.staffId });
      },
    }),
    render,
  );

  host.write(
    staffDutiesApi.remove,
    audited('staff_duty_deleted', async ({ actor, params, query, now }, tx) => {
      const duty = await lockDuty(tx, actor, params.id);
      const hours = await deleteHours(tx, staffDuties, duty, query, now);
      return { subjectId: duty.staffId, from: describeInterval(hours) };
    }),
    (call) => onlyId(call, call.params.id),
  );
}
