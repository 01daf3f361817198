import { alertsApi, WORST_KIND_FIRST, type Alert } from '@ambufleet/core/api/alerts';
import { and, desc, eq, isNotNull, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';
import { alerts } from '../../db/schema/alerts';
import { bookings, urgent } from '../../db/schema/bookings';
import { users } from '../../db/schema/users';
import { vehicles } from '../../db/schema/vehicles';
import type { Db } from '../../db/types';
import type { Actor, Context, Feature } from '../../http/host';
import { pageByOffset, pageByPosition } from '../../http/paging';
import { conflict, found } from '../../http/refusals';
import { inOrganisation, when } from '../../http/scope';
import { recordAudit } from '../audit/record';
import { attachSos } from './sos';
import { watchUnaccepted } from './unaccepted';

const drivers = alias(users, 'driver');

const laterNotes = sql<Alert['laterNotes']>`(
  select coalesce(json_agg(json_build_object(
    'byName', author.name, 'note', note, 'at', to_char(entry.at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  ) order by entry.position), '[]')
  from audit_entries as entry
  join audit_notes on entry_id = entry.id
  join users as author on author.id = entry.actor_id
  where entry.subject_id = alerts.id and entry.action = 'alert_note_added')`;

const onBoard = sql<boolean>`coalesce(${bookings.status} = 'picked_up', false)`;

/** Ties go to the newest. */
const BY_HARM = [
  desc(sql`(${alerts.kind} = 'sos' and ${alerts.ackAt} is null)`),
  desc(isNull(alerts.clearedAt)),
  desc(onBoard),
  desc(sql`coalesce(${urgent}, false)`),
  desc(sql`coalesce(${bookings.status} = 'dispatched', false)`),
  sql`array_position(${sql.param(WORST_KIND_FIRST)}::text[], ${alerts.kind})`,
];

function selectAlerts(db: Db, actor: Actor, filter: SQL | undefined, order: SQL[] = []) {
  const { id, position, kind, vehicleId, bookingId, raisedAt, clearedAt, ackBy, ackAt, ackNote } = alerts;
  return db
    .select({
      ...{ id, position, kind, vehicleId, bookingId, raisedAt, clearedAt, ackBy, ackAt, ackNote },
      regNumber: vehicles.regNumber,
      vehicleType: vehicles.type,
      driverName: drivers.name,
      driverPhone: drivers.phone,
      deviceId: alerts.deviceId,
      place: alerts.place,
      bookingNumber: bookings.number,
      ackByName: users.name,
      laterNotes,
      onBoard,
      anonymisedAt: bookings.anonymisedAt,
    })
    .from(alerts)
    .leftJoin(vehicles, eq(vehicles.id, vehicleId))
    .leftJoin(drivers, eq(drivers.id, alerts.driverId))
    .leftJoin(bookings, eq(bookings.id, bookingId))
    .leftJoin(users, eq(users.id, ackBy))
    .where(and(inOrganisation(actor, alerts), filter))
    .orderBy(...order, desc(position));
}

function whenSet(wanted: boolean | undefined, column: PgColumn): SQL | undefined {
  return when(wanted, (isSet) => (isSet ? isNotNull(column) : isNull(column)));
}

interface Acknowledgement {
  actor: Actor;
  now: string;
  body: { note?: string | null };
}

/** The first acknowledgement stands. It ends an SOS, since nothing else can tell that one is over. */
function acknowledge(tx: Db, { actor, now, body }: Acknowledgement, which: SQL) {
  const unlessAnonymised = sql`(select ${body.note ?? null}::text where not exists (
    select from ${bookings} where ${bookings.id} = ${alerts.bookingId} and ${bookings.anonymisedAt} is not null))`;
  const clearedAt = sql`case when ${alerts.kind} = 'sos' then ${now} else ${alerts.clearedAt} end`;
  return tx
    .update(alerts)
    .set({ ackBy: actor.id, ackAt: now, ackNote: unlessAnonymised, clearedAt })
    .where(and(inOrganisation(actor, alerts), isNull(alerts.ackAt), which))
    .returning({ id: alerts.id });
}

/** Since when the whole feed has been silent. Tracking raises alerts, so it is given rather than imported. */
type FeedSilence = (context: Context, orgId: string) => Promise<string | null>;

export const alertsRoutes =
  (feedSilenceOf: FeedSilence): Feature =>
  (host) => {
    const { db } = host.context;
    attachSos(host);
    watchUnaccepted(host);

    host.route(alertsApi.list, async ({ actor, query }) => {
      const filter = and(
        whenSet(query.acknowledged, alerts.ackAt),
        whenSet(query.cleared, alerts.clearedAt),
        when(query.open, (open) => sql`(${alerts.clearedAt} is null or ${alerts.ackAt} is null) = ${open}`),
        when(query.kind, (kind) => eq(alerts.kind, kind)),
        when(query.bookingId, (id) => eq(alerts.bookingId, id)),
        when(query.vehicleId, (id) => eq(alerts.vehicleId, id)),
      );
      const page =
        query.order === 'harm'
          ? await pageByOffset(query, selectAlerts(db, actor, filter, BY_HARM))
          : await pageByPosition(query, (position) =>
              selectAlerts(
                db,
                actor,
                and(
                  filter,
                  when(position, (last) => lt(alerts.position, last)),
                ),
              ),
            );
      return {
        ...page,
        unacknowledged: await db.$count(alerts, and(inOrganisation(actor, alerts), isNull(alerts.ackAt))),
        feedSilentSince: await feedSilenceOf(host.context, actor.orgId),
      };
    });

    host.write(
      alertsApi.acknowledge,
      (call, commit) =>
        commit(async (tx) => {
          const {
            actor,
            params: { id },
            body: { note },
            now,
          } = call;
          const [isFirst] = await acknowledge(tx, call, eq(alerts.id, id));
          const alert = found(await selectAlerts(tx, actor, eq(alerts.id, id)), 'alert');
          if (note && alert.anonymisedAt)
            throw conflict('anonymised', 'An anonymised booking takes no notes.');
          const event = { at: now, subjectId: id, to: alert.kind, bookingId: alert.bookingId ?? undefined };
          const isRepeat = alert.ackBy === actor.id && alert.ackNote === note;
          if (isFirst) await recordAudit(tx, actor, { ...event, action: 'alert_acknowledged' });
          else if (note && !isRepeat)
            await recordAudit(tx, actor, { ...event, action: 'alert_note_added', note });
          return id;
        }),
      async ({ actor }, id) => found(await selectAlerts(db, actor, eq(alerts.id, id)), 'alert'),
    );

    // What an idempotency key remembers of this call is the count.
    host.write(
      alertsApi.acknowledgeAll,
      (call, commit) =>
        commit(async (tx) => {
          const { kind } = call.body;
          const { length } = await acknowledge(tx, call, eq(alerts.kind, kind));
          if (length > 0)
            await recordAudit(tx, call.actor, { action: 'alerts_acknowledged', at: call.now, to: kind });
          return String(length);
        }),
      (_call, count) => Promise.resolve({ acknowledged: Number(count) }),
    );
  };
