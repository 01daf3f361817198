import { MAX_PAGE_SIZE } from '@ambufleet/core/api/fields';
import { notificationsApi } from '@ambufleet/core/api/notifications';
import { DAY, HOUR, toIso, toMillis } from '@ambufleet/core/time';
import { and, desc, eq, gt, isNull, lt, lte } from 'drizzle-orm';
import { notifications } from '../../db/schema/notifications';
import type { Feature } from '../../http/host';
import { inOrganisation } from '../../http/scope';

const KEPT_FOR = 30 * DAY;

export const notificationsRoutes: Feature = (host) => {
  const { db, clock } = host.context;

  host.route(notificationsApi.list, async ({ actor, query, now }) => {
    const since = query.since ?? toIso(toMillis(now) - DAY);
    const after = typeof since === 'number' ? since : await lastSerialAt(actor.orgId, since);
    const atDesk = actor.role === 'admin' || actor.role === 'dispatcher';
    const rows = await db
      .select()
      .from(notifications)
      .where(
        and(
          inOrganisation(actor, notifications),
          atDesk ? isNull(notifications.userId) : eq(notifications.userId, actor.id),
          gt(notifications.serial, after),
        ),
      )
      .orderBy(notifications.serial)
      .limit(MAX_PAGE_SIZE);
    return {
      items: rows.map(({ id, at, message }) => ({ id, at, ...message })),
      cursor: String(rows.at(-1)?.serial ?? after),
    };
  });

  async function lastSerialAt(orgId: string, time: string): Promise<number> {
    const [last] = await db
      .select({ serial: notifications.serial })
      .from(notifications)
      .where(and(eq(notifications.orgId, orgId), lte(notifications.at, time)))
      .orderBy(desc(notifications.serial))
      .limit(1);
    return last?.serial ?? 0;
  }

  host.every(HOUR, 'forget old notifications', async () => {
    await db.delete(notifications).where(lt(notifications.at, toIso(clock.now() - KEPT_FOR)));
  });
};
