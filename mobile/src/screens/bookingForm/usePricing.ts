import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { Quote } from '@ambufleet/core/api/quotes';
import type { VehicleType } from '@ambufleet/core/api/vehicles';
import { computeFare } from '@ambufleet/core/fare';
import { estimateFare } from '@ambufleet/core/fareLimits';
import { runsAlong } from '@ambufleet/core/priceTerms';
import { fitRoad } from '@ambufleet/core/roadChoice';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useQuote, useRoadChoices, useShorterOrder } from '../../data/queries/intake';
import { useExtras } from '../../data/queries/prices';
import { useProfile } from '../../data/session/useProfile';
import { useNow } from '../../platform/clock';
import type { BookingFormState } from './formSchema';
import { PRICED_FIELDS, termsOfForm, type PricedValues } from './price/priceForm';
import { stopPointsOf, stopsInUse } from './values';

type Route = Pick<Quote, 'routeKm' | 'source' | 'legs' | 'routePolyline' | 'estimateReason'>;

/** Today's, and after them any that only the booking still has. Where both have one, `frozen` wins. */
function withFrozen<Item extends { id: string }>(today: readonly Item[], frozen: readonly Item[]): Item[] {
  return [...new Map([...today, ...frozen].map((item) => [item.id, item])).values()];
}

/**
 * The route and fare of the form as it stands. `booking` is the one being edited. The server gives the route and the
 * rates; every choice is then priced here, at once.
 */
export function usePricing(form: BookingFormState, booking: Booking | undefined, isEditing: boolean) {
  const isDesk = useProfile().user.role !== 'hospital';
  const watched = useWatch({ control: form.control, name: PRICED_FIELDS });
  const values = Object.fromEntries(PRICED_FIELDS.map((name, at) => [name, watched[at]])) as PricedValues;
  const { vehicleType, hospitalId } = values;
  const inUse = stopsInUse(values.stops);
  const stops = stopPointsOf(inUse);
  const isComplete = stops.length === inUse.length;

  const input = { stops, vehicleType, hospitalId };
  const query = useQuote({ ...input, road: fitRoad(values.road, stops)?.road }, isComplete);
  const route = isComplete && !query.error ? query.data : undefined;
  // Asked for after the quote, which it must not hold up.
  const [usualRoad, secondRoad] = useRoadChoices(
    stops,
    isDesk && route?.source === 'road' && !query.isPlaceholderData,
  );
  const otherRoad = route?.road ? route : secondRoad;
  const extras = useExtras().data;
  const list = {
    rateCards: route?.rateCards ?? [],
    fixedPrices: route?.fixedPrices ?? [],
    extras: extras ?? [],
  };
  const situation = { list, route, booking, byCoordinator: !isDesk, now: useNow() };
  const termsFor = termsOfForm(values, situation);
  const terms = termsFor(vehicleType);
  const shorter = useShorterOrder(input, isComplete && stops.length > 2);
  // What it saves depends on the choices here: under an agreed fare, nothing.
  const fareOver = (routeKm: number) => computeFare({ ...terms, routeKm, source: 'road' })?.fare ?? 0;
  const shorterOrder = shorter && {
    ...shorter,
    fareSaved: fareOver(shorter.routeKm + shorter.kmSaved) - fareOver(shorter.routeKm),
  };

  // A choice that no longer fits the trip would be refused, so it leaves the form as it has left the fare.
  const lostCard = !!route && values.rateCardId !== null && values.rateCardId !== terms.rateCard?.id;
  const lostFixedPrice = !!route && values.fixedPriceId !== null && !terms.fixedPrice;
  const lostExtra = values.extras.find(
    ({ extraId }) => extras && !terms.extras.some((extra) => extra.extraId === extraId),
  )?.extraId;
  // Until the booking is read, a choice may be one that only it still has.
  const isKnown = !!booking || !isEditing;
  useEffect(() => {
    if (!isKnown) return;
    if (lostCard) form.setValue('rateCardId', null);
    if (lostFixedPrice) form.setValue('fixedPriceId', null);
    if (lostExtra)
      form.setValue(
        'extras',
        form.getValues('extras').filter(({ extraId }) => extraId !== lostExtra),
      );
  }, [form, isKnown, lostCard, lostFixedPrice, lostExtra]);

  const ofType = (rate: { vehicleType: VehicleType }) => rate.vehicleType === vehicleType;
  const quote: Route | undefined = route && {
    ...route,
    routeKm: terms.routeKm ?? route.routeKm,
    source: terms.source ?? route.source,
  };
  return {
    quote,
    terms,
    /** Without a route, only an agreed fare is sure. */
    priced: route || terms.agreedFare !== null ? computeFare(terms) : null,
    range: estimateFare(terms),
    /** What the rates give for a type, whatever has been agreed. */
    fareFor(type: VehicleType) {
      const unagreed = { ...termsFor(type), agreedFare: null };
      return route && (computeFare(unagreed)?.fare ?? estimateFare(unagreed));
    },
    cards: withFrozen(list.rateCards, terms.rateCard ? [terms.rateCard] : []).filter(ofType),
    /** The card that applies while none is chosen. */
    defaultCardId: termsOfForm({ ...values, rateCardId: null }, situation)(vehicleType).rateCard?.id,
    offers: list.fixedPrices.filter((fixed) => ofType(fixed) && runsAlong(fixed, stops)),
    extras: withFrozen(
      list.extras.map(({ id, name, price, unit }) => ({ id, name, price, unit })),
      booking?.extras.map(({ extraId: id, name, price, unit }) => ({ id, name, price, unit })) ?? [],
    ),
    /** The quote, if there is one, is for the form as it stood a moment ago. */
    isUpdating: isComplete && !query.error && (query.isPending || query.isPlaceholderData),
    error: isComplete ? query.error : null,
    retry: query.refetch,
    shorterOrder,
    /** The usual road and the other, where there is a choice. */
    roads:
      route && usualRoad && otherRoad
        ? [usualRoad, otherRoad].map((each) => ({
            ...each,
            isTaken: !each.road === !route.road,
            fare: terms.source === 'road' ? fareOver(each.routeKm) : 0,
          }))
        : [],
    /** May set a distance and agree a fare. */
    isDesk,
  };
}

export type Pricing = ReturnType<typeof usePricing>;
