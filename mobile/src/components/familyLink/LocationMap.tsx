import type { CallerLocation } from '@ambufleet/core/api/callerLocation';
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Point } from '@ambufleet/core/geo';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapCanvas } from '../../map/MapCanvas';
import type { MapProps } from '../../map/types';
import { corner, tones } from '../../theme';

const RING_SIDES = 48;
/** Close enough to tell one lane from the next. */
const CLOSEST_ZOOM = 17;

function accuracyRing({ lat, lon, accuracy }: CallerLocation): Point[] {
  const degrees = (accuracy ?? 0) / (1000 * EARTH_RADIUS_KM * RADIANS_PER_DEGREE);
  return Array.from({ length: RING_SIDES }, (_, side) => {
    const angle = (2 * Math.PI * side) / RING_SIDES;
    return {
      lat: lat + degrees * Math.cos(angle),
      lon: lon + (degrees * Math.sin(angle)) / Math.cos(lat * RADIANS_PER_DEGREE),
    };
  });
}

function sceneOf(location: CallerLocation, pickup: Point | null | undefined): Partial<MapProps> {
  const { solid } = tones.blue;
  const pickups = pickup ? [{ lat: pickup.lat, lon: pickup.lon }] : [];
  return {
    areas: [{ id: 'accuracy', ring: accuracyRing(location), fill: solid, opacity: 0.15, outline: solid }],
    pins: [{ ...location, id: 'caller', kind: 'post', text: 'Caller', name: 'The caller’s phone' }],
    stops: pickups.map((point) => ({
      ...point,
      id: 'pickup',
      kind: 'pickup',
      number: 1,
      name: 'The pickup as it stands',
    })),
    camera: {
      key: JSON.stringify([location, pickups]),
      points: [location, ...pickups],
      maxZoom: CLOSEST_ZOOM,
    },
  };
}

export function LocationMap({
  location,
  pickup,
}: {
  location: CallerLocation;
  pickup: Point | null | undefined;
}) {
  const scene = useMemo(() => sceneOf(location, pickup), [location, pickup]);
  return (
    <View style={styles.frame}>
      <MapCanvas label="Map of the caller’s location" {...scene} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: 200, overflow: 'hidden', borderRadius: corner.card } });
