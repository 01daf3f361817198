import type { Town } from './bundledPlaces';
import { loadBundledPlaces } from './placeIndex';

export type { Town };

export async function bundledTowns(): Promise<Town[]> {
  return (await loadBundledPlaces()).towns;
}
