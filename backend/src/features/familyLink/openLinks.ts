import { isActive } from '@ambufleet/core/bookingStatus';
import { and, eq, sql } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import { familyLinks } from '../../db/schema/familyLinks';
import { organisations } from '../../db/schema/organisations';
import type { Context } from '../../http/host';
import { GroupCommit } from '../tracking/feed/groupCommit';
import { fleetOf } from '../tracking/fleet/fleet';
import { isUnexpired } from './links';

/** How long a poll may wait for others while many links are open. A lone one never waits. */
const LONGEST_REST = 100;

async function readLinks(context: Context, tokens: string[]) {
  const { id, number, status, vehicleId, stops, handover, scheduledAt, paused, whenReady } = bookings;
  const { name, phone, citySpeedKmh, pickupMinutes, dropMinutes } = organisations;
  const { trackingToken: token, orgId } = familyLinks;
  const rows = await context.db
    .select({
      ...{ token, orgId, pace: { citySpeedKmh, pickupMinutes, dropMinutes }, operator: { name, phone } },
      booking: { id, number, status, vehicleId, stops, handover, scheduledAt, paused, whenReady },
    })
    .from(familyLinks)
    .innerJoin(organisations, eq(organisations.id, orgId))
    .leftJoin(bookings, eq(id, familyLinks.bookingId))
    .where(and(sql`${token} = any(${sql.param(tokens)}::text[])`, isUnexpired(context.clock.now())));

  const underWay = rows.filter(({ booking }) => booking && isActive(booking.status));
  await Promise.all(underWay.map((row) => fleetOf(context, row.orgId).refresh()));
  return rows.map((row) => {
    const tracked = fleetOf(context, row.orgId).vehicles.get(row.booking?.vehicleId ?? '');
    // The vehicle may have gone on to another trip between the two reads.
    const isOnThisTrip = underWay.includes(row) && tracked?.unit.trip?.bookingId === row.booking?.id;
    return { ...row, tracked: isOnThisTrip ? tracked : undefined };
  });
}

export type OpenLink = Awaited<ReturnType<typeof readLinks>>[number];

/** Finds a link that is in force. Pages that poll together share their statements, and nothing is answered from memory. */
export function linkFinder(context: Context): (token: string) => Promise<OpenLink | undefined> {
  const group = new GroupCommit<{ token: string; reports: [] }, OpenLink | undefined>(
    async (asked) => {
      const tokens = asked.map(({ token }) => token);
      const links = new Map((await readLinks(context, tokens)).map((link) => [link.token, link]));
      return tokens.map((token) => links.get(token));
    },
    () => LONGEST_REST,
  );
  return (token) => group.take({ token, reports: [] });
}
