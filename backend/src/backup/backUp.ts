import { createReadStream, existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { copyEmbeddedDatabase } from '../db/embedded/liveCopy';
import { embeddedFolder } from '../db/embedded/open';
import { appliedMigrations, refuseNewerData } from '../db/migrations';
import { connectDatabase, makePrivateFolder, type Storage } from '../db/open';
import type { Db } from '../db/types';
import { refuseIfMoved, refuseOtherDatabase } from '../db/whereabouts';
import { FolderInUse, lockFolder } from '../folderLock';
import { pointerFile, readCurrentMap } from '../maps/mapFolder';
import { OperatorError } from '../operatorError';
import { version } from '../paths';
import { matchingSecret } from '../secret';
import { describeContents } from './contents';
import { type BackupRecord, writeBackup } from './format';
import { withScratch, workspaceOf } from './leftovers';
import { refuseWithoutRoom, sizeOfTree } from './room';
import { dumpTables } from './tables';

/** A copy that filled the disk would stop dispatch. */
const ROOM_FOR_THE_SERVER = 100e6;

/** The map in use. Its folder never changes, and outlasts an import that replaces it meanwhile. */
async function* mapFiles(dataDir: string): AsyncGenerator<BackupRecord> {
  const current = readCurrentMap(dataDir);
  if (!current) return;
  const folder = path.basename(current.folder);
  const pointer = Buffer.from(JSON.stringify({ ...current, folder }));
  yield { kind: 'file', path: [path.basename(pointerFile(dataDir))], base64: pointer.toString('base64') };
  for (const name of await readdir(current.folder, { recursive: true })) {
    const file = path.join(current.folder, name);
    if (!(await stat(file)).isFile()) continue;
    const parts = [folder, ...name.split(path.sep)];
    yield { kind: 'file', path: parts, base64: '' };
    for await (const chunk of createReadStream(file, { highWaterMark: 1 << 20 })) {
      yield { kind: 'file', path: parts, base64: (chunk as Buffer).toString('base64') };
    }
  }
}

async function* everything(tx: Db, dataDir: string, migrations: string[]): AsyncGenerator<BackupRecord> {
  const secret = await matchingSecret(tx, dataDir);
  yield { kind: 'ambufleet-backup', version, createdAt: new Date().toISOString(), migrations, secret };
  yield* dumpTables(tx);
  yield* mapFiles(dataDir);
}

async function dump(file: string, source: Storage, dataDir: string): Promise<string> {
  const { db, close } = await connectDatabase(source);
  const write = async (tx: Db) => {
    await tx.execute(sql`set local idle_in_transaction_session_timeout = 0`);
    const migrations = await appliedMigrations(tx);
    if (migrations.length === 0) throw new OperatorError('The database holds no Ambufleet data to back up.');
    refuseNewerData('The database', migrations);
    if (source.databaseUrl) await refuseOtherDatabase(tx, source);
    await writeBackup(file, everything(tx, dataDir, migrations));
    return describeContents(tx, dataDir);
  };
  return db.transaction(write, { isolationLevel: 'repeatable read', accessMode: 'read only' }).finally(close);
}

/**
 * Writes the database as of one moment, with the secret and the map, and says what that held. A running server
 * is not held up.
 */
export async function backUp(file: string, storage: Storage): Promise<string> {
  const { dataDir } = storage;
  if (storage.databaseUrl) return dump(file, storage, dataDir);
  await refuseIfMoved(dataDir);
  if (!existsSync(embeddedFolder(dataDir))) {
    throw new OperatorError(`There is no database in ${dataDir}. Name the data folder with --data.`);
  }

  const { workspace, copyDir } = workspaceOf(dataDir);
  await makePrivateFolder(workspace);
  const unlock = await lockFolder(workspace).catch((error: unknown) => {
    throw error instanceof FolderInUse
      ? new OperatorError('Another backup of this folder is running.')
      : error;
  });
  return withScratch(copyDir, async () => {
    const size = await sizeOfTree(embeddedFolder(dataDir));
    await refuseWithoutRoom(dataDir, size + ROOM_FOR_THE_SERVER, "the backup's copy of the database");
    await copyEmbeddedDatabase(dataDir, copyDir);
    return dump(file, { dataDir: copyDir }, dataDir);
  }).finally(unlock);
}
