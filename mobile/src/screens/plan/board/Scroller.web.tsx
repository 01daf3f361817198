import { useEffectEvent, useLayoutEffect, useRef, type CSSProperties } from 'react';
import { View } from 'react-native';
import { LABEL_WIDTH } from './scale';
import type { PinnedProps, ScrollerProps } from './Scroller';

export function Scroller({
  label,
  width,
  ruler,
  children,
  startLeft,
  revealed,
  onScrollAcross,
  onScrollDown,
}: ScrollerProps) {
  const frame = useRef<HTMLDivElement>(null);
  const restart = useEffectEvent(() => frame.current!.scrollTo({ left: startLeft() }));
  useLayoutEffect(() => void restart(), [width]);
  useLayoutEffect(() => {
    const { scrollLeft, clientWidth } = frame.current!;
    const room = clientWidth - LABEL_WIDTH;
    if (revealed !== undefined && (revealed < scrollLeft || revealed > scrollLeft + room / 2))
      frame.current!.scrollTo({ left: revealed - room / 3 });
  }, [revealed]);
  return (
    <div
      ref={frame}
      role="region"
      aria-label={label}
      tabIndex={0}
      style={FRAME}
      onScroll={({ currentTarget: { scrollTop, scrollLeft } }) => {
        onScrollAcross(scrollLeft);
        onScrollDown(scrollTop);
      }}
    >
      <div style={{ width }}>
        <div style={RULER}>{ruler}</div>
        {children}
      </div>
    </div>
  );
}

export function Pinned({ inset = 0, style, children }: PinnedProps) {
  return <View style={[style, { position: 'sticky', left: inset }]}>{children}</View>;
}

const FRAME: CSSProperties = {
  flex: '1 1 0',
  minHeight: 0,
  overflow: 'auto',
  overflowAnchor: 'none',
  scrollPaddingLeft: LABEL_WIDTH,
};
const RULER: CSSProperties = { position: 'sticky', top: 0, zIndex: 1 };
