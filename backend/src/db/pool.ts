import pg from 'pg';

/** A transaction that sends nothing for this long is rolled back, on both databases. */
export const IDLE_TRANSACTION_MS = 20_000;

/** A pool that outlives its connections: a broken one is dropped, and the next query opens another. */
export function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool(config);
  // The query that meets a broken connection reports it.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}
