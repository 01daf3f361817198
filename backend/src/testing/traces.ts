import { sql } from 'drizzle-orm';
import { queryRows, type Db } from '../db/types';

/** The tables that hold any of the traces. */
export async function tablesWith(db: Db, traces: readonly string[]): Promise<string[]> {
  const tables = await queryRows<{ tablename: string }>(
    db,
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const holding = [];
  for (const { tablename } of tables) {
    const rows = JSON.stringify(
      await queryRows(db, sql`select to_jsonb(t) from ${sql.identifier(tablename)} t`),
    );
    if (traces.some((trace) => rows.includes(JSON.stringify(trace).slice(1, -1)))) holding.push(tablename);
  }
  return holding;
}
