import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { isActive } from '@ambufleet/core/bookingStatus';
import { openHandover } from '@ambufleet/core/handover';
import { formatRupees } from '@ambufleet/core/money';
import { isIncoming, nextStep } from '@ambufleet/core/nextStep';
import Ambulance from 'lucide-react-native/icons/ambulance';
import { CodeTriesNotice } from '../../components/bookings/CodeTriesNotice';
import { QueryView } from '../../components/QueryView';
import { StatusBadge } from '../../components/StatusBadge';
import { awaitsMoney, isOpen } from '../../data/offline/localTrip';
import { selectTrips } from '../../data/offline/slices';
import { useRecentlyCompleted, useDevice, useSync } from '../../data/queries/driver';
import { useProfile } from '../../data/session/useProfile';
import { go } from '../../navigation/go';
import { useNow } from '../../platform/clock';
import { dotted, formatWhen } from '../../text/format';
import { color } from '../../theme';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { CallOfficeButton } from './CallOfficeButton';
import { HandoverSummary } from './HandoverSummary';
import { LatestMessage } from './LatestMessage';
import { NextStepButtons } from './NextStepButtons';
import { QueueNotices } from './QueueNotices';
import { ShiftCard } from './ShiftCard';
import { StopSummary } from './StopSummary';

function open({ id }: Booking): void {
  go('DriverTrip', { id });
}

function ActiveTripCard({ trip }: { trip: Booking }) {
  const now = useNow();
  const next = nextStep(trip);
  const incoming = next.kind === 'accept';
  const handover = openHandover(trip);
  const seq = 'stop' in next ? next.stop.seq : 1;
  return (
    <Card
      title={`${incoming ? 'New trip' : 'Current trip'} ${trip.number}`}
      action={!incoming && <StatusBadge status={trip.status} />}
      style={incoming && { borderColor: color.brand, borderWidth: 2 }}
    >
      <Text tone="muted">
        {dotted(
          trip.planned && `Pickup ${formatWhen(trip.scheduledAt, now)}`,
          trip.vehicleType,
          trip.routeKm !== null && `${trip.routeKm} km`,
          trip.condition,
        )}
      </Text>
      <CodeTriesNotice booking={trip} advice="Ask your dispatcher for a new one before you arrive." />
      {handover && <HandoverSummary trip={trip} handover={handover} />}
      {trip.stops.slice(seq - 1).map((stop) => (
        <StopSummary key={stop.seq} trip={trip} stop={stop} prominent={!handover && stop.seq === seq} />
      ))}
      {incoming && handover && <CallOfficeButton />}
    </Card>
  );
}

function TripList({ title, trips }: { title: string; trips: Booking[] }) {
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
                ? `${formatRupees(trip.inReview)} is already paid, and in review`
                : trip.stops.at(-1)?.address
            }
            trailing={
              <Text variant="cardTitle">{amount === null ? 'Fare pending' : formatRupees(amount)}</Text>
            }
            onPress={() => open(trip)}
          />
        );
      })}
    </Card>
  );
}

function MainButtons({ trip }: { trip: Booking }) {
  if (isIncoming(trip)) return <NextStepButtons trip={trip} onAccepted={() => open(trip)} />;
  return <Button size="large" label="Continue trip" onPress={() => open(trip)} />;
}

export function HomeScreen() {
  const { user, organisation } = useProfile();
  const sync = useSync();
  const trips = useDevice(selectTrips);
  const duty = useDevice(({ snapshot }) => snapshot.duty);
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
      footer={active && <MainButtons key={active.assignmentId} trip={active} />}
    >
      <QueryView query={sync}>
        {() => (
          <>
            {active && <ActiveTripCard trip={active} />}
            <QueueNotices />
            <LatestMessage />
            {!active && (
              <EmptyState
                icon={Ambulance}
                title="No trip assigned"
                message={
                  duty?.onDuty
                    ? 'Keep this app open. It vibrates when a trip comes.'
                    : 'Trips come only while you are on duty.'
                }
              />
            )}
            <TripList title="Money to collect" trips={trips.filter(awaitsMoney)} />
            {duty && <ShiftCard duty={duty} />}
            <TripList title="Recently completed" trips={completed} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
