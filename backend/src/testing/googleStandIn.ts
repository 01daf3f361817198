import { randomUUID } from 'node:crypto';
import { DAY } from '@ambufleet/core/time';
import Fastify, { type FastifyReply } from 'fastify';

export const GOOGLE_KEY = 'stand-in-key';
export const GOOGLE_COPYRIGHT = 'Map data ©2027 Google';
/** A PNG of one pixel. */
export const GOOGLE_TILE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);

type Query = { Querystring: Record<string, string | undefined> };

export type GoogleStandIn = Awaited<ReturnType<typeof startGoogleStandIn>>;

/** Google's Map Tiles API on loopback, as its documentation describes it: sessions, 2D tiles and the viewport. */
export async function startGoogleStandIn() {
  const app = Fastify({ forceCloseConnections: true });
  const state = {
    sessionRequests: [] as unknown[],
    tilesServed: 0,
    liveSessions: new Set<string>(),
    key: GOOGLE_KEY,
  };

  const refuse = (reply: FastifyReply, code: number, reason: string, message: string) =>
    reply.code(code).send({ error: { code, message, errors: [{ message, domain: 'global', reason }] } });

  app.addHook<Query>('preHandler', async ({ query, method }, reply) => {
    if (query.key !== state.key) return refuse(reply, 403, 'forbidden', `API key ${query.key} is not valid.`);
    if (method === 'GET' && !state.liveSessions.has(query.session ?? ''))
      return refuse(reply, 400, 'expired', 'The session token has expired.');
  });

  app.post<{ Body: Record<string, unknown> }>('/v1/createSession', async ({ body }, reply) => {
    if (!body.mapType || !body.language || !body.region)
      return refuse(reply, 400, 'required', 'A field is missing.');
    const session = randomUUID();
    state.sessionRequests.push(body);
    state.liveSessions.add(session);
    const expiry = String(Math.floor((Date.now() + 14 * DAY) / 1000));
    return { session, expiry, tileWidth: 512, tileHeight: 512, imageFormat: 'png' };
  });

  app.get('/v1/2dtiles/:z/:x/:y', async ({ headers }, reply) => {
    state.tilesServed++;
    void reply.headers({ 'cache-control': 'private, max-age=3600, must-revalidate', etag: '"tile"' });
    return headers['if-none-match'] === '"tile"'
      ? reply.code(304).send()
      : reply.type('image/png').send(GOOGLE_TILE);
  });

  app.get<Query>('/tile/v1/viewport', async ({ query }, reply) => {
    if (['zoom', 'north', 'south', 'east', 'west'].some((name) => !query[name]))
      return refuse(reply, 400, 'required', 'A parameter is missing.');
    return {
      copyright: GOOGLE_COPYRIGHT,
      maxZoomRects: [{ maxZoom: 19, north: 90, south: -90, east: 180, west: -180 }],
    };
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    state,
    env: { AMBUFLEET_GOOGLE_TILES_KEY: GOOGLE_KEY, AMBUFLEET_GOOGLE_TILES_URL: url },
    close: () => app.close(),
  };
}
