import type { Booking, Stop } from '@ambufleet/core/api/bookingRecord';
import { fitRoad } from '@ambufleet/core/roadChoice';
import { pickupsOf } from '@ambufleet/core/stops';
import { MINUTE } from '@ambufleet/core/time';
import { measureWait } from '@ambufleet/core/waiting';
import { StyleSheet } from 'react-native';
import { nameStop } from '../../components/bookings/wording';
import { dotted, formatTime } from '../../text/format';
import { nameCarriageway, nameRoad } from '../../text/road';
import { color } from '../../theme';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const SOURCES = { road: 'by road', manual: 'as typed', estimate: 'estimated' };

/** Says why the minutes billed are fewer than the stop's times suggest. */
function describeTimeAway(stop: Stop, { scheduledAt }: Booking): string | null {
  const away = Math.floor((stop.meter?.awayMs ?? 0) / MINUTE);
  if (away === 0) return null;
  return `elsewhere for ${away} min, so waited ${measureWait(stop, scheduledAt).recorded}`;
}

export function StopsCard({ booking }: { booking: Booking }) {
  const { stops, routeKm, source } = booking;
  const chosen = fitRoad(booking.road, stops);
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
                stop.boards && pickupsOf(stops).length > 1 && 'patient boards',
                stop.carriageway && nameCarriageway(stop.carriageway).toLowerCase(),
                stop.approximate && 'approximate pin',
                chosen && stops[chosen.leg + 1] === stop && nameRoad(chosen.road),
                stop.arrivedAt && `arrived ${formatTime(stop.arrivedAt)}`,
                stop.leftAt && `left ${formatTime(stop.leftAt)}`,
                describeTimeAway(stop, booking),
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
