import { emergenciesApi, type NearHospital } from '@ambufleet/core/api/emergencies';
import { formatPosition, placesApi, savedPlacesApi, type FoundPlace } from '@ambufleet/core/api/places';
import { routingApi, type CarriagewaysHere, type StopPoint } from '@ambufleet/core/api/routing';
import type { Point } from '@ambufleet/core/geo';
import { MINUTE, SECOND } from '@ambufleet/core/time';
import { useQueryClient } from '@tanstack/react-query';
import { useDebounced } from '../../ui/useDebounced';
import { api } from '../api';
import { readKey, useAll, useRead } from './hooks';

const RESULTS = 6;
const USUAL_DROPS = 3;
const TYPING_PAUSE = 70;
const FRESH_FOR = 10 * SECOND;

function searchInput(text: string, near: Point | null) {
  return { query: { q: text, limit: RESULTS, near: near ? formatPosition(near) : undefined } };
}

/** Follows the typing. Blank text searches nothing. */
export function usePlaceSearch(typed: string, near: Point | null) {
  const client = useQueryClient();
  const text = typed.trim();
  const asked = useDebounced(text, TYPING_PAUSE);
  const query = useRead(placesApi.search, searchInput(asked, near), {
    enabled: asked !== '',
    keepPrevious: asked !== '',
    staleTime: FRESH_FOR,
  });
  const answer = text === '' || asked === '' ? undefined : query.data;

  /** For someone who presses Enter faster than the list can follow. */
  async function fetchBest(): Promise<FoundPlace | undefined> {
    const input = searchInput(text, near);
    const { items, notice } = await client.fetchQuery({
      queryKey: readKey(placesApi.search, input),
      queryFn: () => api(placesApi.search, input),
      staleTime: FRESH_FOR,
    });
    // A notice has to be read before anything is chosen.
    return notice ? undefined : items[0];
  }

  return {
    items: answer?.items ?? [],
    notice: answer?.notice ?? null,
    /** The items are for the text as it now stands. */
    isCurrent: asked === text && query.isSuccess && !query.isPlaceholderData,
    error: text === '' ? null : query.error,
    retry: query.refetch,
    fetchBest,
  };
}

export function useUsualDrops(enabled: boolean): FoundPlace[] {
  const { data } = useRead(placesApi.search, { query: { limit: USUAL_DROPS } }, { enabled });
  return (enabled && data?.items) || [];
}

export function useNearestHospitals(from: StopPoint | null | undefined): NearHospital[] {
  const query = { near: from ? formatPosition(from) : '', carriageway: from?.carriageway };
  const { data } = useRead(emergenciesApi.nearestHospitals, { query }, { enabled: !!from });
  return (from && data?.items) || [];
}

export function useCarriageways(point: Point): CarriagewaysHere | undefined {
  return useRead(routingApi.carriageways, { query: { at: formatPosition(point) } }, { staleTime: MINUTE })
    .data;
}

export async function nameOfPosition(point: Point): Promise<string> {
  return (await api(placesApi.reverse, { query: { at: formatPosition(point) } })).address;
}

export function useSavedPlaces() {
  return useAll(savedPlacesApi.list, {});
}
