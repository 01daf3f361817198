import { readFileSync } from 'node:fs';
import { deserialize } from 'node:v8';
import type { Point } from '@ambufleet/core/geo';
import { decodePolyline, encodePolyline } from '@ambufleet/core/polyline';
import { Actor } from '@valhallajs/valhallajs';
import { serve } from '../../workers/serve';
import { filesOf } from '../mapFolder';
import type { RoadGraph } from './roadGraph';
import { createSnapper } from './snap';
import { valhallaConfig } from './valhalla';

export type LegFailure = 'start_off_road' | 'end_off_road' | 'no_road';
export type LegResult = { km: number; polyline: string; hasToll: boolean } | { failure: LegFailure };

interface ValhallaAnswer {
  trip: { legs: [{ shape: string; summary: { length: number; has_toll: boolean } }] };
}

/** Valhalla's codes for too far, not connected, no road near, and no path. */
const NO_ROUTE_CODES = [154, 170, 171, 441, 442, 443];
/** Any road; then public streets; then main roads. A locked gate or a banned turn can cut off the nearest one. */
const SNAP_ATTEMPTS_KMH = [0, 30, 40];

const files = filesOf(process.argv[2]!);
const snap = createSnapper(deserialize(readFileSync(files.roadGraph)) as RoadGraph);
const valhalla = new Actor(valhallaConfig(files.valhalla));

async function drive(ends: Point[]): Promise<LegResult | null> {
  try {
    const locations = ends.map(({ lat, lon }) => ({ lat, lon, search_cutoff: 200 }));
    const { trip } = (await valhalla.route({
      locations,
      costing: 'auto',
      // With its usual ten minutes, Valhalla can settle for a long way round to a private road.
      costing_options: { auto: { destination_only_penalty: 60 } },
      directions_type: 'none',
    })) as ValhallaAnswer;
    const [{ shape, summary }] = trip.legs;
    return {
      km: summary.length,
      polyline: encodePolyline(decodePolyline(shape, 6)),
      hasToll: summary.has_toll,
    };
  } catch (error) {
    if (NO_ROUTE_CODES.includes((error as { code: number }).code)) return null;
    throw error;
  }
}

async function findLeg(from: Point, to: Point): Promise<LegResult> {
  const [start, end] = [snap(from), snap(to)];
  if (!start) return { failure: 'start_off_road' };
  if (!end) return { failure: 'end_off_road' };
  for (const minKmh of SNAP_ATTEMPTS_KMH) {
    const leg = await drive(minKmh ? [snap(from, minKmh) ?? start, snap(to, minKmh) ?? end] : [start, end]);
    if (leg) return leg;
  }
  return { failure: 'no_road' };
}

export type RouterMethods = { findLeg: typeof findLeg };
serve({ findLeg });
