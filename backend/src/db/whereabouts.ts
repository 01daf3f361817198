import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { eq } from 'drizzle-orm';
import { writeDurably } from '../durable';
import { OperatorError } from '../operatorError';
import { embeddedFolder } from './embedded/open';
import { appliedMigrations } from './migrations';
import type { Storage } from './open';
import { organisations } from './schema/organisations';
import { serverSettings } from './schema/servers';
import type { Db } from './types';

// A folder remembers which PostgreSQL database holds its data, so that no command works on a stale copy or an
// empty one. The database is known by an id inside it, which outlasts a new address, a failover and pg_dump.

const SETTING = 'database_id';

interface Whereabouts {
  id: string;
  name: string;
}

function noteFile(dataDir: string): string {
  return path.join(dataDir, 'postgresql.json');
}

async function readNote(dataDir: string): Promise<Whereabouts | null> {
  const file = noteFile(dataDir);
  return existsSync(file) ? (JSON.parse(await readFile(file, 'utf8')) as Whereabouts) : null;
}

async function idOf(db: Db): Promise<string | undefined> {
  return (await db.select().from(serverSettings).where(eq(serverSettings.name, SETTING)))[0]?.value;
}

/** Names the database for an operator, without its user or password. */
export function describeStorage({ dataDir, databaseUrl }: Storage): string {
  if (!databaseUrl) return `the embedded database in ${dataDir}`;
  return `PostgreSQL at ${databaseUrl.replace(/^\w+:\/\/(.*@)?/, '').replace(/\?.*/, '')}`;
}

export async function refuseIfMoved(dataDir: string): Promise<void> {
  const note = await readNote(dataDir);
  if (!note) return;
  throw new OperatorError(
    `The data of ${dataDir} is in ${note.name}. Set DATABASE_URL, or choose another folder with --data.`,
  );
}

/** Refuses a PostgreSQL database that is not where the folder's data is. Its schema may be of any age. */
export async function refuseOtherDatabase(db: Db, storage: Storage): Promise<void> {
  const { dataDir } = storage;
  const note = await readNote(dataDir);
  const hasTables = (await appliedMigrations(db)).length > 0;
  if (note) {
    if (hasTables && (await idOf(db)) === note.id) return;
    throw new OperatorError(
      `The data of ${dataDir} went to ${note.name}, and DATABASE_URL leads to another database. Correct it, or if this one is right, delete ${noteFile(dataDir)}.`,
    );
  }
  if (!existsSync(embeddedFolder(dataDir)) || (hasTables && (await db.$count(organisations)) > 0)) return;
  throw new OperatorError(
    `${dataDir} has an embedded database, and ${describeStorage(storage)} is empty. Move the data with "backup" and "restore", or choose another folder with --data.`,
  );
}

/** Notes in the folder that its data is in this PostgreSQL database. `isCopy`: a restore has just filled it. */
export async function rememberDatabase(db: Db, storage: Storage, isCopy = false): Promise<void> {
  if (isCopy) await db.delete(serverSettings).where(eq(serverSettings.name, SETTING));
  await db.insert(serverSettings).values({ name: SETTING, value: randomUUID() }).onConflictDoNothing();
  const note = { id: await idOf(db), name: describeStorage(storage) };
  await writeDurably(noteFile(storage.dataDir), `${JSON.stringify(note)}\n`);
}
