import type { Area } from '@ambufleet/core/api/demand';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/Card';
import { Fact } from '../../../ui/Fact';
import { IconButton } from '../../../ui/IconButton';
import { SHADES } from './scale';
import { changeOf, peakHours } from './wording';

function minutes(value: number | null): string {
  return value === null ? 'No trips timed' : `${Math.round(value)} min`;
}

export function AreaDetails({ area, onClose }: { area: Area; onClose: () => void }) {
  const busiest = Math.max(1, ...area.byHour);
  return (
    <Card
      role="group"
      aria-label="Chosen area"
      title={area.name}
      action={<IconButton icon={X} label="Close area" onPress={onClose} />}
    >
      <Fact label="Pickups">{area.count}</Fact>
      <Fact label="Against the period before">{changeOf(area)}</Fact>
      <Fact label="Peak hours">{peakHours(area)}</Fact>
      <View aria-hidden style={styles.day}>
        {area.byHour.map((calls, hour) => (
          <View key={hour} style={[styles.hour, { height: `${(100 * calls) / busiest}%` }]} />
        ))}
      </View>
      <Fact label="Median time to arrive">{minutes(area.medianMinutes)}</Fact>
      <Fact label="9 in 10 reached within">{minutes(area.p90Minutes)}</Fact>
      <Fact label="Unserved calls">{area.unserved}</Fact>
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, height: 32 },
  hour: { flex: 1, minHeight: 1, borderRadius: 1, backgroundColor: SHADES[2] },
});
