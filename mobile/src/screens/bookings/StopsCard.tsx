import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { nameStop } from '@ambufleet/core/nextStep';
import { StyleSheet } from 'react-native';
import { dotted, formatTime } from '../../text/format';
import { color } from '../../theme';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const SOURCES = { road: 'by road', manual: 'as typed', estimate: 'estimated' };

export function StopsCard({ booking }: { booking: Booking }) {
  const { stops, routeKm, source } = booking;
  return (
    <Card
      title="Stops"
      action={
        source && routeKm !== null && <Text variant="caption">{`${routeKm} km ${SOURCES[source]}`}</Text>
      }
    >
      {stops.length === 0 && (
        <Text tone="muted">The addresses were erased when this booking was anonymised.</Text>
      )}
      {stops.map((stop) => (
        <Row key={stop.seq} gap="md" align="flex-start">
          <Text
            aria-hidden
            variant="strong"
            tone="onDark"
            align="center"
            style={[styles.disc, { backgroundColor: color[stop.kind] }]}
          >
            {stop.seq}
          </Text>
          <Column grow gap="none">
            <Text variant="strong" selectable>
              {stop.address}
            </Text>
            {stop.directions !== null && <Text selectable>{stop.directions}</Text>}
            <Text variant="caption">
              {dotted(
                nameStop(booking, stop),
                stop.boards && stops.length > 2 && 'patient boards',
                stop.approximate && 'approximate pin',
                stop.arrivedAt && `arrived ${formatTime(stop.arrivedAt)}`,
                stop.leftAt && `left ${formatTime(stop.leftAt)}`,
              )}
            </Text>
            {stop.kind === 'drop' &&
              booking.diversions?.map(({ from, at }, index) => (
                <Text key={index} variant="caption">{`Diverted from ${from} at ${formatTime(at)}`}</Text>
              ))}
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  disc: { width: 22, flexShrink: 0, overflow: 'hidden', borderRadius: 11, fontSize: 12, lineHeight: 22 },
});
