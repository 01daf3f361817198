import { GOOGLE_TILES, googleTilesApi } from '@ambufleet/core/api/googleTiles';
import { z } from 'zod';
import type { Feature } from '../../http/host';
import { Refusal } from '../../http/refusals';
import type { TileAddress } from '../../maps/types';
import { connectGoogleTiles, GOOGLE_URL, GoogleError, type GoogleTiles } from './googleClient';

const coordinate = z.coerce.number().int().nonnegative();
const onTheGlobe = z
  .object({ x: coordinate, y: coordinate, z: coordinate.max(GOOGLE_TILES.maxZoom) })
  .refine((tile) => tile.x < 2 ** tile.z && tile.y < 2 ** tile.z);

export const googleTilesRoutes: Feature = (host) => {
  const { AMBUFLEET_GOOGLE_TILES_KEY: key, AMBUFLEET_GOOGLE_TILES_URL: url } = process.env;
  const google = key ? connectGoogleTiles(key, url || GOOGLE_URL, () => host.context.clock.now()) : null;

  async function ask<Answer>(question: (google: GoogleTiles) => Promise<Answer>): Promise<Answer> {
    if (!google) throw new Refusal(404, 'not_found', 'This server has no Google Maps key.');
    try {
      return await question(google);
    } catch (error) {
      throw error instanceof GoogleError ? new Refusal(503, 'google_unavailable', error.message) : error;
    }
  }

  host.route(googleTilesApi.status, async () => {
    try {
      await google?.check();
      return { available: google !== null, problem: null };
    } catch (error) {
      if (!(error instanceof GoogleError)) throw error;
      host.context.log.warn(`${error.message} The web map uses its own tiles.`);
      return { available: false, problem: error.message };
    }
  });

  host.route(googleTilesApi.credit, async ({ query }) => ({
    copyright: await ask((tiles) => tiles.copyright(query)),
  }));

  // Google's terms forbid storing tiles, so they only pass through, with the caching that Google allows.
  host.app.get<{ Params: TileAddress }>(
    GOOGLE_TILES.path.replaceAll('{', ':').replaceAll('}', ''),
    {
      config: { access: 'session' },
      schema: {
        summary: "A tile of Google's road map, if the server has a key",
        tags: ['map'],
        security: [{ bearer: [] }],
        params: onTheGlobe,
      },
    },
    async ({ params: { z, x, y }, headers }, reply) => {
      const tile = await ask((tiles) => tiles.tile(z, x, y, headers['if-none-match']));
      for (const name of ['content-type', 'cache-control', 'etag']) {
        if (tile.headers[name]) void reply.header(name, tile.headers[name]);
      }
      return reply.code(tile.status).send(tile.data);
    },
  );
};
