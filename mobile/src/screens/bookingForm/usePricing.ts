import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { manualKm as manualKmRule, type Quote } from '@ambufleet/core/api/quotes';
import { computeFare } from '@ambufleet/core/fare';
import { useWatch } from 'react-hook-form';
import { useQuote, useShorterOrder } from '../../data/queries/intake';
import { useProfile } from '../../data/session/useProfile';
import { useDebounced } from '../../ui/useDebounced';
import type { BookingFormState } from './formSchema';
import { isSame, positionsOf, stopsInUse, valuesOf } from './values';

/** An edit that leaves the stops, distance, type and hospital alone keeps a fare that was quoted. */
function asBooked(quote: Quote, { fareQuoted: fare, fareLines, rateCard, vehicleType }: Booking): Quote {
  const faresByType = { ...quote.faresByType, [vehicleType]: fare };
  return { ...quote, fare, lines: fareLines, rateCard, pendingReason: null, faresByType };
}

/** A coordinator may not send a distance, but the one that the desk typed still stands. */
function atDistance(quote: Quote, routeKm: number): Quote {
  const priced = computeFare({ ...quote, routeKm, source: 'manual', scheduledAt: new Date().toISOString() });
  const fares = { ...quote.faresByType };
  for (const type of Object.keys(fares) as (keyof typeof fares)[]) fares[type] = null;
  return {
    ...quote,
    ...priced,
    ...(priced && { pendingReason: null }),
    routeKm,
    source: 'manual',
    faresByType: fares,
  };
}

/** The route and fare of the form as it stands. `booking` is the one being edited. */
export function usePricing({ control }: BookingFormState, booking?: Booking) {
  const maySetKm = useProfile().user.role !== 'hospital';
  const [allStops, vehicleType, hospitalId, typedKm] = useWatch({
    control,
    name: ['stops', 'vehicleType', 'hospitalId', 'manualKm'],
  });
  const inUse = stopsInUse(allStops);
  const stops = positionsOf(inUse);
  const isComplete = stops.length === inUse.length;
  const validKm = manualKmRule.safeParse(typedKm).data ?? null;
  const settledKm = useDebounced(validKm);
  const manualKm = validKm && settledKm;

  const input = { stops, vehicleType, hospitalId, manualKm: maySetKm ? manualKm : null };
  const query = useQuote(input, isComplete);
  const shorterOrder = useShorterOrder(input, isComplete && stops.length > 2);

  const booked = booking && valuesOf(booking);
  const isAsBooked =
    booked &&
    isSame(
      [stops, vehicleType, hospitalId, manualKm],
      [positionsOf(booked.stops), booked.vehicleType, booked.hospitalId, booked.manualKm],
    );
  let quote = isComplete && !query.error ? query.data : undefined;
  if (quote && manualKm && !maySetKm) quote = atDistance(quote, manualKm);
  if (quote && booking && booking.fareQuoted !== null && isAsBooked) quote = asBooked(quote, booking);

  return {
    quote,
    /** The quote, if there is one, is for the form as it stood a moment ago. */
    isUpdating:
      isComplete && !query.error && (query.isPending || query.isPlaceholderData || manualKm !== validKm),
    error: isComplete ? query.error : null,
    retry: query.refetch,
    shorterOrder,
    maySetKm,
  };
}

export type Pricing = ReturnType<typeof usePricing>;
