import type { SQL } from 'drizzle-orm';
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgColumn, PgDatabase } from 'drizzle-orm/pg-core';

/** The database or a transaction on it. Inside a transaction, use only the transaction. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

/** Removes the columns' old values from the files. Answers false, having done nothing, while a backup copies them. */
export type Scrub = (columns: readonly PgColumn[]) => Promise<boolean>;

export interface Database {
  db: Db;
  kind: 'embedded' | 'postgres';
  /** Only the embedded database has it. */
  scrub?: Scrub;
  close(): Promise<void>;
}

/** Rows of hand-written SQL. Times, `bigint` and `numeric` come as text, so cast sums and counts. */
export async function queryRows<Row>(db: Db, query: SQL): Promise<Row[]> {
  return (await db.execute(query)).rows as Row[];
}
