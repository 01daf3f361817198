import type { PlannedRun, PlanOption } from '@ambufleet/core/api/plan';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { hoursOf } from '../../../components/plan/wording';
import { countOf, dotted, formatTime } from '../../../text/format';
import { formatKm } from '../../../text/travel';
import { color, corner, gap, size, tones } from '../../../theme';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import {
  describeOvernight,
  describeRun,
  isTroubled,
  toneOf,
  type AnyRun,
  type Lane,
  type PlanViewProps,
} from '../lanes';
import { DragArea } from './DragArea';
import type { Dragging } from './dragging';
import { Landing } from './Landing';
import { BAR_TOP, LABEL_WIDTH, ROW_HEIGHT, type Scale } from './scale';
import { Pinned } from './Scroller';

const ICONS = { red: TriangleAlert, amber: Navigation, grey: Check, blue: null, green: null };

interface Shared extends Pick<PlanViewProps, 'proposed' | 'onOpen'> {
  scale: Scale;
  dragging: Dragging;
}

/** React Native has no repeating gradient, so the installed app tints instead. */
export function hatching(ink: string): ViewStyle {
  return Platform.OS === 'web'
    ? { backgroundImage: `repeating-linear-gradient(135deg, ${ink} 0 1.5px, transparent 1.5px 5px)` }
    : { backgroundColor: ink, opacity: 0.35 };
}

function Bar({ run, left, scale, proposed, dragging, onOpen }: Shared & { run: PlannedRun; left: number }) {
  const isProposed = proposed?.has(run.bookingId);
  const tone = toneOf(run, isProposed);
  const { wash, solid, text } = tones[tone];
  const Icon = ICONS[tone];
  const label = dotted(describeRun(run), isProposed && 'Proposed');
  return (
    <>
      <View style={[styles.drive, scale.span(run.leaveAt, run.start)]}>
        <DragArea
          title={dotted(
            `Leaves ${formatTime(run.leaveAt)}`,
            run.emptyKm > 0 && `${formatKm(run.emptyKm)} empty`,
          )}
        >
          <View style={[styles.hatch, hatching(solid)]} />
        </DragArea>
      </View>
      <View style={[styles.place, { left, width: Math.max(0, scale.x(run.end) - left) }]}>
        <DragArea {...dragging.source(run)} title={label}>
          <Touchable
            aria-label={label}
            activeColor={color.surface}
            onPress={() => onOpen(run)}
            style={[styles.bar, { backgroundColor: wash, borderColor: solid }, isProposed && styles.dashed]}
          >
            <Text variant="strong" tone={tone} style={styles.small}>
              {formatTime(run.start)}
            </Text>
            <Row gap="xs">
              {Icon && (
                <View>
                  <Icon size={12} color={text} />
                </View>
              )}
              <Text tone={tone} numberOfLines={1} style={[styles.small, styles.name]}>
                {run.patientName ?? run.number}
              </Text>
            </Row>
          </Touchable>
        </DragArea>
      </View>
    </>
  );
}

/** The stretches before, between and after its shifts. */
function offDuty({ shifts, maintenance }: Lane, scale: Scale) {
  const worked = maintenance ? [] : shifts;
  const ends = [...worked.map(({ start }) => scale.x(start)), scale.width];
  return [0, ...worked.map(({ end }) => scale.x(end))]
    .map((left, index) => ({ left, width: ends[index]! - left }))
    .filter(({ width }) => width > 0);
}

const Contents = memo(function Contents({ lane, ...shared }: Shared & { lane: Lane }) {
  const { scale } = shared;
  // Bars that would cover each other are set apart, so that each can be tapped.
  const lefts: number[] = [];
  for (const { start } of lane.runs)
    lefts.push(Math.max(scale.x(start), (lefts.at(-1) ?? -Infinity) + size.target));
  return (
    <>
      {offDuty(lane, scale).map((span) => (
        <View key={span.left} style={[styles.stretch, styles.offDuty, span]} />
      ))}
      {lane.shifts.map((shift) => (
        <View key={shift.start} style={[styles.stretch, styles.shift, scale.span(shift.start, shift.end)]}>
          <Pinned
            inset={LABEL_WIDTH}
            after={scale.x(shift.start)}
            style={[styles.driver, lane.maintenance && styles.offDuty]}
          >
            <Text
              variant="caption"
              numberOfLines={1}
              style={styles.tiny}
            >{`${shift.driverName} ${hoursOf(shift)}`}</Text>
          </Pinned>
        </View>
      ))}
      {lane.overnight.map(({ number, end }) => (
        <View key={number} style={[styles.place, scale.span(scale.dayStart, end)]}>
          <DragArea title={describeOvernight(lane)}>
            <View style={[styles.bar, styles.overnight]}>
              <Text
                variant="strong"
                numberOfLines={1}
                style={styles.small}
              >{`Until ${formatTime(end)}`}</Text>
              <Text numberOfLines={1} style={styles.small}>
                {number}
              </Text>
            </View>
          </DragArea>
        </View>
      ))}
      {lane.runs.map((run, index) => (
        <Bar key={run.bookingId} run={run} left={lefts[index]!} {...shared} />
      ))}
    </>
  );
});

interface LaneRowProps extends Shared {
  lane: Lane;
  /** Null on any day but today. */
  now: number | null;
  held: AnyRun | null;
  /** For `held`: null if this vehicle is of the wrong type, and undefined until that is known. */
  option: PlanOption | null | undefined;
  isOver: boolean;
}

export const LaneRow = memo(function LaneRow({ lane, now, held, option, isOver, ...shared }: LaneRowProps) {
  const { scale, dragging } = shared;
  const troubled = lane.runs.filter(isTroubled).length;
  const trouble = lane.maintenance ? 'In maintenance' : troubled > 0 && countOf(troubled, 'problem');
  const runs = lane.runs.length + lane.overnight.length;
  const fits = option?.problems.length === 0 && option.type === held?.vehicleType;
  const faded = option === null && styles.unsuited;
  const quiet = runs > 0 ? countOf(runs, 'run') : lane.shifts.length > 0 ? 'Free' : 'No shift';
  return (
    <DragArea {...dragging.target(lane.id)}>
      <View role="group" aria-label={lane.regNumber} style={styles.row}>
        <Pinned style={[styles.label, fits && styles.fits, isOver && styles.over]}>
          <View style={faded}>
            <Text variant="strong" numberOfLines={1}>
              {lane.regNumber}
            </Text>
            <Text variant="caption" style={styles.small}>
              {VEHICLE_TYPE_NAMES[lane.type]}
            </Text>
            <Text
              variant={trouble ? 'strong' : 'caption'}
              tone={trouble ? 'red' : 'muted'}
              style={styles.small}
            >
              {trouble || quiet}
            </Text>
          </View>
        </Pinned>
        <View style={[faded, { width: scale.width }]}>
          <Contents lane={lane} {...shared} />
          {now !== null && <View style={[styles.stretch, styles.now, { left: scale.x(now) }]} />}
          {held && option && held.vehicleId !== lane.id && (
            <Landing run={held} option={option} scale={scale} />
          )}
        </View>
      </View>
    </DragArea>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', height: ROW_HEIGHT, borderBottomWidth: 1, borderColor: color.line },
  unsuited: { opacity: 0.4 },
  label: {
    zIndex: 3,
    justifyContent: 'center',
    width: LABEL_WIDTH,
    paddingHorizontal: gap.md,
    backgroundColor: color.surface,
    borderRightWidth: 1,
    borderColor: color.line,
  },
  fits: { backgroundColor: tones.green.wash },
  over: { boxShadow: `inset 4px 0 ${color.text}` },
  stretch: { position: 'absolute', top: 0, bottom: 0 },
  offDuty: { backgroundColor: tones.grey.wash },
  shift: {
    alignItems: 'flex-start',
    borderLeftWidth: 1,
    borderColor: color.fieldLine,
    // A browser pins nothing inside a box that clips, and keeps the name within the shift by itself.
    overflow: Platform.OS === 'web' ? 'visible' : 'hidden',
  },
  driver: { maxWidth: '100%', paddingHorizontal: gap.sm, backgroundColor: color.surface },
  now: { bottom: -1, width: 2, backgroundColor: color.accent, pointerEvents: 'none' },
  drive: { position: 'absolute', top: BAR_TOP + 16 },
  hatch: { height: 12 },
  place: { position: 'absolute', top: BAR_TOP, zIndex: 1, minWidth: size.target },
  bar: {
    height: size.target,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingLeft: gap.xs,
    borderWidth: 1,
    borderRadius: corner.small,
  },
  overnight: {
    alignItems: 'flex-end',
    paddingRight: gap.xs,
    backgroundColor: tones.blue.wash,
    borderColor: tones.blue.solid,
  },
  dashed: { borderStyle: 'dashed' },
  small: { fontSize: 12, lineHeight: 16 },
  tiny: { fontSize: 11, lineHeight: 18 },
  name: { flexShrink: 1 },
});
