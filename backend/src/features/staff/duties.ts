import { randomUUID } from 'node:crypto';
import { staffDutiesApi, type StaffDuty } from '@ambufleet/core/api/staff';
import { and, eq, getTableColumns, ne, type SQL } from 'drizzle-orm';
import { staff, staffDuties } from '../../db/schema/staff';
import type { Db } from '../../db/types';
import type { Actor, Host } from '../../http/host';
import { pageByOffset } from '../../http/paging';
import { conflict, found } from '../../http/refusals';
import { visibleRow, visibleTo, when } from '../../http/scope';
import { audited, onlyId } from '../audit/auditedWrite';
import { checkSpell, describeSpell, touches } from '../shifts/spell';

function selectDuties(db: Db, actor: Actor, filter: SQL | undefined) {
  return db
    .select(getTableColumns(staffDuties))
    .from(staffDuties)
    .innerJoin(staff, eq(staff.id, staffDuties.staffId))
    .where(and(visibleTo(actor, staff), filter))
    .orderBy(staffDuties.start, staffDuties.id);
}

async function readDuty(db: Db, actor: Actor, id: string): Promise<StaffDuty> {
  return found(await selectDuties(db, actor, eq(staffDuties.id, id)), 'duty');
}

async function saveDuty(tx: Db, actor: Actor, duty: StaffDuty): Promise<string> {
  checkSpell(duty);
  const members = await tx
    .select()
    .from(staff)
    .where(visibleRow(actor, staff, duty.staffId))
    .for('no key update');
  const { name } = found(members, 'staff member', 'staffId');
  const others = and(eq(staffDuties.staffId, duty.staffId), ne(staffDuties.id, duty.id));
  const [clash] = await selectDuties(tx, actor, and(others, touches(staffDuties, duty.start, duty.end)));
  if (clash) throw conflict('shift_overlap', `This overlaps ${name}'s duty, ${describeSpell(clash)}.`);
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
    audited('staff_duty_changed', async ({ actor, params, body }, tx) =>
      saveDuty(tx, actor, { ...(await readDuty(tx, actor, params.id)), ...body }),
    ),
    render,
  );

  host.write(
    staffDutiesApi.remove,
    audited('staff_duty_deleted', async ({ actor, params }, tx) => {
      const { id } = await readDuty(tx, actor, params.id);
      await tx.delete(staffDuties).where(eq(staffDuties.id, id));
      return id;
    }),
    onlyId,
  );
}
