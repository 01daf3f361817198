import type { IncomingMessage } from 'node:http';
import { MAX_IMPORT_BYTES } from '@ambufleet/core/api/demand';
import { Refusal } from '../../../http/refusals';
import { startThread } from '../../../workers/worker';
import type { ImportCallbacks, ImportJob, ImportMethods } from './demandImport.worker';
import type { PackedHistory } from './packHistory';

export type ReportProgress = (stage: 'reading' | 'placing' | 'storing', share: number) => void;

/** Gathers the body in memory that the reading thread shares. It may name patients, so it never touches the disk. */
export async function receiveBody(request: IncomingMessage): Promise<Uint8Array> {
  const tooLarge = new Refusal(
    413,
    'too_large',
    'The file is larger than 100 MB. Split it, and import the parts one after another.',
  );
  const size = Number(request.headers['content-length'] ?? MAX_IMPORT_BYTES);
  if (size > MAX_IMPORT_BYTES) throw tooLarge;
  const bytes = new Uint8Array(new SharedArrayBuffer(size));
  let length = 0;
  try {
    for await (const chunk of request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      if (length + chunk.length > size) throw tooLarge;
      bytes.set(chunk, length);
      length += chunk.length;
    }
  } catch (error) {
    request.resume();
    throw error === tooLarge
      ? error
      : new Refusal(400, 'cut_off', 'The upload was cut off, so nothing was imported.');
  }
  return bytes.subarray(0, length);
}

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
