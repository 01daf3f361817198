import type { Quote } from '@ambufleet/core/api/quotes';
import type { Route } from '@ambufleet/core/api/routing';
import { roundKm } from '@ambufleet/core/geo';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { forbidden } from '../../http/refusals';
import { readHospital } from '../hospitals/hospitals';

export interface Distance {
  routeKm: number | null;
  source: Quote['source'] | null;
}

/** The hospital that a trip is for. A coordinator books only for their own, and never sets a distance or a fare. */
export async function customerOf(
  db: Db,
  actor: Actor,
  {
    hospitalId,
    manualKm,
    agreedFare,
  }: { hospitalId?: string | null; manualKm?: number | null; agreedFare?: number | null },
): Promise<string | null> {
  if (actor.role === 'hospital') {
    if (manualKm) throw forbidden('Only a dispatcher may type the distance.');
    if (typeof agreedFare === 'number') throw forbidden('Only a dispatcher may agree a fare.');
    if (hospitalId && hospitalId !== actor.hospitalId)
      throw forbidden('You can book only for your own hospital.');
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
