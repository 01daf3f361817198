import type { PlannedRun, PlanOption } from '@ambufleet/core/api/plan';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';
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
import type { Dragging } from './dragging';
import { Landing } from './Landing';
import { BAR_TOP, LABEL_WIDTH, ROW_HEIGHT, type Scale } from './scale';

const ICONS = { red: TriangleAlert, amber: Navigation, grey: Check, blue: null, green: null };

interface Shared extends Pick<PlanViewProps, 'proposed' | 'onOpen'> {
  scale: Scale;
  dragging: Dragging;
}

export function hatching(ink: string): string {
  return `repeating-linear-gradient(135deg, ${ink} 0 1.5px, transparent 1.5px 5px)`;
}

function Bar({ run, left, scale, proposed, dragging, onOpen }: Shared & { run: PlannedRun; left: number }) {
  const isProposed = proposed?.has(run.bookingId);
  const tone = toneOf(run, isProposed);
  const { wash, solid, text } = tones[tone];
  const Icon = ICONS[tone];
  const label = dotted(describeRun(run), isProposed && 'Proposed');
  return (
    <>
      <div
        title={dotted(
          `Leaves ${formatTime(run.leaveAt)}`,
          run.emptyKm > 0 && `${formatKm(run.emptyKm)} empty`,
        )}
        style={{ ...boxes.drive, ...scale.span(run.leaveAt, run.start), backgroundImage: hatching(solid) }}
      />
      <div
        {...dragging.source(run)}
        title={label}
        style={{ ...boxes.bar, left, width: Math.max(0, scale.x(run.end) - left) }}
      >
        <Touchable
          aria-label={label}
          activeColor={color.surface}
          onPress={() => onOpen(run)}
          style={[styles.bar, { backgroundColor: wash, borderColor: solid }, isProposed && styles.dashed]}
        >
          <Row gap="xs">
            <Text variant="strong" tone={tone} style={[styles.small, styles.time]}>
              {formatTime(run.start)}
            </Text>
            {Icon && (
              <View>
                <Icon size={12} color={text} />
              </View>
            )}
          </Row>
          <Text tone={tone} numberOfLines={1} style={styles.small}>
            {run.patientName ?? run.number}
          </Text>
        </Touchable>
      </div>
    </>
  );
}

const Contents = memo(function Contents({ lane, ...shared }: Shared & { lane: Lane }) {
  const { scale } = shared;
  // Bars that would cover each other are set apart, so that each can be tapped.
  const lefts: number[] = [];
  for (const { start } of lane.runs)
    lefts.push(Math.max(scale.x(start), (lefts.at(-1) ?? -Infinity) + size.target));
  return (
    <>
      {lane.shifts.map((shift) => (
        <div
          key={shift.start}
          style={{
            ...boxes.shift,
            ...scale.span(shift.start, shift.end),
            background: lane.maintenance ? undefined : color.surface,
          }}
        >
          <div style={boxes.driver}>
            <Text
              variant="caption"
              numberOfLines={1}
              style={styles.tiny}
            >{`${shift.driverName} ${hoursOf(shift)}`}</Text>
          </div>
        </div>
      ))}
      <div style={{ ...boxes.hours, backgroundSize: `${scale.hourWidth}px` }} />
      {lane.overnight.map(({ number, end }) => (
        <div
          key={number}
          title={describeOvernight(lane)}
          style={{ ...boxes.bar, ...scale.span(scale.dayStart, end) }}
        >
          <View style={[styles.bar, styles.overnight]}>
            <Text variant="strong" numberOfLines={1} style={styles.small}>{`Until ${formatTime(end)}`}</Text>
            <Text numberOfLines={1} style={styles.small}>
              {number}
            </Text>
          </View>
        </div>
      ))}
      {lane.runs.map((run, index) => (
        <Bar key={run.bookingId} run={run} left={lefts[index]!} {...shared} />
      ))}
    </>
  );
});

interface LaneRowProps extends Shared {
  lane: Lane;
  held: AnyRun | null;
  /** For `held`: null if this vehicle is of the wrong type, and undefined until that is known. */
  option: PlanOption | null | undefined;
  isOver: boolean;
}

export const LaneRow = memo(function LaneRow({ lane, held, option, isOver, ...shared }: LaneRowProps) {
  const { scale, dragging } = shared;
  const troubled = lane.runs.filter(isTroubled).length;
  const trouble = lane.maintenance ? 'In maintenance' : troubled > 0 && countOf(troubled, 'problem');
  const runs = lane.runs.length + lane.overnight.length;
  const quiet = runs > 0 ? countOf(runs, 'run') : lane.shifts.length > 0 ? 'Free' : 'No shift';
  return (
    <div
      role="group"
      aria-label={lane.regNumber}
      {...dragging.target(lane.id)}
      style={{ ...boxes.row, opacity: option === null ? 0.4 : 1 }}
    >
      <div
        style={{
          ...boxes.label,
          background:
            option?.problems.length === 0 && option.type === held?.vehicleType
              ? tones.green.wash
              : color.surface,
          boxShadow: isOver ? `inset 4px 0 ${color.text}` : undefined,
        }}
      >
        <Text variant="strong" numberOfLines={1}>
          {lane.regNumber}
        </Text>
        <Text variant="caption" style={styles.small}>
          {VEHICLE_TYPE_NAMES[lane.type]}
        </Text>
        <Text variant={trouble ? 'strong' : 'caption'} tone={trouble ? 'red' : 'muted'} style={styles.small}>
          {trouble || quiet}
        </Text>
      </div>
      <div
        style={{
          ...boxes.track,
          width: scale.width,
        }}
      >
        <Contents lane={lane} {...shared} />
        {held && option && held.vehicleId !== lane.id && <Landing run={held} option={option} scale={scale} />}
      </div>
    </div>
  );
});

const line = `1px solid ${color.line}`;

const boxes = {
  row: { display: 'flex', boxSizing: 'border-box', height: ROW_HEIGHT, borderBottom: line },
  label: {
    position: 'sticky',
    left: 0,
    zIndex: 2,
    display: 'flex',
    flexDirection: 'column',
    justifyContent: 'center',
    boxSizing: 'border-box',
    width: LABEL_WIDTH,
    paddingInline: gap.md,
    borderRight: line,
  },
  track: {
    position: 'relative',
    zIndex: 0,
    overflow: 'clip',
    background: tones.grey.wash,
    outlineOffset: -2,
  },
  shift: { position: 'absolute', top: 0, bottom: 0, borderLeft: `1px solid ${color.fieldLine}` },
  driver: {
    position: 'sticky',
    left: LABEL_WIDTH,
    display: 'flex',
    boxSizing: 'border-box',
    width: 'fit-content',
    maxWidth: '100%',
    paddingInline: gap.sm,
  },
  hours: {
    position: 'absolute',
    inset: `${BAR_TOP}px 0 0`,
    backgroundImage: `linear-gradient(to right, ${color.line} 1px, transparent 1px)`,
  },
  drive: { position: 'absolute', top: BAR_TOP + 16, height: 12 },
  bar: {
    position: 'absolute',
    top: BAR_TOP,
    zIndex: 1,
    display: 'flex',
    minWidth: size.target,
    height: size.target,
  },
} satisfies Record<string, CSSProperties>;

const styles = StyleSheet.create({
  bar: {
    flex: 1,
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
  time: { flexShrink: 0 },
});
