import { chmod, mkdir, readdir } from 'node:fs/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { openEmbedded } from './embedded/open';
import { migrate } from './migrations';
import type { Driver } from './pool';
import { openPostgres } from './postgres';
import type { Database } from './types';
import { refuseIfMoved, refuseOtherDatabase } from './whereabouts';

export interface Storage {
  dataDir: string;
  /** Without it the database is the embedded one, in `dataDir`. */
  databaseUrl?: string;
}

/** The folder holds patient data and the secret, so only its owner may look inside. */
export async function makePrivateFolder(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // One with other things in it, such as /tmp, is not ours to close. Our parts of it are private by themselves.
  if ((await readdir(folder)).length === 0) await chmod(folder, 0o700);
}

/** Opens the database and leaves its schema as it is. */
export async function connectDatabase({ dataDir, databaseUrl }: Storage): Promise<Database & Driver> {
  if (!databaseUrl) {
    await refuseIfMoved(dataDir);
    await makePrivateFolder(dataDir);
  }
  const driver = await (databaseUrl ? openPostgres(databaseUrl) : openEmbedded(dataDir));
  return {
    ...driver,
    db: drizzle(driver.pool, { casing: 'snake_case' }),
    kind: databaseUrl ? 'postgres' : 'embedded',
  };
}

/** Opens the database, brought up to date. */
export async function openDatabase(storage: Storage): Promise<Database> {
  const { db, kind, scrub, close, startUpkeep } = await connectDatabase(storage);
  try {
    if (storage.databaseUrl) await refuseOtherDatabase(db, storage);
    await migrate(db);
  } catch (error) {
    await close();
    throw error;
  }
  startUpkeep?.();
  return { db, kind, scrub, close };
}
