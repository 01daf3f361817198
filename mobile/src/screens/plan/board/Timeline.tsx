import { HOUR } from '@ambufleet/core/time';
import { memo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatTime } from '../../../text/format';
import { color, gap } from '../../../theme';
import { Text } from '../../../ui/Text';
import type { AnyRun, Lane } from '../lanes';
import { LABEL_WIDTH, ROW_HEIGHT, type Scale } from './scale';
import { Pinned, Scroller } from './Scroller';

/** Drawn beyond each edge, so that Tab and a quick scroll find rows there. */
const SPARE_ROWS = 4;
const RULER_HEIGHT = 32;

interface TimelineProps {
  lanes: Lane[];
  scale: Scale;
  /** The time to open at. */
  opensAt: number;
  held: AnyRun | null;
  renderLane: (lane: Lane) => ReactNode;
}

const Ruler = memo(function Ruler({ scale, vehicles }: { scale: Scale; vehicles: number }) {
  return (
    <View aria-hidden style={styles.ruler}>
      <Pinned style={styles.corner}>
        <Text variant="eyebrow">{`Vehicles · ${vehicles}`}</Text>
      </Pinned>
      {scale.hours.map((hour) => (
        <Text key={hour} variant="caption" style={{ width: scale.hourWidth, lineHeight: RULER_HEIGHT }}>
          {formatTime(hour)}
        </Text>
      ))}
    </View>
  );
});

const HourLines = memo(function HourLines({ scale }: { scale: Scale }) {
  return scale.hours.map((hour) => (
    <View key={hour} style={[styles.hour, { left: LABEL_WIDTH + scale.x(hour) }]} />
  ));
});

/** Scrolls both ways under a fixed ruler and fixed plates, and draws only the rows in view. */
export function Timeline({ lanes, scale, opensAt, held, renderLane }: TimelineProps) {
  const leftTime = useRef(opensAt - HOUR);
  const [topRow, setTopRow] = useState(0);
  const rowsInView = Math.ceil(useWindowDimensions().height / ROW_HEIGHT);
  const first = Math.max(0, Math.min(topRow, lanes.length - rowsInView) - SPARE_ROWS);
  return (
    <Scroller
      label="Timeline"
      width={LABEL_WIDTH + scale.width}
      ruler={<Ruler scale={scale} vehicles={lanes.length} />}
      startLeft={() => scale.x(leftTime.current)}
      revealed={held && !held.vehicleId ? scale.x(held.start) : undefined}
      onScrollAcross={(left) => (leftTime.current = scale.dayStart + (left / scale.hourWidth) * HOUR)}
      onScrollDown={(top) => setTopRow(Math.floor(top / ROW_HEIGHT))}
    >
      <View style={{ height: lanes.length * ROW_HEIGHT, paddingTop: first * ROW_HEIGHT }}>
        <HourLines scale={scale} />
        {lanes.slice(first, first + rowsInView + SPARE_ROWS).map(renderLane)}
      </View>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  ruler: {
    flexDirection: 'row',
    backgroundColor: color.surface,
    borderBottomWidth: 1,
    borderColor: color.line,
  },
  corner: {
    zIndex: 1,
    justifyContent: 'center',
    width: LABEL_WIDTH,
    paddingLeft: gap.md,
    backgroundColor: color.surface,
  },
  hour: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: color.line },
});
