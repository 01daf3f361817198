import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { packageRoot } from '../paths';
import { openEmbedded } from './embedded/open';
import { createPool } from './pool';
import type { Database } from './types';

export const migrationsFolder = path.join(packageRoot, 'backend', 'migrations');

export async function openDatabase(options: { dataDir: string; databaseUrl?: string }): Promise<Database> {
  await mkdir(options.dataDir, { recursive: true, mode: 0o700 });
  const server =
    options.databaseUrl && createPool({ connectionString: options.databaseUrl, options: '-c timezone=UTC' });
  const { pool, close } = server
    ? { pool: server, close: () => server.end() }
    : await openEmbedded(options.dataDir);
  const db = drizzle(pool, { casing: 'snake_case' });
  await migrate(db, { migrationsFolder });
  return { db, kind: server ? 'postgres' : 'embedded', close };
}
