import { toMillis } from '@ambufleet/core/time';
import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Polygon, Rect } from 'react-native-svg';
import { color, corner, tones } from '../../../theme';
import type { Sample, Stretch, Timeline } from './timeline';

const HEIGHT = 64;
const BAND = 6;
const CHART_HEIGHT = HEIGHT - 2 * BAND - 4;
const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -0.01,
  ArrowRight: 0.01,
  PageDown: -0.1,
  PageUp: 0.1,
  Home: -1,
  End: 1,
};
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const AC_OFF_COLOR = tones.red.text;

interface ScrubberProps {
  timeline: Timeline;
  offRoute: readonly Stretch[];
  acOff: readonly Stretch[];
  time: number;
  /** Read out with the position. */
  description: string;
  onSeek: (time: number) => void;
}

/**
 * The trip's speed as a chart: grey in a gap, ruled at a change of crew, and with bands under it where it was off route
 * or the AC was off. Drag it to seek.
 */
export function Scrubber({ timeline, offRoute, acOff, time, description, onSeek }: ScrubberProps) {
  const [width, setWidth] = useState(0);
  const leftEdge = useRef(0);
  const { start, end, parts, runs, gaps } = timeline;
  const span = Math.max(1, end - start);
  const xOf = (moment: number) => ((moment - start) / span) * width;
  const share = (time - start) / span;
  const seek = (to: number) => onSeek(start + Math.max(0, Math.min(1, to)) * span);

  const topSpeed = runs.flat().reduce((top, { speedKmh }) => Math.max(top, speedKmh ?? 0), 20);
  const plot = (moment: number, speedKmh: number) =>
    `${xOf(moment).toFixed(1)},${(CHART_HEIGHT - (speedKmh / topSpeed) * (CHART_HEIGHT - 6)).toFixed(1)}`;
  const outline = (run: readonly Sample[]) =>
    [
      plot(run[0]!.time, 0),
      ...run.map((sample) => plot(sample.time, sample.speedKmh ?? 0)),
      plot(run.at(-1)!.time, 0),
    ].join(' ');
  const bands = (spans: readonly Stretch[], y: number, fill: string) =>
    spans.map(({ from, to }) => (
      <Rect
        key={from}
        x={xOf(from)}
        y={y}
        width={Math.max(3, xOf(to) - xOf(from))}
        height={BAND}
        rx={2}
        fill={fill}
      />
    ));

  function drag({ nativeEvent }: GestureResponderEvent) {
    seek((nativeEvent.pageX - leftEdge.current) / width);
  }

  // Only the web has keys, and React Native's types do not know of them.
  const keyboard = {
    onKeyDown(event: { key: string; preventDefault: () => void }) {
      const step = KEY_STEPS[event.key];
      if (step === undefined) return;
      event.preventDefault();
      seek(share + step);
    },
  };

  return (
    <View
      {...keyboard}
      accessible
      role="slider"
      tabIndex={0}
      aria-label="Position in the trip"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      aria-valuetext={description}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        seek(share + (nativeEvent.actionName === 'increment' ? 0.05 : -0.05))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        drag(event);
      }}
      onResponderMove={drag}
      style={styles.track}
    >
      <Svg width={width} height={HEIGHT}>
        {gaps.map(({ from, to }) => (
          <Rect
            key={from}
            x={xOf(from)}
            width={xOf(to) - xOf(from)}
            height={HEIGHT}
            fill={color.fieldLine}
            opacity={0.45}
          />
        ))}
        {runs.map((run, index) => (
          <Polygon
            key={index}
            points={outline(run)}
            fill={tones.blue.wash}
            stroke={tones.blue.solid}
            strokeWidth={1.25}
            strokeLinejoin="round"
          />
        ))}
        {parts.slice(1).map(({ from }, index) => {
          const x = xOf(toMillis(from));
          return <Line key={index} x1={x} x2={x} y2={HEIGHT} stroke={color.text} strokeDasharray="3 3" />;
        })}
        {bands(offRoute, CHART_HEIGHT + 2, color.accent)}
        {bands(acOff, CHART_HEIGHT + BAND + 3, AC_OFF_COLOR)}
      </Svg>
      <View style={[styles.needle, { left: xOf(time) - 1 }]}>
        <View style={styles.knob} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: HEIGHT,
    backgroundColor: color.fill,
    cursor: 'pointer',
    pointerEvents: 'box-only',
    userSelect: 'none',
  },
  needle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    alignItems: 'center',
    backgroundColor: color.text,
  },
  knob: { width: 14, height: 14, marginTop: -5, borderRadius: corner.pill, backgroundColor: color.text },
});
