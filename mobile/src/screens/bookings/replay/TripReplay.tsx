import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { TripTrack } from '@ambufleet/core/api/fleet';
import { formatIst, MINUTE } from '@ambufleet/core/time';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RouteOff from 'lucide-react-native/icons/route-off';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { QueryView } from '../../../components/QueryView';
import { headingWhileMoving } from '../../../components/tracking/heading';
import { LineKey } from '../../../components/tracking/LineKey';
import { coolingName, Readings, switchReading } from '../../../components/tracking/Readings';
import { lineOnMap, stopsOnMap } from '../../../components/tracking/tripDrawing';
import { useBooking } from '../../../data/queries/bookings';
import { useTripTrack } from '../../../data/queries/fleet';
import { MapCanvas } from '../../../map/MapCanvas';
import type { MapLine, MapVehicle } from '../../../map/types';
import { dotted, formatTime } from '../../../text/format';
import { formatEta, formatKm, formatSpeed } from '../../../text/travel';
import { corner } from '../../../theme';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Scrubber } from './Scrubber';
import { indexAt, sampleAt, stretches, toSamples } from './timeline';
import { usePlayback } from './usePlayback';

const MOST_JUMPS = 6;

/** A finished trip, played back from its GPS fixes. For admins and dispatchers. */
export function TripReplay({ bookingId }: { bookingId: string }) {
  const track = useTripTrack(bookingId);
  const booking = useBooking(bookingId).data;
  return (
    <Card title="Trip replay">
      <QueryView quiet query={track}>
        {(loaded) =>
          loaded.points.length < 2 ? (
            <Text tone="muted">No GPS track was recorded for this trip.</Text>
          ) : (
            booking && <Player key={bookingId} track={loaded} booking={booking} />
          )
        }
      </QueryView>
    </Card>
  );
}

function Player({ track, booking }: { track: TripTrack; booking: Booking }) {
  const { vehicleType, pickedUpAt } = booking;
  const samples = useMemo(() => toSamples(track.points), [track]);
  const offRoute = useMemo(() => stretches(samples, (sample) => sample.offRoute), [samples]);
  // An empty vehicle needs no AC.
  const acOff = useMemo(
    () => stretches(samples, ({ acOn, at }) => acOn === false && pickedUpAt !== null && at >= pickedUpAt),
    [samples, pickedUpAt],
  );
  const start = samples[0]?.time ?? 0;
  const end = samples.at(-1)?.time ?? 0;
  const { time, playing, toggle, seek } = usePlayback(start, end);

  const stops = useMemo(() => stopsOnMap(booking.stops), [booking.stops]);
  const planned = useMemo(
    (): MapLine[] => [
      ...track.otherPolylines.flatMap((polyline, index) =>
        lineOnMap('approach', polyline, `approach:${index}`),
      ),
      ...lineOnMap('route', track.routePolyline),
      ...offRoute.map(({ from, samples: points }): MapLine => ({
        id: `off:${from}`,
        kind: 'offRoute',
        points,
      })),
    ],
    [track, offRoute],
  );
  const camera = useMemo(() => ({ key: 'trip', points: [...samples, ...stops] }), [samples, stops]);
  const sample = sampleAt(samples, time);
  if (!sample) return null;

  const trail: MapLine = {
    id: 'trail',
    kind: 'trail',
    points: [...samples.slice(0, indexAt(samples, time) + 1), sample],
  };
  const vehicle: MapVehicle = {
    id: 'replayed',
    lat: sample.lat,
    lon: sample.lon,
    regNumber: booking.regNumber ?? '',
    type: vehicleType,
    look: 'busy',
    heading: headingWhileMoving(sample.heading, sample.speedKmh),
    stale: false,
    alert: sample.offRoute,
  };
  const cooling = coolingName(vehicleType);
  const readings = [
    { label: 'Time', value: formatIst(time, 'HH:mm:ss') },
    { label: 'Speed', value: formatSpeed(sample.speedKmh) },
    switchReading(
      cooling,
      sample.acOn,
      sample.acOn === false && acOff.some(({ from, to }) => from <= time && time <= to),
    ),
    {
      label: 'Route',
      value: !track.routePolyline ? 'None' : sample.offRoute ? 'Off route' : 'On route',
      trouble: sample.offRoute,
    },
  ];

  return (
    <>
      <Text variant="caption">
        {dotted(
          `${formatTime(start)} to ${formatTime(end)}`,
          formatEta((end - start) / MINUTE),
          `${formatKm(track.travelledKm)} driven`,
        )}
      </Text>
      <MapCanvas
        label="Replay of the trip"
        style={styles.map}
        camera={camera}
        lines={[...planned, trail]}
        stops={stops}
        vehicles={[vehicle]}
        selectedVehicleId={vehicle.id}
      />
      <LineKey kinds={offRoute.length > 0 ? ['route', 'trail', 'offRoute'] : ['route', 'trail']} />
      <Row gap="md">
        <IconButton
          kind="dark"
          icon={playing ? Pause : Play}
          label={playing ? 'Pause' : 'Play'}
          onPress={toggle}
        />
        <Scrubber
          samples={samples}
          offRoute={offRoute}
          acOff={acOff}
          time={time}
          description={readings.map(({ label, value }) => `${label} ${value}`).join(', ')}
          onSeek={seek}
        />
      </Row>
      <Readings readings={readings} />
      {offRoute.length + acOff.length > 0 && (
        <Row wrap>
          {offRoute.slice(0, MOST_JUMPS).map(({ from }) => (
            <Chip
              key={`route:${from}`}
              icon={RouteOff}
              label={`Left the route ${formatTime(from)}`}
              onPress={() => seek(from)}
            />
          ))}
          {acOff.slice(0, MOST_JUMPS).map(({ from }) => (
            <Chip
              key={`ac:${from}`}
              icon={ThermometerSun}
              label={`${cooling} off ${formatTime(from)}`}
              onPress={() => seek(from)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 0, flexShrink: 0, flexBasis: 320, borderRadius: corner.small },
});
