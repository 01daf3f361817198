import { earlyLinksApi, familyLinkApi } from '@ambufleet/core/api/familyLink';
import { ACTIVE_STATUSES } from '@ambufleet/core/bookingStatus';
import { isMobile } from '@ambufleet/core/phone';
import { MINUTE, SECOND } from '@ambufleet/core/time';
import { and, eq, inArray } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import { familyLinks, type FamilyLink } from '../../db/schema/familyLinks';
import { rateLimit } from '../../http/guard';
import type { Actor, Feature } from '../../http/host';
import { conflict, found } from '../../http/refusals';
import { visibleTo, when } from '../../http/scope';
import { onBooking, readBookingRecord, wrongStatus, type LockedBooking } from '../bookings/lockedBooking';
import { bookingRenderer } from '../bookings/view';
import { timeActiveTrips } from '../tracking/trips/eta';
import { forgetUnbookedLinks, freshLink, isEarlyLink, REVOKED } from './links';
import { publicRoutes } from './publicRoutes';
import { textDueLinks, textLink } from './texts';

const TEXTS_PER_USER_PER_MINUTE = 10;

function changeLink({ tx, record }: LockedBooking, fields: Partial<FamilyLink>) {
  return tx.update(familyLinks).set(fields).where(eq(familyLinks.bookingId, record.id));
}

export const familyLinkRoutes: Feature = (host) => {
  const { app, context } = host;
  const { db, clock } = context;
  const renderBooking = bookingRenderer(context);
  const fewTexts = {
    onRequest: rateLimit(app, TEXTS_PER_USER_PER_MINUTE, MINUTE, ({ session }) => session?.id ?? ''),
  };

  async function readEarlyLink({ actor }: { actor: Actor }, id: string): Promise<FamilyLink> {
    const isTheirs = isEarlyLink(id, actor.id, clock.now());
    return found(await db.select().from(familyLinks).where(isTheirs), 'link');
  }

  publicRoutes(host);
  host.every(3 * SECOND, 'text links to callers', () => textDueLinks(context));
  host.every(10 * MINUTE, 'forget links that got no booking', () => forgetUnbookedLinks(db, clock.now()));

  host.route(familyLinkApi.arrivals, async ({ actor, query }) => {
    const isNamed = when(query.bookingIds, (ids) => inArray(bookings.id, ids));
    const trips = await timeActiveTrips(context, actor.orgId, and(visibleTo(actor, bookings), isNamed));
    return { items: trips.map(({ booking, arrival }) => ({ bookingId: booking.id, ...arrival })) };
  });

  host.write(
    earlyLinksApi.create,
    ({ actor, now }, commit) =>
      commit(async (tx) => {
        const link = { ...freshLink(), orgId: actor.orgId, createdBy: actor.id, createdAt: now };
        return found(await tx.insert(familyLinks).values(link).returning(), 'link').id;
      }),
    readEarlyLink,
  );
  host.route(earlyLinksApi.read, (call) => readEarlyLink(call, call.params.id));
  host.route(
    earlyLinksApi.text,
    async (call) => {
      await textLink(context, await readEarlyLink(call, call.params.id), call.body.phone);
      return readEarlyLink(call, call.params.id);
    },
    fewTexts,
  );

  host.write(
    familyLinkApi.reissue,
    onBooking(context, async (booking) => {
      booking.expectStatus(['pending', ...ACTIVE_STATUSES], 'given a new link');
      await changeLink(booking, freshLink());
      await booking.audit({ action: 'link_reissued' });
    }),
    renderBooking,
  );
  host.write(
    familyLinkApi.revoke,
    onBooking(context, async (booking) => {
      await changeLink(booking, REVOKED);
      await booking.audit({ action: 'link_revoked' });
    }),
    renderBooking,
  );
  host.write(
    familyLinkApi.dismissLocation,
    onBooking(context, async (booking) => {
      await changeLink(booking, { callerLocation: null });
      await booking.audit({ action: 'caller_location_dismissed' });
    }),
    renderBooking,
  );
  host.route(
    familyLinkApi.text,
    async (call) => {
      const booking = await readBookingRecord(db, call.actor, call.params.id);
      const { id, number, patientPhone } = booking;
      if (booking.droppedAt ?? booking.cancelledAt) throw wrongStatus(booking, 'followed by a link');
      if (!patientPhone || !isMobile(patientPhone))
        throw conflict('no_mobile', `${number} has no mobile number to text.`);
      const links = await db.select().from(familyLinks).where(eq(familyLinks.bookingId, id));
      await textLink(context, found(links, 'link'), patientPhone);
      return renderBooking(call, id);
    },
    fewTexts,
  );
};
