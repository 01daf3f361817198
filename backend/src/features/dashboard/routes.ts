import { dashboardApi, type Dashboard } from '@ambufleet/core/api/dashboard';
import { DUE_AHEAD, OPEN_STATUSES } from '@ambufleet/core/bookingStatus';
import { DAY, startOfIst, toIso, toMillis } from '@ambufleet/core/time';
import { inArray, sql } from 'drizzle-orm';
import { balance, bookings, owing, owingRefund, wanted } from '../../db/schema/bookings';
import { isMoney, receivedAt } from '../../db/schema/invoices';
import { queryRows } from '../../db/types';
import type { Feature } from '../../http/host';
import { found } from '../../http/refusals';
import { currentFleet } from '../tracking/fleet/fleet';

type Figures = Omit<Dashboard, 'vehicles' | 'setup'> & Omit<Dashboard['setup'], 'map'>;

export const dashboardRoutes: Feature = (host) => {
  const { db, maps } = host.context;

  host.route(dashboardApi.read, async ({ actor: { orgId }, now }) => {
    const [dayStart, dayEnd] = [0, DAY].map((offset) => toIso(startOfIst(now, 'day') + offset));
    const rows = await queryRows<Figures>(
      db,
      sql`select
        (select count(*)::int from bookings where org_id = ${orgId} and ${inArray(bookings.status, OPEN_STATUSES)})
          as "openTickets",
        (select count(*)::int from bookings where org_id = ${orgId} and status = 'pending' and ${wanted}
          and scheduled_at <= ${toIso(toMillis(now) + DUE_AHEAD)}) as "waiting",
        (select coalesce(sum(fare_final), 0)::float8 from bookings where org_id = ${orgId}
          and completed_at >= ${dayStart} and completed_at < ${dayEnd})
          + (select coalesce(sum(fare_final), 0)::float8 from bookings where org_id = ${orgId}
          and cancelled_at >= ${dayStart} and cancelled_at < ${dayEnd}) as "revenueToday",
        (select coalesce(sum(amount), 0)::float8 from payments where org_id = ${orgId} and state = 'applied'
          and method <> 'billed' and recorded_at >= ${dayStart} and recorded_at < ${dayEnd})
          + (select coalesce(sum(amount), 0)::float8 from invoice_payments where org_id = ${orgId}
          and ${isMoney} and ${receivedAt} >= ${dayStart}
          and recorded_at >= ${dayStart} and recorded_at < ${dayEnd}) as "collectedToday",
        (select coalesce(sum(${balance}), 0)::float8 from bookings where org_id = ${orgId} and ${owing})
          as "owedByCallers",
        (select count(*)::int from bookings where org_id = ${orgId} and ${owing}) as "tripsOwing",
        (select coalesce(-sum(${balance}), 0)::float8 from bookings where org_id = ${orgId} and ${owingRefund})
          as "refundsOwed",
        (select count(*)::int from bookings where org_id = ${orgId} and ${owingRefund}) as "tripsOwedRefund",
        (select count(*)::int from payments where org_id = ${orgId} and state = 'review') as "paymentsInReview",
        exists (select from rate_cards where org_id = ${orgId}) as "rateCard",
        exists (select from vehicles where org_id = ${orgId} and archived_at is null) as "vehicle",
        exists (select from users where org_id = ${orgId} and role = 'driver' and archived_at is null) as "driver",
        (select max(ends_at) is not null from shifts where org_id = ${orgId}) as "shift",
        (select max(serial) is not null from bookings where org_id = ${orgId}) as "booking"`,
    );
    const { rateCard, vehicle, driver, shift, booking, ...figures } = found(rows, 'organisation');

    const fleet = await currentFleet(host.context, orgId);
    const vehicles = { available: 0, on_trip: 0, offline: 0, maintenance: 0 };
    for (const { unit } of fleet.vehicles.values()) vehicles[unit.vehicle.state] += 1;

    return {
      ...figures,
      vehicles,
      setup: { map: maps.current() !== null, rateCard, vehicle, driver, shift, booking },
    };
  });
};
