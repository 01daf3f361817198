import { BASE_MAP } from '@ambufleet/core/api/maps';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Host } from '../../http/host';
import type { Maps, TileAddress } from '../../maps/types';

const position = z.coerce.number().int().min(0);
export const tileAddress = z
  .object({ z: position.max(BASE_MAP.maxZoom), x: position, y: position })
  .refine(({ z, x, y }) => Math.max(x, y) < 2 ** z);

export const TILE_PATH = BASE_MAP.path.replace(/\{(\w)\}/g, ':$1');

export interface TileQuery {
  v?: string;
}

export async function sendTile(
  maps: Maps,
  request: { params: TileAddress; query: TileQuery },
  reply: FastifyReply,
) {
  const { z, x, y } = request.params;
  // A tile is kept only under the name of the map that it was cut from.
  const isOfNamedMap = request.query.v === (maps.current()?.id ?? 'none');
  const tile = await maps.tile({ z, x, y });
  if (isOfNamedMap) void reply.header('cache-control', 'private, max-age=604800');
  if (!tile) return reply.code(204).send();
  return reply.type('application/vnd.mapbox-vector-tile').header('content-encoding', 'gzip').send(tile);
}

export function addTileRoute({ app, context: { maps } }: Host): void {
  app.get<{ Params: TileAddress; Querystring: TileQuery }>(
    TILE_PATH,
    {
      config: { access: 'session' },
      schema: {
        summary: 'A tile of the base map, as a gzipped Mapbox vector tile; 204 where it is empty',
        description: 'Access: session.',
        tags: ['map'],
        security: [{ bearer: [] }],
        params: tileAddress,
      },
    },
    (request, reply) => sendTile(maps, request, reply),
  );
}
