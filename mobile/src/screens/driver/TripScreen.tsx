import { isIncoming, nextStep } from '@ambufleet/core/nextStep';
import Ambulance from 'lucide-react-native/icons/ambulance';
import { ErasureNotice } from '../../components/bookings/ErasureNotice';
import { QueryView } from '../../components/QueryView';
import { StatusBadge } from '../../components/StatusBadge';
import { selectTrips } from '../../data/offline/slices';
import { useRecentlyCompleted, useDevice, useSync } from '../../data/queries/driver';
import { go, useParams } from '../../navigation/go';
import { useT } from '../../text/i18n';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Costs } from './Costs';
import { Journey } from './Journey';
import { LatestMessage } from './LatestMessage';
import { AdvanceNotice, AlreadyPaidNotice } from './MoneyNotices';
import { NextStepButtons } from './NextStepButtons';
import { QueueNotices } from './QueueNotices';
import { Settlement } from './Settlement';
import { SharingBadge, SharingRequest } from './Sharing';
import { SosButton, SosNotice } from './Sos';
import { EmergencyBanner } from './Urgency';

export function TripScreen() {
  const t = useT();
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
      title={trip?.number ?? t('trip.title')}
      actions={<SosButton />}
      footer={held && <NextStepButtons trip={held} />}
    >
      <SosNotice />
      {trip && <EmergencyBanner trip={trip} />}
      <Row wrap>
        {trip && <StatusBadge status={trip.status} />}
        <SharingBadge />
      </Row>
      <QueryView query={sync}>
        {() => (
          <>
            {anotherWaits && (
              <Notice
                tone="red"
                message={t('trip.anotherWaits')}
                action={<Button size="small" label={t('trip.seeIt')} onPress={() => go('DriverHome')} />}
              />
            )}
            <QueueNotices />
            <LatestMessage />
            {trip && <AlreadyPaidNotice trip={trip} />}
            {next && ('stop' in next ? <Journey trip={trip} stop={next.stop} /> : <Settlement trip={trip} />)}
            {trip && <AdvanceNotice trip={trip} />}
            {held && !isIncoming(held) && <Costs trip={held} />}
            {next && 'stop' in next && <SharingRequest />}
            {trip && <ErasureNotice booking={trip} />}
            {!trip && (
              <EmptyState
                icon={Ambulance}
                title={t('trip.gone')}
                message={t('trip.goneNote')}
                action={{ label: t('step.awaitFare'), onPress: () => go('DriverHome') }}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
