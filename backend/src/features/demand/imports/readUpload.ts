import { Refusal } from '../../../http/refusals';
import { startThread } from '../../../workers/worker';
import type { ImportCallbacks, ImportJob, ImportMethods } from './demandImport.worker';
import type { PackedHistory } from './packHistory';

export type ReportProgress = (stage: 'reading' | 'placing' | 'storing', share: number) => void;

/** Reads the file in a thread of its own, which asks `locate` for the places that rows give by name. */
export async function readUpload(
  job: ImportJob,
  locate: ImportCallbacks['locate'],
  report: ReportProgress,
): Promise<PackedHistory> {
  const { rpc, stop } = startThread<ImportMethods>('demandImport', { locate, report });
  const outcome = await rpc.read(job).finally(stop);
  if (!('refusal' in outcome)) return outcome;
  throw outcome.tooLarge
    ? new Refusal(413, 'too_large', outcome.refusal)
    : new Refusal(422, 'unreadable_file', outcome.refusal);
}
