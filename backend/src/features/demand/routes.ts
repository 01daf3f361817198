import { demandApi } from '@ambufleet/core/api/demand';
import type { Endpoint, Received } from '@ambufleet/core/api/endpoint';
import { HOUR, toIso, toMillis } from '@ambufleet/core/time';
import { isValidCell } from 'h3-js';
import { schemaOf } from '../../http/createHost';
import type { Actor, Feature, Host } from '../../http/host';
import { found, notFound } from '../../http/refusals';
import { attachAdvice } from './advice/routes';
import { openHistories } from './history/histories';
import { attachImports } from './imports/routes';
import { nameApart } from './names';
import { comingPeriod, pastPeriod } from './periods';

/** A read whose answer arrives already written as JSON. */
function routeJson<E extends Endpoint>(
  { app, context }: Host,
  endpoint: E,
  answer: (orgId: string, query: Received<E>['query'], now: string) => Promise<string>,
): void {
  app.get(
    endpoint.path,
    { config: { access: endpoint.access }, schema: schemaOf(endpoint) },
    async (request, reply) => {
      const { orgId } = request.session as Actor;
      const json = await answer(orgId, request.query as Received<E>['query'], toIso(context.clock.now()));
      return reply.type('application/json').send(json);
    },
  );
}

export const demandRoutes: Feature = async (host) => {
  const { db, places } = host.context;
  const histories = openHistories(db);
  host.app.addHook('onClose', () => histories.close());

  routeJson(host, demandApi.heat, (orgId, { resolution, drawnAround, ...query }, now) =>
    histories.ask(
      orgId,
      'heatJson',
      { ...query, ...pastPeriod(query, now) },
      resolution,
      toMillis(now),
      drawnAround,
    ),
  );

  routeJson(host, demandApi.forecast, (orgId, { drawnAround, ...query }, now) =>
    histories.ask(orgId, 'forecastJson', { ...query, ...comingPeriod(query, now, 4 * HOUR) }, drawnAround),
  );

  host.route(demandApi.areas, async ({ actor, query: { resolution, limit, ...query }, now }) => {
    const filter = { ...query, ...pastPeriod(query, now) };
    return {
      items: await nameApart(
        places,
        await histories.ask(actor.orgId, 'busiestAreas', filter, resolution, limit),
      ),
    };
  });

  host.route(demandApi.area, async ({ actor, params, query, now }) => {
    if (!isValidCell(params.cell)) throw notFound('cell');
    const filter = { ...query, ...pastPeriod(query, now) };
    return found(
      await nameApart(places, await histories.ask(actor.orgId, 'areas', filter, [params.cell])),
      'cell',
    );
  });

  attachAdvice(host, histories);
  await attachImports(host, histories);
};
