import {
  IMPORT_STEP_LABELS,
  type ImportPlan,
  type ImportProgress,
  type MapCity,
} from '@ambufleet/core/api/maps';
import { describeDetail, describePlan } from '@ambufleet/core/importPlan';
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

function printPlan(plan: ImportPlan): void {
  const { kept, needs } = describePlan(plan);
  console.log(`To keep: ${kept}`);
  if (!plan.isWhole && plan.cities.length === 0)
    console.log('No organisation has named its city yet. To choose one, stop now and add --city NAME.');
  for (const [label, amount] of needs) console.log(`${label}: ${amount}`);
}

async function citiesToDetail(dataDir: string, names: string[]): Promise<MapCity[]> {
  const { readServedCities, withOtherCities } = await import('../maps/servedCities');
  const { openPlaces } = await import('../maps/places/places');
  let places: ReturnType<typeof openPlaces> | undefined;
  return withOtherCities(readServedCities(dataDir), names, async (name) => {
    places ??= openPlaces({ current: () => null, onChange() {} });
    return (await places).findCity(name);
  });
}

async function importCommand(
  file: string,
  { data, city = [] }: { data: string; city?: string[] },
): Promise<void> {
  const { importMap } = await import('../maps/import/importMap');
  const { routingProblem } = await import('../maps/routing/valhalla');
  const stop = new AbortController();
  // Ending in order removes the half-built map.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop.abort());
  const map = await importMap({
    file,
    dataDir: data,
    cities: await citiesToDetail(data, city),
    signal: stop.signal,
    onPlan: printPlan,
    onProgress: printImportProgress(),
  });
  const count = (value: number) => value.toLocaleString('en-IN');
  console.log(
    `Imported ${map.towns[0] ?? map.fileName}: ${count(map.roadKm)} km of roads, ${count(map.localities)} localities, ` +
      `${count(map.hospitals)} hospitals. A running server starts using it by itself.`,
  );
  if (map.detailedCities) console.log(`Kept: ${describeDetail(map.detailedCities)}`);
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
    .option(
      '--city <name>',
      'also keep every street of a large map around this town, or around LAT,LON (repeatable)',
      (name, earlier: string[] = []) => [...earlier, name],
    )
    .action(importCommand);
}
