import BottomSheet, {
  useBottomSheetScrollableCreator,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { color, corner, lift } from '../../theme';
import { PanelScroller } from './Panel';
import { SHEET_STOP } from './sheetStops';

const HANDLE_HEIGHT = 28;
const IN_BROWSER = Platform.OS === 'web';

interface Stepping {
  stop: number;
  onStop: (stop: number) => void;
}

export type SheetProps = Stepping & { heights: number[]; children: ReactNode };

const SteppingContext = createContext<Stepping | null>(null);

export function Sheet({ heights, stop, onStop, children }: SheetProps) {
  const Scroller = useBottomSheetScrollableCreator<ScrollViewProps>();

  // The keyboard can reach controls that are below the edge of a lowered sheet.
  const revealFocus: ViewProps['onFocus'] = ({ target, currentTarget }) => {
    if (!(IN_BROWSER && target instanceof Element && currentTarget instanceof Element)) return;
    const depth = target.getBoundingClientRect().top - currentTarget.getBoundingClientRect().top;
    if (depth + 2 * HANDLE_HEIGHT > (heights[stop] ?? 0)) onStop(SHEET_STOP.full);
  };

  return (
    <SteppingContext value={{ stop, onStop }}>
      <BottomSheet
        snapPoints={heights}
        index={stop}
        onChange={(index) => index >= 0 && onStop(index)}
        enableDynamicSizing={false}
        // Otherwise its container hides the overflow, and a browser scrolls that to whatever takes the focus.
        detached={IN_BROWSER}
        enableOverDrag={!IN_BROWSER}
        animateOnMount={false}
        handleComponent={Handle}
        backgroundComponent={Background}
        // As one accessible element, it would hide its contents from a screen reader.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
      >
        <View style={styles.content} onFocus={revealFocus}>
          <PanelScroller value={Scroller}>{children}</PanelScroller>
        </View>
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
  content: { flex: 1 },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 40, height: 5, borderRadius: corner.pill, backgroundColor: color.fieldLine },
  background: {
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: color.surface,
    ...lift,
  },
});
