import type { RowOutcome } from '@ambufleet/core/api/lists';
import { dotted } from '../../text/format';

type Outcome = RowOutcome['outcome'];

const PLANNED: Record<Outcome, string> = {
  added: 'to add',
  changed: 'to change',
  same: 'already here',
  refused: 'refused',
};
const DONE: Record<Outcome, string> = { ...PLANNED, added: 'added', changed: 'changed' };

export function countWith(rows: readonly RowOutcome[], ...outcomes: Outcome[]): number {
  return rows.filter(({ outcome }) => outcomes.includes(outcome)).length;
}

/** `35 to add · 2 refused` */
export function tally(rows: readonly RowOutcome[], isDone: boolean): string {
  const counts = Object.entries(isDone ? DONE : PLANNED).map(([outcome, words]) => {
    const count = countWith(rows, outcome as Outcome);
    return count > 0 && `${count.toLocaleString('en-IN')} ${words}`;
  });
  return dotted(...counts) || 'No rows';
}
