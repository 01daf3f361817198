import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { embeddedFolder } from '../db/embedded/open';
import { knownMigrations } from '../db/migrations';
import { connectDatabase, openDatabase, type Storage } from '../db/open';
import type { Database } from '../db/types';

/** The PostgreSQL server that tests use in place of the embedded database, if any. */
export const testPostgresUrl = process.env.AMBUFLEET_TEST_POSTGRES || undefined;

export function makeTempDir(): Promise<string> {
  return mkdtemp(path.join(tmpdir(), 'ambufleet-test-'));
}

export function removeDir(dir: string): Promise<void> {
  return rm(dir, { recursive: true, force: true });
}

/** Each is made once. The migrated one starts from the blank one, so a new schema costs no first start. */
async function templateOf(isMigrated: boolean): Promise<string> {
  const hashes = isMigrated ? knownMigrations().map((migration) => migration.hash) : [];
  const key = createHash('sha256').update(hashes.join()).digest('hex').slice(0, 16);
  const template = path.join(tmpdir(), `ambufleet-template-${process.getuid?.() ?? 0}-${key}`);
  if (existsSync(template)) return template;

  const dataDir = await makeTempDir();
  if (isMigrated) await seedEmbeddedDatabase(dataDir, { isMigrated: false });
  await (await (isMigrated ? openDatabase : connectDatabase)({ dataDir })).close();
  // Another test process may have got there first, with the same result.
  await rename(embeddedFolder(dataDir), template).catch(() => {});
  await removeDir(dataDir);
  return template;
}

/** Puts an empty embedded database in `dataDir`, which saves the seconds of a first start. */
export async function seedEmbeddedDatabase(dataDir: string, { isMigrated = true } = {}): Promise<void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await cp(await templateOf(isMigrated), embeddedFolder(dataDir), { recursive: true });
}

/** A new, empty database on a PostgreSQL server. */
export async function createPostgresDatabase(
  serverUrl: string,
): Promise<{ url: string; drop(): Promise<void> }> {
  async function administer(statement: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  const name = `ambufleet_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

/** Somewhere to restore into: a database with no tables, of the kind under test. */
export async function blankStorage(): Promise<Storage & { remove(): Promise<void> }> {
  const dataDir = await makeTempDir();
  const postgres = testPostgresUrl ? await createPostgresDatabase(testPostgresUrl) : undefined;
  if (!postgres) await seedEmbeddedDatabase(dataDir, { isMigrated: false });
  return {
    dataDir,
    databaseUrl: postgres?.url,
    async remove() {
      await postgres?.drop();
      await removeDir(dataDir);
    },
  };
}

/** A fresh, migrated database, which closing deletes. */
export async function openTestDatabase(): Promise<Database> {
  const dataDir = await makeTempDir();
  const postgres = testPostgresUrl ? await createPostgresDatabase(testPostgresUrl) : undefined;
  if (!postgres) await seedEmbeddedDatabase(dataDir);
  const database = await openDatabase({ dataDir, databaseUrl: postgres?.url });
  return {
    ...database,
    async close() {
      await database.close();
      await postgres?.drop();
      await removeDir(dataDir);
    },
  };
}
