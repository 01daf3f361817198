import { ALERT_KINDS, alertName } from '@ambufleet/core/api/alerts';
import type { AuditEntry } from '@ambufleet/core/api/bookings';
import { BOOKING_STATUSES } from '@ambufleet/core/bookingStatus';

const ACTION_NAMES: Record<string, string> = {
  accepted: 'Trip accepted',
  declined: 'Declined by the driver',
  drop_restored: 'Change of drop undone: the driver ended at the earlier one',
  picked_up: 'Patient picked up',
  dropped: 'Patient dropped',
  missed_while_paused: 'Its day passed while paused, so it is cancelled automatically',
  moved_with_outward: 'Moved with its outward trip',
  return_unused: 'Nobody said that the patient was ready, so it is cancelled automatically',
  patient_ready: 'Patient is ready',
  wrong_code: 'Wrong code entered',
  code_locked: 'Code entry locked',
  link_reissued: 'New link made for the family',
  link_revoked: 'Family’s link revoked',
  caller_location_dismissed: 'Caller’s location ignored',
  code_reissued: 'New patient code issued',
  cost_added: 'Added at cost',
  cost_removed: 'Taken off the fare',
  payment_held: 'Payment held for review',
};

function inWords(value: string | null): string | null {
  const alert = ALERT_KINDS.find((kind) => kind === value);
  return alert ? alertName(alert, '') : value;
}

/** `Fare adjusted: ₹1,300 → ₹1,100`. A status move is already named by its action. */
export function describeAudit({ action, from, to }: Pick<AuditEntry, 'action' | 'from' | 'to'>): string {
  const name = ACTION_NAMES[action] ?? action.charAt(0).toUpperCase() + action.slice(1).replaceAll('_', ' ');
  const values = [from, to].filter((value) => value && !BOOKING_STATUSES.some((status) => status === value));
  return values.length > 0 ? `${name}: ${values.map(inWords).join(' → ')}` : name;
}
