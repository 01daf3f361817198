import { isIncoming, nextStep } from '@ambufleet/core/nextStep';
import Ambulance from 'lucide-react-native/icons/ambulance';
import { ErasureNotice } from '../../components/bookings/ErasureNotice';
import { QueryView } from '../../components/QueryView';
import { StatusBadge } from '../../components/StatusBadge';
import { selectTrips } from '../../data/offline/slices';
import { useRecentlyCompleted, useDevice, useSync } from '../../data/queries/driver';
import { go, useParams } from '../../navigation/go';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Journey } from './Journey';
import { LatestMessage } from './LatestMessage';
import { AlreadyPaidNotice } from './MoneyNotices';
import { NextStepButtons } from './NextStepButtons';
import { QueueNotices } from './QueueNotices';
import { Settlement } from './Settlement';

export function TripScreen() {
  const [{ id }] = useParams('DriverTrip');
  const sync = useSync();
  const trips = useDevice(selectTrips);
  const anotherWaits = trips.some((trip) => trip.id !== id && isIncoming(trip));
  const held = trips.find((trip) => trip.id === id);
  const completed = useRecentlyCompleted().data?.find((trip) => trip.id === id);
  const trip = held ?? completed;
  const next = trip && nextStep(trip);

  return (
    <Screen
      width="form"
      title={trip?.number ?? 'Trip'}
      actions={trip && <StatusBadge status={trip.status} />}
      footer={held && <NextStepButtons trip={held} />}
    >
      <QueryView query={sync}>
        {() => (
          <>
            {anotherWaits && (
              <Notice
                tone="red"
                message="A new trip is waiting for you."
                action={<Button size="small" label="See it" onPress={() => go('DriverHome')} />}
              />
            )}
            <QueueNotices />
            <LatestMessage />
            {trip && <AlreadyPaidNotice trip={trip} />}
            {next && ('stop' in next ? <Journey trip={trip} stop={next.stop} /> : <Settlement trip={trip} />)}
            {trip && <ErasureNotice booking={trip} />}
            {!trip && (
              <EmptyState
                icon={Ambulance}
                title="This trip is no longer with you"
                message="It was declined, cancelled, closed by the office or given to another crew."
                action={{ label: 'Back to home', onPress: () => go('DriverHome') }}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
