import { WORKBOOK_TOO_LARGE, type TableFault } from '../csv/unreadable';
import { startThread } from '../workers/worker';
import { Refusal } from './refusals';

/** A small workbook with one cell in its last row and column unfolds into billions, so memory goes by file size. */
const HEAP_MB = { least: 128, perMbOfFile: 100, most: 1500 };

/** Has the `read` of `NAME.worker.ts` go through a spreadsheet in a thread of its own. */
export async function readInThread<Job extends { bytes: Uint8Array }, Reading extends object>(
  name: string,
  job: Job,
  callbacks = {},
): Promise<Reading> {
  const heapMb = Math.min(
    HEAP_MB.most,
    HEAP_MB.least + HEAP_MB.perMbOfFile * Math.round(job.bytes.length / 1e6),
  );
  const { rpc, stop } = startThread<{ read(job: unknown): unknown }>(name, callbacks, heapMb);
  const outcome = (await rpc
    .read(job)
    .catch((error: NodeJS.ErrnoException): TableFault => {
      if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      return { refusal: WORKBOOK_TOO_LARGE, tooLarge: true };
    })
    .finally(stop)) as Reading | TableFault;
  if (!('refusal' in outcome)) return outcome;
  throw outcome.tooLarge
    ? new Refusal(413, 'too_large', outcome.refusal)
    : new Refusal(422, 'unreadable_file', outcome.refusal, { table: outcome.table });
}
