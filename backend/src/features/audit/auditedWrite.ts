import type { AuditAction } from '@ambufleet/core/api/audit';
import type { Db } from '../../db/types';
import type { Actor, Commit } from '../../http/host';
import { recordAudit, type AuditEvent } from './record';

interface Caller {
  actor: Actor;
  now: string;
}

/** The record's id, alone or with more for the trail. */
type Outcome = string | (Pick<AuditEvent, 'from' | 'to' | 'changes'> & { subjectId: string });

/** A write on one record, with its audit entry in the same transaction. */
export function audited<C extends Caller>(
  action: AuditAction,
  work: (call: NoInfer<C>, tx: Db) => Promise<Outcome>,
): (call: C, commit: Commit) => Promise<string> {
  return (call, commit) =>
    commit(async (tx) => {
      const outcome = await work(call, tx);
      const event = typeof outcome === 'string' ? { subjectId: outcome } : outcome;
      await recordAudit(tx, call.actor, { ...event, action, at: call.now });
      return event.subjectId;
    });
}

/** The answer to a deletion. */
export function onlyId(_call: unknown, id: string): Promise<{ id: string }> {
  return Promise.resolve({ id });
}
