import type { Quote } from '@ambufleet/core/api/quotes';
import type { RateCard } from '@ambufleet/core/api/rateCards';
import type { Route } from '@ambufleet/core/api/routing';
import type { VehicleType } from '@ambufleet/core/api/vehicles';
import { computeFare } from '@ambufleet/core/fare';
import { roundKm } from '@ambufleet/core/geo';
import { and, eq, isNull, or } from 'drizzle-orm';
import { rateCards } from '../../db/schema/hospitals';
import { organisations } from '../../db/schema/organisations';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { forbidden, found } from '../../http/refusals';
import { when } from '../../http/scope';
import { readHospital } from '../hospitals/hospitals';

/** What an organisation charges one customer, and how fast its city moves. */
export interface Tariff {
  citySpeedKmh: number;
  cardFor(type: VehicleType): RateCard | null;
}

export interface Distance {
  routeKm: number | null;
  source: Quote['source'] | null;
}

export async function readTariff(db: Db, orgId: string, hospitalId: string | null): Promise<Tariff> {
  const applies = or(
    isNull(rateCards.hospitalId),
    when(hospitalId, (id) => eq(rateCards.hospitalId, id)),
  );
  const rows = await db
    .select({ citySpeedKmh: organisations.citySpeedKmh, card: rateCards })
    .from(organisations)
    .leftJoin(rateCards, and(eq(rateCards.orgId, organisations.id), applies))
    .where(eq(organisations.id, orgId))
    // Nulls sort last, so a hospital's own card is met first.
    .orderBy(rateCards.hospitalId);
  return {
    citySpeedKmh: found(rows, 'organisation').citySpeedKmh,
    cardFor: (type) => rows.find(({ card }) => card?.vehicleType === type)?.card ?? null,
  };
}

/** The hospital that a trip is for. A coordinator books only for their own, and never types a distance. */
export async function customerOf(
  db: Db,
  actor: Actor,
  { hospitalId, manualKm }: { hospitalId?: string | null; manualKm?: number | null },
): Promise<string | null> {
  if (actor.role === 'hospital') {
    if (manualKm) throw forbidden('Only a dispatcher may set manualKm.');
    if (hospitalId && hospitalId !== actor.hospitalId)
      throw forbidden('hospitalId must be your own hospital.');
    return actor.hospitalId;
  }
  return hospitalId ? (await readHospital(db, actor, hospitalId, 'hospitalId')).id : null;
}

export function chooseDistance<R extends Pick<Route, 'routeKm' | 'source'> | null>(
  route: R,
  manualKm: number | null | undefined,
): R extends null ? Distance : Pick<Quote, 'routeKm' | 'source'>;
export function chooseDistance(route: Distance | null, manualKm: number | null | undefined): Distance {
  if (manualKm) return { routeKm: roundKm(manualKm), source: 'manual' };
  return { routeKm: route?.routeKm ?? null, source: route?.source ?? null };
}

/** Null is "fare pending": nobody is billed on an estimate, or without a rate card. */
export function priceDistance(
  card: RateCard | null,
  { routeKm, source }: Distance,
  waitingMinutes = 0,
): ReturnType<typeof computeFare> | null {
  return card && routeKm !== null && source !== 'estimate'
    ? computeFare(card, routeKm, waitingMinutes)
    : null;
}
