import { staffApi } from '@ambufleet/core/api/staff';
import { and, eq } from 'drizzle-orm';
import { staff, staffDuties } from '../../db/schema/staff';
import type { Actor, Feature } from '../../http/host';
import { pageByOffset } from '../../http/paging';
import { found, invalid } from '../../http/refusals';
import { visibleRow, visibleTo, when } from '../../http/scope';
import { edited } from '../audit/auditedEdit';
import { audited, onlyId } from '../audit/auditedWrite';
import { eraseNotesAbout } from '../audit/record';
import { readHospital } from '../hospitals/hospitals';
import { deleteHours } from '../shifts/rosterHours';
import { attachStaffDuties, dutiesToCome } from './duties';

export const staffRoutes: Feature = (host) => {
  const { db } = host.context;
  const render = async ({ actor }: { actor: Actor }, id: string) =>
    found(
      await db
        .select()
        .from(staff)
        .where(visibleRow(actor, staff, id)),
      'staff member',
    );

  attachStaffDuties(host);
  host.route(staffApi.read, (call) => render(call, call.params.id));

  host.route(staffApi.dependants, async (call) => {
    const { id } = await render(call, call.params.id);
    return { duties: await db.$count(staffDuties, dutiesToCome(id, call.now)) };
  });

  host.route(staffApi.list, ({ actor, query }) => {
    const matching = and(
      visibleTo(actor, staff),
      when(query.hospitalId, (id) => eq(staff.hospitalId, id)),
    );
    return pageByOffset(query, db.select().from(staff).where(matching).orderBy(staff.name, staff.id));
  });

  host.write(
    staffApi.create,
    audited('staff_added', async ({ actor, body }, tx) => {
      const hospitalId = body.hospitalId ?? actor.hospitalId;
      if (!hospitalId) throw invalid('hospitalId', 'is required');
      await readHospital(tx, actor, hospitalId, 'hospitalId');
      return found(
        await tx
          .insert(staff)
          .values({ ...body, hospitalId, orgId: actor.orgId })
          .returning(),
        'staff member',
      ).id;
    }),
    render,
  );

  host.write(
    staffApi.update,
    edited('staff_changed', {
      personal: ['name', 'phone'],
      lock: async ({ actor, params }, tx) =>
        found(
          await tx
            .select()
            .from(staff)
            .where(visibleRow(actor, staff, params.id))
            .for('no key update'),
          'staff member',
        ),
      async save({ actor, body }, tx, { id }) {
        const hospitalId = body.hospitalId ?? undefined;
        if (hospitalId) await readHospital(tx, actor, hospitalId, 'hospitalId');
        await tx
          .update(staff)
          .set({ ...body, hospitalId, id })
          .where(eq(staff.id, id));
      },
    }),
    render,
  );

  host.write(
    staffApi.remove,
    audited('staff_deleted', async ({ actor, params: { id }, now }, tx) => {
      const rows = await tx
        .update(staff)
        .set({ archivedAt: now, phone: null })
        .where(visibleRow(actor, staff, id))
        .returning();
      found(rows, 'staff member');
      for (const duty of await tx.select().from(staffDuties).where(dutiesToCome(id, now)).for('update'))
        await deleteHours(tx, staffDuties, duty, {}, now);
      await eraseNotesAbout(tx, id);
      return id;
    }),
    onlyId,
  );
};
