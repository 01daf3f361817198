import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { extraQuantity } from '@ambufleet/core/api/extras';
import { manualKm as manualKmRule, wholeRupees, type Quote } from '@ambufleet/core/api/quotes';
import type { VehicleType } from '@ambufleet/core/api/vehicles';
import type { FareTerms } from '@ambufleet/core/fare';
import { roundKm } from '@ambufleet/core/geo';
import {
  chooseTerms,
  editTerms,
  isMeasured,
  type PriceList,
  type PriceTerms,
} from '@ambufleet/core/priceTerms';
import { changesRoad } from '@ambufleet/core/roadChoice';
import { toIso } from '@ambufleet/core/time';
import { scheduledTime } from '../formSchema';
import { isSame, stopPointsOf, stopsInUse, valuesOf, type FormValues } from '../values';

export const PRICED_FIELDS = [
  'stops',
  'vehicleType',
  'hospitalId',
  'manualKm',
  'road',
  'when',
  'scheduledAt',
  'rateCardId',
  'fixedPriceId',
  'extras',
  'agreedFare',
] as const;
export type PricedValues = Pick<FormValues, (typeof PRICED_FIELDS)[number]>;

interface Situation {
  list: PriceList;
  route: Quote | undefined;
  /** The one being edited. */
  booking: Booking | undefined;
  byCoordinator: boolean;
  now: number;
}

/** The terms that saving would store, by the server's own rules. A half-typed number counts as blank. */
export function termsOfForm(values: PricedValues, { list, route, booking, byCoordinator, now }: Situation) {
  const stops = stopPointsOf(stopsInUse(values.stops));
  const typedKm = manualKmRule.transform(roundKm).safeParse(values.manualKm).data ?? null;
  const choices = {
    ...values,
    agreedFare: wholeRupees.safeParse(values.agreedFare).data ?? null,
    extras: values.extras.map(({ extraId, quantity }) => ({
      extraId,
      quantity: extraQuantity.safeParse(quantity).data,
    })),
  };
  const booked = booking && valuesOf(booking);
  const rerouted =
    !booked ||
    !isSame([stops, typedKm], [stopPointsOf(booked.stops), booked.manualKm]) ||
    changesRoad(booked.road, values.road, stops);

  let distance: Pick<FareTerms, 'routeKm' | 'source'> = route ?? { routeKm: null, source: null };
  if (typedKm) distance = { routeKm: typedKm, source: 'manual' };
  else if (booking && !rerouted && isMeasured(booking)) distance = booking;
  // "Now" for a booking that was always for now is the time that it was made.
  const scheduledAt =
    scheduledTime(values) ?? (booked?.when === 'now' ? booking?.scheduledAt : null) ?? toIso(now);

  return (vehicleType: VehicleType): FareTerms & PriceTerms => {
    const trip = { stops, vehicleType, hospitalId: values.hospitalId, rerouted, byCoordinator };
    const terms = booking ? editTerms(list, booking, trip, choices) : chooseTerms(list, trip, choices);
    return { ...terms, routeKm: distance.routeKm, source: distance.source, scheduledAt };
  };
}
