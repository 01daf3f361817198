import { on } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { Worker } from 'node:worker_threads';
import { MAX_IMPORT_BYTES } from '@ambufleet/core/api/demand';
import type { Point } from '@ambufleet/core/geo';
import { Refusal } from '../../../http/refusals';
import { workerFile } from '../../../paths';
import type { ImportJob, ImportMessage } from './demandImport.worker';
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
  locate: (names: string[]) => Promise<(Point | null)[]>,
  report: ReportProgress,
): Promise<PackedHistory> {
  const worker = new Worker(workerFile('demandImport'), { workerData: job });
  try {
    for await (const [message] of on(worker, 'message') as AsyncIterable<[ImportMessage]>) {
      if ('packed' in message) return message.packed;
      if ('refusal' in message) {
        throw message.tooLarge
          ? new Refusal(413, 'too_large', message.refusal)
          : new Refusal(422, 'unreadable_file', message.refusal);
      }
      if ('placeNames' in message) worker.postMessage(await locate(message.placeNames));
      else report(message.stage, message.share);
    }
    throw new Error('The import thread ended without an answer.');
  } finally {
    await worker.terminate();
  }
}
