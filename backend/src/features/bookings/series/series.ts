import { seriesApi } from '@ambufleet/core/api/series';
import { isWayHome } from '@ambufleet/core/series';
import { HOUR } from '@ambufleet/core/time';
import { and, eq } from 'drizzle-orm';
import { bookings } from '../../../db/schema/bookings';
import type { Commit, Context, Host } from '../../../http/host';
import { conflict, invalid } from '../../../http/refusals';
import { visibleTo } from '../../../http/scope';
import { LockedBooking, onBooking, readBookingRecord, type Caller } from '../lockedBooking';
import { tripsRenderer } from '../savedTrips';
import { transition } from '../transition';
import { bookingRenderer } from '../view';
import { cancelMissedTrips, cancelUnusedReturns } from './lapsed';
import { markReady } from './whenReady';

interface NamedTrips extends Caller {
  params: { id: string };
  body: { tripIds: string[] };
}

/**
 * The `act` of a write on named trips of a series. Of the trips other than the one in the path, it passes over any
 * that has set out since it was counted, and the way home from such a trip.
 */
function onNamedTrips<C extends NamedTrips>(
  context: Context,
  work: (trip: LockedBooking, call: NoInfer<C>) => Promise<void>,
  { sparesWayHome = true } = {},
): (call: C, commit: Commit) => Promise<string> {
  return (call, commit) =>
    commit(async (tx) => {
      const { id, number, seriesId } = await readBookingRecord(tx, call.actor, call.params.id);
      if (!seriesId) throw conflict('not_a_series', `${number} is not part of a series.`);
      const series = await tx
        .select()
        .from(bookings)
        .where(and(eq(bookings.seriesId, seriesId), visibleTo(call.actor, bookings)))
        .orderBy(bookings.serial)
        .for('no key update');
      const named = series.filter((trip) => call.body.tripIds.includes(trip.id));
      if (named.length < new Set(call.body.tripIds).size)
        throw invalid('tripIds', 'must all belong to this series');
      for (const trip of named) {
        const isFree = trip.status === 'pending' && !(sparesWayHome && isWayHome(series, trip, id));
        if (isFree || trip.id === id) await work(new LockedBooking(context, tx, call, trip), call);
      }
      return seriesId;
    });
}

/** An emergency is never put off along with the rest of its series. */
async function setPaused(trip: LockedBooking, paused: boolean, note?: string | null): Promise<void> {
  trip.expectStatus(['pending'], paused ? 'paused' : 'resumed');
  if (paused && trip.record.priority === 'emergency') return;
  if (trip.record.paused !== paused)
    await trip.change({ paused }, { action: paused ? 'paused' : 'resumed', note });
}

export function attachSeriesRoutes(host: Host): void {
  const { context } = host;
  const render = tripsRenderer(context);

  host.write(
    seriesApi.cancel,
    onNamedTrips(context, (trip, { body: { reason, note } }) =>
      transition(trip, { to: 'cancelled', reason, note }),
    ),
    render,
  );
  host.write(
    seriesApi.pause,
    onNamedTrips(context, (trip, { body }) => setPaused(trip, true, body.note)),
    render,
  );
  host.write(
    seriesApi.resume,
    onNamedTrips(context, (trip) => setPaused(trip, false), { sparesWayHome: false }),
    render,
  );
  host.write(seriesApi.ready, onBooking(context, markReady), bookingRenderer(context));
  host.every(HOUR, 'cancel trips whose day passed while paused', () => cancelMissedTrips(context));
  host.every(HOUR, 'cancel returns that nobody called for', () => cancelUnusedReturns(context));
}
