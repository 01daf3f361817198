import { alertsApi, type Alert } from '@ambufleet/core/api/alerts';
import type { Sent } from '@ambufleet/core/api/endpoint';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api';
import { POLL, readKey, usePages } from './hooks';

export type AlertFilter = NonNullable<Sent<typeof alertsApi.list>['query']>;

const OPEN = { query: { acknowledged: false } };
const OPEN_SOS = { query: { acknowledged: false, kind: 'sos' as const } };

/** The newest unacknowledged alerts, and how many there are. It polls in a hidden tab too, so that they are heard. */
export function useOpenAlerts() {
  return useQuery({
    queryKey: readKey(alertsApi.list, OPEN),
    queryFn: ({ signal }) => api(alertsApi.list, { ...OPEN, signal }),
    refetchInterval: POLL,
    refetchIntervalInBackground: true,
  });
}

/** Every unacknowledged SOS, even one that a flood of other alerts has pushed off the first page. */
export function useOpenSos(): Alert[] {
  const open = useOpenAlerts().data;
  const isFlooded = Boolean(open?.nextCursor);
  const asked = useQuery({
    queryKey: readKey(alertsApi.list, OPEN_SOS),
    queryFn: ({ signal }) => api(alertsApi.list, { ...OPEN_SOS, signal }),
    enabled: isFlooded,
    refetchInterval: POLL,
    refetchIntervalInBackground: true,
  }).data;
  return ((isFlooded && asked) || open)?.items.filter(({ kind }) => kind === 'sos') ?? [];
}

export function useAlerts(query: AlertFilter) {
  return usePages(alertsApi.list, { query }, { poll: POLL });
}
