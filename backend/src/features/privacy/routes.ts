import { privacyApi } from '@ambufleet/core/api/privacy';
import { SECOND } from '@ambufleet/core/time';
import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import { users } from '../../db/schema/users';
import type { Actor, Feature } from '../../http/host';
import { pageByOffset } from '../../http/paging';
import { conflict, found } from '../../http/refusals';
import { audited, onlyId } from '../audit/auditedWrite';
import { archiveUser } from '../users/membership';
import { anonymiseOwed, isOwed, selectRemaining, takePatientRequest } from './patientRequests';
import { anonymisePastRetention, previewRetention } from './retention';
import { attachScrubbing, oweScrub } from './scrub';

export const privacyRoutes: Feature = (host) => {
  const { context } = host;
  const { db } = context;

  // Unlike every other list of users, this reaches archived rows.
  const selectUnerased = ({ orgId }: Actor, which: SQL | undefined) =>
    db
      .select()
      .from(users)
      .where(and(eq(users.orgId, orgId), isNotNull(users.phone), which));

  host.route(privacyApi.requests, async ({ actor }) => ({
    items: await selectUnerased(actor, isNotNull(users.deletionRequestedAt)).orderBy(
      users.deletionRequestedAt,
    ),
  }));

  host.route(privacyApi.deletedUsers, ({ actor, query }) => {
    const deleted = and(isNotNull(users.archivedAt), isNull(users.deletionRequestedAt));
    return pageByOffset(query, selectUnerased(actor, deleted).orderBy(users.name, users.id));
  });

  host.write(
    privacyApi.eraseUser,
    audited('user_erased', async ({ actor, params: { id }, now }, tx) => {
      const theUser = and(eq(users.id, id), eq(users.orgId, actor.orgId));
      const user = found(await tx.select().from(users).where(theUser).for('no key update'), 'user');
      if (user.phone === null) throw conflict('already_erased', 'This user has already been erased.');
      if (!user.archivedAt) await archiveUser(tx, actor, user, now);
      for (const eraser of context.erasers) await eraser.ofUser?.(tx, { ...user, orgId: actor.orgId });
      await oweScrub(context, tx, now);
      return id;
    }),
    onlyId,
  );

  host.route(privacyApi.preview, (call) => previewRetention(db, call));
  host.route(privacyApi.anonymise, async (call) => ({
    anonymised: await anonymisePastRetention(context, call, call.body.endedBefore),
  }));

  host.route(privacyApi.patientRequest, (call) => takePatientRequest(context, call, call.body.bookingIds));
  host.route(privacyApi.owed, ({ actor, query }) =>
    pageByOffset(query, selectRemaining(db, actor, isOwed).orderBy(bookings.scheduledAt, bookings.serial)),
  );
  host.every(5 * SECOND, 'anonymise ended bookings that patients asked about', async () => {
    await anonymiseOwed(context);
  });

  attachScrubbing(host);
};
