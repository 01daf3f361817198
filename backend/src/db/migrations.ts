import path from 'node:path';
import { sql } from 'drizzle-orm';
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../operatorError';
import { packageRoot, version } from '../paths';
import { type Db, queryRows } from './types';

// Drizzle's own runner takes no lock, accepts a newer database and cannot stop part-way, as a restore must.

export function knownMigrations(): MigrationMeta[] {
  return readMigrationFiles({ migrationsFolder: path.join(packageRoot, 'backend', 'migrations') });
}

/** The hashes of the migrations that the database has had, oldest first. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const [table] = await queryRows<{ name: string | null }>(
    db,
    sql`select to_regclass('drizzle.__drizzle_migrations') as name`,
  );
  if (!table?.name) return [];
  const rows = await queryRows<{ hash: string }>(
    db,
    sql`select hash from drizzle.__drizzle_migrations order by id`,
  );
  return rows.map((row) => row.hash);
}

export function refuseNewerData(what: string, hashes: string[]): void {
  const known = knownMigrations();
  if (hashes.every((hash, index) => hash === known[index]?.hash)) return;
  const age = hashes.length > known.length ? 'a newer' : 'a different';
  throw new OperatorError(
    `${what} was written by ${age} version of Ambufleet than this one (${version}). Install that version or a later one.`,
  );
}

/** Applies what is missing of the first `count` migrations, all or nothing. Servers take turns. */
export function migrate(db: Db, count = Infinity): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`set local statement_timeout = 0`);
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('ambufleet migrations'))`);
    const applied = await appliedMigrations(tx);
    refuseNewerData('The database', applied);
    if (applied.length === 0) {
      await tx.execute(sql`
        create schema if not exists drizzle;
        create table if not exists drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint)`);
    }
    for (const migration of knownMigrations().slice(applied.length, count)) {
      for (const statement of migration.sql) await tx.execute(sql.raw(statement));
      await tx.execute(sql`
        insert into drizzle.__drizzle_migrations (hash, created_at) values (${migration.hash}, ${migration.folderMillis})`);
    }
  });
}
