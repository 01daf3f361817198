import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/Stack';
import { useSettled } from '../../ui/useSettled';

interface TapGuardProps {
  label: string;
  /** Differs whenever another vehicle may have come under the pointer. */
  arrangement: string;
  children: (takesTaps: boolean) => ReactNode;
}

/**
 * A list that sends a vehicle with one tap takes none just after it appears, re-sorts or changes height. Its rows are
 * not disabled one by one, which would throw the keyboard's focus out.
 */
export function TapGuard({ label, arrangement, children }: TapGuardProps) {
  const [height, setHeight] = useState(0);
  const settled = useSettled(`${height} ${arrangement}`);
  return (
    <Column
      role="group"
      aria-label={label}
      aria-disabled={!settled}
      style={!settled && styles.settling}
      onLayout={({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height))}
    >
      {children(settled)}
    </Column>
  );
}

const styles = StyleSheet.create({ settling: { opacity: 0.7 } });
