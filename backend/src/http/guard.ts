import type { Access } from '@ambufleet/core/api/endpoint';
import { HOUR, MINUTE } from '@ambufleet/core/time';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Context, Session } from './host';
import { forbidden, Refusal } from './refusals';
import { sessionFinder, sha256 } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** Its handler refuses a session that has ended, so the guard may answer from memory. */
    checksSessionItself?: true;
  }
  interface FastifyRequest {
    session: Session | null;
  }
}

const CALLS_PER_USER_PER_MINUTE = 60_000;

type Hook = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function signedOut(): Refusal {
  return new Refusal(401, 'signed_out', 'Sign in to continue.');
}

/** A hook that answers 429 past `max` calls a window, for each address unless `keyOf` says otherwise. */
export function rateLimit(
  app: FastifyInstance,
  max: number,
  timeWindow: number,
  keyOf?: (request: FastifyRequest) => string,
): Hook {
  const count = app.createRateLimit({ max, timeWindow, ...(keyOf && { keyGenerator: keyOf }) });
  return async (request, reply) => {
    const limit = await count(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    void reply.header('retry-after', limit.ttlInSeconds);
    throw new Refusal(429, 'too_fast', `Too many requests. Try again in ${limit.ttlInSeconds} seconds.`, {
      seconds: limit.ttlInSeconds,
    });
  };
}

/** Closes every route until it says who may call it, and checks that before the body is read. */
export function guardRoutes(app: FastifyInstance, { db, clock }: Context): void {
  const findSession = sessionFinder(db);
  const limitUser = rateLimit(app, CALLS_PER_USER_PER_MINUTE, MINUTE, ({ session }) => session?.id ?? '');

  // Looking a session up again now and then is what keeps it sliding.
  const admitted = new LRUCache<string, Session>({ max: 50_000, ttl: HOUR });

  function admit(access: Exclude<Access, 'public' | 'feed'>, fromMemory = false): Hook {
    return async (request, reply) => {
      const token = bearerToken(request);
      const recalled = token && fromMemory ? admitted.get(sha256(token)) : undefined;
      const session = recalled ?? (token ? await findSession(token, clock.now()) : null);
      if (!session) throw signedOut();
      request.session = session;
      if (!fromMemory) void reply.header('cache-control', 'no-store');
      await limitUser(request, reply);
      if (access === 'session') return;
      if (!session.orgId) throw new Refusal(403, 'setup_needed', 'Set up your organisation first.');
      if (!access.includes(session.role)) throw forbidden('Your role may not do this.');
      if (fromMemory && !recalled) admitted.set(session.tokenHash, session);
    };
  }

  app.decorateRequest('session', null);
  app.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`${String(route.method)} ${route.url} does not say who may call it`);
    if (access === 'public' || access === 'feed') return;
    route.onRequest = [admit(access, route.config?.checksSessionItself), ...[route.onRequest ?? []].flat()];
  });
}
