import type { DeviceHealth } from '@ambufleet/core/api/gps';
import type { Tone } from '../../theme';
import { Badge } from '../../ui/Badge';

export const TRACKER_STATUSES: Record<DeviceHealth['status'], { label: string; tone: Tone }> = {
  live: { label: 'Reporting', tone: 'green' },
  stale: { label: 'Silent', tone: 'red' },
  never: { label: 'No fix yet', tone: 'amber' },
  no_device: { label: 'No tracker', tone: 'grey' },
};

export function TrackerBadge({ status }: Pick<DeviceHealth, 'status'>) {
  return <Badge {...TRACKER_STATUSES[status]} />;
}
