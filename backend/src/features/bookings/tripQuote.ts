import type { Stop, StopInput } from '@ambufleet/core/api/bookingRecord';
import type { RoadChoice } from '@ambufleet/core/api/routing';
import { computeFare } from '@ambufleet/core/fare';
import type { Point } from '@ambufleet/core/geo';
import { formatRupees } from '@ambufleet/core/money';
import type { PriceTerms } from '@ambufleet/core/priceTerms';
import { fitRoad } from '@ambufleet/core/roadChoice';
import { awaitsDrop } from '@ambufleet/core/stops';
import type { BookingRecord } from '../../http/host';
import { RoutingUnavailable, type Maps } from '../../maps/types';
import { chooseDistance } from '../quotes/pricing';

export type TripRoute = Pick<
  BookingRecord,
  'routeKm' | 'source' | 'routePolyline' | 'onRoads' | 'legs' | 'road'
>;
export type TripQuote = TripRoute & PriceTerms & Pick<BookingRecord, 'scheduledAt' | 'fareQuoted'>;

export function toStops(inputs: readonly StopInput[]): Stop[] {
  const boarding = Math.max(
    0,
    inputs.findIndex(({ boards }) => boards),
  );
  return inputs.map(({ kind, address, lat, lon, directions, approximate, carriageway }, index) => ({
    seq: index + 1,
    kind,
    address,
    lat,
    lon,
    directions: directions ?? null,
    boards: index === boarding,
    approximate: approximate ?? false,
    carriageway,
    arrivedAt: null,
    leftAt: null,
  }));
}

export function samePositions(left: readonly Point[], right: readonly Point[]): boolean {
  return (
    left.length === right.length &&
    left.every(({ lat, lon }, at) => lat === right[at]?.lat && lon === right[at].lon)
  );
}

/** A failed route never stops a booking: the trip then has no distance, unless one was typed. Nor has one without a drop. */
export async function routeTrip(
  maps: Maps,
  stops: readonly (Point & Partial<Pick<Stop, 'kind'>>)[],
  citySpeedKmh: number,
  manualKm: number | null | undefined,
  road: RoadChoice | null | undefined,
): Promise<TripRoute> {
  if (awaitsDrop(stops))
    return { routeKm: null, source: null, routePolyline: null, onRoads: false, legs: [], road: null };
  const route = await maps.route(stops, citySpeedKmh, road).catch((error: unknown) => {
    if (error instanceof RoutingUnavailable) return null;
    throw error;
  });
  return {
    ...chooseDistance(route, manualKm),
    routePolyline: route?.routePolyline ?? null,
    onRoads: route?.source === 'road',
    legs: route?.legs ?? [],
    // The choice outlives a failure, for when the trip is priced.
    road: (route ?? fitRoad(road, stops))?.road ?? null,
  };
}

export function quoteTrip(
  { routeKm, source, routePolyline, onRoads, legs, road }: TripRoute,
  { rateCard, extras, fixedPrice, agreedFare, scheduledAt }: PriceTerms & { scheduledAt: string },
): TripQuote {
  const terms = { routeKm, source, rateCard, extras, fixedPrice, agreedFare, scheduledAt };
  return { ...terms, routePolyline, onRoads, legs, road, fareQuoted: computeFare(terms)?.fare ?? null };
}

/** How the audit trail writes a fare, which may be pending. */
export function fareText(paise: number | null): string | null {
  return paise === null ? null : formatRupees(paise);
}
