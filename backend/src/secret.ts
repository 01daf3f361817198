import { createHmac, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { eq, sql } from 'drizzle-orm';
import { serverSettings } from './db/schema/servers';
import type { Db } from './db/types';
import { syncPath } from './durable';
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

export async function saveSecret(dataDir: string, secret: string): Promise<void> {
  const file = secretFile(dataDir);
  await writeFile(`${file}.new`, `${secret}\n`, { mode: 0o600, flush: true });
  await rename(`${file}.new`, file);
  await syncPath(dataDir);
}

function fingerprint(secret: string): string {
  return createHmac('sha256', secret).update(SETTING).digest('hex');
}

/**
 * The secret that this database's codes were made with, generated on the first start. Another would show
 * patients codes that no driver can enter, so it is refused unless `replace` is set.
 */
export function settleSecret(db: Db, dataDir: string, replace = false): Promise<Buffer> {
  return db.transaction(async (tx) => {
    // Servers that start together take turns.
    await tx.execute(sql`lock table ${serverSettings}`);
    const [expected] = await tx.select().from(serverSettings).where(eq(serverSettings.name, SETTING));
    const found = await findSecret(dataDir);
    if (expected && !replace && (!found || fingerprint(found) !== expected.value)) {
      throw new OperatorError(
        `This database was set up with another secret. Set AMBUFLEET_SECRET to it, or copy its "secret" file into ${dataDir}. If it is lost, start once with --replace-secret.`,
      );
    }
    const secret = found ?? randomBytes(32).toString('base64url');
    if (!found) await saveSecret(dataDir, secret);
    const value = fingerprint(secret);
    await tx
      .insert(serverSettings)
      .values({ name: SETTING, value })
      .onConflictDoUpdate({ target: serverSettings.name, set: { value } });
    return Buffer.from(secret);
  });
}
