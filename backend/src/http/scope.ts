import type { PhonePart } from '@ambufleet/core/phone';
import { and, eq, ilike, isNull, like, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Actor } from './host';

interface Owned {
  orgId: PgColumn;
  archivedAt?: PgColumn;
}

/** The columns that tie a row to a coordinator or a driver. */
interface Ties {
  hospitalId?: PgColumn;
  driverId?: PgColumn;
}

/**
 * The rows that the caller may see: their organisation's, not archived, and for a coordinator or a driver
 * their own. Those two roles see nothing of a table that names no tie to them.
 */
export function visibleTo(actor: Actor, table: Owned & Ties, ties: Ties = table): SQL | undefined {
  const own = (column: PgColumn | undefined, id: string | null): SQL =>
    column && id ? eq(column, id) : sql`false`;
  return and(
    inOrganisation(actor, table),
    actor.role === 'hospital' ? own(ties.hospitalId, actor.hospitalId) : undefined,
    actor.role === 'driver' ? own(ties.driverId, actor.id) : undefined,
  );
}

export function inOrganisation({ orgId }: { orgId: string }, table: Owned): SQL | undefined {
  return and(eq(table.orgId, orgId), table.archivedAt && isNull(table.archivedAt));
}

export function visibleRow(
  actor: Actor,
  table: Owned & Ties & { id: PgColumn },
  id: string,
  ties?: Ties,
): SQL | undefined {
  return and(eq(table.id, id), visibleTo(actor, table, ties));
}

/** A condition for an optional filter. */
export function when<T>(
  value: T | null | undefined,
  condition: (value: T) => SQL | undefined,
): SQL | undefined {
  return value === undefined || value === null || value === '' ? undefined : condition(value);
}

/** Users' text stays text: `%` and `_` match only themselves. */
export function likeLiteral(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

export function contains(column: PgColumn, text: string): SQL {
  return ilike(column, `%${likeLiteral(text)}%`);
}

/** Every number has `+91`, and a region's share their next digits too, so a trigram index is slow with any but the last. */
const INDEXED_DIGITS = 5;

/** `hasPhonePart`, for queries. */
export function inPhone(column: PgColumn, { anywhere, starts }: PhonePart): SQL | undefined {
  const national = sql`replace(${column}, '+91', '')`;
  const has = (digits: string, pattern: string) =>
    and(like(column, `%${digits.slice(-INDEXED_DIGITS)}%`), like(national, pattern));
  return or(has(anywhere, `%${anywhere}%`), ...starts.map((start) => has(`91${start}`, `${start}%`)));
}
