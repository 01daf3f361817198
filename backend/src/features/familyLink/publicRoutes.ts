import { byToken, trackApi } from '@ambufleet/core/api/familyLink';
import { FAMILY_PAGE, familyLinkOf } from '@ambufleet/core/familyLink';
import { MINUTE, toMillis } from '@ambufleet/core/time';
import { eq } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { familyLinks } from '../../db/schema/familyLinks';
import { rateLimit } from '../../http/guard';
import type { Host } from '../../http/host';
import { transact } from '../../http/idempotency';
import { conflict, found, Refusal } from '../../http/refusals';
import type { TileAddress } from '../../maps/types';
import { familyPageDir } from '../../paths';
import { notify } from '../notifications/notify';
import { sendTile, TILE_PATH, tileAddress, type TileQuery } from '../routing/tileRoute';
import { linkFinder, type OpenLink } from './openLinks';
import { isAround } from './tileReach';
import { placesOf, roadAhead, takesLocation, viewOf } from './view';

/** Calls a minute. A good link is limited by itself and never by address, which a carrier shares among thousands. */
const LIMITS = { reads: 240, roads: 60, tiles: 1200, locations: 20, missesByAddress: 100 };
/** A phone sends again as its fix sharpens, and the desk need hear of that only once. */
const SAME_SENDING_WITHIN = MINUTE;

const tokenOf = ({ params }: FastifyRequest) => (params as { token: string }).token;

async function keepPrivate(_request: FastifyRequest, reply: FastifyReply): Promise<void> {
  void reply.headers({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex',
  });
}

function servePage({ app }: Host): void {
  const hidden = { config: { access: 'public' }, schema: { hide: true } } as const;
  app.get(FAMILY_PAGE, { ...hidden, onRequest: keepPrivate }, (_request, reply) =>
    reply.sendFile('index.html', familyPageDir, { cacheControl: false }),
  );
  app.get<{ Params: { file: string } }>(`${FAMILY_PAGE}/:file`, hidden, ({ params }, reply) =>
    reply.sendFile(encodeURIComponent(params.file), familyPageDir, { maxAge: '1y', immutable: true }),
  );
}

/** Everything that a link opens. */
export function publicRoutes(host: Host): void {
  const { app, context } = host;
  const findLink = linkFinder(context);
  const countMiss = rateLimit(app, LIMITS.missesByAddress, MINUTE);
  const limited = (calls: number) => ({ onRequest: [keepPrivate, rateLimit(app, calls, MINUTE, tokenOf)] });

  async function open({
    request,
    reply,
  }: {
    request: FastifyRequest;
    reply: FastifyReply;
  }): Promise<OpenLink> {
    const link = await findLink(tokenOf(request));
    if (link) return link;
    await countMiss(request, reply);
    throw new Refusal(404, 'not_found', 'This link has ended.');
  }

  servePage(host);
  host.route(trackApi.read, async (call) => viewOf(context, await open(call)), {
    ...limited(LIMITS.reads),
    // A person who was given this address wants the page.
    async preHandler(request, reply) {
      if (request.headers.accept?.startsWith('text/html'))
        await reply.redirect(familyLinkOf('', tokenOf(request)));
    },
  });
  host.route(
    trackApi.road,
    async (call) => ({ polyline: await roadAhead(context, await open(call)) }),
    limited(LIMITS.roads),
  );

  host.route(
    trackApi.sendLocation,
    async (call) => {
      const { body, params, now } = call;
      const link = await open(call);
      if (!takesLocation(link)) throw conflict('wrong_status', 'A location can be sent only before pickup.');
      await transact(context.db, async (tx) => {
        const isThisLink = eq(familyLinks.trackingToken, params.token);
        const before = found(
          await tx.select().from(familyLinks).where(isThisLink).for('no key update'),
          'link',
        );
        const callerLocation = { ...body, accuracy: body.accuracy ?? null, at: now };
        await tx.update(familyLinks).set({ callerLocation }).where(isThisLink);
        const sinceLast = toMillis(now) - toMillis(before.callerLocation?.at ?? 0);
        if (!link.booking || sinceLast < SAME_SENDING_WITHIN) return;
        const { id: bookingId, number: bookingNumber } = link.booking;
        const message = { kind: 'caller_location' as const, bookingId, bookingNumber };
        await notify(tx, link.orgId, now, [{ userId: null, message }]);
      });
      return { ok: true as const };
    },
    limited(LIMITS.locations),
  );

  app.get<{ Params: TileAddress; Querystring: TileQuery }>(
    trackApi.read.path + TILE_PATH,
    {
      ...limited(LIMITS.tiles),
      config: { access: 'public' },
      schema: {
        summary: "A tile of the base map around the link's trip; 404 further off",
        description: 'Access: public.',
        tags: ['track'],
        params: tileAddress.safeExtend(byToken.shape),
      },
    },
    async (request, reply) => {
      const places = Object.values(placesOf(await open({ request, reply }), context.clock.now()));
      const known = places.filter((place) => place !== null);
      if (!isAround(known, request.params))
        throw new Refusal(404, 'not_found', 'This link opens only the map around its trip.');
      return sendTile(context.maps, request, reply);
    },
  );
}
