import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { isActive } from '@ambufleet/core/bookingStatus';
import { dropOf } from '@ambufleet/core/stops';
import Clock from 'lucide-react-native/icons/clock';
import Siren from 'lucide-react-native/icons/siren';
import { AlreadyMoved } from '../../components/assign/AssignSheet';
import { CandidateList } from '../../components/assign/CandidateList';
import { QueryView, type Reading } from '../../components/QueryView';
import { go } from '../../navigation/go';
import { dotted } from '../../text/format';
import { Button } from '../../ui/Button';
import { IconDisc } from '../../ui/IconDisc';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { DetailPage } from './Panel';
import { waitOf } from './waiting';

interface BookingDetailsProps {
  query: Reading<Booking>;
  now: number;
  onVehicle: (vehicleId: string) => void;
  /** Its assignment was undone, so it needs its candidates again. */
  onReopen: () => void;
  onClose: () => void;
}

/** A waiting booking with its candidates, to assign on the spot. */
export function BookingDetails({ query, now, onVehicle, onReopen, onClose }: BookingDetailsProps) {
  const held = query.data;
  const wait = held?.status === 'pending' ? waitOf(held.scheduledAt, now) : undefined;
  const isEmergency = held?.priority === 'emergency';
  const showVehicle = ({ vehicleId }: Booking) => vehicleId && onVehicle(vehicleId);
  return (
    <DetailPage
      title={held?.number ?? 'Booking'}
      subtitle={held && dotted(isEmergency && 'Emergency', VEHICLE_TYPE_NAMES[held.vehicleType], wait?.long)}
      symbol={
        <IconDisc icon={isEmergency ? Siren : Clock} tone={wait?.overdue || isEmergency ? 'red' : 'amber'} />
      }
      closeLabel="Close the booking"
      onClose={onClose}
    >
      <QueryView quiet query={query}>
        {(booking) => (
          <>
            <Column gap="none">
              <Text variant="strong">{booking.stops[0]?.address}</Text>
              <Text variant="caption" numberOfLines={2}>
                {dotted(
                  booking.stops.length > 0 &&
                    `To ${dropOf(booking.stops)?.address ?? 'a drop still to be set'}`,
                  booking.seriesId && (booking.returnOf ? 'Return in a series' : 'Part of a series'),
                  booking.condition,
                )}
              </Text>
            </Column>
            {wait ? (
              <CandidateList
                key={booking.id}
                booking={booking}
                onAssigned={showVehicle}
                onUndone={onReopen}
              />
            ) : (
              <AlreadyMoved booking={booking} />
            )}
            {isActive(booking.status) && (
              <Button
                kind="dark"
                size="small"
                label="Show the vehicle"
                onPress={() => showVehicle(booking)}
              />
            )}
            <Button
              kind="secondary"
              size="small"
              label="Open booking"
              onPress={() => go('Booking', { id: booking.id })}
            />
          </>
        )}
      </QueryView>
    </DetailPage>
  );
}
