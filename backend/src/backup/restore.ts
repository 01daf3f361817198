import { existsSync } from 'node:fs';
import { appendFile, mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { embeddedFolder } from '../db/embedded/open';
import { checkpointIfDue } from '../db/embedded/upkeep';
import { appliedMigrations, knownMigrations, migrate, refuseNewerData } from '../db/migrations';
import { connectDatabase, makePrivateFolder, type Storage } from '../db/open';
import { isSharedNow } from '../db/runningServers';
import { organisations } from '../db/schema/organisations';
import type { Database, Db } from '../db/types';
import { rememberDatabase } from '../db/whereabouts';
import { syncTree } from '../durable';
import { lockFolder } from '../folderLock';
import { mapsDir } from '../maps/mapFolder';
import { OperatorError } from '../operatorError';
import { findSecret, saveSecret } from '../secret';
import { describeContents } from './contents';
import { type BackupHeader, type BackupRecord, type BackupSizes, readBackup, verifyBackup } from './format';
import { refuseWithoutRoom } from './room';
import { loadTables } from './tables';

// Measured on GPS fixes and on bookings, with their indexes.
const EMPTY_DATABASE_AND_LOG = 350e6;
const BYTES_A_ROW = 55;
const BYTES_A_BYTE = 1.1;
/** A migration may rewrite a table, which is then on the disk twice and in the log. */
const COPIES_IN_AN_UPGRADE = 3;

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

/** The folder's own database stays behind in a move to PostgreSQL, and must be the one that is moving. */
async function refuseUnlessMoving(dataDir: string, backup: BackupHeader): Promise<void> {
  if (!existsSync(embeddedFolder(dataDir))) return;
  const unlock = await lockFolder(dataDir);
  await unlock();
  const secret = await findSecret(dataDir);
  if (!secret || secret === backup.secret) return;
  throw new OperatorError(
    `${dataDir} belongs to another installation, whose secret and map would be replaced. Name a new folder with --data.`,
  );
}

function databaseBytes({ rows, rowBytes, migrations }: BackupHeader & BackupSizes): number {
  const copies = migrations.length < knownMigrations().length ? COPIES_IN_AN_UPGRADE : 1;
  return EMPTY_DATABASE_AND_LOG + copies * (rows * BYTES_A_ROW + rowBytes * BYTES_A_BYTE);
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

/** Brings a backup back into an empty database, all or nothing. Says what it held. */
export async function restore(file: string, storage: Storage, { roomCheck = true } = {}): Promise<string> {
  const backup = await verifyBackup(file);
  refuseNewerData('The backup', backup.migrations);
  if (backup.secret && (process.env.AMBUFLEET_SECRET?.trim() || backup.secret) !== backup.secret) {
    throw new OperatorError(
      "AMBUFLEET_SECRET differs from the backup's secret. Unset it, and run this again.",
    );
  }

  const isEmbedded = !storage.databaseUrl;
  const needed = backup.fileBytes + (isEmbedded ? databaseBytes(backup) : 0);
  if (roomCheck) await refuseWithoutRoom(storage.dataDir, needed, 'the restore');
  if (!isEmbedded) await refuseUnlessMoving(storage.dataDir, backup);

  const maps = mapsDir(storage.dataDir);
  const unpacked = `${maps}.restoring`;
  const removeUnpacked = () => rm(unpacked, { recursive: true, force: true });

  async function load(tx: Db): Promise<void> {
    await tx.execute(sql`set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0`);
    // The rows go into the schema that they came from, which is then brought up to date.
    await migrate(tx, backup.migrations.length);
    await loadTables(tx, unpackingFiles(readBackup(file), unpacked), async () => {
      // Otherwise its log would hold a second copy of everything until the end.
      if (isEmbedded) await checkpointIfDue({ query: (text) => tx.execute(sql.raw(text)) });
    });
    await migrate(tx);
    // Before the commit, so that a restore which is cut short can simply be run again.
    if (existsSync(unpacked)) {
      await syncTree(unpacked);
      await rm(maps, { recursive: true, force: true });
      await rename(unpacked, maps);
    }
    if (backup.secret) await saveSecret(storage.dataDir, backup.secret);
    if (!isEmbedded) await rememberDatabase(tx, storage, true);
  }

  const database = await connectDatabase(storage);
  try {
    await refuseUnlessEmpty(database, backup);
    await makePrivateFolder(storage.dataDir);
    await removeUnpacked();
    await database.db.transaction(load).finally(removeUnpacked);
    await database.db.execute(sql`analyze`);
    return await describeContents(database.db, storage.dataDir);
  } finally {
    await database.close();
  }
}
