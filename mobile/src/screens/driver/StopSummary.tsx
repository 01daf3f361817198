import type { Booking, Stop } from '@ambufleet/core/api/bookingRecord';
import { nameStop } from '@ambufleet/core/nextStep';
import { dotted } from '../../text/format';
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
  const boardsHere = stop.boards && trip.stops.length > 2 && 'Patient boards';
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
  place: Pick<Stop, 'address' | 'directions' | 'approximate'>;
}

export function PlaceSummary({ heading, place, prominent }: PlaceSummaryProps) {
  return (
    <Column gap="xs">
      <Text variant="eyebrow">{heading}</Text>
      <Text variant={prominent ? 'section' : 'strong'}>{place.address}</Text>
      {!!place.directions && (
        <Text variant={prominent ? 'cardTitle' : 'body'} tone="muted">
          “{place.directions}”
        </Text>
      )}
      {place.approximate && <Text tone="amber">The pin is approximate. Go by the address, or call.</Text>}
    </Column>
  );
}
