import { createContext, use, useRef, useState, type ReactNode } from 'react';
import { Animated, ScrollView, View, type NativeScrollEvent, type ViewProps } from 'react-native';

export interface ScrollerProps {
  label: string;
  width: number;
  /** Stays at the top. */
  ruler: ReactNode;
  children: ReactNode;
  /** Where to scroll across to at first, and whenever the width changes. */
  startLeft: () => number;
  /** A place to bring into view, for what is being dragged. */
  revealed?: number;
  onScrollAcross: (left: number) => void;
  onScrollDown: (top: number) => void;
}

export interface PinnedProps extends ViewProps {
  /** How far from the left edge it stays. */
  inset?: number;
  /** How far the timeline scrolls before it reaches that place. */
  after?: number;
}

const ScrolledAcross = createContext(new Animated.Value(0));

/** Scrolls both ways. */
export function Scroller({
  label,
  width,
  ruler,
  children,
  startLeft,
  onScrollAcross,
  onScrollDown,
}: ScrollerProps) {
  const [across] = useState(() => new Animated.Value(0));
  const frame = useRef<ScrollView>(null);
  return (
    <Animated.ScrollView
      ref={frame}
      horizontal
      aria-label={label}
      bounces={false}
      onContentSizeChange={() => frame.current?.scrollTo({ x: startLeft(), animated: false })}
      onScroll={Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: across } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }) => onScrollAcross(nativeEvent.contentOffset.x),
      })}
    >
      <ScrolledAcross value={across}>
        <View style={{ width }}>
          {ruler}
          <ScrollView onScroll={({ nativeEvent }) => onScrollDown(nativeEvent.contentOffset.y)}>
            {children}
          </ScrollView>
        </View>
      </ScrolledAcross>
    </Animated.ScrollView>
  );
}

/** Stays in view while the rest scrolls across. */
export function Pinned({ after = 0, style, children }: PinnedProps) {
  const translateX = use(ScrolledAcross).interpolate({
    inputRange: [after, after + 1],
    outputRange: [0, 1],
    extrapolateLeft: 'clamp',
  });
  return <Animated.View style={[style, { transform: [{ translateX }] }]}>{children}</Animated.View>;
}
