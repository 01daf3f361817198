import { seriesApi } from '@ambufleet/core/api/series';
import { isPaused, isWayHome } from '@ambufleet/core/series';
import { HOUR, startOfIst, toIso, toMillis } from '@ambufleet/core/time';
import { and, desc, eq, lt } from 'drizzle-orm';
import { auditEntries } from '../../../db/schema/audit';
import { bookings, onPause } from '../../../db/schema/bookings';
import type { Commit, Context, Host } from '../../../http/host';
import { transact } from '../../../http/idempotency';
import { conflict, invalid } from '../../../http/refusals';
import { visibleTo } from '../../../http/scope';
import { lockBooking, LockedBooking, onBooking, readBookingRecord, type Caller } from '../lockedBooking';
import { tripsRenderer } from '../savedTrips';
import { transition } from '../transition';
import { bookingRenderer } from '../view';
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

/** A trip whose day passed during a pause would otherwise stay an open ticket for ever. Whoever paused it cancels it. */
async function cancelMissedTrips(context: Context): Promise<void> {
  const now = toIso(context.clock.now());
  const today = startOfIst(now, 'day');
  const missed = await context.db
    .selectDistinctOn([bookings.id], {
      id: bookings.id,
      orgId: bookings.orgId,
      pausedBy: auditEntries.actorId,
    })
    .from(bookings)
    .innerJoin(auditEntries, and(eq(auditEntries.bookingId, bookings.id), eq(auditEntries.action, 'paused')))
    .where(and(onPause, lt(bookings.scheduledAt, toIso(today))))
    .orderBy(bookings.id, desc(auditEntries.position));
  for (const { id, orgId, pausedBy } of missed) {
    const actor = { id: pausedBy, orgId, role: 'dispatcher', hospitalId: null, tokenHash: '' } as const;
    await transact(context.db, async (tx) => {
      const trip = await lockBooking(context, tx, { actor, now }, id);
      if (!isPaused(trip.record) || toMillis(trip.record.scheduledAt) >= today) return;
      // An action and not a note, which a coordinator would not be shown.
      await trip.audit({ action: 'missed_while_paused' });
      await transition(trip, { to: 'cancelled', reason: 'caller_cancelled' });
    });
  }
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
}
