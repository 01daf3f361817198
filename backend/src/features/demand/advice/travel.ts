import { FINEST_RESOLUTION } from '@ambufleet/core/api/demand';
import { getHexagonEdgeLengthAvg } from 'h3-js';
import { DETOUR_FACTOR, drivingKm } from '../../../maps/routing/estimate';
import type { MapInfo } from '../../../maps/types';

/** With more rings of cells than this in reach, coarser cells lose nothing and cost a seventh. */
const MOST_EDGES_IN_REACH = 16;

/** What "in reach" means for one question. */
export interface Travel {
  resolution: number;
  limitKm: number;
  speedKmh: number;
  /** How far from each cell the roads are measured. */
  measuredKm: number;
  /** Kilometres travelled for each one in a straight line, where no road is known. */
  detour: number;
  map: Pick<MapInfo, 'id' | 'bounds'> | null;
}

export function edgeKm(resolution: number): number {
  return getHexagonEdgeLengthAvg(resolution, 'km');
}

function travelWithin(limitKm: number, speedKmh: number, detour: number, map: Travel['map']): Travel {
  let resolution = FINEST_RESOLUTION;
  while (limitKm / detour > MOST_EDGES_IN_REACH * edgeKm(resolution)) resolution -= 1;
  const measuredKm = limitKm + marginKm({ resolution, detour, limitKm });
  return { resolution, limitKm, speedKmh, measuredKm, detour, map };
}

export function straightLine(km: number, speedKmh: number): Travel {
  return travelWithin(km, speedKmh, 1, null);
}

export function driving(minutes: number, citySpeedKmh: number, map: MapInfo | null): Travel {
  const km = drivingKm(minutes, citySpeedKmh);
  return travelWithin(km, (60 * km) / minutes, DETOUR_FACTOR, map && { id: map.id, bounds: map.bounds });
}

/** Up to twice as far, so that late calls are timed by road too, while the distances still fit the cache. */
export function measuredFarther(travel: Travel): Travel {
  const { measuredKm, resolution } = travel;
  const farthest = Math.max(measuredKm, MOST_EDGES_IN_REACH * edgeKm(resolution));
  return { ...travel, measuredKm: Math.min(2 * measuredKm, farthest) };
}

/** A cell whose centre is this far inside the limit is wholly in reach; this far outside, not at all. */
export function marginKm({
  resolution,
  detour,
  limitKm,
}: Pick<Travel, 'resolution' | 'detour' | 'limitKm'>): number {
  return Math.min(limitKm, edgeKm(resolution) * (Math.sqrt(3) / 2) * detour);
}

export function targetMinutesOf({ limitKm, speedKmh }: Travel): number {
  return (60 * limitKm) / speedKmh;
}

/** A trip includes the drive out, taken as two thirds of the target: the mean distance within a disc. */
export function minutesAfterArriving(travel: Travel, tripMinutes: number): number {
  return Math.max(0, tripMinutes - (2 / 3) * targetMinutesOf(travel));
}
