import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { STATUS_NAMES } from '@ambufleet/core/bookingStatus';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { CANCEL_REASON_NAMES } from '../../components/bookings/wording';
import { formatTime } from '../../text/format';
import { color, gap, tones } from '../../theme';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

function stepsOf(booking: Booking) {
  const booked = { name: 'Booked', at: booking.createdAt };
  const dispatched = {
    name: STATUS_NAMES.dispatched,
    at: booking.status === 'pending' ? null : booking.dispatchedAt,
  };
  if (booking.status === 'cancelled')
    return [
      booked,
      ...(dispatched.at ? [dispatched] : []),
      { name: STATUS_NAMES.cancelled, at: booking.cancelledAt },
    ];
  return [
    booked,
    dispatched,
    { name: STATUS_NAMES.picked_up, at: booking.pickedUpAt },
    { name: STATUS_NAMES.dropped, at: booking.droppedAt },
    { name: STATUS_NAMES.completed, at: booking.completedAt },
  ];
}

export function Timeline({ booking }: { booking: Booking }) {
  const steps = stepsOf(booking);
  return (
    <Card style={styles.card}>
      <Row role="list" aria-label="Timeline" gap="none" align="flex-start">
        {steps.map(({ name, at }, index) => {
          const Mark = name === STATUS_NAMES.cancelled ? X : Check;
          const ink = at ? tones[Mark === X ? 'grey' : 'green'].solid : color.line;
          return (
            <View key={name} role="listitem" style={styles.step}>
              {index > 0 && <View style={[styles.link, { backgroundColor: ink }]} />}
              <View style={[styles.disc, { borderColor: ink, backgroundColor: at ? ink : color.surface }]}>
                {at && <Mark size={13} strokeWidth={3} color={color.onDark} />}
              </View>
              <Text variant="strong" tone={at ? 'plain' : 'muted'} align="center" style={styles.name}>
                {name}
              </Text>
              {at && <Text variant="caption">{formatTime(at)}</Text>}
            </View>
          );
        })}
      </Row>
      {booking.cancelReason && (
        <Text variant="caption" align="center">
          Reason: {CANCEL_REASON_NAMES[booking.cancelReason]}
        </Text>
      )}
    </Card>
  );
}

const DISC = 22;

const styles = StyleSheet.create({
  card: { paddingHorizontal: gap.xs },
  step: { flex: 1, alignItems: 'center' },
  link: {
    position: 'absolute',
    top: DISC / 2 - 1,
    left: '-50%',
    right: '50%',
    height: 2,
    marginHorizontal: DISC / 2 + 3,
  },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC / 2,
    borderWidth: 2,
  },
  name: { marginTop: gap.xs, fontSize: 11 },
});
