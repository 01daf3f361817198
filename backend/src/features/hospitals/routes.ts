import { hospitalsApi } from '@ambufleet/core/api/hospitals';
import { OPEN_STATUSES } from '@ambufleet/core/bookingStatus';
import { nameKey } from '@ambufleet/core/nameKey';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { bookings, owing } from '../../db/schema/bookings';
import { hospitals, rateCards } from '../../db/schema/hospitals';
import { invoiceDue, invoices } from '../../db/schema/invoices';
import { staff } from '../../db/schema/staff';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import type { Actor, Host } from '../../http/host';
import { pageByOffset } from '../../http/paging';
import { conflict, found } from '../../http/refusals';
import { inOrganisation, visibleRow, visibleTo } from '../../http/scope';
import { edited } from '../audit/auditedEdit';
import { audited, onlyId } from '../audit/auditedWrite';
import { lockOrganisation } from '../organisation/organisation';
import { readUninvoiced } from './drafts';
import { hospitalTies, readHospital } from './hospitals';

async function refuseIfInUse(tx: Db, actor: Actor, id: string): Promise<void> {
  if (await tx.$count(bookings, and(eq(bookings.hospitalId, id), inArray(bookings.status, OPEN_STATUSES)))) {
    throw conflict('in_use', 'This hospital has open bookings. Finish or cancel them first.');
  }
  if (await tx.$count(bookings, and(eq(bookings.hospitalId, id), owing))) {
    throw conflict('in_use', 'This hospital has trips with money to collect. Settle them first.');
  }
  const unpaid = await tx.$count(invoices, and(eq(invoices.hospitalId, id), sql`${invoiceDue} <> 0`));
  if (unpaid > 0 || (await readUninvoiced(tx, actor.orgId))(id).total !== 0) {
    throw conflict(
      'in_use',
      'This hospital still owes money, or is in credit. Settle that first, or switch the hospital off.',
    );
  }
  if (await tx.$count(users, and(inOrganisation(actor, users), eq(users.hospitalId, id)))) {
    throw conflict('in_use', 'This hospital has coordinators. Delete or move them first.');
  }
}

/** No unique index holds this rule, since hospitals stored before it may share a name. */
async function refuseTakenName(tx: Db, actor: Actor, name: string): Promise<void> {
  await lockOrganisation(tx, actor.orgId);
  const stored = await tx
    .select({ name: hospitals.name })
    .from(hospitals)
    .where(inOrganisation(actor, hospitals));
  if (stored.some((other) => nameKey(other.name) === nameKey(name)))
    throw conflict('duplicate', 'name is that of another hospital. Add its branch or area.', {
      field: 'name',
    });
}

async function lockHospital(tx: Db, actor: Actor, id: string): Promise<typeof hospitals.$inferSelect> {
  return found(
    await tx
      .select()
      .from(hospitals)
      .where(visibleRow(actor, hospitals, id))
      .for('no key update'),
    'hospital',
  );
}

/** `forgetPlaces` has the place search read an organisation's hospitals again. */
export function hospitalsRoutes(host: Host, forgetPlaces: (orgId: string) => void): void {
  const { db } = host.context;

  function render({ actor }: { actor: Actor }, id: string) {
    forgetPlaces(actor.orgId);
    return readHospital(db, actor, id);
  }

  host.route(hospitalsApi.read, ({ actor, params }) => readHospital(db, actor, params.id));

  host.route(hospitalsApi.dependants, async ({ actor, params }) => {
    const { id } = await readHospital(db, actor, params.id);
    return {
      rateCards: await db.$count(rateCards, eq(rateCards.hospitalId, id)),
      staff: await db.$count(staff, and(inOrganisation(actor, staff), eq(staff.hospitalId, id))),
    };
  });

  host.route(hospitalsApi.list, ({ actor, query }) =>
    pageByOffset(
      query,
      db
        .select()
        .from(hospitals)
        .where(visibleTo(actor, hospitals, hospitalTies))
        .orderBy(hospitals.name, hospitals.id),
    ),
  );

  host.write(
    hospitalsApi.create,
    audited('hospital_added', async ({ actor, body }, tx) => {
      await refuseTakenName(tx, actor, body.name);
      return found(
        await tx
          .insert(hospitals)
          .values({ ...body, orgId: actor.orgId })
          .returning(),
        'hospital',
      ).id;
    }),
    render,
  );

  host.write(
    hospitalsApi.update,
    edited('hospital_changed', {
      personal: ['billingName', 'billingPhone'],
      lock: ({ actor, params }, tx) => lockHospital(tx, actor, params.id),
      async save({ actor, body }, tx, { id, name }) {
        if (body.name && nameKey(body.name) !== nameKey(name)) await refuseTakenName(tx, actor, body.name);
        await tx
          .update(hospitals)
          .set({ ...body, id })
          .where(eq(hospitals.id, id));
      },
    }),
    render,
  );

  host.write(
    hospitalsApi.remove,
    audited('hospital_deleted', async ({ actor, params: { id }, now }, tx) => {
      await lockHospital(tx, actor, id);
      await refuseIfInUse(tx, actor, id);
      await tx.delete(rateCards).where(eq(rateCards.hospitalId, id));
      await tx.update(hospitals).set({ archivedAt: now }).where(eq(hospitals.id, id));
      return id;
    }),
    (call, id) => {
      forgetPlaces(call.actor.orgId);
      return onlyId(call, id);
    },
  );
}
