import { DAY, toIso, toMillis } from '@ambufleet/core/time';
import { and, eq, gt, isNotNull } from 'drizzle-orm';
import { alerts } from '../../../db/schema/alerts';
import type { Db } from '../../../db/types';
import type { Report } from '../fix';
import type { Draft } from '../fleet/draft';

/** Traccar may forward devices that are not the operator's, and they must not bury the desk. */
const MOST_OPEN = 5;

/** A device that no vehicle has is still heard. It has no memory, so its alerts of the last day tell a repeat. */
export async function raiseUnattachedSos(
  db: Db,
  orgId: string,
  draft: Draft,
  calls: Report[],
): Promise<void> {
  const earlier = await db
    .select({ deviceId: alerts.deviceId, ackAt: alerts.ackAt })
    .from(alerts)
    .where(
      and(eq(alerts.orgId, orgId), gt(alerts.raisedAt, toIso(draft.now - DAY)), isNotNull(alerts.deviceId)),
    );
  for (const { deviceId, sos, signalsAt, located, vague, lat, lon } of calls) {
    if (earlier.filter(({ ackAt }) => !ackAt).length >= MOST_OPEN) return;
    const own = earlier.filter((alert) => alert.deviceId === deviceId);
    if (own.some(({ ackAt }) => !ackAt || sos?.latched || signalsAt <= toMillis(ackAt))) continue;
    earlier.push({ deviceId, ackAt: null });
    const place = located && !vague ? { lat, lon } : undefined;
    draft.raised.push({ kind: 'sos', vehicleId: null, bookingId: null, driverId: null, deviceId, place });
  }
}
