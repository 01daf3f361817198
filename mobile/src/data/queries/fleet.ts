import { candidatesApi } from '@ambufleet/core/api/candidates';
import { fleetApi } from '@ambufleet/core/api/fleet';
import { formatPosition } from '@ambufleet/core/api/places';
import type { StopPoint } from '@ambufleet/core/api/routing';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useContext } from 'react';
import { PageContext } from '../../navigation/pageContext';
import { api } from '../api';
import { applyChanges, type Fleet } from './fleetSnapshot';
import { FAST_POLL, readKey, useRead } from './hooks';

const FLEET_KEY = readKey(vehiclesApi.list, {});

/** The whole fleet. After the first read, each poll fetches only what changed. */
export function useFleet(): UseQueryResult<Fleet> {
  return useQuery({
    queryKey: FLEET_KEY,
    async queryFn({ client, signal }) {
      const held = client.getQueryData<Fleet>(FLEET_KEY);
      const query = { since: held?.cursor, brief: true };
      const changes = await api(vehiclesApi.list, { query, signal });
      // Reading thousands of changes is a long enough task without applying them too.
      if (!changes.full) await new Promise((resolve) => setTimeout(resolve));
      return applyChanges(held, changes);
    },
    refetchInterval: FAST_POLL,
    subscribed: useContext(PageContext).focused,
    // applyChanges already keeps what is unchanged, without comparing thousands of records field by field.
    structuralSharing: false,
  });
}

export function useVehicleCard(id: string | undefined) {
  return useRead(fleetApi.card, { params: { id: id ?? '' } }, { enabled: id !== undefined, poll: FAST_POLL });
}

export function useWaitingBookings() {
  return useRead(fleetApi.waiting, {}, { poll: FAST_POLL });
}

export function useTripTrack(bookingId: string) {
  return useRead(fleetApi.track, { params: { id: bookingId } });
}

/** The list comes at once; the one with road times takes its place when it is ready. In full it can be megabytes. */
export function useCandidates(bookingId: string | undefined, near?: StopPoint | null, brief = true) {
  const query = { near: near ? formatPosition(near) : undefined, carriageway: near?.carriageway, brief };
  const params = { id: bookingId ?? '' };
  const enabled = bookingId !== undefined;
  const timed = useRead(candidatesApi.list, { params, query }, { enabled, poll: FAST_POLL });
  const fresh = timed.isFetchedAfterMount && timed.data !== undefined;
  const quick = useRead(
    candidatesApi.list,
    { params, query: { ...query, eta: false } },
    { enabled: enabled && !fresh, keepPrevious: !brief },
  );
  return fresh ? timed : quick;
}
