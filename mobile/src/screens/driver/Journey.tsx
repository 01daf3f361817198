import type { Booking, Stop } from '@ambufleet/core/api/bookingRecord';
import { distanceKm, roundKm } from '@ambufleet/core/geo';
import { openHandover } from '@ambufleet/core/handover';
import { awaitsDrop } from '@ambufleet/core/stops';
import Phone from 'lucide-react-native/icons/phone';
import { CodeTriesNotice } from '../../components/bookings/CodeTriesNotice';
import { useNow } from '../../platform/clock';
import { dotted, formatTime } from '../../text/format';
import { t, useT } from '../../text/i18n';
import { Button } from '../../ui/Button';
import { callPhone } from '../../ui/callPhone';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { BookedExtras } from './BookedExtras';
import { CallOfficeButton } from './CallOfficeButton';
import { HandoverSummary } from './HandoverSummary';
import { NavigateButton } from './NavigateButton';
import { AskDropButton, OpenDrop } from './OpenDrop';
import { roadAhead } from './roadAhead';
import { StopSummary } from './StopSummary';
import { PatientNeeds } from './Urgency';
import { useWhereabouts } from './useWhereabouts';

function describeProgress({ arrivedAt, leftAt }: Stop): string | null {
  if (leftAt) return t('stop.leftAt', { time: formatTime(leftAt) });
  return arrivedAt && t('stop.arrivedAt', { time: formatTime(arrivedAt) });
}

function PatientCard({ trip }: { trip: Booking }) {
  const { patientName, patientAge, patientSex, patientPhone, condition } = trip;
  const t = useT();
  return (
    <Card>
      <Column gap="xs">
        <Text variant="eyebrow">{t('patient.title')}</Text>
        <Text variant="cardTitle">
          {dotted(
            patientName ?? t('patient.nameUnknown'),
            patientAge !== null && t('patient.age', { age: patientAge }),
            patientSex !== 'unknown' && t(`patient.${patientSex}`),
          )}
        </Text>
        {!!condition && <Text>{condition}</Text>}
      </Column>
      <PatientNeeds trip={trip} />
      <BookedExtras trip={trip} />
      {!!patientPhone && (
        <Button
          kind="secondary"
          icon={Phone}
          label={t('patient.call')}
          onPress={() => callPhone(patientPhone)}
        />
      )}
    </Card>
  );
}

/** Until the drop: where to go, who to fetch, and the other stops. */
export function Journey({ trip, stop }: { trip: Booking; stop: Stop | null }) {
  const t = useT();
  const { position, refused } = useWhereabouts();
  const handover = openHandover(trip);
  const place = handover ? handover.place : stop;
  const now = useNow();
  const road = stop && !handover ? roadAhead(trip, stop, position, now) : null;
  const away = position && place && t('trip.kmDirect', { km: roundKm(distanceKm(position, place)) });
  return (
    <>
      <Card>
        {handover ? (
          <HandoverSummary trip={trip} handover={handover} note={away} />
        ) : stop ? (
          <StopSummary prominent trip={trip} stop={stop} note={describeProgress(stop) ?? away} />
        ) : (
          <OpenDrop prominent trip={trip} />
        )}
        {road && (
          <Text variant="strong">{road.name ? t('stop.via', { name: road.name }) : t('stop.otherRoad')}</Text>
        )}
        {/* A spot by the roadside has no address that a map app could find. */}
        {place && (
          <NavigateButton to={{ ...place, through: road?.through }} locationRefused={refused && !handover} />
        )}
      </Card>
      <CodeTriesNotice booking={trip} advice={t('code.askNew')} />
      {refused && !handover && <Notice tone="amber" message={t('trip.locationOff')} />}
      <PatientCard trip={trip} />
      <Card>
        {trip.stops
          .filter(({ seq }) => handover || seq !== stop?.seq)
          .map((other) => (
            <StopSummary key={other.seq} trip={trip} stop={other} note={describeProgress(other)} />
          ))}
        {awaitsDrop(trip.stops) && (handover || stop) && (
          <>
            <OpenDrop trip={trip} />
            <AskDropButton trip={trip} kind="secondary" />
          </>
        )}
      </Card>
      <Row>
        <CallOfficeButton />
      </Row>
    </>
  );
}
