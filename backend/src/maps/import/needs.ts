import { statfsSync, statSync } from 'node:fs';
import { totalmem } from 'node:os';
import type { ImportPlan } from '@ambufleet/core/api/maps';
import { formatMegabytes } from '@ambufleet/core/importPlan';
import { OperatorError } from '../../operatorError';
import { filesOf, readCurrentMap } from '../mapFolder';

const MB = 1024 ** 2;
/** Several times a large city. */
export const MAX_WHOLE_BYTES = 32 * MB;

// Costs are measured by the `mapImport` and `stateMap` benchmarks, and rounded up.
/** For each MB of a file that is trimmed. */
const TRIMMING = { seconds: 1.3, memoryMb: 6.5 };
/** For each MB that is kept. */
const BUILDING = { seconds: 3, memoryMb: 20, diskMb: 40 };
const SERVING = { memoryMb: 6, cachedMb: 40 };
/** The router's and the base map's caches, when full. */
const MOST_CACHED_MB = 300;
/** With the smallest of maps. */
const BASE_MEMORY_MB = { importing: 300, serving: 700 };
/** Trimming leaves about this share of a file, besides the cities. */
const KEPT_SHARE = 0.25;
const CITY_MB = 8;
/** A base map's size over that of what was kept. */
const BASE_MAP_PER_KEPT = 1.4;

export interface ImportSize {
  fileBytes: number;
  cityCount: number;
  /** Known once the file is trimmed. */
  keptBytes?: number;
  /** Whether a server needs its own memory meanwhile. */
  besideServer: boolean;
}

function serverMemoryMb(): number {
  const setting = process.env.AMBUFLEET_MEMORY_MB;
  if (!setting) return Math.min(totalmem(), process.constrainedMemory() || Infinity) / MB;
  if (Number(setting) > 0) return Number(setting);
  throw new OperatorError('AMBUFLEET_MEMORY_MB must be a number of megabytes, such as 4096.');
}

function servingMb(keptMb: number): number {
  return (
    BASE_MEMORY_MB.serving + SERVING.memoryMb * keptMb + Math.min(MOST_CACHED_MB, SERVING.cachedMb * keptMb)
  );
}

/** With the map that is in use, whose base map tells how much of its file was kept. */
function runningServerMb(dataDir: string): number {
  const current = readCurrentMap(dataDir);
  const baseMap = current && statSync(filesOf(current.folder).baseMap, { throwIfNoEntry: false });
  return servingMb((baseMap?.size ?? 0) / BASE_MAP_PER_KEPT / MB);
}

/** What an import is expected to take, and whether this server has it. `dataDir` must exist. */
export function needsOf(
  { fileBytes, cityCount, keptBytes, besideServer }: ImportSize,
  dataDir: string,
): Omit<ImportPlan, 'cities'> {
  const isWhole = fileBytes <= MAX_WHOLE_BYTES;
  const fileMb = fileBytes / MB;
  const trimmedMb = isWhole ? 0 : fileMb;
  const expectedMb = isWhole
    ? fileMb
    : Math.min(fileMb, KEPT_SHARE * fileMb + CITY_MB * Math.max(1, cityCount));
  const keptMb = keptBytes === undefined ? expectedMb : keptBytes / MB;
  const importMb =
    BASE_MEMORY_MB.importing + Math.max(TRIMMING.memoryMb * trimmedMb, BUILDING.memoryMb * keptMb);
  const serveMb = servingMb(keptMb);

  const serverMb = serverMemoryMb();
  const peakMb = Math.max(serveMb, importMb);
  const runningMb = besideServer ? runningServerMb(dataDir) : 0;
  const { bavail, bsize } = statfsSync(dataDir);
  const [diskMb, freeDiskMb] = [BUILDING.diskMb * keptMb, (bavail * bsize) / MB];
  let refusal: string | null = null;
  if (diskMb > freeDiskMb)
    refusal = `This map needs about ${formatMegabytes(diskMb)} of disk while it is built, and only ${formatMegabytes(freeDiskMb)} is free. Free some space, or use a smaller extract.`;
  if (importMb + runningMb > serverMb)
    refusal = `Importing needs about ${formatMegabytes(importMb)} of memory, dispatch needs ${formatMegabytes(runningMb)} meanwhile, and the server has ${formatMegabytes(serverMb)}. Use a smaller extract, or stop the server and run “ambufleet map import” on it.`;
  if (peakMb > serverMb)
    refusal = `This map needs about ${formatMegabytes(peakMb)} of memory in all, and the server has ${formatMegabytes(serverMb)}. Use a smaller extract, or a larger server.`;
  return {
    isWhole,
    minutes: Math.max(1, Math.ceil((TRIMMING.seconds * trimmedMb + BUILDING.seconds * keptMb) / 60)),
    importMb: Math.round(importMb),
    serveMb: Math.round(serveMb),
    serverMb: Math.round(serverMb),
    refusal,
  };
}
