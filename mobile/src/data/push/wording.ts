import type { Notification } from '@ambufleet/core/api/notifications';
import { formatRupees } from '@ambufleet/core/money';

const WORDING = {
  assigned: 'New trip assigned',
  unassigned: 'A trip was taken off you',
  cancelled: 'Your trip was cancelled',
  drop_changed: 'The drop has changed',
  handover_moved: 'The handover place has changed',
  standby: 'Move to standby',
  declined: 'A driver declined a trip',
  alert: 'New alert',
  money_owed: 'Money to collect',
  money_held: 'Already paid to another driver',
  payment_reviewed: 'The office reviewed your payment',
};

export function describeMessage({ kind, place, relief, money }: Notification): string {
  if (money) return `${WORDING[kind]}: ${formatRupees(money.amount)} for ${money.bookingNumber}`;
  if (relief) return `${relief} is coming for the patient. Stay with them until it arrives`;
  return place ? `${WORDING[kind]}: ${place.name}` : WORDING[kind];
}
