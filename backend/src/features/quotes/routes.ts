import { quotesApi, type Quote } from '@ambufleet/core/api/quotes';
import { VEHICLE_TYPES } from '@ambufleet/core/api/vehicles';
import type { Feature } from '../../http/host';
import { chooseDistance, customerOf, priceDistance, readTariff } from './pricing';

export const quotesRoutes: Feature = (host) => {
  const { db, maps } = host.context;

  host.route(
    quotesApi.quote,
    async ({ actor, body }): Promise<Quote> => {
      const tariff = await readTariff(db, actor.orgId, await customerOf(db, actor, body));
      const route = await maps.route(body.stops, tariff.citySpeedKmh);
      const distance = chooseDistance(route, body.manualKm);
      const rateCard = tariff.cardFor(body.vehicleType);
      const priced = priceDistance(rateCard, distance);
      const fares = VEHICLE_TYPES.map((type) => [
        type,
        priceDistance(tariff.cardFor(type), distance)?.fare ?? null,
      ]);
      const whyPending = distance.source === 'estimate' ? 'estimate' : 'no_rate_card';
      return {
        ...route,
        ...distance,
        rateCard,
        fare: priced?.fare ?? null,
        lines: priced?.lines ?? [],
        pendingReason: priced ? null : whyPending,
        faresByType: Object.fromEntries(fares) as Quote['faresByType'],
      };
    },
    // An answer of a few kilobytes takes longer to compress than to send.
    { compress: false },
  );
};
