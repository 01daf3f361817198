import { Fragment, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { storeValue } from '../platform/store';
import { gap } from '../theme';

/** From the top. */
const LANES = ['offline', 'alert'] as const;

interface Warning {
  lane: (typeof LANES)[number];
  children: ReactNode;
}

const warnings = storeValue<Warning[]>('overDialogs', []);
const openDialogs = storeValue('openDialogs', 0);

export function useIsDialogOpen(): boolean {
  return useSelector(openDialogs.select) > 0;
}

/** Draws nothing here. Its children are shown above any open dialog, since that covers the page. */
export function OverDialogs({ lane, children }: Warning) {
  useEffect(() => {
    const warning = { lane, children };
    warnings.set([...warnings.get(), warning]);
    return () => warnings.set(warnings.get().filter((other) => other !== warning));
  }, [lane, children]);
  return null;
}

/** The free space above a dialog. The dialog gives way only if the warnings would not fit. */
export function DialogHeadroom() {
  const showing = useSelector(warnings.select);
  const [minHeight, setMinHeight] = useState(0);
  useEffect(() => {
    openDialogs.set(openDialogs.get() + 1);
    return () => openDialogs.set(openDialogs.get() - 1);
  }, []);
  return (
    <View style={[styles.headroom, { minHeight }]}>
      <View
        style={[styles.warnings, showing.length > 0 && { paddingBottom: gap.sm }]}
        onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
      >
        {LANES.map((lane) => (
          <Fragment key={lane}>{showing.findLast((warning) => warning.lane === lane)?.children}</Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headroom: {
    flex: 1,
    zIndex: 1,
    alignSelf: 'center',
    width: 480,
    maxWidth: '100%',
    pointerEvents: 'box-none',
  },
  warnings: { position: 'absolute', left: gap.md, right: gap.md, gap: gap.sm },
});
