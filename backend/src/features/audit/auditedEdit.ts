import type { AuditAction } from '@ambufleet/core/api/audit';
import {
  describeChange,
  EDITABLE_FIELDS,
  fieldLabel,
  fieldText,
  type FieldChange,
} from '@ambufleet/core/fieldChanges';
import { flatten } from '@ambufleet/core/fieldParts';
import type { Db } from '../../db/types';
import type { Actor, Commit } from '../../http/host';
import { conflict } from '../../http/refusals';
import { changeNamer } from './changeNames';
import { recordAudit } from './record';

interface Editing {
  actor: Actor;
  now: string;
  body: { expected?: object };
}

interface Edit<C extends Editing, Row> {
  /** Reads the record, and holds it until the commit. */
  lock: (call: C, tx: Db) => Promise<Row>;
  save: (call: C, tx: Db, before: Row) => Promise<unknown>;
  /** Fields whose values go in the erasable note, and not in the trail itself. */
  personal?: readonly (keyof C['body'])[];
}

/** The editable fields that both have, with different values. */
export function changesBetween(before: object, after: object): FieldChange[] {
  const [was, is] = [before, after] as Record<string, unknown>[];
  return EDITABLE_FIELDS.map((field) => ({
    field,
    from: flatten(was?.[field]),
    to: flatten(is?.[field]),
  })).filter(({ from, to }) => from !== undefined && to !== undefined && from !== to);
}

/** What a deletion takes away, for the trail. */
export function changesOnDeleting(record: object): FieldChange[] {
  return changesBetween(record, Object.fromEntries(Object.keys(record).map((field) => [field, null])));
}

/** A field that already holds the wanted value is no clash, so a repeat after a lost answer succeeds. */
async function refuseUnseenChanges(tx: Db, stored: object, body: Editing['body']): Promise<void> {
  const wanted: Record<string, unknown> = body;
  const unseen = changesBetween(body.expected ?? {}, stored).filter(
    // As they read, since an earlier release stored a toll-free number with +91.
    ({ field, from, to }) => flatten(wanted[field]) !== to && fieldText(field, from) !== fieldText(field, to),
  );
  if (unseen.length === 0) return;
  // Only the stored values are named: the expected ones are the caller's, and may be anyone's ids.
  const now = unseen.map(({ field, to }) => ({ field, to }));
  const news = now
    .map(await changeNamer(tx, now))
    .map(({ field, to }) => `${fieldLabel(field)} is now ${fieldText(field, to)}.`);
  throw conflict('edited_elsewhere', `Not saved: this has changed since you read it. ${news.join(' ')}`, {
    current: Object.fromEntries(unseen.map(({ field }) => [field, stored[field as keyof object]])),
  });
}

/** An edit that overwrites nothing which its sender has not seen, and audits what it changed. */
export function edited<C extends Editing, Row extends { id: string }>(
  action: AuditAction,
  { lock, save, personal = [] }: Edit<NoInfer<C>, Row>,
): (call: C, commit: Commit) => Promise<string> {
  const isPersonal = ({ field }: FieldChange) => personal.some((name) => name === field);
  return (call, commit) =>
    commit(async (tx) => {
      const before = await lock(call, tx);
      await refuseUnseenChanges(tx, before, call.body);
      await save(call, tx, before);
      const changes = changesBetween(before, await lock(call, tx));
      if (changes.length > 0) {
        await recordAudit(tx, call.actor, {
          action,
          subjectId: before.id,
          at: call.now,
          changes: changes.map((change) => (isPersonal(change) ? { field: change.field } : change)),
          note: changes.filter(isPersonal).map(describeChange).join('\n'),
        });
      }
      return before.id;
    });
}
