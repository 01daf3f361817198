import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@ambufleet/core/time';
import { Mutex } from 'async-mutex';
import type pg from 'pg';

/** A rest is as long as the slice before it, so bulk work gets a quarter of a busy database's time. */
const MOST_RESTS = 3;
const LONGEST_REST = SECOND / MOST_RESTS;

const turns = new Mutex();
const inUse = new Set<pg.PoolClient>();
/** Connections that others have taken since the last rest began. */
let loans = 0;

/** Bulk work gives way to whoever else uses this pool. */
export function watchForOtherWork(pool: pg.Pool): void {
  pool.on('acquire', (client) => {
    inUse.add(client);
    loans++;
  });
  pool.on('release', (_error, client) => inUse.delete(client));
}

/**
 * Runs one short query or transaction of a long job, and then rests if others are using the database. A request makes
 * several queries, so only a whole rest without one counts as quiet. All organisations' slices take turns, since the
 * embedded database has one connection and dispatch comes first. Never call it inside a transaction.
 */
export function asBulkWork<T>(slice: () => Promise<T>): Promise<T> {
  return turns.runExclusive(async () => {
    const start = performance.now();
    const result = await slice();
    const rest = Math.min(LONGEST_REST, performance.now() - start);
    // One was the slice's own.
    loans = Math.max(0, loans - 1);
    for (let rests = 0; rests < MOST_RESTS && (loans > 0 || inUse.size > 0); rests++) {
      loans = 0;
      await sleep(rest);
    }
    return result;
  });
}
