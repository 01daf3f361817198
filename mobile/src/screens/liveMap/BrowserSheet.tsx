import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Sheet, type SheetProps } from './Sheet';

/** In a browser the app has no root for gestures, so the sheet brings its own. */
export function BrowserSheet(props: SheetProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <Sheet {...props} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { position: 'absolute', inset: 0, pointerEvents: 'box-none' } });
