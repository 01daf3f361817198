import { notInArray, sql } from 'drizzle-orm';
import { OperatorError } from '../operatorError';
import { runningServers } from './schema/servers';
import type { Db } from './types';

const ownName = sql<string>`current_setting('application_name')`;
const otherNames = sql`(
  select application_name from pg_stat_activity
  where datname = current_database() and application_name like 'ambufleet %' and application_name <> ${ownName})`;

/** Whether another Ambufleet process is connected to this PostgreSQL database. */
export async function isSharedNow(db: Db): Promise<boolean> {
  return (await db.execute(sql`select where exists ${otherNames}`)).rows.length > 0;
}

export async function announceMap(db: Db, mapId: string | null): Promise<void> {
  await db
    .insert(runningServers)
    .values({ applicationName: ownName, mapId })
    .onConflictDoUpdate({ target: runningServers.applicationName, set: { mapId } });
}

/** Joins the servers that are running on this database, unless they would quote from another map. */
export function joinServers(db: Db, mapId: string | null): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${runningServers} in exclusive mode`);
    await tx.delete(runningServers).where(notInArray(runningServers.applicationName, otherNames));
    const others = await tx.select().from(runningServers);
    if (others.some((other) => other.mapId !== mapId)) {
      throw new OperatorError(
        'Another server on this database has a different map. Import the same file on each with "ambufleet map import".',
      );
    }
    await announceMap(tx, mapId);
  });
}
