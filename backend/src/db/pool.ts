import { MINUTE, SECOND } from '@ambufleet/core/time';
import pg from 'pg';
import { watchForOtherWork } from './bulkWork';
import { DatabaseUnreachable } from './errors';
import type { Scrub } from './types';

/** A transaction that sends nothing for this long is rolled back. */
export const IDLE_TRANSACTION_MS = 20 * SECOND;
/** A statement that runs for this long is stopped. */
export const STATEMENT_LIMIT_MS = 5 * MINUTE;

type Connected = Parameters<pg.Pool['connect']>[0];

/** A pool that outlives its connections: a broken one is dropped, and the next query opens another. */
export class RecoveringPool extends pg.Pool {
  constructor(config: pg.PoolConfig) {
    super(config);
    watchForOtherWork(this);
    const lent = new WeakSet<pg.PoolClient>();
    this.on('acquire', (client) => lent.add(client));
    this.on('release', (_error, client) => lent.delete(client));
    // An idle connection broke, which nobody is waiting to hear.
    this.on('error', () => {});
    this.on('connect', (client) =>
      client.on('error', (error) => {
        // Drizzle never gives back a connection whose `begin` failed.
        if (!lent.has(client)) return;
        client.release(error);
        client.release = () => {};
      }),
    );
  }

  override connect(): Promise<pg.PoolClient>;
  override connect(callback: Connected): void;
  override connect(callback?: Connected) {
    if (callback) return super.connect(callback);
    return super.connect().catch((cause: NodeJS.ErrnoException) => {
      throw new DatabaseUnreachable(cause.message || cause.code, { cause });
    });
  }
}

/** One of the two databases, before its schema is looked at. */
export interface Driver {
  pool: pg.Pool;
  /** Begins what a long-running process needs and a migration or a restore must be spared. */
  startUpkeep?(): void;
  scrub?: Scrub;
  close(): Promise<void>;
}
