import type { Route } from '@ambufleet/core/api/routing';
import type { Point } from '@ambufleet/core/geo';
import type { Context } from '../../http/host';

const LONGEST_NAME = 150;

/** The usual road, and a second one for the longest leg, where the choice matters most. */
export async function findRoadChoices(
  { maps, places }: Context,
  stops: readonly Point[],
  citySpeedKmh: number,
): Promise<Route[]> {
  const usual = await maps.route(stops, citySpeedKmh);
  const lengths = usual.legs.map(({ km }) => km);
  const longest = lengths.indexOf(Math.max(...lengths));
  const [from, to] = [stops[longest]!, stops[longest + 1]!];
  const through = usual.source === 'road' && (await maps.secondRoad(from, to));
  if (!through) return [usual];
  const name = (await places.locality(through))?.name.slice(0, LONGEST_NAME) ?? null;
  const second = await maps.route(stops, citySpeedKmh, { name, from, to, through });
  return second.road ? [usual, second] : [usual];
}
