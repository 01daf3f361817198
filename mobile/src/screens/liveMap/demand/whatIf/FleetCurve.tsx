import type { WhatIf } from '@ambufleet/core/api/parking';
import { shareInTime } from '@ambufleet/core/sureness';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text } from 'react-native-svg';
import { countOf, percent } from '../../../../text/format';
import { color, tones } from '../../../../theme';

const HEIGHT = 170;
const EDGE = { left: 44, right: 14, top: 10, bottom: 24 };
const LABEL = { fontSize: 12, fill: color.muted, fontFamily: 'sans-serif' };
const WIDEST_LABEL = 22;

interface FleetCurveProps {
  /** Smallest fleet first, as is `before`. */
  results: readonly WhatIf[];
  before: readonly WhatIf[];
  chosen: WhatIf;
}

/** Calls reached in time by fleet size, in a band of what chance allows. */
export function FleetCurve({ results, before, chosen }: FleetCurveProps) {
  const [width, setWidth] = useState(0);
  const [fewest, most] = [results[0]!.vehicles, results.at(-1)!.vehicles];
  const earlier = before.filter(({ vehicles }) => vehicles >= fewest && vehicles <= most);
  const edgeOf = ({ days }: WhatIf, side: number): number => {
    const { share, margin } = shareInTime(days);
    return Math.max(0, Math.min(1, share + side * margin));
  };
  const shares = [
    ...results.flatMap((result) => [edgeOf(result, -1), edgeOf(result, 1)]),
    ...earlier.map(({ replayed }) => replayed.inTime),
    ...(chosen.actual ? [chosen.actual.inTime] : []),
  ];
  const [low, high] = [Math.floor(Math.min(...shares) * 10) / 10, Math.ceil(Math.max(...shares) * 10) / 10];
  const xOf = (vehicles: number) =>
    EDGE.left + ((width - EDGE.left - EDGE.right) * (vehicles - fewest)) / (most - fewest || 1);
  const yOf = (share: number) =>
    EDGE.top + ((HEIGHT - EDGE.top - EDGE.bottom) * (high - share)) / (high - low);
  const lineOf = (all: readonly WhatIf[], side = 0) =>
    all.map((one) => `${xOf(one.vehicles)},${yOf(edgeOf(one, side))}`);
  const across = (share: number) => ({
    x1: EDGE.left,
    x2: width - EDGE.right,
    y1: yOf(share),
    y2: yOf(share),
  });
  const spoken = results.map(
    ({ vehicles, replayed }) => `${countOf(vehicles, 'vehicle')} ${percent(replayed.inTime)}`,
  );

  return (
    <View
      role="img"
      aria-label={`Calls reached in time: ${spoken.join(', ')}`}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Polygon
          points={[...lineOf(results, 1), ...lineOf(results, -1).reverse()].join(' ')}
          fill={tones.blue.wash}
        />
        {[low, (low + high) / 2, high].map((share) => (
          <G key={share}>
            <Line {...across(share)} stroke={color.line} />
            <Text {...LABEL} x={EDGE.left - 8} y={yOf(share) + 4} textAnchor="end">
              {percent(share)}
            </Text>
          </G>
        ))}
        {chosen.actual && (
          <Line {...across(chosen.actual.inTime)} stroke={color.text} strokeDasharray="5 4" />
        )}
        <Polyline
          points={lineOf(earlier).join(' ')}
          fill="none"
          stroke={tones.grey.solid}
          strokeWidth={1.5}
        />
        <Polyline
          points={lineOf(results).join(' ')}
          fill="none"
          stroke={tones.blue.solid}
          strokeWidth={2.5}
        />
        {results.map(({ vehicles, replayed }, index) => (
          <G key={vehicles}>
            <Circle
              cx={xOf(vehicles)}
              cy={yOf(replayed.inTime)}
              r={vehicles === chosen.vehicles ? 6 : 3.5}
              fill={vehicles === chosen.vehicles ? color.text : tones.blue.solid}
            />
            {(index === 0 || xOf(vehicles) - xOf(results[index - 1]!.vehicles) >= WIDEST_LABEL) && (
              <Text {...LABEL} x={xOf(vehicles)} y={HEIGHT - 6} textAnchor="middle">
                {vehicles}
              </Text>
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
