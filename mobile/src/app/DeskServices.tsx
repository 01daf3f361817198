import { AlertWatcher } from '../screens/alerts/AlertWatcher';

/** What runs beside the screens for an admin or a dispatcher. */
export function DeskServices() {
  return <AlertWatcher />;
}
