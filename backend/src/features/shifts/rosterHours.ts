import type { hoursToDelete } from '@ambufleet/core/api/shifts';
import { within, without, type Interval } from '@ambufleet/core/intervals';
import { DAY, toMillis } from '@ambufleet/core/time';
import { and, eq, gt, lt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { shifts } from '../../db/schema/shifts';
import type { staffDuties } from '../../db/schema/staff';
import type { Db } from '../../db/types';
import { conflict, invalid } from '../../http/refusals';
import { when } from '../../http/scope';

const LONGEST_DAYS = 366;

type RosterTable = typeof shifts | typeof staffDuties;
type RosterEntry = RosterTable['$inferSelect'];

export function checkHours({ start, end }: Interval): void {
  if (end <= start) throw invalid('end', 'must be after the start');
  if (toMillis(end) - toMillis(start) > LONGEST_DAYS * DAY) {
    throw invalid('end', `must be within ${LONGEST_DAYS} days of the start`);
  }
}

export function touches(
  table: Record<keyof Interval, PgColumn>,
  from?: string,
  to?: string,
): SQL | undefined {
  return and(
    when(from, (time) => gt(table.end, time)),
    when(to, (time) => lt(table.start, time)),
  );
}

/** Leaves only these parts of a locked entry. The last keeps the id, as open screens are most likely to mean it. */
export async function reshape(
  tx: Db,
  table: RosterTable,
  { id, ...entry }: RosterEntry,
  parts: Interval[],
): Promise<void> {
  const last = parts.at(-1);
  await (last ? tx.update(table).set(last) : tx.delete(table)).where(eq(table.id, id));
  for (const part of parts.slice(0, -1)) await tx.insert(table).values({ ...entry, ...part });
}

/** Deletes the asked hours of a locked entry, and returns them. */
export async function deleteHours(
  tx: Db,
  table: RosterTable,
  entry: RosterEntry,
  { from, to, neverWorked }: z.output<typeof hoursToDelete>,
  now: string,
): Promise<Interval> {
  const asked = within(entry, { start: from, end: to });
  if (!asked) throw conflict('edited_elsewhere', 'These hours are no longer on the roster.');
  const hours = neverWorked ? asked : within(asked, { start: now });
  if (!hours)
    throw conflict('already_worked', 'These hours are past, and can be deleted only as never worked.');
  await reshape(tx, table, entry, without(entry, [hours]));
  return hours;
}

/**
 * The worked hours that an edit of a running entry would take from whoever worked them, by handing it over or
 * putting it off. Times typed into the past, and edits of an entry that is over, are meant as corrections.
 */
export function hoursAlreadyWorked(
  before: Interval,
  after: Interval,
  handedOver: boolean,
  now: string,
): Interval | null {
  if (before.end <= now || after.end <= now || !(handedOver || after.start >= now)) return null;
  return within(before, { end: now }, after.start === before.start ? {} : { end: after.start });
}

/** What an edited entry becomes once its worked hours are set apart. */
export function following<S extends Interval>(entry: S, worked: Interval | null): S {
  return worked && worked.end > entry.start ? { ...entry, start: worked.end } : entry;
}
