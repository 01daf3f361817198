import { paymentsApi } from '@ambufleet/core/api/payments';
import { costsApi } from '@ambufleet/core/api/tripCosts';
import { and, eq, gt } from 'drizzle-orm';
import { payments } from '../../db/schema/payments';
import type { Actor, Feature } from '../../http/host';
import { pageByPosition } from '../../http/paging';
import { found } from '../../http/refusals';
import { when } from '../../http/scope';
import { lockBooking, readBookingRecord } from '../bookings/lockedBooking';
import { bookingRenderer } from '../bookings/view';
import { lockPayment, reversePayment } from './corrections';
import { addCost, removeCost } from './costs';
import { lockForPayment, recordPayment } from './record';
import { recordRefund } from './refund';
import { reviewPayment } from './review';
import { selectDriversOf, selectPayments } from './view';

export const paymentsRoutes: Feature = (host) => {
  const { context } = host;
  const render = async ({ actor }: { actor: Actor }, id: string) =>
    found(await selectPayments(context.db, actor, eq(payments.id, id)), 'payment');

  host.route(paymentsApi.read, (call) => render(call, call.params.id));

  host.route(paymentsApi.list, ({ actor, query }) =>
    pageByPosition(query, (position) =>
      selectPayments(
        context.db,
        actor,
        and(
          when(query.bookingId, (id) => eq(payments.bookingId, id)),
          when(query.state, (state) => eq(payments.state, state)),
          when(position, (last) => gt(payments.position, last)),
        ),
      ),
    ),
  );

  host.route(paymentsApi.collectors, async ({ actor, params }) => {
    const { id } = await readBookingRecord(context.db, actor, params.id);
    return { items: await selectDriversOf(context.db, id) };
  });

  host.write(
    paymentsApi.create,
    (call, commit) => commit((tx) => recordPayment(context, tx, call, call.body)),
    render,
  );

  host.write(
    paymentsApi.refund,
    (call, commit) =>
      commit(async (tx) => recordRefund(await lockBooking(context, tx, call, call.params.id), call.body)),
    render,
  );

  host.write(
    costsApi.add,
    (call, commit) =>
      commit(async (tx) => {
        await addCost(await lockForPayment(context, tx, call, call.params.id), call.body);
        return call.params.id;
      }),
    bookingRenderer(context),
  );

  host.write(
    costsApi.remove,
    (call, commit) =>
      commit(async (tx) => {
        await removeCost(await lockForPayment(context, tx, call, call.params.id), call.params.costId);
        return call.params.id;
      }),
    bookingRenderer(context),
  );

  host.write(
    paymentsApi.reverse,
    (call, commit) =>
      commit(async (tx) =>
        reversePayment(await lockPayment(context, tx, call, call.params.id), call.body.reason),
      ),
    render,
  );

  host.write(
    paymentsApi.review,
    (call, commit) =>
      commit(async (tx) => reviewPayment(await lockPayment(context, tx, call, call.params.id), call.body)),
    render,
  );
};
