import { demandApi } from '@ambufleet/core/api/demand';
import { HOUR, toMillis } from '@ambufleet/core/time';
import { isValidCell } from 'h3-js';
import type { Feature } from '../../http/host';
import { found, notFound } from '../../http/refusals';
import { attachAdvice } from './advice/routes';
import { historiesOf } from './history/histories';
import { attachImports } from './imports/routes';
import { nameApart } from './names';
import { comingPeriod, pastPeriod } from './periods';

export const demandRoutes: Feature = async (host) => {
  const { places } = host.context;
  const histories = historiesOf(host.context);
  host.app.addHook('onClose', () => histories.close());

  host.route(demandApi.heat, ({ actor: { orgId }, query: { resolution, drawnAround, ...query }, now }) =>
    histories.ask(
      orgId,
      'heat',
      { ...query, ...pastPeriod(query, now) },
      resolution,
      toMillis(now),
      drawnAround,
    ),
  );

  host.route(demandApi.forecast, ({ actor: { orgId }, query: { drawnAround, ...query }, now }) =>
    histories.ask(orgId, 'forecast', { ...query, ...comingPeriod(query, now, 4 * HOUR) }, drawnAround),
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

  attachAdvice(host);
  await attachImports(host, histories);
};
