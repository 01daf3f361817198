import type { AuditAction } from '@ambufleet/core/api/audit';
import type { Db } from '../../db/types';
import type { Actor, Commit } from '../../http/host';
import { recordAudit } from './record';

interface Caller {
  actor: Actor;
  now: string;
}

/** A write on one record, which `work` returns the id of, with its audit entry in the same transaction. */
export function audited<C extends Caller>(
  action: AuditAction,
  work: (call: NoInfer<C>, tx: Db) => Promise<string>,
): (call: C, commit: Commit) => Promise<string> {
  return (call, commit) =>
    commit(async (tx) => {
      const subjectId = await work(call, tx);
      await recordAudit(tx, call.actor, { action, subjectId, at: call.now });
      return subjectId;
    });
}

/** The answer to a deletion. */
export function onlyId(_call: unknown, id: string): Promise<{ id: string }> {
  return Promise.resolve({ id });
}
