import { randomUUID } from 'node:crypto';
import { SECOND } from '@ambufleet/core/time';
import { OperatorError } from '../operatorError';
import { type Driver, IDLE_TRANSACTION_MS, RecoveringPool, STATEMENT_LIMIT_MS } from './pool';

const OLDEST_VERSION = 15;

export async function openPostgres(databaseUrl: string): Promise<Driver> {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new OperatorError('DATABASE_URL must look like postgres://USER:PASSWORD@HOST:5432/DATABASE.');
  }
  // The name lets other processes see that this one is running.
  const applicationName = `ambufleet ${randomUUID()}`;
  const pool = new RecoveringPool({
    connectionString: databaseUrl,
    max: 20,
    min: 1,
    keepAlive: true,
    connectionTimeoutMillis: 10 * SECOND,
    onConnect: (client) =>
      client.query(`
        set application_name = '${applicationName}';
        set timezone = 'UTC';
        set datestyle = 'ISO';
        set jit = off;
        set statement_timeout = ${STATEMENT_LIMIT_MS};
        set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_MS}`),
  });
  try {
    const { rows } = await pool.query<{ server_version: string }>('show server_version');
    const version = parseInt(rows[0]!.server_version);
    if (version < OLDEST_VERSION)
      throw new Error(`it is version ${version}, and ${OLDEST_VERSION} or later is needed`);
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot use the PostgreSQL database in DATABASE_URL: ${message || code}.`);
  }
  return { pool, close: () => pool.end() };
}
