import { serverApi } from '@ambufleet/core/api/server';
import { MINUTE, toMillis } from '@ambufleet/core/time';
import { useQuery } from '@tanstack/react-query';
import { correctClock } from '../../platform/clock';
import { api } from '../api';

/** The server's version and whether it is a demo. Each read also corrects the clock. */
export function useServerHealth() {
  return useQuery({
    queryKey: ['health'],
    async queryFn({ signal }) {
      const sentAt = Date.now();
      const health = await api(serverApi.health, { signal });
      correctClock(toMillis(health.now), sentAt, Date.now());
      return health;
    },
    refetchInterval: MINUTE,
  });
}
