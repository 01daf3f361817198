import type { hoursToDelete } from '@ambufleet/core/api/shifts';
import { within, without, type Spell } from '@ambufleet/core/spells';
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

type SpellTable = typeof shifts | typeof staffDuties;
type StoredSpell = SpellTable['$inferSelect'];

export function checkSpell({ start, end }: Spell): void {
  if (end <= start) throw invalid('end', 'must be after the start');
  if (toMillis(end) - toMillis(start) > LONGEST_DAYS * DAY) {
    throw invalid('end', `must be within ${LONGEST_DAYS} days of the start`);
  }
}

export function touches(table: Record<keyof Spell, PgColumn>, from?: string, to?: string): SQL | undefined {
  return and(
    when(from, (time) => gt(table.end, time)),
    when(to, (time) => lt(table.start, time)),
  );
}

/** Leaves only these parts of a locked spell. The last keeps the id, as open screens are most likely to mean it. */
export async function reshape(
  tx: Db,
  table: SpellTable,
  { id, ...spell }: StoredSpell,
  parts: Spell[],
): Promise<void> {
  const last = parts.at(-1);
  await (last ? tx.update(table).set(last) : tx.delete(table)).where(eq(table.id, id));
  for (const part of parts.slice(0, -1)) await tx.insert(table).values({ ...spell, ...part });
}

/** Deletes the asked hours of a locked spell, and returns them. */
export async function deleteHours(
  tx: Db,
  table: SpellTable,
  spell: StoredSpell,
  { from, to, neverWorked }: z.output<typeof hoursToDelete>,
  now: string,
): Promise<Spell> {
  const asked = within(spell, { start: from, end: to });
  if (!asked) throw conflict('edited_elsewhere', 'These hours are no longer on the roster.');
  const hours = neverWorked ? asked : within(asked, { start: now });
  if (!hours)
    throw conflict('already_worked', 'These hours are past, and can be deleted only as never worked.');
  await reshape(tx, table, spell, without(spell, [hours]));
  return hours;
}

/**
 * The worked hours that an edit of a running spell would take from whoever worked them, by handing it over or
 * putting it off. Times typed into the past, and edits of a spell that is over, are meant as corrections.
 */
export function hoursAlreadyWorked(
  before: Spell,
  after: Spell,
  handedOver: boolean,
  now: string,
): Spell | null {
  if (before.end <= now || after.end <= now || !(handedOver || after.start >= now)) return null;
  return within(before, { end: now }, after.start === before.start ? {} : { end: after.start });
}

/** What an edited spell becomes once its worked hours are set apart. */
export function following<S extends Spell>(spell: S, worked: Spell | null): S {
  return worked && worked.end > spell.start ? { ...spell, start: worked.end } : spell;
}
