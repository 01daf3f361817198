import type { Booking } from './api/bookingRecord';
import type { BookedExtra, Extra, WantedExtra } from './api/extras';
import type { FixedPrice, RouteEnd } from './api/fixedPrices';
import type { PriceChoices } from './api/quotes';
import type { RateCard } from './api/rateCards';
import type { VehicleType } from './api/vehicles';
import { distanceKm, type Point } from './geo';

/** What one customer can be charged today. Of a type's cards, the one that applies unless another is chosen is first. */
export interface PriceList {
  rateCards: readonly RateCard[];
  fixedPrices: readonly FixedPrice[];
  extras: readonly Extra[];
}

/** What is frozen onto a booking, beside its distance and time. */
export type PriceTerms = Pick<Booking, 'rateCard' | 'extras' | 'fixedPrice' | 'agreedFare'>;

/** The last is the drop, unless it says otherwise. */
type TripPoint = Point & { kind?: 'pickup' | 'drop' };

export interface PricedTrip {
  vehicleType: VehicleType;
  stops: readonly TripPoint[];
}

export const NO_TERMS: PriceTerms = { rateCard: null, extras: [], fixedPrice: null, agreedFare: null };

/** Whether every pickup lies at one end of the route, and the drop at the other. */
export function runsAlong(
  { origin, destination, bothWays }: FixedPrice,
  stops: readonly TripPoint[],
): boolean {
  const runs = (from: RouteEnd, to: RouteEnd) =>
    stops.every((stop, index) => {
      const end = index === stops.length - 1 ? to : from;
      return distanceKm(stop, end) <= end.radiusKm;
    });
  return (
    stops.length > 1 &&
    stops.at(-1)?.kind !== 'pickup' &&
    (runs(origin, destination) || (bothWays && runs(destination, origin)))
  );
}

/** On a booking, `isDefault` says that the card applied without being chosen. */
export function chooseCard(
  cards: readonly RateCard[],
  vehicleType: VehicleType,
  chosenId?: string | null,
): RateCard | null {
  const ofType = cards.filter((card) => card.vehicleType === vehicleType);
  const card = ofType.find(({ id }) => id === chosenId) ?? ofType[0];
  return card ? { ...card, isDefault: card === ofType[0] } : null;
}

export function chosenCardId({ rateCard }: Pick<PriceTerms, 'rateCard'>): string | null {
  return rateCard && !rateCard.isDefault ? rateCard.id : null;
}

/** An extra that is on the booking already keeps its price, and its real quantity while the booked one stands. */
export function chooseExtras(
  offered: readonly Extra[],
  wanted: readonly WantedExtra[],
  booked: readonly BookedExtra[],
): BookedExtra[] {
  return wanted.flatMap(({ extraId, quantity: asked }) => {
    const kept = booked.find((extra) => extra.extraId === extraId);
    const extra = kept ?? offered.find(({ id }) => id === extraId);
    if (!extra) return [];
    const { name, price, unit } = extra;
    const quantity = asked ?? (unit === 'km' ? null : 1);
    return { extraId, name, price, unit, quantity, used: kept?.quantity === quantity ? kept.used : null };
  });
}

/** With real quantities. An extra that was not booked is added, at today's price. */
export function withUsedExtras(
  offered: readonly Extra[],
  used: readonly { extraId: string; quantity: number }[],
  booked: readonly BookedExtra[],
): BookedExtra[] {
  const unbooked = used.filter(({ extraId }) => !booked.some((extra) => extra.extraId === extraId));
  const added = chooseExtras(offered, unbooked, []).map((extra) => ({ ...extra, quantity: 0 }));
  return [...booked, ...added].map((extra) => ({
    ...extra,
    used: used.find(({ extraId }) => extraId === extra.extraId)?.quantity ?? extra.used,
  }));
}

/**
 * The terms of a new trip, or of a booking that had `before`. A choice that is left out stands while it still fits the
 * trip, and one that does not fit is passed over. `keepsCard` is for a change that leaves the frozen rates in force.
 */
export function chooseTerms(
  list: PriceList,
  { vehicleType, stops }: PricedTrip,
  choices: PriceChoices,
  before = NO_TERMS,
  keepsCard = false,
): PriceTerms {
  const {
    rateCardId = chosenCardId(before),
    fixedPriceId = before.fixedPrice?.id,
    agreedFare = before.agreedFare,
    extras,
  } = choices;
  const isSameCard = rateCardId === chosenCardId(before) || rateCardId === before.rateCard?.id;
  const fixedPrice = [before.fixedPrice ?? [], list.fixedPrices]
    .flat()
    .find(
      (fixed) => fixed.id === fixedPriceId && fixed.vehicleType === vehicleType && runsAlong(fixed, stops),
    );
  return {
    rateCard:
      (keepsCard && isSameCard ? before.rateCard : null) ??
      chooseCard(list.rateCards, vehicleType, rateCardId),
    extras: extras === undefined ? before.extras : chooseExtras(list.extras, extras ?? [], before.extras),
    fixedPrice: fixedPrice ?? null,
    agreedFare,
  };
}

/** Its distance stands until its stops change. Any other is measured again by an edit, since a map may have come. */
export function isMeasured({ fareQuoted, source }: Pick<Booking, 'fareQuoted' | 'source'>): boolean {
  return fareQuoted !== null && (source === 'road' || source === 'manual');
}

export interface TripEdit extends PricedTrip {
  hospitalId: string | null;
  /** Whether the stops or a typed distance have changed. */
  rerouted: boolean;
  byCoordinator: boolean;
}

/**
 * The terms of a Pending booking after an edit. Its frozen rates stand until its route, type or hospital changes. A
 * coordinator cannot stretch what the desk settled: another trip ends an agreed fare, and keeps a chosen card.
 */
export function editTerms(
  list: PriceList,
  before: PriceTerms & Pick<Booking, 'vehicleType' | 'hospitalId' | 'fareQuoted'>,
  edit: TripEdit,
  choices: PriceChoices,
): PriceTerms {
  const isSameService = edit.vehicleType === before.vehicleType && edit.hospitalId === before.hospitalId;
  const isSameTrip = isSameService && !edit.rerouted;
  const keepsCard =
    (isSameTrip && before.fareQuoted !== null) ||
    (isSameService && edit.byCoordinator && chosenCardId(before) !== null);
  const terms = chooseTerms(list, edit, choices, before, keepsCard);
  const isCovered = terms.extras.every(({ extraId, quantity }) =>
    before.extras.some((booked) => booked.extraId === extraId && booked.quantity === quantity),
  );
  if (!edit.byCoordinator) return terms;
  return { ...terms, agreedFare: isSameTrip && isCovered ? before.agreedFare : null };
}
