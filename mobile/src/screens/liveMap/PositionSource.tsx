import type { VehicleCard } from '@ambufleet/core/api/fleet';
import type { FleetVehicle } from '@ambufleet/core/api/vehicles';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { ASSUMED_AT } from '../../components/tracking/assumed';
import { formatKm } from '../../text/travel';
import { color } from '../../theme';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

function describe({ source, gpsDeviceId }: FleetVehicle): string {
  if (source === 'tracker') return 'Position from its tracker';
  if (source === 'phone')
    return `Position from the driver’s phone${gpsDeviceId ? ', as its tracker is silent' : ''}`;
  return 'No position yet. It appears when its driver goes on duty in the app.';
}

/** Says what the marker rests on. */
export function PositionSource({ vehicle, card }: { vehicle: FleetVehicle; card: VehicleCard | undefined }) {
  const { source, assumed, homeStand } = vehicle;
  if (assumed) {
    const stand = assumed.basis === 'home_stand' && homeStand ? `${homeStand.address}. ` : '';
    return (
      <Notice
        tone="amber"
        icon={MapPinOff}
        title={ASSUMED_AT[assumed.basis]}
        message={`${stand}No tracker or phone gives its position.`}
      />
    );
  }
  const Icon = source === null ? MapPinOff : source === 'phone' ? Smartphone : SatelliteDish;
  const apartKm = card?.phoneApartKm ?? null;
  return (
    <>
      <Row>
        <Icon size={16} color={color.muted} />
        <Text variant="caption" style={{ flexShrink: 1 }}>
          {describe(vehicle)}
        </Text>
      </Row>
      {apartKm !== null && (
        <Notice
          tone="amber"
          icon={Smartphone}
          message={
            source === 'phone'
              ? `The phone was ${formatKm(apartKm)} from the tracker, so it may not be in the vehicle.`
              : `The driver’s phone is ${formatKm(apartKm)} from the vehicle.`
          }
        />
      )}
    </>
  );
}
