import { randomUUID } from 'node:crypto';
import type { AuditAction } from '@ambufleet/core/api/audit';
import type { FieldChange } from '@ambufleet/core/fieldChanges';
import { eq, inArray } from 'drizzle-orm';
import { auditEntries, auditNotes } from '../../db/schema/audit';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';

/** Only `note` may hold users' free text: the rest can never be erased. */
export interface AuditEvent {
  action: AuditAction;
  at: string;
  bookingId?: string;
  subjectId?: string;
  from?: string | null;
  to?: string | null;
  changes?: FieldChange[];
  note?: string | null;
}

export async function recordAudit(
  tx: Db,
  actor: Pick<Actor, 'id' | 'orgId'>,
  { note, ...event }: AuditEvent,
): Promise<void> {
  const id = randomUUID();
  await tx.insert(auditEntries).values({ ...event, id, orgId: actor.orgId, actorId: actor.id });
  if (note) await tx.insert(auditNotes).values({ entryId: id, note });
}

/** For a deleted record, whose edits left personal values in notes. */
export async function eraseNotesAbout(tx: Db, subjectId: string): Promise<void> {
  const entries = tx
    .select({ id: auditEntries.id })
    .from(auditEntries)
    .where(eq(auditEntries.subjectId, subjectId));
  await tx.delete(auditNotes).where(inArray(auditNotes.entryId, entries));
}
