import { eq, getTableColumns, sql } from 'drizzle-orm';
import { auditEntries, auditNotes } from '../../db/schema/audit';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';

const subject = sql<string | null>`coalesce(
  (select number from bookings where id = audit_entries.booking_id),
  (select name from users as subjects where id = audit_entries.subject_id),
  (select reg_number from vehicles where id = audit_entries.subject_id),
  (select name from hospitals where id = audit_entries.subject_id),
  (select name from staff where id = audit_entries.subject_id),
  (select name from saved_places where id = audit_entries.subject_id),
  (select staff.name from staff_duties join staff on staff.id = staff_id where staff_duties.id = audit_entries.subject_id),
  (select concat_ws(', ', vehicle_type, name) from rate_cards where id = audit_entries.subject_id),
  (select name from extras where id = audit_entries.subject_id),
  (select concat(origin ->> 'name', ' to ', destination ->> 'name') from fixed_prices where id = audit_entries.subject_id),
  (select number from invoices where id = audit_entries.subject_id),
  (select reg_number from shifts join vehicles on vehicles.id = vehicle_id where shifts.id = audit_entries.subject_id))`;

export function selectAuditEntries(db: Db) {
  return db
    .select({ ...getTableColumns(auditEntries), actorName: users.name, note: auditNotes.note, subject })
    .from(auditEntries)
    .innerJoin(users, eq(users.id, auditEntries.actorId))
    .leftJoin(auditNotes, eq(auditNotes.entryId, auditEntries.id));
}
