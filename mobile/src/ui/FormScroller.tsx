import { createContext, useRef } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { FaultsContext, useFaults } from './faults';

export const RevealFaultContext = createContext<(() => void) | null>(null);

/** A scrolling view in which a `Form` brings its first error into sight after a failed save. */
export function FormScroller({ contentContainerStyle, children, ...rest }: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const { faults, revealFirst } = useFaults(scroller, content);
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      {...rest}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <FaultsContext value={faults}>
          <RevealFaultContext value={revealFirst}>{children}</RevealFaultContext>
        </FaultsContext>
      </View>
    </ScrollView>
  );
}
