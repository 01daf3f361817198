import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@ambufleet/core/time';
import { Mutex } from 'async-mutex';

/** Bulk work gets at most a quarter of the database's time. */
const REST_PER_WORK = 3;
const LONGEST_REST = SECOND;

const turns = new Mutex();

/**
 * Runs one short slice of a long job, and then rests. All organisations' slices take turns, since the embedded
 * database has one connection and dispatch comes first. Never call it inside a transaction.
 */
export function asBulkWork<T>(slice: () => Promise<T>): Promise<T> {
  return turns.runExclusive(async () => {
    const start = performance.now();
    const result = await slice();
    await sleep(Math.min(LONGEST_REST, REST_PER_WORK * (performance.now() - start)));
    return result;
  });
}
