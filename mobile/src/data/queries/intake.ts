import type { Sent } from '@ambufleet/core/api/endpoint';
import { intakeApi } from '@ambufleet/core/api/intake';
import { pickupOrderApi } from '@ambufleet/core/api/pickupOrder';
import { quotesApi } from '@ambufleet/core/api/quotes';
import { routingApi } from '@ambufleet/core/api/routing';
import type { Point } from '@ambufleet/core/geo';
import { MINUTE } from '@ambufleet/core/time';
import { useMay } from '../session/useProfile';
import { POLL, useRead } from './hooks';

type QuoteInput = Sent<typeof quotesApi.quote>['body'];
type DuplicateInput = Sent<typeof intakeApi.duplicates>['body'];

export function useEarlierPatients(phone: string | null) {
  const { data } = useRead(intakeApi.patients, { body: { phone: phone ?? '' } }, { enabled: !!phone });
  return data?.items ?? [];
}

export function useBoardedSpots(phone: string | null) {
  const { data } = useRead(intakeApi.boardedSpots, { body: { phone: phone ?? '' } }, { enabled: !!phone });
  return data?.items ?? [];
}

/** Polled, since a colleague may be taking the same accident from another caller. */
export function useLikelyDuplicates(body: DuplicateInput) {
  const enabled = !!body.phone || body.pickups.length > 0;
  const { data } = useRead(intakeApi.duplicates, { body }, { enabled, poll: POLL, keepPrevious: enabled });
  return data?.items ?? [];
}

/** Undefined for a coordinator, who sees no vehicles. */
export function useFreeVehicles(pickup: Point | null) {
  const enabled = useMay()(intakeApi.vehicles);
  return useRead(intakeApi.vehicles, { body: { pickup } }, { enabled, poll: POLL, keepPrevious: true }).data
    ?.items;
}

/** Each input has an answer of its own, so a late one can never stand in for a newer. */
export function useQuote(body: QuoteInput, enabled: boolean) {
  return useRead(quotesApi.quote, { body }, { enabled, keepPrevious: enabled });
}

export function useRoadChoices(stops: Point[], enabled: boolean) {
  return useRead(routingApi.choices, { body: { stops } }, { enabled, staleTime: MINUTE }).data?.items ?? [];
}

export function useShorterOrder({ stops, vehicleType, hospitalId }: QuoteInput, enabled: boolean) {
  const { data } = useRead(pickupOrderApi.suggest, { body: { stops, vehicleType, hospitalId } }, { enabled });
  return (enabled && data?.suggestion) || null;
}
