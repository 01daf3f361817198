import type { Point } from '@ambufleet/core/geo';
import type { Places } from '../../maps/types';

function inNumbers({ lat, lon }: Point): string {
  return `${lat.toFixed(3)}, ${lon.toFixed(3)}`;
}

export async function localityName(places: Places, point: Point): Promise<string> {
  return (await places.locality(point))?.name ?? inNumbers(point);
}

/** A landmark or street with its locality: enough for a driver to know the spot. */
export async function landmarkName(places: Places, point: Point): Promise<string> {
  const [spot, locality] = [await places.describe(point), await localityName(places, point)];
  const name = spot?.name.replace(/^Near /, '') ?? locality;
  return name.includes(locality) ? name : `${name}, ${locality}`;
}

/** A cell's locality, and a landmark too where several of the cells share that locality. */
export async function nameApart<T extends Point>(
  places: Places,
  cells: readonly T[],
): Promise<(T & { name: string })[]> {
  const localities = await Promise.all(cells.map((cell) => localityName(places, cell)));
  return Promise.all(
    cells.map(async (cell, index) => {
      const name = localities[index]!;
      const spot = localities.indexOf(name) < index ? await places.describe(cell) : null;
      return {
        ...cell,
        name: spot && spot.name !== name ? `${name} (${spot.name.replace(/^Near/, 'near')})` : name,
      };
    }),
  );
}
