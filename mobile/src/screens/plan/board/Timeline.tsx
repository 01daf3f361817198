import { HOUR, istDay, toMillis } from '@ambufleet/core/time';
import { useEffectEvent, useLayoutEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useNow } from '../../../platform/clock';
import { formatTime } from '../../../text/format';
import { color, gap } from '../../../theme';
import { Text } from '../../../ui/Text';
import type { AnyRun, Lane } from '../lanes';
import { LABEL_WIDTH, ROW_HEIGHT, type Scale } from './scale';

/** Drawn beyond each edge, so that Tab and a quick scroll find rows there. */
const SPARE_ROWS = 4;

interface TimelineProps {
  lanes: Lane[];
  scale: Scale;
  /** The time to open at. */
  opensAt: number;
  held: AnyRun | null;
  renderLane: (lane: Lane) => ReactNode;
}

/** Scrolls both ways under a fixed ruler and fixed plates, and draws only the rows in view. */
export function Timeline({ lanes, scale, opensAt, held, renderLane }: TimelineProps) {
  const now = useNow();
  const frame = useRef<HTMLDivElement>(null);
  const leftTime = useRef(opensAt - HOUR);
  const [topRow, setTopRow] = useState(0);
  const rowsInView = Math.ceil(useWindowDimensions().height / ROW_HEIGHT);
  const first = Math.max(0, Math.min(topRow, lanes.length - rowsInView) - SPARE_ROWS);
  const hours = Array.from(
    { length: Math.round(scale.width / scale.hourWidth) },
    (_, hour) => scale.dayStart + hour * HOUR,
  );

  useLayoutEffect(() => void frame.current?.scrollTo({ left: scale.x(leftTime.current) }), [scale]);
  const reveal = useEffectEvent(({ start }: AnyRun) => {
    const { scrollLeft, clientWidth } = frame.current!;
    const [x, room] = [scale.x(toMillis(start)), clientWidth - LABEL_WIDTH];
    if (x < scrollLeft || x > scrollLeft + room / 2) frame.current!.scrollTo({ left: x - room / 3 });
  });
  useLayoutEffect(() => {
    if (held && !held.vehicleId) reveal(held);
  }, [held]);

  return (
    <div
      ref={frame}
      role="region"
      aria-label="Timeline"
      tabIndex={0}
      style={boxes.frame}
      onScroll={({ currentTarget: { scrollTop, scrollLeft } }) => {
        leftTime.current = scale.dayStart + (scrollLeft / scale.hourWidth) * HOUR;
        setTopRow(Math.floor(scrollTop / ROW_HEIGHT));
      }}
    >
      <div style={{ position: 'relative', width: LABEL_WIDTH + scale.width }}>
        <div aria-hidden style={boxes.ruler}>
          <div style={boxes.corner}>
            <Text variant="eyebrow">{`Vehicles · ${lanes.length}`}</Text>
          </div>
          {hours.map((hour) => (
            <Text
              key={hour}
              variant="caption"
              style={{ width: scale.hourWidth, lineHeight: boxes.ruler.height }}
            >
              {formatTime(hour)}
            </Text>
          ))}
        </div>
        <div
          style={{
            boxSizing: 'border-box',
            height: lanes.length * ROW_HEIGHT,
            paddingTop: first * ROW_HEIGHT,
          }}
        >
          {lanes.slice(first, first + rowsInView + SPARE_ROWS).map(renderLane)}
        </div>
        {istDay(now) === istDay(scale.dayStart) && (
          <div style={{ ...boxes.now, left: LABEL_WIDTH + scale.x(now) }} />
        )}
      </div>
    </div>
  );
}

const boxes = {
  frame: {
    flex: '1 1 0',
    minHeight: 0,
    overflow: 'auto',
    overflowAnchor: 'none',
    scrollPaddingLeft: LABEL_WIDTH,
  },
  ruler: {
    position: 'sticky',
    top: 0,
    zIndex: 3,
    display: 'flex',
    height: 32,
    background: color.surface,
    borderBottom: `1px solid ${color.line}`,
  },
  corner: {
    position: 'sticky',
    left: 0,
    zIndex: 1,
    display: 'flex',
    alignItems: 'center',
    boxSizing: 'border-box',
    width: LABEL_WIDTH,
    paddingLeft: gap.md,
    background: color.surface,
  },
  now: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    zIndex: 1,
    width: 2,
    background: color.accent,
    pointerEvents: 'none',
  },
} satisfies Record<string, CSSProperties>;
