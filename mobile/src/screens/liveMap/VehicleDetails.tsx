import { alertName } from '@ambufleet/core/api/alerts';
import type { VehicleCard } from '@ambufleet/core/api/fleet';
import { VEHICLE_TYPE_NAMES, type FleetVehicle } from '@ambufleet/core/api/vehicles';
import { MINUTE, SECOND, toMillis } from '@ambufleet/core/time';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Phone from 'lucide-react-native/icons/phone';
import { OpenAlerts } from '../../components/alerts/OpenAlerts';
import { QueryView, type Reading } from '../../components/QueryView';
import { coolingName, Readings, switchReading } from '../../components/tracking/Readings';
import { formatBack } from '../../components/tracking/returning';
import { isRefusal } from '../../data/api';
import { VehicleSymbol } from '../../map/VehicleSymbol';
import { useNow } from '../../platform/clock';
import { dotted, formatAgo, formatWhen } from '../../text/format';
import { formatSpeed } from '../../text/travel';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { callPhone } from '../../ui/callPhone';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { lookOf } from './fleetView';
import { MaintenanceButton } from './MaintenanceButton';
import { DetailPage } from './Panel';
import { PositionSource } from './PositionSource';
import { statusOf } from './rows';
import { TripSummary } from './TripSummary';

interface VehicleDetailsProps {
  /** From the fleet, so that the card opens at once, and offline too. */
  vehicle: FleetVehicle | undefined;
  card: Reading<VehicleCard>;
  /** Set while it is returning from an outstation drop. */
  backAt: string | undefined;
  following: boolean;
  /** Left out where there is nothing to follow on. */
  onFollow: ((following: boolean) => void) | undefined;
  onClose: () => void;
}

export function VehicleDetails({ vehicle, card, backAt, following, onFollow, onClose }: VehicleDetailsProps) {
  const now = useNow();
  const locality = card.data?.locality;
  return (
    <DetailPage
      title={vehicle?.regNumber ?? 'Vehicle'}
      subtitle={vehicle && dotted(VEHICLE_TYPE_NAMES[vehicle.type], locality && `Near ${locality}`)}
      symbol={
        vehicle && (
          <VehicleSymbol
            type={vehicle.type}
            look={lookOf(vehicle)}
            stale={vehicle.stale || Boolean(vehicle.assumed)}
          />
        )
      }
      closeLabel="Close the vehicle"
      onClose={onClose}
    >
      {vehicle && (
        <Column gap="sm">
          <Row>
            <Row grow wrap gap="xs">
              <Badge {...statusOf(vehicle, backAt)} />
              {vehicle.alerts.map((kind) => (
                <Badge key={kind} tone="red" label={alertName(kind, vehicle.type)} />
              ))}
            </Row>
            {onFollow && (
              <Chip
                icon={LocateFixed}
                label="Follow"
                selected={following}
                onPress={() => onFollow(!following)}
              />
            )}
          </Row>
          {backAt && <Text>{`Returning from an outstation drop. ${formatBack(backAt, now)}.`}</Text>}
          <Instruments vehicle={vehicle} />
          <PositionSource vehicle={vehicle} card={card.data} />
        </Column>
      )}
      {!vehicle && isRefusal(card.error) ? (
        <Text tone="muted">This vehicle is no longer in the fleet.</Text>
      ) : (
        <QueryView quiet query={card}>
          {(loaded) => (
            <>
              <Driver card={loaded} />
              <OpenAlerts key={loaded.vehicle.id} of={{ vehicleId: loaded.vehicle.id }} />
              {loaded.trip ? (
                <TripSummary trip={loaded.trip} />
              ) : (
                <MaintenanceButton vehicle={loaded.vehicle} />
              )}
            </>
          )}
        </QueryView>
      )}
    </DetailPage>
  );
}

function fixAge(lastFixAt: string | null, now: number): string {
  if (lastFixAt === null) return 'Never';
  const age = Math.max(0, now - toMillis(lastFixAt));
  return age < MINUTE ? `${Math.floor(age / SECOND)} s ago` : formatAgo(lastFixAt, now);
}

function Instruments({ vehicle }: { vehicle: FleetVehicle }) {
  const now = useNow(SECOND);
  return (
    <Readings
      readings={[
        { label: 'Speed', value: formatSpeed(vehicle.lastSpeedKmh) },
        switchReading('Ignition', vehicle.ignition),
        switchReading(coolingName(vehicle.type), vehicle.acOn, vehicle.alerts.includes('ac_off')),
        { label: 'Last fix', value: fixAge(vehicle.lastFixAt, now), trouble: vehicle.stale },
      ]}
    />
  );
}

function Driver({ card: { vehicle, driverPhone, phoneHeardAt, shiftEnd } }: { card: VehicleCard }) {
  const now = useNow();
  if (vehicle.driverName === null) return <Text tone="muted">No driver is on duty.</Text>;
  const shift =
    shiftEnd && toMillis(shiftEnd) > now
      ? `Shift ends ${formatWhen(shiftEnd, now).replace('Today ', '')}`
      : 'Shift has ended';
  return (
    <Row>
      <Column grow gap="none">
        <Text variant="cardTitle">{vehicle.driverName}</Text>
        <Text variant="caption">{shift}</Text>
        <Text variant="caption">
          {phoneHeardAt ? `Phone heard ${formatAgo(phoneHeardAt, now)}` : 'Phone not heard yet'}
        </Text>
      </Column>
      {driverPhone && (
        <Button
          kind="dark"
          size="small"
          icon={Phone}
          label="Call"
          aria-label={`Call ${vehicle.driverName}`}
          onPress={() => callPhone(driverPhone)}
        />
      )}
    </Row>
  );
}
