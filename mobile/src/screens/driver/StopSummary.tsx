import type { Booking, Stop } from '@ambufleet/core/api/bookingRecord';
import { pickupsOf } from '@ambufleet/core/stops';
import { nameStop } from '../../components/bookings/wording';
import { dotted } from '../../text/format';
import { useT } from '../../text/i18n';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface StopSummaryProps {
  trip: Booking;
  stop: Stop;
  /** The stop to drive to, set large enough to read from the wheel. */
  prominent?: boolean;
  note?: string | null;
}

export function StopSummary({ trip, stop, prominent, note }: StopSummaryProps) {
  const t = useT();
  const boardsHere = stop.boards && pickupsOf(trip.stops).length > 1 && t('stop.boards');
  return (
    <PlaceSummary
      heading={dotted(nameStop(trip, stop), boardsHere, note)}
      place={stop}
      prominent={prominent}
    />
  );
}

interface PlaceSummaryProps extends Pick<StopSummaryProps, 'prominent'> {
  heading: string;
  place: Pick<Stop, 'address' | 'directions' | 'approximate' | 'carriageway'>;
}

export function PlaceSummary({ heading, place, prominent }: PlaceSummaryProps) {
  const t = useT();
  return (
    <Column gap="xs">
      <Text variant="eyebrow">{heading}</Text>
      <Text variant={prominent ? 'section' : 'strong'}>{place.address}</Text>
      {place.carriageway && (
        <Text variant="strong" tone="amber">
          {t(`stop.${place.carriageway}`)}
        </Text>
      )}
      {!!place.directions && (
        <Text variant={prominent ? 'cardTitle' : 'body'} tone="muted">
          “{place.directions}”
        </Text>
      )}
      {place.approximate && <Text tone="amber">{t('stop.approximate')}</Text>}
    </Column>
  );
}
