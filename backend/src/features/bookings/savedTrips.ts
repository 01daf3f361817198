import { bookingsApi } from '@ambufleet/core/api/bookings';
import { savedTripsApi } from '@ambufleet/core/api/savedTrips';
import { and, eq, or } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import type { Actor, BookingRecord, Call, Commit, Context, Host } from '../../http/host';
import { settleKey } from '../../http/idempotency';
import { forbidden, invalid } from '../../http/refusals';
import { visibleTo } from '../../http/scope';
import { readTariff } from '../quotes/tariff';
import { planEdit } from './edit';
import { readBookingRecord } from './lockedBooking';
import { bringReturnAlong } from './series/returns';
import { changesFor } from './series/seriesEdit';
import { presentWithCode, selectBookings } from './view';

/** Every trip of one repeat shares this id, and a single booking has its own. */
function savedAs({ id, seriesId }: BookingRecord): string {
  return seriesId ?? id;
}

function selectTrips({ db }: Context, actor: Actor, savedId: string) {
  return selectBookings(db)
    .where(and(or(eq(bookings.id, savedId), eq(bookings.seriesId, savedId)), visibleTo(actor, bookings)))
    .orderBy(bookings.serial);
}

/** Renders a single booking from its id, or a repeat from the series' id. */
export function tripsRenderer(context: Context) {
  return async ({ actor }: { actor: Actor }, savedId: string) => {
    const rows = await selectTrips(context, actor, savedId);
    return { items: rows.map((row) => presentWithCode(context.secret, actor, row)) };
  };
}

async function editTrips(
  context: Context,
  call: Call<typeof savedTripsApi.update>,
  commit: Commit,
): Promise<string> {
  const { trips, ...changes } = call.body;
  const first = await readBookingRecord(context.db, call.actor, call.params.id);
  const savedId = savedAs(first);
  const versions = new Map(trips.map(({ id, version }) => [id, version]));
  const named = (await selectTrips(context, call.actor, savedId)).filter(({ id }) => versions.has(id));
  if (named.length < versions.size) throw invalid('trips', 'must all belong to this repeat');

  if (named.length > 1 && changes.priority === 'emergency')
    throw invalid('priority', 'cannot be emergency for several trips at once');

  const offered = changes.fixedPriceId ? (await readTariff(context.db, call.actor, null)).fixedPrices : [];
  const fixedPrice = offered.find(({ id }) => id === changes.fixedPriceId);
  const changesOf = changesFor(first, named, changes, call.now, fixedPrice);
  const edits: Awaited<ReturnType<typeof planEdit>>[] = [];
  for (const trip of named)
    edits.push(await planEdit(context, call, trip, { ...changesOf(trip), version: versions.get(trip.id) }));
  return commit(async (tx) => {
    for (const [index, { id, scheduledAt }] of named.entries()) {
      const trip = await edits[index]!(tx);
      if (!named.some(({ returnOf }) => returnOf === id)) await bringReturnAlong(trip, scheduledAt);
    }
    return savedId;
  });
}

export function attachSavedTripRoutes(host: Host): void {
  const { context } = host;
  const render = tripsRenderer(context);

  host.route(savedTripsApi.read, async (call) =>
    render(call, savedAs(await readBookingRecord(context.db, call.actor, call.params.id))),
  );
  host.write(savedTripsApi.update, (call, commit) => editTrips(context, call, commit), render);

  host.route(savedTripsApi.settle, async (call) => {
    const { key, bookingId } = call.body;
    const saves = bookingId
      ? [bookingsApi.update, savedTripsApi.update]
      : [bookingsApi.create, bookingsApi.createSeries];
    for (const { method, path } of saves) {
      const url = path.replace(':id', bookingId ?? '');
      const savedId = await settleKey(context.db, call.actor.id, { method, url, key }, call.now);
      if (!savedId) continue;
      const stored = await render(call, savedId);
      // An empty answer would invite a second booking.
      if (stored.items.length === 0)
        throw forbidden('It was saved, and has since been moved to another hospital.');
      return stored;
    }
    return { items: [] };
  });
}
