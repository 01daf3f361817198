import { receiptsApi } from '@ambufleet/core/api/receipts';
import { and, eq, isNotNull } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import { payments } from '../../db/schema/payments';
import { signatures } from '../../db/schema/signatures';
import type { Feature } from '../../http/host';
import { conflict, found } from '../../http/refusals';
import { visibleRow } from '../../http/scope';
import { onBooking } from '../bookings/lockedBooking';
import { presentBooking, selectBookings } from '../bookings/view';
import { readLetterheads } from '../organisation/letterheads';
import { readOrganisationAs } from '../organisation/organisation';
import { selectPayments } from '../payments/view';
import { readTripBill } from './tripBill';

export const receiptsRoutes: Feature = (host) => {
  const { context } = host;
  const { db } = context;

  host.route(receiptsApi.read, ({ actor, params: { id } }) =>
    // One snapshot, so that the payments listed add up to the balance shown.
    db.transaction(
      async (tx) => {
        const row = found(await selectBookings(tx).where(visibleRow(actor, bookings, id)), 'booking');
        const numbered = and(
          eq(payments.bookingId, id),
          isNotNull(payments.receiptNumber),
          eq(payments.reversed, false),
        );
        const [signature] = await tx.select().from(signatures).where(eq(signatures.bookingId, id));
        const bill = await readTripBill(tx, row);
        const receipts = await selectPayments(tx, actor, numbered);
        const organisation = await readOrganisationAs(tx, actor.orgId, actor.role);
        const issuerOf = await readLetterheads(tx, organisation);
        return {
          organisation: { ...organisation, ...issuerOf(bill?.number ?? receipts.at(-1)?.receiptNumber) },
          booking: presentBooking(actor, row),
          bill,
          payments: receipts.map((payment) => ({ ...payment, issuer: issuerOf(payment.receiptNumber) })),
          signature: signature?.path ?? null,
        };
      },
      { isolationLevel: 'repeatable read' },
    ),
  );

  host.write(
    receiptsApi.sign,
    onBooking(context, async (booking, { body }) => {
      const signedAt = booking.timeOf(body);
      booking.expectStatus(['dropped', 'completed'], 'signed for');
      const { id: bookingId, orgId, number, anonymisedAt } = booking.record;
      if (anonymisedAt) throw conflict('anonymised', `${number} is anonymised, so it takes no signature.`);
      const stored = await booking.tx
        .insert(signatures)
        .values({ bookingId, orgId, path: body.path, signedAt })
        .onConflictDoNothing()
        .returning({ bookingId: signatures.bookingId });
      if (stored.length === 0)
        throw conflict('already_signed', `${number} already has a signature.`, { number });
      await booking.audit({ action: 'signed', at: signedAt });
    }),
    () => Promise.resolve({ ok: true as const }),
  );
};
