import type { FarePreview } from '@ambufleet/core/api/mishaps';
import type { Leg, RoadChoice } from '@ambufleet/core/api/routing';
import { computeFare } from '@ambufleet/core/fare';
import { roundKm, type Point } from '@ambufleet/core/geo';
import { chooseTerms } from '@ambufleet/core/priceTerms';
import { fitRoad, isPastThrough } from '@ambufleet/core/roadChoice';
import { and, desc, eq } from 'drizzle-orm';
import { auditEntries } from '../../db/schema/audit';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import type { Actor, BookingRecord, Context } from '../../http/host';
import { conflict } from '../../http/refusals';
import { readTariff } from '../quotes/tariff';
import { expectTypedDistance, stretchedFare } from '../quotes/terms';
import { fareText, quoteTrip, routeTrip, type TripQuote } from './tripQuote';

/** What a trip's road runs through: its pickups, each place where it turned, and its drop. */
export type Course = Pick<BookingRecord, 'stops' | 'diversions'>;

function joinLegs(first: Leg, second: Leg): Leg {
  return {
    km: roundKm(first.km + second.km),
    minutes: first.minutes + second.minutes,
    hasToll: first.hasToll ?? second.hasToll,
  };
}

/** A chosen road to the drop now ends where the vehicle first turned, and counts only if it was driven that far. */
function roadDriven(
  { road, routePolyline, stops, diversions }: BookingRecord,
  turn: Point | undefined,
): RoadChoice | null {
  const isCutShort = turn && !diversions && fitRoad(road, stops)?.leg === stops.length - 2;
  if (!road || !routePolyline || !isCutShort) return road;
  return isPastThrough(road, routePolyline, turn) ? { ...road, to: turn } : null;
}

/**
 * Routes and prices a stored booking on a course. The terms frozen on it stay, but for a fixed price whose route it has
 * left; only a booking without a rate card takes today's. `lastLegKm` runs to the drop from the last turn, or else
 * from the last pickup.
 */
export async function requote(
  { db, maps }: Context,
  booking: BookingRecord,
  { stops, diversions }: Course,
  manualKm: number | null | undefined,
): Promise<{ quote: TripQuote; lastLegKm: number }> {
  const tariff = await readTariff(db, booking, booking.hospitalId);
  const turns = diversions?.flatMap(({ turnedAt }) => turnedAt ?? []) ?? [];
  const points = [...stops.slice(0, -1), ...turns, ...stops.slice(-1)];
  const routed = await routeTrip(maps, points, tariff.citySpeedKmh, manualKm, roadDriven(booking, turns[0]));
  // Without every turn, the map's road is not the one that was driven.
  const isUnknown = !manualKm && turns.length < (diversions?.length ?? 0);
  const route = isUnknown ? { ...routed, routeKm: null, source: null } : routed;
  // One leg leads to each stop, however often the last one turned.
  const toDrop = route.legs.slice(stops.length - 2);
  const legs = toDrop.length > 0 ? [...route.legs.slice(0, stops.length - 2), toDrop.reduce(joinLegs)] : [];
  const terms = chooseTerms({ ...tariff, fixedPrices: [] }, { ...booking, stops }, {}, booking, true);
  return {
    quote: quoteTrip({ ...route, legs }, { ...booking, ...terms }),
    lastLegKm: toDrop.at(-1)?.km ?? 0,
  };
}

async function isAgreedByAdmin(db: Db, bookingId: string): Promise<boolean> {
  const [latest] = await db
    .select({ role: users.role })
    .from(auditEntries)
    .innerJoin(users, eq(users.id, auditEntries.actorId))
    .where(and(eq(auditEntries.bookingId, bookingId), eq(auditEntries.action, 'fare_agreed')))
    .orderBy(desc(auditEntries.position))
    .limit(1);
  return latest?.role === 'admin';
}

/** The quote for a change that must not be held up, within a dispatcher's discount limit. */
export async function withinLimit(
  db: Db,
  actor: Actor,
  manualKm: number | null | undefined,
  quote: TripQuote,
  before: BookingRecord,
): Promise<TripQuote> {
  await expectTypedDistance(db, actor, manualKm, quote, before);
  if (actor.role === 'admin' || quote.agreedFare === null) return quote;
  // An admin who named a price with no distance to go by gave no percentage to keep.
  if (before.legs.length === 0 && before.routeKm === null && (await isAgreedByAdmin(db, before.id)))
    return quote;
  const agreedFare = stretchedFare(await readTariff(db, actor, null), quote, before);
  return quoteTrip(quote, { ...quote, agreedFare });
}

export function previewFare(booking: BookingRecord, quote: TripQuote): FarePreview {
  return {
    routeKm: quote.routeKm,
    source: quote.source,
    fare: quote.fareQuoted,
    lines: computeFare(quote)?.lines ?? [],
    computedFare: computeFare({ ...quote, agreedFare: null })?.fare ?? null,
    endsFixedPrice: booking.fixedPrice !== null && quote.fixedPrice === null,
    raisesAgreedFare: quote.agreedFare !== booking.agreedFare,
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

/** Refuses an adjustment of a final fare that has changed since it was read. */
export function expectFinalFare(
  { number, fareFinal }: BookingRecord,
  wanted: { fareFinal: number; expectedFare?: number | null },
): void {
  if ([undefined, fareFinal].includes(wanted.expectedFare) || wanted.fareFinal === fareFinal) return;
  const message = `The fare of ${number} has just changed to ${fareText(fareFinal)}. Look at it again first.`;
  throw conflict('edited_elsewhere', message);
}
