import BottomSheet, {
  useBottomSheetScrollableCreator,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { color, corner, lift } from '../../theme';
import { PanelScroller } from './Panel';

export const SHEET_STOP = { peek: 0, half: 1, full: 2 } as const;

/** Enough for the counts. */
const PEEK_HEIGHT = 140;
/** The status capsule stays in view above a full sheet. */
const CAPSULE_ROOM = 68;

export function sheetHeights(screenHeight: number, topInset: number): [number, number, number] {
  const full = Math.max(PEEK_HEIGHT + 2, screenHeight - topInset - CAPSULE_ROOM);
  return [PEEK_HEIGHT, Math.min(full - 1, Math.max(PEEK_HEIGHT + 1, Math.round(screenHeight * 0.5))), full];
}

interface Stepping {
  stop: number;
  onStop: (stop: number) => void;
}

const SteppingContext = createContext<Stepping | null>(null);

export function Sheet({
  heights,
  stop,
  onStop,
  children,
}: Stepping & { heights: number[]; children: ReactNode }) {
  const Scroller = useBottomSheetScrollableCreator<ScrollViewProps>();
  return (
    <SteppingContext value={{ stop, onStop }}>
      <BottomSheet
        snapPoints={heights}
        index={stop}
        onChange={(index) => index >= 0 && onStop(index)}
        enableDynamicSizing={false}
        animateOnMount={false}
        handleComponent={Handle}
        backgroundComponent={Background}
        // As one accessible element, it would hide its contents from a screen reader.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
      >
        <PanelScroller value={Scroller}>{children}</PanelScroller>
      </BottomSheet>
    </SteppingContext>
  );
}

/** A tap steps through the stops, for those who cannot drag. */
function Handle() {
  const stepping = useContext(SteppingContext);
  const full = stepping?.stop === SHEET_STOP.full;
  return (
    <Pressable
      role="button"
      aria-label={full ? 'Lower the sheet' : 'Raise the sheet'}
      hitSlop={8}
      onPress={() => stepping?.onStop(full ? SHEET_STOP.peek : stepping.stop + 1)}
      style={styles.handle}
    >
      <View style={styles.grip} />
    </Pressable>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  handle: { height: 28, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 40, height: 5, borderRadius: corner.pill, backgroundColor: color.fieldLine },
  background: {
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: color.surface,
    ...lift,
  },
});
