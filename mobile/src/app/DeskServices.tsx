import { AlertWatcher } from '../screens/alerts/AlertWatcher';
import { useDemandAtHand } from '../screens/liveMap/demand/useDemandAtHand';

/** What runs beside the screens for an admin or a dispatcher. */
export function DeskServices() {
  useDemandAtHand();
  return <AlertWatcher />;
}
