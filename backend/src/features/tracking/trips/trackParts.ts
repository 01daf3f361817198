import type { TrackPart, TrackPoint, TripTrack } from '@ambufleet/core/api/fleet';
import { distanceKm, roundKm } from '@ambufleet/core/geo';
import { MINUTE, toIso, toMillis } from '@ambufleet/core/time';
import type { Db } from '../../../db/types';
import type { BookingRecord } from '../../../http/host';
import type { Fix } from '../fix';
import { Corridor } from '../rules/corridor';
import { drivenKm } from './driven';
import { readSpells, type Spell } from './spells';
import { readTripFixes, readTripLines } from './track';

/** On a trip even a slow tracker reports every minute. */
const GAP_AFTER = 2 * MINUTE;

/** Silences between fixes, before the first and after the last. */
function gapsIn(spell: Spell, fixes: Fix[]): TrackPart['gaps'] {
  return [...fixes, undefined].flatMap((after, index) => {
    const before = fixes[index - 1];
    const [from, to] = [before?.at ?? toMillis(spell.from), after?.at ?? toMillis(spell.to)];
    if (to - from <= GAP_AFTER) return [];
    return {
      from: toIso(from),
      to: toIso(to),
      km: before && after ? roundKm(distanceKm(before, after)) : null,
    };
  });
}

/** A vehicle can be off route only once a road has been drawn for it, or it has reached the route. */
function judge(fixes: Fix[], part: number, corridor: Corridor | null, guidedFrom: number): TrackPoint[] {
  let hasReachedRoute = false;
  return fixes.map((fix) => {
    const isOnRoute = corridor?.contains(fix) ?? true;
    hasReachedRoute ||= isOnRoute;
    return {
      ...fix,
      part,
      at: toIso(fix.at),
      offRoute: !isOnRoute && (hasReachedRoute || fix.at >= guidedFrom),
    };
  });
}

/** A tracker's clock may put a fix just before its vehicle's first spell. */
function spellOf(spells: Spell[], vehicleId: string, at: string): number {
  const begun = spells.findLastIndex((spell) => spell.vehicleId === vehicleId && spell.from <= at);
  return begun >= 0 ? begun : spells.findIndex((spell) => spell.vehicleId === vehicleId);
}

export async function readTrack(db: Db, booking: BookingRecord, now: string): Promise<TripTrack> {
  const { id, routePolyline, onRoads, anonymisedAt } = booking;
  // An erased track is not a silence of the tracker's.
  const spells = anonymisedAt ? [] : await readSpells(db, booking, now);
  const fixesOf = spells.map((): Fix[] => []);
  for (const { vehicleId, ...fix } of await readTripFixes(db, id))
    fixesOf[spellOf(spells, vehicleId, toIso(fix.at))]?.push(fix);
  const lines = await readTripLines(db, id);
  const otherPolylines = lines.flatMap(({ polyline }) => polyline ?? []);
  const corridor = onRoads && routePolyline ? new Corridor([...otherPolylines, routePolyline]) : null;

  const points = spells.flatMap(({ from, to }, part) => {
    const guide = lines.find(({ polyline, createdAt }) => polyline && createdAt >= from && createdAt < to);
    return judge(fixesOf[part]!, part, corridor, guide ? toMillis(guide.createdAt) : Infinity);
  });
  const parts = spells.map((spell, part) => ({
    ...spell,
    travelledKm: fixesOf[part]!.length < 2 ? null : roundKm(drivenKm(fixesOf[part]!)),
    gaps: gapsIn(spell, fixesOf[part]!),
  }));
  return {
    points: points.sort((one, other) => toMillis(one.at) - toMillis(other.at)),
    parts,
    routePolyline,
    otherPolylines,
    travelledKm: roundKm(parts.reduce((sum, { travelledKm }) => sum + (travelledKm ?? 0), 0)),
  };
}
