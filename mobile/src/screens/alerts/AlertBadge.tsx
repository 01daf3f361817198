import { useOpenAlerts } from '../../data/queries/alerts';
import { CountBubble } from '../../ui/CountBubble';

export function AlertBadge() {
  return <CountBubble count={useOpenAlerts().data?.unacknowledged ?? 0} />;
}
