import { demandApi } from '@ambufleet/core/api/demand';
import type { Sent } from '@ambufleet/core/api/endpoint';
import { historyImportsApi } from '@ambufleet/core/api/historyImports';
import { MINUTE, SECOND } from '@ambufleet/core/time';
import { useRead } from './hooks';

type Query<Name extends 'heat' | 'areas' | 'forecast'> = Sent<(typeof demandApi)[Name]>['query'];

/** The last answer stays on the map while a changed filter loads. */
const steady = { keepPrevious: true, poll: MINUTE };

export function useHeat(query: Query<'heat'>, enabled: boolean) {
  return useRead(demandApi.heat, { query }, { ...steady, enabled });
}

export function useTopAreas(query: Query<'areas'>) {
  return useRead(demandApi.areas, { query }, steady);
}

export function useArea(cell: string | undefined, query: Sent<typeof demandApi.area>['query']) {
  return useRead(
    demandApi.area,
    { params: { cell: cell ?? '' }, query },
    { ...steady, enabled: cell !== undefined },
  );
}

export function useForecast(query: Query<'forecast'>, enabled: boolean) {
  return useRead(demandApi.forecast, { query }, { ...steady, enabled });
}

export function useImportProgress(enabled: boolean) {
  return useRead(historyImportsApi.progress, {}, { enabled, poll: SECOND / 2 });
}
