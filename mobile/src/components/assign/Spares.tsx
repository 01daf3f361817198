import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { Spare } from '@ambufleet/core/api/candidates';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import type { Point } from '@ambufleet/core/geo';
import { hasDeclinedHandover } from '@ambufleet/core/handover';
import { useCandidates } from '../../data/queries/fleet';
import { dotted } from '../../text/format';
import { formatKm } from '../../text/travel';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface SparesProps {
  booking: Booking;
  near?: Point | null;
  disabled: boolean;
  onChoose: (spare: Spare) => void;
}

/** Vehicles with no driver on duty, in which the trip's own driver can carry on. */
export function Spares({ booking, near, disabled, onChoose }: SparesProps) {
  const spares = useCandidates(booking.id, near).data?.spares ?? [];
  if (spares.length === 0 || hasDeclinedHandover(booking)) return null;
  return (
    <Column gap="sm">
      <Text variant="strong">{`Or ${booking.driverName} carries on in a spare`}</Text>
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
            disabled={disabled}
            onPress={() => onChoose(spare)}
          />
        </Row>
      ))}
    </Column>
  );
}
