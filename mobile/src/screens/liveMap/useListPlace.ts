import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** The row at the top of a list, and how far into it the list was scrolled. Null at the very top. */
export type ListPlace = { key: string; within: number } | null;

/** Props for a FlashList that opens where it was last left, though rows have come and gone since. */
export function useListPlace<Entry>(
  placeRef: RefObject<ListPlace>,
  entries: readonly Entry[],
  keyOf: (entry: Entry) => string,
) {
  const ref = useRef<FlashListRef<Entry>>(null);

  function onScroll({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>) {
    const index = ref.current?.getFirstVisibleIndex() ?? 0;
    const entry = entries[index];
    placeRef.current =
      entry && contentOffset.y > 0
        ? { key: keyOf(entry), within: contentOffset.y - (ref.current?.getLayout(index)?.y ?? 0) }
        : null;
  }

  function onLoad() {
    const place = placeRef.current;
    const index = place ? entries.findIndex((entry) => keyOf(entry) === place.key) : -1;
    if (index >= 0) void ref.current?.scrollToIndex({ index, viewOffset: place?.within, animated: false });
  }

  return { ref, onScroll, onLoad };
}
