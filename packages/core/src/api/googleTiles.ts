import { z } from 'zod';
import { GOOGLE_TILES } from '../baseMap';
import { endpoint } from './endpoint';

export { GOOGLE_TILES };

const degrees = (limit: number): z.ZodCoercedNumber<number> =>
  z.coerce.number<number>().min(-limit).max(limit);

export const googleTilesApi = {
  status: endpoint({
    method: 'GET',
    path: '/map/google',
    summary: "Whether the web map is drawn over Google's tiles",
    access: 'session',
    response: z.object({
      available: z.boolean(),
      /** Why a key that was given does not work. */
      problem: z.string().nullable(),
    }),
  }),
  credit: endpoint({
    method: 'GET',
    path: '/map/google/credit',
    summary: 'The copyright line that Google requires for a view',
    access: 'session',
    query: z.object({
      zoom: z.coerce.number<number>().int().min(0).max(GOOGLE_TILES.maxZoom),
      north: degrees(90),
      south: degrees(90),
      east: degrees(180),
      west: degrees(180),
    }),
    response: z.object({ copyright: z.string() }),
  }),
};
