import { mkdir, rm, stat } from 'node:fs/promises';
import { totalmem } from 'node:os';
import path from 'node:path';
import type { ImportedMap, ImportProgress } from '@ambufleet/core/api/maps';
import { OperatorError } from '../../operatorError';
import { startProcess, WorkerStopped } from '../../workers/worker';
import { scratchPath, swapIn } from '../mapFolder';
import type { ImportMethods, MapContents } from './mapImport.worker';

export interface ImportOptions {
  file: string;
  dataDir: string;
  /** The name to show, where `file` is an upload's temporary copy. */
  fileName?: string;
  /** Yields the processor to a server that is dispatching. */
  background?: boolean;
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
}

const HEAP_MB = Math.round((0.75 * totalmem()) / 1024 ** 2);

/** In a process of its own, which gives its memory back when it ends. */
async function build(
  folder: string,
  { file, background, signal, onProgress }: ImportOptions,
): Promise<MapContents> {
  signal?.throwIfAborted();
  const { rpc, stop } = startProcess<ImportMethods>(
    'mapImport',
    { args: [path.resolve(file), folder], execArgv: [`--max-old-space-size=${HEAP_MB}`], background },
    { onProgress },
  );
  signal?.addEventListener('abort', stop);
  try {
    const outcome = await rpc.build();
    if ('refusal' in outcome) throw new OperatorError(outcome.refusal);
    return outcome;
  } catch (error) {
    if (!(error instanceof WorkerStopped)) throw error;
    const cause = signal?.aborted ? '.' : ', perhaps for lack of memory. Try a smaller extract.';
    throw new OperatorError(`The import was stopped${cause}`);
  } finally {
    await stop();
  }
}

/** Builds the map beside the one in use and swaps it in. If anything fails, the old map stays. */
export async function importMap(options: ImportOptions): Promise<ImportedMap> {
  const { file, dataDir, fileName = path.basename(file), onProgress } = options;
  if (!(await stat(file).catch(() => null))?.isFile())
    throw new OperatorError(`There is no file at ${file}.`);
  const folder = await scratchPath(dataDir);
  await mkdir(folder);
  const contents = await build(folder, options).catch(async (error: unknown) => {
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
    throw error;
  });
  onProgress?.({ step: 'finishing', percent: 99 });
  const map = { ...contents, fileName, importedAt: new Date().toISOString() };
  await swapIn(dataDir, folder, map);
  return map;
}
