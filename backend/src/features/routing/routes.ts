import { mapsApi } from '@ambufleet/core/api/maps';
import { pickupOrderApi } from '@ambufleet/core/api/pickupOrder';
import { routingApi } from '@ambufleet/core/api/routing';
import { computeFare } from '@ambufleet/core/fare';
import { chooseTerms } from '@ambufleet/core/priceTerms';
import type { Feature } from '../../http/host';
import { readOrganisation } from '../organisation/organisation';
import { customerOf } from '../quotes/pricing';
import { readTariff } from '../quotes/tariff';
import { findRoadChoices } from './roadChoices';
import { findShorterOrder } from './shorterOrder';
import { addTileRoute } from './tileRoute';
import { addUploadRoute } from './uploadRoute';

export const routingRoutes: Feature = async (host) => {
  const { db, maps } = host.context;

  // Gzip would add milliseconds to a small answer that is mostly polyline, which hardly shrinks.
  host.route(
    routingApi.route,
    async ({ actor, body }) => maps.route(body.stops, (await readOrganisation(db, actor.orgId)).citySpeedKmh),
    { compress: false },
  );

  host.route(routingApi.choices, async ({ actor, body }) => {
    const { citySpeedKmh } = await readOrganisation(db, actor.orgId);
    return { items: await findRoadChoices(host.context, body.stops, citySpeedKmh) };
  });

  host.route(routingApi.carriageways, ({ query }) => maps.carriagewaysAt(query.at));

  host.route(pickupOrderApi.suggest, async ({ actor, body, now }) => {
    const tariff = await readTariff(db, actor, await customerOf(db, actor, body), body);
    const shorter = await findShorterOrder(maps, body.stops, tariff.citySpeedKmh);
    if (!shorter) return { suggestion: null };
    const terms = { ...chooseTerms(tariff, body, body), scheduledAt: body.scheduledAt ?? now };
    const [before, after] = [shorter.routeKm + shorter.kmSaved, shorter.routeKm].map((routeKm) =>
      computeFare({ ...terms, routeKm, source: 'road' }),
    );
    return { suggestion: { ...shorter, fareSaved: before && after ? before.fare - after.fare : null } };
  });

  host.route(mapsApi.status, () => Promise.resolve(maps.status()));
  addTileRoute(host);
  await addUploadRoute(host);
};
