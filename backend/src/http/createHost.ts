import type { Endpoint } from '@ambufleet/core/api/endpoint';
import { problem } from '@ambufleet/core/api/fields';
import { toIso } from '@ambufleet/core/time';
import type { FastifyInstance, FastifySchema } from 'fastify';
import type { Call, Context, Host } from './host';
import { actOnce } from './idempotency';
import type { Jobs } from './jobs';

/** An endpoint as Fastify's validation and the OpenAPI document take it. */
export function schemaOf({
  summary,
  access,
  params,
  query,
  body,
  response,
  status,
  path,
}: Endpoint): FastifySchema {
  const callers = typeof access === 'string' ? access : access.join(', ');
  return {
    summary,
    description: `Access: ${callers}.`,
    tags: [path.split('/')[1] ?? ''],
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { [status ?? 200]: response, default: problem },
  };
}

export function createHost(app: FastifyInstance, context: Context, jobs: Jobs): Host {
  const route: Host['route'] = (endpoint, handle, options) => {
    app.route({
      preValidation(request, _reply, next) {
        request.body ??= {};
        next();
      },
      ...options,
      method: endpoint.method,
      url: endpoint.path,
      config: { ...options?.config, access: endpoint.access },
      schema: schemaOf(endpoint),
      handler(request, reply) {
        const { params, query, body, session: actor } = request;
        void reply.code(endpoint.status ?? 200);
        const call = { params, query, body, actor, now: toIso(context.clock.now()), request, reply };
        // The guard and the schemas above have made the request what the endpoint declares.
        return handle(call as Call<typeof endpoint>);
      },
    });
  };

  const acts = new Map<Endpoint, unknown>();
  return {
    app,
    context,
    route,
    write(endpoint, act, render, options) {
      acts.set(endpoint, act);
      route(
        endpoint,
        async (call) =>
          render(call, await actOnce(context.db, call.request, call.now, (commit) => act(call, commit))),
        options,
      );
    },
    actOf: (endpoint) => acts.get(endpoint) as ReturnType<Host['actOf']>,
    every: jobs.add,
  };
}
