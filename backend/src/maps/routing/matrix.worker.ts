import { setImmediate } from 'node:timers/promises';
import type { Point } from '@ambufleet/core/geo';
import { serve } from '../../workers/serve';
import { filesOf } from '../mapFolder';
import { readStored } from '../storedArrays';
import type { Waypoint } from '../types';
import type { RoadGraph } from './roadGraph';
import { openSheets } from './roadSheets';
import type { WeighedExits } from './shortcuts';
import { createOneToMany } from './shortestPaths';
import { createSnapper } from './snap';

const SEARCHES_WORTH_SHORTCUTS = 40;

const folder = process.argv[2]!;
const graph = await readStored<RoadGraph>(filesOf(folder).roadGraph);
const snap = createSnapper(openSheets(folder));
// Dispatch asks for the way in to a pickup, so that search is ready first.
const inward = createOneToMany(graph, true);
let outward: typeof inward | undefined;

/** Answers with metres, a row a source, NaN where there is no way. */
async function distances(sources: Waypoint[], targets: Point[], maxMetres: number): Promise<Float32Array> {
  const metres = new Float32Array(sources.length * targets.length).fill(NaN);
  const backward = targets.length <= sources.length;
  const others = (backward ? sources : targets).map((point) => snap(point));
  const origins = (backward ? targets : sources).map((point) => snap(point));
  const search = backward ? inward : (outward ??= createOneToMany(graph, false));
  const isLarge = maxMetres === Infinity && origins.length >= SEARCHES_WORTH_SHORTCUTS;
  let exits: WeighedExits | undefined;
  for (const [index, origin] of origins.entries()) {
    if (!origin) continue;
    const found = search(origin, others, maxMetres, exits);
    if (backward) found.forEach((value, source) => (metres[source * targets.length + index] = value));
    else metres.set(found, index * targets.length);
    if (isLarge) exits ??= await search.shortcutsFor([...origins, ...others]);
    // Calls take turns, so that an ETA does not wait behind a city's coverage.
    await setImmediate();
  }
  return metres;
}

export type MatrixMethods = { distances: typeof distances };
serve({ distances });
