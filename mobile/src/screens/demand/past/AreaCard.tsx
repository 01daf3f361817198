import type { Area } from '@ambufleet/core/api/demand';
import X from 'lucide-react-native/icons/x';
import { Card } from '../../../ui/Card';
import { Fact } from '../../../ui/Fact';
import { IconButton } from '../../../ui/IconButton';
import { changeOf, peakOf } from '../wording';

function minutes(value: number | null): string {
  return value === null ? 'Not recorded' : `${Math.round(value)} min`;
}

export function AreaCard({ area, onClose }: { area: Area; onClose: () => void }) {
  return (
    <Card title={area.name} action={<IconButton icon={X} label="Close area" onPress={onClose} />}>
      <Fact strong label="Pickups">
        {area.count.toLocaleString('en-IN')}
      </Fact>
      <Fact label="On the period before">{changeOf(area)}</Fact>
      <Fact label="Peak hours">{peakOf(area) ?? '—'}</Fact>
      <Fact label="Median time to arrive">{minutes(area.medianMinutes)}</Fact>
      <Fact label="9 in 10 reached within">{minutes(area.p90Minutes)}</Fact>
      <Fact label="Unserved calls">{area.unserved}</Fact>
    </Card>
  );
}
