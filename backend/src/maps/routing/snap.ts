import type { Carriageway } from '@ambufleet/core/api/routing';
import { type Point, RADIANS_PER_DEGREE } from '@ambufleet/core/geo';
import { boxAround, lineAt, METRES_PER_DEGREE, type Position } from '../lines';
import type { Waypoint } from '../types';
import { SETTINGS } from './roadGraph';
import { MAX_SNAP_METRES, type Sheet, type Sheets } from './roadSheets';

const NEARBY_METRES = 100;
/** A pin this near a road's middle line is on the road, or right under it. */
const CARRIAGEWAY_METRES = 12;
/** The street under a flyover, or along its foot, is drawn no further from it than this. */
const UNDER_FLYOVER_METRES = 30;
/** How much further a street may be than a road that nobody can step onto. */
const WALK_METRES = 150;
/** A stop that names its carriageway may be this far from its line, as a phone's position can be. */
export const NAMED_ROAD_METRES = 40;

/** A raised motorway is a flyover first. */
export const SETTINGS_OF: Record<Carriageway, readonly (number | undefined)[]> = {
  flyover: [SETTINGS.raised, SETTINGS.raisedMotorway],
  motorway: [SETTINGS.motorway, SETTINGS.raisedMotorway],
  tunnel: [SETTINGS.tunnel],
};

interface Projection extends Point {
  /** How far along the line, from 0 to 1. */
  fraction: number;
  gapMetres: number;
}

export interface Snap extends Projection {
  edge: number;
  /** One of SETTINGS, where the import has them. */
  setting: number | undefined;
  /** The gap, plus the road's handicap. */
  remoteness: number;
}

export type Snapper = (point: Waypoint, minKmh?: number) => Snap | null;

export function project({ lat, lon }: Point, line: Position[]): Projection {
  const narrowing = Math.cos(lat * RADIANS_PER_DEGREE);
  const best = { lat, lon, fraction: 0, gapMetres: Infinity };
  let travelled = 0;
  for (let at = 1; at < line.length; at++) {
    const [from, to] = [line[at - 1]!, line[at]!];
    const [x, y] = [(lon - from[0]) * narrowing, lat - from[1]];
    const [dx, dy] = [(to[0] - from[0]) * narrowing, to[1] - from[1]];
    const length = Math.sqrt(dx * dx + dy * dy);
    const along = Math.min(1, Math.max(0, (x * dx + y * dy) / length ** 2 || 0));
    const gapMetres = Math.sqrt((x - along * dx) ** 2 + (y - along * dy) ** 2) * METRES_PER_DEGREE;
    if (gapMetres < best.gapMetres) {
      best.gapMetres = gapMetres;
      best.fraction = travelled + along * length;
      best.lon = from[0] + along * (to[0] - from[0]);
      best.lat = from[1] + along * dy;
    }
    travelled += length;
  }
  best.fraction = best.fraction / travelled || 0;
  return best;
}

/** The metres by which a road that is no place to stop must be nearer than a street, to be chosen. */
function handicap(
  { isMoving, carriageway }: Waypoint,
  setting: number | undefined,
  gapMetres: number,
): number {
  if (isMoving) return 0;
  if (carriageway && SETTINGS_OF[carriageway].includes(setting) && gapMetres < NAMED_ROAD_METRES)
    return -NAMED_ROAD_METRES;
  const isOnIt = gapMetres <= CARRIAGEWAY_METRES;
  if (setting === SETTINGS.motorway) return isOnIt ? 0 : WALK_METRES;
  // A street right under it may be meant, but not the service road alongside.
  if (setting === SETTINGS.raisedMotorway) return isOnIt ? CARRIAGEWAY_METRES : WALK_METRES;
  if (setting === SETTINGS.raised) return isOnIt ? UNDER_FLYOVER_METRES : WALK_METRES;
  return setting === SETTINGS.tunnel ? WALK_METRES : 0;
}

function snapWithin(
  sheet: Sheet,
  point: Waypoint,
  metres: number,
  minNetworkSize: number,
  minKmh: number,
): Snap | null {
  let best: Snap | null = null;
  let bestSize = minNetworkSize;
  for (const line of sheet.index.search(...boxAround(point, metres))) {
    const size = sheet.networkSize[line]!;
    if (size < bestSize || sheet.kmh[line]! < minKmh) continue;
    const { lat, lon, fraction, gapMetres } = project(point, lineAt(sheet.lines, line));
    const setting = sheet.setting?.[line];
    const remoteness = gapMetres + handicap(point, setting, gapMetres);
    if (gapMetres > metres || (best && size === bestSize && remoteness >= best.remoteness)) continue;
    best = { lat, lon, fraction, gapMetres, edge: sheet.edge?.[line] ?? line, setting, remoteness };
    bestSize = size;
  }
  return best;
}

/**
 * Finds the nearest place to stop on the largest road network in reach, which passes over a campus road that joins
 * nothing and a one-way street with no way out.
 */
export function createSnapper(sheetOf: Sheets): Snapper {
  return (point, minKmh = 0) => {
    const sheet = sheetOf(point);
    if (!sheet) return null;
    // Most stops are beside a road, and the small search is much the quicker.
    const nearby = snapWithin(sheet, point, NEARBY_METRES, sheet.largestNetwork, minKmh);
    return nearby && nearby.remoteness <= NEARBY_METRES
      ? nearby
      : snapWithin(sheet, point, MAX_SNAP_METRES, 1, minKmh);
  };
}
