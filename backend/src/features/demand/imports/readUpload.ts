import { WORKBOOK_TOO_LARGE } from '../../../csv/unreadable';
import { Refusal } from '../../../http/refusals';
import { startThread } from '../../../workers/worker';
import type { ImportCallbacks, ImportJob, ImportMethods, ReadFile } from './demandImport.worker';

export type ReportProgress = (stage: 'reading' | 'placing' | 'storing', share: number) => void;

/** A small workbook with one cell in its last row and column unfolds into billions. */
const MOST_HEAP_MB = 1500;

function asTooLarge(error: NodeJS.ErrnoException): never {
  throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Refusal(413, 'too_large', WORKBOOK_TOO_LARGE) : error;
}

/** Reads the file in a thread of its own, which asks `locate` for the places that rows give by name. */
export async function readUpload(
  job: ImportJob,
  locate: ImportCallbacks['locate'],
  report: ReportProgress,
): Promise<ReadFile> {
  const { rpc, stop } = startThread<ImportMethods>('demandImport', { locate, report }, MOST_HEAP_MB);
  const outcome = await rpc.read(job).catch(asTooLarge).finally(stop);
  if (!('refusal' in outcome)) return outcome;
  throw outcome.tooLarge
    ? new Refusal(413, 'too_large', outcome.refusal)
    : new Refusal(422, 'unreadable_file', outcome.refusal, { table: outcome.table });
}
