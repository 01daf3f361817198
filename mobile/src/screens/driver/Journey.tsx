import type { Booking, Stop } from '@ambufleet/core/api/bookingRecord';
import { distanceKm, roundKm } from '@ambufleet/core/geo';
import Phone from 'lucide-react-native/icons/phone';
import { dotted, formatTime } from '../../text/format';
import { Button } from '../../ui/Button';
import { callPhone } from '../../ui/callPhone';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CallOfficeButton } from './CallOfficeButton';
import { NavigateButton } from './NavigateButton';
import { StopSummary } from './StopSummary';
import { useWhereabouts } from './useWhereabouts';

function describeProgress({ arrivedAt, leftAt }: Stop): string | null {
  if (leftAt) return `Left ${formatTime(leftAt)}`;
  return arrivedAt && `Arrived ${formatTime(arrivedAt)}`;
}

function PatientCard({
  trip: { patientName, patientAge, patientSex, patientPhone, condition },
}: {
  trip: Booking;
}) {
  return (
    <Card>
      <Column gap="xs">
        <Text variant="eyebrow">Patient</Text>
        <Text variant="cardTitle">
          {dotted(
            patientName ?? 'Name unknown',
            patientAge !== null && `age ${patientAge}`,
            patientSex !== 'unknown' && patientSex,
          )}
        </Text>
        {!!condition && <Text>{condition}</Text>}
      </Column>
      {!!patientPhone && (
        <Button kind="secondary" icon={Phone} label="Call patient" onPress={() => callPhone(patientPhone)} />
      )}
    </Card>
  );
}

/** Until the drop: where to go, who to fetch, and the other stops. */
export function Journey({ trip, stop }: { trip: Booking; stop: Stop }) {
  const { position, refused } = useWhereabouts();
  const away = position && `${roundKm(distanceKm(position, stop))} km direct`;
  return (
    <>
      <Card>
        <StopSummary prominent trip={trip} stop={stop} note={describeProgress(stop) ?? away} />
        <NavigateButton to={stop} locationRefused={refused} />
      </Card>
      {refused && (
        <Notice
          tone="amber"
          message="Location is off. Navigate goes by address, and tracking relies on the vehicle’s GPS."
        />
      )}
      <PatientCard trip={trip} />
      <Card>
        {trip.stops
          .filter(({ seq }) => seq !== stop.seq)
          .map((other) => (
            <StopSummary key={other.seq} trip={trip} stop={other} note={describeProgress(other)} />
          ))}
      </Card>
      <Row>
        <CallOfficeButton />
      </Row>
    </>
  );
}
