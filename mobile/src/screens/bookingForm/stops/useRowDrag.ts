import { useRef, useState } from 'react';
import type { GestureResponderEvent, LayoutChangeEvent, ViewProps } from 'react-native';

interface Drag {
  from: number;
  to: number;
  offset: number;
  /** Of the row that is held. */
  height: number;
}

/** Where a row dragged by `offset` would land: past each neighbour whose middle it has crossed. */
export function landingIndex(heights: readonly number[], from: number, offset: number): number {
  const step = Math.sign(offset);
  let [to, left] = [from, Math.abs(offset)];
  while (step !== 0 && left > (heights[to + step] ?? Infinity) / 2) {
    to += step;
    left -= heights[to]!;
  }
  return to;
}

/** Reordering rows of any height by a handle, with a finger or a mouse. */
export function useRowDrag(keys: readonly string[], onMove: (from: number, to: number) => void) {
  const heights = useRef(new Map<string, number>());
  const startY = useRef(0);
  const [drag, setDrag] = useState<Drag | null>(null);

  function dragOf(from: number, { nativeEvent }: GestureResponderEvent): Drag {
    const all = keys.map((key) => heights.current.get(key) ?? 0);
    const offset = nativeEvent.pageY - startY.current;
    return { from, offset, to: landingIndex(all, from, offset), height: all[from] ?? 0 };
  }

  function shiftOf(index: number): number {
    if (!drag) return 0;
    if (index === drag.from) return drag.offset;
    if (index > drag.from && index <= drag.to) return -drag.height;
    return index < drag.from && index >= drag.to ? drag.height : 0;
  }

  return {
    heldIndex: drag?.from,
    shiftOf,
    measure: (key: string, event: LayoutChangeEvent) =>
      void heights.current.set(key, event.nativeEvent.layout.height),
    handleProps: (index: number): ViewProps => ({
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant(event) {
        startY.current = event.nativeEvent.pageY;
        // True keeps Android's scroll view from taking the gesture.
        return true;
      },
      onResponderMove: (event) => setDrag(dragOf(index, event)),
      onResponderRelease(event) {
        // From the event, since a quick flick can end before its last move is drawn.
        const { to } = dragOf(index, event);
        setDrag(null);
        if (to !== index) onMove(index, to);
      },
      onResponderTerminate: () => setDrag(null),
    }),
  };
}
