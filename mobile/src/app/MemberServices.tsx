import { useQueryClient } from '@tanstack/react-query';
import { isRecent, usePush } from '../data/push/usePush';
import { describeMessage } from '../data/push/wording';
import { refreshReads } from '../data/queries/hooks';
import { useProfile } from '../data/session/useProfile';
import { go } from '../navigation/go';
import { playChime } from '../platform/chime';
import { useOfflineStart } from '../platform/installedApp';
import { soundOn } from '../screens/alerts/sound';
import { DriverServices } from '../screens/driver/DriverServices';
import { toast } from '../ui/toast';

/** Alerts are announced from the alert list, which knows which of them are still open. */
function DeskWatcher({ userId }: { userId: string }) {
  const client = useQueryClient();
  usePush(userId, (message) => {
    const { kind, bookingId: id } = message;
    if (!['declined', 'emergency', 'caller_location'].includes(kind) || !id || !isRecent(message)) return;
    if (kind !== 'declined' && soundOn.get()) void playChime();
    void refreshReads(client);
    toast(describeMessage(message), {
      trouble: kind !== 'caller_location',
      action: { label: 'Open', onPress: () => go('Booking', { id }) },
    });
  });
  return null;
}

/** What runs beside the screens for as long as anyone is signed in. */
export function MemberServices() {
  const { id, role } = useProfile().user;
  useOfflineStart(role === 'driver');
  if (role === 'hospital') return null;
  return role === 'driver' ? <DriverServices userId={id} /> : <DeskWatcher userId={id} />;
}
