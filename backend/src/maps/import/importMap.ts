import { fork } from 'node:child_process';
import { mkdir, rm, stat } from 'node:fs/promises';
import { totalmem } from 'node:os';
import path from 'node:path';
import type { ImportedMap, ImportProgress } from '@ambufleet/core/api/maps';
import { OperatorError } from '../../operatorError';
import { workerFile } from '../../paths';
import { scratchPath, swapIn } from '../mapFolder';
import { lowerPriority } from '../subprocess';
import type { ImportMessage, MapContents } from './mapImport.worker';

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
function build(
  folder: string,
  { file, background, signal, onProgress }: ImportOptions,
): Promise<MapContents> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const child = fork(workerFile('mapImport'), [path.resolve(file), folder], {
      execArgv: [`--max-old-space-size=${HEAP_MB}`],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    if (background) lowerPriority(child);
    signal?.addEventListener('abort', () => child.connected && child.disconnect());
    child.on('message', (message: ImportMessage) => {
      if ('progress' in message) onProgress?.(message.progress);
      else if ('contents' in message) resolve(message.contents);
      else reject(new OperatorError(message.refusal));
    });
    child.on('error', reject);
    child.on('disconnect', () => {
      const cause = signal?.aborted ? '.' : ', perhaps for lack of memory. Try a smaller extract.';
      // Messages that came before the disconnection are handed over first.
      setImmediate(reject, new OperatorError(`The import was stopped${cause}`));
    });
  });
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
