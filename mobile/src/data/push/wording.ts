import type { Notification } from '@ambufleet/core/api/notifications';

const WORDING = {
  assigned: 'New trip assigned',
  unassigned: 'A trip was taken off you',
  cancelled: 'Your trip was cancelled',
  drop_changed: 'The drop has changed',
  handover_moved: 'The handover place has changed',
  standby: 'Move to standby',
  declined: 'A driver declined a trip',
  alert: 'New alert',
};

export function describeMessage({ kind, place, relief }: Notification): string {
  if (relief) return `${relief} is coming for the patient. Stay with them until it arrives`;
  return place ? `${WORDING[kind]}: ${place.name}` : WORDING[kind];
}
