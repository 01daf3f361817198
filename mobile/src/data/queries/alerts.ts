import { alertsApi } from '@ambufleet/core/api/alerts';
import type { Sent } from '@ambufleet/core/api/endpoint';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api';
import { POLL, readKey, usePages } from './hooks';

export type AlertFilter = NonNullable<Sent<typeof alertsApi.list>['query']>;

const OPEN = { query: { acknowledged: false, order: 'harm' as const } };

/** The worst unacknowledged alerts, and how many there are. It polls in a hidden tab too, so that they are heard. */
export function useOpenAlerts() {
  return useQuery({
    queryKey: readKey(alertsApi.list, OPEN),
    queryFn: ({ signal }) => api(alertsApi.list, { ...OPEN, signal }),
    refetchInterval: POLL,
    refetchIntervalInBackground: true,
  });
}

export function useAlerts(query: AlertFilter) {
  return usePages(alertsApi.list, { query }, { poll: POLL });
}
