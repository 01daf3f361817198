import type { Answer } from '@ambufleet/core/api/endpoint';
import type { planApi } from '@ambufleet/core/api/plan';
import type { Point } from '@ambufleet/core/geo';
import { dropOf } from '@ambufleet/core/stops';
import { DAY, startOfIst, toIso, toMillis } from '@ambufleet/core/time';
import { and, eq, gt, inArray, lt, not } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import { shifts } from '../../db/schema/shifts';
import type { Context } from '../../http/host';
import type { Caller } from '../bookings/lockedBooking';
import { FORGOTTEN_AFTER } from './bookings';
import { readPencilled } from './due';

/** A locality comes from the place list and never from the typed address, which may name the patient's house. */
export async function readOwnRuns(
  context: Context,
  { actor, now }: Caller,
): Promise<Answer<typeof planApi.own>> {
  const span = { start: toMillis(now) - FORGOTTEN_AFTER, end: startOfIst(now, 'day') + 2 * DAY };
  const roster = await context.db
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.driverId, actor.id),
        not(shifts.suspended),
        gt(shifts.end, now),
        lt(shifts.start, toIso(span.end)),
      ),
    );
  const onTheirVehicles = inArray(
    bookings.plannedVehicleId,
    roster.map(({ vehicleId }) => vehicleId),
  );
  const runs = (await readPencilled(context, actor.orgId, span, onTheirVehicles)).filter((run) =>
    roster.some(
      ({ vehicleId, start, end }) => vehicleId === run.vehicleId && start <= run.start && run.leaveAt < end,
    ),
  );
  const localityOf = async (stop?: Point | null) =>
    (stop && (await context.places.locality({ lat: stop.lat, lon: stop.lon }))?.name) ?? null;
  return {
    items: await Promise.all(
      runs.map(async ({ leaveAt, start, regNumber, booking: { stops } }) => ({
        leaveAt,
        start,
        regNumber,
        from: await localityOf(stops[0]),
        to: await localityOf(dropOf(stops)),
      })),
    ),
  };
}
