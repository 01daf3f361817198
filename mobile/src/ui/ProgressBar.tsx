import { StyleSheet, View } from 'react-native';
import { corner, tones } from '../theme';

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }) {
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: corner.pill, backgroundColor: tones.blue.wash, overflow: 'hidden' },
  bar: { flex: 1, backgroundColor: tones.blue.solid },
});
