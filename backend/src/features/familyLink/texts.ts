import { DUE_AHEAD } from '@ambufleet/core/bookingStatus';
import { familyLinkOf } from '@ambufleet/core/familyLink';
import { isMobile } from '@ambufleet/core/phone';
import { HOUR, toIso } from '@ambufleet/core/time';
import { and, between, eq, gt, isNotNull, isNull, or } from 'drizzle-orm';
import { bookings, wanted } from '../../db/schema/bookings';
import { familyLinks, type FamilyLink } from '../../db/schema/familyLinks';
import { organisations } from '../../db/schema/organisations';
import type { Context } from '../../http/host';
import { conflict, Refusal } from '../../http/refusals';
import { sendSms } from '../../sms/sms';
import { readOrganisation } from '../organisation/organisation';
import { freshLink } from './links';

/** Turning the setting on must not text the callers of bookings that were left open long ago. */
const TOO_LATE_AFTER = HOUR;

/** Texts a link to its `textedTo`, and notes how that went. */
async function send(context: Context, { orgId, trackingToken, textedTo }: FamilyLink): Promise<boolean> {
  const { name, publicAddress } = await readOrganisation(context.db, orgId);
  if (!trackingToken || !textedTo || !publicAddress) return false;
  const link = familyLinkOf(publicAddress, trackingToken);
  const { sent } = await sendSms(context, textedTo, 'family_link', { operator: name, link });
  await context.db
    .update(familyLinks)
    .set({ linkSms: sent ? 'sent' : 'failed' })
    .where(eq(familyLinks.trackingToken, trackingToken));
  return sent;
}

/** At the desk's request. */
export async function textLink(context: Context, link: FamilyLink, phone: string): Promise<void> {
  const { db, sms } = context;
  if (!(await readOrganisation(db, link.orgId)).textsLinks)
    throw conflict('sms_off', 'Texting links is turned off. An admin can turn it on in Settings.');
  if (sms.kind !== 'sms')
    throw conflict('sms_off', 'The server has no SMS gateway. Share the link another way.');
  if (!link.trackingToken) throw conflict('link_revoked', 'The link was revoked. Make a new one first.');
  const wentElsewhere = link.textedTo !== null && link.textedTo !== phone;
  const [addressed] = await db
    .update(familyLinks)
    .set({ ...(wentElsewhere && freshLink()), textedTo: phone })
    .where(eq(familyLinks.trackingToken, link.trackingToken))
    .returning();
  if (!addressed || !(await send(context, addressed)))
    throw new Refusal(503, 'sms_failed', 'The SMS was not sent. Try again, or share the link another way.');
}

/** Texts each link once, when its trip is due or dispatched, so that a repeat does not send sixty at a time. */
export async function textDueLinks(context: Context): Promise<void> {
  const { db, clock, sms } = context;
  if (sms.kind !== 'sms') return;
  const [since, until] = [toIso(clock.now() - TOO_LATE_AFTER), toIso(clock.now() + DUE_AHEAD)];
  const isUntexted = and(isNull(familyLinks.textedTo), isNotNull(familyLinks.trackingToken));
  const due = await db
    .select({ id: familyLinks.id, phone: bookings.patientPhone })
    .from(organisations)
    .innerJoin(bookings, eq(bookings.orgId, organisations.id))
    .innerJoin(familyLinks, eq(familyLinks.bookingId, bookings.id))
    .where(
      and(
        eq(organisations.textsLinks, true),
        isUntexted,
        or(
          and(eq(bookings.status, 'pending'), wanted, between(bookings.scheduledAt, since, until)),
          and(eq(bookings.status, 'dispatched'), gt(bookings.dispatchedAt, since)),
        ),
      ),
    );
  await Promise.all(
    due.map(async ({ id, phone }) => {
      if (!phone || !isMobile(phone)) return;
      // Only the server whose claim is stored sends it.
      const [claimed] = await db
        .update(familyLinks)
        .set({ textedTo: phone })
        .where(and(eq(familyLinks.id, id), isUntexted))
        .returning();
      if (claimed) await send(context, claimed);
    }),
  );
}
