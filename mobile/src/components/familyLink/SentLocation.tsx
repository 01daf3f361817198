import type { CallerLocation } from '@ambufleet/core/api/callerLocation';
import { formatPosition, placesApi } from '@ambufleet/core/api/places';
import { isRough } from '@ambufleet/core/familyLink';
import { distanceKm, type Point } from '@ambufleet/core/geo';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useRead } from '../../data/queries/hooks';
import { useNow } from '../../platform/clock';
import { dotted, formatAgo } from '../../text/format';
import { formatKm } from '../../text/travel';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { unnamedPin } from '../place/chosenPlace';
import { LocationMap } from './LocationMap';

/** Its numbers, until its name arrives. */
export function useAddressOf(point: Point): string {
  const { data } = useRead(
    placesApi.reverse,
    { query: { at: formatPosition(point) } },
    { staleTime: Infinity },
  );
  return (data ?? unnamedPin(point)).address;
}

function describeAccuracy(metres: number | null): string {
  if (metres === null) return 'Accuracy not known';
  return isRough({ accuracy: metres })
    ? `Rough: only within ${formatKm(metres / 1000)}`
    : `Accurate to ${Math.ceil(metres)} m`;
}

interface SentLocationProps {
  location: CallerLocation;
  pickup: Point | null | undefined;
  /** What taking it would do. */
  note?: string;
  /** Buttons. */
  children: ReactNode;
}

export function SentLocation({ location, pickup, note, children }: SentLocationProps) {
  const { accuracy, at } = location;
  const facts = dotted(
    describeAccuracy(accuracy),
    pickup && `${formatKm(distanceKm(location, pickup))} from the pickup`,
    formatAgo(at, useNow()),
  );
  return (
    <Column gap="xs">
      <Notice
        tone={isRough(location) ? 'amber' : 'blue'}
        icon={LocateFixed}
        title="The caller sent a location"
        message={[useAddressOf(location), facts, note].filter(Boolean).join('\n')}
        action={<Row wrap>{children}</Row>}
      />
      <LocationMap location={location} pickup={pickup} />
    </Column>
  );
}

export function LocationTaken({ location }: { location: CallerLocation }) {
  return (
    <Text variant="caption" tone="green">
      {dotted('The pickup is where the caller’s phone is', describeAccuracy(location.accuracy))}
    </Text>
  );
}
