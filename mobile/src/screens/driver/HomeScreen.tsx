import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { isActive } from '@ambufleet/core/bookingStatus';
import { openHandover } from '@ambufleet/core/handover';
import { formatRupees } from '@ambufleet/core/money';
import { nextStep } from '@ambufleet/core/nextStep';
import { awaitsDrop } from '@ambufleet/core/stops';
import Ambulance from 'lucide-react-native/icons/ambulance';
import { CodeTriesNotice } from '../../components/bookings/CodeTriesNotice';
import { QueryView } from '../../components/QueryView';
import { StatusBadge } from '../../components/StatusBadge';
import { useRingsWhenLocked } from '../../data/duty/sharing';
import { awaitsMoney, isOpen } from '../../data/offline/localTrip';
import { selectTrips } from '../../data/offline/slices';
import { useRecentlyCompleted, useDevice, useSync } from '../../data/queries/driver';
import { useProfile } from '../../data/session/useProfile';
import { go } from '../../navigation/go';
import { useNow } from '../../platform/clock';
import { dotted, formatWhen } from '../../text/format';
import { useT } from '../../text/i18n';
import { color } from '../../theme';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { BookedExtras } from './BookedExtras';
import { CallOfficeButton } from './CallOfficeButton';
import { CashCard } from './CashCard';
import { HandoverSummary } from './HandoverSummary';
import { LatestMessage } from './LatestMessage';
import { NextStepButtons } from './NextStepButtons';
import { OpenDrop } from './OpenDrop';
import { PhoneCheck } from './PhoneCheck';
import { PlannedRuns } from './PlannedRuns';
import { QueueNotices } from './QueueNotices';
import { SharingBadge, SharingRequest } from './Sharing';
import { ShiftCard } from './ShiftCard';
import { SosButton, SosNotice } from './Sos';
import { StopSummary } from './StopSummary';
import { UpdateNotice } from './UpdateNotice';
import { EmergencyBanner, PatientNeeds } from './Urgency';

function open({ id }: Booking): void {
  go('DriverTrip', { id });
}

function ActiveTripCard({ trip }: { trip: Booking }) {
  const t = useT();
  const now = useNow();
  const next = nextStep(trip);
  const incoming = next.kind === 'accept';
  const handover = openHandover(trip);
  const seq = 'stop' in next ? (next.stop?.seq ?? trip.stops.length + 1) : 1;
  return (
    <Card
      title={t(incoming ? 'home.newTrip' : 'home.currentTrip', { number: trip.number })}
      action={!incoming && <StatusBadge status={trip.status} />}
      style={incoming && { borderColor: color.brand, borderWidth: 2 }}
    >
      <EmergencyBanner trip={trip} />
      <Text tone="muted">
        {dotted(
          trip.planned && t('home.pickupAt', { when: formatWhen(trip.scheduledAt, now) }),
          trip.seriesId && t(trip.returnOf ? 'home.seriesReturn' : 'home.series'),
          t(`vehicleType.${trip.vehicleType}`),
          trip.routeKm !== null && t('home.km', { km: trip.routeKm }),
          trip.condition,
        )}
      </Text>
      <CodeTriesNotice booking={trip} advice={t('code.askNewEarly')} />
      {handover && <HandoverSummary trip={trip} handover={handover} />}
      {trip.stops.slice(seq - 1).map((stop) => (
        <StopSummary key={stop.seq} trip={trip} stop={stop} prominent={!handover && stop.seq === seq} />
      ))}
      {awaitsDrop(trip.stops) && <OpenDrop trip={trip} />}
      <PatientNeeds trip={trip} />
      <BookedExtras trip={trip} />
    </Card>
  );
}

function TripList({ title, trips }: { title: string; trips: Booking[] }) {
  const t = useT();
  if (trips.length === 0) return null;
  return (
    <Card flush title={title}>
      {trips.map((trip) => {
        const amount = awaitsMoney(trip) ? trip.balance : trip.fareFinal;
        return (
          <ListRow
            key={trip.id}
            title={dotted(trip.number, trip.patientName)}
            detail={
              awaitsMoney(trip) && trip.inReview
                ? t('home.inReview', { amount: formatRupees(trip.inReview) })
                : trip.stops.at(-1)?.address
            }
            trailing={
              <Text variant="cardTitle">{amount === null ? t('fare.pending') : formatRupees(amount)}</Text>
            }
            onPress={() => open(trip)}
          />
        );
      })}
    </Card>
  );
}

function MainButtons({ trip }: { trip: Booking }) {
  const t = useT();
  if (nextStep(trip).kind === 'accept') return <NextStepButtons trip={trip} onAccepted={() => open(trip)} />;
  return <Button size="large" label={t('home.continueTrip')} onPress={() => open(trip)} />;
}

export function HomeScreen() {
  const t = useT();
  const { user, organisation } = useProfile();
  const sync = useSync();
  const trips = useDevice(selectTrips);
  const duty = useDevice(({ snapshot }) => snapshot.duty);
  const whileOnDuty = useRingsWhenLocked() ? 'home.noTripWhenLocked' : 'home.noTripOnDuty';
  const active = trips.find(({ status }) => isActive(status));
  const earlier = (useRecentlyCompleted().data ?? []).filter(
    ({ id }) => !trips.some((trip) => trip.id === id),
  );
  const completed = [...trips.filter((trip) => trip.status === 'completed' && !isOpen(trip)), ...earlier];

  return (
    <Screen
      dark
      width="form"
      eyebrow={organisation.name}
      title={user.name}
      actions={<SosButton />}
      footer={active && <MainButtons key={active.assignmentId} trip={active} />}
    >
      <SosNotice />
      <SharingBadge />
      <QueryView query={sync}>
        {() => (
          <>
            {active && <ActiveTripCard trip={active} />}
            <QueueNotices />
            <LatestMessage />
            {!active && <UpdateNotice />}
            {(active || duty?.onDuty) && <SharingRequest />}
            {!active && (
              <EmptyState
                icon={Ambulance}
                title={t('home.noTrip')}
                message={t(duty?.onDuty ? whileOnDuty : 'home.noTripOffDuty')}
              />
            )}
            <Row>
              <CallOfficeButton />
            </Row>
            <TripList title={t('home.toCollect')} trips={trips.filter(awaitsMoney)} />
            <PlannedRuns activeTripId={active?.id} />
            <CashCard />
            <PhoneCheck />
            {duty && <ShiftCard duty={duty} />}
            <TripList title={t('home.completed')} trips={completed} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
