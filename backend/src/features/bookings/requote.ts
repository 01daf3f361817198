import type { FarePreview } from '@ambufleet/core/api/mishaps';
import type { Leg } from '@ambufleet/core/api/routing';
import { roundKm } from '@ambufleet/core/geo';
import type { BookingRecord, Context } from '../../http/host';
import { conflict } from '../../http/refusals';
import { priceDistance, readTariff } from '../quotes/pricing';
import { fareText, quoteTrip, routeTrip, type TripQuote } from './tripQuote';

/** What a trip's road runs through: its pickups, each place where it turned, and its drop. */
export type Course = Pick<BookingRecord, 'stops' | 'diversions'>;

function joinLegs(first: Leg, second: Leg): Leg {
  return { km: roundKm(first.km + second.km), minutes: first.minutes + second.minutes };
}

/**
 * Routes and prices a stored booking on a course. The rate card frozen on it stays; only a booking without one
 * takes today's. `lastLegKm` runs to the drop from the last turn, or else from the last pickup.
 */
export async function requote(
  { db, maps }: Context,
  booking: BookingRecord,
  { stops, diversions }: Course,
  manualKm: number | null | undefined,
): Promise<{ quote: TripQuote; lastLegKm: number }> {
  const tariff = await readTariff(db, booking.orgId, booking.hospitalId);
  const turns = diversions?.flatMap(({ turnedAt }) => turnedAt ?? []) ?? [];
  const points = [...stops.slice(0, -1), ...turns, ...stops.slice(-1)];
  const route = await routeTrip(maps, points, tariff.citySpeedKmh, manualKm);
  // One leg leads to each stop, however often the last one turned.
  const toDrop = route.legs.slice(stops.length - 2);
  const legs = toDrop.length > 0 ? [...route.legs.slice(0, stops.length - 2), toDrop.reduce(joinLegs)] : [];
  return {
    quote: quoteTrip({ ...route, legs }, booking.rateCard ?? tariff.cardFor(booking.vehicleType)),
    lastLegKm: toDrop.at(-1)?.km ?? 0,
  };
}

export function previewFare(booking: BookingRecord, quote: TripQuote): FarePreview {
  return {
    routeKm: quote.routeKm,
    source: quote.source,
    fare: quote.fareQuoted,
    lines: priceDistance(quote.rateCard, quote)?.lines ?? [],
    before: { routeKm: booking.routeKm, fare: booking.fareQuoted },
  };
}

/** Refuses to store any fare but the one that was shown, if one was. */
export function expectFare({ fareQuoted }: TripQuote, expected: number | null | undefined): void {
  if (expected === undefined || expected === fareQuoted) return;
  throw conflict(
    'fare_changed',
    `The fare is now ${fareText(fareQuoted) ?? 'pending'}. Check it and save again.`,
  );
}
