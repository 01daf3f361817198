import { alertName } from '@ambufleet/core/api/alerts';
import type { WaitingBooking } from '@ambufleet/core/api/fleet';
import { VEHICLE_TYPE_NAMES, type FleetVehicle } from '@ambufleet/core/api/vehicles';
import Clock from 'lucide-react-native/icons/clock';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { STATUSES } from '../../components/StatusBadge';
import { ASSUMED_AT } from '../../components/tracking/assumed';
import { formatBack } from '../../components/tracking/returning';
import { VehicleSymbol } from '../../map/VehicleSymbol';
import { dotted, formatAgo } from '../../text/format';
import { formatSpeed } from '../../text/travel';
import { gap, type Tone } from '../../theme';
import { Badge } from '../../ui/Badge';
import { IconDisc } from '../../ui/IconDisc';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { lookOf } from './fleetView';
import { waitOf } from './waiting';

export function statusOf(
  { state, free, bookingPriority }: FleetVehicle,
  backAt: string | undefined,
): { label: string; tone: Tone } {
  if (bookingPriority === 'emergency') return { label: 'Emergency', tone: 'red' };
  if (backAt) return { label: 'Returning', tone: 'amber' };
  if (state !== 'available') return STATUSES[state];
  return free ? { label: 'Free', tone: 'green' } : { label: 'Driver busy', tone: 'blue' };
}

function motionOf({ lastFixAt, stale, lastSpeedKmh, assumed }: FleetVehicle, now: number): string | null {
  if (assumed) return ASSUMED_AT[assumed.basis];
  if (lastFixAt === null) return 'No GPS yet';
  if (stale) return `Seen ${formatAgo(lastFixAt, now)}`;
  return lastSpeedKmh === null ? null : formatSpeed(lastSpeedKmh);
}

interface RowProps {
  symbol: ReactNode;
  title: string;
  detail: string;
  badge: { label: string; tone: Tone };
  onPress: () => void;
}

function FleetRow({ symbol, title, detail, badge, onPress }: RowProps) {
  return (
    <Touchable aria-label={dotted(title, badge.label, detail)} onPress={onPress} style={styles.row}>
      {symbol}
      <Column grow gap="none">
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {detail}
        </Text>
      </Column>
      <Badge {...badge} />
    </Touchable>
  );
}

export function VehicleRow({
  vehicle,
  backAt,
  now,
  onPress,
}: {
  vehicle: FleetVehicle;
  backAt: string | undefined;
  now: number;
  onPress: () => void;
}) {
  const { regNumber, type, stale, alerts, driverName, bookingNumber } = vehicle;
  const [alert, ...more] = alerts;
  return (
    <FleetRow
      symbol={<VehicleSymbol type={type} look={lookOf(vehicle)} stale={stale || Boolean(vehicle.assumed)} />}
      title={regNumber}
      detail={dotted(
        bookingNumber,
        backAt && formatBack(backAt, now),
        motionOf(vehicle, now),
        driverName ?? 'No driver',
      )}
      badge={
        alert
          ? { label: alertName(alert, type) + (more.length > 0 ? ` +${more.length}` : ''), tone: 'red' }
          : statusOf(vehicle, backAt)
      }
      onPress={onPress}
    />
  );
}

export function WaitingRow({
  booking,
  now,
  onPress,
}: {
  booking: WaitingBooking;
  now: number;
  onPress: () => void;
}) {
  const { short, overdue } = waitOf(booking.scheduledAt, now);
  const isEmergency = booking.priority === 'emergency';
  const tone = overdue || isEmergency ? 'red' : 'amber';
  return (
    <FleetRow
      symbol={<IconDisc icon={isEmergency ? Siren : Clock} tone={tone} />}
      title={dotted(booking.number, VEHICLE_TYPE_NAMES[booking.vehicleType])}
      detail={dotted(isEmergency && 'Emergency', booking.address)}
      badge={{ label: short, tone }}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    minHeight: 56,
    paddingHorizontal: gap.lg,
    paddingVertical: 6,
  },
});
