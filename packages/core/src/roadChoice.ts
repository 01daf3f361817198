import type { RoadChoice } from './api/routing';
import { distanceKm, type Point } from './geo';
import { decodePolyline } from './polyline';

/** A stop may move this far, as to another gate, or by this share of a long leg, and keep its road. */
const SAME_END_KM = 0.5;
const SAME_END_SHARE = 0.1;

function reversed({ name, from, to, through }: RoadChoice): RoadChoice {
  return { name, from: to, to: from, through: { ...through, heading: (through.heading + 180) % 360 } };
}

/** The leg of a trip that a chosen road is for, and the road as it runs there, which may be backwards. */
export function fitRoad(
  chosen: RoadChoice | null | undefined,
  stops: readonly Point[],
): { leg: number; road: RoadChoice } | null {
  if (!chosen) return null;
  const reachKm = Math.max(SAME_END_KM, SAME_END_SHARE * distanceKm(chosen.from, chosen.to));
  const fits = [chosen, reversed(chosen)].flatMap((road) =>
    stops.slice(1).map((to, leg) => {
      const movedKm = Math.max(distanceKm(stops[leg]!, road.from), distanceKm(to, road.to));
      return { leg, road, movedKm };
    }),
  );
  return fits.filter(({ movedKm }) => movedKm <= reachKm).sort((a, b) => a.movedKm - b.movedKm)[0] ?? null;
}

/** Whether saving `chosen` for these stops would put a booking on another road than it has. */
export function changesRoad(
  booked: RoadChoice | null | undefined,
  chosen: RoadChoice | null | undefined,
  stops: readonly Point[],
): boolean {
  const [before, after] = [booked?.through, fitRoad(chosen, stops)?.road.through];
  return before?.lat !== after?.lat || before?.lon !== after?.lon;
}

function nearestOn(line: readonly Point[], point: Point): number {
  const gaps = line.map((vertex) => distanceKm(vertex, point));
  return gaps.indexOf(gaps.reduce((least, gap) => Math.min(least, gap), Infinity));
}

/** Whether a vehicle on the chosen road's leg has left its `through` behind. */
export function isPastThrough(road: RoadChoice, routePolyline: string, position: Point): boolean {
  const route = decodePolyline(routePolyline);
  const leg = route.slice(nearestOn(route, road.from));
  return nearestOn(leg, position) >= nearestOn(leg, road.through);
}
