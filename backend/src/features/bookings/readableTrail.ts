import type { AuditEntry } from '@ambufleet/core/api/bookings';
import type { Actor } from '../../http/host';

const NOTES = ['note', 'alert_note_added'];

/** A booking's trail without the free text that is not for this reader. */
export function readableTrail<Entry extends AuditEntry>(actor: Actor, entries: Entry[]): Entry[] {
  const unless = (shown: boolean, entry: Entry) => (shown ? entry : { ...entry, note: null });
  // The desk's reasons may quote the code or a phone, which a driver must not see.
  if (actor.role === 'driver') return entries.map((entry) => unless(entry.action === 'note', entry));
  if (actor.role !== 'hospital') return entries;
  return entries
    .filter(({ action }) => !NOTES.includes(action))
    .map((entry) => unless(entry.actorId === actor.id, entry))
    .map((entry) => (entry.action === 'hospital_changed' ? { ...entry, from: null, to: null } : entry));
}
