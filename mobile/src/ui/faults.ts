import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { ScrollView, View } from 'react-native';

/** The fields that are showing an error, in a form long enough to hide one. `Field` adds itself. */
export const FaultsContext = createContext<Set<View> | null>(null);

/** Props for a field's frame, so that its error can be scrolled to. */
export function useFaultFrame(error: string | undefined) {
  const faults = useContext(FaultsContext);
  const frame = useRef<View>(null);
  useEffect(() => {
    const view = frame.current;
    if (!error || !view) return;
    faults?.add(view);
    return () => void faults?.delete(view);
  }, [faults, error]);
  return { ref: frame, collapsable: !faults };
}

/**
 * Give `faults` to a `FaultsContext` around `content`, the view that `scroller` scrolls. `revealFirst` scrolls to
 * the topmost error once it has been drawn, or calls `onNoneShown`.
 */
export function useFaults(
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
  onNoneShown?: () => void,
) {
  const [faults] = useState(() => new Set<View>());
  const [requests, setRequests] = useState(0);

  const reveal = useEffectEvent(() => {
    if (faults.size === 0) return onNoneShown?.();
    let topmost = Infinity;
    for (const field of faults) {
      if (!content.current) return;
      field.measureLayout(content.current, (_, y) => {
        topmost = Math.min(topmost, y);
        scroller.current?.scrollTo({ y: topmost, animated: false });
      });
    }
  });
  // The fields' own effects run before this one.
  useEffect(() => {
    if (requests > 0) reveal();
  }, [requests]);

  return { faults, revealFirst: () => setRequests((count) => count + 1) };
}
