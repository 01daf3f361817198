import { createReadStream, existsSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { copyEmbeddedDatabase } from '../db/embedded/liveCopy';
import { embeddedFolder } from '../db/embedded/open';
import { appliedMigrations, refuseNewerData } from '../db/migrations';
import { connectDatabase, makePrivateFolder, type Storage } from '../db/open';
import type { Db } from '../db/types';
import { FolderInUse, lockFolder } from '../folderLock';
import { OperatorError } from '../operatorError';
import { version } from '../paths';
import { matchingSecret } from '../secret';
import { type BackupRecord, MAPS_FOLDER, writeBackup } from './format';
import { dumpTables } from './tables';

async function* mapFiles(dataDir: string): AsyncGenerator<BackupRecord> {
  const folder = path.join(dataDir, MAPS_FOLDER);
  for (const name of existsSync(folder) ? await readdir(folder, { recursive: true }) : []) {
    const parts = name.split(path.sep);
    // A leading dot marks an import that is still under way.
    if (parts.some((part) => part.startsWith('.')) || !(await stat(path.join(folder, name))).isFile())
      continue;
    yield { kind: 'file', path: parts, base64: '' };
    for await (const chunk of createReadStream(path.join(folder, name), { highWaterMark: 1 << 20 })) {
      yield { kind: 'file', path: parts, base64: (chunk as Buffer).toString('base64') };
    }
  }
}

async function* everything(tx: Db, dataDir: string): AsyncGenerator<BackupRecord> {
  const migrations = await appliedMigrations(tx);
  if (migrations.length === 0) throw new OperatorError('The database holds no Ambufleet data to back up.');
  refuseNewerData('The database', migrations);
  const secret = await matchingSecret(tx, dataDir);
  yield { kind: 'ambufleet-backup', version, createdAt: new Date().toISOString(), migrations, secret };
  yield* dumpTables(tx);
  yield* mapFiles(dataDir);
}

async function dump(file: string, source: Storage, dataDir: string): Promise<void> {
  const { db, close } = await connectDatabase(source);
  const write = async (tx: Db) => {
    await tx.execute(sql`set local idle_in_transaction_session_timeout = 0`);
    await writeBackup(file, everything(tx, dataDir));
  };
  await db.transaction(write, { isolationLevel: 'repeatable read', accessMode: 'read only' }).finally(close);
}

/** Writes the database as of one moment, with the secret and the map. A running server is not held up. */
export async function backUp(file: string, storage: Storage): Promise<void> {
  const { dataDir } = storage;
  if (storage.databaseUrl) return dump(file, storage, dataDir);
  if (!existsSync(embeddedFolder(dataDir))) {
    throw new OperatorError(`There is no database in ${dataDir}. Name the data folder with --data.`);
  }

  const workspace = path.join(dataDir, 'backup');
  const copyDir = path.join(workspace, 'copy');
  await makePrivateFolder(workspace);
  const unlock = await lockFolder(workspace).catch((error: unknown) => {
    throw error instanceof FolderInUse
      ? new OperatorError('Another backup of this folder is running.')
      : error;
  });
  const removeCopy = () => rm(copyDir, { recursive: true, force: true });
  try {
    await removeCopy();
    await copyEmbeddedDatabase(dataDir, copyDir);
    await dump(file, { dataDir: copyDir }, dataDir);
  } finally {
    await removeCopy();
    await unlock();
  }
}
