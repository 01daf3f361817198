import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { Spare } from '@ambufleet/core/api/candidates';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { openHandover } from '@ambufleet/core/handover';
import { dotted } from '../../text/format';
import { formatKm } from '../../text/travel';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface SparesProps {
  booking: Booking;
  spares: Spare[];
  onChoose: (spare: Spare, driverId: string | null) => void;
}

/** Vehicles with no driver on duty, in which the driver who is with the patient, or on the way, can carry on. */
export function Spares({ booking, spares, onChoose }: SparesProps) {
  const { driverId, driverName } = openHandover(booking) ?? booking;
  return (
    <Column gap="sm">
      <Text variant="strong">{`Or ${driverName} carries on in a spare`}</Text>
      <Text variant="caption">The rest of their shift moves to it.</Text>
      {spares.map((spare) => (
        <Row key={spare.vehicleId}>
          <Column grow gap="none">
            <Text>{spare.regNumber}</Text>
            <Text variant="caption">
              {dotted(
                VEHICLE_TYPE_NAMES[spare.type],
                spare.distanceKm !== null && `${formatKm(spare.distanceKm)} away`,
              )}
            </Text>
          </Column>
          <Button
            kind="secondary"
            size="small"
            label="Use spare"
            aria-label={`Use spare ${spare.regNumber}`}
            onPress={() => onChoose(spare, driverId)}
          />
        </Row>
      ))}
    </Column>
  );
}
