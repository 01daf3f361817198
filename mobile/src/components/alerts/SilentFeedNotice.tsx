import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ReactNode } from 'react';
import { useNow } from '../../platform/clock';
import { formatWhen } from '../../text/format';
import { Notice } from '../../ui/Notice';

export const SILENT_FEED = 'The GPS feed is silent';

export function SilentFeedNotice({ since, action }: { since: string; action?: ReactNode }) {
  const when = formatWhen(since, useNow()).replace('Today ', '');
  return (
    <Notice
      tone="red"
      icon={SatelliteDish}
      title={SILENT_FEED}
      message={`No vehicle has reported since ${when}. Check the tracking system.`}
      action={action}
    />
  );
}
