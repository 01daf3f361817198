import type { AuditEntry } from '@ambufleet/core/api/bookings';
import type { Actor } from '../../http/host';

const NOT_FOR_HOSPITALS = ['note', 'alert_note_added', 'pencilled', 'taken_off_the_plan'];

/** A booking's trail without the free text that is not for this reader. */
export function readableTrail<Entry extends AuditEntry>(actor: Actor, entries: Entry[]): Entry[] {
  const unless = (shown: boolean, entry: Entry) => (shown ? entry : { ...entry, note: null });
  // The desk's reasons may quote the code or a phone, which a driver must not see.
  if (actor.role === 'driver') return entries.map((entry) => unless(entry.action === 'note', entry));
  if (actor.role !== 'hospital') return entries;
  return entries
    .filter(({ action }) => !NOT_FOR_HOSPITALS.includes(action))
    .map((entry) => unless(entry.actorId === actor.id, entry))
    .map((entry) => (entry.action === 'hospital_changed' ? { ...entry, from: null, to: null } : entry));
}
