import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { TripTrack } from '@ambufleet/core/api/fleet';
import { formatIst, SECOND, toMillis } from '@ambufleet/core/time';
import Ambulance from 'lucide-react-native/icons/ambulance';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RouteOff from 'lucide-react-native/icons/route-off';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { headingWhileMoving } from '../../../components/tracking/heading';
import { LineKey } from '../../../components/tracking/LineKey';
import { coolingName, Readings, switchReading } from '../../../components/tracking/Readings';
import { handoverOnMap, lineOnMap, stopsOnMap } from '../../../components/tracking/tripDrawing';
import { MapCanvas } from '../../../map/MapCanvas';
import type { MapLine, MapVehicle } from '../../../map/types';
import { formatTime } from '../../../text/format';
import { formatSpan, formatSpeed } from '../../../text/travel';
import { corner } from '../../../theme';
import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Stack';
import { Scrubber } from './Scrubber';
import { momentAt, runUntil, stretches, toTimeline, type Moment, type Sample } from './timeline';
import { usePlayback } from './usePlayback';

/** Of each kind. */
const MOST_JUMPS = 6;

/** An empty vehicle needs no AC. */
function isUncooled({ parts }: TripTrack, { acOn, at, part }: Sample): boolean {
  const boardedAt = parts[part]?.boardedAt;
  return acOn === false && !!boardedAt && at >= boardedAt;
}

/** In a gap it stays where it was last seen, in grey. */
function markerOf({ parts }: TripTrack, { part, place, measured }: Moment): MapVehicle | undefined {
  const { regNumber, type } = parts[part]!;
  return (
    place && {
      id: `part:${part}`,
      lat: place.lat,
      lon: place.lon,
      regNumber,
      type,
      look: 'busy',
      heading: measured ? headingWhileMoving(measured.heading, measured.speedKmh) : null,
      stale: !measured,
      alert: !!measured?.offRoute,
    }
  );
}

function linesOf(kind: MapLine['kind'], paths: readonly Sample[][]): MapLine[] {
  return paths.flatMap((points, index) =>
    points.length > 1 ? { id: `${kind}:${index}`, kind, points } : [],
  );
}

export function Player({ track, booking }: { track: TripTrack; booking: Booking }) {
  const timeline = useMemo(() => toTimeline(track), [track]);
  const { start, end, parts, runs, gaps } = timeline;
  const offRoute = useMemo(() => runs.flatMap((run) => stretches(run, (sample) => sample.offRoute)), [runs]);
  const acOff = useMemo(
    () => runs.flatMap((run) => stretches(run, (sample) => isUncooled(track, sample))),
    [runs, track],
  );
  const { time, playing, toggle, seek } = usePlayback(start, end);

  const stops = useMemo(
    () => [...stopsOnMap(booking.stops), ...handoverOnMap(booking.handover)],
    [booking.stops, booking.handover],
  );
  const standing = useMemo(
    () => [
      ...track.otherPolylines.flatMap((polyline, index) =>
        lineOnMap('approach', polyline, `approach:${index}`),
      ),
      ...lineOnMap('route', track.routePolyline),
      ...linesOf(
        'gap',
        gaps.map(({ ends }) => ends),
      ),
      ...linesOf(
        'offRoute',
        offRoute.map(({ samples }) => samples),
      ),
    ],
    [track, gaps, offRoute],
  );
  const camera = useMemo(() => ({ key: 'trip', points: [...track.points, ...stops] }), [track, stops]);
  const trails = linesOf(
    'trail',
    runs.map((run) => runUntil(run, time)),
  );

  const moment = momentAt(timeline, time);
  const { measured } = moment;
  const marker = markerOf(track, moment);
  const cooling = coolingName(booking.vehicleType);
  const route = measured ? (measured.offRoute ? 'Off route' : 'On route') : 'Unknown';
  const readings = [
    { label: 'Time', value: formatIst(time, 'HH:mm:ss') },
    { label: 'Speed', value: measured ? formatSpeed(measured.speedKmh) : 'No GPS' },
    switchReading(cooling, measured?.acOn ?? null, measured && isUncooled(track, measured)),
    { label: 'Route', value: track.routePolyline ? route : 'None', trouble: measured?.offRoute },
  ];
  const jumps = [
    parts.slice(1).map(({ from, regNumber }) => ({
      at: toMillis(from),
      icon: Ambulance,
      what: `Given to ${regNumber},`,
    })),
    // A gap begins at a fix, which was still measured.
    gaps.map(({ from, to }) => ({
      at: from + SECOND,
      icon: LocateOff,
      what: `No GPS for ${formatSpan(to - from)} from`,
    })),
    offRoute.map(({ from }) => ({ at: from, icon: RouteOff, what: 'Left the route' })),
    acOff.map(({ from }) => ({ at: from, icon: ThermometerSun, what: `${cooling} off` })),
  ]
    .flatMap((kind) => kind.slice(0, MOST_JUMPS))
    .sort((one, other) => one.at - other.at);

  return (
    <>
      <MapCanvas
        label="Replay of the trip"
        style={styles.map}
        camera={camera}
        lines={[...standing, ...trails]}
        stops={stops}
        vehicles={marker && [marker]}
        selectedVehicleId={marker?.id}
      />
      <LineKey
        kinds={[
          'route',
          'trail',
          ...(['gap', 'offRoute'] as const).filter((kind) => standing.some((line) => line.kind === kind)),
        ]}
      />
      <Row gap="md">
        <IconButton
          kind="dark"
          icon={playing ? Pause : Play}
          label={playing ? 'Pause' : 'Play'}
          onPress={toggle}
        />
        <Scrubber
          timeline={timeline}
          offRoute={offRoute}
          acOff={acOff}
          time={time}
          description={[
            parts[moment.part]?.regNumber,
            ...readings.map(({ label, value }) => `${label} ${value}`),
          ].join(', ')}
          onSeek={seek}
        />
      </Row>
      <Readings readings={readings} />
      {jumps.length > 0 && (
        <Row wrap>
          {jumps.map(({ at, icon, what }) => (
            <Chip
              key={`${what} ${at}`}
              icon={icon}
              label={`${what} ${formatTime(at)}`}
              onPress={() => seek(at)}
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
