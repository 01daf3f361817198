import { RADIANS_PER_DEGREE, type Point } from '@ambufleet/core/geo';
import type { TileAddress } from '../../maps/types';

/** Enough to fill a wide screen around the trip at any zoom. */
const MARGIN_TILES = 3;

function spans(edges: number[], tile: number): boolean {
  return tile >= Math.min(...edges) - MARGIN_TILES && tile <= Math.max(...edges) + MARGIN_TILES;
}

/** Whether a tile is in or near the box around some places. */
export function isAround(places: readonly Point[], { z, x, y }: TileAddress): boolean {
  const tileOf = (share: number) => Math.floor(share * 2 ** z);
  const columns = places.map(({ lon }) => tileOf(lon / 360 + 0.5));
  const rows = places.map(({ lat }) =>
    tileOf(0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)),
  );
  return spans(columns, x) && spans(rows, y);
}
