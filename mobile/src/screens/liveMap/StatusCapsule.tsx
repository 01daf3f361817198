import { StyleSheet, View } from 'react-native';
import { useOpenAlerts } from '../../data/queries/alerts';
import { color, corner, gap, lift, size, tones } from '../../theme';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { FleetCounts } from './fleetView';

/** The night's state in one line: who is free, who is waiting, and what is wrong. */
export function StatusCapsule({ counts, live }: { counts: FleetCounts; live: boolean }) {
  const { free, waiting } = counts;
  // An emergency that nobody has been sent to, or an SOS from off duty, is on no vehicle's marker.
  const unplaced = useOpenAlerts().data?.items.filter(({ vehicleId, clearedAt }) => !vehicleId && !clearedAt);
  const alerts = counts.alerts + (unplaced?.length ?? 0);
  return (
    <Row gap="md" style={styles.capsule}>
      <View style={[styles.dot, { backgroundColor: live ? tones.green.solid : tones.amber.solid }]} />
      <Part text={`${free} free`} />
      <View style={styles.rule} />
      <Part text={`${waiting} waiting`} ink={waiting > 0 ? '#FCD34D' : color.mutedOnDark} />
      <View style={styles.rule} />
      <Part
        text={alerts === 0 ? 'No alerts' : `${alerts} on alert`}
        ink={alerts > 0 ? '#FCA5A5' : color.mutedOnDark}
      />
    </Row>
  );
}

function Part({ text, ink = color.onDark }: { text: string; ink?: string }) {
  return (
    <Text variant="strong" numberOfLines={1} style={[styles.figures, { color: ink }]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  capsule: {
    maxWidth: '100%',
    minHeight: size.target,
    paddingHorizontal: gap.lg,
    borderRadius: corner.pill,
    backgroundColor: color.night,
    ...lift,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  rule: { width: 1, height: 16, backgroundColor: color.muted },
  figures: { fontVariant: ['tabular-nums'] },
});
