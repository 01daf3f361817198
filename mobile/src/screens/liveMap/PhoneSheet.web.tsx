import { useQuery } from '@tanstack/react-query';
import { Dimensions, StyleSheet, View } from 'react-native';
import { color, gap, size } from '../../theme';
import type { SheetProps } from './Sheet';
import { SHEET_STOP } from './sheetStops';

const loadSheet = async () => (await import('./BrowserSheet')).BrowserSheet;

// Screens are fetched in the background, so a narrow window has the sheet before it is asked for.
if (Dimensions.get('window').width < size.tablet) loadSheet().catch(() => {});

/** Its gesture and animation libraries are most of this screen's code, and a wide window never needs them. */
export function PhoneSheet(props: SheetProps) {
  const { data: Sheet, isError } = useQuery({
    queryKey: ['screen', 'sheet'],
    queryFn: loadSheet,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  if (Sheet) return <Sheet {...props} />;
  // A window that is narrowed while offline still gets its list.
  return (
    isError && (
      <View style={[styles.fixed, { height: props.heights[SHEET_STOP.half] }]}>{props.children}</View>
    )
  );
}

const styles = StyleSheet.create({
  fixed: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: gap.lg,
    backgroundColor: color.surface,
  },
});
