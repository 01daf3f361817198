import { SECOND } from '@ambufleet/core/time';
import { QueryClient } from '@tanstack/react-query';
import { isRefusal, isUnreachable } from '../api';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The server may be on the local network, so a failed call says "offline" better than the device can.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: SECOND,
        retry: (failures, error) => failures < 1 && !isRefusal(error) && !isUnreachable(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
}
