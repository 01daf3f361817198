import { HOUR, istDay, toMillis } from '@ambufleet/core/time';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, useState, type CSSProperties } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { usePlanOptions } from '../../../data/queries/plan';
import { serverNow } from '../../../platform/clock';
import { color, corner, gap, tones, type Tone } from '../../../theme';
import { cardFrame } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import type { PlanViewProps } from '../lanes';
import { RunCard } from '../RunCard';
import { useDragging } from './dragging';
import { hatching, LaneRow } from './LaneRow';
import { scaleOf } from './scale';
import { Timeline } from './Timeline';

const HOUR_WIDTHS = [52, 96, 160];
const EMPTY_DAY_OPENS_AT = 7 * HOUR;

const swatch = (tone: Tone, line = 'solid'): CSSProperties => ({
  background: tones[tone].wash,
  border: `1px ${line} ${tones[tone].solid}`,
});
const KEY = {
  'Empty drive': { backgroundImage: hatching(tones.blue.solid) },
  Pencilled: swatch('blue'),
  Proposed: swatch('green', 'dashed'),
  'Under way': swatch('amber'),
  Problem: swatch('red'),
  'No shift': { background: tones.grey.wash },
};

/** The tray beside a row for each vehicle. */
export function Board({ date, header, lanes, tray, proposed, onOpen, onMove }: PlanViewProps) {
  const [zoom, setZoom] = useState(1);
  const scale = useMemo(() => scaleOf(date, HOUR_WIDTHS[zoom]!), [date, zoom]);
  const { held, overId, dragging } = useDragging(!proposed, onMove);
  const options = usePlanOptions(held?.bookingId).data?.items;
  const [opensAt] = useState(() => {
    const starts = [...tray, ...lanes.flatMap(({ runs }) => runs)].map(({ start }) => toMillis(start));
    if (date === istDay(serverNow())) return serverNow();
    return starts.length > 0 ? Math.min(...starts) : scale.dayStart + EMPTY_DAY_OPENS_AT;
  });
  const advice = proposed ? 'Nothing is left over.' : 'Drop a run here to take it off.';

  return (
    <>
      {header}
      <Row grow align="stretch" gap="md" style={styles.board}>
        <section
          aria-label="To plan"
          {...dragging.target(null)}
          style={{
            ...TRAY,
            width: tray.length > 0 ? 248 : 116,
            outline: overId === null && held?.vehicleId ? `2px solid ${color.text}` : undefined,
          }}
        >
          <Column gap="xs" style={styles.trayTitle}>
            <Text variant="eyebrow">{`${proposed ? 'Left over' : 'To plan'}${tray.length > 0 ? ` · ${tray.length}` : ''}`}</Text>
            {tray.length === 0 && <Text variant="caption">{advice}</Text>}
            {tray.length > 0 && !proposed && <Text variant="caption">Drag or tap one, or press P.</Text>}
          </Column>
          <FlatList
            data={tray}
            windowSize={5}
            keyExtractor={({ bookingId }) => bookingId}
            renderItem={({ item }) => (
              <div {...dragging.source(item)}>
                <RunCard run={item} onOpen={onOpen} />
              </div>
            )}
          />
        </section>
        <Column grow gap="none" style={styles.timeline}>
          <Timeline
            lanes={lanes}
            scale={scale}
            opensAt={opensAt}
            held={held}
            renderLane={(lane) => (
              <LaneRow
                key={lane.id}
                lane={lane}
                scale={scale}
                proposed={proposed}
                held={held}
                option={options && (options.find(({ vehicleId }) => vehicleId === lane.id) ?? null)}
                isOver={overId === lane.id}
                dragging={dragging}
                onOpen={onOpen}
              />
            )}
          />
          <Row gap="none" style={styles.key}>
            <Row grow wrap style={styles.swatches}>
              {Object.entries(KEY).map(([name, look]) => (
                <Row key={name} gap="xs">
                  <div style={{ ...SWATCH, ...look }} />
                  <Text variant="caption">{name}</Text>
                </Row>
              ))}
            </Row>
            <IconButton
              kind="quiet"
              icon={ZoomOut}
              label="Show more hours"
              disabled={zoom === 0}
              onPress={() => setZoom(zoom - 1)}
            />
            <IconButton
              kind="quiet"
              icon={ZoomIn}
              label="Show fewer hours"
              disabled={zoom === HOUR_WIDTHS.length - 1}
              onPress={() => setZoom(zoom + 1)}
            />
          </Row>
        </Column>
      </Row>
    </>
  );
}

const TRAY: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  boxSizing: 'border-box',
  paddingInline: gap.sm,
  background: color.fill,
  borderRadius: corner.card,
};
const SWATCH: CSSProperties = { boxSizing: 'border-box', width: 16, height: 12, borderRadius: 3 };

const styles = StyleSheet.create({
  board: { paddingBottom: gap.lg },
  trayTitle: { paddingHorizontal: gap.xs, paddingVertical: gap.sm },
  timeline: { ...cardFrame, overflow: 'hidden' },
  key: { paddingLeft: gap.md, borderTopColor: color.line, borderTopWidth: 1 },
  swatches: { columnGap: gap.md, rowGap: 0 },
});
