import { IMPORT_STEP_LABELS, type ImportProgress } from '@ambufleet/core/api/maps';
import type { Command } from 'commander';
import { dataOption } from './options';

/** One line that counts up at a terminal; a line a step in a log. */
export function printImportProgress(): (progress: ImportProgress) => void {
  let shownStep = '';
  return ({ step, percent }) => {
    const isNewStep = step !== shownStep;
    if (process.stdout.isTTY && !isNewStep) process.stdout.moveCursor(0, -1);
    if (process.stdout.isTTY || isNewStep)
      console.log(`${String(percent).padStart(3)}%  ${IMPORT_STEP_LABELS[step]}`);
    shownStep = step;
  };
}

async function importCommand(file: string, { data }: { data: string }): Promise<void> {
  const { importMap } = await import('../maps/import/importMap');
  const { routingProblem } = await import('../maps/routing/valhalla');
  const stop = new AbortController();
  // Ending in order removes the half-built map.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop.abort());
  const map = await importMap({
    file,
    dataDir: data,
    signal: stop.signal,
    onProgress: printImportProgress(),
  });
  const count = (value: number) => value.toLocaleString('en-IN');
  console.log(
    `Imported ${map.towns[0] ?? map.fileName}: ${count(map.roadKm)} km of roads, ${count(map.localities)} localities, ` +
      `${count(map.hospitals)} hospitals. A running server starts using it by itself.`,
  );
  if (routingProblem) console.warn(routingProblem);
}

export function addMapCommand(program: Command): void {
  program
    .command('map')
    .description('manage the road map')
    .command('import')
    .description('import roads and places from an OpenStreetMap extract')
    .argument('<file>', 'an .osm.pbf file')
    .addOption(dataOption())
    .action(importCommand);
}
