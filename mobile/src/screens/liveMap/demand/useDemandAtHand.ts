import { demandApi } from '@ambufleet/core/api/demand';
import { MINUTE, SECOND } from '@ambufleet/core/time';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { api } from '../../../data/api';
import { readKey } from '../../../data/queries/hooks';
import { useProfile } from '../../../data/session/useProfile';
import { drawingFor, firstSettings } from './opening';
import { pastFilter } from './settings';

const AFTER_FIRST_SCREEN = 3 * SECOND;
/** Within the half hour after which the server lets go of the history. */
const AGAIN_EVERY = 20 * MINUTE;

/** Reads ahead what Demand opens with, since the server takes most of a second to load a history. */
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
      const queryKey = readKey(endpoint, { query });
      void client.prefetchQuery({
        queryKey,
        queryFn: () => api(endpoint, { query }),
        gcTime: 2 * AGAIN_EVERY,
      });
    }
  });
  useEffect(() => {
    const [first, again] = [setTimeout(readAhead, AFTER_FIRST_SCREEN), setInterval(readAhead, AGAIN_EVERY)];
    return () => {
      clearTimeout(first);
      clearInterval(again);
    };
  }, []);
}
