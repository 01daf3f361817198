import { z } from 'zod';
import { DESK, endpoint } from './endpoint';
import { byId, choice, flag, id, optional, pageOf, paging, point, text, timestamp } from './fields';

export const ALERT_KINDS = [
  'route_deviation',
  'ac_off',
  'stale_position',
  'code_locked',
  'code_missing',
  'waiting_to_confirm',
  'unaccepted',
  'sos',
  'drop_needed',
  'relief_declined',
  'earlier_drop',
  'running_late',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

const ALERT_NAMES: Record<AlertKind, string> = {
  route_deviation: 'Off route',
  ac_off: 'AC off',
  stale_position: 'No GPS signal',
  code_locked: 'Patient code locked',
  code_missing: 'Left without the code',
  waiting_to_confirm: 'Waiting charge to confirm',
  unaccepted: 'Trip not accepted',
  sos: 'SOS',
  drop_needed: 'Driver needs the drop',
  relief_declined: 'Relief declined',
  earlier_drop: 'Dropped at the earlier drop',
  running_late: 'Running late',
};

/** What can cost a life, then time, then comfort, then money. */
export const WORST_KIND_FIRST: readonly AlertKind[] = [
  'sos',
  'relief_declined',
  'drop_needed',
  'running_late',
  'unaccepted',
  'code_locked',
  'stale_position',
  'route_deviation',
  'ac_off',
  'code_missing',
  'earlier_drop',
  'waiting_to_confirm',
];

export function alertName(kind: AlertKind, vehicleType: string | null): string {
  return kind === 'ac_off' && vehicleType === 'mortuary' ? 'Cooling off' : ALERT_NAMES[kind];
}

export const alert = z.object({
  id,
  kind: z.enum(ALERT_KINDS),
  /** Null, as are the next two, for an emergency that awaits a vehicle, or an SOS from a sender without one. */
  vehicleId: id.nullable(),
  regNumber: z.string().nullable(),
  vehicleType: z.string().nullable(),
  /** Who was driving when it was raised. */
  driverName: z.string().nullable(),
  driverPhone: z.string().nullable(),
  /** The tracker that sent an SOS, if no vehicle had it. */
  deviceId: z.string().nullish(),
  /** Where an SOS was sent from, if the sender knew. */
  place: point.nullable(),
  bookingId: id.nullable(),
  bookingNumber: z.string().nullable(),
  /** The booking's patient is on board now. */
  onBoard: z.boolean(),
  raisedAt: timestamp,
  clearedAt: timestamp.nullable(),
  ackBy: id.nullable(),
  ackByName: z.string().nullable(),
  ackAt: timestamp.nullable(),
  ackNote: z.string().nullable(),
  /** From those who acknowledged it after the first, oldest first. */
  laterNotes: z.array(z.object({ byName: z.string(), at: timestamp, note: z.string() })),
});
export type Alert = z.output<typeof alert>;

export const alertsApi = {
  list: endpoint({
    method: 'GET',
    path: '/alerts',
    summary: 'List alerts, newest first, or with `order=harm` worst first',
    access: DESK,
    query: z.object({
      ...paging,
      order: choice(['newest', 'harm']).optional(),
      acknowledged: flag.optional(),
      cleared: flag.optional(),
      /** Ongoing, or not yet acknowledged. */
      open: flag.optional(),
      kind: choice(ALERT_KINDS).optional(),
      bookingId: id.optional(),
      vehicleId: id.optional(),
    }),
    response: pageOf(alert).extend({
      /** In the whole organisation, whatever the filters. */
      unacknowledged: z.number(),
      /** When the whole GPS feed is silent: the last fix of any vehicle. */
      feedSilentSince: timestamp.nullable(),
    }),
  }),
  acknowledge: endpoint({
    method: 'POST',
    path: '/alerts/:id/ack',
    summary: 'Acknowledge an alert with a note; if it already is, the note joins `laterNotes`',
    access: DESK,
    params: byId,
    body: z.object({ note: optional(text(500)) }),
    response: alert,
  }),
  acknowledgeAll: endpoint({
    method: 'POST',
    path: '/alerts/ack',
    summary: 'Acknowledge every alert of one kind raised so far, as after an outage of the feed',
    access: DESK,
    body: z.object({ kind: choice(ALERT_KINDS), note: optional(text(500)) }),
    response: z.object({ acknowledged: z.number() }),
  }),
};
