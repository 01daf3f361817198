import { phoneApi } from '@ambufleet/core/api/phone';
import { clampMoment, DAY, toMillis } from '@ambufleet/core/time';
import { and, eq, gt, isNull, lte, not } from 'drizzle-orm';
import type { Eraser } from '../../db/erasers';
import { alerts } from '../../db/schema/alerts';
import { bookings } from '../../db/schema/bookings';
import { shifts } from '../../db/schema/shifts';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import type { Host } from '../../http/host';
import { notify } from '../notifications/notify';
import { holdsCrew } from '../vehicles/activeTrips';

/** The driver's trip, or else the vehicle of their shift, even if they have switched off. */
async function postOf(
  tx: Db,
  driverId: string,
  at: string,
): Promise<{ vehicleId?: string | null; bookingId?: string }> {
  const [trip] = await tx
    .select({ vehicleId: bookings.vehicleId, bookingId: bookings.id })
    .from(bookings)
    .where(and(eq(bookings.driverId, driverId), holdsCrew()));
  if (trip) return trip;
  const [shift] = await tx
    .select({ vehicleId: shifts.vehicleId })
    .from(shifts)
    .where(
      and(eq(shifts.driverId, driverId), lte(shifts.start, at), gt(shifts.end, at), not(shifts.suspended)),
    );
  return shift ?? {};
}

/** A call for help is never refused. Pressing again before the desk has answered only updates the place. */
export function attachSos(host: Host): void {
  host.write(
    phoneApi.sos,
    ({ actor: { id: driverId, orgId }, body, now }, commit) =>
      commit(async (tx) => {
        await tx.select({ id: users.id }).from(users).where(eq(users.id, driverId)).for('no key update');
        const [open] = await tx
          .update(alerts)
          .set({ driverId, place: body.place ?? undefined })
          .where(
            and(
              eq(alerts.orgId, orgId),
              eq(alerts.driverId, driverId),
              eq(alerts.kind, 'sos'),
              isNull(alerts.ackAt),
            ),
          )
          .returning({ id: alerts.id });
        if (open) return driverId;

        const raisedAt = clampMoment(body.at ?? undefined, toMillis(now) - DAY, now);
        const { vehicleId, bookingId } = await postOf(tx, driverId, raisedAt);
        const about = { vehicleId: vehicleId ?? undefined, bookingId };
        await tx
          .insert(alerts)
          .values({ kind: 'sos', orgId, driverId, raisedAt, place: body.place, ...about });
        await notify(tx, orgId, now, [
          { userId: null, message: { kind: 'alert', alertKind: 'sos', ...about } },
        ]);
        return driverId;
      }),
    () => Promise.resolve({ ok: true as const }),
  );
}

export const eraseSosPlaces: Eraser = {
  table: alerts,
  erases: [alerts.place],
  keeps: [alerts.deviceId],
  ofUser: (tx, { id }) =>
    tx
      .update(alerts)
      .set({ place: null })
      .where(and(eq(alerts.driverId, id), eq(alerts.kind, 'sos'))),
};
