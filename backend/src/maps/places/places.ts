import { distanceKm, type Point } from '@ambufleet/core/geo';
import type { Maps, Place, Places } from '../types';
import { bundledTowns } from './towns';

let towns: Promise<Place[]> | undefined;

function allTowns(): Promise<Place[]> {
  return (towns ??= bundledTowns().then((list) =>
    list.map(({ name, lat, lon }) => ({ name, address: name, lat, lon, kind: 'town', approximate: true })),
  ));
}

export async function openPlaces(_maps: Maps): Promise<Places> {
  const search = async (text: string) =>
    (await allTowns()).filter(({ name }) => name.toLowerCase() === text.trim().toLowerCase());
  const locality = async (point: Point) =>
    (await allTowns()).reduce((a, b) => (distanceKm(point, a) <= distanceKm(point, b) ? a : b));
  return {
    search,
    findCity: async (name) => (await search(name))[0] ?? null,
    describe: locality,
    locality,
    close: async () => {},
  };
}
