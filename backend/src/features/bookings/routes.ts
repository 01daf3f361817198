import { bookingsApi } from '@ambufleet/core/api/bookings';
import { eq } from 'drizzle-orm';
import { auditEntries } from '../../db/schema/audit';
import { bookings } from '../../db/schema/bookings';
import type { Feature } from '../../http/host';
import { conflict, found } from '../../http/refusals';
import { visibleRow } from '../../http/scope';
import { selectAuditEntries } from '../audit/trail';
import { attachCorrectionRoutes } from './corrections/correction';
import { createBookings, seriesTimes, type Dispatching } from './create';
import { editBooking } from './edit';
import { listBookings } from './list';
import { onBooking, readBookingRecord } from './lockedBooking';
import { readableTrail } from './readableTrail';
import { attachSavedTripRoutes, tripsRenderer } from './savedTrips';
import { attachSeriesRoutes } from './series/series';
import { attachTripRoutes } from './tripRoutes';
import { bookingRenderer, presentBooking, presentWithCode, selectBookings } from './view';

export const bookingsRoutes =
  (sendingNearest: Dispatching): Feature =>
  (host) => {
    const { context } = host;
    const { db, secret } = context;
    const render = bookingRenderer(context);

    attachTripRoutes(host);
    attachSavedTripRoutes(host);
    attachSeriesRoutes(host);
    attachCorrectionRoutes(host);
    host.write(
      bookingsApi.create,
      (call, commit) =>
        createBookings(
          context,
          call,
          call.body.sendNearest ? sendingNearest(context, call, commit) : commit,
          call.body,
        ),
      render,
    );
    host.write(bookingsApi.update, (call, commit) => editBooking(context, call, commit), render);

    host.write(
      bookingsApi.createSeries,
      (call, commit) => {
        const { weekdays, until, returnAt, ...input } = call.body;
        const times = seriesTimes(input.scheduledAt ?? call.now, weekdays, until, call.now);
        return createBookings(context, call, commit, input, { times, returnAt });
      },
      tripsRenderer(context),
    );

    host.route(bookingsApi.list, async ({ actor, query }) => {
      const page = await listBookings(db, actor, query);
      return { ...page, items: page.items.map((row) => presentBooking(actor, row)) };
    });

    host.route(bookingsApi.read, async ({ actor, params }) => {
      const rows = await selectBookings(db).where(visibleRow(actor, bookings, params.id));
      return presentWithCode(secret, actor, found(rows, 'booking'));
    });

    host.route(bookingsApi.audit, async ({ actor, params }) => {
      const { id } = await readBookingRecord(db, actor, params.id);
      const entries = await selectAuditEntries(db)
        .where(eq(auditEntries.bookingId, id))
        .orderBy(auditEntries.position);
      return { items: readableTrail(actor, entries) };
    });

    host.write(
      bookingsApi.addNote,
      onBooking(context, async (booking, { body: { note } }) => {
        if (booking.record.anonymisedAt)
          throw conflict('anonymised', 'An anonymised booking takes no notes.');
        await booking.audit({ action: 'note', note });
      }),
      render,
    );
  };
