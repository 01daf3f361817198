import { existsSync } from 'node:fs';
import { appendFile, mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { appliedMigrations, migrate, refuseNewerData } from '../db/migrations';
import { connectDatabase, makePrivateFolder, type Storage } from '../db/open';
import { isSharedNow } from '../db/runningServers';
import { organisations } from '../db/schema/organisations';
import type { Database, Db } from '../db/types';
import { syncTree } from '../durable';
import { mapsDir } from '../maps/mapFolder';
import { OperatorError } from '../operatorError';
import { saveSecret } from '../secret';
import { type BackupHeader, type BackupRecord, readBackup, verifyBackup } from './format';
import { loadTables } from './tables';

async function refuseUnlessEmpty({ db, kind }: Database, backup: BackupHeader): Promise<void> {
  if (kind === 'postgres' && (await isSharedNow(db))) {
    throw new OperatorError('A server is running on this database. Stop it before restoring.');
  }
  const applied = await appliedMigrations(db);
  if (applied.length === 0) return;
  if (applied.length > backup.migrations.length || (await db.$count(organisations)) > 0) {
    const target = kind === 'postgres' ? 'a new database' : 'a new folder, named with --data';
    throw new OperatorError(
      `This database is not empty, and restore never overwrites. Restore into ${target}.`,
    );
  }
}

/** Writes the map's files under `folder`, and passes the other records on. */
async function* unpackingFiles(records: AsyncIterable<BackupRecord>, folder: string) {
  for await (const record of records) {
    if (record.kind !== 'file') {
      yield record;
      continue;
    }
    const file = path.join(folder, ...record.path);
    await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
    await appendFile(file, record.base64, 'base64');
  }
}

/** Brings a backup back into an empty database, all or nothing. Returns the number of rows. */
export async function restore(file: string, storage: Storage): Promise<number> {
  const backup = await verifyBackup(file);
  refuseNewerData('The backup', backup.migrations);
  if (backup.secret && (process.env.AMBUFLEET_SECRET?.trim() || backup.secret) !== backup.secret) {
    throw new OperatorError(
      "AMBUFLEET_SECRET differs from the backup's secret. Unset it, and run this again.",
    );
  }

  const maps = mapsDir(storage.dataDir);
  const unpacked = `${maps}.restoring`;
  const removeUnpacked = () => rm(unpacked, { recursive: true, force: true });

  async function load(tx: Db): Promise<number> {
    await tx.execute(sql`set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0`);
    // The rows go into the schema that they came from, which is then brought up to date.
    await migrate(tx, backup.migrations.length);
    const rows = await loadTables(tx, unpackingFiles(readBackup(file), unpacked));
    await migrate(tx);
    // Before the commit, so that a restore which is cut short can simply be run again.
    if (existsSync(unpacked)) {
      await syncTree(unpacked);
      await rm(maps, { recursive: true, force: true });
      await rename(unpacked, maps);
    }
    if (backup.secret) await saveSecret(storage.dataDir, backup.secret);
    return rows;
  }

  const database = await connectDatabase(storage);
  try {
    await refuseUnlessEmpty(database, backup);
    await makePrivateFolder(storage.dataDir);
    await removeUnpacked();
    const rows = await database.db.transaction(load).finally(removeUnpacked);
    await database.db.execute(sql`analyze`);
    return rows;
  } finally {
    await database.close();
  }
}
