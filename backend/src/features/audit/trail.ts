import { eq, getTableColumns } from 'drizzle-orm';
import { auditEntries, auditNotes } from '../../db/schema/audit';
import { bookings } from '../../db/schema/bookings';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';

export function selectAuditEntries(db: Db) {
  return db
    .select({
      ...getTableColumns(auditEntries),
      actorName: users.name,
      note: auditNotes.note,
      bookingNumber: bookings.number,
    })
    .from(auditEntries)
    .innerJoin(users, eq(users.id, auditEntries.actorId))
    .leftJoin(auditNotes, eq(auditNotes.entryId, auditEntries.id))
    .leftJoin(bookings, eq(bookings.id, auditEntries.bookingId));
}
