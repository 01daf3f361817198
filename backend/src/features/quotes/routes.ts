import { quotesApi, type Quote } from '@ambufleet/core/api/quotes';
import { VEHICLE_TYPES } from '@ambufleet/core/api/vehicles';
import { computeFare } from '@ambufleet/core/fare';
import { estimateFare } from '@ambufleet/core/fareLimits';
import { chooseTerms, runsAlong } from '@ambufleet/core/priceTerms';
import type { Feature } from '../../http/host';
import { chooseDistance, customerOf } from './pricing';
import { readTariff } from './tariff';
import { expectAgreeable, expectChosen } from './terms';

export const quotesRoutes: Feature = (host) => {
  const { db, maps } = host.context;

  host.route(
    quotesApi.quote,
    async ({ actor, body, now }): Promise<Quote> => {
      maps.startRoute(body.stops);
      const tariff = await readTariff(db, actor, await customerOf(db, actor, body), body);
      const chosen = chooseTerms(tariff, body, body);
      expectChosen(chosen, body);
      const route = await maps.route(body.stops, tariff.citySpeedKmh, body.road);
      const distance = chooseDistance(route, body.manualKm);
      const terms = { ...chosen, ...distance, scheduledAt: body.scheduledAt ?? now };
      expectAgreeable(actor, tariff, { ...terms, legs: route.legs, onRoads: route.source === 'road' });

      const priced = computeFare(terms);
      const fares = VEHICLE_TYPES.map((vehicleType) => {
        const ofType = chooseTerms(tariff, { ...body, vehicleType }, body);
        return [vehicleType, computeFare({ ...terms, ...ofType })?.fare ?? null];
      });
      const whyPending = distance.source === 'estimate' ? 'estimate' : 'no_rate_card';
      return {
        ...route,
        ...distance,
        rateCard: chosen.rateCard,
        fare: priced?.fare ?? null,
        lines: priced?.lines ?? [],
        pendingReason: priced ? null : whyPending,
        estimate: estimateFare(terms),
        computedFare: computeFare({ ...terms, agreedFare: null })?.fare ?? null,
        faresByType: Object.fromEntries(fares) as Quote['faresByType'],
        rateCards: [...tariff.rateCards],
        fixedPrices: tariff.fixedPrices.filter((fixed) => runsAlong(fixed, body.stops)),
      };
    },
    // An answer of a few kilobytes takes longer to compress than to send.
    { compress: false },
  );
};
