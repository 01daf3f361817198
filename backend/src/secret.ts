import { createHmac, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { eq, sql } from 'drizzle-orm';
import { serverSettings } from './db/schema/servers';
import type { Db } from './db/types';
import { writeDurably } from './durable';
import { OperatorError } from './operatorError';

const SHORTEST = 32;
const SETTING = 'secret_fingerprint';

function secretFile(dataDir: string): string {
  return path.join(dataDir, 'secret');
}

/** The secret in AMBUFLEET_SECRET, or else in the data folder, or null. */
export async function findSecret(dataDir: string): Promise<string | null> {
  const file = secretFile(dataDir);
  const given = process.env.AMBUFLEET_SECRET;
  if (!given && !existsSync(file)) return null;
  const secret = (given || (await readFile(file, 'utf8'))).trim();
  if (secret.length >= SHORTEST) return secret;
  throw new OperatorError(
    `The secret in ${given ? 'AMBUFLEET_SECRET' : file} must be at least ${SHORTEST} characters long.`,
  );
}

export function saveSecret(dataDir: string, secret: string): Promise<void> {
  return writeDurably(secretFile(dataDir), `${secret}\n`);
}

function fingerprint(secret: string): string {
  return createHmac('sha256', secret).update(SETTING).digest('hex');
}

/** The secret at hand, or null if there is none yet. Another than the database's would break every code. */
export async function matchingSecret(db: Db, dataDir: string): Promise<string | null> {
  const [expected] = await db.select().from(serverSettings).where(eq(serverSettings.name, SETTING));
  const found = await findSecret(dataDir);
  if (!expected || (found && fingerprint(found) === expected.value)) return found;
  throw new OperatorError(
    `This database was set up with another secret. Set AMBUFLEET_SECRET to it, or copy its "secret" file into ${dataDir}. If it is lost, serve once with --replace-secret.`,
  );
}

/** The server's secret, generated on the first start and from then on tied to the database. */
export function settleSecret(db: Db, dataDir: string, replace = false): Promise<Buffer> {
  return db.transaction(async (tx) => {
    // Servers that start together take turns.
    await tx.execute(sql`lock table ${serverSettings} in exclusive mode`);
    if (replace) await tx.delete(serverSettings).where(eq(serverSettings.name, SETTING));
    const found = await matchingSecret(tx, dataDir);
    const secret = found ?? randomBytes(32).toString('base64url');
    if (!found) await saveSecret(dataDir, secret);
    await tx
      .insert(serverSettings)
      .values({ name: SETTING, value: fingerprint(secret) })
      .onConflictDoNothing();
    return Buffer.from(secret);
  });
}
