import type { Alert } from '@ambufleet/core/api/alerts';
import Phone from 'lucide-react-native/icons/phone';
import { Button } from '../../ui/Button';
import { callPhone } from '../../ui/callPhone';
import { needsCall } from './guides';

/** Shown for as long as the alert is a reason to ring. */
export function CallDriverButton({ alert: { kind, clearedAt, driverPhone } }: { alert: Alert }) {
  if (!driverPhone || !needsCall(kind) || (clearedAt && kind !== 'sos')) return null;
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
