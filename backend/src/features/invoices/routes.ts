import { invoicesApi } from '@ambufleet/core/api/invoices';
import { and, desc, eq, lt } from 'drizzle-orm';
import { invoices } from '../../db/schema/invoices';
import type { Feature } from '../../http/host';
import { pageByPosition } from '../../http/paging';
import { visibleTo, when } from '../../http/scope';
import type { Caller } from '../bookings/lockedBooking';
import { issueInvoices } from './issue';
import { payInvoice, refundInvoice, reverseInvoicePayment } from './receive';
import { presentInvoice, readBalances, readInvoice } from './view';

export const invoicesRoutes: Feature = (host) => {
  const { db } = host.context;
  const render = (call: Caller, id: string) => readInvoice(db, call, id);

  function selectInvoices(
    { actor }: Caller,
    filter: { hospitalId?: string | null; period?: string; before?: number },
  ) {
    const matching = and(
      visibleTo(actor, invoices),
      when(filter.hospitalId, (id) => eq(invoices.hospitalId, id)),
      when(filter.period, (period) => eq(invoices.period, period)),
      when(filter.before, (position) => lt(invoices.position, position)),
    );
    return db.select().from(invoices).where(matching).orderBy(desc(invoices.position));
  }

  host.route(invoicesApi.read, (call) => render(call, call.params.id));
  host.route(invoicesApi.balances, async (call) => ({ items: await readBalances(db, call) }));

  host.route(invoicesApi.list, async (call) => {
    const page = await pageByPosition(call.query, (before) =>
      selectInvoices(call, { ...call.query, before }),
    );
    return { ...page, items: page.items.map((row) => presentInvoice(row, call.now)) };
  });

  host.write(
    invoicesApi.issue,
    (call, commit) =>
      commit(async (tx) => {
        await issueInvoices(tx, call, call.body.period, call.body.hospitalId);
        return call.body.period;
      }),
    async (call, period) => ({
      items: (await selectInvoices(call, { ...call.body, period })).map((row) =>
        presentInvoice(row, call.now),
      ),
    }),
  );

  host.write(
    invoicesApi.pay,
    (call, commit) => commit((tx) => payInvoice(tx, call, call.params.id, call.body)),
    render,
  );

  host.write(
    invoicesApi.refund,
    (call, commit) => commit((tx) => refundInvoice(tx, call, call.params.id, call.body)),
    render,
  );

  host.write(
    invoicesApi.reversePayment,
    (call, commit) => commit((tx) => reverseInvoicePayment(tx, call, call.params, call.body.reason)),
    render,
  );
};
