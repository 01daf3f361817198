import { and, getTableColumns, inArray, isNull } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { bookings } from './schema/bookings';
import type { Db } from './types';

/** What erasure takes from one table, or why it takes nothing. */
export interface Eraser {
  table: PgTable;
  /** The columns whose old values must also leave the database's files. */
  erases: PgColumn[];
  /** Columns of text, JSON or decimals that were judged to say nothing of a person. */
  keeps?: PgColumn[];
  ofBookings?(tx: Db, bookingIds: string[]): Promise<unknown>;
  ofUser?(tx: Db, user: ErasedUser): Promise<unknown>;
}

/** A user as they were before the erasure. */
export interface ErasedUser {
  id: string;
  orgId: string;
  name: string;
  phone: string | null;
}

/** The bookings that may suggest a patient or a place for a new one. */
export const isRemembered = and(isNull(bookings.anonymisedAt), isNull(bookings.erasureRequestedAt));

export function columnsOf(table: PgTable): PgColumn[] {
  return Object.values(getTableColumns(table));
}

/** Deletes an anonymised booking's rows. */
export function deleteWithBooking(bookingId: PgColumn): Eraser {
  const { table } = bookingId;
  return {
    table,
    erases: columnsOf(table),
    ofBookings: (tx, ids) => tx.delete(table).where(inArray(bookingId, ids)),
  };
}

/** Overwrites some columns of an anonymised booking's rows. */
export function clearWithBooking<Table extends PgTable>(
  table: Table,
  bookingId: PgColumn,
  blanks: Partial<Table['$inferSelect']>,
): Eraser {
  const columns: Record<string, PgColumn> = getTableColumns(table);
  return {
    table,
    erases: Object.keys(blanks).flatMap((key) => columns[key] ?? []),
    ofBookings: (tx, ids) => tx.update<PgTable>(table).set(blanks).where(inArray(bookingId, ids)),
  };
}

/** Deletes an erased user's rows. */
export function deleteWithUser(userId: PgColumn): Eraser {
  const { table } = userId;
  return {
    table,
    erases: columnsOf(table),
    ofUser: (tx, { id }) => tx.delete(table).where(inArray(userId, [id])),
  };
}

/** Says that these columns, and the table's ids, numbers, times and fixed choices, outlive erasure. */
export function keep<Table extends PgTable>(table: Table, ...keys: (keyof Table['$inferSelect'])[]): Eraser {
  const columns: Record<PropertyKey, PgColumn> = getTableColumns(table);
  return { table, erases: [], keeps: keys.flatMap((key) => columns[key] ?? []) };
}
