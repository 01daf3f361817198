import { setTimeout as sleep } from 'node:timers/promises';
import type { Endpoint } from '@ambufleet/core/api/endpoint';
import { gpsApi, type FeedReceipt } from '@ambufleet/core/api/gps';
import { SECOND } from '@ambufleet/core/time';
import formBody from '@fastify/formbody';
import type { FastifyError, FastifyInstance, FastifyRequest, onRequestHookHandler } from 'fastify';
import { schemaOf } from '../../../http/createHost';
import { bearerToken } from '../../../http/guard';
import type { Host } from '../../../http/host';
import { Refusal } from '../../../http/refusals';
import type { Report } from '../fix';
import { fleetOf } from '../fleet/fleet';
import { decodeBatch, refuseMalformed, type Decoded } from './batch';
import { decodeBatchFix, decodeOsmAndFields, decodeOsmAndJson, decodeTraccar } from './decoders';
import { GroupCommit } from './groupCommit';
import { storeDeliveries, type Delivery, type Outcome } from './intake';
import { KeyRing, keyRoutes, type FeedKey } from './keys';
import { asDeviceId, isRecord } from './values';

declare module 'fastify' {
  interface FastifyRequest {
    feedKey: FeedKey | null;
  }
}

const BATCH_BYTES = 4 * 1024 * 1024;
const LONGEST_ROUTING_WAIT = 2 * SECOND;
const LONGEST_REST = 50;

type Decoder = (request: FastifyRequest, now: number) => Decoded;

function one(report: Report): Decoded {
  return { reports: [report], malformed: [] };
}

function fieldsOf({ query, body }: Pick<FastifyRequest, 'query' | 'body'>): Record<string, unknown> {
  return { ...(isRecord(body) && body), ...(isRecord(query) && query) };
}

const decodeOsmAnd: Decoder = ({ query, body }, now) => {
  if (isRecord(body) && 'device_id' in body) return one(decodeOsmAndJson(body, now));
  return one(decodeOsmAndFields(fieldsOf({ query, body }), now));
};

/** Traccar Client sends the head of its queue until it is answered 2xx, so a refusal would jam it for good. */
function unreadable({ query, body }: FastifyRequest, message: string): Decoded {
  const { id, deviceid, device_id } = fieldsOf({ query, body });
  return {
    reports: [],
    malformed: [asDeviceId(id ?? deviceid ?? device_id)],
    problems: [{ index: 0, message }],
  };
}

/** Traccar takes any body but JSON for a form, so trackers have never had to say that theirs is one. */
async function readAsForms(app: FastifyInstance): Promise<void> {
  await app.register(formBody);
  app.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    if (!/^application\/json/i.test(headers['content-type'] ?? ''))
      headers['content-type'] = 'application/x-www-form-urlencoded';
    done();
  });
}

const FEEDS: [Endpoint, Decoder, bodyLimit?: number][] = [
  [gpsApi.fixes, ({ body }, now) => decodeBatch(body, (fix) => decodeBatchFix(fix, now)), BATCH_BYTES],
  [gpsApi.traccar, ({ body }, now) => one(decodeTraccar(body, now))],
  [gpsApi.osmAndGet, decodeOsmAnd],
  [gpsApi.osmAndPost, decodeOsmAnd],
];

function badKey(): Refusal {
  return new Refusal(401, 'bad_key', 'The GPS key is missing, wrong or revoked.');
}

/** Checks the key before the body is read. */
function admitWith(ring: KeyRing): onRequestHookHandler {
  return (request, _reply, done) => {
    const key = (request.params as { key?: string }).key ?? bearerToken(request);
    if (!key) return done(badKey());
    request.feedKey = ring.recall(key) ?? null;
    if (request.feedKey) return done();
    ring.lookUp(key).then((feedKey) => {
      request.feedKey = feedKey ?? null;
      done(feedKey ? undefined : badKey());
    }, done);
  };
}

export async function feedRoutes(host: Host, finishRouting: () => Promise<void>): Promise<void> {
  const { context } = host;
  const ring = new KeyRing(context);
  const intakes = new Map<string, GroupCommit<Delivery, Outcome>>();
  keyRoutes(host, ring);

  async function deliver(
    { id: keyId, orgId }: FeedKey,
    { reports, malformed, problems }: Decoded,
  ): Promise<FeedReceipt> {
    let intake = intakes.get(orgId);
    if (!intake) {
      intake = new GroupCommit(
        (deliveries) => storeDeliveries(fleetOf(context, orgId), deliveries),
        () => LONGEST_REST,
      );
      intakes.set(orgId, intake);
    }
    const { receipt, keyRevoked, awaitsRouting } = await intake.take({ keyId, reports, malformed });
    if (keyRevoked) {
      ring.forget(keyId);
      throw badKey();
    }
    // The answer then comes after any alert that these fixes raise.
    if (awaitsRouting)
      await Promise.race([finishRouting(), sleep(LONGEST_ROUTING_WAIT, null, { ref: false })]);
    return { ...receipt, problems };
  }

  async function discardUnreadable(
    error: FastifyError | Refusal,
    request: FastifyRequest,
  ): Promise<FeedReceipt> {
    const isOurs = error instanceof Refusal;
    if (!request.feedKey || (isOurs ? error.status : error.statusCode) !== 400) throw error;
    return deliver(request.feedKey, unreadable(request, isOurs ? error.message : 'the body cannot be read'));
  }

  for (const [endpoint, decode, bodyLimit] of FEEDS) {
    await host.app.register(async (app: FastifyInstance) => {
      app.decorateRequest('feedKey', null);
      if (decode === decodeOsmAnd) await readAsForms(app);
      app.route({
        method: endpoint.method,
        url: endpoint.path,
        config: { access: endpoint.access },
        // The schema only documents the call: the decoders do the checking.
        schema: schemaOf(endpoint),
        validatorCompiler: () => () => true,
        exposeHeadRoute: false,
        bodyLimit,
        onRequest: admitWith(ring),
        ...(decode === decodeOsmAnd && { errorHandler: discardUnreadable }),
        handler: (request) =>
          deliver(
            request.feedKey!,
            refuseMalformed(() => decode(request, context.clock.now())),
          ),
      });
    });
  }
}
