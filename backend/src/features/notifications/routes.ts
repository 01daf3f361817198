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

  host.route(notificationsApi.list, async ({ actor, query: { since }, now }) => {
    const atDesk = actor.role === 'admin' || actor.role === 'dispatcher';
    const rows = await db
      .select()
      .from(notifications)
      .where(
        and(
          inOrganisation(actor, notifications),
          atDesk ? isNull(notifications.userId) : eq(notifications.userId, actor.id),
          since ? gt(notifications.serial, Number(since)) : gt(notifications.at, toIso(toMillis(now) - DAY)),
        ),
      )
      .orderBy(notifications.serial)
      .limit(MAX_PAGE_SIZE);
    return {
      items: rows.map(({ id, at, message }) => ({ id, at, ...message })),
      // With nothing new in the last day, the cursor must still pass over older ones.
      cursor: String(
        rows.at(-1)?.serial ?? (since || (await lastSerialBefore(actor.orgId, toMillis(now) - DAY))),
      ),
    };
  });

  async function lastSerialBefore(orgId: string, time: number): Promise<number> {
    const [last] = await db
      .select({ serial: notifications.serial })
      .from(notifications)
      .where(and(eq(notifications.orgId, orgId), lte(notifications.at, toIso(time))))
      .orderBy(desc(notifications.serial))
      .limit(1);
    return last?.serial ?? 0;
  }

  host.every(HOUR, 'forget old notifications', async () => {
    await db.delete(notifications).where(lt(notifications.at, toIso(clock.now() - KEPT_FOR)));
  });
};
