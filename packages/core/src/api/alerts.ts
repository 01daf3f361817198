import { z } from 'zod';
import { DESK, endpoint } from './endpoint';
import { byId, flag, id, optional, pageOf, paging, text, timestamp } from './fields';

export const ALERT_KINDS = ['route_deviation', 'ac_off', 'stale_position', 'code_locked'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const alert = z.object({
  id,
  kind: z.enum(ALERT_KINDS),
  vehicleId: id,
  regNumber: z.string(),
  vehicleType: z.string(),
  bookingId: id.nullable(),
  bookingNumber: z.string().nullable(),
  raisedAt: timestamp,
  clearedAt: timestamp.nullable(),
  ackBy: id.nullable(),
  ackByName: z.string().nullable(),
  ackAt: timestamp.nullable(),
  ackNote: z.string().nullable(),
});
export type Alert = z.output<typeof alert>;

export const alertsApi = {
  list: endpoint({
    method: 'GET',
    path: '/alerts',
    summary: 'List alerts, newest first',
    access: DESK,
    query: z.object({ ...paging, acknowledged: flag.optional(), bookingId: id.optional() }),
    response: pageOf(alert),
  }),
  acknowledge: endpoint({
    method: 'POST',
    path: '/alerts/:id/ack',
    summary: 'Acknowledge an alert with a note',
    access: DESK,
    params: byId,
    body: z.object({ note: optional(text(500)) }),
    response: alert,
  }),
};
