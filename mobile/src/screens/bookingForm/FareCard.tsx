import type { Quote } from '@ambufleet/core/api/quotes';
import { cardName } from '@ambufleet/core/api/rateCards';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { computeFare } from '@ambufleet/core/fare';
import { formatRupees } from '@ambufleet/core/money';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FareLines } from '../../components/bookings/FareLines';
import { TollRoadNote } from '../../components/bookings/TollRoadNote';
import { useHospitals } from '../../data/queries/hospitals';
import { describeDifference, describeWaitingRate, formatRange } from '../../text/fare';
import { dotted } from '../../text/format';
import { formatEta } from '../../text/travel';
import { color, gap } from '../../theme';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { NumberField } from '../../ui/NumberField';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { BookingFormState } from './formSchema';
import { FixedPriceOffer } from './price/FixedPriceOffer';
import type { Pricing } from './usePricing';

const SOURCES = {
  road: { label: 'By road', tone: 'green' },
  manual: { label: 'Distance set by hand', tone: 'blue' },
  estimate: { label: 'Estimate', tone: 'amber' },
} as const;

export function describeDistance({
  routeKm,
  legs,
  source,
}: Pick<Quote, 'routeKm' | 'legs' | 'source'>): string {
  const minutes = legs.reduce((sum, leg) => sum + leg.minutes, 0);
  return dotted(
    `${source === 'estimate' ? 'About ' : ''}${routeKm} km`,
    source !== 'manual' && formatEta(minutes),
  );
}

function Itemised({ pricing: { priced, terms } }: { pricing: Pricing }) {
  const { rateCard, agreedFare, fixedPrice } = terms;
  const hospital = useHospitals().data?.find(({ id }) => id === rateCard?.hospitalId);
  if (!priced) return null;
  const computed = agreedFare === null ? null : computeFare({ ...terms, agreedFare: null });
  const owner = rateCard?.hospitalId && (hospital?.name ?? 'Hospital');
  const card = rateCard && [
    owner,
    owner ? rateCard.name : cardName(rateCard),
    VEHICLE_TYPE_NAMES[rateCard.vehicleType],
  ];
  const waiting = describeWaitingRate(rateCard);
  return (
    <Column gap="xs">
      <FareLines lines={priced.lines} />
      <Row justify="space-between" style={styles.total}>
        <Text variant="cardTitle">Total</Text>
        <Text variant="cardTitle">{formatRupees(priced.fare)}</Text>
      </Row>
      <Text variant="caption">
        {computed && agreedFare !== null && `${describeDifference(agreedFare, computed.fare)} `}
        {card && agreedFare === null && !fixedPrice && `${card.filter(Boolean).join(' ')} rate card. `}
        {waiting ? `Waiting adds ${waiting}.` : 'Waiting is free.'}
      </Text>
    </Column>
  );
}

/** The fare, itemised, or why there is none and what to do about it. */
export function FareCard({ form, pricing }: { form: BookingFormState; pricing: Pricing }) {
  const { quote, priced, range, terms, error, isDesk: maySetKm, isUpdating } = pricing;
  const { control } = form;
  const [manualKm, vehicleType] = useWatch({ control, name: ['manualKm', 'vehicleType'] });
  const [isTypingKm, setTypingKm] = useState(false);
  if (!quote && !error && manualKm === null) return null;
  const needsKm = (!!error || !!quote?.estimateReason) && (!priced || manualKm !== null);
  const lacksRate = !terms.rateCard && !terms.fixedPrice;
  const showsKm = isTypingKm || needsKm || manualKm !== null;

  return (
    <Card role="region" aria-label="Fare" aria-busy={isUpdating}>
      {quote && (
        <Row wrap justify="space-between">
          <Text variant="cardTitle">{describeDistance(quote)}</Text>
          {/* Beside a fixed or agreed total, "Estimate" would seem to be said of the money. */}
          {!(priced && quote.source === 'estimate') && <Badge {...SOURCES[quote.source]} />}
        </Row>
      )}
      {error && (
        <Notice
          tone="red"
          title={priced ? 'The route could not be found' : 'No fare: the route could not be found'}
          message={`${error.message} The booking can still be saved.`}
          action={<Button size="small" kind="secondary" label="Retry" onPress={pricing.retry} />}
        />
      )}
      <Itemised pricing={pricing} />
      {quote && <TollRoadNote route={quote} />}
      <FixedPriceOffer form={form} pricing={pricing} />
      {quote && range && (
        <Notice
          tone="amber"
          title={`Not a quote: ${formatRange(range)}`}
          message={`${quote.estimateReason ?? ''} ${maySetKm ? 'Accept the estimate or type the distance to price it.' : 'The dispatcher will price it.'}`}
          action={
            maySetKm &&
            quote.routeKm > 0 && (
              <Button
                size="small"
                kind="secondary"
                label={`Accept ${quote.routeKm} km`}
                onPress={() => form.setValue('manualKm', quote.routeKm)}
              />
            )
          }
        />
      )}
      {quote && !priced && lacksRate && (
        <Notice
          tone="amber"
          title="Fare pending"
          message={`No rate card prices this ${VEHICLE_TYPE_NAMES[vehicleType]} trip. It can be booked now and priced later.`}
        />
      )}
      {maySetKm && showsKm && (
        <NumberField
          control={control}
          name="manualKm"
          label="Distance (km)"
          unit="km"
          placeholder={
            needsKm
              ? 'From the first pickup to the drop'
              : quote?.estimateReason
                ? 'Optional'
                : 'Blank for the road distance'
          }
          autoFocus={isTypingKm}
          onFocus={() => setTypingKm(true)}
        />
      )}
      {maySetKm && !showsKm && (
        <Button
          size="small"
          kind="quiet"
          label="Set the distance by hand"
          style={styles.setKm}
          onPress={() => setTypingKm(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { marginTop: gap.xs, paddingTop: gap.sm, borderTopColor: color.line, borderTopWidth: 1 },
  setKm: { marginVertical: -gap.sm },
});
