import type { ShorterOrder } from '@ambufleet/core/api/pickupOrder';
import type { Route } from '@ambufleet/core/api/routing';
import { type Point, roundKm } from '@ambufleet/core/geo';
import { consecutivePairs } from '../../maps/routing/estimate';
import type { Maps } from '../../maps/types';

/** A smaller saving is not worth interrupting a dispatcher for. */
const LEAST_KM_SAVED = 1;
const LEAST_SHARE_SAVED = 0.05;
/** The matrix only ranks the orders. The best few are routed, so that the saving is the one that a quote will show. */
const ORDERS_ROUTED = 2;

function permutations(items: readonly number[]): number[][] {
  if (items.length === 0) return [[]];
  return items.flatMap((first) =>
    permutations(items.filter((item) => item !== first)).map((rest) => [first, ...rest]),
  );
}

function minutesOf({ legs }: Route): number {
  return legs.reduce((sum, { minutes }) => sum + minutes, 0);
}

export async function findShorterOrder(
  maps: Maps,
  stops: readonly Point[],
  citySpeedKmh: number,
): Promise<Omit<ShorterOrder, 'fareSaved'> | null> {
  const pickups = stops.slice(0, -1);
  if (pickups.length < 2) return null;
  const asked = await maps.route(stops, citySpeedKmh);
  const matrix = asked.source === 'road' && (await maps.matrix(pickups, stops, citySpeedKmh));
  if (!matrix) return null;

  const lengthOf = (order: number[]) =>
    consecutivePairs(order).reduce((km, [from, to]) => km + (matrix[from]?.[to]?.km ?? Infinity), 0);
  const promising = permutations([...pickups.keys()])
    .map((order) => [...order, pickups.length])
    .filter((order) => lengthOf(order) < lengthOf([...stops.keys()]))
    .sort((a, b) => lengthOf(a) - lengthOf(b))
    .slice(0, ORDERS_ROUTED);
  const routed = await Promise.all(
    promising.map(async (order) => ({
      order,
      route: await maps.route(
        order.map((index) => stops[index]!),
        citySpeedKmh,
      ),
    })),
  );
  const [best] = routed
    .filter(({ route }) => route.source === 'road')
    .sort((a, b) => a.route.routeKm - b.route.routeKm);
  if (!best) return null;

  const kmSaved = roundKm(asked.routeKm - best.route.routeKm);
  if (kmSaved < Math.max(LEAST_KM_SAVED, LEAST_SHARE_SAVED * asked.routeKm)) return null;
  return {
    order: best.order,
    routeKm: best.route.routeKm,
    kmSaved,
    minutesSaved: minutesOf(asked) - minutesOf(best.route),
  };
}
