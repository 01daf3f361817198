import { auditApi } from '@ambufleet/core/api/audit';
import { readSerial } from '@ambufleet/core/bookingNumber';
import { and, desc, eq, gte, lt } from 'drizzle-orm';
import { auditEntries } from '../../db/schema/audit';
import { bookings } from '../../db/schema/bookings';
import { users } from '../../db/schema/users';
import type { Feature } from '../../http/host';
import { pageByPosition } from '../../http/paging';
import { visibleTo, when } from '../../http/scope';
import { changeNamer } from './changeNames';
import { selectAuditEntries } from './trail';

export const auditRoutes: Feature = (host) => {
  const { db } = host.context;

  host.route(auditApi.people, async ({ actor }) => ({
    items: await db
      .select({ id: users.id, name: users.name, deletedAt: users.archivedAt })
      .from(users)
      .where(eq(users.orgId, actor.orgId))
      .orderBy(desc(users.archivedAt), users.name),
  }));

  host.route(auditApi.list, async ({ actor, query }) => {
    const bookingWith = (number: string) =>
      db
        .select({ id: bookings.id })
        .from(bookings)
        .where(and(visibleTo(actor, bookings), eq(bookings.serial, readSerial(number) ?? 0)));
    const matching = and(
      visibleTo(actor, auditEntries),
      when(query.from, (from) => gte(auditEntries.at, from)),
      when(query.to, (to) => lt(auditEntries.at, to)),
      when(query.actorId, (id) => eq(auditEntries.actorId, id)),
      when(query.action, (action) => eq(auditEntries.action, action)),
      when(query.bookingNumber, (number) => eq(auditEntries.bookingId, bookingWith(number))),
    );
    const page = await pageByPosition(query, (position) =>
      selectAuditEntries(db)
        .where(
          and(
            matching,
            when(position, (last) => lt(auditEntries.position, last)),
          ),
        )
        .orderBy(desc(auditEntries.position)),
    );
    const named = await changeNamer(
      db,
      page.items.flatMap(({ changes }) => changes ?? []),
    );
    return {
      ...page,
      items: page.items.map((entry) => ({ ...entry, changes: entry.changes?.map(named) ?? [] })),
    };
  });
};
