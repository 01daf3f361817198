import { googleTilesApi } from '@ambufleet/core/api/googleTiles';
import { mapsApi } from '@ambufleet/core/api/maps';
import { MINUTE } from '@ambufleet/core/time';
import { useMemo } from 'react';
import { useRead } from '../../data/queries/hooks';
import { serverAddress } from '../../data/session/serverAddress';

export interface BaseMap {
  kind: 'own' | 'google';
  serverUrl: string;
  /** Changes when a map is imported, so that the browser's cached tiles are dropped. */
  version: string;
}

/** Null until it is known which tiles to draw. Our own stand in whenever Google's are not to be had. */
export function useBaseMap(): BaseMap | null {
  const own = useRead(mapsApi.status, {}, { poll: MINUTE });
  const google = useRead(googleTilesApi.status, {}, { poll: 5 * MINUTE, staleTime: 5 * MINUTE });
  const known = own.isFetched && google.isFetched;
  const kind = google.data?.available ? 'google' : 'own';
  const version = own.data?.map?.id ?? 'none';
  return useMemo(
    () => (known ? { kind, version, serverUrl: serverAddress.get() ?? '' } : null),
    [known, kind, version],
  );
}
