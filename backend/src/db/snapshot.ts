import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/**
 * Which transactions a mirror in memory has seen. They commit out of order, so a time or a counter would miss
 * some: this is PostgreSQL's own record, of the next transaction id and those still running.
 */
export interface Snapshot {
  nextXid: number;
  runningXids: number[];
}

/** Select it, outside a transaction, no later than the rows that it will stand for. */
export const currentSnapshot = sql`pg_current_snapshot()::text`;

export function parseSnapshot(text: string): Snapshot {
  const [, nextXid, running = ''] = text.split(':');
  return { nextXid: Number(nextXid), runningXids: running.split(',').filter(Boolean).map(Number) };
}

/** True of rows whose `xid` column names a transaction that the snapshot had not seen. */
export function writtenSince(xid: SQLWrapper, { nextXid, runningXids }: Snapshot): SQL {
  // The upper bound leaves out rows that a restore brought from another database.
  return sql`${xid} >= ${Math.min(nextXid, ...runningXids)}
    and ${xid} < pg_snapshot_xmax(pg_current_snapshot())::text::bigint
    and (${xid} >= ${nextXid} or ${xid} = any(${sql.param(runningXids)}::bigint[]))`;
}
