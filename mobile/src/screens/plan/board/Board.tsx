import { HOUR, istDay, MINUTE, toMillis } from '@ambufleet/core/time';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, useState } from 'react';
import { FlatList, Platform, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { usePlanOptions } from '../../../data/queries/plan';
import { useNow } from '../../../platform/clock';
import { color, corner, gap, tones, type Tone } from '../../../theme';
import { cardFrame } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import type { PlanViewProps } from '../lanes';
import { RunCard } from '../RunCard';
import { DragArea } from './DragArea';
import { useDragging } from './dragging';
import { hatching, LaneRow } from './LaneRow';
import { scaleOf } from './scale';
import { Timeline } from './Timeline';

const HOUR_WIDTHS = [52, 96, 160];
const EMPTY_DAY_OPENS_AT = 7 * HOUR;
const HOW_TO_PENCIL = Platform.OS === 'web' ? 'Drag or tap one, or press P.' : 'Tap one to pencil it in.';

const swatch = (tone: Tone, borderStyle?: 'dashed'): ViewStyle => ({
  backgroundColor: tones[tone].wash,
  borderColor: tones[tone].solid,
  borderWidth: 1,
  borderStyle,
});
const KEY = {
  'Empty drive': hatching(tones.blue.solid),
  Pencilled: swatch('blue'),
  Proposed: swatch('green', 'dashed'),
  'Under way': swatch('amber'),
  Problem: swatch('red'),
  'No shift': { backgroundColor: tones.grey.wash },
};

/** The tray beside a row for each vehicle. */
export function Board({ date, header, lanes, tray, proposed, onOpen, onMove }: PlanViewProps) {
  const now = useNow(MINUTE);
  const isToday = date === istDay(now);
  const [zoom, setZoom] = useState(1);
  const scale = useMemo(() => scaleOf(date, HOUR_WIDTHS[zoom]!), [date, zoom]);
  const { held, overId, dragging } = useDragging(!proposed, onMove);
  const options = usePlanOptions(held?.bookingId).data?.items;
  const [opensAt] = useState(() => {
    const starts = [...tray, ...lanes.flatMap(({ runs }) => runs)].map(({ start }) => toMillis(start));
    if (isToday) return now;
    return starts.length > 0 ? Math.min(...starts) : scale.dayStart + EMPTY_DAY_OPENS_AT;
  });
  const advice = proposed
    ? 'Nothing is left over.'
    : held
      ? 'Drop it here to take it off.'
      : 'Nothing is waiting.';

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.header}
        contentContainerStyle={styles.headerContent}
      >
        {header}
      </ScrollView>
      <Row grow align="stretch" gap="md" style={styles.board}>
        <DragArea {...dragging.target(null)}>
          <View
            role="region"
            aria-label="To plan"
            style={[
              styles.tray,
              { width: tray.length > 0 ? 248 : 116 },
              overId === null && !!held?.vehicleId && styles.dropsHere,
            ]}
          >
            <Column gap="xs" style={styles.trayTitle}>
              <Text variant="eyebrow">{`${proposed ? 'Left over' : 'To plan'}${tray.length > 0 ? ` · ${tray.length}` : ''}`}</Text>
              {tray.length === 0 && <Text variant="caption">{advice}</Text>}
              {tray.length > 0 && !proposed && <Text variant="caption">{HOW_TO_PENCIL}</Text>}
            </Column>
            <FlatList
              data={tray}
              windowSize={5}
              keyExtractor={({ bookingId }) => bookingId}
              renderItem={({ item }) => (
                <DragArea {...dragging.source(item)}>
                  <RunCard run={item} onOpen={onOpen} />
                </DragArea>
              )}
            />
          </View>
        </DragArea>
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
                now={isToday ? now : null}
                held={held}
                option={options && (options.find(({ vehicleId }) => vehicleId === lane.id) ?? null)}
                isOver={overId === lane.id}
                dragging={dragging}
                onOpen={onOpen}
              />
            )}
          />
          <Row gap="none" style={styles.key}>
            <Row grow wrap gap="none">
              {Object.entries(KEY).map(([name, look]) => (
                <Row key={name} gap="xs" style={styles.keyEntry}>
                  <View style={[styles.swatch, look]} />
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

const styles = StyleSheet.create({
  // In a low window the notices scroll, and leave the board its room. The padding is for focus rings.
  header: { flexGrow: 0, margin: -gap.xs },
  headerContent: { padding: gap.xs },
  board: { minHeight: 280, paddingBottom: gap.lg },
  tray: { paddingHorizontal: gap.sm, backgroundColor: color.fill, borderRadius: corner.card },
  dropsHere: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: color.text },
  swatch: { width: 16, height: 12, borderRadius: 3 },
  trayTitle: { paddingHorizontal: gap.xs, paddingVertical: gap.sm },
  timeline: { ...cardFrame, overflow: 'hidden' },
  key: { paddingLeft: gap.md, borderTopColor: color.line, borderTopWidth: 1 },
  keyEntry: { marginRight: gap.md },
});
