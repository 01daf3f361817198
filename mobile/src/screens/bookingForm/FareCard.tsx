import type { Quote } from '@ambufleet/core/api/quotes';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { formatRupees } from '@ambufleet/core/money';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useHospitals } from '../../data/queries/hospitals';
import { dotted } from '../../text/format';
import { formatEta } from '../../text/travel';
import { color, gap } from '../../theme';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { Notice } from '../../ui/Notice';
import { NumberField } from '../../ui/NumberField';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { BookingFormState } from './formSchema';
import type { Pricing } from './usePricing';

const SOURCES = {
  road: { label: 'By road', tone: 'green' },
  manual: { label: 'Distance set by hand', tone: 'blue' },
  estimate: { label: 'Estimate', tone: 'amber' },
} as const;

export function describeDistance({ routeKm, legs, source }: Quote): string {
  const minutes = legs.reduce((sum, leg) => sum + leg.minutes, 0);
  return dotted(
    `${source === 'estimate' ? 'About ' : ''}${routeKm} km`,
    source !== 'manual' && formatEta(minutes),
  );
}

function FareLines({ quote: { lines, fare, rateCard } }: { quote: Quote }) {
  const hospital = useHospitals().data?.find(({ id }) => id === rateCard?.hospitalId);
  if (fare === null || !rateCard) return null;
  const owner = rateCard.hospitalId ? (hospital?.name ?? 'Hospital') : 'Standard';
  return (
    <Column gap="xs">
      {lines.map(({ kind, label, amount }) => (
        <Fact key={kind} label={label}>
          {formatRupees(amount)}
        </Fact>
      ))}
      <Row justify="space-between" style={styles.total}>
        <Text variant="cardTitle">Total</Text>
        <Text variant="cardTitle">{formatRupees(fare)}</Text>
      </Row>
      <Text variant="caption">
        {`${owner} ${VEHICLE_TYPE_NAMES[rateCard.vehicleType]} rate card. `}
        {rateCard.waitingPerMin > 0
          ? `Waiting adds ${formatRupees(rateCard.waitingPerMin)} a minute.`
          : 'Waiting is free.'}
      </Text>
    </Column>
  );
}

/** The fare, itemised, or why there is none and what to do about it. */
export function FareCard({ form, pricing }: { form: BookingFormState; pricing: Pricing }) {
  const { quote, error, maySetKm, isUpdating } = pricing;
  const { control } = form;
  const [manualKm, vehicleType] = useWatch({ control, name: ['manualKm', 'vehicleType'] });
  const [isTypingKm, setTypingKm] = useState(false);
  if (!quote && !error && manualKm === null) return null;
  const needsKm = !!error || !!quote?.estimateReason;
  const showsKm = isTypingKm || needsKm || manualKm !== null;

  return (
    <Card role="region" aria-label="Fare" aria-busy={isUpdating}>
      {quote && (
        <Row wrap justify="space-between">
          <Text variant="cardTitle">{describeDistance(quote)}</Text>
          <Badge {...SOURCES[quote.source]} />
        </Row>
      )}
      {error && (
        <Notice
          tone="red"
          title="No fare: the route could not be found"
          message={`${error.message} The booking can still be saved.`}
          action={<Button size="small" kind="secondary" label="Retry" onPress={pricing.retry} />}
        />
      )}
      {quote && <FareLines quote={quote} />}
      {quote?.pendingReason === 'estimate' && (
        <Notice
          tone="amber"
          title="Fare pending"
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
      {quote?.pendingReason === 'no_rate_card' && (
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
          placeholder={needsKm ? 'From the first pickup to the drop' : 'Blank for the road distance'}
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
