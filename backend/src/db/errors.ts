import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** No connection could be had. */
export class DatabaseUnreachable extends Error {}

/** Whether an error is the database's passing trouble rather than a fault in the query. */
export function outageOf(error: unknown): 'unreachable' | 'disk_full' | null {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return null;
  if ((cause as NodeJS.ErrnoException).code === 'ENOSPC' || /No space left on device/.test(cause.message)) {
    return 'disk_full';
  }
  if (cause instanceof DatabaseUnreachable) return 'unreachable';
  // SQLSTATE classes: connection, resources, operator intervention, input and output.
  if (cause instanceof pg.DatabaseError)
    return /^(08(?!P01)|53|57|58)/.test(cause.code ?? '') ? 'unreachable' : null;
  // The driver reports a lost connection as a plain Error, and a value that it cannot send as a TypeError.
  return cause !== error && !(cause instanceof TypeError || cause instanceof RangeError)
    ? 'unreachable'
    : null;
}
