import { planApi } from '@ambufleet/core/api/plan';
import { POLL, useRead } from './hooks';

export function usePlanOptions(id: string | undefined) {
  return useRead(planApi.options, { params: { id: id ?? '' } }, { enabled: !!id, poll: POLL, staleTime: 0 });
}

/** Only a warning, so nothing waits for it and a failure shows nothing. */
export function useUpsets(id: string, enabled = true) {
  return useRead(planApi.upsets, { params: { id } }, { enabled, poll: POLL }).data?.items ?? [];
}
