import type { Maps, Places } from '../types';
import { finderOver, type Finder } from './finder';
import { buildMapPlaces } from './mapPlaces';
import { indexMap, loadBundledPlaces } from './placeIndex';

type MapSource = Pick<Maps, 'current' | 'onChange'>;

async function openFinder(maps: MapSource): Promise<Finder> {
  const current = maps.current();
  const map = current ? indexMap(current) : buildMapPlaces([]);
  return finderOver(...(await Promise.all([loadBundledPlaces(), map])));
}

/** Returns at once and indexes in the background. A look-up waits for the index of the current map. */
export async function openPlaces(maps: MapSource): Promise<Places> {
  let opening: Promise<Finder> | null = null;

  function reopen(): Promise<Finder> {
    const attempt = openFinder(maps);
    // Whoever waits is told of a failure, and the next look-up tries again.
    attempt.catch(() => {
      if (opening === attempt) opening = null;
    });
    return (opening = attempt);
  }
  const finder = () => opening ?? reopen();

  maps.onChange(() => void reopen());
  void reopen();
  return {
    search: async (text, options) => (await finder()).search(text, options),
    findCity: async (name) => (await finder()).findCity(name),
    describe: async (point) => (await finder()).describe(point),
    locality: async (point) => (await finder()).locality(point),
    hospitalsNear: async (point, count) => (await finder()).hospitalsNear(point, count),
    close: async () => void (await Promise.allSettled([opening])),
  };
}
