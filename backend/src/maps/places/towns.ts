import type { Town } from './bundledPlaces';
import { readBundledPlaces } from './placeIndex';

export type { Town };

/** Lets go of the rest of the index. */
export async function bundledTowns(): Promise<Town[]> {
  return (await readBundledPlaces()).towns;
}
