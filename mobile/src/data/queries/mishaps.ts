import { mishapsApi } from '@ambufleet/core/api/mishaps';
import type { DiversionInput } from '@ambufleet/core/api/trips';
import { POLL, useRead } from './hooks';

export function usePatientWhereabouts(id: string, enabled: boolean) {
  return useRead(mishapsApi.whereabouts, { params: { id } }, { enabled, poll: POLL });
}

/** Polled, since the vehicle drives on while the dispatcher talks. */
export function useDropPreview(id: string, body: DiversionInput | null) {
  const input = { params: { id }, body: body as DiversionInput };
  return useRead(mishapsApi.previewDrop, input, { enabled: body !== null, poll: POLL });
}
