import { mkdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { ImportedMap, ImportPlan, ImportProgress, MapCity } from '@ambufleet/core/api/maps';
import { OperatorError } from '../../operatorError';
import { type RunningWorker, startProcess, WorkerStopped } from '../../workers/worker';
import { filesOf, scratchPath, swapIn } from '../mapFolder';
import { routingProblem } from '../routing/valhalla';
import { noteImport } from './importNote';
import type { ImportMethods, MapContents, Outcome } from './mapImport.worker';
import { needsOf } from './needs';
import { checkFile } from './pbfBlocks';
import { createProgress } from './progress';

export interface ImportOptions {
  file: string;
  dataDir: string;
  /** The name to show, where `file` is an upload's temporary copy. */
  fileName?: string;
  /** Where a large file keeps its full detail. */
  cities?: readonly MapCity[];
  /** Trims the file however small it is. */
  trim?: boolean;
  /** Runs inside a server, and yields the processor to dispatch. */
  isUpload?: boolean;
  signal?: AbortSignal;
  /** Called before any work, unless the map cannot fit. */
  onPlan?: (plan: ImportPlan) => void;
  onProgress?: (progress: ImportProgress) => void;
}

const HEAP_SHARE = 0.75;

async function build(folder: string, fileBytes: number, options: ImportOptions): Promise<MapContents> {
  const { file, dataDir, cities = [], isUpload = false, signal } = options;
  const files = filesOf(folder);

  function checkFit(keptBytes?: number): Omit<ImportPlan, 'cities'> {
    const needs = needsOf(
      { fileBytes, keptBytes, cityCount: cities.length, besideServer: isUpload },
      dataDir,
    );
    if (needs.refusal) throw new OperatorError(needs.refusal);
    return needs;
  }
  await checkFile(file);
  const needs = checkFit();
  options.onPlan?.({ ...needs, cities: [...cities] });
  const trim = options.trim ?? !needs.isWhole;
  const report = createProgress(trim, options.onProgress);

  /** Each step has a process of its own, which gives its memory back before the next begins. */
  async function inProcess<Value>(
    step: (rpc: RunningWorker<ImportMethods>['rpc']) => Promise<Outcome<Value>>,
  ) {
    signal?.throwIfAborted();
    // With room to spare, V8 would let garbage grow to three times what is in use.
    const execArgv = [
      `--max-old-space-size=${Math.round(HEAP_SHARE * needs.serverMb)}`,
      '--heap-growing-percent=25',
    ];
    const { rpc, stop } = startProcess<ImportMethods>(
      'mapImport',
      { args: [path.resolve(file), folder], execArgv, background: isUpload },
      { report },
    );
    signal?.addEventListener('abort', stop);
    try {
      const outcome = await step(rpc);
      if ('refusal' in outcome) throw new OperatorError(outcome.refusal);
      return outcome.value;
    } finally {
      signal?.removeEventListener('abort', stop);
      await stop();
    }
  }

  const source = await inProcess((rpc) => rpc.prepare(trim ? cities : null));
  checkFit((await stat(files.extract)).size);
  const contents = await inProcess((rpc) => rpc.build(source.detailedCities));
  report('drawing', 3 / 4);
  await inProcess((rpc) => rpc.indexPlaces());
  if (!routingProblem) await inProcess((rpc) => rpc.buildRouting());
  await rm(files.extract);
  report('finishing', 0);
  return { ...source, ...contents };
}

/** Builds the map beside the one in use and swaps it in. If anything fails, the old map stays. */
export async function importMap(options: ImportOptions): Promise<ImportedMap> {
  const { file, dataDir, fileName = path.basename(file), isUpload = false, signal } = options;
  const stats = await stat(file).catch(() => null);
  if (!stats?.isFile()) throw new OperatorError(`There is no file at ${file}.`);
  const folder = await scratchPath(dataDir);
  const scratch = (isUpload ? [folder, file] : [folder]).map((entry) => path.basename(entry));
  const endNote = await noteImport(dataDir, { fileName, isUpload, scratch });
  let wasCutShort = false;
  try {
    await mkdir(folder);
    const map = {
      ...(await build(folder, stats.size, options)),
      fileName,
      importedAt: new Date().toISOString(),
    };
    await swapIn(dataDir, folder, map);
    return map;
  } catch (error) {
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
    // Whoever stops the command sees it end. An upload's owner must be told after the restart.
    wasCutShort = isUpload && !!signal?.aborted;
    if (signal?.aborted) throw new OperatorError('The import was stopped.');
    if (!(error instanceof WorkerStopped)) throw error;
    throw new OperatorError('The import was stopped, perhaps for lack of memory. Try a smaller extract.');
  } finally {
    await endNote(wasCutShort);
  }
}
