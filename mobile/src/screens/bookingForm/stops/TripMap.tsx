import { decodePolyline } from '@ambufleet/core/polyline';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapCanvas } from '../../../map/MapCanvas';
import type { MapLine, MapPadding, MapStop } from '../../../map/types';
import { color, gap } from '../../../theme';
import { Text } from '../../../ui/Text';
import type { Pricing } from '../usePricing';
import { positionsOf, stopLabel } from '../values';
import type { Stops } from './useStops';

interface TripMapProps {
  editor: Stops;
  pricing: Pricing;
  padding?: MapPadding;
}

/** The route with its numbered pins. A tap sets the stop in hand, and any pin can be dragged. */
export function TripMap({ editor, pricing: { quote, isUpdating, roads }, padding }: TripMapProps) {
  const { stops, target } = editor;
  const targetKey = target?.key;
  const pins = useMemo(
    () =>
      stops.flatMap(({ key, place }, index): MapStop[] => {
        if (!place) return [];
        const kind = index === stops.length - 1 ? 'drop' : 'pickup';
        const name = `${stopLabel(index, stops.length)}: ${place.address}`;
        return [
          {
            id: key,
            lat: place.lat,
            lon: place.lon,
            kind,
            number: index + 1,
            name,
            selected: key === targetKey,
          },
        ];
      }),
    [stops, targetKey],
  );
  const [polyline, isEstimate] = [quote?.routePolyline, !!quote?.estimateReason];
  const otherLine = roads.find(({ isTaken }) => !isTaken)?.routePolyline;
  const lines = useMemo(
    (): MapLine[] =>
      polyline
        ? [
            { id: 'route', kind: isEstimate ? 'estimate' : 'route', points: decodePolyline(polyline) },
            ...(otherLine
              ? [{ id: 'other', kind: 'approach' as const, points: decodePolyline(otherLine) }]
              : []),
          ]
        : [],
    [polyline, isEstimate, otherLine],
  );
  const holdsStill = isUpdating || editor.wasPinned || (target && !target.place && target.text !== '');
  const hint = target
    ? `Tap the map to ${target.place ? 'move' : 'set'} ${stopLabel(stops.indexOf(target), stops.length)}`
    : 'Drag a pin to move it';

  return (
    <View style={styles.frame}>
      <MapCanvas
        label="Map of the trip"
        stops={pins}
        lines={lines}
        padding={padding}
        camera={{
          key: JSON.stringify(positionsOf(stops)),
          points: holdsStill ? [] : [...pins, ...(lines[0]?.points ?? [])],
        }}
        onPress={(point) => target && editor.pin(target.key, point)}
        onStopPress={editor.aim}
        onStopMove={editor.pin}
      />
      <Text variant="caption" align="center" style={styles.hint}>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // Under the map, where it can hide no pin.
  hint: { padding: gap.xs, backgroundColor: color.fill },
});
