import type { Alert, AlertKind } from '@ambufleet/core/api/alerts';
import Phone from 'lucide-react-native/icons/phone';
import { Button } from '../../ui/Button';
import { callPhone } from '../../ui/callPhone';
import { needsCall } from './guides';

/** On a trip, only the driver can say what is behind one of these. */
const FROM_THE_TRACKER: readonly AlertKind[] = ['stale_position', 'route_deviation', 'ac_off'];

/** Shown for as long as the alert is a reason to ring. */
export function CallDriverButton({ alert: { kind, bookingId, clearedAt, driverPhone } }: { alert: Alert }) {
  const isReason = needsCall(kind) || (bookingId !== null && FROM_THE_TRACKER.includes(kind));
  if (!driverPhone || !isReason || (clearedAt && kind !== 'sos')) return null;
  return (
    <Button
      kind="secondary"
      size="small"
      icon={Phone}
      label="Call driver"
      onPress={() => callPhone(driverPhone)}
    />
  );
}
