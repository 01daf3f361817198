import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { hasDeclinedHandover } from '@ambufleet/core/handover';
import { formatRupees } from '@ambufleet/core/money';
import { isUrgent } from '@ambufleet/core/urgency';
import Hospital from 'lucide-react-native/icons/hospital';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../data/session/useProfile';
import { dotted } from '../../text/format';
import { color, gap, tones } from '../../theme';
import { Badge } from '../../ui/Badge';
import { cardFrame } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { isAt, pickupToLocate } from '../familyLink/pickup';
import { PencilBadge } from '../plan/PlanNotes';
import { StatusBadge } from '../StatusBadge';
import { ArrivalLine } from './ArrivalLine';
import { EmergencyBadge } from './EmergencyBadge';
import { SeriesBadge } from './SeriesBadge';
import { tripTimeOf } from './seriesWording';
import { isCodeLocked, needsCall, needsDrop } from './standing';
import { fareOf, journeyOf, patientOf } from './wording';

function Trouble({ booking, now }: { booking: Booking; now: number }) {
  const desk = useProfile().user.role !== 'hospital';
  if (isCodeLocked(booking)) return <Badge tone="red" icon={Lock} label="Code locked" />;
  if (desk && needsCall(booking, now)) return <Badge tone="red" icon={Phone} label="Call driver" />;
  if (desk && hasDeclinedHandover(booking)) return <Badge tone="red" icon={Phone} label="Relief declined" />;
  if (needsDrop(booking) && (booking.dropAskedAt || booking.pickedUpAt))
    return <Badge tone="red" icon={Hospital} label="Drop needed" />;
  const { callerLocation } = booking;
  const pickup = pickupToLocate(booking);
  if (desk && callerLocation && pickup && !isAt(callerLocation, pickup))
    return <Badge tone="amber" icon={LocateFixed} label="Location sent" />;
  return booking.balance ? (
    <Badge
      tone="amber"
      label={`${formatRupees(Math.abs(booking.balance))} to ${booking.balance > 0 ? 'collect' : 'refund'}`}
    />
  ) : null;
}

interface BookingItemProps {
  booking: Booking;
  now: number;
  selected?: boolean;
  onPress: (id: string) => void;
}

export const BookingItem = memo(function BookingItem({ booking, now, selected, onPress }: BookingItemProps) {
  const trouble = <Trouble booking={booking} now={now} />;
  return (
    <Touchable
      aria-current={selected || undefined}
      onPress={() => onPress(booking.id)}
      style={[styles.item, selected && styles.selected, isUrgent(booking) && styles.urgent]}
    >
      <Row justify="space-between">
        <Text variant="cardTitle" numberOfLines={1}>
          {patientOf(booking)}
        </Text>
        <StatusBadge status={booking.status} />
      </Row>
      <Text numberOfLines={1}>{journeyOf(booking)}</Text>
      <Row justify="space-between">
        <Text variant="caption" numberOfLines={1}>
          {dotted(booking.number, tripTimeOf(booking, now), VEHICLE_TYPE_NAMES[booking.vehicleType])}
        </Text>
        {booking.status !== 'cancelled' && (
          <Text variant="strong" style={styles.fare}>
            {fareOf(booking)}
          </Text>
        )}
      </Row>
      <ArrivalLine booking={booking} />
      {booking.priority === 'emergency' || booking.seriesId ? (
        <Row wrap>
          <EmergencyBadge booking={booking} />
          <SeriesBadge booking={booking} />
          {trouble}
        </Row>
      ) : (
        trouble
      )}
      <PencilBadge booking={booking} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  item: { ...cardFrame, gap: gap.xs, paddingHorizontal: gap.lg, paddingVertical: gap.md },
  selected: { borderColor: color.text, backgroundColor: color.fill },
  urgent: { borderLeftColor: tones.red.solid, borderLeftWidth: 4, paddingLeft: gap.lg - 3 },
  fare: { flexShrink: 0 },
});
