import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { hasDeclinedHandover } from '@ambufleet/core/handover';
import { formatPhone } from '@ambufleet/core/phone';
import Phone from 'lucide-react-native/icons/phone';
import { dotted } from '../../text/format';
import { useT } from '../../text/i18n';
import { Button } from '../../ui/Button';
import { callPhone } from '../../ui/callPhone';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PlaceSummary } from './StopSummary';

interface HandoverSummaryProps {
  trip: Booking;
  handover: NonNullable<Booking['handover']>;
  note?: string | null;
}

/** Where a relief fetches the patient, and whom to ring there. */
export function HandoverSummary({ trip, handover, note }: HandoverSummaryProps) {
  const t = useT();
  const { place, regNumber, driverName, driverPhone } = handover;
  const isOwn = handover.driverId === trip.driverId;
  return (
    <Column gap="sm">
      {hasDeclinedHandover(trip) && <Notice tone="amber" message={t('handover.declined')} />}
      <PlaceSummary
        prominent
        heading={dotted(t('handover.title'), note)}
        place={place ?? { address: t('handover.noPosition'), directions: null, approximate: false }}
      />
      <Text variant="strong">
        {isOwn
          ? t('handover.move', { from: regNumber, to: trip.regNumber ?? '' })
          : t(place ? 'handover.fetch' : 'handover.fetchAndAsk', { from: regNumber, driver: driverName })}
      </Text>
      {!isOwn && driverPhone && (
        <>
          <Text selectable>{dotted(driverName, formatPhone(driverPhone))}</Text>
          <Button
            kind="secondary"
            icon={Phone}
            label={t('handover.call')}
            onPress={() => callPhone(driverPhone)}
          />
        </>
      )}
    </Column>
  );
}
