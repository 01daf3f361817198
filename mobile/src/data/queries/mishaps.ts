import { mishapsApi } from '@ambufleet/core/api/mishaps';
import type { DiversionInput } from '@ambufleet/core/api/trips';
import { POLL, useRead } from './hooks';

export function usePatientWhereabouts(id: string, enabled: boolean) {
  return useRead(mishapsApi.whereabouts, { params: { id } }, { enabled, poll: POLL });
}

/** Polled, since the vehicle drives on while the dispatcher talks. */
export function useDropPreview(id: string, body: DiversionInput | null) {
  // Typing the directions asks for no new fare.
  const priced = { ...body, drop: { ...body?.drop, directions: undefined } };
  const input = { params: { id }, body: priced as DiversionInput };
  return useRead(mishapsApi.previewDrop, input, { enabled: body !== null, poll: POLL });
}
