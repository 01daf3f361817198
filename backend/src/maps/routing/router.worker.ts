import { distanceKm, type Point } from '@ambufleet/core/geo';
import { decodePolyline, encodePolyline } from '@ambufleet/core/polyline';
import { Actor } from '@valhallajs/valhallajs';
import { Semaphore } from 'async-mutex';
import { serve } from '../../workers/serve';
import { filesOf } from '../mapFolder';
import type { Waypoint } from '../types';
import { carriagewaysAt, clearOfCrossings, isAtMouth, isGround } from './levels';
import { openSheets } from './roadSheets';
import { isDetour, partingOf, type Through } from './secondRoad';
import { createSnapper, type Snap } from './snap';
import { COSTING, MAX_ALTERNATES, valhallaConfig } from './valhalla';

export type LegFailure = 'start_off_road' | 'end_off_road' | 'no_road';
export interface DrivenLeg {
  km: number;
  polyline: string;
  hasToll: boolean;
  /** As Valhalla was given them, so that another road starts and ends on the same level. */
  ends: [Point, Point];
}
export type LegResult = DrivenLeg | { failure: LegFailure };

interface ValhallaAnswer {
  trip: { legs: [{ shape: string; summary: { length: number; has_toll: boolean } }] };
  alternates?: ValhallaAnswer[];
}

/** Valhalla's codes for too far, not connected, no road near, and no path. */
const NO_ROUTE_CODES = [154, 170, 171, 441, 442, 443];
/** Any road; then public streets; then main roads. A locked gate or a banned turn can cut off the nearest one. */
const SNAP_ATTEMPTS_KMH = [0, 30, 40];
/** Searching across a state takes much memory, and must leave threads free for the city's quotes. */
const LONG_LEGS = { fromKm: 100, atOnce: Math.ceil(Number(process.env.UV_THREADPOOL_SIZE) / 2) };

const longLegs = new Semaphore(LONG_LEGS.atOnce);
const folder = process.argv[2]!;
const sheetOf = openSheets(folder);
const snap = createSnapper(sheetOf);
const valhalla = new Actor(valhallaConfig(filesOf(folder).valhalla));

/** The best road first, then any alternates; none where there is no way. */
async function drive(places: Point[], alternates = 0): Promise<DrivenLeg[]> {
  const ends: DrivenLeg['ends'] = [places[0]!, places.at(-1)!];
  const isLong = distanceKm(...ends) > LONG_LEGS.fromKm;
  if (isLong) await longLegs.acquire();
  try {
    const answer = (await valhalla.route({
      locations: places,
      ...COSTING,
      alternates,
      directions_type: 'none',
    })) as ValhallaAnswer;
    return [answer, ...(answer.alternates ?? [])].map(({ trip }) => {
      const [{ shape, summary }] = trip.legs;
      return {
        km: summary.length,
        polyline: encodePolyline(decodePolyline(shape, 6)),
        hasToll: summary.has_toll,
        ends,
      };
    });
  } catch (error) {
    if (NO_ROUTE_CODES.includes((error as { code: number }).code)) return [];
    throw error;
  } finally {
    if (isLong) longLegs.release();
  }
}

function stopAt({ lat, lon }: Point) {
  return { lat, lon, search_cutoff: 200 };
}

/** A leg's end, given on its road. Where a flyover crosses a street, the position alone would be on both. */
function endAt(spot: Snap) {
  const sheet = sheetOf(spot)!;
  const isOnGround = isGround(spot.setting) && !isAtMouth(sheet, spot);
  return {
    ...stopAt(clearOfCrossings(sheet, snap, spot)),
    search_filter: { exclude_bridge: isOnGround, exclude_tunnel: isOnGround },
  };
}

/** The radius takes in both sides of a divided road, and the heading chooses between them. */
function passing(through: Through) {
  return { ...stopAt(through), type: 'through', heading: through.heading, radius: 50 };
}

async function findLeg(from: Waypoint, to: Waypoint): Promise<LegResult> {
  const [start, end] = [snap(from), snap(to)];
  if (!start) return { failure: 'start_off_road' };
  if (!end) return { failure: 'end_off_road' };
  for (const minKmh of SNAP_ATTEMPTS_KMH) {
    const ends = minKmh ? [snap(from, minKmh) ?? start, snap(to, minKmh) ?? end] : [start, end];
    const [leg] = await drive(ends.map(endAt));
    if (leg) return leg;
  }
  return { failure: 'no_road' };
}

/** The same leg by way of `through`, unless that is a detour. */
async function findLegThrough(usual: DrivenLeg, through: Through): Promise<DrivenLeg | null> {
  const [start, end] = usual.ends;
  // Spares a search across the whole map.
  if (isDetour({ km: distanceKm(start, through) + distanceKm(through, end) }, usual)) return null;
  const [leg] = await drive([start, passing(through), end]);
  return leg && !isDetour(leg, usual) ? leg : null;
}

/** A point that takes the leg along a clearly different road. */
async function findSecondRoad(usual: DrivenLeg): Promise<Through | null> {
  for (const other of await drive(usual.ends, MAX_ALTERNATES)) {
    const through = partingOf(other, usual);
    if (through && (await findLegThrough(usual, through))) return through;
  }
  return null;
}

const methods = {
  findLeg,
  findLegThrough,
  findSecondRoad,
  carriagewaysAt: (point: Point) => carriagewaysAt(snap, point),
};
export type RouterMethods = typeof methods;
serve(methods);
