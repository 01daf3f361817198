import { ANONYMISE_BATCH, privacyApi } from '@ambufleet/core/api/privacy';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import { users } from '../../db/schema/users';
import type { Feature } from '../../http/host';
import { transact } from '../../http/idempotency';
import { found, notFound } from '../../http/refusals';
import { visibleTo } from '../../http/scope';
import { audited, onlyId } from '../audit/auditedWrite';
import { wrongStatus } from '../bookings/lockedBooking';
import { archiveUser } from '../users/membership';
import { anonymise, pastRetention, previewRetention } from './anonymise';

export const privacyRoutes: Feature = (host) => {
  const { context } = host;
  const { db } = context;

  // A user who was deleted after asking is still owed the erasure, so these two reach archived rows.
  host.route(privacyApi.requests, async ({ actor }) => ({
    items: await db
      .select()
      .from(users)
      .where(and(eq(users.orgId, actor.orgId), isNotNull(users.deletionRequestedAt), isNotNull(users.phone)))
      .orderBy(users.deletionRequestedAt),
  }));

  host.write(
    privacyApi.eraseUser,
    audited('user_erased', async ({ actor, params: { id }, now }, tx) => {
      const theUser = and(eq(users.id, id), eq(users.orgId, actor.orgId));
      const user = found(await tx.select().from(users).where(theUser).for('no key update'), 'user');
      if (!user.archivedAt) await archiveUser(tx, actor, user, now);
      for (const eraser of context.erasers) await eraser.ofUser?.(tx, { ...user, orgId: actor.orgId });
      return id;
    }),
    onlyId,
  );

  host.route(privacyApi.preview, (call) => previewRetention(db, call));

  host.route(privacyApi.anonymise, (call) =>
    transact(db, async (tx) => {
      const { condition } = await pastRetention(tx, call);
      const records = await tx
        .select()
        .from(bookings)
        .where(condition)
        .limit(ANONYMISE_BATCH)
        .for('no key update');
      return anonymise(context, tx, call, records, 'retention');
    }),
  );

  host.route(privacyApi.patientRequest, (call) =>
    transact(db, async (tx) => {
      const named = and(visibleTo(call.actor, bookings), inArray(bookings.id, call.body.bookingIds));
      const records = await tx.select().from(bookings).where(named).for('no key update');
      if (records.length < new Set(call.body.bookingIds).size) throw notFound('booking', 'bookingIds');
      const open = records.find(({ status }) => status !== 'completed' && status !== 'cancelled');
      if (open) throw wrongStatus(open, 'anonymised');
      return anonymise(
        context,
        tx,
        call,
        records.filter(({ anonymisedAt }) => !anonymisedAt),
        'patient request',
      );
    }),
  );
};
