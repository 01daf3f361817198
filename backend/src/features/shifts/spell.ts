import { DAY, formatIst, toMillis } from '@ambufleet/core/time';
import { and, gt, lt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { invalid } from '../../http/refusals';
import { when } from '../../http/scope';

const LONGEST_DAYS = 366;

/** A driver's shift or a staff member's duty. */
export interface Spell {
  start: string;
  end: string;
}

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

export function describeSpell({ start, end }: Spell): string {
  return [start, end].map((time) => formatIst(time, 'ddd D MMM HH:mm')).join(' to ');
}
