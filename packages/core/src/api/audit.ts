import { z } from 'zod';
import { auditEntry } from './bookings';
import { ADMIN, endpoint } from './endpoint';
import { id, pageOf, paging, rangeEnd, rangeStart, text } from './fields';

const AUDITED_RECORDS = [
  'user',
  'vehicle',
  'hospital',
  'rate_card',
  'extra',
  'fixed_price',
  'shift',
  'staff',
  'staff_duty',
] as const;
const RECORD_CHANGES = ['added', 'changed', 'deleted'] as const;

export const AUDIT_ACTIONS = [
  'created',
  'edited',
  'note',
  'distance_set',
  'priced',
  'fare_agreed',
  'agreed_fare_removed',
  'extras_set',
  'assigned',
  'upgraded',
  'unassigned',
  'accepted',
  'declined',
  'arrived',
  'left',
  'waiting_confirmed',
  'wrong_code',
  'code_locked',
  'code_reissued',
  'picked_up',
  'crew_changed',
  'handover_moved',
  'patient_handed_over',
  'taken_off_the_road',
  'back_on_the_road',
  'drop_asked',
  'drop_set',
  'drop_changed',
  'dropped',
  'signed',
  'completed',
  'cancelled',
  'cost_added',
  'cost_removed',
  'advance_taken',
  'cancellation_charge_set',
  'refund_recorded',
  'refund_reversed',
  'payment_recorded',
  'payment_held',
  'payment_reviewed',
  'payment_reversed',
  'payment_holder_changed',
  'fare_adjusted',
  'written_off',
  'invoice_issued',
  'invoice_paid',
  'invoice_payment_reversed',
  'invoice_refunded',
  'credit_note_issued',
  'credit_moved',
  'organisation_created',
  'settings_changed',
  'map_uploaded',
  'sign_in_code_issued',
  'went_on_duty',
  'went_off_duty',
  'week_copied',
  'place_saved',
  'place_changed',
  'place_deleted',
  'alert_acknowledged',
  'alert_note_added',
  'alerts_acknowledged',
  'gps_key_added',
  'gps_key_revoked',
  'ac_source_changed',
  'history_imported',
  'history_import_undone',
  'standby_move_sent',
  'deletion_requested',
  'user_erased',
  'erasure_requested',
  'anonymised',
  ...AUDITED_RECORDS.flatMap((record) => RECORD_CHANGES.map((change) => `${record}_${change}` as const)),
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

const fieldValue = z.union([z.string(), z.number(), z.boolean()]).nullable().optional();

const trailEntry = auditEntry.extend({
  /** The booking's number, or the name of whatever else was acted on. */
  subject: z.string().nullable(),
  /** What an edit changed. Personal values, such as names and phones, are in `note` instead. */
  changes: z.array(z.object({ field: z.string(), from: fieldValue, to: fieldValue })),
});
export type TrailEntry = z.output<typeof trailEntry>;

export const auditApi = {
  list: endpoint({
    method: 'GET',
    path: '/audit',
    summary: "The organisation's audit trail, newest first",
    access: ADMIN,
    query: z.object({
      ...paging,
      from: rangeStart.optional(),
      to: rangeEnd.optional(),
      actorId: id.optional(),
      action: text(50).optional(),
      bookingNumber: text(20).optional(),
    }),
    response: pageOf(trailEntry),
  }),
};
