import { demandApi } from '@ambufleet/core/api/demand';
import { DAY, MINUTE, SECOND } from '@ambufleet/core/time';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { api } from '../../../data/api';
import { readKey } from '../../../data/queries/hooks';
import { useProfile } from '../../../data/session/useProfile';
import { drawingFor, firstSettings } from './opening';
import { pastFilter } from './settings';

const AFTER_FIRST_SCREEN = 3 * SECOND;
const NEW_DAY_CHECKED_EVERY = 20 * MINUTE;

/**
 * Reads what Demand opens with, to show while the server takes half a second to load the history. Only once for each
 * day's dates, so that a desk which never opens Demand does not keep the history in the server's memory.
 */
export function useDemandAtHand(): void {
  const client = useQueryClient();
  const { centre } = useProfile().organisation;
  const readAhead = useEffectEvent(() => {
    const filter = pastFilter(firstSettings());
    const reads = [
      [demandApi.heat, { ...filter, ...drawingFor(null, centre) }],
      [demandApi.areas, filter],
    ] as const;
    for (const [endpoint, query] of reads) {
      void client.prefetchQuery({
        queryKey: readKey(endpoint, { query }),
        queryFn: () => api(endpoint, { query }),
        staleTime: 'static',
        gcTime: DAY,
      });
    }
  });
  useEffect(() => {
    const first = setTimeout(readAhead, AFTER_FIRST_SCREEN);
    const again = setInterval(readAhead, NEW_DAY_CHECKED_EVERY);
    return () => {
      clearTimeout(first);
      clearInterval(again);
    };
  }, []);
}
