import type { BookedExtra } from './api/extras';
import { routeName, type FixedPrice } from './api/fixedPrices';
import type { NightCharge } from './api/rateCards';
import { toLine, type FareLine, type LineFacts } from './fareLines';
import { PAISE_PER_RUPEE } from './money';
import { formatIst } from './time';

export type { FareLine };

/** Money is in paise. A phone may hold a trip from before there were the optional rates. */
export interface Rates {
  baseFare: number;
  includedKm: number;
  perKm: number;
  waitingPerMin: number;
  returnPercent?: number | null;
  night?: NightCharge | null;
  freeWaitingMinutes?: number | null;
}

/** All that a quote rests on. A booking has each of these frozen onto it. */
export interface FareTerms {
  rateCard: Rates | null;
  routeKm: number | null;
  source: 'road' | 'manual' | 'estimate' | null;
  scheduledAt: string;
  extras?: readonly BookedExtra[];
  fixedPrice?: FixedPrice | null;
  agreedFare?: number | null;
}

/** What is known only once the trip has run, and comes on top of any quote. */
export interface Incurred {
  waitingMinutes?: number;
  costs?: readonly { kind: 'toll' | 'parking'; amount: number }[];
}

export interface Fare {
  fare: number;
  /** They add up to `fare`. */
  lines: FareLine[];
}

/** Thousandths of a km or an hour, under two percentages, are whole in these, so the only rounding is the last. */
const PARTS_PER_PAISA = 10_000_000n;
type Charge = LineFacts & { parts: bigint };

function partsOf(paise: number, quantity = 1): bigint {
  return (BigInt(paise) * BigInt(Math.round(quantity * 1000)) * PARTS_PER_PAISA) / 1000n;
}

function roundParts(parts: bigint, toPaise: number): number {
  const step = partsOf(toPaise);
  return Number((parts + step / 2n) / step) * toPaise;
}

const percentOf = (parts: bigint, percent: number) => (parts * BigInt(percent)) / 100n;
const sumOf = (charges: readonly Charge[]) => charges.reduce((sum, { parts }) => sum + parts, 0n);
const beyond = (quantity: number, allowed: number) =>
  Math.max(0, Math.round((quantity - allowed) * 1000)) / 1000;

/** From the window's first minute, and up to but not at its end. */
export function isNight({ from, to }: NightCharge, at: string): boolean {
  const time = formatIst(at, 'HH:mm');
  return from < to ? time >= from && time < to : time >= from || time < to;
}

function byCard(card: Rates, routeKm: number, scheduledAt: string): Charge[] {
  const further = { quantity: beyond(routeKm, card.includedKm), rate: card.perKm };
  const outward = partsOf(card.perKm, further.quantity);
  const percent = card.returnPercent ?? 0;
  const byDay: Charge[] = [
    { kind: 'base', quantity: card.includedKm, parts: partsOf(card.baseFare) },
    { kind: 'distance', ...further, parts: outward },
    { kind: 'return', ...further, percent, parts: percentOf(outward, percent) },
  ];
  const night = card.night && isNight(card.night, scheduledAt) ? card.night.percent : 0;
  return [...byDay, { kind: 'night', percent: night, parts: percentOf(sumOf(byDay), night) }];
}

function forJourney(terms: FareTerms, routeKm: number | null): Charge[] | null {
  const { agreedFare = null, fixedPrice, rateCard } = terms;
  if (agreedFare !== null) return [{ kind: 'agreed', parts: partsOf(agreedFare) }];
  if (fixedPrice) return [{ kind: 'fixed', name: routeName(fixedPrice), parts: partsOf(fixedPrice.price) }];
  return rateCard && routeKm !== null ? byCard(rateCard, routeKm, terms.scheduledAt) : null;
}

/** An agreed fare covers each extra as it was booked, so only what was used beyond that is charged. */
function forExtra(extra: BookedExtra, routeKm: number | null, isAgreed: boolean): Charge[] | null {
  const { name, unit, price: rate, quantity: booked, used } = extra;
  const charged = (quantity: number): Charge => {
    return { kind: 'extra', name, unit, quantity, rate, parts: partsOf(rate, quantity) };
  };
  if (!isAgreed) {
    const quantity = used ?? booked ?? routeKm;
    return quantity === null ? null : [charged(quantity)];
  }
  const included: Charge = { kind: 'included', name, unit, parts: 0n };
  if (booked === null) return [included];
  const more = charged(beyond(used ?? 0, booked));
  return booked > 0 ? [{ ...included, quantity: booked }, more] : [more];
}

function forWaiting(card: Rates | null, minutes: number): Charge {
  const freeMinutes = card?.freeWaitingMinutes ?? 0;
  const [quantity, rate] = [beyond(minutes, freeMinutes), card?.waitingPerMin ?? 0];
  return { kind: 'waiting', quantity, rate, freeMinutes, parts: partsOf(rate, quantity) };
}

const SHOWN_AT_ZERO: readonly FareLine['kind'][] = ['base', 'agreed', 'included'];

/**
 * The one pricing rule, for a quote, a receipt and a driver with no signal. Null is "fare pending": nobody is billed
 * on an estimated distance, or without a rate.
 */
export function computeFare(
  terms: FareTerms,
  { waitingMinutes = 0, costs = [] }: Incurred = {},
): Fare | null {
  const routeKm = terms.source === 'estimate' ? null : terms.routeKm;
  const isAgreed = typeof terms.agreedFare === 'number';
  const quoted = [
    forJourney(terms, routeKm),
    ...(terms.extras ?? []).map((extra) => forExtra(extra, routeKm, isAgreed)),
  ];
  if (!quoted.every((charges) => charges !== null)) return null;
  const charges = [
    ...quoted.flat(),
    forWaiting(terms.rateCard, waitingMinutes),
    ...costs.map(({ kind, amount }) => ({ kind, parts: partsOf(amount) })),
  ];

  const fare = roundParts(sumOf(charges), PAISE_PER_RUPEE);
  const lines = charges.map(({ parts, ...facts }) => toLine(facts, roundParts(parts, 1)));
  const rounding = toLine({ kind: 'rounding' }, fare - lines.reduce((sum, { amount }) => sum + amount, 0));
  return {
    fare,
    lines: [...lines, rounding].filter(({ kind, amount }) => amount !== 0 || SHOWN_AT_ZERO.includes(kind)),
  };
}
